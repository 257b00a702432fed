import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement } from '../../database/query.js';
import { Vote, type VoteValue } from '../../models/vote.js';
import type { ItemKey, VoteCounts } from '../foodlists/vote-queries.js';

/** `savedValue` is null if the stored vote is newer than `createdAt`, or if the list does not exist. */
export async function upsertVote(
  {
    userId,
    listId,
    restaurantId,
    value,
    createdAt,
  }: Pick<Vote, 'userId' | 'listId' | 'restaurantId' | 'value' | 'createdAt'>,
  transaction: Transaction,
): Promise<
  { previousValue: VoteValue | null; savedValue: VoteValue | null } | undefined
> {
  const [row] = await executeStatement<{
    previousValue: VoteValue | null;
    savedValue: VoteValue | null;
  }>(
    sql`WITH saved AS (
        INSERT INTO votes (user_id, list_id, restaurant_id, value, created_at)
        SELECT ${userId}, ${listId}, ${restaurantId}, ${value}, ${createdAt}
        WHERE ${listId}::uuid IS NULL OR EXISTS (SELECT FROM foodlists WHERE id = ${listId})
        ON CONFLICT (restaurant_id, user_id, list_id) DO UPDATE SET value = EXCLUDED.value, created_at = EXCLUDED.created_at
        WHERE EXCLUDED.created_at >= votes.created_at RETURNING value
      )
      SELECT (SELECT value FROM saved) AS "savedValue", (
        SELECT value FROM votes
        WHERE restaurant_id = ${restaurantId} AND user_id = ${userId} AND list_id IS NOT DISTINCT FROM ${listId}
      ) AS "previousValue"`,
    transaction,
  );
  return row;
}

/** Returns the new counts, or undefined if the item is not on a published list. */
export async function incrementVoteCounts(
  { listId, restaurantId }: ItemKey,
  increments: VoteCounts,
  transaction: Transaction,
): Promise<VoteCounts | undefined> {
  const [row] = await executeStatement<VoteCounts>(
    sql`UPDATE list_items
      SET upvote_count = upvote_count + ${increments.upvoteCount}, downvote_count = downvote_count + ${increments.downvoteCount}
      FROM foodlists
      WHERE list_id = ${listId} AND restaurant_id = ${restaurantId} AND removed_at IS NULL
        AND foodlists.id = list_id AND published_at IS NOT NULL
      RETURNING upvote_count AS "upvoteCount", downvote_count AS "downvoteCount"`,
    transaction,
  );
  return row;
}
