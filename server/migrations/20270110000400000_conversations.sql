create table conversations (
  id uuid primary key default gen_random_uuid(),
  ecosystem_id uuid not null references ecosystems,
  kind text not null check (kind in ('chat', 'topic')),
  -- Empty for a direct chat, which each of its two people sees under the other's name.
  title text not null,
  description text,
  -- Open to the whole ecosystem, including people who join later. Never changes.
  is_open boolean not null,
  -- The two people of a direct chat, sorted. Outlives their memberships and accounts.
  direct_user_ids text[] check (cardinality(direct_user_ids) = 2),
  archived boolean not null default false,
  created_by text not null references users,
  created_at timestamptz not null,
  last_message_at timestamptz,
  revision integer not null default 1,
  unique (id, ecosystem_id),
  check (direct_user_ids is null or (kind = 'chat' and not is_open)),
  check (not archived or kind = 'topic')
);
create index conversations_ecosystem_id_index on conversations (ecosystem_id, is_open);
create unique index conversations_direct_key on conversations (ecosystem_id, direct_user_ids)
where direct_user_ids is not null;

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
select c.id as conversation_id, c.ecosystem_id, c.archived, m.user_id, m.role,
       coalesce(cu.last_read_at, m.joined_at) as last_read_at
from conversations c
join memberships m on m.ecosystem_id = c.ecosystem_id
left join conversation_users cu on cu.conversation_id = c.id and cu.user_id = m.user_id
where c.is_open or cu.user_id is not null;

-- The same rule for one member, from two index lookups. The view alone scans the whole ecosystem.
create function list_readable_conversation_ids(ecosystem uuid, member text) returns uuid[]
language sql stable
return array(
  select id from conversations where ecosystem_id = ecosystem and is_open
  union
  select conversation_id from conversation_users where user_id = member and ecosystem_id = ecosystem
);
