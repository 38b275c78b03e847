import type { GatewayClient, ReadingInput } from '../../connector/src/gateway';
import { DAY_MS, HOUR_MS } from './signals';

const HISTORY_DURATION_MS = 7 * DAY_MS;
const RECENT_STEP_MS = 15_000;
/** Shorter than the time after which a value is stale, so that charts show no gaps. */
const OLDER_STEP_MS = 100_000;

export type FieldValues = Record<string, ReadingInput['value']>;

export function createReadings(values: FieldValues, ageMs = 0): ReadingInput[] {
  return Object.entries(values).map(([key, value]) => ({ key, value, ageMs }));
}

/** Posts the numeric readings from `startTime` until now, at most a week of them, newest first. */
export async function backfillHistory(
  client: GatewayClient,
  cardKey: string,
  getValues: (time: number) => FieldValues,
  startTime: number,
): Promise<void> {
  const now = Date.now();
  const durationMs = Math.min(now - startTime, HISTORY_DURATION_MS);
  const readings: ReadingInput[] = [];
  for (
    let ageMs = RECENT_STEP_MS;
    ageMs < durationMs;
    ageMs += ageMs < HOUR_MS ? RECENT_STEP_MS : OLDER_STEP_MS
  ) {
    readings.push(
      ...createReadings(getValues(now - ageMs), ageMs).filter(({ value }) => typeof value === 'number'),
    );
  }
  await client.postReadings(cardKey, readings);
}
