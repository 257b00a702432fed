import type {
  NearbyFilters,
  NearbyPage,
  RestaurantSummary,
} from '../../api/nearby';
import type { Meal, Schema } from '../../api/types';
import { getOpeningStatus } from '../../domain';
import { resolveTimeZone } from '../../format';
import { countActiveFilters } from './filters/filters';

const LEADING_MEAL_COUNT = 3;

type Restaurant = Schema<'RestaurantCard'>;

export type FeedRow = { key: string } & (
  | { type: 'meal'; restaurant: Restaurant; meal: Meal; moreMealCount: number }
  | { type: 'unpriced'; restaurant: Restaurant }
  | { type: 'highlights'; isFollowedByMeals: boolean }
  | { type: 'mealsHeading' | 'unpricedHeading' | 'noMeals' }
);

/** A change between two page loads can put a restaurant on both pages. Its last version takes its first position. */
export function removeRepeats(
  summaries: RestaurantSummary[],
): RestaurantSummary[] {
  return [
    ...new Map(summaries.map(item => [item.restaurant.id, item])).values(),
  ];
}

function isOpen({ schedule }: Restaurant, now: Date): boolean {
  return (
    schedule !== null &&
    getOpeningStatus(schedule, resolveTimeZone(schedule.timeZone), now)
      .state === 'open'
  );
}

function createRow({
  restaurant,
  meal,
  moreMealCount,
}: RestaurantSummary): FeedRow {
  return meal
    ? { type: 'meal', key: restaurant.id, restaurant, meal, moreMealCount }
    : { type: 'unpriced', key: restaurant.id, restaurant };
}

function createSingleRow(
  type: 'mealsHeading' | 'unpricedHeading' | 'noMeals',
): FeedRow {
  return { type, key: type };
}

/** Flattens `pages` into the rows of Near me's list. No rows means that there is nothing to show. */
export function createFeedRows(
  pages: NearbyPage[],
  filters: NearbyFilters,
  now: Date,
): FeedRow[] {
  const restaurantRows = removeRepeats(pages.flatMap(page => page.items))
    // A restaurant can have closed since its page was loaded.
    .filter(({ restaurant }) => !filters.openNow || isOpen(restaurant, now))
    .map(createRow);
  if (restaurantRows.length === 0) {
    return [];
  }
  const mealRows = restaurantRows.filter(row => row.type === 'meal');
  const unpricedRows = restaurantRows.filter(row => row.type === 'unpriced');
  const highlightsRow: FeedRow = {
    type: 'highlights',
    key: 'highlights',
    isFollowedByMeals: mealRows.length > LEADING_MEAL_COUNT,
  };
  const hasHighlights =
    mealRows.length > 0 || countActiveFilters(filters) === 0;
  return [
    createSingleRow(mealRows.length > 0 ? 'mealsHeading' : 'noMeals'),
    ...mealRows.slice(0, LEADING_MEAL_COUNT),
    ...(hasHighlights ? [highlightsRow] : []),
    ...mealRows.slice(LEADING_MEAL_COUNT),
    ...(unpricedRows.length > 0 ? [createSingleRow('unpricedHeading')] : []),
    ...unpricedRows,
  ];
}
