import type { GatewayClient, ReadingInput } from '../../connector/src/gateway';
import { applyExcursions } from './excursions';
import { DAY_MS, HOUR_MS } from './signals';

const HISTORY_DURATION_MS = 7 * DAY_MS;
const RECENT_STEP_MS = 15_000;
/** Shorter than the time after which a value is stale, so that charts show no gaps. */
const OLDER_STEP_MS = 100_000;

export type FieldValues = Record<string, ReadingInput['value']>;

export function createReadings(values: FieldValues): ReadingInput[] {
  return Object.entries(values).map(([key, value]) => ({ key, value }));
}

/**
 * Posts the numeric readings from `startTime` until now, at most a week of them, newest first. `startTime` is 0
 * on the first start, which directly follows the seeding of the past alarms.
 */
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
    const time = now - ageMs;
    for (const [key, value] of Object.entries(getValues(time))) {
      if (typeof value !== 'number') continue;
      readings.push({
        key,
        ageMs,
        value: startTime === 0 ? applyExcursions(cardKey, key, time, value) : value,
      });
    }
  }
  await client.postReadings(cardKey, readings);
}
