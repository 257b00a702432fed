import type { Transaction } from 'sequelize';
import sql, { type Sql } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';

/** An array for `ANY`. The subquery hides its length from the planner, which would otherwise plan every execution anew. */
export function buildBlockedUserIds(viewer: Viewer): Sql {
  return sql`(SELECT ${viewer.blockedUserIds}::uuid[])::uuid[]`;
}

/** A condition on `restaurants`: a pending restaurant exists only for its author. A removed one keeps its page. */
export function buildRestaurantVisibilityCondition(userId: string | null): Sql {
  return sql`(restaurants.status <> 'pending' OR restaurants.created_by = ${userId}) IS TRUE`;
}

/** A condition on `meals`: one that is only Spotted by a user whom `viewer` has blocked is hidden. */
export function buildMealVisibilityCondition(viewer: Viewer | null): Sql {
  return viewer?.blockedUserIds.length
    ? sql`(meals.spotted_by = ANY(${buildBlockedUserIds(viewer)})) IS NOT TRUE`
    : sql`true`;
}

/** A condition on `photos`: an unapproved photo is visible only to its author, and a blocked user's is hidden. */
export function buildPhotoVisibilityCondition(viewer: Viewer | null): Sql {
  return viewer
    ? sql`(photos.status = 'approved' OR photos.user_id = ${viewer.id})
        AND photos.user_id <> ALL(${buildBlockedUserIds(viewer)})`
    : sql`photos.status = 'approved'`;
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
