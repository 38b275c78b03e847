const MINUTE_MS = 60_000;
const START_TIME = Date.now();

/** Shifts last eight hours and start at 06:00, 14:00 and 22:00 local time. */
export function getShiftStartTime(time: number): number {
  const date = new Date(time);
  return date.setHours(date.getHours() - ((date.getHours() + 2) % 8), 0, 0, 0);
}

export function addMinutes(time: number, minuteCount: number): number {
  return time + minuteCount * MINUTE_MS;
}

/**
 * A time in an earlier shift. The demo crew has worked the shift that is running now for the whole week, so
 * its history fits any time of day. `minute` counts from the start of the shift, up to 480.
 */
export function getShiftTime(daysAgo: number, minute: number): number {
  const date = new Date(getShiftStartTime(START_TIME));
  return addMinutes(date.setDate(date.getDate() - daysAgo), minute);
}

/** A time before the start of this process. */
export function getRecentTime(minutesAgo: number): number {
  return addMinutes(START_TIME, -minutesAgo);
}
