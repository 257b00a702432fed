import { z } from 'zod';
import { idSchema } from '../../http/validation.js';
import type { ReportTargetType } from '../../models/report.js';
import { clientIdSchema } from '../client-mutations/run-once.js';
import { noteSchema } from '../text/schemas.js';

function defineReportSchema<
  Target extends ReportTargetType,
  const Reason extends string,
>(targetType: Target, reasons: Reason[]) {
  return z.object({
    targetType: z.literal(targetType),
    targetId: idSchema,
    reason: z.enum([...reasons, 'other']),
    note: noteSchema,
    clientId: clientIdSchema.optional(),
  });
}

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
      'wrong_hours',
      'moved',
    ]),
    defineReportSchema('meal', ['false_price', 'offensive_dish_name']).extend({
      priceReportId: idSchema.optional().meta({
        description:
          "The price in question. By default, the newest that is not the reporter's.",
      }),
    }),
  ])
  .meta({
    id: 'NewReport',
    description: "For profile and profile_photo, targetId is the user's id",
  });

export type NewReport = z.output<typeof newReportSchema>;
