const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** The jitter keeps all phones of a plant from retrying at the same moment after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}
