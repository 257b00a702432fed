import { z } from 'zod';
import { sequelize } from '../../database/connection.js';
import { defineRoute } from '../../http/route.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Respond with 200 when the database is reachable',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    async handle() {
      await sequelize.authenticate();
      return { status: 'ok' as const };
    },
  }),
];
