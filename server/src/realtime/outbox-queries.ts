import type { Queryable } from '../database/database.js';

export interface OutboxEvent {
  name: string;
  rooms: string[];
  payload: unknown;
}

export interface OutboxCursor {
  snapshot: string;
  /**
   * The highest ID among the events read so far. The snapshot's `xmax` cannot replace it: after a crash,
   * PostgreSQL reuses the IDs of transactions that never reached the disk, and those may lie below `xmax`.
   */
  maxTransactionId: string;
}

export interface OutboxBatch extends OutboxCursor {
  events: OutboxEvent[];
}

export async function insertOutboxEvents(database: Queryable, events: OutboxEvent[]): Promise<void> {
  await database.execute(
    `insert into outbox_events (name, rooms, payload)
     select name, rooms, payload from json_to_recordset($1) as event (name text, rooms text[], payload json)`,
    [JSON.stringify(events)],
  );
}

/** Deletes the rows of a restored dump, whose transaction IDs lie in the future, and returns the present cursor. */
export function initializeOutboxCursor(database: Queryable): Promise<OutboxCursor> {
  return database.queryRow<OutboxCursor>(
    `with deleted as (
       delete from outbox_events where transaction_id >= pg_snapshot_xmax(pg_current_snapshot())
     )
     select pg_current_snapshot()::text as snapshot, coalesce(max(transaction_id), '0')::text as "maxTransactionId"
     from outbox_events
     where transaction_id < pg_snapshot_xmax(pg_current_snapshot())`,
  );
}

/**
 * Takes a new snapshot and, in the same statement, selects the events that the cursor's snapshot could not see.
 * An ID cursor would skip a transaction that took its ID early and committed late.
 */
export function readOutboxBatch(database: Queryable, cursor: OutboxCursor): Promise<OutboxBatch> {
  return database.queryRow<OutboxBatch>(
    `select pg_current_snapshot()::text as snapshot,
            greatest(max(transaction_id), $2::xid8)::text as "maxTransactionId",
            coalesce(json_agg(json_build_object('name', name, 'rooms', rooms, 'payload', payload) order by id),
                     '[]') as events
     from outbox_events
     where (transaction_id > $2::xid8 and transaction_id < pg_snapshot_xmax(pg_current_snapshot()))
        or transaction_id = any (array(select pg_snapshot_xip($1::pg_snapshot)))`,
    [cursor.snapshot, cursor.maxTransactionId],
  );
}

export async function deleteOldOutboxEvents(database: Queryable, retentionMs: number): Promise<void> {
  await database.execute(
    `delete from outbox_events where created_at < now() - $1 * interval '1 millisecond'`,
    [retentionMs],
  );
}
