import { once, setMaxListeners } from 'node:events';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { startJobRunner } from '../../src/jobs/job-runner.js';
import { defineJob, defineJobHandler, enqueueJob } from '../../src/jobs/job.js';
import { testServer } from '../support/test-server.js';
import { advanceTime, HOUR_MS, MINUTE_MS } from '../support/time.js';

const { database } = testServer.context;
const idempotentJob = defineJob('prune_outbox', z.object({}));
const countJobs = (key) => database.execute('select from graphile_worker.jobs where key = $1', [key]);

test('a delayed job runs once it is due', async () => {
  await enqueueJob(database, idempotentJob, {}, { key: 'delayed', runAt: new Date(Date.now() + HOUR_MS) });
  expect(await countJobs('delayed')).toBe(1);

  advanceTime(HOUR_MS);

  await expect.poll(() => countJobs('delayed')).toBe(0);
});

test('a job that a dead worker holds is released within a minute', async () => {
  await enqueueJob(database, idempotentJob, {}, { key: 'held', runAt: new Date(Date.now() + MINUTE_MS) });
  await database.execute(
    `update graphile_worker._private_jobs set locked_by = 'dead', locked_at = $1 where key = 'held'`,
    [new Date()],
  );

  advanceTime(MINUTE_MS);

  await expect.poll(() => countJobs('held')).toBe(0);
});

test('jobs that end while the runner stops are all recorded as completed', async () => {
  const stopController = new AbortController();
  setMaxListeners(0, stopController.signal);
  const runJob = vi.fn(async () => void (await once(stopController.signal, 'abort')));
  // More jobs than the runner has connections, so that some completions wait for one.
  const jobs = ['a', 'b', 'c', 'd', 'e'].map((name) => defineJob(`slow_${name}`, z.object({})));
  for (const job of [...jobs, ...jobs, ...jobs, ...jobs]) await enqueueJob(database, job, {});
  const handlers = jobs.map((job) => ({ ...defineJobHandler(job, runJob), workerPool: job.name }));
  const stopJobRunner = await startJobRunner(testServer.context, handlers);
  await expect.poll(() => runJob).toHaveBeenCalledTimes(20);

  const stopPromise = stopJobRunner();
  stopController.abort();
  await stopPromise;

  expect(await database.execute(`select from graphile_worker.jobs where task_identifier like 'slow%'`)).toBe(
    0,
  );
});
