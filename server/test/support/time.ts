import { expect, vi } from 'vitest';
import { testServer } from './test-server.js';

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Moves `Date` forward for the rest of the test file. It keeps running, and timers stay real. */
export function advanceTime(durationMs: number) {
  if (!vi.isFakeTimers())
    vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true, advanceTimeDelta: 2 });
  vi.setSystemTime(Date.now() + durationMs);
}

/** Waits until every job that is due has run, including the jobs that those enqueue. */
export async function waitForDueJobs() {
  const countDueJobs = () =>
    testServer.context.database.execute(
      'select from graphile_worker.jobs where run_at <= $1 and (attempts < max_attempts or locked_at is not null)',
      [new Date()],
    );
  await expect.poll(countDueJobs, { message: 'due jobs' }).toBe(0);
}
