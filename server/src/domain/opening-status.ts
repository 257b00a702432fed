export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/**
 * Minutes from Monday 00:00 in the city's local time. The end is exclusive. A restaurant's
 * intervals are sorted, never adjacent and within 0..MINUTES_PER_WEEK, so an opening that
 * runs from Sunday into Monday is stored as the last interval and the first.
 */
export type WeeklyInterval = [startMinute: number, endMinute: number];

export interface WeeklyHours {
  weeklyIntervals: WeeklyInterval[];
  /** Where `weeklyIntervals` has no opening, the state within these is unknown rather than closed. */
  uncertainIntervals?: WeeklyInterval[];
}

export interface LocalWeekTime {
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
  /** `HH:MM` in the city's time zone. */
  time: string;
}

export interface OpeningStatus {
  state: 'open' | 'closed' | 'unknown';
  /** The next closing or opening. Null when the state is unknown or never changes. */
  nextChange:
    | (LocalWeekTime & {
        daysAhead: number;
        /** Set for the assumed end of an opening that has no closing time. */
        isEstimated?: true;
      })
    | null;
}

export interface DailyHours {
  weekday: number;
  /** Empty when closed. A period that ends after midnight belongs to the day it starts. */
  periods: {
    opens: string;
    closes: string;
    /** Set when no closing time is known, so that `closes` is an estimate. */
    isOpenEnded?: true;
  }[];
  /** Set when the source gives this day's hours as unknown. */
  isUnknown?: true;
}

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Creating a format takes far longer than using one. */
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function formatWeekTime(timeZone: string, time: Date): string {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatsByTimeZone.set(timeZone, format);
  return format.format(time);
}

/** The position of `now` in `weeklyIntervals` for a city in `timeZone`. */
export function getMinuteOfWeek(timeZone: string, now: Date): number {
  const text = formatWeekTime(timeZone, now);
  const dayIndex = WEEKDAY_NAMES.findIndex(name => text.includes(name));
  const [hour = 0, minute = 0] = (text.match(/\d+/g) ?? []).map(Number);
  return dayIndex * MINUTES_PER_DAY + hour * 60 + minute;
}

export function getOpeningStatus(
  hours: WeeklyHours | null,
  timeZone: string,
  now: Date,
): OpeningStatus {
  const minute = getMinuteOfWeek(timeZone, now);
  const isOpen = includesMinute(hours?.weeklyIntervals, minute);
  if (!hours || (!isOpen && includesMinute(hours.uncertainIntervals, minute))) {
    return { state: 'unknown', nextChange: null };
  }
  const changeMinute = listChangeMinutes(hours.weeklyIntervals).find(
    change => change > minute,
  );
  return {
    state: isOpen ? 'open' : 'closed',
    nextChange:
      changeMinute === undefined
        ? null
        : {
            weekday: (getDayIndex(changeMinute) % 7) + 1,
            time: formatTime(changeMinute),
            daysAhead: getDayIndex(changeMinute) - getDayIndex(minute),
            ...(isOpen &&
              isOpenEnd(hours, changeMinute) && { isEstimated: true }),
          },
  };
}

/** The hours of Monday to Sunday, for display. A day open throughout is 00:00 to 24:00. */
export function listDailyHours(hours: WeeklyHours): DailyHours[] {
  const intervalsByDay = Array.from({ length: 7 }, (_, dayIndex) => {
    const midnight = dayIndex * MINUTES_PER_DAY;
    return hours.weeklyIntervals
      .map(([start, end]): WeeklyInterval => [
        Math.max(start - midnight, 0),
        Math.min(end - midnight, MINUTES_PER_DAY),
      ])
      .filter(([start, end]) => start < end);
  });

  intervalsByDay.forEach((intervals, dayIndex) => {
    const evening = intervals.at(-1);
    const nextDay = intervalsByDay[(dayIndex + 1) % 7] ?? [];
    const night = nextDay[0];
    if (
      evening?.[1] === MINUTES_PER_DAY &&
      night?.[0] === 0 &&
      night[1] < evening[0]
    ) {
      evening[1] += night[1];
      nextDay.shift();
    }
  });

  return intervalsByDay.map((intervals, dayIndex) => {
    const midnight = dayIndex * MINUTES_PER_DAY;
    const noon = midnight + MINUTES_PER_DAY / 2;
    return {
      weekday: dayIndex + 1,
      periods: intervals.map(([start, end]) => ({
        opens: formatTime(start),
        closes: end === MINUTES_PER_DAY ? '24:00' : formatTime(end),
        ...(isOpenEnd(hours, midnight + end) && { isOpenEnded: true }),
      })),
      ...(intervals.length === 0 &&
        includesMinute(hours.uncertainIntervals, noon) && { isUnknown: true }),
    };
  });
}

function includesMinute(
  intervals: WeeklyInterval[] | undefined,
  minute: number,
): boolean {
  const minuteOfWeek = minute % MINUTES_PER_WEEK;
  return (intervals ?? []).some(
    ([start, end]) => start <= minuteOfWeek && minuteOfWeek < end,
  );
}

/** Whether the restaurant may stay open after the opening that ends at `endMinute`. */
function isOpenEnd(hours: WeeklyHours, endMinute: number): boolean {
  return [endMinute - 1, endMinute].every(minute =>
    includesMinute(hours.uncertainIntervals, minute),
  );
}

/** The openings and closings of this week and the next, in order. */
function listChangeMinutes(intervals: WeeklyInterval[]): number[] {
  const boundaries = intervals.flat();
  const isOpenAcrossWeeks =
    boundaries[0] === 0 && boundaries.at(-1) === MINUTES_PER_WEEK;
  const changes = isOpenAcrossWeeks ? boundaries.slice(1, -1) : boundaries;
  return [...changes, ...changes.map(minute => minute + MINUTES_PER_WEEK)];
}

function getDayIndex(minuteOfWeek: number): number {
  return Math.floor(minuteOfWeek / MINUTES_PER_DAY);
}

function formatTime(minuteOfWeek: number): string {
  return [Math.floor(minuteOfWeek / 60) % 24, minuteOfWeek % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
