export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns a value from -1 to 1 that depends only on its arguments. */
function getHashValue(index: number, seed: number): number {
  const value = Math.sin(index * 12.9898 + seed * 78.233) * 43_758.5453;
  return (value - Math.floor(value)) * 2 - 1;
}

function getSmoothNoise(position: number, seed: number): number {
  const index = Math.floor(position);
  const weight = (1 - Math.cos((position - index) * Math.PI)) / 2;
  return getHashValue(index, seed) * (1 - weight) + getHashValue(index + 1, seed) * weight;
}

/** Sensor drift from -1 to 1, a pure function of time, so that past and live readings join up. */
export function getNoise(time: number, seed: number): number {
  return (
    0.5 * getSmoothNoise(time / (5 * HOUR_MS), seed) +
    0.3 * getSmoothNoise(time / (25 * MINUTE_MS), seed + 0.1) +
    0.15 * getSmoothNoise(time / (3 * MINUTE_MS), seed + 0.2) +
    0.05 * getSmoothNoise(time / 15_000, seed + 0.3)
  );
}

/** Interpolates linearly between points that are sorted by `x`, and holds the first and last `y`. */
export function interpolateValue(x: number, points: [x: number, y: number][]): number {
  const next = points.find((point) => point[0] > x);
  const previous = points.findLast((point) => point[0] <= x);
  if (!previous || !next) return (previous ?? next)?.[1] ?? 0;
  return previous[1] + ((next[1] - previous[1]) * (x - previous[0])) / (next[0] - previous[0]);
}

export function roundTo(value: number, decimalPlaces: number): number {
  return Number(value.toFixed(decimalPlaces));
}
