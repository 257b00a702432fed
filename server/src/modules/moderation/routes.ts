import { z } from 'zod';
import {
  cursorParameterSchema,
  definePageSchema,
} from '../../http/pagination.js';
import { defineRateLimit } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { userSummarySchema } from '../users/user-summary.js';
import {
  blockPriceReportAuthor,
  blockUser,
  listBlockedUsers,
  unblockUser,
} from './blocks.js';
import { createReport } from './reports.js';
import { newReportSchema } from './schemas.js';

const blockRateLimit = defineRateLimit({
  name: 'blocks',
  points: 100,
  durationSeconds: 3600,
});
const reportRateLimit = defineRateLimit({
  name: 'reports',
  points: 30,
  durationSeconds: 3600,
});

export const moderationRoutes = [
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary: 'Reports a profile, photo, list, restaurant or price to the team',
    access: 'user',
    rateLimit: reportRateLimit,
    body: newReportSchema,
    handle: ({ viewer, body }) => createReport(viewer.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/blocks',
    operationId: 'listBlockedUsers',
    summary: 'The users whom the viewer has blocked, by username',
    access: 'user',
    query: z.object({ cursor: cursorParameterSchema }),
    response: definePageSchema(userSummarySchema),
    handle: ({ viewer, query }) => listBlockedUsers(viewer, query.cursor),
  }),
  defineRoute({
    method: 'put',
    path: '/users/{id}/block',
    operationId: 'blockUser',
    summary: 'Blocks a user and ends follows both ways',
    access: 'user',
    rateLimit: blockRateLimit,
    params: idParamsSchema,
    handle: ({ viewer, params }) => blockUser(viewer, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/price-reports/{id}/author-block',
    operationId: 'blockPriceReportAuthor',
    summary: 'Blocks the unnamed author of a report that has canBlockAuthor',
    access: 'user',
    rateLimit: blockRateLimit,
    params: idParamsSchema,
    handle: ({ viewer, params }) => blockPriceReportAuthor(viewer, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/users/{id}/block',
    operationId: 'unblockUser',
    summary: 'Unblocks a user',
    access: 'user',
    params: idParamsSchema,
    handle: ({ viewer, params }) => unblockUser(viewer, params.id),
  }),
];
