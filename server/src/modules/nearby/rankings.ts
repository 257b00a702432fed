import { z } from 'zod';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import {
  presentRestaurantSummary,
  type RestaurantSummary,
} from '../cards/restaurant-summary.js';
import {
  listCheapestMealRows,
  listTopVotedRows,
  type RankedRow,
} from './ranking-queries.js';
import type { Scope } from './scope.js';

const priceCursorSchema = z.tuple([
  z.string().regex(/^\d{1,12}(\.\d{1,3})?$/),
  z.guid(),
]);
const voteCursorSchema = z.tuple([z.string().regex(/^-\d{1,9}$/), z.guid()]);

function presentPage(
  rows: RankedRow[],
  { viewer }: Scope,
): Page<RestaurantSummary> {
  return createPage(
    rows,
    row => presentRestaurantSummary(row, viewer),
    row => [row.rank, row.restaurantId],
  );
}

/** Cheap eats: each restaurant's cheapest meal that passes the filters, by ascending price. */
export async function listCheapestMeals(
  scope: Scope,
  cursor?: string,
): Promise<Page<RestaurantSummary>> {
  const rows = await listCheapestMealRows(
    scope,
    decodeCursor(priceCursorSchema, cursor),
  );
  return presentPage(rows, scope);
}

/** Local favourites: restaurants with more up-votes than down-votes, most first. */
export async function listTopVotedRestaurants(
  scope: Scope,
  cursor?: string,
): Promise<Page<RestaurantSummary>> {
  const rows = await listTopVotedRows(
    scope,
    decodeCursor(voteCursorSchema, cursor),
  );
  return presentPage(rows, scope);
}
