import { Gauge, type Registry } from 'prom-client';
import type { ServerContext } from '../context.js';
import type { Queryable } from '../database/database.js';

interface JobCounts {
  task: string;
  state: 'running' | 'failed' | 'due' | 'scheduled';
  jobCount: number;
}

function countJobs(database: Queryable) {
  return database.queryRows<JobCounts>(
    `select task_identifier as task,
            case when locked_at is not null then 'running'
                 when last_error is not null then 'failed'
                 when run_at <= $1 then 'due'
                 else 'scheduled' end as state,
            count(*) as "jobCount"
     from graphile_worker.jobs
     group by 1, 2`,
    [new Date()],
  );
}

/** Registers the metrics that come from the database, and returns the function that refreshes them. */
export function registerJobMetrics(registry: Registry, { database, logger }: ServerContext) {
  const databaseUpGauge = new Gauge({
    name: 'shiftwire_database_up',
    help: '1 if the database answered during this scrape',
    registers: [registry],
  });
  const jobGauge = new Gauge({
    name: 'shiftwire_jobs',
    help: 'Jobs in the queue that all processes share',
    labelNames: ['task', 'state'],
    registers: [registry],
  });

  return async () => {
    const rows = await countJobs(database).catch((error: unknown) => {
      logger.warn({ err: error }, 'Counting jobs failed');
      return null;
    });
    databaseUpGauge.set(rows ? 1 : 0);
    jobGauge.reset();
    for (const { task, state, jobCount } of rows ?? []) jobGauge.set({ task, state }, jobCount);
  };
}
