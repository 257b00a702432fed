import type { Sql } from 'sql-template-tag';
import { z } from 'zod';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { selectUsersAfter } from './queries.js';
import { presentUserSummary, type UserSummary } from './user-summary.js';

const cursorSchema = z.tuple([z.string().regex(/^[\w.]+$/)]);

/** One page, by username, of the rows of `users` that `query` selects. */
export async function selectUserPage(
  query: Sql,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  const [lastUsername = ''] = decodeCursor(cursorSchema, cursor) ?? [];
  const rows = await selectUsersAfter(query, lastUsername);
  return createPage(rows, presentUserSummary, row => [row.username]);
}
