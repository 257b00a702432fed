import type { Transaction } from 'sequelize';
import { idSchema } from '../../../http/validation.js';
import { Report } from '../../../models/report.js';
import { removalReasonSchema } from '../../../modules/restaurants/review-restaurant.js';
import { defineForm } from '../form-guards/define-form.js';
import { SUBJECTS } from '../form-guards/subjects.js';
import { parseForm } from '../forms.js';
import { readListQuery } from '../paging.js';
import { definePage } from '../route.js';
import { formatKey } from '../view-helpers.js';
import {
  listReportedTargets,
  reportTargetSchema,
  type ReportTargetKey,
} from './queries.js';
import { removeTarget } from './remove-target.js';

const removalSchema = reportTargetSchema.extend({
  photoId: idSchema.optional(),
  reason: removalReasonSchema.default('other'),
});

/** Returns the reasons of the reports that were open. */
async function closeReports(
  { targetType, targetId }: ReportTargetKey,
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

  defineForm(
    '/reports/close',
    SUBJECTS.reportedTarget,
    ({ request, runAction }) =>
      runAction(async transaction => {
        const target = parseForm(reportTargetSchema, request);
        const reasons = await closeReports(target, transaction);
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

  defineForm(
    '/reports/remove-target',
    SUBJECTS.reportedTarget,
    ({ request, runAction, dependencies }) =>
      runAction(async transaction => {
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
