import { col, fn, where } from 'sequelize';
import { z } from 'zod';
import { defineRoute } from '../src/http/route.js';
import { User } from '../src/models/user.js';
import { createSession } from '../src/modules/auth/sessions.js';
import { getDateDaysAgo } from '../src/time.js';

const DEFAULT_ACCOUNT_AGE_DAYS = 30;

export const testLoginRoute = defineRoute({
  method: 'post',
  path: '/dev/sessions',
  operationId: 'createTestSession',
  summary: 'Sign in as any user, who is created if absent',
  access: 'public',
  body: z.object({
    username: z.string().min(3).max(20),
    accountAgeDays: z.number().min(0).max(10_000).optional(),
  }),
  response: z.object({ token: z.string() }),
  async handle({ body: { username, accountAgeDays } }) {
    const createdAt = getDateDaysAgo(
      accountAgeDays ?? DEFAULT_ACCOUNT_AGE_DAYS,
    );
    await User.bulkCreate([{ username, createdAt }], {
      ignoreDuplicates: true,
    });
    const user = await User.findOne({
      where: where(fn('lower', col('username')), fn('lower', username)),
      rejectOnEmpty: true,
    });
    return { token: await createSession(user.id) };
  },
});
