import type { Transaction } from 'sequelize';
import sql, { type Sql } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import type { Restaurant } from '../../models/restaurant.js';
import type { CityResponse } from '../cities/city-response.js';
import { CITY_JSON } from '../cities/queries.js';
import { buildRestaurantVisibilityCondition } from '../visibility/queries.js';

export type LockedRestaurant = Pick<
  Restaurant,
  'id' | 'name' | 'status' | 'mergedIntoId' | 'isWhollyVegetarian'
> & {
  city: CityResponse;
  /** Whether the `userId` given to `lockSurvivingRestaurant` may see the restaurant. */
  isVisible: boolean;
};

function lockMatchingRestaurants(
  condition: Sql,
  userId: string | null,
  transaction: Transaction,
): Promise<LockedRestaurant[]> {
  return selectRows<LockedRestaurant>(
    sql`SELECT restaurants.id, restaurants.name, status, merged_into_id AS "mergedIntoId",
        is_wholly_vegetarian AS "isWhollyVegetarian",
        ${CITY_JSON} AS city, ${buildRestaurantVisibilityCondition(userId)} AS "isVisible"
      FROM restaurants JOIN cities ON cities.id = restaurants.city_id
      WHERE ${condition} ORDER BY restaurants.id FOR NO KEY UPDATE OF restaurants`,
    transaction,
  );
}

/** Locks restaurants until `transaction` ends, in id order, so that two transactions cannot deadlock on them. */
export function lockRestaurants(
  restaurantIds: string[],
  transaction: Transaction,
): Promise<LockedRestaurant[]> {
  return lockMatchingRestaurants(
    sql`restaurants.id = ANY(${restaurantIds}::uuid[])`,
    null,
    transaction,
  );
}

/** Locks the restaurant that `restaurantId` was merged into, or that one itself if it was not merged. */
export async function lockSurvivingRestaurant(
  restaurantId: string,
  userId: string,
  transaction: Transaction,
): Promise<LockedRestaurant | undefined> {
  const [restaurant] = await lockMatchingRestaurants(
    sql`restaurants.id = (SELECT COALESCE(merged_into_id, id) FROM restaurants WHERE id = ${restaurantId})`,
    userId,
    transaction,
  );
  return restaurant;
}
