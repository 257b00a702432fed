import type { Transaction } from 'sequelize';
import { TransactionRestart } from '../../database/connection.js';
import { ApiError, createNotFoundError } from '../../http/api-error.js';
import { refreshRestaurantSummaries } from '../summaries/queries.js';
import {
  lockRestaurants,
  lockSurvivingRestaurant,
  type LockedRestaurant,
} from './queries.js';

type Change<Input, Result> = (input: Input) => Promise<Result>;

/**
 * The write path for anything that a restaurant's summary is derived from: locks the restaurants, runs `change`, and
 * refreshes their summaries. `restaurantIds` may include restaurants that `change` creates.
 */
export async function changeRestaurants<Result>(
  restaurantIds: string[],
  transaction: Transaction,
  change: Change<LockedRestaurant[], Result>,
): Promise<Result> {
  const result = await change(
    await lockRestaurants(restaurantIds, transaction),
  );
  await refreshRestaurantSummaries(restaurantIds, transaction);
  return result;
}

/** `changeRestaurants` for one existing restaurant of any status. */
export function changeRestaurant<Result>(
  restaurantId: string,
  transaction: Transaction,
  change: Change<LockedRestaurant, Result>,
): Promise<Result> {
  return changeRestaurants([restaurantId], transaction, ([restaurant]) => {
    if (!restaurant) {
      throw createNotFoundError('restaurant', restaurantId);
    }
    return change(restaurant);
  });
}

/** `changeRestaurant` for the team. A merged restaurant only points to its survivor, so it cannot be changed. */
export function changeRestaurantAsTeam<Result>(
  restaurantId: string,
  transaction: Transaction,
  change: Change<LockedRestaurant, Result>,
): Promise<Result> {
  return changeRestaurant(restaurantId, transaction, restaurant => {
    if (restaurant.mergedIntoId) {
      throw new ApiError(
        409,
        'restaurant_merged',
        `Restaurant "${restaurantId}" was merged into "${restaurant.mergedIntoId}"`,
      );
    }
    return change(restaurant);
  });
}

/**
 * `changeRestaurants` for a restaurant that `userId` may contribute to. If it was merged, for example while the mutation
 * was queued offline, `change` receives the surviving restaurant.
 */
export async function changeRestaurantAsUser<Result>(
  restaurantId: string,
  userId: string,
  transaction: Transaction,
  change: Change<LockedRestaurant, Result>,
): Promise<Result> {
  const restaurant = await lockSurvivingRestaurant(
    restaurantId,
    userId,
    transaction,
  );
  if (!restaurant?.isVisible) {
    throw createNotFoundError('restaurant', restaurantId);
  }
  if (restaurant.mergedIntoId) {
    // It was merged during the wait for its lock. Keeping that lock while taking the survivor's could deadlock.
    throw new TransactionRestart();
  }
  if (restaurant.status === 'removed') {
    throw new ApiError(
      410,
      'restaurant_removed',
      `Restaurant "${restaurantId}" has been removed`,
    );
  }
  const result = await change(restaurant);
  await refreshRestaurantSummaries([restaurant.id], transaction);
  return result;
}

/**
 * `changeRestaurants` for the restaurants of the meals or photos that `readRows` returns. `change` receives the rows as
 * they are under the locks, because a merge can move a row to another restaurant while this waits for one.
 */
export async function changeRestaurantsOfRows<
  Row extends { restaurantId: string | null },
  Result,
>(
  readRows: () => Promise<Row[]>,
  transaction: Transaction,
  change: Change<Row[], Result>,
): Promise<Result> {
  const listRestaurantIds = (rows: Row[]) =>
    rows.flatMap(row => row.restaurantId ?? []);
  const lockedIds = listRestaurantIds(await readRows());
  return changeRestaurants(lockedIds, transaction, async () => {
    const rows = await readRows();
    return listRestaurantIds(rows).every(id => lockedIds.includes(id))
      ? change(rows)
      : changeRestaurantsOfRows(readRows, transaction, change);
  });
}
