import sql, { empty } from 'sql-template-tag';
import { selectRows } from '../../../database/query.js';
import { normalizeSearchText } from '../../../domain/search-text.js';
import { createNotFoundError } from '../../../http/api-error.js';
import {
  Restaurant,
  type RestaurantStatus,
} from '../../../models/restaurant.js';
import { getCity } from '../../../modules/cities/get-city.js';
import { selectPage } from '../paging.js';

const SIMILAR_NAME_RADIUS_METERS = 1_000;
const MIN_NAME_SIMILARITY = 0.4;

export async function getRestaurantAndCity(restaurantId: string) {
  const restaurant = await Restaurant.findByPk(restaurantId);
  if (!restaurant) {
    throw createNotFoundError('restaurant', restaurantId);
  }
  return { restaurant, city: await getCity(restaurant.cityId) };
}

/** The cities that have restaurants, as the options of a select. */
export async function listCityOptions(): Promise<[id: string, name: string][]> {
  const cities = await selectRows<{ id: string; name: string }>(sql`
    SELECT id, concat_ws(', ', name, region, country_code) AS name FROM cities
    WHERE id IN (SELECT city_id FROM restaurants) ORDER BY name`);
  return cities.map(city => [city.id, city.name]);
}

/** Every word of `query` must occur in the name or the address. */
export function searchRestaurants(
  {
    query,
    cityId,
    status,
  }: {
    query: string;
    cityId?: string | null;
    status?: RestaurantStatus | null;
  },
  pageNumber: number,
) {
  // Normalised text has no "%" or "_".
  const patterns = normalizeSearchText(query)
    .split(' ')
    .map(word => `%${word}%`);
  return selectPage(
    sql`SELECT restaurants.id, restaurants.name, address, category, status, cities.name AS "cityName"
      FROM restaurants JOIN cities ON cities.id = city_id
      WHERE search_text || ' ' || address_search_text LIKE ALL(${patterns}::text[])
        ${cityId ? sql`AND city_id = ${cityId}` : empty} ${status ? sql`AND status = ${status}` : empty}
      ORDER BY search_text, restaurants.id`,
    pageNumber,
  );
}

const AUTHOR_NAME = sql`(SELECT username FROM users WHERE id = restaurants.created_by)`;

/** Up to three listed restaurants of the city with a similar name, and nearby if the position is known. */
const POSSIBLE_DUPLICATES = sql`(SELECT COALESCE(json_agg(matches), '[]') FROM (
  SELECT id, name, address, round(distance) AS "distanceMeters"
  FROM restaurants other,
    LATERAL (SELECT to_cartesian(other.lat, other.lng) <-> to_cartesian(restaurants.lat, restaurants.lng)) AS site (distance)
  WHERE other.city_id = restaurants.city_id AND other.status = 'active' AND other.id <> restaurants.id
    AND (distance IS NULL OR distance <= ${SIMILAR_NAME_RADIUS_METERS})
    AND (other.search_text = restaurants.search_text
      OR similarity(other.search_text, restaurants.search_text) >= ${MIN_NAME_SIMILARITY})
  ORDER BY similarity(other.search_text, restaurants.search_text) DESC, distance LIMIT 3) matches)`;

const REVIEW_HINTS = sql`${AUTHOR_NAME} AS "authorName", external_place_id IS NOT NULL AS "isImported",
  is_suspected_chain AS "isSuspectedChain", restaurants.lat IS NOT NULL AS "hasPosition", ${POSSIBLE_DUPLICATES} AS duplicates,
  (SELECT count(*)::int - 1 FROM restaurants other WHERE other.search_text = restaurants.search_text) AS "sameNameCount"`;

export async function getReviewHints(restaurantId: string) {
  const [hints] = await selectRows(
    sql`SELECT ${REVIEW_HINTS} FROM restaurants WHERE id = ${restaurantId}`,
  );
  return hints;
}

export function listPendingRestaurants(
  origin: 'members' | 'imports' | 'all',
  pageNumber: number,
) {
  return selectPage(
    sql`SELECT restaurants.id, restaurants.name, address, category, created_at AS "createdAt",
        cities.name AS "cityName", ${REVIEW_HINTS}
      FROM restaurants JOIN cities ON cities.id = city_id
      WHERE status = 'pending'
        ${origin === 'all' ? empty : sql`AND (external_place_id IS NOT NULL) = ${origin === 'imports'}`}
      ORDER BY created_at, search_text, restaurants.id`,
    pageNumber,
  );
}
