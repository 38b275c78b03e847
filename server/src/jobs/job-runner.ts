import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run, type Runner, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { ServerContext } from '../context.js';
import { createPool } from '../database/database.js';
import { maintainJobLeases } from './job-leases.js';
import type { JobHandler } from './job.js';
import { createWorkerLogger } from './worker-logger.js';

const WORKERS_PER_POOL = 6;
const CONNECTION_COUNT = 8;
/** graphile-worker returns a connection whose query timed out to the pool, so only its age removes it. */
const CONNECTION_LIFETIME_SECONDS = 30;
const POLL_INTERVAL_MS = 500;
const DRAIN_INTERVAL_MS = 10;

function createTask(context: ServerContext, handler: JobHandler, runningJobIds: Set<string>): Task {
  return async (payload, { job }) => {
    runningJobIds.add(job.id);
    try {
      await handler.run(context, payload);
    } finally {
      runningJobIds.delete(job.id);
    }
  };
}

function startWorkerPool(
  context: ServerContext,
  pgPool: pg.Pool,
  handlers: JobHandler[],
  runningJobIds: Set<string>,
): Promise<Runner> {
  const tasks = handlers.map((handler): [string, Task] => [
    handler.name,
    createTask(context, handler, runningJobIds),
  ]);
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { jobKey: name, maxAttempts: 3 } }] : [],
  );

  return run({
    pgPool,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(cronItems),
    concurrency: WORKERS_PER_POOL,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    // Deadlines are computed with the process clock, so the same clock decides when they are due.
    useNodeTime: true,
    logger: createWorkerLogger(context.logger),
  });
}

/**
 * graphile-worker does not await the statement that completes a job, and `pool.end()` would drop it while it
 * waits for a connection. The job would then run again after the restart.
 */
async function drainPool(pgPool: pg.Pool): Promise<void> {
  while (pgPool.waitingCount > 0) await sleep(DRAIN_INTERVAL_MS);
  await pgPool.end();
}

/** Runs due jobs until the returned function is called. */
export async function startJobRunner(context: ServerContext, handlers: JobHandler[]) {
  const pgPool = createPool(
    {
      connectionString: context.settings.DATABASE_URL,
      max: CONNECTION_COUNT,
      maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
    },
    context.logger,
  );
  const runningJobIds = new Set<string>();
  const runners: Runner[] = [];
  for (const poolName of new Set(handlers.map((handler) => handler.workerPool))) {
    const poolHandlers = handlers.filter((handler) => handler.workerPool === poolName);
    runners.push(await startWorkerPool(context, pgPool, poolHandlers, runningJobIds));
  }
  const leaseController = new AbortController();
  const leaseMaintenance = maintainJobLeases(context, runningJobIds, leaseController.signal);

  return async () => {
    await Promise.all(runners.map((runner) => runner.stop()));
    leaseController.abort();
    await leaseMaintenance;
    await drainPool(pgPool);
  };
}
