import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement } from '../../database/query.js';

/** Recomputes the vote counts of the restaurants' items on every list. `transaction` has locked the restaurants. */
export async function recountListVotes(
  restaurantIds: string[],
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    sql`UPDATE list_items SET (upvote_count, downvote_count) = (
        SELECT count(*) FILTER (WHERE value = 1), count(*) FILTER (WHERE value = -1) FROM votes
        WHERE restaurant_id = list_items.restaurant_id AND list_id = list_items.list_id
      ) WHERE restaurant_id = ANY(${restaurantIds}::uuid[])`,
    transaction,
  );
}
