import type { Transaction } from 'sequelize';
import { z } from 'zod';
import { createNotFoundError } from '../../../http/api-error.js';
import { MealCorrection } from '../../../models/meal-correction.js';
import {
  applyCorrection,
  dismissCorrection,
} from '../../../modules/prices/team-corrections.js';
import { defineForm } from '../form-guards/define-form.js';
import { SUBJECTS } from '../form-guards/subjects.js';
import { readListQuery } from '../paging.js';
import { definePage, readIdParameter } from '../route.js';
import { describeCorrection } from '../texts.js';
import { listMealGroup, listWaitingCorrections } from './read-meals.js';

const groupSchema = z
  .enum(['held_back', 'suggestions', 'needs_check', 'newest', 'oldest'])
  .optional()
  .catch(undefined);

type Group = NonNullable<z.output<typeof groupSchema>>;

const WAITING_GROUPS: Group[] = ['held_back', 'suggestions', 'needs_check'];

async function loadGroup(name: Group, pageNumber: number) {
  const page =
    name === 'suggestions'
      ? await listWaitingCorrections(pageNumber)
      : await listMealGroup(name, pageNumber);
  return { name, page };
}

function defineDecision(
  path: string,
  type: 'correction_applied' | 'correction_dismissed',
  decide: (
    correction: MealCorrection,
    transaction: Transaction,
  ) => Promise<void>,
) {
  return defineForm(path, SUBJECTS.correctedMeal, ({ request, runAction }) =>
    runAction(async transaction => {
      const id = readIdParameter(request);
      const correction = await MealCorrection.findOne({
        where: { id, isWaiting: true },
        include: 'meal',
        transaction,
        rejectOnEmpty: createNotFoundError('correction', id),
      });
      await decide(correction, transaction);
      return {
        type,
        userId: correction.userId,
        restaurantId: correction.meal?.restaurantId,
        detail: `${correction.dishName}: ${describeCorrection(correction)}`,
      };
    }),
  );
}

/** Prices to check. With no `group`, it shows the head of each list that waits for the team. */
export const priceReviewRoutes = [
  definePage('/prices', 'prices/review', async ({ request }) => {
    const group = groupSchema.parse(request.query.group);
    const lists = await Promise.all(
      group
        ? [loadGroup(group, readListQuery(request).page)]
        : WAITING_GROUPS.map(name => loadGroup(name, 1)),
    );
    return { group, lists, page: group && lists[0]?.page };
  }),
  defineDecision(
    '/corrections/:id/apply',
    'correction_applied',
    applyCorrection,
  ),
  defineDecision(
    '/corrections/:id/dismiss',
    'correction_dismissed',
    dismissCorrection,
  ),
];
