import type { Transaction } from 'sequelize';
import { createFieldError } from '../../http/api-error.js';
import { Photo } from '../../models/photo.js';
import { Restaurant } from '../../models/restaurant.js';
import { moveListItemsAndVotes } from '../foodlists/merge-restaurants.js';
import { moveMeals } from '../prices/edit-meals.js';
import { lockRestaurants } from '../summaries/lock-restaurant.js';
import { refreshRestaurantSummaries } from '../summaries/refresh-summaries.js';
import { lockForReview } from './review-restaurant.js';

/** Removes a duplicate, and gives its prices, photos, votes and list items to an active restaurant of the same city. */
export async function mergeRestaurant(
  duplicateId: string,
  survivorId: string,
  transaction: Transaction,
): Promise<void> {
  const lockedRestaurants = await lockRestaurants(
    [duplicateId, survivorId],
    transaction,
  );
  const { restaurant: duplicate } = await lockForReview(
    duplicateId,
    transaction,
  );
  const survivor = lockedRestaurants.find(({ id }) => id !== duplicateId);
  if (survivor?.status !== 'active' || survivor.city.id !== duplicate.cityId) {
    throw createFieldError(
      'restaurant_not_listable',
      'survivorId',
      `"${survivorId}" is not another active restaurant of city "${duplicate.cityId}"`,
    );
  }
  await moveMeals(duplicateId, survivorId, transaction);
  await moveListItemsAndVotes(duplicateId, survivorId, transaction);
  await Photo.update(
    { restaurantId: survivorId },
    { where: { restaurantId: duplicateId }, transaction },
  );
  await Restaurant.update(
    { mergedIntoId: survivorId },
    { where: { mergedIntoId: duplicateId }, transaction },
  );
  await duplicate.update(
    {
      status: 'removed',
      removalReason: 'duplicate',
      mergedIntoId: survivorId,
      reviewedAt: new Date(),
    },
    { transaction },
  );
  await refreshRestaurantSummaries([duplicateId, survivorId], transaction);
}
