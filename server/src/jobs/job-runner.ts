import { EventEmitter } from 'node:events';
import { parseCronItems, run, type Task, type WorkerEvents } from 'graphile-worker';
import type { ServerContext } from '../context.js';
import { createPool } from '../database/database.js';
import type { JobHandler } from './job.js';
import { startWorkerHeartbeat } from './worker-heartbeat.js';
import { createWorkerLogger } from './worker-logger.js';

const CONCURRENCY = 8;
const POOL_SIZE = 5;
const POLL_INTERVAL_MS = 500;

/** Runs due jobs until the returned function is called. */
export async function startJobRunner(context: ServerContext, handlers: JobHandler[]) {
  const pgPool = createPool(
    { connectionString: context.settings.DATABASE_URL, max: POOL_SIZE },
    context.logger,
  );
  const tasks = handlers.map((handler): [string, Task] => [
    handler.name,
    (payload, helpers) => handler.run(context, payload, helpers),
  ]);
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { jobKey: name, maxAttempts: 3 } }] : [],
  );

  let stopHeartbeat: (() => void) | undefined;
  const events: WorkerEvents = new EventEmitter();
  events.on(
    'pool:create',
    ({ workerPool }) => (stopHeartbeat = startWorkerHeartbeat(context, workerPool.id)),
  );

  const runner = await run({
    pgPool,
    events,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(cronItems),
    concurrency: CONCURRENCY,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    // Deadlines are computed with the process clock, so the same clock decides when they are due.
    useNodeTime: true,
    logger: createWorkerLogger(context.logger),
  });

  return async () => {
    await runner.stop();
    stopHeartbeat?.();
    await pgPool.end();
  };
}
