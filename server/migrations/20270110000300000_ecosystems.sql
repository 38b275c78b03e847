-- Declared in ascending order, so that `role >= 'supervisor'` includes admins.
create type member_role as enum ('operator', 'supervisor', 'admin');

create table ecosystems (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  deployment text not null check (deployment in ('cloud', 'onprem')),
  auto_escalation_seconds integer check (auto_escalation_seconds > 0),
  created_by text not null references users,
  created_at timestamptz not null
);

create table memberships (
  ecosystem_id uuid not null references ecosystems,
  user_id text not null references users on delete cascade,
  role member_role not null,
  profile text,
  joined_at timestamptz not null,
  primary key (ecosystem_id, user_id)
);
create index memberships_user_id_index on memberships (user_id);

create table audit_entries (
  id bigint generated always as identity primary key,
  ecosystem_id uuid not null references ecosystems,
  actor_id text references users,
  action text not null,
  subject_name text not null,
  details jsonb not null,
  created_at timestamptz not null
);
create index audit_entries_ecosystem_id_index on audit_entries (ecosystem_id, id);
create trigger audit_entries_append_only before update or delete on audit_entries
for each row execute function reject_update();
