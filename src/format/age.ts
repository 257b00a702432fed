import { i18n } from '../i18n';
import { resolveTimeZone } from './timeZone';

const DAY_MS = 86_400_000;
const JUST_NOW_MS = 5 * 60_000;

function getLocalDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** Describes how long ago `timestamp` was, in calendar days of the phone's time zone. */
export function formatAge(
  timestamp: string | number,
  now = new Date(),
): string {
  const date = new Date(timestamp);
  if (now.getTime() - date.getTime() < JUST_NOW_MS) {
    return i18n.t('age.now');
  }
  return formatDayCount(getLocalDayNumber(now) - getLocalDayNumber(date));
}

// Constructing an Intl.DateTimeFormat is slow on Hermes, and lists format an age per row.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

function getZonedDayNumber(date: Date, timeZone: string): number {
  const formatter =
    dateFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone });
  dateFormatters.set(timeZone, formatter);
  const [month = 1, day = 1, year = 0] = formatter
    .format(date)
    .split('/')
    .map(Number);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

/** Like `formatAge`, for a `day` of the form YYYY-MM-DD in the time zone of `city`. */
export function formatDayAge(
  day: string,
  city: { timeZone?: string },
  now = new Date(),
): string {
  const today = getZonedDayNumber(now, resolveTimeZone(city.timeZone));
  return formatDayCount(today - Date.parse(day) / DAY_MS);
}

/** Formats a `day` of the form YYYY-MM-DD as "3 Jan 2027". */
export function formatDay(day: string): string {
  return new Intl.DateTimeFormat('en-GB', {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  }).format(new Date(day));
}

function formatDayCount(dayCount: number): string {
  // Negative if the phone's clock is slow.
  if (dayCount <= 0) {
    return i18n.t('age.today');
  }
  if (dayCount < 7) {
    return i18n.t('age.days', { count: dayCount });
  }
  if (dayCount < 30) {
    return i18n.t('age.weeks', { count: Math.floor(dayCount / 7) });
  }
  if (dayCount < 365) {
    return i18n.t('age.months', { count: Math.floor(dayCount / 30) });
  }
  return i18n.t('age.years', { count: Math.floor(dayCount / 365) });
}

/** Returns "11:42" for a `timestamp` of today, and "3 Jan, 11:42" for an earlier one. */
export function formatTimestamp(
  timestamp: string | number,
  now = new Date(),
): string {
  const date = new Date(timestamp);
  const isToday = getLocalDayNumber(date) === getLocalDayNumber(now);
  return new Intl.DateTimeFormat('en-GB', {
    ...(!isToday && { day: 'numeric', month: 'short' }),
    hour: '2-digit',
    minute: '2-digit',
  }).format(date);
}
