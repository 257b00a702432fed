import OpeningHoursParser from 'opening_hours';
import {
  MINUTES_PER_DAY,
  type WeeklyInterval,
} from '../../domain/opening-status.js';

// The library evaluates in the process's time zone, so every Date here stands for a wall-clock time.

const TIME_RANGE = /(\d\d:\d\d)-(\d\d:\d\d)/g;

/** The first day of a week in which no time zone changed its offset. */
export const ORDINARY_WEEK = new Date(2024, 0, 15);

/** The first of seven days that include the date of `now` in every time zone, until the next daily refresh. */
export function getCalendarWeek(now: Date): Date {
  return new Date(
    now.getUTCFullYear(),
    now.getUTCMonth(),
    now.getUTCDate() - 1,
  );
}

/** Evaluates normalized `opening_hours` rules for the seven days from `firstDay`. */
export function evaluateWeek(
  rules: string,
  firstDay: Date,
): { openIntervals: WeeklyInterval[]; unknownIntervals: WeeklyInterval[] } {
  const parser = new OpeningHoursParser(rules);
  // The library applies `Tu off` to the calendar day, which would cut Monday's 18:00-02:00
  // short and keep the end of Tuesday's. So it evaluates the ranges up to midnight only.
  const sameDayRules = rules.replace(TIME_RANGE, (range, start: string) =>
    getMinutesAfterMidnight(range) > 0 ? `${start}-24:00` : range,
  );
  const hasOvernightRange = sameDayRules !== rules;
  const sameDayParser = hasOvernightRange
    ? new OpeningHoursParser(sameDayRules)
    : parser;

  const openIntervals: WeeklyInterval[] = [];
  const unknownIntervals: WeeklyInterval[] = [];
  for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
    const day = addMinutes(firstDay, dayIndex * MINUTES_PER_DAY);
    const nextDay = addMinutes(firstDay, (dayIndex + 1) * MINUTES_PER_DAY);
    const midnight = getMidnightMinute(day);
    const toMinute = (time: Date) =>
      midnight +
      (time < nextDay
        ? time.getHours() * 60 + time.getMinutes()
        : MINUTES_PER_DAY);
    for (const [start, end, isUnknown] of sameDayParser.getOpenIntervals(
      day,
      nextDay,
    )) {
      const intervals = isUnknown ? unknownIntervals : openIntervals;
      intervals.push([toMinute(start), toMinute(end)]);
    }

    const lastMinute = new Date(nextDay.getTime() - 60_000);
    if (hasOvernightRange && sameDayParser.getState(lastMinute)) {
      const ruleIndex = sameDayParser.getMatchingRule(lastMinute);
      const rule = parser.prettifyValue({ rule_index: ruleIndex });
      const nextMidnight = getMidnightMinute(nextDay);
      openIntervals.push([
        nextMidnight,
        nextMidnight + getMinutesAfterMidnight(rule),
      ]);
    }
  }
  return {
    openIntervals: mergeIntervals(openIntervals),
    unknownIntervals: mergeIntervals(unknownIntervals),
  };
}

function addMinutes(day: Date, minuteCount: number): Date {
  return new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    0,
    minuteCount,
  );
}

/** The minute of the week at which `day` starts. */
function getMidnightMinute(day: Date): number {
  return ((day.getDay() + 6) % 7) * MINUTES_PER_DAY;
}

/** 120 for a rule with the range 18:00-02:00 or 18:00-26:00, and 0 for 18:00-22:00. */
function getMinutesAfterMidnight(rule: string): number {
  const overruns = [...rule.matchAll(TIME_RANGE)].map(
    ([, start = '', end = '']) =>
      end <= start ? parseMinutes(end) : parseMinutes(end) - MINUTES_PER_DAY,
  );
  return Math.min(Math.max(0, ...overruns), MINUTES_PER_DAY);
}

function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function mergeIntervals(intervals: WeeklyInterval[]): WeeklyInterval[] {
  const mergedIntervals: WeeklyInterval[] = [];
  for (const [start, end] of intervals
    .filter(interval => interval[0] < interval[1])
    .sort(([left], [right]) => left - right)) {
    const previous = mergedIntervals.at(-1);
    if (previous && start <= previous[1]) {
      previous[1] = Math.max(previous[1], end);
    } else {
      mergedIntervals.push([start, end]);
    }
  }
  return mergedIntervals;
}
