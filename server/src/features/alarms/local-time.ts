/** Every UTC offset in use is a multiple of this, so every local day starts on such a step. */
const OFFSET_STEP_MS = 15 * 60_000;
/** No clock change in use shortens a day by more than two hours. */
const MIN_DAY_LENGTH_MS = 22 * 3_600_000;
/** This locale writes dates as ISO 8601 does: "2027-01-10 14:27:05". */
const ISO_LOCALE = 'sv-SE';

export interface LocalDay {
  /** As "2027-01-10". */
  date: string;
  startsAt: Date;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat(ISO_LOCALE, { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function createDateTimeFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(ISO_LOCALE, { timeZone, dateStyle: 'short', timeStyle: 'medium' });
}

/**
 * Lists the last `dayCount` days in `timeZone`, oldest first and ending with today. PostgreSQL is not asked,
 * since many installations lack names that phones report, such as "Asia/Calcutta".
 */
export function listLocalDays(dayCount: number, timeZone: string): LocalDay[] {
  const dateFormat = new Intl.DateTimeFormat(ISO_LOCALE, { timeZone, dateStyle: 'short' });
  const startsByDate = new Map<string, number>();
  for (let timeMs = Date.now() - (Date.now() % OFFSET_STEP_MS); ; timeMs -= OFFSET_STEP_MS) {
    const date = dateFormat.format(timeMs);
    if (startsByDate.size === dayCount && !startsByDate.has(date)) break;
    const isEndOfDay = startsByDate.size > 0 && !startsByDate.has(date);
    if (isEndOfDay) timeMs -= MIN_DAY_LENGTH_MS - OFFSET_STEP_MS;
    startsByDate.set(date, timeMs);
  }
  return [...startsByDate].map(([date, startMs]) => ({ date, startsAt: new Date(startMs) })).reverse();
}
