import type { NearbyPage, RestaurantSummary } from '../../api/nearby';
import type { Meal, Schema } from '../../api/types';

const LEADING_MEAL_COUNT = 3;

export type SectionName =
  'cheapEats' | 'favourites' | 'moreCheapEats' | 'unpriced';

export type FeedRow = { key: string } & (
  | { type: 'heading'; section: SectionName }
  | { type: 'meal'; restaurant: Schema<'RestaurantCard'>; meal: Meal }
  | { type: 'unpriced'; restaurant: Schema<'RestaurantCard'> }
  | { type: 'favourites'; favourites: RestaurantSummary[] }
  | { type: 'noMeals' }
);

function createSection(section: SectionName, rows: FeedRow[]): FeedRow[] {
  return rows.length > 0
    ? [{ type: 'heading', key: `heading:${section}`, section }, ...rows]
    : [];
}

function createRestaurantRows(pages: NearbyPage[]): FeedRow[] {
  // A price that changes between two page loads can put a restaurant on both pages.
  const summaries = new Map(
    pages
      .flatMap(page => page.items)
      .map(summary => [summary.restaurant.id, summary]),
  );
  return [...summaries.values()].map(({ restaurant, meal }) =>
    meal
      ? { type: 'meal', key: restaurant.id, restaurant, meal }
      : { type: 'unpriced', key: restaurant.id, restaurant },
  );
}

/** Flattens `pages` into the rows of Near me's list. No rows means that there is nothing to show. */
export function createFeedRows(pages: NearbyPage[]): FeedRow[] {
  const restaurantRows = createRestaurantRows(pages);
  const mealRows = restaurantRows.filter(row => row.type === 'meal');
  const favourites = pages[0]?.overview?.favourites.items ?? [];
  const leadingCount =
    favourites.length > 0 ? LEADING_MEAL_COUNT : mealRows.length;
  const rows = [
    ...createSection('cheapEats', mealRows.slice(0, leadingCount)),
    ...createSection(
      'favourites',
      favourites.length > 0
        ? [{ type: 'favourites', key: 'favourites', favourites }]
        : [],
    ),
    ...createSection('moreCheapEats', mealRows.slice(leadingCount)),
    ...createSection(
      'unpriced',
      restaurantRows.filter(row => row.type === 'unpriced'),
    ),
  ];
  return mealRows.length === 0 && rows.length > 0
    ? [{ type: 'noMeals', key: 'noMeals' }, ...rows]
    : rows;
}
