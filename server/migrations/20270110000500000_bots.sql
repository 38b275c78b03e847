create table bots (
  id uuid primary key default gen_random_uuid(),
  ecosystem_id uuid not null references ecosystems,
  conversation_id uuid not null unique references conversations,
  name text not null,
  description text not null,
  secret_hash text not null unique,
  -- Kept after it expires, so that the activity log can name it as the reason for a refusal.
  previous_secret_hash text unique,
  previous_secret_expires_at timestamptz,
  status text not null default 'active' check (status in ('active', 'revoked')),
  commands jsonb not null default '[]',
  last_seen_at timestamptz,
  is_online boolean not null default false,
  heartbeat_timeout_seconds integer check (heartbeat_timeout_seconds > 0),
  -- True once an admin or the first alarm rule has set the timeout.
  is_heartbeat_configured boolean not null default false,
  -- True from the heartbeat warning until the bot returns, so that one silence raises one warning.
  is_heartbeat_overdue boolean not null default false,
  created_at timestamptz not null,
  revision integer not null default 1,
  check ((previous_secret_hash is null) = (previous_secret_expires_at is null)),
  check (status = 'active' or not is_online)
);
create unique index bots_name_key on bots (ecosystem_id, lower(name)) where status = 'active';
create index bots_ecosystem_id_index on bots (ecosystem_id);

create table conversation_bots (
  conversation_id uuid not null references conversations,
  bot_id uuid not null references bots,
  primary key (bot_id, conversation_id)
);
create index conversation_bots_conversation_id_index on conversation_bots (conversation_id);

-- One row per distinct activity, which counts its repetitions.
create table bot_activities (
  id uuid not null default gen_random_uuid(),
  bot_id uuid not null references bots,
  kind text not null,
  grouping_key text not null,
  subject text,
  refusal jsonb,
  count bigint not null,
  last_occurred_at timestamptz not null,
  primary key (bot_id, grouping_key),
  check ((kind = 'refused') = (refusal is not null))
);
