import type { Transaction } from 'sequelize';
import type { MediaStorage } from '../integrations/media/media-storage.js';
import { Follow } from '../models/follow.js';
import { User } from '../models/user.js';
import { deleteUserIdentities } from '../modules/auth/identities.js';
import { revokeUserSessions } from '../modules/auth/sessions.js';
import { unfollowAllFoodlists } from '../modules/foodlists/follow-queries.js';
import { anonymizePrices } from '../modules/prices/user-prices.js';
import {
  anonymizeReports,
  deleteReportsAboutUser,
} from '../modules/moderation/reports.js';
import { deletePhotos } from '../modules/photos/photo-deletion.js';
import { changeRestaurants } from '../modules/restaurant-changes/change-restaurants.js';
import { deleteUserFollows } from '../modules/users/follow-queries.js';
import { listAffectedRestaurantIds } from '../modules/users/queries.js';
import { deleteUserVotes } from '../modules/votes/votes.js';

/**
 * Deletes a user. Foreign keys cascade: they delete blocks, notifications and client ids, and
 * null the user's id in restaurants.
 */
export async function deleteAccount(
  userId: string,
  mediaStorage: MediaStorage,
  transaction: Transaction,
): Promise<void> {
  // From here on, no other transaction can add a row that refers to the user.
  const user = await User.findByPk(userId, {
    lock: transaction.LOCK.UPDATE,
    transaction,
  });
  if (!user) {
    return;
  }
  // Locking all the restaurants in one statement preserves the lock order across the steps below.
  const restaurantIds = await listAffectedRestaurantIds(userId, transaction);
  await changeRestaurants(restaurantIds, transaction, async () => {
    await deleteReportsAboutUser(userId, transaction);
    await anonymizeReports(userId, transaction);
    await deletePhotos({ userId }, mediaStorage, transaction);
    await anonymizePrices(user, restaurantIds, transaction);
    await deleteUserVotes(userId, transaction);
    await unfollowAllFoodlists(userId, transaction);
    await deleteUserFollows({ followerId: userId }, transaction);
    await Follow.destroy({
      where: { targetType: 'user', targetId: userId },
      transaction,
    });
    await deleteUserIdentities(userId, transaction);
    await revokeUserSessions(userId, transaction);
    await User.destroy({ where: { id: userId }, transaction });
  });
}
