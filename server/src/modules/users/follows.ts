import sql, { type Sql } from 'sql-template-tag';
import { runInTransaction } from '../../database/connection.js';
import type { Viewer } from '../../http/authentication.js';
import { Follow } from '../../models/follow.js';
import {
  assertProfileVisible,
  buildProfileVisibilityCondition,
} from '../visibility/queries.js';
import { lockUserPair } from './lock-user-pair.js';

export function buildFollowersQuery(
  userId: string,
  viewer: Viewer | null,
): Sql {
  return sql`SELECT users.* FROM follows JOIN users ON users.id = follows.follower_id
    WHERE target_type = 'user' AND target_id = ${userId} AND ${buildProfileVisibilityCondition(viewer)}`;
}

export function buildFollowedUsersQuery(
  userId: string,
  viewer: Viewer | null,
): Sql {
  return sql`SELECT users.* FROM follows JOIN users ON users.id = follows.target_id
    WHERE target_type = 'user' AND follower_id = ${userId} AND ${buildProfileVisibilityCondition(viewer)}`;
}

export function followUser(viewer: Viewer, userId: string): Promise<void> {
  return runInTransaction(async transaction => {
    await lockUserPair(viewer, userId, transaction);
    await assertProfileVisible(userId, viewer, transaction);
    await Follow.upsert(
      { followerId: viewer.id, targetType: 'user', targetId: userId },
      { transaction },
    );
  });
}

export async function unfollowUser(
  viewer: Viewer,
  userId: string,
): Promise<void> {
  await Follow.destroy({
    where: { followerId: viewer.id, targetType: 'user', targetId: userId },
  });
}
