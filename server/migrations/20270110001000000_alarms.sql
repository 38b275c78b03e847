create type alarm_severity as enum ('info', 'warning', 'critical');

create table alarms (
  id uuid primary key default gen_random_uuid(),
  ecosystem_id uuid not null references ecosystems,
  bot_id uuid not null references bots,
  severity alarm_severity not null,
  state text not null check (state in ('active', 'acknowledged', 'escalated', 'resolved')),
  acknowledged_by text references users
);
