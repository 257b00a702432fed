import { Op, type Transaction } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { ListItem } from '../../models/list-item.js';
import { publishListChange } from '../foodlists/list-changes.js';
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

async function setRemovedAt(
  { listId, restaurantId }: ItemKey,
  removedAt: Date | null,
  transaction: Transaction,
): Promise<void> {
  await ListItem.update(
    { removedAt },
    { where: { listId, restaurantId }, transaction },
  );
  await publishListChange(
    listId,
    { haveRestaurantsChanged: true },
    transaction,
  );
}

/** Removes the item if its eligible down-votes meet the threshold. `transaction` has locked the restaurant. */
export async function applyRemovalRule(
  item: ItemKey,
  transaction: Transaction,
): Promise<boolean> {
  const now = new Date();
  const counts = await countEligibleVotes(item, now, transaction);
  if (!counts || counts.isRemoved || !meetsRemovalThreshold(counts)) {
    return false;
  }
  await setRemovedAt(item, now, transaction);
  return true;
}

/** Returns a removed item to its list if, after a ban, its eligible down-votes no longer meet the threshold. */
export async function revertRemoval(
  item: ItemKey,
  transaction: Transaction,
): Promise<void> {
  const counts = await countEligibleVotes(item, new Date(), transaction);
  if (counts?.isRemoved && !meetsRemovalThreshold(counts)) {
    await setRemovedAt(item, null, transaction);
  }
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
