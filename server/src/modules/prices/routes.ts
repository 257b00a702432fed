import assert from 'node:assert';
import { z } from 'zod';
import { runInTransaction } from '../../database/connection.js';
import {
  cursorParameterSchema,
  definePageSchema,
} from '../../http/pagination.js';
import { defineRateLimit } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { createPriceReports } from './create-price-reports.js';
import { deletePriceReport } from '../../commands/delete-price-report.js';
import { MAX_MENU_LINES } from '../../domain/limits.js';
import { createMealCorrection } from './create-meal-correction.js';
import { listOwnPriceReports } from './list-own-price-reports.js';
import { getPriceHistory } from './read-meals.js';
import {
  mealCorrectionResultSchema,
  newMealCorrectionSchema,
  menuLinesBodySchema,
  menuLinesResultSchema,
  ownPriceReportSchema,
  priceHistorySchema,
  priceReportBodySchema,
  priceReportResultSchema,
} from './schemas.js';

export const priceRateLimit = defineRateLimit({
  name: 'prices',
  points: 3 * MAX_MENU_LINES,
  durationSeconds: 3600,
});

export const priceRoutes = [
  defineRoute({
    method: 'post',
    path: '/price-reports',
    operationId: 'createPriceReport',
    summary:
      'Report the price of a dish. A repeated clientId returns the first result.',
    access: 'user',
    rateLimit: priceRateLimit,
    body: priceReportBodySchema,
    response: priceReportResultSchema,
    status: 201,
    async handle({ viewer, body }) {
      const { clientId, restaurantId, observedAt, sentAt, ...line } = body;
      const [result] = await createPriceReports(viewer, {
        clientId,
        restaurantId,
        observedAt,
        sentAt,
        source: 'user',
        lines: [line],
      });
      assert(result);
      return result;
    },
  }),
  defineRoute({
    method: 'post',
    path: '/price-reports/batch',
    operationId: 'createMenuPriceReports',
    summary: 'Save the reviewed lines of a menu scan, all or none',
    access: 'user',
    body: menuLinesBodySchema,
    response: menuLinesResultSchema,
    status: 201,
    async handle({ viewer, body }) {
      const items = await priceRateLimit.consumeOnSuccess(
        viewer.id,
        body.lines.length,
        () => createPriceReports(viewer, { ...body, source: 'menu_scan' }),
      );
      return {
        items,
        heatEarned: items.reduce((total, item) => total + item.heatEarned, 0),
      };
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/price-reports/{id}',
    operationId: 'deletePriceReport',
    summary: "Remove one of the user's own reports, with its choices and photo",
    access: 'user',
    params: idParamsSchema,
    async handle({ viewer, params, dependencies }) {
      const where = { id: params.id, userId: viewer.id };
      await runInTransaction(transaction =>
        deletePriceReport(where, dependencies.mediaStorage, transaction),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me/price-reports',
    operationId: 'listOwnPriceReports',
    summary: "List the user's reports, newest first",
    access: 'user',
    query: z.object({ cursor: cursorParameterSchema }),
    response: definePageSchema(ownPriceReportSchema),
    handle: ({ viewer, query }) => listOwnPriceReports(viewer, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/meals/{id}',
    operationId: 'getPriceHistory',
    summary: 'Get a meal with the reports behind its label',
    access: 'public',
    params: idParamsSchema,
    response: priceHistorySchema,
    handle: ({ viewer, params }) => getPriceHistory(params.id, viewer),
  }),
  defineRoute({
    method: 'post',
    path: '/meals/{id}/corrections',
    operationId: 'createMealCorrection',
    summary:
      'Correct a dish other than by its price. A repeated clientId stores nothing more.',
    access: 'user',
    rateLimit: defineRateLimit({
      name: 'corrections',
      points: 100,
      durationSeconds: 3600,
    }),
    params: idParamsSchema,
    body: newMealCorrectionSchema,
    response: mealCorrectionResultSchema,
    status: 201,
    handle: ({ viewer, params, body }) =>
      createMealCorrection(viewer, params.id, body),
  }),
];
