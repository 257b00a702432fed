import type { Transaction } from 'sequelize';
import { createFieldError } from '../http/api-error.js';
import { Photo } from '../models/photo.js';
import { Restaurant } from '../models/restaurant.js';
import { moveListItemsAndVotes } from '../modules/foodlists/move-list-items.js';
import { moveMenuDrafts } from '../modules/menu-drafts/move-drafts.js';
import { moveMeals } from '../modules/prices/merge-meals.js';
import {
  changeRestaurantAsTeam,
  changeRestaurants,
} from '../modules/restaurant-changes/change-restaurants.js';

/** Removes a duplicate, and moves its prices, menu drafts, photos, votes and list items to an active restaurant of the same city. */
export async function mergeRestaurants(
  duplicateId: string,
  survivorId: string,
  transaction: Transaction,
): Promise<void> {
  await changeRestaurants(
    [duplicateId, survivorId],
    transaction,
    lockedRestaurants =>
      changeRestaurantAsTeam(duplicateId, transaction, async duplicate => {
        const survivor = lockedRestaurants.find(({ id }) => id !== duplicateId);
        if (
          survivor?.status !== 'active' ||
          survivor.city.id !== duplicate.city.id
        ) {
          throw createFieldError(
            'restaurant_not_listable',
            'survivorId',
            `"${survivorId}" is not another active restaurant of city "${duplicate.city.id}"`,
          );
        }
        await moveMeals(duplicateId, survivorId, transaction);
        await moveMenuDrafts(duplicateId, survivorId, transaction);
        await moveListItemsAndVotes(duplicateId, survivorId, transaction);
        await Photo.update(
          { restaurantId: survivorId },
          { where: { restaurantId: duplicateId }, transaction },
        );
        await Restaurant.update(
          { mergedIntoId: survivorId },
          { where: { mergedIntoId: duplicateId }, transaction },
        );
        await Restaurant.update(
          {
            status: 'removed',
            removalReason: 'duplicate',
            mergedIntoId: survivorId,
            reviewedAt: new Date(),
          },
          { where: { id: duplicateId }, transaction },
        );
      }),
  );
}
