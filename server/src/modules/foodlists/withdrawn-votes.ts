import { Op, type Transaction } from 'sequelize';
import { Vote } from '../../models/vote.js';
import { recountListVotes } from './vote-queries.js';
import { applyRemovalRule, revertRemoval } from './vote-removal.js';

/** Applies a ban, or its lifting, to the list items that the user voted on. Their restaurants are locked. */
export async function reviewItemsVotedOnBy(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  const votes = await Vote.findAll({
    where: { userId, value: { [Op.ne]: 0 } },
    transaction,
  });
  await recountListVotes(
    votes.map(vote => vote.restaurantId),
    transaction,
  );
  for (const { listId, restaurantId, value } of votes) {
    if (listId !== null) {
      if (value === -1) {
        await revertRemoval({ listId, restaurantId }, transaction);
      }
      await applyRemovalRule({ listId, restaurantId }, transaction);
    }
  }
}
