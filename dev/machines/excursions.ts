import { faults } from '../../server/dev/demo/alarm-scripts';
import { interpolateValue, MINUTE_MS, roundTo } from './signals';

const RAMP_MINUTES = 10;

/** Replaces `normalValue` around the demo plant's past alarms, so that the charts show what the alarms say. */
export function applyExcursions(
  cardKey: string,
  fieldKey: string,
  time: number,
  normalValue: number,
): number {
  const fault = faults.find(({ code }) => code.startsWith(`rule:${cardKey}:${fieldKey}:`));
  if (!fault?.thresholds) return normalValue;

  for (const { time: raisedTime, durationMinutes, value = normalValue } of fault.occurrences) {
    const minute = (time - raisedTime) / MINUTE_MS;
    if (minute < -RAMP_MINUTES || minute > durationMinutes + RAMP_MINUTES) continue;
    const excursionValue = interpolateValue(minute, [
      [-RAMP_MINUTES, normalValue],
      [0, fault.thresholds.warning],
      [durationMinutes * 0.3, value],
      [durationMinutes * 0.6, value],
      [durationMinutes, fault.thresholds.warning],
      [durationMinutes + RAMP_MINUTES, normalValue],
    ]);
    return roundTo(excursionValue, 1);
  }
  return normalValue;
}
