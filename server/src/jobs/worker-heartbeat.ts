import type { ServerContext } from '../context.js';
import type { Queryable } from '../database/database.js';

const HEARTBEAT_INTERVAL_MS = 5_000;
const DEAD_WORKER_TIMEOUT_MS = 30_000;

async function recordHeartbeat(database: Queryable, workerId: string): Promise<void> {
  await database.execute(
    `insert into job_workers (id, last_seen_at) values ($1, $2)
     on conflict (id) do update set last_seen_at = excluded.last_seen_at`,
    [workerId, new Date()],
  );
}

/** graphile-worker itself would keep a killed process's jobs locked for four hours. */
async function releaseJobsOfDeadWorkers(database: Queryable): Promise<void> {
  await database.execute(
    `with dead_workers as (delete from job_workers where last_seen_at < $1 returning id)
     select graphile_worker.force_unlock_workers(array_agg(id)) from dead_workers having count(*) > 0`,
    [new Date(Date.now() - DEAD_WORKER_TIMEOUT_MS)],
  );
}

/** Reports `workerId` as alive and releases the jobs of workers that are not. Returns a stop function. */
export function startWorkerHeartbeat({ database, logger }: ServerContext, workerId: string): () => void {
  function sendHeartbeat() {
    recordHeartbeat(database, workerId)
      .then(() => releaseJobsOfDeadWorkers(database))
      .catch((error: unknown) => logger.warn({ err: error }, 'Job worker heartbeat failed'));
  }

  sendHeartbeat();
  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
