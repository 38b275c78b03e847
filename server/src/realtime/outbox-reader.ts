import type { ServerContext } from '../context.js';
import { defineScheduledJob } from '../jobs/job.js';
import {
  deleteOldOutboxEvents,
  initializeOutboxCursor,
  type OutboxEvent,
  readOutboxBatch,
} from './outbox-queries.js';

const POLL_INTERVAL_MS = 1_000;
const OUTBOX_RETENTION_MS = 5 * 60_000;
/** Leaves a margin below the retention, because a row is dated before its transaction commits. */
const MAX_READER_LAG_MS = OUTBOX_RETENTION_MS / 2;

export const pruneOutboxJob = defineScheduledJob('prune_outbox', '* * * * *', ({ database }) =>
  deleteOldOutboxEvents(database, OUTBOX_RETENTION_MS),
);

export interface OutboxConsumer {
  emitEvent(event: OutboxEvent): void;
  /** Called when events may have been pruned unread, so that clients reconnect and catch up. */
  closeConnections(): void;
}

/** Delivers every committed event to `consumer` and the event bus, in order. Returns a stop function. */
export async function startOutboxReader(context: ServerContext, consumer: OutboxConsumer) {
  let cursor = await initializeOutboxCursor(context.database);
  let lastReadTime = performance.now();
  let undeliveredEvents: OutboxEvent[] = [];
  let isReadRequested = false;
  let activeRead: Promise<void> | undefined;

  async function deliverEvents() {
    for (let event = undeliveredEvents[0]; event; event = undeliveredEvents[0]) {
      await context.eventBus.dispatch(event.name, event.payload);
      if (event.rooms.length > 0) consumer.emitEvent(event);
      undeliveredEvents.shift();
    }
  }

  async function readEvents() {
    await deliverEvents();
    while (isReadRequested) {
      isReadRequested = false;
      ({ events: undeliveredEvents, ...cursor } = await readOutboxBatch(context.database, cursor));
      if (performance.now() - lastReadTime > MAX_READER_LAG_MS) consumer.closeConnections();
      lastReadTime = performance.now();
      await deliverEvents();
    }
  }

  function requestRead() {
    isReadRequested = true;
    activeRead ??= readEvents()
      .catch((error: unknown) => context.logger.warn({ err: error }, 'Reading the outbox failed'))
      .finally(() => (activeRead = undefined));
  }

  const pollTimer = setInterval(requestRead, POLL_INTERVAL_MS);
  const stopListening = context.outboxNotifier.startListening(context.settings.DATABASE_URL, requestRead);

  return async () => {
    clearInterval(pollTimer);
    await stopListening();
    await activeRead;
  };
}
