import type { Transaction } from 'sequelize';
import { Follow } from '../../models/follow.js';
import { User } from '../../models/user.js';
import { Vote } from '../../models/vote.js';
import { lockRestaurants } from '../summaries/lock-restaurant.js';
import { refreshRestaurantSummaries } from '../summaries/refresh-summaries.js';
import { recountListVotes } from '../votes/vote-counts.js';
import { unfollowFoodlists } from './follows.js';

/** Deletes a member's votes, recommendations and list follows, and corrects every count that included them. */
export async function deleteMemberVotesAndFollows(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  // The lock makes a concurrent vote or follow finish first or fail.
  await User.findByPk(userId, { transaction, lock: transaction.LOCK.UPDATE });

  const votes = await Vote.findAll({
    attributes: ['restaurantId'],
    where: { userId },
    transaction,
  });
  const restaurantIds = votes.map(vote => vote.restaurantId);
  await lockRestaurants(restaurantIds, transaction);
  await Vote.destroy({ where: { userId }, transaction });
  await recountListVotes(restaurantIds, transaction);
  await refreshRestaurantSummaries(restaurantIds, transaction);

  const follows = await Follow.findAll({
    where: { followerId: userId, targetType: 'list' },
    transaction,
  });
  await unfollowFoodlists(
    userId,
    follows.map(follow => follow.targetId),
    transaction,
  );
}
