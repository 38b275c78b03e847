-- Holds the latest version, which is a draft while `version` is above `published_version`.
create table workflow_templates (
  id uuid primary key default gen_random_uuid(),
  -- Null for the built-in "Quick task", which every ecosystem shares.
  ecosystem_id uuid references ecosystems,
  name text not null,
  steps jsonb not null,
  version integer not null default 1,
  published_version integer,
  revision integer not null default 1,
  updated_at timestamptz not null,
  -- The row stays, because runs refer to its versions.
  deleted_at timestamptz,
  check (version - coalesce(published_version, 0) in (0, 1))
);
create index workflow_templates_ecosystem_id_index on workflow_templates (ecosystem_id);

create table workflow_template_versions (
  template_id uuid not null references workflow_templates,
  version integer not null,
  name text not null,
  steps jsonb not null,
  published_at timestamptz not null,
  primary key (template_id, version)
);
create trigger workflow_template_versions_immutable before update or delete on workflow_template_versions
for each row execute function reject_update();

with quick_task as (
  insert into workflow_templates (name, steps, published_version, updated_at)
  values ('Quick task',
          '[{"id": "task", "type": "instruction", "label": "Carry out the task", "description": null,
             "items": [], "options": [], "unit": null, "min": null, "max": null}]',
          1, now())
  returning id, name, steps, updated_at
)
insert into workflow_template_versions (template_id, version, name, steps, published_at)
select id, 1, name, steps, updated_at from quick_task;

create table workflow_runs (
  id uuid primary key default gen_random_uuid(),
  ecosystem_id uuid not null references ecosystems,
  template_id uuid not null,
  template_version integer not null,
  asset text,
  note text,
  -- Null while the run waits for reassignment.
  assignee_id text references users on delete set null,
  -- They can still read the run and deliver answers that they gave offline.
  former_assignee_ids text[] not null default '{}',
  conversation_id uuid references conversations,
  alarm_id uuid references alarms,
  -- A copy, because the assignee may be unable to read the message's conversation.
  source_message jsonb,
  state text not null default 'assigned' check (state in ('assigned', 'in_progress', 'completed', 'cancelled')),
  current_step integer not null default 0,
  answers jsonb not null default '{}',
  late_answers jsonb not null default '[]',
  created_by text not null references users,
  client_id text,
  created_at timestamptz not null,
  started_at timestamptz,
  finished_at timestamptz,
  cancelled_by text references users,
  revision integer not null default 1,
  foreign key (template_id, template_version) references workflow_template_versions,
  unique (ecosystem_id, created_by, client_id),
  check ((finished_at is not null) = (state in ('completed', 'cancelled')))
);
create unique index workflow_runs_open_alarm_key on workflow_runs (alarm_id) where finished_at is null;
create index workflow_runs_finished_at_index on workflow_runs (ecosystem_id, finished_at, id);
create index workflow_runs_assignee_id_index on workflow_runs (assignee_id);

-- The one definition of who can see a run.
create view run_readers as
select r.id as run_id, r.ecosystem_id, m.user_id, m.role
from workflow_runs r
join memberships m on m.ecosystem_id = r.ecosystem_id
where m.role >= 'supervisor'
   or m.user_id in (r.assignee_id, r.created_by)
   or m.user_id = any (r.former_assignee_ids)
   or exists (select from conversation_readers reader
              where reader.conversation_id = r.conversation_id and reader.user_id = m.user_id);
