import sql, { empty } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import {
  createPage,
  decodeOffsetCursor,
  PAGE_SIZE,
  type Page,
} from '../../http/pagination.js';
import { buildRestaurantCardColumns } from '../cards/queries.js';
import {
  presentRestaurantCard,
  type RestaurantCardRow,
  type RestaurantSummary,
} from '../cards/restaurant-summary.js';
import { buildPoint } from '../geo/position.js';
import {
  buildAreaCondition,
  buildRestaurantFilters,
  RADIUS_METERS,
  type Scope,
} from './scope.js';

/** Restaurants that need a first price, nearest to the position or the city's center first. */
export async function listUnpricedRestaurants(
  scope: Scope,
  cursor?: string,
): Promise<Page<RestaurantSummary>> {
  // A nearest-first index scan cannot resume from a key.
  const offset = decodeOffsetCursor(cursor);
  const { viewer, cityId, position, filters } = scope;
  if (filters.verifiedOnly || filters.maxPrice !== undefined) {
    return { items: [], nextCursor: null };
  }
  const center = position
    ? buildPoint(position)
    : sql`(SELECT to_cartesian(lat, lng) FROM cities WHERE id = ${cityId})`;
  const rows = await selectRows<RestaurantCardRow>(sql`
    SELECT ${buildRestaurantCardColumns(position)}
    FROM (
      SELECT summaries.*, summaries.position <-> ${center} AS distance FROM restaurant_summaries summaries
      WHERE summaries.is_listed AND summaries.cheapest_price IS NULL AND ${buildAreaCondition(scope)}
        ${position ? sql`AND summaries.position <@ cube_enlarge(${center}, ${RADIUS_METERS}, 3)` : empty}
        ${buildRestaurantFilters(filters)}
      ORDER BY distance LIMIT ${PAGE_SIZE + 1} OFFSET ${offset}
    ) summaries
    JOIN restaurants ON restaurants.id = summaries.restaurant_id
    ORDER BY summaries.distance`);
  return createPage(
    rows,
    row => ({ restaurant: presentRestaurantCard(row, viewer), meal: null }),
    () => [offset + PAGE_SIZE],
  );
}
