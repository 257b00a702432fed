import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import type { Restaurant } from '../../models/restaurant.js';
import { CITY_JSON, type CityResponse } from '../cities/city-response.js';
import { buildRestaurantVisibilityCondition } from '../visibility/queries.js';

export type LockedRestaurant = Pick<
  Restaurant,
  'id' | 'name' | 'status' | 'mergedIntoId' | 'isWhollyVegetarian'
> & {
  city: CityResponse;
  /** Whether the `userId` given to `lockRestaurants` may see the restaurant. */
  isVisible: boolean;
};

/** Locks restaurants until `transaction` ends, in id order, so that two transactions cannot deadlock on them. */
export function lockRestaurants(
  restaurantIds: string[],
  transaction: Transaction,
  userId: string | null = null,
): Promise<LockedRestaurant[]> {
  return selectRows<LockedRestaurant>(
    sql`SELECT restaurants.id, restaurants.name, status, merged_into_id AS "mergedIntoId",
        is_wholly_vegetarian AS "isWhollyVegetarian",
        ${CITY_JSON} AS city, ${buildRestaurantVisibilityCondition(userId)} AS "isVisible"
      FROM restaurants JOIN cities ON cities.id = restaurants.city_id
      WHERE restaurants.id = ANY(${restaurantIds}::uuid[]) ORDER BY restaurants.id FOR NO KEY UPDATE OF restaurants`,
    transaction,
  );
}
