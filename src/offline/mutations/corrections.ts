import { createReport, type NewReport } from '../../api/moderation';
import { createMealCorrection } from '../../api/prices';
import type { Payload } from '../queueTypes';
import { getClientTimes } from './clientTimes';
import type { MutationHandler } from './types';

export const mealCorrectionHandler: MutationHandler<Payload<'mealCorrection'>> =
  {
    changes: ['prices'],
    async send({ mealId, type, newDishName, note, priceReportId }, context) {
      const correction = await createMealCorrection(mealId, {
        ...getClientTimes(context),
        clientId: context.clientId,
        type,
        dishName: newDishName,
        note,
        priceReportId,
      });
      return { result: { correction } };
    },
  };

export const reportHandler: MutationHandler<Payload<'report'>> = {
  changes: [],
  async send({ targetType, targetId, reason, note }, { clientId }) {
    await createReport({
      clientId,
      targetType,
      targetId,
      reason,
      note,
    } as NewReport);
    return {};
  },
};
