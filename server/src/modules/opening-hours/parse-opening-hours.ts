import OpeningHoursParser from 'opening_hours';
import type { OpeningHours } from '../../models/restaurant.js';
import {
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  type WeeklyInterval,
} from './weekly-hours.js';

/** OpenStreetMap's limit for a tag value. */
export const MAX_OPENING_HOURS_LENGTH = 255;

const WEEKDAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su)';
const HOLIDAY = '(?:PH|SH)';
const DATE = String.raw`(?:easter|(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec) \d\d?(?:-\d\d?)?(?![\d:-]))`;

const HOLIDAY_IN_WEEKDAY_LIST = new RegExp(
  String.raw`\b(?:${HOLIDAY}, ?)+(?=${WEEKDAY})|(?<=${WEEKDAY})(?:, ?${HOLIDAY})+\b`,
  'gi',
);
const HOLIDAY_OR_DATE_RULE = new RegExp(
  String.raw`(?:^|[;,]) *(?:${HOLIDAY}|${DATE})\b.*?(?=$|;|, *${WEEKDAY})`,
  'gi',
);
const COMMENT_AFTER_TIME = /(?<=\d) *"[^"]*"/g;
const TIME_RANGE = /(\d\d:\d\d)-(\d\d:\d\d)/g;
const SOLAR_TIME = /sunrise|sunset|dawn|dusk/;

/**
 * Converts an OpenStreetMap `opening_hours` value to the intervals of an ordinary week.
 * Returns null (unknown) if `source` is unparseable, seasonal or has no closing time.
 */
export function parseOpeningHours(source: string): OpeningHours | null {
  if (source.length > MAX_OPENING_HOURS_LENGTH) {
    return null;
  }
  try {
    const weeklyIntervals = listWeeklyIntervals(
      new OpeningHoursParser(removeExceptions(source)),
    );
    return weeklyIntervals.length > 0
      ? { source: source.trim(), weeklyIntervals }
      : null;
  } catch {
    // The library reports a syntax error by throwing a string.
    return null;
  }
}

/**
 * Removes holiday and single-date rules, which do not describe an ordinary week, and
 * comments such as "lunch", which the library treats as uncertainty.
 */
function removeExceptions(source: string): string {
  return source
    .replace(COMMENT_AFTER_TIME, '')
    .replace(HOLIDAY_IN_WEEKDAY_LIST, '')
    .replace(HOLIDAY_OR_DATE_RULE, '')
    .replace(/^[\s;,]+/, '');
}

/** Empty if the rules do not give definite clock times that are the same every week. */
function listWeeklyIntervals(parser: OpeningHoursParser): WeeklyInterval[] {
  const rules = parser.prettifyValue();
  // The library reads weekdays without times as open all day, and sunrise as 06:00.
  if (!/\d/.test(rules) || SOLAR_TIME.test(rules) || !parser.isWeekStable()) {
    return [];
  }

  // The library applies `Tu off` to the calendar day, which would cut Monday's 18:00-02:00
  // short and keep the end of Tuesday's. So it evaluates the ranges up to midnight only.
  const sameDayParser = new OpeningHoursParser(
    rules.replace(TIME_RANGE, (range, start: string) =>
      getMinutesAfterMidnight(range) > 0 ? `${start}-24:00` : range,
    ),
  );
  const periods = sameDayParser.getOpenIntervals(
    toDate(0),
    toDate(MINUTES_PER_WEEK),
  );
  if (periods.some(([, , isUncertain]) => isUncertain)) {
    return [];
  }

  const intervals = periods.map(([start, end]): WeeklyInterval => [
    toMinute(start),
    toMinute(end),
  ]);
  for (
    let midnight = 0;
    midnight < MINUTES_PER_WEEK;
    midnight += MINUTES_PER_DAY
  ) {
    const beforeMidnight = toDate(midnight - 1);
    if (sameDayParser.getState(beforeMidnight)) {
      const ruleIndex = sameDayParser.getMatchingRule(beforeMidnight);
      const rule = parser.prettifyValue({ rule_index: ruleIndex });
      intervals.push([midnight, midnight + getMinutesAfterMidnight(rule)]);
    }
  }
  return mergeIntervals(intervals.filter(([start, end]) => start < end));
}

/** 120 for a rule with the range 18:00-02:00 or 18:00-26:00, and 0 for 18:00-22:00. */
function getMinutesAfterMidnight(rule: string): number {
  const overruns = [...rule.matchAll(TIME_RANGE)].map(
    ([, start = '', end = '']) =>
      end <= start ? parseMinutes(end) : parseMinutes(end) - MINUTES_PER_DAY,
  );
  return Math.max(0, ...overruns);
}

function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function mergeIntervals(intervals: WeeklyInterval[]): WeeklyInterval[] {
  const mergedIntervals: WeeklyInterval[] = [];
  for (const [start, end] of intervals.sort(
    ([left], [right]) => left - right,
  )) {
    const previous = mergedIntervals.at(-1);
    if (previous && start <= previous[1]) {
      previous[1] = Math.max(previous[1], end);
    } else {
      mergedIntervals.push([start, end]);
    }
  }
  return mergedIntervals;
}

// The library evaluates in the process's time zone. No zone changed its offset in the week
// of Monday 15 January 2024, so that week gives the same intervals in every process.
function toDate(minuteOfWeek: number): Date {
  return new Date(2024, 0, 15, 0, minuteOfWeek);
}

function toMinute(date: Date): number {
  return (date.getTime() - toDate(0).getTime()) / 60_000;
}
