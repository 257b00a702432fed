import type { Transaction } from 'sequelize';
import type { MediaStorage } from '../integrations/media/media-storage.js';
import { Follow } from '../models/follow.js';
import { User } from '../models/user.js';
import { deleteMemberIdentities } from '../modules/auth/identities.js';
import { revokeMemberSessions } from '../modules/auth/sessions.js';
import { unfollowAllFoodlists } from '../modules/foodlists/follows.js';
import { deleteReportsAboutMember } from '../modules/moderation/reports.js';
import { deletePhotos } from '../modules/photos/photo-deletion.js';
import { changeRestaurants } from '../modules/restaurant-changes/change-restaurants.js';
import { listAffectedRestaurantIds } from '../modules/users/queries.js';
import { deleteUserVotes } from '../modules/votes/votes.js';

/**
 * Deletes a member. Foreign keys do the rest: they delete blocks, notifications and client ids, and
 * take the member's id off price reports, meals, restaurants and moderation reports.
 */
export async function deleteAccount(
  userId: string,
  mediaStorage: MediaStorage,
  transaction: Transaction,
): Promise<void> {
  // From here on, no other transaction can add a row that refers to the member.
  await User.findByPk(userId, { lock: transaction.LOCK.UPDATE, transaction });
  // Locking all the restaurants in one statement keeps their order, which the steps below would each restart.
  const restaurantIds = await listAffectedRestaurantIds(userId, transaction);
  await changeRestaurants(restaurantIds, transaction, async () => {
    await deleteReportsAboutMember(userId, transaction);
    await deletePhotos({ userId }, mediaStorage, transaction);
    await deleteUserVotes(userId, transaction);
    await unfollowAllFoodlists(userId, transaction);
    await Follow.destroy({
      where: { targetType: 'user', targetId: userId },
      transaction,
    });
    await deleteMemberIdentities(userId, transaction);
    await revokeMemberSessions(userId, transaction);
    await User.destroy({ where: { id: userId }, transaction });
  });
}
