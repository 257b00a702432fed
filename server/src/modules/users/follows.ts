import { runInTransaction } from '../../database/connection.js';
import type { Viewer } from '../../http/authentication.js';
import {
  createPage,
  decodeOffsetCursor,
  PAGE_SIZE,
  type Page,
} from '../../http/pagination.js';
import { assertProfileVisible } from '../visibility/queries.js';
import {
  deleteUserFollows,
  insertUserFollow,
  listFollowerRows,
} from './follow-queries.js';
import { lockUserPair, lockUsers } from './lock-users.js';
import { presentUserSummary, type UserSummary } from './user-summary.js';

export function followUser(viewer: Viewer, userId: string): Promise<void> {
  return runInTransaction(async transaction => {
    await lockUserPair(viewer, userId, transaction);
    await assertProfileVisible(userId, viewer, transaction);
    await insertUserFollow(viewer.id, userId, transaction);
  });
}

export function unfollowUser(viewer: Viewer, userId: string): Promise<void> {
  return runInTransaction(async transaction => {
    await lockUsers([viewer.id, userId], transaction);
    await deleteUserFollows(
      { followerId: viewer.id, targetId: userId },
      transaction,
    );
  });
}

/** The cursor is an offset, since a sort key would disclose the time of a follow. */
export async function listFollowers(
  userId: string,
  viewer: Viewer | null,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  const offset = decodeOffsetCursor(cursor);
  await assertProfileVisible(userId, viewer);
  const rows = await listFollowerRows(userId, viewer, offset);
  return createPage(rows, presentUserSummary, () => [offset + PAGE_SIZE]);
}
