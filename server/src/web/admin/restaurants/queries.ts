import sql, { type Sql } from 'sql-template-tag';
import {
  buildLiteralLimit,
  preventFlattening,
} from '../../../database/planner-workarounds.js';
import { selectRows } from '../../../database/query.js';
import { Restaurant } from '../../../models/restaurant.js';
import { COUNT_LIMIT, loadPage } from '../paging.js';
import { buildRange } from '../queries.js';

const SIMILAR_NAME_RADIUS_METERS = 1_000;
const MIN_NAME_SIMILARITY = 0.4;

const NEIGHBOUR_COUNT = 30;
const NAMESAKE_COUNT = 10;

/** A condition for a query of the `Restaurant` model. */
export const HAS_WEBSITE_AND_NO_PRICES = sql`"Restaurant".status = 'active' AND COALESCE(website, menu_url) IS NOT NULL
  AND NOT EXISTS (${preventFlattening(sql`SELECT FROM meals WHERE restaurant_id = "Restaurant".id AND NOT is_hidden`)})`;

const AUTHOR_NAME = sql`(SELECT username FROM users WHERE id = restaurants.created_by)`;

/** The nearest listed restaurants and the city's adjacent names in alphabetical order, so that a check never reads the whole city. */
const DUPLICATE_CANDIDATE_IDS = sql`ARRAY(
    SELECT restaurant_id FROM restaurant_summaries WHERE is_listed AND restaurants.lat IS NOT NULL
    ORDER BY position <-> to_cartesian(restaurants.lat, restaurants.lng) LIMIT ${buildLiteralLimit(NEIGHBOUR_COUNT)}
  ) || ARRAY(
    SELECT id FROM restaurants next WHERE city_id = restaurants.city_id AND search_text >= restaurants.search_text
    ORDER BY search_text LIMIT ${buildLiteralLimit(NAMESAKE_COUNT)}
  ) || ARRAY(
    SELECT id FROM restaurants previous WHERE city_id = restaurants.city_id AND search_text < restaurants.search_text
    ORDER BY search_text DESC LIMIT ${buildLiteralLimit(NAMESAKE_COUNT)})`;

/** Up to three listed restaurants of the city with a similar name, and nearby if the position is known. */
const POSSIBLE_DUPLICATES = sql`(SELECT COALESCE(json_agg(matches), '[]') FROM (
  SELECT id, name, address, round(distance) AS "distanceMeters"
  FROM (${preventFlattening(sql`SELECT * FROM restaurants candidate WHERE id = ANY(${DUPLICATE_CANDIDATE_IDS})`)}) other,
    LATERAL (SELECT to_cartesian(other.lat, other.lng) <-> to_cartesian(restaurants.lat, restaurants.lng)) AS site (distance)
  WHERE other.city_id = restaurants.city_id AND other.status = 'active' AND other.id <> restaurants.id
    AND (distance IS NULL OR distance <= ${SIMILAR_NAME_RADIUS_METERS})
    AND (other.search_text = restaurants.search_text
      OR similarity(other.search_text, restaurants.search_text) >= ${MIN_NAME_SIMILARITY})
  ORDER BY similarity(other.search_text, restaurants.search_text) DESC, distance LIMIT 3) matches)`;

const REVIEW_HINTS = sql`${AUTHOR_NAME} AS "authorName", external_place_id IS NOT NULL AS "isImported",
  is_suspected_chain AS "isSuspectedChain", chain_evidence AS "chainEvidence", review_reason AS "reviewReason",
  restaurants.lat IS NOT NULL AS "hasPosition", ${POSSIBLE_DUPLICATES} AS duplicates,
  (SELECT count(*)::int FROM (
    SELECT FROM restaurants other WHERE search_text = restaurants.search_text AND id <> restaurants.id LIMIT ${COUNT_LIMIT}
  ) namesakes) AS "sameNameCount"`;

export async function getReviewHints(restaurantId: string) {
  const [hints] = await selectRows(
    sql`SELECT ${REVIEW_HINTS} FROM restaurants WHERE id = ${restaurantId}`,
  );
  return hints;
}

const IS_WAITING = sql`status <> 'removed' AND (status = 'pending' OR review_reason IS NOT NULL)`;

const QUEUE_CONDITIONS = {
  all: IS_WAITING,
  members: sql`status = 'pending' AND external_place_id IS NULL`,
  imports: sql`${IS_WAITING} AND external_place_id IS NOT NULL AND review_reason IS NULL`,
  changes: sql`status <> 'removed' AND review_reason IS NOT NULL`,
};

const IS_HELD_IMPORT = sql`status = 'pending' AND external_place_id IS NOT NULL AND is_suspected_chain AND review_reason IS NULL`;

/** The held imports in the chain group of `restaurants`, for a FROM clause. */
const GROUP_SITES = sql`restaurants site WHERE ${IS_HELD_IMPORT} AND city_id = restaurants.city_id
  AND COALESCE(chain_key, search_text) = COALESCE(restaurants.chain_key, restaurants.search_text)`;

/** The queue's rows in order. The site with the shortest name stands for an imported suspected chain. */
function buildQueueQuery(origin: keyof typeof QUEUE_CONDITIONS): Sql {
  return sql`SELECT id FROM restaurants WHERE ${QUEUE_CONDITIONS[origin]}
    AND (NOT (${IS_HELD_IMPORT}) OR id = (SELECT id FROM ${GROUP_SITES} ORDER BY length(name), id LIMIT 1))
    ORDER BY created_at, search_text, id`;
}

/** One row for each restaurant that waits for review, and one for all the `sites` of an imported suspected chain. */
export function listPendingRestaurants(
  origin: keyof typeof QUEUE_CONDITIONS,
  pageNumber: number,
) {
  return loadPage(async range => {
    const rows = await selectRows<{ id: string }>(
      sql`SELECT id, ${IS_HELD_IMPORT} AS "isHeldImport", ${REVIEW_HINTS},
          CASE WHEN ${IS_HELD_IMPORT} THEN (
            SELECT json_agg(json_build_object('id', id, 'name', name, 'address', address) ORDER BY search_text, address DESC, id)
            FROM ${GROUP_SITES}
          ) ELSE '[]' END AS sites
        FROM (${buildQueueQuery(origin)} ${buildRange(range)}) queue JOIN restaurants USING (id)`,
    );
    const restaurants = await Restaurant.findAll({
      where: { id: rows.map(row => row.id) },
      include: 'city',
      order: ['createdAt', 'searchText', 'id'],
    });
    return restaurants.map(restaurant => ({
      restaurant,
      hints: rows.find(row => row.id === restaurant.id),
    }));
  }, pageNumber);
}
