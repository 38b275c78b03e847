-- What a person asks of a bot: a /command or a mention in a message, or a card action.
create table commands (
  id uuid primary key,
  bot_id uuid not null references bots,
  conversation_id uuid not null references conversations,
  kind text not null check (kind in ('command', 'mention', 'action')),
  user_id text not null references users,
  -- The properties that the bot receives for this kind.
  content jsonb not null,
  message_id uuid references messages,
  card_id uuid references cards on delete cascade,
  action_id text,
  action_label text,
  client_id text,
  status text not null default 'sent' check (status in ('sent', 'done', 'failed')),
  failure_reason text check (failure_reason in ('timeout', 'bot_error')),
  reply jsonb,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  delivered_at timestamptz,
  replied_at timestamptz,
  revision integer not null default 1,
  check ((kind = 'action') = (message_id is null)),
  check (num_nonnulls(card_id, action_id, action_label, client_id) = case kind when 'action' then 4 else 0 end),
  check ((status = 'failed') = (failure_reason is not null)),
  check ((reply is null) = (replied_at is null)),
  constraint commands_delivered_before_deadline check (delivered_at < expires_at)
);
create index commands_undelivered_index on commands (bot_id) where status = 'sent' and delivered_at is null;
create index commands_replied_at_index on commands (bot_id, replied_at) where replied_at is not null;
create index commands_card_id_index on commands (card_id, created_at) where card_id is not null;
create unique index commands_client_id_key on commands (user_id, client_id) where client_id is not null;
create unique index commands_action_in_flight_key on commands (card_id, action_id) where status = 'sent';
