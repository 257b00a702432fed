import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { selectRows } from '../../database/query.js';
import {
  createPage,
  decodeCursor,
  PAGE_SIZE,
  type Page,
} from '../../http/pagination.js';
import type { User } from '../../models/user.js';
import { presentUserSummary, type UserSummary } from './user-summary.js';

const cursorSchema = z.tuple([z.string().regex(/^[\w.]+$/)]);

/** One page, by username, of the rows of `users` that `query` selects. */
export async function selectUserPage(
  query: Sql,
  cursor: string | undefined,
): Promise<Page<UserSummary>> {
  const [lastUsername = ''] = decodeCursor(cursorSchema, cursor) ?? [];
  const rows = await selectRows<
    Pick<User, 'id' | 'username' | 'photoId' | 'foodFriend'>
  >(sql`
    SELECT id, username, photo_id AS "photoId", food_friend AS "foodFriend" FROM (${query}) users
    WHERE lower(username) > lower(${lastUsername}) ORDER BY lower(username) LIMIT ${PAGE_SIZE + 1}`);
  return createPage(rows, presentUserSummary, row => [row.username]);
}
