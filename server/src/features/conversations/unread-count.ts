/** The app shows "99+" from here on, so counting further would only cost time. */
const MAX_UNREAD_COUNT = 100;

/** An SQL expression over a `conversation_readers` row with the alias `reader`. Archived topics count as read. */
export const UNREAD_COUNT_SQL = `(
  select count(*)
  from (select from messages unread
        where unread.conversation_id = reader.conversation_id and unread.created_at > reader.last_read_at
          and not (unread.sender_type = 'user' and unread.sender_id = reader.user_id) and not reader.archived
        order by unread.created_at
        limit ${MAX_UNREAD_COUNT}) as unread_messages
)`;
