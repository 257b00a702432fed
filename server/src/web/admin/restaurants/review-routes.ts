import type { Transaction } from 'sequelize';
import { z } from 'zod';
import { ApiError } from '../../../http/api-error.js';
import { idSchema, parseInput } from '../../../http/validation.js';
import { TeamAction } from '../../../models/team-action.js';
import {
  approveRestaurant,
  removalReasonSchema,
  removeRestaurant,
} from '../../../modules/restaurants/review-restaurant.js';
import type { TeamMember } from '../../../modules/team/console-sessions.js';
import { defineForm, runBatch } from '../form-guards/define-form.js';
import { lockRestaurantVersion, SUBJECTS } from '../form-guards/subjects.js';
import { parseForm } from '../forms.js';
import { CONSOLE_PAGE_SIZE, readListQuery } from '../paging.js';
import { definePage, readIdParameter } from '../route.js';
import { ACTION_TEXTS, REMOVAL_TEXTS } from '../texts.js';
import { listPendingRestaurants } from './queries.js';
import { REVIEW_TEXTS } from './review-texts.js';

const queueQuerySchema = z.object({
  origin: z.enum(['all', 'members', 'imports', 'changes']).catch('all'),
});
const removalSchema = z.object({ reason: removalReasonSchema });
const groupsFormSchema = z.object({
  decision: z.enum(['approved', 'removed']),
  /** One restaurant of each group. One checked checkbox arrives as a string. */
  restaurantIds: z
    .preprocess(
      value => [value ?? []].flat(),
      z.array(idSchema).max(CONSOLE_PAGE_SIZE),
    )
    .default([]),
});

type Decision = z.output<typeof groupsFormSchema>['decision'];

function formatNotice(decision: Decision, count: number) {
  return {
    notice:
      count === 1
        ? ACTION_TEXTS[`restaurant_${decision}`]
        : `${count} restaurants ${decision}`,
  };
}

/** Logs one action for each restaurant that a decision covered. */
async function recordDecision(
  restaurantIds: string[],
  action: { decision: Decision; actor: TeamMember; detail?: string },
  transaction: Transaction,
): Promise<number> {
  await TeamAction.bulkCreate(
    restaurantIds.map(restaurantId => ({
      type: `restaurant_${action.decision}` as const,
      actorId: action.actor.id,
      restaurantId,
      detail: action.detail,
    })),
    { transaction },
  );
  return restaurantIds.length;
}

export async function approveAndRecord(
  restaurantId: string,
  actor: TeamMember,
  transaction: Transaction,
) {
  const ids = await approveRestaurant(restaurantId, transaction);
  await recordDecision(ids, { decision: 'approved', actor }, transaction);
  return formatNotice('approved', ids.length);
}

/** Returns the number of restaurants decided. */
async function decideGroup(
  restaurantId: string,
  decision: Decision,
  actor: TeamMember,
  transaction: Transaction,
): Promise<number> {
  return decision === 'approved'
    ? recordDecision(
        await approveRestaurant(restaurantId, transaction, {
          isWholeGroup: true,
        }),
        { decision, actor },
        transaction,
      )
    : recordDecision(
        await removeRestaurant(restaurantId, 'chain', transaction),
        { decision, actor, detail: REMOVAL_TEXTS.chain },
        transaction,
      );
}

export const reviewRoutes = [
  definePage(
    '/pending-restaurants',
    'restaurants/pending',
    async ({ request }) => {
      const { origin } = parseInput(queueQuerySchema, request.query);
      return {
        ...REVIEW_TEXTS,
        origin,
        page: await listPendingRestaurants(origin, readListQuery(request).page),
      };
    },
  ),

  defineForm(
    '/pending-restaurants/groups',
    null,
    async ({ request, actor }) => {
      const { decision, restaurantIds } = parseForm(groupsFormSchema, request);
      if (restaurantIds.length === 0) {
        throw new ApiError(
          422,
          'no_restaurant_selected',
          'restaurantIds is empty',
        );
      }
      const { results, errors } = await runBatch(
        request,
        restaurantIds,
        lockRestaurantVersion,
        (id, transaction) => decideGroup(id, decision, actor, transaction),
      );
      if (errors[0] && results.length === 0) throw errors[0];
      const { notice } = formatNotice(
        decision,
        results.reduce((total, count) => total + count),
      );
      return {
        notice:
          errors.length > 0
            ? `${notice}; ${errors.length} changed after you opened the page`
            : notice,
      };
    },
  ),

  defineForm(
    '/restaurants/:id/approve',
    SUBJECTS.restaurant,
    ({ request, actor, runChecked }) =>
      runChecked(transaction =>
        approveAndRecord(readIdParameter(request), actor, transaction),
      ),
  ),

  defineForm(
    '/restaurants/:id/remove',
    SUBJECTS.restaurant,
    ({ request, actor, runChecked }) =>
      runChecked(async transaction => {
        const restaurantId = readIdParameter(request);
        const { reason } = parseForm(removalSchema, request);
        const ids = await removeRestaurant(restaurantId, reason, transaction);
        const detail = REMOVAL_TEXTS[reason];
        await recordDecision(
          ids,
          { decision: 'removed', actor, detail },
          transaction,
        );
        return formatNotice('removed', ids.length);
      }),
  ),
];
