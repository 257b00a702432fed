import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement } from '../../database/query.js';
import { createNotFoundError } from '../../http/api-error.js';
import { Follow } from '../../models/follow.js';

/** Idempotent. */
export async function followFoodlist(
  userId: string,
  listId: string,
): Promise<void> {
  const lists = await executeStatement(sql`
    WITH list AS (
      SELECT foodlists.id FROM foodlists, users
      WHERE foodlists.id = ${listId} AND published_at IS NOT NULL AND users.id = ${userId} FOR KEY SHARE OF users
    ), inserted AS (
      INSERT INTO follows (follower_id, target_type, target_id, created_at)
      SELECT ${userId}, 'list', list.id, ${new Date()} FROM list
      ON CONFLICT DO NOTHING RETURNING target_id
    ), counted AS (
      UPDATE foodlists SET follower_count = follower_count + 1 FROM inserted WHERE id = target_id
    )
    SELECT id FROM list`);
  if (lists.length === 0) {
    throw createNotFoundError('foodlist', listId);
  }
}

export async function unfollowFoodlists(
  userId: string,
  listIds: string[],
  transaction?: Transaction,
): Promise<void> {
  await executeStatement(
    sql`WITH deleted AS (
        DELETE FROM follows WHERE follower_id = ${userId} AND target_type = 'list' AND target_id = ANY(${listIds}::uuid[])
        RETURNING target_id
      )
      UPDATE foodlists SET follower_count = follower_count - 1 FROM deleted WHERE id = target_id`,
    transaction,
  );
}

export async function unfollowAllFoodlists(
  userId: string,
  transaction: Transaction,
): Promise<void> {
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
