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
  mentions jsonb not null default '[]',
  -- The state of the command that each addressed bot was sent.
  commands jsonb not null default '[]',
  card_id uuid,
  card_title text,
  alarm_id uuid,
  -- In a chat, the quoted message. In a topic, the post that starts the thread.
  parent_id uuid references messages,
  -- An excerpt of the message replied to. A message's content never changes, so the copy stays true.
  quote jsonb,
  reply_count integer not null default 0,
  last_reply_at timestamptz,
  pinned boolean not null default false,
  revision integer not null default 1,
  -- Unique within the conversation and increasing in commit order.
  created_at timestamptz not null,
  -- The included columns let unread messages be counted from the index alone.
  constraint messages_created_at_key unique (conversation_id, created_at) include (sender_type, sender_id),
  constraint messages_client_id_key unique (sender_id, client_id, sender_type),
  check (body <> '' or attachments <> '[]' or card_id is not null or alarm_id is not null)
);
create index messages_card_id_index on messages (card_id, conversation_id) where card_id is not null;
create index messages_thread_index on messages (parent_id, created_at) where parent_id is not null;
create index messages_pinned_index on messages (conversation_id, created_at) where pinned;
create index messages_attachments_index on messages (conversation_id, created_at) where attachments <> '[]';
create index messages_modified_index on messages (conversation_id, created_at) where revision > 1;
