import { EventEmitter } from 'node:events';
import { parseCronItems, run, type Task, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { ServerContext } from '../context.js';
import { createPool } from '../database/database.js';
import type { JobHandler } from './job.js';
import { startWorkerHeartbeat } from './worker-heartbeat.js';
import { createWorkerLogger } from './worker-logger.js';

const WORKERS_PER_POOL = 6;
const CONNECTION_COUNT = 8;
const POLL_INTERVAL_MS = 500;

async function startWorkerPool(context: ServerContext, pgPool: pg.Pool, handlers: JobHandler[]) {
  const tasks = handlers.map((handler): [string, Task] => [
    handler.name,
    (payload) => handler.run(context, payload),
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
    concurrency: WORKERS_PER_POOL,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    // Deadlines are computed with the process clock, so the same clock decides when they are due.
    useNodeTime: true,
    logger: createWorkerLogger(context.logger),
  });

  return async () => {
    await runner.stop();
    stopHeartbeat?.();
  };
}

/** Runs due jobs until the returned function is called. */
export async function startJobRunner(context: ServerContext, handlers: JobHandler[]) {
  const pgPool = createPool(
    { connectionString: context.settings.DATABASE_URL, max: CONNECTION_COUNT },
    context.logger,
  );
  const stopFunctions: (() => Promise<void>)[] = [];
  for (const poolName of new Set(handlers.map((handler) => handler.workerPool))) {
    const poolHandlers = handlers.filter((handler) => handler.workerPool === poolName);
    stopFunctions.push(await startWorkerPool(context, pgPool, poolHandlers));
  }

  return async () => {
    await Promise.all(stopFunctions.map((stopWorkerPool) => stopWorkerPool()));
    await pgPool.end();
  };
}
