import { runInTransaction } from '../../database/connection.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import type { Page } from '../../http/pagination.js';
import { Block } from '../../models/block.js';
import { PriceReport } from '../../models/price-report.js';
import { deleteUserFollows } from '../users/follow-queries.js';
import { lockUserPair } from '../users/lock-users.js';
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
    await deleteUserFollows(
      { followerId: viewer.id, targetId: userId },
      transaction,
    );
    await deleteUserFollows(
      { followerId: userId, targetId: viewer.id },
      transaction,
    );
  });
}

/** For an author who blocked `viewer` first, and whose id `viewer` is therefore not given. */
export async function blockPriceReportAuthor(
  viewer: Viewer,
  priceReportId: string,
): Promise<void> {
  const report = await PriceReport.findByPk(priceReportId);
  if (!report?.userId) {
    throw createNotFoundError('price_report', priceReportId);
  }
  await blockUser(viewer, report.userId);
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
