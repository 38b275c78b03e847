import type { ServerContext } from '../context.js';
import type { Queryable } from '../database/database.js';
import { sleepUnlessAborted } from '../sleep.js';

const RENEWAL_INTERVAL_MS = 2_000;
const LEASE_DURATION_MS = 10_000;

async function renewLeases(database: Queryable, jobIds: string[]): Promise<void> {
  await database.execute(
    `insert into job_leases (job_id, renewed_at) select unnest($1::bigint[]), $2
     on conflict (job_id) do update set renewed_at = excluded.renewed_at`,
    [jobIds, new Date()],
  );
}

/** `force_unlock_workers` also unlocks the other jobs of the same worker pool, which may then run twice. */
async function unlockAbandonedJobs(database: Queryable): Promise<void> {
  await database.execute(
    `with expired_leases as (delete from job_leases where renewed_at < $1)
     select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
     from graphile_worker.jobs job
     where locked_at < $1 and not exists (select from job_leases where job_id = job.id and renewed_at >= $1)
     having count(*) > 0`,
    [new Date(Date.now() - LEASE_DURATION_MS)],
  );
}

/**
 * Until `signal` aborts, renews the leases of `runningJobIds` and unlocks every job that no process runs:
 * its process was killed, or the database failed while the job was fetched or completed. graphile-worker
 * itself would keep such a job locked for four hours.
 */
export async function maintainJobLeases(
  { database, logger }: ServerContext,
  runningJobIds: ReadonlySet<string>,
  signal: AbortSignal,
): Promise<void> {
  while (await sleepUnlessAborted(RENEWAL_INTERVAL_MS, signal)) {
    try {
      if (runningJobIds.size > 0) await renewLeases(database, [...runningJobIds]);
      await unlockAbandonedJobs(database);
    } catch (error) {
      logger.warn({ err: error }, 'Maintaining job leases failed');
    }
  }
}
