create table bots (
  id uuid primary key default gen_random_uuid(),
  ecosystem_id uuid not null references ecosystems,
  conversation_id uuid not null unique references conversations,
  name text not null,
  description text not null,
  secret_hash text not null unique,
  status text not null default 'active' check (status in ('active', 'revoked')),
  last_seen_at timestamptz,
  created_at timestamptz not null,
  revision integer not null default 1
);
create unique index bots_name_key on bots (ecosystem_id, lower(name)) where status = 'active';
create index bots_ecosystem_id_index on bots (ecosystem_id);

create table conversation_bots (
  conversation_id uuid not null references conversations,
  bot_id uuid not null references bots,
  primary key (bot_id, conversation_id)
);
create index conversation_bots_conversation_id_index on conversation_bots (conversation_id);
