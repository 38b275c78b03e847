import pRetry from 'p-retry';

const BACKOFF = { minTimeout: 500, maxTimeout: 15_000, randomize: true };

interface RetryOptions {
  signal: AbortSignal;
  onFailure: (error: Error) => void | Promise<void>;
  shouldRetry?: (error: Error) => boolean;
}

/** Repeats `operation` with exponential backoff until it succeeds. Returns undefined once `signal` aborts. */
export async function retryUntilAborted<Result>(
  operation: () => Promise<Result>,
  { signal, onFailure, shouldRetry = () => true }: RetryOptions,
): Promise<Result | undefined> {
  // p-retry gives up on a TypeError, and protocol libraries throw them for malformed responses.
  const runAttempt = () =>
    operation().catch((error: unknown) => {
      throw error instanceof TypeError ? new Error(error.message, { cause: error }) : error;
    });
  try {
    return await pRetry(runAttempt, {
      ...BACKOFF,
      retries: Infinity,
      signal,
      shouldRetry: ({ error }) => shouldRetry(error),
      onFailedAttempt: ({ error }) => (signal.aborted || !shouldRetry(error) ? undefined : onFailure(error)),
    });
  } catch (error) {
    if (signal.aborted) return undefined;
    throw error;
  }
}
