import type { Transaction } from 'sequelize';
import sql, { empty, type Sql } from 'sql-template-tag';
import { executeStatement, selectRows } from '../../database/query.js';
import type { Viewer } from '../../http/authentication.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import {
  buildNotBannedCondition,
  buildProfileVisibilityCondition,
} from '../visibility/queries.js';
import type { UserSummaryRow } from './user-summary.js';

/** Adds `change` to the `follower_count` of the target of each row of `follows`, unless its follower is banned. */
function buildCountUpdate(follows: Sql, change: 1 | -1): Sql {
  return sql`UPDATE users SET follower_count = follower_count + ${change}::integer
    FROM ${follows} WHERE users.id = target_id AND ${buildNotBannedCondition(sql`follower_id`)}`;
}

/** Idempotent. The caller has locked the follower, as for every change of a `follower_count`. */
export async function insertUserFollow(
  followerId: string,
  targetId: string,
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    sql`WITH inserted AS (
        INSERT INTO follows (follower_id, target_type, target_id, created_at)
        VALUES (${followerId}, 'user', ${targetId}, ${new Date()}) ON CONFLICT DO NOTHING RETURNING *
      ) ${buildCountUpdate(sql`inserted`, 1)}`,
    transaction,
  );
}

/** Deletes the follow of `targetId`, or without it those of all users. */
export async function deleteUserFollows(
  { followerId, targetId }: { followerId: string; targetId?: string },
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    sql`WITH deleted AS (
        DELETE FROM follows WHERE follower_id = ${followerId} AND target_type = 'user'
          ${targetId ? sql`AND target_id = ${targetId}` : empty}
        RETURNING *
      ) ${buildCountUpdate(sql`deleted`, -1)}`,
    transaction,
  );
}

/** Call it with -1 before `bannedAt` changes and with 1 after. It has no effect while the follower is banned. */
export async function adjustFollowerCounts(
  followerId: string,
  change: 1 | -1,
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    buildCountUpdate(
      sql`(SELECT * FROM follows WHERE follower_id = ${followerId} AND target_type = 'user') followed`,
      change,
    ),
    transaction,
  );
}

/** For a query on `users`: the stored count, less the followers whom a block hides from `viewer`. */
export function buildFollowerCount(viewer: Viewer | null): Sql {
  const hiddenIds = viewer
    ? [...new Set([...viewer.blockedUserIds, ...viewer.blockerUserIds])]
    : [];
  // The scalar subquery makes it one primary key lookup for each hidden user.
  return sql`users.follower_count - (
    SELECT count(*)::integer FROM unnest(${hiddenIds}::uuid[]) hidden_id
    WHERE (SELECT ${buildNotBannedCondition(sql`follower_id`)} FROM follows
      WHERE (follower_id, target_type, target_id) = (hidden_id, 'user', users.id)))`;
}

/** One more than a page of a user's followers, newest first. */
export function listFollowerRows(
  userId: string,
  viewer: Viewer | null,
  offset: number,
): Promise<UserSummaryRow[]> {
  return selectRows(sql`
    SELECT id, username, photo_id AS "photoId", food_friend AS "foodFriend"
    FROM follows JOIN users ON users.id = follower_id
    WHERE target_type = 'user' AND target_id = ${userId} AND ${buildProfileVisibilityCondition(viewer)}
    ORDER BY follows.created_at DESC, follower_id DESC LIMIT ${PAGE_SIZE + 1} OFFSET ${offset}`);
}
