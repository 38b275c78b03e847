import type { Queryable } from '../../database/database.js';
import type { MemberCaller } from '../ecosystems/access.js';
import type { MemberRole } from '../ecosystems/member-queries.js';
import { hasRole } from '../ecosystems/roles.js';
import type { Run } from './run-schemas.js';

/** A run with the columns that clients do not receive. */
export interface RunRecord extends Run {
  formerAssigneeIds: string[];
  cancelledBy: string | null;
}

const RECENT_ROW_COUNT = 500;

const SELECT_RUNS = `
  select r.id, r.ecosystem_id as "ecosystemId", r.template_id as "templateId",
         r.template_version as "templateVersion", v.name, t.ecosystem_id is null as "isQuickTask", v.steps,
         r.asset, r.note, r.assignee_id as "assigneeId", r.former_assignee_ids as "formerAssigneeIds",
         (select display_name from users where id = r.assignee_id) as "assigneeName",
         r.conversation_id as "conversationId", r.alarm_id as "alarmId",
         (select title from alarms where id = r.alarm_id) as "alarmTitle",
         r.source_message as "sourceMessage", r.state, r.current_step as "currentStep", r.answers,
         r.late_answers as "lateAnswers", r.created_by as "createdBy",
         (select display_name from users where id = r.created_by) as "createdByName",
         r.created_at as "createdAt", r.started_at as "startedAt",
         case when r.state = 'completed' then r.finished_at end as "completedAt",
         case when r.state = 'cancelled' then r.finished_at end as "cancelledAt",
         r.cancelled_by as "cancelledBy",
         (select display_name from users where id = r.cancelled_by) as "cancelledByName", r.revision
  from workflow_runs r
  join workflow_template_versions v on v.template_id = r.template_id and v.version = r.template_version
  join workflow_templates t on t.id = r.template_id`;

export function getRun(database: Queryable, runId: string) {
  return database.queryRow<RunRecord>(`${SELECT_RUNS} where r.id = $1`, [runId]);
}

export function lockRun(transaction: Queryable, runId: string) {
  return transaction.queryRow<RunRecord>(`${SELECT_RUNS} where r.id = $1 for update of r`, [runId]);
}

export function lockOpenRunsOfAssignee(transaction: Queryable, ecosystemId: string, userId: string) {
  return transaction.queryRows<RunRecord>(
    `${SELECT_RUNS} where r.ecosystem_id = $1 and r.assignee_id = $2 and r.finished_at is null for update of r`,
    [ecosystemId, userId],
  );
}

export function findRunByClientId(database: Queryable, caller: MemberCaller, clientId: string) {
  return database.queryOptionalRow<RunRecord>(
    `${SELECT_RUNS} where r.ecosystem_id = $1 and r.created_by = $2 and r.client_id = $3`,
    [caller.ecosystemId, caller.userId, clientId],
  );
}

export function listOpenRuns(database: Queryable, caller: MemberCaller) {
  return database.queryRows<RunRecord>(
    `${SELECT_RUNS}
     where r.ecosystem_id = $1 and r.finished_at is null and ($3 or r.assignee_id = $2)
     order by r.created_at desc, r.id`,
    [caller.ecosystemId, caller.userId, hasRole(caller.role, 'supervisor')],
  );
}

/** `cursor` is the ID of the last run of the previous page. */
export function listFinishedRuns(database: Queryable, caller: MemberCaller, limit: number, cursor?: string) {
  return database.queryRows<RunRecord>(
    `${SELECT_RUNS}
     where r.ecosystem_id = $1 and r.finished_at is not null
       and ($3 or r.assignee_id = $2 or $2 = any (r.former_assignee_ids))
       and ($5::uuid is null or (r.finished_at, r.id) < (select finished_at, id from workflow_runs where id = $5))
     order by r.finished_at desc, r.id desc
     limit $4`,
    [caller.ecosystemId, caller.userId, hasRole(caller.role, 'supervisor'), limit, cursor],
  );
}

export function findRunReader(database: Queryable, runId: string, userId: string) {
  return database.queryOptionalRow<MemberRole>(
    'select ecosystem_id as "ecosystemId", role from run_readers where run_id = $1 and user_id = $2',
    [runId, userId],
  );
}

/** The creator, the assignee and the former assignees, as far as they are still members. */
export async function listParticipantIds(database: Queryable, run: RunRecord): Promise<string[]> {
  const rows = await database.queryRows<{ userId: string }>(
    'select user_id as "userId" from memberships where ecosystem_id = $1 and user_id = any ($2)',
    [run.ecosystemId, [run.createdBy, run.assigneeId, ...run.formerAssigneeIds]],
  );
  return rows.map(({ userId }) => userId);
}

/** The names of the bots, and the assets of recent alarms and of recent runs that the caller can read. */
export async function listKnownAssets(database: Queryable, caller: MemberCaller): Promise<string[]> {
  const rows = await database.queryRows<{ asset: string }>(
    `select distinct on (lower(asset)) asset
     from ((select name as asset from bots where ecosystem_id = $1 and status = 'active')
           union all
           (select asset from alarms where ecosystem_id = $1 order by raised_at desc limit $3)
           union all
           (select r.asset from workflow_runs r
            join run_readers reader on reader.run_id = r.id and reader.user_id = $2
            where r.ecosystem_id = $1 and r.asset is not null
            order by r.finished_at desc limit $3)) assets
     order by lower(asset), asset`,
    [caller.ecosystemId, caller.userId, RECENT_ROW_COUNT],
  );
  return rows.map(({ asset }) => asset);
}
