-- Partitions the word index by scope and period, so that a search reads only matches that its user may read,
-- and only those of the periods that it needs for one page. The partition is a prefix of each key, because a
-- prefix search in a GIN index collects every match of the prefix, whatever else the query requires.

-- Messages with the same scope have the same readers. `is_open` and `direct_user_ids` never change.
create function get_search_scope_id(conversation conversations) returns uuid
language sql immutable parallel safe
return case when conversation.is_open then conversation.ecosystem_id else conversation.id end;

-- A busy scope needs short periods, to have few matches in each. A quiet one needs few lookups.
create function get_search_period_days(conversation conversations) returns integer
language sql immutable parallel safe
return case when conversation.is_open then 1 when conversation.direct_user_ids is null then 7 else 91 end;

-- The number of whole periods since 1970.
create function get_search_period(created_at timestamptz, period_days integer) returns integer
language sql immutable parallel safe
return floor(date_part('epoch', created_at - timestamptz 'epoch') / (period_days * 24 * 3600));

-- Two scopes can share the shortened ID, so a search must still check the conversation of each match.
create function format_search_partition(scope_id uuid, period integer) returns text
language sql immutable parallel safe
return left(scope_id::text, 8) || period::text || '/';

create function find_search_partition(conversation_id uuid, sent_at timestamptz) returns text
language plpgsql stable as $$
begin
  return (
    select format_search_partition(get_search_scope_id(c), get_search_period(sent_at, get_search_period_days(c)))
    from conversations c
    where c.id = conversation_id
  );
end;
$$;

-- Shortens each word, because a whole word with its partition could exceed the length limit of a key.
-- The cost keeps the planner from computing the keys for each row of a small table.
create function to_search_keys(partition text, words tsvector) returns tsvector
language plpgsql immutable parallel safe cost 10000 as $$
begin
  return array_to_tsvector(array(select partition || left(word, 32) from unnest(tsvector_to_array(words)) as word));
end;
$$;

drop index messages_search_vector_index;

-- Changing the type fills the column in one rewrite of the table, where an update would leave a dead copy of it.
alter table messages add column search_partition text;
alter table messages
  alter column search_partition type text using find_search_partition(conversation_id, created_at),
  alter column search_partition set not null;

create function set_search_partition() returns trigger
language plpgsql as $$
begin
  new.search_partition := find_search_partition(new.conversation_id, new.created_at);
  return new;
end;
$$;
create trigger messages_search_partition before insert on messages
for each row execute function set_search_partition();

-- A search first merges the pending keys into the index, so their list gets the smallest limit, in kilobytes.
create index messages_search_keys_index on messages using gin (to_search_keys(search_partition, search_vector))
with (gin_pending_list_limit = 64);

analyze messages;
