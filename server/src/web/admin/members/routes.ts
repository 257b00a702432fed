import type { Transaction } from 'sequelize';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { banUser, unbanUser } from '../../../commands/ban-user.js';
import { deleteAccount } from '../../../commands/delete-account.js';
import { ApiError, createNotFoundError } from '../../../http/api-error.js';
import { User } from '../../../models/user.js';
import { readListQuery, selectPage } from '../paging.js';
import {
  defineForm,
  definePage,
  readIdParameter,
  runAction,
} from '../route.js';

const groupSchema = z.enum(['all', 'banned', 'team']).catch('all');

const GROUP_CONDITIONS = {
  all: empty,
  banned: sql`AND banned_at IS NOT NULL`,
  team: sql`AND role = 'team'`,
};

/** A condition on `users`: part of the username, or a whole email address or WhatsApp number. */
function buildUserSearchCondition(query: string): Sql {
  return sql`(strpos(lower(username), lower(${query.replace(/^@/, '')})) > 0 OR id IN (
    SELECT user_id FROM identities WHERE email = lower(${query}) OR phone = ${query.replace(/[\s().-]/g, '')}))`;
}

async function assertNotOnTeam(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  const { role } = await User.findByPk(userId, {
    transaction,
    rejectOnEmpty: createNotFoundError('user', userId),
  });
  if (role === 'team') {
    throw new ApiError(
      409,
      'member_is_team',
      `User "${userId}" has the team role`,
    );
  }
}

export const memberRoutes = [
  definePage('/members', 'members', async ({ request }) => {
    const { query, page } = readListQuery(request);
    const group = groupSchema.parse(request.query.group);
    return {
      query,
      group,
      page: await selectPage(
        sql`SELECT id, username, role, banned_at AS "bannedAt", created_at AS "createdAt",
            (SELECT name FROM cities WHERE id = city_id) AS "cityName",
            (SELECT min(email) FROM identities WHERE user_id = users.id AND role = 'team') AS "teamEmail"
          FROM users WHERE ${buildUserSearchCondition(query)} ${GROUP_CONDITIONS[group]}
          ORDER BY lower(username)`,
        page,
      ),
    };
  }),

  defineForm('/members/:id/ban', ({ request, actor }) =>
    runAction(actor, async transaction => {
      const userId = readIdParameter(request);
      await assertNotOnTeam(userId, transaction);
      await banUser(userId, transaction);
      return { type: 'member_banned', userId };
    }),
  ),

  defineForm('/members/:id/unban', ({ request, actor }) =>
    runAction(actor, async transaction => {
      const userId = readIdParameter(request);
      await unbanUser(userId, transaction);
      return { type: 'member_unbanned', userId };
    }),
  ),

  // For a user who asks in writing, as a banned one must.
  defineForm('/members/:id/delete', ({ request, actor, dependencies }) =>
    runAction(actor, async transaction => {
      const userId = readIdParameter(request);
      await assertNotOnTeam(userId, transaction);
      await deleteAccount(userId, dependencies.mediaStorage, transaction);
      return { type: 'member_deleted' };
    }),
  ),
];
