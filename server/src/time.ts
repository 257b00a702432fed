import { DateTime } from 'luxon';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

export function getDateDaysAgo(dayCount: number): Date {
  return new Date(Date.now() - dayCount * DAY_MS);
}

export function countWholeDays(start: Date, end: Date): number {
  return Math.trunc((end.getTime() - start.getTime()) / DAY_MS);
}

/** The calendar day of `time` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDay(time: Date, timeZone: string): string {
  return DateTime.fromJSDate(time, { zone: timeZone }).toFormat('yyyy-MM-dd');
}
