import type { Transaction } from 'sequelize';
import sql, { type Sql } from 'sql-template-tag';
import { hideFromPlanner } from '../../database/planner-workarounds.js';
import { selectRows } from '../../database/query.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';

/** An array for `ANY`, `ALL` or `<@`. Without the outer cast, `ANY` would take the subquery as a set of rows. */
export function buildBlockedUserIds(viewer: Viewer): Sql {
  return sql`${hideFromPlanner(sql`${viewer.blockedUserIds}::uuid[]`)}::uuid[]`;
}

/** A condition on `restaurants`: a pending or rejected one exists only for its author. One that was listed keeps its page. */
export function buildRestaurantVisibilityCondition(userId: string | null): Sql {
  return sql`((restaurants.status <> 'pending' AND NOT restaurants.is_rejected) OR restaurants.created_by = ${userId}) IS TRUE`;
}

/** A condition on a user id column. A ban withdraws everything that the user contributed, until it is lifted. */
export function buildNotBannedCondition(userIdColumn: Sql): Sql {
  return sql`NOT EXISTS (SELECT FROM users banned WHERE banned.id = ${userIdColumn} AND banned.banned_at IS NOT NULL)`;
}

/** A condition on `meals`: besides the hidden ones, a meal is hidden if `viewer` has blocked all who reported it. */
export function buildMealVisibilityCondition(viewer: Viewer | null): Sql {
  return viewer?.blockedUserIds.length
    ? sql`NOT meals.is_hidden AND (meals.reporter_ids <@ ${buildBlockedUserIds(viewer)}) IS NOT TRUE`
    : sql`NOT meals.is_hidden`;
}

/** A condition on `photos`: an unapproved photo is visible only to its author, and a blocked or banned user's is hidden. */
export function buildPhotoVisibilityCondition(viewer: Viewer | null): Sql {
  const notBannedCondition = buildNotBannedCondition(sql`photos.user_id`);
  return viewer
    ? sql`(photos.status = 'approved' OR photos.user_id = ${viewer.id}) AND ${notBannedCondition}
        AND photos.user_id <> ALL(${buildBlockedUserIds(viewer)})`
    : sql`photos.status = 'approved' AND ${notBannedCondition}`;
}

/** A condition on `users`. A ban hides a profile from everyone, and a block hides each side's from the other. */
export function buildProfileVisibilityCondition(viewer: Viewer | null): Sql {
  const viewerId = viewer?.id ?? null;
  return sql`users.banned_at IS NULL AND NOT EXISTS (
    SELECT FROM blocks
    WHERE (blocker_id = ${viewerId} AND blocked_id = users.id) OR (blocker_id = users.id AND blocked_id = ${viewerId}))`;
}

export async function isPhotoVisible(
  photoId: string,
  viewer: Viewer | null,
): Promise<boolean> {
  const rows = await selectRows(
    sql`SELECT FROM photos WHERE id = ${photoId} AND ${buildPhotoVisibilityCondition(viewer)}`,
  );
  return rows.length > 0;
}

export async function assertProfileVisible(
  userId: string,
  viewer: Viewer | null,
  transaction?: Transaction,
): Promise<void> {
  const rows = await selectRows(
    sql`SELECT 1 FROM users WHERE id = ${userId} AND ${buildProfileVisibilityCondition(viewer)}`,
    transaction,
  );
  if (rows.length === 0) {
    throw createNotFoundError('user', userId);
  }
}
