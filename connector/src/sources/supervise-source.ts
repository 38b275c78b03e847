import { getErrorMessage } from '../utils/errors.js';
import { retryUntilAborted } from '../utils/retry.js';
import type { SampleListener, Source } from './source.js';

/** A connection that lasted this long resets the backoff. */
const STABLE_CONNECTION_MS = 10_000;

interface SourceListener {
  onSample: SampleListener;
  onDisconnect: (reason: string) => void;
}

/** Keeps `source` connected until `signal` aborts. */
export async function superviseSource(
  source: Source,
  { onSample, onDisconnect }: SourceListener,
  signal: AbortSignal,
): Promise<void> {
  const onFailure = (error: unknown) => onDisconnect(getErrorMessage(error));

  async function runConnection(): Promise<void> {
    const startedAtMs = performance.now();
    try {
      await source.run(onSample, signal);
    } catch (error) {
      if (performance.now() - startedAtMs < STABLE_CONNECTION_MS) throw error;
      onFailure(error);
    }
  }

  while (!signal.aborted) await retryUntilAborted(runConnection, { signal, onFailure });
}
