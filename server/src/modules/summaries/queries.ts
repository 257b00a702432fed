import type { Transaction } from 'sequelize';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { executeStatement } from '../../database/query.js';
import { MINUTES_PER_WEEK } from '../../domain/opening-status.js';
import type { Viewer } from '../../http/authentication.js';
import { buildGridCell } from '../geo/queries.js';
import {
  buildBlockedUserIds,
  buildNotBannedCondition,
  buildPhotoVisibilityCondition,
} from '../visibility/queries.js';
import {
  MEAL_KINDS,
  MEAL_ORDER,
  UNVERIFIED_CONDITION,
  type MealKind,
} from './meal-queries.js';

/** Selects the approved photo that stands for a restaurant: of its cheapest meal, else of food, and never of a menu. */
function buildCoverPhotoQuery(
  restaurantId: Sql,
  cheapestMealId: Sql,
  viewer: Viewer | null,
): Sql {
  return sql`SELECT id, user_id FROM photos
    WHERE restaurant_id = ${restaurantId} AND status = 'approved' AND category <> 'menu'
      AND ${buildPhotoVisibilityCondition(viewer)}
    ORDER BY (meal_id = ${cheapestMealId}) IS TRUE DESC, category = 'food' DESC, created_at, id LIMIT 1`;
}

/** The cover among the photos that `viewer` may see, for a query that joins `restaurant_summaries AS summaries`. */
export function buildCoverPhotoId(viewer: Viewer | null): Sql {
  if (!viewer?.blockedUserIds.length) {
    return sql`summaries.cover_photo_id`;
  }
  const visibleCover = buildCoverPhotoQuery(
    sql`summaries.restaurant_id`,
    MEAL_KINDS.any.id,
    viewer,
  );
  return sql`CASE WHEN summaries.cover_photo_user_id = ANY(${buildBlockedUserIds(viewer)})
    THEN (SELECT id FROM (${visibleCover}) cover) ELSE summaries.cover_photo_id END`;
}

function buildWeekMinutes(intervalsKey: string): Sql {
  return raw(`(SELECT COALESCE(range_agg(int4range((bounds->>0)::int, (bounds->>1)::int)), '{}')
    FROM jsonb_array_elements(restaurants.hours->'${intervalsKey}') bounds)`);
}

function listKindColumns({ name, condition }: MealKind): [string, Sql][] {
  const buildArray = (column: Sql) =>
    sql`(array_agg(${column}) FILTER (WHERE ${condition}))`;
  return [
    [`${name}_meal_id`, sql`${buildArray(sql`id`)}[1]`],
    [`${name}_price`, sql`min(current_price) FILTER (WHERE ${condition})`],
    [`${name}_reporter_id`, sql`${buildArray(sql`reporter_ids[1]`)}[1]`],
    [`${name}_prices`, buildArray(sql`current_price`)],
  ];
}

/** Aggregates over a restaurant's meals in `MEAL_ORDER`. */
const MENU_COLUMNS: Record<string, Sql> = {
  meal_count: sql`count(*)`,
  has_unverified_meals: sql`bool_or(${UNVERIFIED_CONDITION}) IS TRUE`,
  reporter_ids: sql`array_remove(array_agg(DISTINCT reporter_ids[1]), NULL)`,
  ...Object.fromEntries(Object.values(MEAL_KINDS).flatMap(listKindColumns)),
};

const RESTAURANT_COLUMNS: Record<string, Sql> = {
  city_id: sql`restaurants.city_id`,
  currency: sql`cities.currency`,
  time_zone: sql`cities.time_zone`,
  category: sql`restaurants.category`,
  other_categories: sql`array_remove(restaurants.other_categories, restaurants.category)`,
  is_listed: sql`restaurants.status = 'active'`,
  pending_author_id: sql`CASE WHEN restaurants.status = 'pending' THEN restaurants.created_by END`,
  position: sql`to_cartesian(restaurants.lat, restaurants.lng)`,
  grid_cell: buildGridCell('restaurants'),
  open_minutes: buildWeekMinutes('weeklyIntervals'),
  unknown_minutes: sql`CASE WHEN restaurants.hours IS NULL THEN ${raw(`'{[0,${MINUTES_PER_WEEK})}'`)}
    ELSE ${buildWeekMinutes('uncertainIntervals')} - ${buildWeekMinutes('weeklyIntervals')} END`,
  net_votes: sql`(SELECT COALESCE(sum(value), 0) FROM (
    SELECT DISTINCT ON (user_id) value FROM votes
    WHERE restaurant_id = restaurants.id AND value <> 0 AND ${buildNotBannedCondition(sql`user_id`)}
    ORDER BY user_id, created_at DESC, id
  ) latest_votes)`,
  cover_photo_id: sql`cover.id`,
  cover_photo_user_id: sql`cover.user_id`,
};

function buildSelectList(columns: Record<string, Sql>): Sql {
  return join(
    Object.entries(columns).map(
      ([name, value]) => sql`${value} AS ${raw(name)}`,
    ),
  );
}

function buildColumnNames(prefix = ''): Sql {
  const names = Object.keys({ ...RESTAURANT_COLUMNS, ...MENU_COLUMNS });
  return raw(names.map(name => prefix + name).join(', '));
}

const SUMMARIES = sql`SELECT restaurants.id, ${buildSelectList(RESTAURANT_COLUMNS)}, menu.*
  FROM restaurants
  JOIN cities ON cities.id = restaurants.city_id
  CROSS JOIN LATERAL (
    SELECT ${buildSelectList(MENU_COLUMNS)}
    FROM (SELECT * FROM meals WHERE restaurant_id = restaurants.id AND NOT is_hidden ORDER BY ${MEAL_ORDER}) meals
  ) menu
  LEFT JOIN LATERAL (${buildCoverPhotoQuery(sql`restaurants.id`, sql`menu.cheapest_meal_id`, null)}) cover ON true`;

const UPDATE_IF_CHANGED = sql`UPDATE SET (${buildColumnNames()}) = (${buildColumnNames('EXCLUDED.')})
  WHERE (${buildColumnNames('restaurant_summaries.')}) IS DISTINCT FROM (${buildColumnNames('EXCLUDED.')})`;

/** Recomputes the summaries of locked restaurants, skipping unchanged rows. Call it through `changeRestaurants`. */
export async function refreshRestaurantSummaries(
  restaurantIds: string[],
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    sql`INSERT INTO restaurant_summaries (restaurant_id, ${buildColumnNames()})
      ${SUMMARIES} WHERE restaurants.id = ANY(${restaurantIds}::uuid[])
      ON CONFLICT (restaurant_id) DO ${UPDATE_IF_CHANGED}`,
    transaction,
  );
}
