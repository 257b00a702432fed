import type { Transaction } from 'sequelize';
import sql, { type Sql } from 'sql-template-tag';
import { executeStatement, selectRows } from '../../database/query.js';
import { ESTABLISHED_ACCOUNT_AGE_MS } from '../../domain/account-age.js';
import { ListItem } from '../../models/list-item.js';
import type { RestaurantStatus } from '../../models/restaurant.js';
import { buildNotBannedCondition } from '../visibility/queries.js';

export interface VoteCounts {
  upvoteCount: number;
  downvoteCount: number;
}

export interface ItemKey {
  listId: string;
  restaurantId: string;
}

/** How many down-votes count toward removal at `now`, for a query that joins `list_items`. */
export function buildEligibleDownvoteCount(now: Date): Sql {
  return sql`(
    SELECT count(*)::int FROM votes JOIN users ON users.id = votes.user_id
    WHERE votes.restaurant_id = list_items.restaurant_id AND votes.list_id = list_items.list_id AND value = -1
      AND users.created_at <= ${new Date(now.getTime() - ESTABLISHED_ACCOUNT_AGE_MS)} AND users.banned_at IS NULL
      AND votes.created_at > COALESCE(list_items.restored_at, '-infinity')
  )`;
}

/** The counts that the removal rule reads, or undefined if the item does not exist. */
export async function countEligibleVotes(
  { listId, restaurantId }: ItemKey,
  now: Date,
  transaction: Transaction,
): Promise<(VoteCounts & { isRemoved: boolean }) | undefined> {
  const [row] = await selectRows<VoteCounts & { isRemoved: boolean }>(
    sql`SELECT upvote_count AS "upvoteCount", ${buildEligibleDownvoteCount(now)} AS "downvoteCount",
        removed_at IS NOT NULL AS "isRemoved"
      FROM list_items WHERE list_id = ${listId} AND restaurant_id = ${restaurantId}`,
    transaction,
  );
  return row;
}

/** Recomputes the vote counts of the restaurants' items on every list. `transaction` has locked the restaurants. */
export async function recountListVotes(
  restaurantIds: string[],
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    sql`UPDATE list_items SET (upvote_count, downvote_count) = (
        SELECT count(*) FILTER (WHERE value = 1), count(*) FILTER (WHERE value = -1) FROM votes
        WHERE restaurant_id = list_items.restaurant_id AND list_id = list_items.list_id
          AND ${buildNotBannedCondition(sql`votes.user_id`)}
      ) WHERE restaurant_id = ANY(${restaurantIds}::uuid[])`,
    transaction,
  );
}

/** Where a user voted on both restaurants, the later vote wins. */
export async function copyVotes(
  duplicateId: string,
  survivorId: string,
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    sql`INSERT INTO votes (user_id, list_id, restaurant_id, value, created_at)
      SELECT user_id, list_id, ${survivorId}, value, created_at FROM votes WHERE restaurant_id = ${duplicateId}
      ON CONFLICT (restaurant_id, user_id, list_id) DO UPDATE SET value = EXCLUDED.value, created_at = EXCLUDED.created_at
      WHERE EXCLUDED.created_at > votes.created_at`,
    transaction,
  );
}

export interface EditableItem extends Pick<
  ListItem,
  | 'restaurantId'
  | 'mealId'
  | 'dishName'
  | 'threadPrice'
  | 'upvoteCount'
  | 'downvoteCount'
  | 'removedAt'
> {
  restaurantName: string;
  restaurantStatus: RestaurantStatus;
  address: string;
  eligibleDownvoteCount: number;
}

/** Every item of a list in order, those that users cannot see included. */
export function listEditableItems(listId: string): Promise<EditableItem[]> {
  return selectRows<EditableItem>(sql`
    SELECT restaurant_id AS "restaurantId", name AS "restaurantName", status AS "restaurantStatus", address,
      meal_id AS "mealId", dish_name AS "dishName", thread_price AS "threadPrice", upvote_count AS "upvoteCount",
      downvote_count AS "downvoteCount", ${buildEligibleDownvoteCount(new Date())} AS "eligibleDownvoteCount",
      removed_at AS "removedAt"
    FROM list_items JOIN restaurants ON restaurants.id = restaurant_id
    WHERE list_id = ${listId} ORDER BY position, restaurant_id`);
}
