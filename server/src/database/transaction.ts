import type { ServerContext } from '../context.js';
import { insertOutboxEvents, type OutboxEvent } from '../realtime/outbox-queries.js';
import { createQueryable, type Queryable } from './database.js';
import { DatabaseUnavailableError, isDeadlock, translateConnectionError } from './errors.js';

const MAX_DEADLOCK_ATTEMPTS = 3;

export interface Transaction extends Queryable {
  /** Inserted into the outbox just before the commit. Add to it with `publishEvent`. */
  pendingEvents: OutboxEvent[];
}

type TransactionWork<Result> = (transaction: Transaction) => Promise<Result>;

async function attemptTransaction<Result>(context: ServerContext, work: TransactionWork<Result>) {
  const client = await context.database.pool.connect().catch(translateConnectionError);
  const transaction: Transaction = { ...createQueryable(client), pendingEvents: [] };
  let isConnectionBroken = false;
  try {
    // A connection runs statements in the order of the calls, so each pair shares one round trip. If the
    // insert of the events fails, PostgreSQL turns the commit into a rollback.
    const [, result] = await Promise.all([transaction.execute('begin'), work(transaction)]);
    const hasEvents = transaction.pendingEvents.length > 0;
    await Promise.all([
      hasEvents && insertOutboxEvents(transaction, transaction.pendingEvents),
      transaction.execute('commit'),
    ]);
    if (hasEvents) context.outboxNotifier.notifyCommit();
    return result;
  } catch (error) {
    // Closing a broken connection also rolls back, without waiting for a second timeout.
    isConnectionBroken = error instanceof DatabaseUnavailableError;
    if (!isConnectionBroken) await client.query('rollback').catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/**
 * Commits `work` together with the events that it published. A deadlock runs `work` again, so it must have
 * no effect outside the database. It must query through `transaction` only, or it can exhaust the pool.
 */
export async function runTransaction<Result>(
  context: ServerContext,
  work: TransactionWork<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await attemptTransaction(context, work);
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_DEADLOCK_ATTEMPTS) throw error;
    }
  }
}
