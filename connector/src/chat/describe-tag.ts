import type { Tag } from '../config/tag-schema.js';
import type { TagValue } from '../sources/source.js';
import { type Language, TEXTS } from './texts.js';
import type { Trend } from './trend-history.js';

const DEFAULT_MAX_DECIMAL_PLACES = 3;

export function escapeMarkdown(text: string): string {
  return text.replace(/[\\`*_[\]<>~|]/g, '\\$&');
}

function formatValue(tag: Tag, value: TagValue, language: Language): string {
  if (typeof value === 'boolean') return value ? TEXTS[language].on : TEXTS[language].off;
  if (typeof value === 'string') return escapeMarkdown(value) || '–';
  const digits = value.toLocaleString(language, {
    minimumFractionDigits: tag.decimalPlaces,
    maximumFractionDigits: tag.decimalPlaces ?? DEFAULT_MAX_DECIMAL_PLACES,
  });
  return tag.unit ? `${digits} ${escapeMarkdown(tag.unit)}` : digits;
}

/** Wording only: the server decides whether there is an alarm. Of several passed limits, the nearest counts. */
export function describeLimit(tag: Tag, value: TagValue | null, language: Language): string | null {
  if (typeof value !== 'number') return null;
  const [passedRule] = (tag.alarmRules ?? [])
    .filter(({ direction, threshold }) => (direction === 'above' ? value > threshold : value < threshold))
    .sort((a, b) => Math.abs(value - a.threshold) - Math.abs(value - b.threshold));
  if (!passedRule) return null;
  const difference = formatValue(tag, Math.abs(value - passedRule.threshold), language);
  return TEXTS[language][passedRule.direction === 'above' ? 'overLimit' : 'underLimit'](difference);
}

/** For example: "Oil temperature is **95 °C**, 15 °C over its limit and rising." */
export function describeValue(
  tag: Tag,
  value: TagValue | null,
  trend: Trend | null,
  language: Language,
): string {
  const texts = TEXTS[language];
  const label = escapeMarkdown(tag.label);
  if (value === null) return texts.unknownValue(label);
  const limit = describeLimit(tag, value, language);
  return [
    texts.value(label, formatValue(tag, value, language)),
    limit ? `, ${limit}` : '',
    trend && trend.direction !== 'steady' ? ` ${texts.and} ${texts[trend.direction]}` : '',
    '.',
  ].join('');
}

export function describeRange(tag: Tag, { durationMinutes, min, max }: Trend, language: Language): string {
  return TEXTS[language].trend(
    durationMinutes,
    formatValue(tag, min, language),
    formatValue(tag, max, language),
  );
}
