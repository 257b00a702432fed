import { z } from 'zod';
import { buildJsonRows } from '../../database/query.js';
import {
  createPage,
  decodeCursor,
  PAGE_SIZE,
  type Page,
} from '../../http/pagination.js';
import {
  presentRestaurantSummary,
  type RestaurantSummary,
} from '../cards/restaurant-summary.js';
import {
  buildCheapestMealsQuery,
  buildTopVotedQuery,
  buildUnpricedQuery,
  buildUnverifiedQuery,
  type RankedRow,
} from './queries/lists.js';
import { selectInCity } from './queries/select-in-city.js';
import { hasMealFilter, type Scope } from './scope.js';

type SummaryPage = Page<RestaurantSummary>;

/** Check a price is a short row of cards. */
const UNVERIFIED_PAGE_SIZE = 10;

/** A price, or a distance, which PostgreSQL writes with an exponent when it is tiny. */
const amountCursorSchema = z.tuple([
  z.string().regex(/^\d{1,12}(\.\d{1,22})?(e-\d{1,2})?$/),
  z.guid(),
]);
const voteCursorSchema = z.tuple([z.string().regex(/^-\d{1,9}$/), z.guid()]);

/** `rows` holds one row more than `pageSize` if another page follows. */
export function presentPage(
  rows: RankedRow[],
  { viewer }: Scope,
  pageSize = PAGE_SIZE,
): SummaryPage {
  return createPage(
    rows,
    row => presentRestaurantSummary(row, viewer),
    row => [row.rank, row.restaurantId],
    pageSize,
  );
}

async function listPage(
  scope: Scope,
  buildQuery: typeof buildCheapestMealsQuery,
  cursor: [string, string] | undefined,
  pageSize = PAGE_SIZE,
): Promise<SummaryPage> {
  const { rows } = await selectInCity<{ rows: RankedRow[] }>(scope, {
    rows: buildJsonRows(buildQuery(scope, { limit: pageSize + 1, cursor })),
  });
  return presentPage(rows, scope, pageSize);
}

/** Cheap eats: each restaurant's cheapest meal that passes the filters, by ascending price or distance. */
export function listCheapestMeals(scope: Scope, cursor?: string) {
  const after = decodeCursor(amountCursorSchema, cursor);
  return listPage(scope, buildCheapestMealsQuery, after);
}

/** Local favourites: restaurants with more up-votes than down-votes, most first. */
export function listTopVotedRestaurants(scope: Scope, cursor?: string) {
  const after = decodeCursor(voteCursorSchema, cursor);
  return listPage(scope, buildTopVotedQuery, after);
}

/** Restaurants with no ranking meal, nearest to the position or the city's center first. */
export async function listUnpricedRestaurants(
  scope: Scope,
  cursor?: string,
): Promise<SummaryPage> {
  const after = decodeCursor(amountCursorSchema, cursor);
  return hasMealFilter(scope)
    ? { items: [], nextCursor: null }
    : listPage(scope, buildUnpricedQuery, after);
}

/** Check a price: for each restaurant, nearest first, a price that the viewer's report would confirm. */
export function listUnverifiedMeals(scope: Scope, cursor?: string) {
  const after = decodeCursor(amountCursorSchema, cursor);
  return listPage(scope, buildUnverifiedQuery, after, UNVERIFIED_PAGE_SIZE);
}
