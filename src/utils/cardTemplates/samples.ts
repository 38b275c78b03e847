import { millisecondsInSecond } from 'date-fns/constants';

import type { AlarmRule, CardField, CardFieldDefinition, FieldHistory } from '../../api/cards';

const DEFAULT_SPAN = 100;
const SAMPLE_POSITION = 0.7;
const SAMPLE_POINT_COUNT = 16;
const SAMPLE_BUCKET_SECONDS = 60;

/** A value inside the field's range that crosses none of its limits. */
export function getSampleValue({ min, max, alarmRules }: CardFieldDefinition): number {
  const listThresholds = (direction: AlarmRule['direction']) =>
    alarmRules.filter((rule) => rule.direction === direction).map(({ threshold }) => threshold);
  const upperBound = Math.min(max ?? Infinity, ...listThresholds('above'));
  const lowerBound = Math.max(min ?? -Infinity, ...listThresholds('below'));
  const low = Number.isFinite(lowerBound) ? lowerBound : upperBound > 0 ? 0 : upperBound - DEFAULT_SPAN;
  const high = Number.isFinite(upperBound) ? upperBound : low + DEFAULT_SPAN;
  const value = low + (high - low) * SAMPLE_POSITION;
  return high - low >= 10 ? Math.round(value) : Number(value.toPrecision(6));
}

export function createSampleField(field: CardFieldDefinition): CardField {
  return { ...field, value: getSampleValue(field), status: 'ok', reportedAt: null, measuredAt: null };
}

export function createSampleHistory(fieldKey: string): FieldHistory {
  const getTime = (index: number) =>
    new Date(index * SAMPLE_BUCKET_SECONDS * millisecondsInSecond).toISOString();
  const points = Array.from({ length: SAMPLE_POINT_COUNT }, (_point, index) => {
    const average = index / 3 + Math.sin(index);
    return { time: getTime(index), min: average, max: average, average };
  });
  return {
    fieldKey,
    from: getTime(0),
    to: getTime(SAMPLE_POINT_COUNT - 1),
    bucketSeconds: SAMPLE_BUCKET_SECONDS,
    segments: [points],
  };
}
