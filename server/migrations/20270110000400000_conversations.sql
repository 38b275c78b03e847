create table conversations (
  id uuid primary key default gen_random_uuid(),
  ecosystem_id uuid not null references ecosystems,
  kind text not null check (kind in ('chat', 'topic')),
  title text not null,
  description text,
  -- Open to the whole ecosystem, including people who join later. Never changes.
  is_open boolean not null,
  archived boolean not null default false,
  created_by text not null references users,
  created_at timestamptz not null,
  last_message_at timestamptz,
  revision integer not null default 1,
  unique (id, ecosystem_id)
);
create index conversations_ecosystem_id_index on conversations (ecosystem_id);

-- In a limited conversation a row grants access. In an open one it only holds the read mark.
create table conversation_users (
  conversation_id uuid not null,
  ecosystem_id uuid not null,
  user_id text not null,
  last_read_at timestamptz not null,
  primary key (user_id, conversation_id),
  foreign key (conversation_id, ecosystem_id) references conversations (id, ecosystem_id),
  foreign key (ecosystem_id, user_id) references memberships on delete cascade
);
create index conversation_users_conversation_id_index on conversation_users (conversation_id);

-- The one definition of who can read a conversation.
create view conversation_readers as
select c.id as conversation_id, c.ecosystem_id, m.user_id, m.role,
       coalesce(cu.last_read_at, m.joined_at) as last_read_at
from conversations c
join memberships m on m.ecosystem_id = c.ecosystem_id
left join conversation_users cu on cu.conversation_id = c.id and cu.user_id = m.user_id
where c.is_open or cu.user_id is not null;
