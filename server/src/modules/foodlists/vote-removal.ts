import { Op, type Transaction } from 'sequelize';
import sql, { type Sql } from 'sql-template-tag';
import { runInTransaction } from '../../database/connection.js';
import { selectRows } from '../../database/query.js';
import { ListItem } from '../../models/list-item.js';
import { DAY_MS } from '../../time.js';
import { announceListChange } from '../foodlists/list-changes.js';
import { changeRestaurant } from '../restaurant-changes/change-restaurants.js';

const MIN_DOWNVOTE_COUNT = 5;
const MIN_ACCOUNT_AGE_MS = 7 * DAY_MS;

export interface VoteCounts {
  upvoteCount: number;
  downvoteCount: number;
}

interface ItemKey {
  listId: string;
  restaurantId: string;
}

export function meetsRemovalThreshold({
  upvoteCount,
  downvoteCount,
}: VoteCounts): boolean {
  return downvoteCount >= MIN_DOWNVOTE_COUNT && downvoteCount > upvoteCount;
}

/** How many down-votes count toward removal at `now`, for a query that joins `list_items`. */
export function buildEligibleDownvoteCount(now: Date): Sql {
  return sql`(
    SELECT count(*)::int FROM votes JOIN users ON users.id = votes.user_id
    WHERE votes.restaurant_id = list_items.restaurant_id AND votes.list_id = list_items.list_id AND value = -1
      AND users.created_at <= ${new Date(now.getTime() - MIN_ACCOUNT_AGE_MS)} AND users.banned_at IS NULL
      AND votes.created_at > COALESCE(list_items.restored_at, '-infinity')
  )`;
}

/** Removes the item if its eligible down-votes meet the threshold. `transaction` has locked the restaurant. */
export async function applyRemovalRule(
  { listId, restaurantId }: ItemKey,
  transaction: Transaction,
): Promise<boolean> {
  const now = new Date();
  const [eligibleCounts] = await selectRows<VoteCounts>(
    sql`SELECT upvote_count AS "upvoteCount", ${buildEligibleDownvoteCount(now)} AS "downvoteCount" FROM list_items
      WHERE list_id = ${listId} AND restaurant_id = ${restaurantId} AND removed_at IS NULL`,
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
