import { runInTransaction } from '../../database/connection.js';
import type { Viewer } from '../../http/authentication.js';
import type { Page } from '../../http/pagination.js';
import { Block } from '../../models/block.js';
import { Follow } from '../../models/follow.js';
import { lockUserPair } from '../users/lock-user-pair.js';
import { buildBlockedUsersQuery } from '../users/queries.js';
import { selectUserPage } from '../users/user-page.js';
import type { UserSummary } from '../users/user-summary.js';

/** Blocks a user and ends the follows in both directions. */
export function blockUser(viewer: Viewer, userId: string): Promise<void> {
  return runInTransaction(async transaction => {
    await lockUserPair(viewer, userId, transaction);
    await Block.upsert(
      { blockerId: viewer.id, blockedId: userId },
      { transaction },
    );
    const pair = [viewer.id, userId];
    await Follow.destroy({
      where: { targetType: 'user', followerId: pair, targetId: pair },
      transaction,
    });
  });
}

export async function unblockUser(
  viewer: Viewer,
  userId: string,
): Promise<void> {
  await Block.destroy({ where: { blockerId: viewer.id, blockedId: userId } });
}

export function listBlockedUsers(
  viewer: Viewer,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  return selectUserPage(buildBlockedUsersQuery(viewer), cursor);
}
