create table messages (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations,
  sender_type text not null check (sender_type in ('user', 'bot')),
  sender_id text not null,
  -- The name at the time of sending, which outlives the sender's membership.
  sender_name text not null,
  client_id text not null,
  body text not null,
  attachments jsonb not null default '[]',
  card_id uuid,
  card_title text,
  alarm_id uuid,
  parent_id uuid references messages,
  pinned boolean not null default false,
  revision integer not null default 1,
  -- Unique within the conversation and increasing in commit order.
  created_at timestamptz not null,
  constraint messages_created_at_key unique (conversation_id, created_at),
  constraint messages_client_id_key unique (sender_id, client_id, sender_type),
  check (body <> '' or attachments <> '[]' or card_id is not null or alarm_id is not null)
);
create index messages_card_id_index on messages (card_id, conversation_id) where card_id is not null;
