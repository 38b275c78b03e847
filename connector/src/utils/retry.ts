import pRetry from 'p-retry';
import { getErrorMessage } from './errors.js';

export const BACKOFF = { minTimeout: 500, maxTimeout: 15_000, randomize: true };

interface RetryOptions {
  signal: AbortSignal;
  onFailure: (error: Error) => void;
}

/** Repeats `operation` with exponential backoff until it succeeds. Returns undefined once `signal` aborts. */
export async function retryUntilAborted<Result>(
  operation: () => Promise<Result>,
  { signal, onFailure }: RetryOptions,
): Promise<Result | undefined> {
  // p-retry gives up on a TypeError or a rejection that is no Error, and protocol libraries produce both.
  const runAttempt = () =>
    operation().catch((cause: unknown) => {
      throw new Error(getErrorMessage(cause), { cause });
    });
  try {
    return await pRetry(runAttempt, {
      ...BACKOFF,
      retries: Infinity,
      signal,
      onFailedAttempt: ({ error }) => (signal.aborted ? undefined : onFailure(error)),
    });
  } catch (error) {
    if (signal.aborted) return undefined;
    throw error;
  }
}
