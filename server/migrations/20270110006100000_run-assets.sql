-- Lets asset suggestions skip the runs that name no asset.
create index workflow_runs_asset_index on workflow_runs (ecosystem_id, finished_at) where asset is not null;
