import { Op, type Transaction } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { ListItem } from '../../models/list-item.js';
import { announceListChange } from '../foodlists/list-changes.js';
import { changeRestaurant } from '../restaurant-changes/change-restaurants.js';
import {
  countEligibleVotes,
  type ItemKey,
  type VoteCounts,
} from './vote-queries.js';

const MIN_DOWNVOTE_COUNT = 5;

export function meetsRemovalThreshold({
  upvoteCount,
  downvoteCount,
}: VoteCounts): boolean {
  return downvoteCount >= MIN_DOWNVOTE_COUNT && downvoteCount > upvoteCount;
}

/** Removes the item if its eligible down-votes meet the threshold. `transaction` has locked the restaurant. */
export async function applyRemovalRule(
  { listId, restaurantId }: ItemKey,
  transaction: Transaction,
): Promise<boolean> {
  const now = new Date();
  const eligibleCounts = await countEligibleVotes(
    { listId, restaurantId },
    now,
    transaction,
  );
  if (!eligibleCounts || !meetsRemovalThreshold(eligibleCounts)) {
    return false;
  }
  await ListItem.update(
    { removedAt: now },
    { where: { listId, restaurantId }, transaction },
  );
  await announceListChange(
    listId,
    { haveRestaurantsChanged: true },
    transaction,
  );
  return true;
}

/** Applies the rule to down-votes whose accounts have become old enough since they were cast. */
export async function removeVotedOutItems(): Promise<void> {
  const items = await ListItem.scope('notRemoved').findAll({
    where: { downvoteCount: { [Op.gte]: MIN_DOWNVOTE_COUNT } },
    raw: true,
  });
  for (const item of items.filter(meetsRemovalThreshold)) {
    await runInTransaction(transaction =>
      changeRestaurant(item.restaurantId, transaction, () =>
        applyRemovalRule(item, transaction),
      ),
    );
  }
}
