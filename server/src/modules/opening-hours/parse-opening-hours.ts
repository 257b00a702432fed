import OpeningHoursParser from 'opening_hours';
import type { OpeningHours } from '../../models/restaurant.js';
import {
  evaluateWeek,
  getCalendarWeek,
  ORDINARY_WEEK,
} from './evaluate-week.js';

/** OpenStreetMap's limit for a tag value. */
export const MAX_OPENING_HOURS_LENGTH = 255;

/** After an opening with no closing time, `17:00+`, a restaurant counts as open for this long. */
const OPEN_END_HOUR_COUNT = 4;
/** From then until 04:00 of the next day its state is unknown. */
const LATEST_CLOSING_HOUR = 28;

const WEEKDAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su)';
const HOLIDAY = '(?:PH|SH)';

const HOLIDAY_IN_WEEKDAY_LIST = new RegExp(
  String.raw`\b(?:${HOLIDAY}, ?)+(?=${WEEKDAY})|(?<=${WEEKDAY})(?:, ?${HOLIDAY})+\b`,
  'gi',
);
const HOLIDAY_RULE = new RegExp(
  String.raw`(?:^|[;,]) *${HOLIDAY}\b.*?(?=$|;|, *${WEEKDAY})`,
  'gi',
);
const COMMENT_AFTER_TIME = /(?<=[\d+]) *"[^"]*"/g;
const OPEN_END_AFTER_RANGE = /(?<=-\d\d:\d\d)\+/g;
const OPEN_END = /(\d\d):(\d\d)\+/g;
const CLOCK_TIME = /\d\d:\d\d|24\/7/;
const SOLAR_TIME = /sunrise|sunset|dawn|dusk/;

/**
 * Converts an OpenStreetMap `opening_hours` value to weekly intervals. Rules that depend on the date, such as seasons,
 * are evaluated for the days around `now`. Returns null (unknown) if `source` is unparseable or gives no clock time.
 */
export function parseOpeningHours(
  source: string,
  now = new Date(),
): OpeningHours | null {
  if (source.length > MAX_OPENING_HOURS_LENGTH) {
    return null;
  }
  try {
    const parser = new OpeningHoursParser(removeHolidaysAndComments(source));
    const rules = parser.prettifyValue().replace(OPEN_END_AFTER_RANGE, '');
    // The library parses weekdays without times as open all day, and sunrise as 06:00.
    if (!CLOCK_TIME.test(rules) || SOLAR_TIME.test(rules)) {
      return null;
    }
    const isDateDependent = !parser.isWeekStable();
    const intervals = evaluateRules(
      rules,
      isDateDependent ? getCalendarWeek(now) : ORDINARY_WEEK,
    );
    if (intervals.weeklyIntervals.length === 0 && !isDateDependent) {
      return null;
    }
    return {
      source: source.trim(),
      ...intervals,
      ...(isDateDependent && { isDateDependent }),
    };
  } catch {
    // The library reports a syntax error by throwing a string.
    return null;
  }
}

/** Holiday rules need a calendar per region, and the library treats a comment such as "lunch" as uncertainty. */
function removeHolidaysAndComments(source: string): string {
  return source
    .replace(COMMENT_AFTER_TIME, '')
    .replace(HOLIDAY_IN_WEEKDAY_LIST, '')
    .replace(HOLIDAY_RULE, '')
    .replace(/^[\s;,]+/, '');
}

function evaluateRules(
  rules: string,
  firstDay: Date,
): Pick<OpeningHours, 'weeklyIntervals' | 'uncertainIntervals'> {
  const { openIntervals, unknownIntervals } = evaluateWeek(
    closeOpenEnds(rules, hour => hour + OPEN_END_HOUR_COUNT),
    firstDay,
  );
  const latestRules = closeOpenEnds(rules, () => LATEST_CLOSING_HOUR);
  const lateIntervals =
    latestRules === rules
      ? []
      : evaluateWeek(latestRules, firstDay).openIntervals;
  const uncertainIntervals = [...lateIntervals, ...unknownIntervals];
  return {
    weeklyIntervals: openIntervals,
    ...(uncertainIntervals.length > 0 && { uncertainIntervals }),
  };
}

/** Replaces each `17:00+` with a range that ends at the hour that `getClosingHour` returns. */
function closeOpenEnds(
  rules: string,
  getClosingHour: (openingHour: number) => number,
): string {
  return rules.replace(OPEN_END, (_, hour: string, minute: string) => {
    const closingHour = String(getClosingHour(Number(hour))).padStart(2, '0');
    return `${hour}:${minute}-${closingHour}:00`;
  });
}
