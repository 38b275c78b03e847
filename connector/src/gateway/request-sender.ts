import pRetry from 'p-retry';
import { BACKOFF } from '../utils/retry.js';
import { sleep } from '../utils/timing.js';
import { createResponseError, GatewayError } from './gateway-error.js';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_RETRY_AFTER_MS = 60_000;

type Request<Data> = (signal: AbortSignal) => Promise<{ data?: Data; error?: unknown; response: Response }>;

/** Returns a function that sends a request, and repeats it after a network error, a 429 or a 5xx. */
export function createRequestSender(retryCount: number, signal: AbortSignal) {
  async function sendOnce<Data>(request: Request<Data>): Promise<Data | undefined> {
    // AbortSignal.any() would leak one dependent signal per request on Node 20.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal.addEventListener('abort', abortRequest);
    try {
      const { data, error, response } = await request(controller.signal).catch((cause: unknown) => {
        throw new GatewayError('No response from the server', { cause });
      });
      if (!response.ok) throw createResponseError(response, error);
      return data;
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortRequest);
    }
  }

  return <Data>(request: Request<Data>): Promise<Data | undefined> =>
    pRetry(() => sendOnce(request), {
      ...BACKOFF,
      retries: retryCount,
      signal,
      shouldRetry: ({ error }) => error instanceof GatewayError && error.isRetryable,
      // This also runs after the last attempt, so a caller's own retry respects Retry-After too.
      async onFailedAttempt({ error }) {
        if (error instanceof GatewayError)
          await sleep(Math.min(error.retryAfterMs, MAX_RETRY_AFTER_MS), signal);
      },
    });
}
