import sql from 'sql-template-tag';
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
  is_suspected_chain AS "isSuspectedChain", chain_evidence AS "chainEvidence", review_reason AS "reviewReason",
  restaurants.lat IS NOT NULL AS "hasPosition", ${POSSIBLE_DUPLICATES} AS duplicates,
  (SELECT count(*)::int - 1 FROM restaurants other WHERE other.search_text = restaurants.search_text) AS "sameNameCount"`;

export async function getReviewHints(restaurantId: string) {
  const [hints] = await selectRows(
    sql`SELECT ${REVIEW_HINTS} FROM restaurants WHERE id = ${restaurantId}`,
  );
  return hints;
}

const QUEUE_CONDITIONS = {
  all: sql`status = 'pending' OR review_reason IS NOT NULL`,
  members: sql`status = 'pending' AND external_place_id IS NULL`,
  imports: sql`status = 'pending' AND external_place_id IS NOT NULL AND review_reason IS NULL`,
  changes: sql`review_reason IS NOT NULL`,
};

const IS_HELD_IMPORT = sql`external_place_id IS NOT NULL AND is_suspected_chain AND review_reason IS NULL`;

/** One row for each restaurant that waits for review, and one for all the `sites` of an imported suspected chain. */
export function listPendingRestaurants(
  origin: keyof typeof QUEUE_CONDITIONS,
  pageNumber: number,
) {
  return selectPage(
    sql`SELECT restaurants.id, restaurants.name, address, category, status, created_at AS "createdAt",
        cities.name AS "cityName", sites, ${IS_HELD_IMPORT} AS "isHeldImport", ${REVIEW_HINTS}
      FROM (
        SELECT (array_agg(id ORDER BY length(name), id))[1] AS id,
          json_agg(json_build_object('id', id, 'name', name, 'address', address) ORDER BY search_text, address DESC, id) AS sites
        FROM restaurants WHERE (${QUEUE_CONDITIONS[origin]}) AND status <> 'removed'
        GROUP BY city_id, CASE WHEN ${IS_HELD_IMPORT} THEN COALESCE(chain_key, search_text) ELSE id::text END
      ) groups
      JOIN restaurants USING (id) JOIN cities ON cities.id = city_id
      ORDER BY created_at, search_text, restaurants.id`,
    pageNumber,
  );
}
