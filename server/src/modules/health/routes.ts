import sql from 'sql-template-tag';
import { z } from 'zod';
import { selectRows } from '../../database/query.js';
import { defineRoute } from '../../http/route.js';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Answer 200 when the database does',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    async handle() {
      await selectRows(sql`SELECT 1`);
      return { status: 'ok' as const };
    },
  }),
];
