import { updatePreferences, usePreferencesStore } from '../stores/preferencesStore';

/** A longer round trip leaves the time of the server's clock reading too uncertain. */
const MAX_ROUND_TRIP_MS = 2_000;
/** Samples vary with network latency, which must not cause a storage write for every response. */
const STORED_OFFSET_TOLERANCE_MS = 2_000;

let measuredOffsetMs: number | null = null;

function getStoredOffsetMs(): number {
  return usePreferencesStore.getState().serverClockOffsetMs;
}

/** Until the first response of a launch, this uses the offset that an earlier launch measured. */
export function convertToServerTime(deviceTimeMs: number): number {
  return deviceTimeMs + (measuredOffsetMs ?? getStoredOffsetMs());
}

/** Returns the server's current time in epoch milliseconds. The phone's own clock may be minutes off. */
export function getServerNow(): number {
  return convertToServerTime(Date.now());
}

/** Calibrates the clock from the `X-Server-Time` header of a response that has just arrived. */
export function recordServerTime(serverTimeMs: number, roundTripMs: number): void {
  const isPrecise = roundTripMs >= 0 && roundTripMs <= MAX_ROUND_TRIP_MS;
  if (!isPrecise && measuredOffsetMs !== null) return;

  measuredOffsetMs = Math.round(serverTimeMs + (isPrecise ? roundTripMs / 2 : 0) - Date.now());
  if (Math.abs(measuredOffsetMs - getStoredOffsetMs()) > STORED_OFFSET_TOLERANCE_MS) {
    updatePreferences({ serverClockOffsetMs: measuredOffsetMs });
  }
}

export function resetServerClock(): void {
  measuredOffsetMs = null;
}
