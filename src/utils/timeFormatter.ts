import type { Locale } from 'date-fns';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import type { TFunction } from 'i18next';

import type { Language } from '../i18n/languages';
import { UNIT_SEPARATOR } from './numberFormatter';

/** An ISO 8601 string, epoch milliseconds or a Date. */
export type Timestamp = string | number | Date;

const dateSettings: Record<Language, { locale: Locale; dayPattern: string }> = {
  en: { locale: enUS, dayPattern: 'MMM d' },
  de: { locale: de, dayPattern: 'd. MMM' },
  es: { locale: es, dayPattern: 'd MMM' },
};

const DAYS_PER_WEEK = 7;

/** Every `now` parameter takes the value of `useNow`. */
export function createTimeFormatter(language: Language, t: TFunction<'ui'>) {
  const { locale, dayPattern } = dateSettings[language];

  /** "14:29" */
  function formatTime(time: Timestamp): string {
    return format(time, 'HH:mm');
  }

  /** "Fri" */
  function formatWeekday(time: Timestamp): string {
    return format(time, 'EEE', { locale });
  }

  /** "Jan 3" in the year of `now`, otherwise "Jan 3, 2026". */
  function formatDate(time: Timestamp, now?: Timestamp): string {
    return format(time, now !== undefined && isSameYear(time, now) ? dayPattern : 'PP', { locale });
  }

  /** "14:29" on the day of `now`, otherwise "Jan 3, 14:29". */
  function formatDateTime(time: Timestamp, now?: Timestamp): string {
    if (now !== undefined && differenceInCalendarDays(now, time) === 0) return formatTime(time);
    return `${formatDate(time, now)}, ${formatTime(time)}`;
  }

  function formatEarlierDay(time: Timestamp, now: Timestamp, weekdayPattern: string): string {
    const dayCount = differenceInCalendarDays(now, time);
    if (dayCount === 1) return t('time.yesterday');
    if (dayCount > 1 && dayCount < DAYS_PER_WEEK) return format(time, weekdayPattern, { locale });
    return formatDate(time, now);
  }

  /** For a list row: "14:29", "Yesterday", "Fri" or "Jan 3". */
  function formatListTime(time: Timestamp, now: Timestamp): string {
    return differenceInCalendarDays(now, time) === 0 ? formatTime(time) : formatEarlierDay(time, now, 'EEE');
  }

  /** For a day separator: "Today", "Yesterday", "Friday" or "Jan 3". */
  function formatDay(time: Timestamp, now: Timestamp): string {
    return differenceInCalendarDays(now, time) === 0 ? t('time.today') : formatEarlierDay(time, now, 'EEEE');
  }

  /** The largest whole unit of a duration, split for a StatTile. A negative duration counts as zero. */
  function getDurationParts(durationMs: number): { value: string; unit: string } {
    const countUnits = (unitMs: number) => Math.floor(Math.max(durationMs, 0) / unitMs);
    const dayCount = countUnits(millisecondsInDay);
    if (dayCount > 0) return { value: String(dayCount), unit: t('time.days', { count: dayCount }) };
    if (durationMs >= millisecondsInHour)
      return { value: String(countUnits(millisecondsInHour)), unit: t('time.hours') };
    if (durationMs >= millisecondsInMinute)
      return { value: String(countUnits(millisecondsInMinute)), unit: t('time.minutes') };
    return { value: String(countUnits(millisecondsInSecond)), unit: t('time.seconds') };
  }

  /** "2 s", "18 min", "3 h" or "12 days". */
  function formatDuration(durationMs: number): string {
    const { value, unit } = getDurationParts(durationMs);
    return value + UNIT_SEPARATOR + unit;
  }

  /** The duration since `time`: "18 min". */
  function formatAge(time: Timestamp, now: Timestamp): string {
    return formatDuration(differenceInMilliseconds(now, time));
  }

  /** "just now", "18 min ago" or "12 days ago". */
  function formatAgo(time: Timestamp, now: Timestamp): string {
    const ageMs = differenceInMilliseconds(now, time);
    if (ageMs < millisecondsInSecond) return t('time.justNow');
    // Days have their own key because German declines them: "12 Tage", but "vor 12 Tagen".
    if (ageMs >= millisecondsInDay)
      return t('time.daysAgo', { count: Math.floor(ageMs / millisecondsInDay) });
    return t('time.ago', { duration: formatDuration(ageMs) });
  }

  return {
    formatTime,
    formatWeekday,
    formatDate,
    formatDateTime,
    formatListTime,
    formatDay,
    getDurationParts,
    formatDuration,
    formatAge,
    formatAgo,
  };
}
