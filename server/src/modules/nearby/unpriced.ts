import {
  createPage,
  decodeOffsetCursor,
  PAGE_SIZE,
  type Page,
} from '../../http/pagination.js';
import {
  presentRestaurantCard,
  type RestaurantSummary,
} from '../cards/restaurant-summary.js';
import { listUnpricedRows } from './queries.js';
import type { Scope } from './scope.js';

/** Restaurants that need a first price, nearest to the position or the city's center first. */
export async function listUnpricedRestaurants(
  scope: Scope,
  cursor?: string,
): Promise<Page<RestaurantSummary>> {
  // A nearest-first index scan cannot resume from a key.
  const offset = decodeOffsetCursor(cursor);
  const { viewer, filters } = scope;
  if (filters.verifiedOnly || filters.maxPrice !== undefined) {
    return { items: [], nextCursor: null };
  }
  const rows = await listUnpricedRows(scope, offset);
  return createPage(
    rows,
    row => ({ restaurant: presentRestaurantCard(row, viewer), meal: null }),
    () => [offset + PAGE_SIZE],
  );
}
