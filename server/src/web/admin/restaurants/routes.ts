import { z } from 'zod';
import { mergeRestaurants } from '../../../commands/merge-restaurants.js';
import { runInTransaction } from '../../../database/connection.js';
import { idSchema, parseInput } from '../../../http/validation.js';
import { CATEGORIES, RESTAURANT_STATUSES } from '../../../models/restaurant.js';
import { cityIdSchema } from '../../../modules/cities/city-response.js';
import { listDailyHours } from '../../../modules/opening-hours/opening-status.js';
import {
  approveRestaurant,
  editRestaurant,
  removalReasonSchema,
  removeRestaurant,
} from '../../../modules/restaurants/review-restaurant.js';
import { allowBlank, parseForm } from '../forms.js';
import { readListQuery } from '../paging.js';
import {
  defineForm,
  definePage,
  readIdParameter,
  recordAction,
  runAction,
} from '../route.js';
import { REMOVAL_TEXTS } from '../texts.js';
import { formatKey } from '../view-helpers.js';
import { defineDetailsFormSchema } from './details-form.js';
import { getReviewHints, listPendingRestaurants } from './queries.js';
import {
  getRestaurantAndCity,
  listCityOptions,
  searchRestaurants,
} from './read-restaurants.js';

const CATEGORY_OPTIONS = CATEGORIES.map(category => [
  category,
  formatKey(category),
]);

const filtersSchema = z.object({
  cityId: allowBlank(cityIdSchema).optional(),
  status: allowBlank(z.enum(RESTAURANT_STATUSES)).optional(),
});
const originSchema = z.enum(['all', 'members', 'imports']).catch('all');
const intentSchema = z.object({
  intent: z.enum(['save', 'approve']).default('save'),
});
const removalSchema = z.object({
  reason: removalReasonSchema,
});
const mergeSchema = z.object({ survivorId: idSchema });

const detailsPage = definePage(
  '/restaurants/:id',
  'restaurants/details',
  async ({ request }) => {
    const { restaurant, city } = await getRestaurantAndCity(
      readIdParameter(request),
    );
    return {
      restaurant,
      city,
      hints: await getReviewHints(restaurant.id),
      dailyHours: restaurant.hours && listDailyHours(restaurant.hours),
      categoryOptions: CATEGORY_OPTIONS,
    };
  },
);

export const restaurantRoutes = [
  definePage(
    '/pending-restaurants',
    'restaurants/pending',
    async ({ request }) => {
      const origin = originSchema.parse(request.query.origin);
      return {
        origin,
        page: await listPendingRestaurants(origin, readListQuery(request).page),
      };
    },
  ),

  definePage('/restaurants', 'restaurants/search', async ({ request }) => {
    const { query, page } = readListQuery(request);
    const filters = { ...parseInput(filtersSchema, request.query), query };
    return {
      filters,
      cityOptions: await listCityOptions(),
      page: await searchRestaurants(filters, page),
    };
  }),

  detailsPage,

  defineForm(
    '/restaurants/:id',
    async ({ request, actor }) => {
      const restaurantId = readIdParameter(request);
      const { city } = await getRestaurantAndCity(restaurantId);
      const details = parseForm(
        defineDetailsFormSchema(city.countryCode),
        request,
      );
      const { intent } = parseForm(intentSchema, request);
      return runInTransaction(async transaction => {
        await editRestaurant(restaurantId, details, transaction);
        const outcome = await recordAction(
          actor,
          { type: 'restaurant_edited', restaurantId },
          transaction,
        );
        if (intent === 'save') {
          return outcome;
        }
        await approveRestaurant(restaurantId, transaction);
        return recordAction(
          actor,
          { type: 'restaurant_approved', restaurantId },
          transaction,
        );
      });
    },
    detailsPage,
  ),

  defineForm('/restaurants/:id/approve', ({ request, actor }) =>
    runAction(actor, async transaction => {
      const restaurantId = readIdParameter(request);
      await approveRestaurant(restaurantId, transaction);
      return { type: 'restaurant_approved', restaurantId };
    }),
  ),

  defineForm('/restaurants/:id/remove', ({ request, actor }) =>
    runAction(actor, async transaction => {
      const restaurantId = readIdParameter(request);
      const { reason } = parseForm(removalSchema, request);
      await removeRestaurant(restaurantId, reason, transaction);
      return {
        type: 'restaurant_removed',
        restaurantId,
        detail: REMOVAL_TEXTS[reason],
      };
    }),
  ),

  definePage(
    '/restaurants/:id/merge',
    'restaurants/merge',
    async ({ request }) => {
      const { restaurant, city } = await getRestaurantAndCity(
        readIdParameter(request),
      );
      const { query, page } = readListQuery(request);
      return {
        restaurant,
        city,
        query,
        hints: await getReviewHints(restaurant.id),
        page: query
          ? await searchRestaurants(
              { query, cityId: city.id, status: 'active' },
              page,
            )
          : undefined,
      };
    },
  ),

  defineForm('/restaurants/:id/merge', async ({ request, actor }) => {
    const { restaurant } = await getRestaurantAndCity(readIdParameter(request));
    const { survivorId } = parseForm(mergeSchema, request);
    const outcome = await runAction(actor, async transaction => {
      await mergeRestaurants(restaurant.id, survivorId, transaction);
      return {
        type: 'restaurant_merged',
        restaurantId: survivorId,
        detail: `Was “${restaurant.name}”`,
      };
    });
    return { ...outcome, location: `/admin/restaurants/${survivorId}/prices` };
  }),
];
