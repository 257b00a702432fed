import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { ApiError, createNotFoundError } from '../../http/api-error.js';
import type { Restaurant } from '../../models/restaurant.js';
import { CITY_JSON, type CityResponse } from '../cities/city-response.js';

export type LockedRestaurant = Pick<
  Restaurant,
  'id' | 'name' | 'status' | 'createdBy' | 'mergedIntoId'
> & {
  city: CityResponse;
};

/** Locks restaurants until `transaction` ends, in id order, so that two transactions cannot deadlock on them. */
export function lockRestaurants(
  restaurantIds: string[],
  transaction: Transaction,
): Promise<LockedRestaurant[]> {
  return selectRows<LockedRestaurant>(
    sql`SELECT restaurants.id, restaurants.name, status, created_by AS "createdBy", merged_into_id AS "mergedIntoId",
        ${CITY_JSON} AS city
      FROM restaurants JOIN cities ON cities.id = restaurants.city_id
      WHERE restaurants.id = ANY(${restaurantIds}::uuid[]) ORDER BY restaurants.id FOR NO KEY UPDATE OF restaurants`,
    transaction,
  );
}

/** Every write that feeds a restaurant's summary takes this lock first. */
export async function lockRestaurant(
  restaurantId: string,
  transaction: Transaction,
): Promise<LockedRestaurant> {
  const [restaurant] = await lockRestaurants([restaurantId], transaction);
  if (!restaurant) {
    throw createNotFoundError('restaurant', restaurantId);
  }
  return restaurant;
}

/**
 * Locks the restaurant that member `userId` adds something to. An add that waited offline while its restaurant was merged
 * goes to the surviving one.
 */
export async function lockRestaurantForMember(
  restaurantId: string,
  userId: string,
  transaction: Transaction,
): Promise<LockedRestaurant> {
  const restaurant = await lockRestaurant(restaurantId, transaction);
  if (restaurant.mergedIntoId) {
    return lockRestaurantForMember(
      restaurant.mergedIntoId,
      userId,
      transaction,
    );
  }
  if (restaurant.status === 'removed') {
    throw new ApiError(
      410,
      'restaurant_removed',
      `Restaurant "${restaurantId}" has been removed`,
    );
  }
  if (restaurant.status === 'pending' && restaurant.createdBy !== userId) {
    throw createNotFoundError('restaurant', restaurantId);
  }
  return restaurant;
}
