import { ApiError } from '../api/apiError';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * The delay is at least the `Retry-After` of `error`. The jitter keeps all phones of a plant from retrying at
 * the same moment after an outage.
 */
export function getRetryDelayMs(failureCount: number, error?: unknown): number {
  const maxDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
  return retryAfterMs + maxDelayMs * (0.5 + Math.random() / 2);
}
