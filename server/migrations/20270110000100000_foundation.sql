-- Formats a time as the API does, for timestamps inside JSON that a query builds.
create function to_iso_string(value timestamptz) returns text
language sql stable strict
return to_char(value at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- A trigger function for append-only tables.
create function reject_update() returns trigger
language plpgsql as $$
begin
  raise exception 'Table % is append-only', tg_table_name;
end;
$$;

create table outbox_events (
  id bigint generated always as identity,
  transaction_id xid8 not null default pg_current_xact_id(),
  name text not null,
  rooms text[] not null,
  payload json not null,
  created_at timestamptz not null default clock_timestamp()
);
create index outbox_events_transaction_id_index on outbox_events (transaction_id);

create table job_leases (
  job_id bigint primary key,
  renewed_at timestamptz not null
);
