import sql, { empty } from 'sql-template-tag';
import { selectRows } from '../../../database/query.js';
import { selectPage } from '../queries.js';

const SIMILAR_NAME_RADIUS_METERS = 1_000;
const MIN_NAME_SIMILARITY = 0.4;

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
