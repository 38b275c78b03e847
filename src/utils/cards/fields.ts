import { scaleLinear } from 'd3-scale';

import type { CardField } from '../../api/cards';

const COMPACT_FIELD_COUNT = 6;
const DEFAULT_CHART_COUNT = 2;
const DEFAULT_SCALE_MAX = 100;
const SCALE_HEADROOM = 1.2;

export type FieldTone = 'critical' | 'warning' | 'normal' | 'muted';

export interface FieldScale {
  min: number;
  max: number;
  /** Maps a value to 0…1, clamped. */
  getFraction: (value: number) => number;
}

export function getNumericValue({ value }: Pick<CardField, 'value'>): number | null {
  return typeof value === 'number' || typeof value === 'boolean' ? Number(value) : null;
}

export function isAbnormal({ status }: CardField): boolean {
  return status === 'critical' || status === 'warning';
}

export function isChartable(field: CardField): boolean {
  return getNumericValue(field) !== null || (field.value === null && field.displayType !== 'value');
}

export function getFieldTone({ status, value }: CardField, isStale: boolean): FieldTone {
  if (isStale || status === 'unknown') return 'muted';
  if (status === 'ok') return value === null ? 'muted' : 'normal';
  return status;
}

/** The range of a gauge or progress bar. An open end is rounded outward to hold the value and the limits. */
export function getFieldScale(field: CardField): FieldScale {
  const thresholds = field.alarmRules.map(({ threshold }) => threshold);
  const values = [getNumericValue(field) ?? 0, ...thresholds, field.min ?? 0, field.max ?? 0];
  const highest = Math.max(...values);
  const [openMin = 0, openMax = DEFAULT_SCALE_MAX] = scaleLinear()
    .domain([
      Math.min(...values) * SCALE_HEADROOM,
      highest <= DEFAULT_SCALE_MAX ? DEFAULT_SCALE_MAX : highest * SCALE_HEADROOM,
    ])
    .nice(5)
    .domain();
  // An open end must differ from the fixed one, even while the value is at or beyond that one.
  const min = field.min ?? (openMin < (field.max ?? openMax) ? openMin : openMin - DEFAULT_SCALE_MAX);
  const max = field.max ?? (openMax > min ? openMax : min + DEFAULT_SCALE_MAX);
  return { min, max, getFraction: scaleLinear([min, max], [0, 1]).clamp(true) };
}

function selectByPriority(fields: CardField[], count: number, getPriority: (field: CardField) => number) {
  const picked = [...fields]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, count);
  return fields.filter((field) => picked.includes(field));
}

function getStatusPriority(field: CardField): number {
  return field.status === 'critical' ? 2 : Number(isAbnormal(field));
}

/** The fields that fit in a chat, in the card's order. An abnormal one displaces a normal one. */
export function selectCompactFields(fields: CardField[]): CardField[] {
  return selectByPriority(fields, COMPACT_FIELD_COUNT, getStatusPriority);
}

/** The charts that are open at first: the abnormal fields', or else the first trend's or number's. */
export function selectInitialChartKeys(fields: CardField[]): string[] {
  const chartableFields = fields.filter(isChartable);
  const abnormalFields = chartableFields.filter(isAbnormal);
  const initialFields =
    abnormalFields.length > 0
      ? selectByPriority(abnormalFields, DEFAULT_CHART_COUNT, getStatusPriority)
      : selectByPriority(chartableFields, 1, ({ displayType }) => Number(displayType === 'trend'));
  return initialFields.map(({ key }) => key);
}
