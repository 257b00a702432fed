import express from 'express';
import { z } from 'zod';
import { MAX_DISHES_PER_RESTAURANT } from '../../../domain/limits.js';
import { ApiError, createNotFoundError } from '../../../http/api-error.js';
import { parseInput } from '../../../http/validation.js';
import { MenuDraftImage } from '../../../models/menu-draft-image.js';
import { MenuDraft } from '../../../models/menu-draft.js';
import type { CityResponse } from '../../../modules/cities/city-response.js';
import { getCity } from '../../../modules/cities/get-city.js';
import { getIllustrationKind } from '../../../modules/dish-classifier/index.js';
import { compareDraft } from '../../../modules/menu-drafts/compare-draft.js';
import { MAX_DRAFT_LINES } from '../../../modules/menu-drafts/create-draft.js';
import {
  discardMenuDraft,
  getMenuDraft,
  previewCheapestMeal,
  publishMenuDraft,
  withdrawMenuDraft,
  type DraftDecision,
} from '../../../modules/menu-drafts/review-draft.js';
import { renderPage } from '../../render.js';
import { defineForm } from '../form-guards/define-form.js';
import { SUBJECTS } from '../form-guards/subjects.js';
import { definePage, readIdParameter, type ConsoleRoute } from '../route.js';
import { createViewHelpers } from '../view-helpers.js';
import { describeLine, describeReport, formatDay } from './line-notes.js';
import { locateInQueue } from './queue-position.js';
import { readReviewForm } from './review-form.js';

const FIELDS_PER_LINE = 6;
const parseReviewBody = express.urlencoded({
  limit: '2mb',
  parameterLimit: (MAX_DRAFT_LINES + 1) * FIELDS_PER_LINE,
});

async function loadReview(request: express.Request) {
  const draft = await getMenuDraft(readIdParameter(request));
  const city = await getCity(draft.restaurant?.cityId ?? '');
  const comparison = await compareDraft(draft, city);
  const body =
    request.method === 'POST'
      ? parseInput(z.unknown(), request.body)
      : undefined;
  return { draft, city, comparison, ...readReviewForm(comparison, city, body) };
}

async function loadCard(
  draft: MenuDraft,
  city: CityResponse,
  decision: DraftDecision,
) {
  try {
    const meal = await previewCheapestMeal(draft.id, decision);
    if (!meal)
      return {
        problem: 'Only meals rank in Cheap eats. Tick Meal on a ticked line.',
      };
    return {
      meal,
      restaurantName: draft.restaurant?.name,
      illustration: getIllustrationKind(meal, city.countryCode) ?? 'plate',
      day: formatDay(meal.observedAt, city),
    };
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'dish_limit_reached'))
      throw error;
    return {
      problem: `A restaurant holds up to ${MAX_DISHES_PER_RESTAURANT} dishes. Untick some lines.`,
    };
  }
}

const reviewPage = definePage(
  '/menus/drafts/:id',
  'menus/review',
  async ({ request }) => {
    const review = await loadReview(request);
    const { draft, city, decision } = review;
    const isReviewable =
      draft.status === 'pending' && draft.restaurant?.status === 'active';
    return {
      ...review,
      isReviewable,
      queue: await locateInQueue(draft),
      card: isReviewable && (await loadCard(draft, city, decision)),
      describeLine,
      describeReport,
      formatDay,
    };
  },
);

function describePublication({ publication, restaurant }: MenuDraft): string {
  const count = publication?.createdReportIds.length ?? 0;
  return `Published ${count} ${count === 1 ? 'price' : 'prices'} for ${restaurant?.name}`;
}

const publishForm = defineForm(
  '/menus/drafts/:id/publish',
  SUBJECTS.menuReview,
  async ({ request, runAction }) => {
    const { draft, comparison, rows, decision } = await loadReview(request);
    if (draft.status === 'pending' && rows.some(row => row.error)) {
      throw new ApiError(
        422,
        'invalid_menu_lines',
        'A selected line has an invalid dish or price',
      );
    }
    const isEmpty =
      decision.lines.length +
        decision.goneMealIds.length +
        comparison.unchangedReportIds.size ===
      0;
    if (draft.status === 'pending' && isEmpty) {
      throw new ApiError(422, 'no_line_selected', 'No line is selected');
    }
    await runAction(async transaction => {
      await publishMenuDraft(draft.id, decision, transaction);
      return {
        type: 'menu_published',
        restaurantId: draft.restaurantId,
        detail: `${decision.lines.length} of ${rows.length} lines`,
      };
    });
    return {
      notice: describePublication(await getMenuDraft(draft.id)),
      location: (await locateInQueue(draft)).nextPath,
    };
  },
  reviewPage,
);

export const reviewRoutes: ConsoleRoute[] = [
  reviewPage,
  { ...publishForm, parseBody: parseReviewBody },
  {
    method: 'post',
    path: '/menus/drafts/:id/card',
    parseBody: parseReviewBody,
    async handle({ request, response }) {
      const { draft, city, decision } = await loadReview(request);
      const card = await loadCard(draft, city, decision);
      renderPage(response, 'admin/menus/card', {
        ...createViewHelpers(request.originalUrl),
        card,
        city,
      });
    },
  },
  {
    method: 'get',
    path: '/menus/drafts/:id/images/:index',
    async handle({ request, response }) {
      const index =
        z.coerce.number().int().min(0).max(1000).safeParse(request.params.index)
          .data ?? -1;
      const image = await MenuDraftImage.findOne({
        where: { draftId: readIdParameter(request), index },
      });
      if (!image) throw createNotFoundError('page', request.path);
      response.type('jpeg').send(image.jpeg);
    },
  },
  defineForm(
    '/menus/drafts/:id/discard',
    SUBJECTS.menuDraft,
    async ({ request, runAction }) => {
      const draft = await getMenuDraft(readIdParameter(request));
      await runAction(async transaction => {
        await discardMenuDraft(draft.id, transaction);
        return { type: 'menu_discarded', restaurantId: draft.restaurantId };
      });
      return {
        notice: `Discarded the menu of ${draft.restaurant?.name}`,
        location: (await locateInQueue(draft)).nextPath,
      };
    },
  ),
  defineForm(
    '/menus/drafts/:id/withdraw',
    SUBJECTS.menuDraft,
    ({ request, runAction }) =>
      runAction(async transaction => {
        const { restaurantId } = await withdrawMenuDraft(
          readIdParameter(request),
          transaction,
        );
        return { type: 'menu_withdrawn', restaurantId };
      }),
  ),
];
