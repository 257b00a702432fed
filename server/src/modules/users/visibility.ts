import type { Transaction } from 'sequelize';
import sql, { type Sql } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../auth/sessions.js';

/** A condition on `users`. A ban hides a profile from everyone, and a block hides each side's from the other. */
export function isProfileVisible(viewer: Viewer | null): Sql {
  const viewerId = viewer?.id ?? null;
  return sql`users.banned_at IS NULL AND NOT EXISTS (
    SELECT FROM blocks
    WHERE (blocker_id = ${viewerId} AND blocked_id = users.id) OR (blocker_id = users.id AND blocked_id = ${viewerId}))`;
}

export async function assertProfileVisible(
  userId: string,
  viewer: Viewer | null,
  transaction?: Transaction,
): Promise<void> {
  const rows = await selectRows(
    sql`SELECT 1 FROM users WHERE id = ${userId} AND ${isProfileVisible(viewer)}`,
    transaction,
  );
  if (rows.length === 0) {
    throw createNotFoundError('user', userId);
  }
}
