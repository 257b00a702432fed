import type { Transaction } from 'sequelize';
import { createNotFoundError } from '../http/api-error.js';
import { User } from '../models/user.js';
import { revokeUserSessions } from '../modules/auth/sessions.js';
import { reviewItemsVotedOnBy } from '../modules/foodlists/withdrawn-votes.js';
import { replayUserReports } from '../modules/prices/user-prices.js';
import { changeRestaurants } from '../modules/restaurant-changes/change-restaurants.js';
import { adjustFollowerCounts } from '../modules/users/follow-queries.js';
import { listAffectedRestaurantIds } from '../modules/users/queries.js';

/** Nothing is deleted: everything that is derived from the user's contributions is derived again. */
async function setBannedAt(
  userId: string,
  bannedAt: Date | null,
  transaction: Transaction,
): Promise<void> {
  // This lock waits for the user's running writes. Those that wait for it then find the ban.
  const user = await User.findByPk(userId, {
    lock: transaction.LOCK.UPDATE,
    transaction,
    rejectOnEmpty: createNotFoundError('user', userId),
  });
  const restaurantIds = await listAffectedRestaurantIds(userId, transaction);
  await changeRestaurants(restaurantIds, transaction, async () => {
    await adjustFollowerCounts(userId, -1, transaction);
    await user.update({ bannedAt }, { transaction });
    await adjustFollowerCounts(userId, 1, transaction);
    await replayUserReports(userId, restaurantIds, transaction);
    await reviewItemsVotedOnBy(userId, transaction);
  });
}

/** Signs the user out, rejects their sign-ins, and withdraws their name, prices, choices, votes and photos. */
export async function banUser(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  await setBannedAt(userId, new Date(), transaction);
  await revokeUserSessions(userId, transaction);
}

/** Restores everything that the ban withdrew. */
export function unbanUser(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  return setBannedAt(userId, null, transaction);
}
