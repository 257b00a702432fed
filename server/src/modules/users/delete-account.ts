import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import type { MediaStorage } from '../../integrations/media/index.js';
import { Follow } from '../../models/follow.js';
import { User } from '../../models/user.js';
import { deleteMemberIdentities } from '../auth/identities.js';
import { revokeMemberSessions } from '../auth/sessions.js';
import { deleteMemberVotesAndFollows } from '../foodlists/member-data.js';
import { deleteReportsAboutMember } from '../moderation/reports.js';
import { deletePhotos } from '../photos/photo-deletion.js';
import { lockRestaurants } from '../summaries/lock-restaurant.js';
import { refreshRestaurantSummaries } from '../summaries/refresh-summaries.js';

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
  await lockRestaurants(restaurantIds, transaction);

  await deleteReportsAboutMember(userId, transaction);
  await deletePhotos({ userId }, mediaStorage, transaction);
  await deleteMemberVotesAndFollows(userId, transaction);
  await Follow.destroy({
    where: { targetType: 'user', targetId: userId },
    transaction,
  });
  await deleteMemberIdentities(userId, transaction);
  await revokeMemberSessions(userId, transaction);
  await User.destroy({ where: { id: userId }, transaction });

  await refreshRestaurantSummaries(restaurantIds, transaction);
}

/** The restaurants whose summaries can include the member's prices, votes, photos or authorship. */
async function listAffectedRestaurantIds(
  userId: string,
  transaction: Transaction,
): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    sql`SELECT id FROM restaurants WHERE created_by = ${userId}
      UNION SELECT restaurant_id FROM meals JOIN price_reports ON meal_id = meals.id WHERE user_id = ${userId}
      UNION SELECT restaurant_id FROM votes WHERE user_id = ${userId}
      UNION SELECT restaurant_id FROM photos WHERE user_id = ${userId} AND restaurant_id IS NOT NULL`,
    transaction,
  );
  return rows.map(row => row.id);
}
