import { DateTime } from 'luxon';
import { isSamePrice } from '../../../domain/compare-prices.js';
import { formatPrice } from '../../../domain/format-price.js';
import type { MealLabel } from '../../../models/meal.js';
import type { PriceReport } from '../../../models/price-report.js';
import type { CityResponse } from '../../../modules/cities/city-response.js';
import type { ComparedLine } from '../../../modules/menu-drafts/compare-draft.js';

const PRICE_ORIGINS: Record<MealLabel, { same: string; changed: string }> = {
  verified: {
    same: 'Same as the Verified price',
    changed: 'when it was verified',
  },
  needs_check: {
    same: 'Same as when it was verified',
    changed: 'when it was verified',
  },
  spotted: {
    same: 'Same as the Spotted price',
    changed: 'when it was spotted',
  },
  from_restaurant: { same: 'Same as before', changed: 'from the restaurant' },
};

/** "today", "yesterday" or "3 days ago", by the city's calendar. */
export function formatDay(date: Date, { timeZone }: CityResponse): string {
  const day = DateTime.fromJSDate(date, { zone: timeZone });
  return day.toRelativeCalendar({ unit: 'days', locale: 'en-GB' }) ?? '';
}

export function describeReport(
  { source, user, price, observedAt }: PriceReport,
  city: CityResponse,
): string {
  const subject =
    source === 'team'
      ? 'The team checked'
      : `${user?.username ?? 'A local'} paid`;
  return `${subject} ${formatPrice(price, city)}, ${formatDay(observedAt, city)}`;
}

/** The note beside a line. A warning explains why the line starts unticked. */
export function describeLine(
  line: ComparedLine,
  city: CityResponse,
): { text: string; isWarning: boolean } {
  const { meal, conflict, price } = line;
  if (conflict)
    return { text: describeReport(conflict, city), isWarning: true };
  if (line.isOutlier)
    return { text: `Is ${formatPrice(price, city)} right?`, isWarning: true };
  if (line.isLowConfidence) return { text: 'Hard to read', isWarning: true };
  if (!meal)
    return {
      text: line.isVegetarian ? 'New · vegetarian' : 'New',
      isWarning: false,
    };
  if (meal.isHidden) return { text: 'Back on the menu', isWarning: false };
  const { same, changed } = PRICE_ORIGINS[meal.label];
  const text = isSamePrice(meal.currentPrice, price)
    ? same
    : `Was ${formatPrice(meal.currentPrice, city)} ${changed}`;
  return { text, isWarning: false };
}
