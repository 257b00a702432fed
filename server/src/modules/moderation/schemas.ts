import { z } from 'zod';
import { idSchema } from '../../http/validation.js';
import type { ReportTargetType } from '../../models/report.js';

function defineReportSchema<
  Target extends ReportTargetType,
  const Reason extends string,
>(targetType: Target, reasons: Reason[]) {
  return z.object({
    targetType: z.literal(targetType),
    targetId: idSchema,
    reason: z.enum([...reasons, 'other']),
  });
}

/** A report has no free text, so it holds nothing personal once its author's account is deleted. */
export const newReportSchema = z
  .discriminatedUnion('targetType', [
    defineReportSchema('profile', [
      'offensive_username',
      'impersonation',
      'false_prices',
      'spam',
    ]),
    defineReportSchema('profile_photo', ['offensive', 'impersonation', 'spam']),
    defineReportSchema('photo', [
      'offensive',
      'wrong_restaurant',
      'privacy',
      'spam',
    ]),
    defineReportSchema('list', ['offensive', 'misleading', 'spam']),
    defineReportSchema('restaurant', [
      'chain',
      'closed',
      'duplicate',
      'wrong_details',
    ]),
    defineReportSchema('meal', ['false_price', 'offensive_dish_name']),
  ])
  .meta({
    id: 'NewReport',
    description: "For profile and profile_photo, targetId is the user's id",
  });

export type NewReport = z.output<typeof newReportSchema>;
