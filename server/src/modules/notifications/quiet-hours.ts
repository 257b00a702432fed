import { DateTime } from 'luxon';

export interface QuietHours {
  /** Local time as `HH:MM` or `HH:MM:SS`. Equal start and end disable quiet hours. */
  quietStart: string;
  quietEnd: string;
  timeZone: string;
}

const MINUTES_PER_HOUR = 60;

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

/** Returns when the quiet hours that contain `now` end, or null if `now` is outside them. */
export function getQuietHoursEnd(
  { quietStart, quietEnd, timeZone }: QuietHours,
  now: Date,
): Date | null {
  const localNow = DateTime.fromJSDate(now, { zone: timeZone });
  const minute = localNow.hour * MINUTES_PER_HOUR + localNow.minute;
  const startMinute = parseMinuteOfDay(quietStart);
  const endMinute = parseMinuteOfDay(quietEnd);
  const isQuiet =
    startMinute <= endMinute
      ? minute >= startMinute && minute < endMinute
      : minute >= startMinute || minute < endMinute;
  if (!isQuiet) {
    return null;
  }

  // `set` keeps the current UTC offset for a repeated local time, so the result is never before `now`.
  return localNow
    .plus({ days: minute < endMinute ? 0 : 1 })
    .set({
      hour: Math.floor(endMinute / MINUTES_PER_HOUR),
      minute: endMinute % MINUTES_PER_HOUR,
    })
    .startOf('minute')
    .toJSDate();
}
