import { millisecondsInSecond } from 'date-fns/constants';

import type { CardField, FieldHistory } from '../../api/cards';
import { getNumericValue } from './fields';

export interface SeriesPoint {
  /** Epoch milliseconds. */
  time: number;
  min: number;
  max: number;
  average: number;
}

/** What a chart draws. Between two segments there were no readings. */
export interface Series {
  from: number;
  to: number;
  segments: SeriesPoint[][];
}

export interface LiveValue {
  time: number;
  value: number;
  staleAfterSeconds: number;
}

export function getLiveValue(field: CardField, staleAfterSeconds: number): LiveValue | undefined {
  const value = getNumericValue(field);
  const timestamp = field.measuredAt ?? field.reportedAt;
  if (value === null || timestamp === null) return undefined;
  return { time: Date.parse(timestamp), value, staleAfterSeconds };
}

/** Converts a history, and extends it with `liveValue` so that a chart ends at the number shown above it. */
export function buildSeries(history: FieldHistory, liveValue?: LiveValue): Series {
  const from = Date.parse(history.from);
  const to = Date.parse(history.to);
  const segments = history.segments.map((points) =>
    points.map((point) => ({ ...point, time: Math.max(from, Date.parse(point.time)) })),
  );
  const lastSegment = segments.at(-1) ?? [];
  const lastTime = lastSegment.at(-1)?.time ?? -Infinity;
  if (!liveValue || liveValue.time < Math.max(from, lastTime)) return { from, to, segments };

  const { time, value, staleAfterSeconds } = liveValue;
  const point = { time, min: value, max: value, average: value };
  if (time - lastTime > (history.bucketSeconds + staleAfterSeconds) * millisecondsInSecond)
    segments.push([point]);
  else lastSegment.push(point);
  return { from, to: Math.max(to, time), segments };
}

/** The lowest and highest of `values`, widened if they are equal so that a flat line is centered. */
export function getValueExtent(values: number[]): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = min === max ? Math.abs(min) / 10 || 1 : 0;
  return [min - margin, max + margin];
}
