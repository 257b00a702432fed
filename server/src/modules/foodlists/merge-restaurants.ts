import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement } from '../../database/query.js';
import { ListItem } from '../../models/list-item.js';
import { Vote } from '../../models/vote.js';
import { announceListChange } from './list-changes.js';
import { recountListVotes } from './vote-counts.js';

/**
 * Gives a duplicate restaurant's list items and votes to the surviving one. Where a user voted on both, the later vote
 * stays. The caller locks both restaurants first and refreshes their summaries afterwards.
 */
export async function moveListItemsAndVotes(
  duplicateId: string,
  survivorId: string,
  transaction: Transaction,
): Promise<void> {
  const items = await ListItem.findAll({
    where: { restaurantId: duplicateId },
    order: ['listId'],
    transaction,
  });
  await executeStatement(
    sql`UPDATE list_items SET restaurant_id = ${survivorId} WHERE restaurant_id = ${duplicateId}
      AND list_id NOT IN (SELECT list_id FROM list_items WHERE restaurant_id = ${survivorId})`,
    transaction,
  );
  await executeStatement(
    sql`INSERT INTO votes (user_id, list_id, restaurant_id, value, created_at)
      SELECT user_id, list_id, ${survivorId}, value, created_at FROM votes WHERE restaurant_id = ${duplicateId}
      ON CONFLICT (restaurant_id, user_id, list_id) DO UPDATE SET value = EXCLUDED.value, created_at = EXCLUDED.created_at
      WHERE EXCLUDED.created_at > votes.created_at`,
    transaction,
  );
  await ListItem.destroy({ where: { restaurantId: duplicateId }, transaction });
  await Vote.destroy({ where: { restaurantId: duplicateId }, transaction });
  await recountListVotes([survivorId], transaction);
  for (const { listId } of items) {
    await announceListChange(
      listId,
      { haveRestaurantsChanged: false },
      transaction,
    );
  }
}
