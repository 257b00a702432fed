import type { Transaction } from 'sequelize';
import { z } from 'zod';
import { createNotFoundError } from '../../../http/api-error.js';
import { idSchema } from '../../../http/validation.js';
import { Report, REPORT_TARGET_TYPES } from '../../../models/report.js';
import { removalReasonSchema } from '../../../modules/restaurants/review-restaurant.js';
import { parseForm } from '../forms.js';
import { readListQuery } from '../paging.js';
import { defineForm, definePage, runAction } from '../route.js';
import { formatKey } from '../view-helpers.js';
import { listReportedTargets } from './queries.js';
import { removeTarget } from './remove-target.js';

const targetSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: idSchema,
});
const removalSchema = targetSchema.extend({
  photoId: idSchema.optional(),
  reason: removalReasonSchema.default('other'),
});

/** Returns the reasons of the reports that were open. */
async function closeReports(
  { targetType, targetId }: z.output<typeof targetSchema>,
  transaction: Transaction,
): Promise<string[]> {
  const [, reports] = await Report.scope('open').update(
    { status: 'closed' },
    {
      where: { targetType, targetId },
      returning: true,
      transaction,
    },
  );
  return [...new Set(reports.map(report => report.reason))];
}

export const reportRoutes = [
  definePage('/reports', 'reports', async ({ request }) => ({
    page: await listReportedTargets(readListQuery(request).page),
  })),

  defineForm('/reports/close', ({ request, actor }) =>
    runAction(actor, async transaction => {
      const target = parseForm(targetSchema, request);
      const reasons = await closeReports(target, transaction);
      if (reasons.length === 0) {
        throw createNotFoundError('report_target', target.targetId);
      }
      const { targetType, targetId } = target;
      return {
        type: 'reports_closed',
        userId: targetType.startsWith('profile') ? targetId : null,
        restaurantId: targetType === 'restaurant' ? targetId : null,
        listId: targetType === 'list' ? targetId : null,
        detail: `${formatKey(targetType)}: ${reasons.map(formatKey).join(', ')}`,
      };
    }),
  ),

  defineForm('/reports/remove-target', ({ request, actor, dependencies }) =>
    runAction(actor, async transaction => {
      const removal = parseForm(removalSchema, request);
      const entry = await removeTarget(
        removal,
        dependencies.mediaStorage,
        transaction,
      );
      await closeReports(removal, transaction);
      return entry;
    }),
  ),
];
