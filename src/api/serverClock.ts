/** Samples from slower round trips say too little about when the server read its clock. */
const MAX_ROUND_TRIP_MS = 2_000;

let offsetMs: number | null = null;

/** Returns the server's current time in epoch milliseconds. The phone's own clock may be minutes off. */
export function getServerNow(): number {
  return Date.now() + (offsetMs ?? 0);
}

/** Calibrates the clock from the `X-Server-Time` header of a response that has just arrived. */
export function recordServerTime(serverTimeMs: number, roundTripMs: number): void {
  const isPrecise = roundTripMs >= 0 && roundTripMs <= MAX_ROUND_TRIP_MS;
  if (!isPrecise && offsetMs !== null) return;
  offsetMs = Math.round(serverTimeMs + (isPrecise ? roundTripMs / 2 : 0) - Date.now());
}

export function resetServerClock(): void {
  offsetMs = null;
}
