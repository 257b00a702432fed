import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { ApiError, createNotFoundError } from '../../../http/api-error.js';
import { User } from '../../../models/user.js';
import { banUser, unbanUser } from '../../../modules/users/members.js';
import { readListQuery, selectPage } from '../paging.js';
import {
  defineForm,
  definePage,
  readIdParameter,
  recordAction,
} from '../route.js';

const groupSchema = z.enum(['all', 'banned', 'team']).catch('all');

const GROUP_CONDITIONS = {
  all: empty,
  banned: sql`AND banned_at IS NOT NULL`,
  team: sql`AND role = 'team'`,
};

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
          FROM users WHERE strpos(lower(username), lower(${query.replace(/^@/, '')})) > 0 ${GROUP_CONDITIONS[group]}
          ORDER BY lower(username)`,
        page,
      ),
    };
  }),

  defineForm('/members/:id/ban', async ({ request, actor }) => {
    const memberId = readIdParameter(request);
    const { role } = await User.findByPk(memberId, {
      rejectOnEmpty: createNotFoundError('user', memberId),
    });
    if (role === 'team') {
      throw new ApiError(
        409,
        'member_is_team',
        `User "${memberId}" has the team role`,
      );
    }
    await banUser(memberId);
    return recordAction(actor, { type: 'member_banned', memberId });
  }),

  defineForm('/members/:id/unban', async ({ request, actor }) => {
    const memberId = readIdParameter(request);
    await unbanUser(memberId);
    return recordAction(actor, { type: 'member_unbanned', memberId });
  }),
];
