import { runInTransaction } from '../../database/connection.js';
import type { Viewer } from '../../http/authentication.js';
import { Follow } from '../../models/follow.js';
import { assertProfileVisible } from '../visibility/queries.js';
import { lockUserPair } from './lock-user-pair.js';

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
