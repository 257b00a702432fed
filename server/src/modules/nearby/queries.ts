import sql, { empty, type Sql } from 'sql-template-tag';
import { hideSelectivity } from '../../database/planner-workarounds.js';
import { selectRows } from '../../database/query.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import { buildRestaurantCardColumns } from '../cards/queries.js';
import type { RestaurantCardRow } from '../cards/restaurant-summary.js';
import type { CityResponse } from '../cities/city-response.js';
import { CITY_JSON } from '../cities/queries.js';
import { buildPoint } from '../geo/queries.js';
import type { NearbyFilters } from './schemas.js';
import { getDistanceOrigin, RADIUS_METERS, type Scope } from './scope.js';

/** A condition on `summaries`. A radius crosses city borders, but never a currency border. */
export function buildAreaCondition({ cityId, position }: Scope): Sql {
  return position
    ? sql`(summaries.position <-> ${buildPoint(position)} <= ${RADIUS_METERS}
        AND summaries.currency = (SELECT currency COLLATE "C" FROM cities WHERE id = ${cityId}))`
    : sql`summaries.city_id = ${cityId}`;
}

function buildOpenAtCondition(time: Date): Sql {
  // The epoch fell on a Thursday, 4320 minutes into a week that starts on Monday.
  const localMinutes = sql`floor(date_part('epoch', ${time}::timestamptz AT TIME ZONE summaries.time_zone) / 60)::int`;
  return sql`summaries.open_minutes @> ((${localMinutes} + 4320) % 10080)`;
}

/** The filters that concern the restaurant rather than its meal, each preceded by AND. */
export function buildRestaurantFilters({
  category,
  openNow,
}: NearbyFilters): Sql {
  return sql`${category ? sql`AND summaries.category = ${category}` : empty}
    ${openNow ? sql`AND ${hideSelectivity(buildOpenAtCondition(new Date()))}` : empty}`;
}

/** One more than a page of restaurants with no ranking meal, nearest to the position or the city's center first. */
export function listUnpricedRows(
  scope: Scope,
  offset: number,
): Promise<RestaurantCardRow[]> {
  const { cityId, position, filters } = scope;
  const center = position
    ? buildPoint(position)
    : sql`(SELECT to_cartesian(lat, lng) FROM cities WHERE id = ${cityId})`;
  return selectRows(sql`
    SELECT ${buildRestaurantCardColumns(getDistanceOrigin(scope))}
    FROM (
      SELECT summaries.*, summaries.position <-> ${center} AS distance FROM restaurant_summaries summaries
      WHERE summaries.is_listed AND summaries.cheapest_price IS NULL AND ${buildAreaCondition(scope)}
        ${position ? sql`AND summaries.position <@ cube_enlarge(${center}, ${RADIUS_METERS}, 3)` : empty}
        ${buildRestaurantFilters(filters)}
      ORDER BY distance LIMIT ${PAGE_SIZE + 1} OFFSET ${offset}
    ) summaries
    JOIN restaurants ON restaurants.id = summaries.restaurant_id
    ORDER BY summaries.distance`);
}

export interface CityOverview {
  city: CityResponse;
  samplePrices: number[];
}

/** Restaurant ids are random, so the first hundred in id order are an unbiased sample. */
export async function findCityOverview(
  cityId: string | Sql,
): Promise<CityOverview | undefined> {
  const [row] = await selectRows<CityOverview>(sql`
    SELECT ${CITY_JSON} AS city, to_json(ARRAY(
      SELECT cheapest_price FROM restaurant_summaries
      WHERE city_id = cities.id AND is_listed AND cheapest_price IS NOT NULL ORDER BY restaurant_id LIMIT 100
    )) AS "samplePrices"
    FROM cities WHERE id = ${cityId}`);
  return row;
}
