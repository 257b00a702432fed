import type { Transaction } from 'sequelize';
import sql, { raw, type Sql } from 'sql-template-tag';
import { executeStatement } from '../../database/query.js';
import type { Viewer } from '../../http/authentication.js';
import { buildGridCell } from '../geo/queries.js';
import {
  buildBlockedUserIds,
  buildMealVisibilityCondition,
  buildNotBannedCondition,
  buildPhotoVisibilityCondition,
} from '../visibility/queries.js';

const COLUMN_NAMES = [
  'city_id',
  'currency',
  'time_zone',
  'category',
  'is_listed',
  'pending_author_id',
  'position',
  'grid_cell',
  'open_minutes',
  'meal_count',
  'cheapest_meal_id',
  'cheapest_price',
  'cheapest_reporter_id',
  'verified_meal_id',
  'verified_price',
  'verified_reporter_id',
  'net_votes',
  'cover_photo_id',
  'cover_photo_user_id',
];
const COLUMNS = raw(COLUMN_NAMES.join(', '));
const OLD_VALUES = raw(
  COLUMN_NAMES.map(name => `restaurant_summaries.${name}`).join(', '),
);
const NEW_VALUES = raw(COLUMN_NAMES.map(name => `EXCLUDED.${name}`).join(', '));

/** Selects the cheapest ranking meal of `restaurantId` that passes `condition`. At equal prices a Verified one wins. */
function buildCheapestMealQuery(restaurantId: Sql, condition = sql`true`): Sql {
  return sql`SELECT * FROM meals WHERE restaurant_id = ${restaurantId} AND exclusion_reason IS NULL AND ${condition}
    ORDER BY current_price, label = 'verified' DESC, id LIMIT 1`;
}

/** A summary stores two meals: the cheapest of all that rank, and the cheapest Verified one. */
const SUMMARY_MEALS = {
  cheapest: {
    id: sql`summaries.cheapest_meal_id`,
    reporterId: sql`summaries.cheapest_reporter_id`,
    condition: sql`true`,
  },
  verified: {
    id: sql`summaries.verified_meal_id`,
    reporterId: sql`summaries.verified_reporter_id`,
    condition: sql`label = 'verified'`,
  },
};

export type SummaryMealKind = keyof typeof SUMMARY_MEALS;

/** A condition on `summaries`: `viewer` has blocked a reporter of the stored meal, which may therefore be hidden. */
export function buildBlockedReporterCondition(
  viewer: Viewer,
  kind: SummaryMealKind,
): Sql {
  return sql`${SUMMARY_MEALS[kind].reporterId} = ANY(${buildBlockedUserIds(viewer)})`;
}

/** The id of the cheapest meal that `viewer` may see, for a query that joins `restaurant_summaries AS summaries`. */
export function buildCheapestMealId(
  viewer: Viewer | null,
  kind: SummaryMealKind = 'cheapest',
): Sql {
  const { id, condition } = SUMMARY_MEALS[kind];
  if (!viewer?.blockedUserIds.length) {
    return id;
  }
  const cheapestVisibleMeal = buildCheapestMealQuery(
    sql`summaries.restaurant_id`,
    sql`${condition} AND ${buildMealVisibilityCondition(viewer)}`,
  );
  return sql`CASE WHEN ${buildBlockedReporterCondition(viewer, kind)}
    THEN (SELECT id FROM (${cheapestVisibleMeal}) cheapest) ELSE ${id} END`;
}

/** Recomputes the summaries of locked restaurants, skipping unchanged rows. Call it through `changeRestaurants`. */
export async function refreshRestaurantSummaries(
  restaurantIds: string[],
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    sql`
    INSERT INTO restaurant_summaries (restaurant_id, ${COLUMNS})
    SELECT restaurants.id, restaurants.city_id, cities.currency, cities.time_zone, restaurants.category,
      restaurants.status = 'active',
      CASE WHEN restaurants.status = 'pending' THEN restaurants.created_by END,
      to_cartesian(restaurants.lat, restaurants.lng),
      ${buildGridCell('restaurants')},
      (SELECT range_agg(int4range((bounds->>0)::int, (bounds->>1)::int))
        FROM jsonb_array_elements(restaurants.hours->'weeklyIntervals') bounds),
      (SELECT count(*) FROM meals WHERE restaurant_id = restaurants.id AND NOT is_hidden),
      cheapest.id, cheapest.current_price, cheapest.reporter_ids[1],
      verified.id, verified.current_price, verified.reporter_ids[1],
      (SELECT COALESCE(sum(value), 0) FROM (
        SELECT DISTINCT ON (user_id) value FROM votes
        WHERE restaurant_id = restaurants.id AND value <> 0 AND ${buildNotBannedCondition(sql`user_id`)}
        ORDER BY user_id, created_at DESC, id
      ) latest_votes),
      cover.id, cover.user_id
    FROM restaurants
    JOIN cities ON cities.id = restaurants.city_id
    LEFT JOIN LATERAL (${buildCheapestMealQuery(sql`restaurants.id`)}) cheapest ON true
    LEFT JOIN LATERAL (${buildCheapestMealQuery(sql`restaurants.id`, SUMMARY_MEALS.verified.condition)}) verified ON true
    LEFT JOIN LATERAL (
      SELECT id, user_id FROM photos
      WHERE restaurant_id = restaurants.id AND ${buildPhotoVisibilityCondition(null)} AND category <> 'menu'
      ORDER BY (meal_id = cheapest.id) IS TRUE DESC, category = 'food' DESC, created_at, id LIMIT 1
    ) cover ON true
    WHERE restaurants.id = ANY(${restaurantIds}::uuid[])
    ON CONFLICT (restaurant_id) DO UPDATE SET (${COLUMNS}) = (${NEW_VALUES})
    WHERE (${OLD_VALUES}) IS DISTINCT FROM (${NEW_VALUES})`,
    transaction,
  );
}
