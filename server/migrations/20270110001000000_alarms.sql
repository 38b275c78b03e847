-- Declared in ascending order, so that severities can be compared and sorted.
create type alarm_severity as enum ('info', 'warning', 'critical');

create table alarms (
  id uuid primary key,
  ecosystem_id uuid not null references ecosystems,
  bot_id uuid not null references bots,
  asset text not null,
  -- `asset` in lowercase. With `bot_id` and `code` it identifies an open alarm.
  asset_key text not null,
  -- The server chose the asset, so the alarm is still found after its bot or card has been renamed.
  is_asset_implicit boolean not null,
  -- Empty for an alarm without a code.
  code text not null,
  title text,
  severity alarm_severity not null,
  peak_severity alarm_severity not null,
  value double precision,
  threshold double precision,
  unit text,
  state text not null default 'active' check (state in ('active', 'acknowledged', 'escalated', 'resolved')),
  occurrence_count integer not null default 1,
  card_id uuid,
  field_key text,
  card_snapshot jsonb,
  workflow_template_id uuid,
  -- The workflow run that was started from the alarm and has not been cancelled.
  run_id uuid,
  previous_alarm_id uuid references alarms,
  previous_resolved_at timestamptz,
  is_recurrence boolean not null,
  raised_at timestamptz not null,
  last_seen_at timestamptz not null,
  -- When the alarm last asked for an acknowledgement. Reminders and automatic escalation count from here.
  acknowledgement_requested_at timestamptz not null,
  reminded_at timestamptz,
  acknowledged_by text references users,
  acknowledged_at timestamptz,
  first_acknowledged_at timestamptz,
  shelved_until timestamptz,
  shelve_reason text,
  resolution text check (resolution in ('bot', 'run', 'closed')),
  resolved_by text references users,
  resolved_at timestamptz,
  revision integer not null default 1,
  -- A reading has changed the value, and `alarm:update` follows with the next `card:update`.
  has_deferred_update boolean not null default false,
  constraint alarms_peak_severity_check check (peak_severity >= severity),
  constraint alarms_acknowledgement_check check (
    (acknowledged_by is null) = (acknowledged_at is null)
    and (state <> 'active' or acknowledged_by is null)
    and (state <> 'acknowledged' or acknowledged_by is not null)
  ),
  constraint alarms_shelving_check check (
    (shelved_until is null) = (shelve_reason is null)
    and (shelved_until is null or (severity <> 'critical' and state <> 'resolved'))
  ),
  constraint alarms_resolved_state_check check (
    (state = 'resolved') = (resolved_at is not null) and (state = 'resolved') = (resolution is not null)
  )
);

create unique index alarms_open_key on alarms (bot_id, code, asset_key) where state <> 'resolved';
create index alarms_open_index on alarms (ecosystem_id) where state <> 'resolved';
create index alarms_card_id_index on alarms (card_id, ecosystem_id) where card_id is not null;
create index alarms_raised_at_index on alarms (ecosystem_id, raised_at, id);
create index alarms_previous_index on alarms (bot_id, code, asset_key, resolved_at) where state = 'resolved';
create index alarms_history_index on alarms (ecosystem_id, resolved_at, id) where state = 'resolved';
create index alarms_history_severity_index on alarms (ecosystem_id, peak_severity, resolved_at, id)
where state = 'resolved';
create index alarms_history_asset_index on alarms (ecosystem_id, asset_key, resolved_at, id)
where state = 'resolved';

-- The rules that compare a row with its previous version, which a check constraint cannot express.
create function check_alarm_transition() returns trigger
language plpgsql as $$
declare
  has_severity_risen boolean := new.peak_severity > old.peak_severity;
  is_escalation boolean := new.state = 'escalated' and old.state <> 'escalated';
begin
  if old.state = 'resolved'
     and (new.state, new.severity, new.value, new.acknowledged_by, new.resolved_at)
         is distinct from (old.state, old.severity, old.value, old.acknowledged_by, old.resolved_at) then
    raise exception 'Alarm % is resolved and cannot change', old.id;
  end if;
  if old.state = 'escalated' and new.state not in ('escalated', 'resolved') then
    raise exception 'Alarm % is escalated and cannot become %', old.id, new.state;
  end if;
  if new.peak_severity < old.peak_severity then
    raise exception 'peak_severity of alarm % cannot fall to %', old.id, new.peak_severity;
  end if;
  if has_severity_risen or is_escalation then
    if new.acknowledged_by is not null then
      raise exception 'Alarm % needs a new acknowledgement', old.id;
    end if;
  elsif old.acknowledged_by is not null and new.acknowledged_by is distinct from old.acknowledged_by then
    raise exception 'Alarm % is already acknowledged by %', old.id, old.acknowledged_by;
  end if;
  return new;
end;
$$;
create trigger alarms_transition before update on alarms
for each row execute function check_alarm_transition();

-- The timeline. Repeats are counted on the alarm instead, so a bot cannot make it grow.
create table alarm_timeline_entries (
  id bigint generated always as identity,
  alarm_id uuid not null references alarms,
  kind text not null check (kind in (
    'raised', 'severity_increased', 'acknowledged', 'escalated', 'shelved', 'unshelved', 'commented',
    'run_started', 'run_cancelled', 'run_completed', 'resolved', 'closed'
  )),
  -- Null for an entry that the bot or a timer caused.
  user_id text references users,
  comment text,
  run_id uuid,
  severity alarm_severity not null,
  value double precision,
  created_at timestamptz not null,
  primary key (alarm_id, id)
);
create trigger alarm_timeline_entries_append_only before update or delete on alarm_timeline_entries
for each row execute function reject_update();

-- The `clientId`s of posts to /bot/alarms, so that a retry has no second effect.
create table alarm_requests (
  bot_id uuid not null references bots,
  client_id text not null,
  alarm_id uuid references alarms,
  created_at timestamptz not null,
  primary key (bot_id, client_id)
);
create index alarm_requests_created_at_index on alarm_requests (created_at);

alter table messages add foreign key (alarm_id) references alarms;
