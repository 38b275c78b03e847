import { useSyncExternalStore } from 'react';

import { getServerNow } from '../api/serverClock';

const TICK_INTERVAL_MS = 1_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void): () => void {
  listeners.add(listener);
  timer ??= setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);

  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(timer);
    timer = undefined;
  };
}

/**
 * Returns the server's time in epoch milliseconds, rounded down to `resolutionMs`, and re-renders
 * the component whenever that value changes. All callers share one timer.
 */
export function useNow(resolutionMs = TICK_INTERVAL_MS): number {
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(getServerNow() / resolutionMs) * resolutionMs,
  );
}
