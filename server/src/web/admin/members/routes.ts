import { col, fn, Op, where, type Transaction } from 'sequelize';
import { z } from 'zod';
import { banUser, unbanUser } from '../../../commands/ban-user.js';
import { deleteAccount } from '../../../commands/delete-account.js';
import { ApiError, createNotFoundError } from '../../../http/api-error.js';
import { Identity } from '../../../models/identity.js';
import { PriceReport } from '../../../models/price-report.js';
import { User } from '../../../models/user.js';
import {
  listWhatsAppForms,
  parsePhoneNumber,
} from '../../../modules/phone-numbers/parse-phone-number.js';
import { defineForm } from '../form-guards/define-form.js';
import { SUBJECTS } from '../form-guards/subjects.js';
import { countUpToLimit, findPage, readListQuery } from '../paging.js';
import { listUserReports } from '../prices/read-meals.js';
import { definePage, readIdParameter } from '../route.js';
import { buildContainsCondition, findSearchPage } from '../text-search.js';

const groupSchema = z.enum(['all', 'banned', 'team']).catch('all');

const GROUPS = {
  all: User,
  banned: User.scope('banned'),
  team: User.scope('team'),
};

/** `query` is part of a username, or a whole email address or WhatsApp number. */
async function searchUsers(
  query: string,
  group: keyof typeof GROUPS,
  pageNumber: number,
) {
  const phone = parsePhoneNumber(query);
  const identities = await Identity.findAll({
    where: {
      [Op.or]: {
        email: query.toLowerCase(),
        phone: phone ? listWhatsAppForms(phone.number) : [],
      },
    },
  });
  const username = query.replace(/^@/, '');
  const options = {
    where: {
      [Op.or]: [
        { username: buildContainsCondition(username) },
        { id: identities.map(identity => identity.userId) },
      ],
    },
    include: ['city', { association: 'identities', separate: true }],
    order: [fn('lower', col('username'))],
  };
  const isExact = where(fn('lower', col('username')), username.toLowerCase());
  return query
    ? findSearchPage(
        GROUPS[group],
        options,
        { nameAttribute: 'username', exactCondition: isExact },
        pageNumber,
      )
    : findPage(GROUPS[group], options, pageNumber);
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
  definePage('/members', 'members/search', async ({ request }) => {
    const { query, page } = readListQuery(request);
    const group = groupSchema.parse(request.query.group);
    return {
      query,
      group,
      page: await searchUsers(query, group, page),
    };
  }),

  definePage('/members/:id', 'members/member', async ({ request }) => {
    const userId = readIdParameter(request);
    return {
      user: await User.findByPk(userId, {
        include: 'city',
        rejectOnEmpty: createNotFoundError('user', userId),
      }),
      reportCount: await countUpToLimit(PriceReport, {
        where: { userId },
        order: ['receiptOrder'],
      }),
      page: await listUserReports(userId, readListQuery(request).page),
    };
  }),

  defineForm('/members/:id/ban', SUBJECTS.user, ({ request, runAction }) =>
    runAction(async transaction => {
      const userId = readIdParameter(request);
      await assertNotOnTeam(userId, transaction);
      await banUser(userId, transaction);
      return { type: 'member_banned', userId };
    }),
  ),

  defineForm('/members/:id/unban', SUBJECTS.user, ({ request, runAction }) =>
    runAction(async transaction => {
      const userId = readIdParameter(request);
      await unbanUser(userId, transaction);
      return { type: 'member_unbanned', userId };
    }),
  ),

  // For a deletion requested by email, the only way for a banned user.
  defineForm(
    '/members/:id/delete',
    SUBJECTS.user,
    ({ request, runAction, dependencies }) =>
      runAction(async transaction => {
        const userId = readIdParameter(request);
        await assertNotOnTeam(userId, transaction);
        await deleteAccount(userId, dependencies.mediaStorage, transaction);
        return { type: 'member_deleted', location: '/admin/members' };
      }),
  ),
];
