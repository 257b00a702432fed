import sql, { type Sql } from 'sql-template-tag';
import type { Viewer } from '../../http/authentication.js';
import type { Position } from '../geo/position.js';
import { buildPoint } from '../geo/queries.js';
import { buildCoverPhotoId } from '../summaries/queries.js';

/** The columns of a `MealRow`, for a query that joins `meals`. The day comes as text, which saves parsing it. */
export const MEAL_COLUMNS = sql`meals.id AS "mealId", meals.dish_name AS "dishName",
  meals.current_price::text AS "currentPrice", meals.label, meals.spotted_by AS "spottedById",
  (SELECT username FROM users WHERE users.id = meals.spotted_by) AS "spottedByUsername",
  meals.section, meals.is_side_or_drink AS "isSideOrDrink", meals.is_vegetarian AS "isVegetarian",
  meals.illustration, meals.exclusion_reason AS "exclusionReason", meals.observed_on::text AS "observedOn"`;

/** The columns of a `RestaurantCardRow`, for a query that joins `restaurants` and `restaurant_summaries AS summaries`. */
export function buildRestaurantCardColumns(
  viewer: Viewer | null,
  position: Position | null = null,
): Sql {
  return sql`restaurants.id AS "restaurantId", restaurants.name AS "restaurantName", restaurants.category,
    restaurants.cuisines[1] AS cuisine, restaurants.status, restaurants.lat, restaurants.lng,
    restaurants.hours - 'source' AS "weeklyHours", summaries.time_zone AS "timeZone",
    ${buildCoverPhotoId(viewer)} AS "coverPhotoId",
    (summaries.position <-> ${buildPoint(position)})::int AS "distanceMeters", summaries.net_votes AS "netVotes"`;
}
