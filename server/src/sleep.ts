import { setTimeout } from 'node:timers/promises';

/** Resolves with true after `durationMs`, or with false as soon as `signal` aborts. */
export function sleepUnlessAborted(durationMs: number, signal: AbortSignal): Promise<boolean> {
  return setTimeout(durationMs, true, { signal }).catch(() => false);
}
