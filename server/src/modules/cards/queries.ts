import sql, { type Sql } from 'sql-template-tag';
import { buildPoint, type Position } from '../geo/position.js';

/** The columns of a `MealRow`, for a query that joins `meals`. The time comes as text, which saves parsing it. */
export const MEAL_COLUMNS = sql`meals.id AS "mealId", meals.dish_name AS "dishName",
  meals.current_price::text AS "currentPrice", meals.label, meals.spotted_by AS "spottedById",
  (SELECT username FROM users WHERE users.id = meals.spotted_by) AS "spottedByUsername",
  meals.is_side_or_drink AS "isSideOrDrink",
  to_char(meals.observed_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "observedAt"`;

/** The columns of a `RestaurantCardRow`, for a query that joins `restaurants` and `restaurant_summaries AS summaries`. */
export function buildRestaurantCardColumns(position: Position | null): Sql {
  return sql`restaurants.id AS "restaurantId", restaurants.name AS "restaurantName", restaurants.category,
    restaurants.status, summaries.cover_photo_id AS "coverPhotoId", summaries.cover_photo_user_id AS "coverPhotoUserId",
    (summaries.position <-> ${buildPoint(position)})::int AS "distanceMeters", summaries.net_votes AS "netVotes"`;
}
