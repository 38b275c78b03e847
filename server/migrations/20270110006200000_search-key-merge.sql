-- `gin_clean_pending_list` requires the index's owner, which the server's role need not be.
-- It reads one page and writes nothing if no key is pending.
create function merge_pending_search_keys() returns bigint
language plpgsql security definer set search_path from current as $$
begin
  return gin_clean_pending_list('messages_search_keys_index');
end;
$$;
