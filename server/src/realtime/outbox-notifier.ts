import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_OPTIONS, type Queryable } from '../database/database.js';

const CHANNEL = 'outbox';
const NOTIFY_DELAY_MS = 5;
const RECONNECT_DELAY_MS = 1_000;

/** Tells outbox readers, in this process and in others, that events have been committed. */
export interface OutboxNotifier {
  notifyCommit(): void;
  /** Calls `onCommit` after commits of any process. Returns a function that stops listening. */
  startListening(databaseUrl: string, onCommit: () => void): () => Promise<void>;
}

export function createOutboxNotifier(database: Queryable, logger: Logger): OutboxNotifier {
  const processId = randomUUID();
  let wakeLocalReader: (() => void) | undefined;
  let notifyTimer: NodeJS.Timeout | undefined;

  // Inside the writing transaction, NOTIFY would serialize all commits. Readers poll to cover a lost one.
  function sendNotification() {
    notifyTimer = undefined;
    database
      .execute('select pg_notify($1, $2)', [CHANNEL, processId])
      .catch((error: unknown) => logger.debug({ err: error }, 'Outbox notification failed'));
  }

  function startListening(databaseUrl: string, onCommit: () => void) {
    let client: pg.Client;
    let reconnectTimer: NodeJS.Timeout | undefined;
    wakeLocalReader = onCommit;

    function connectListener() {
      const logFailure = (error: unknown) => logger.warn({ err: error }, 'Outbox listener connection failed');
      client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
      client.on('error', logFailure);
      client.on('notification', ({ payload }) => payload !== processId && onCommit());
      client.once('end', () => (reconnectTimer = setTimeout(connectListener, RECONNECT_DELAY_MS)));
      client
        .connect()
        .then(() => client.query(`listen ${CHANNEL}`))
        .catch(logFailure);
    }

    connectListener();
    return async () => {
      wakeLocalReader = undefined;
      await client.end();
      clearTimeout(reconnectTimer);
    };
  }

  return {
    startListening,
    notifyCommit() {
      wakeLocalReader?.();
      notifyTimer ??= setTimeout(sendNotification, NOTIFY_DELAY_MS);
    },
  };
}
