import { z } from 'zod';
import { mergeRestaurants } from '../../../commands/merge-restaurants.js';
import { idSchema, parseInput } from '../../../http/validation.js';
import { Report } from '../../../models/report.js';
import { RESTAURANT_STATUSES } from '../../../models/restaurant.js';
import { cityIdSchema } from '../../../modules/cities/city-response.js';
import { listDailyHours } from '../../../domain/opening-status.js';
import { editRestaurant } from '../../../modules/restaurants/review-restaurant.js';
import { defineForm, recordAction } from '../form-guards/define-form.js';
import { SUBJECTS } from '../form-guards/subjects.js';
import { allowBlank, parseForm } from '../forms.js';
import { readListQuery } from '../paging.js';
import { definePage, readIdParameter } from '../route.js';
import { cityRoutes } from './city-routes.js';
import { defineDetailsFormSchema, DETAILS_OPTIONS } from './details-form.js';
import { newRestaurantRoutes } from './new-routes.js';
import { getReviewHints } from './queries.js';
import {
  countDishes,
  getRestaurantAndCity,
  listCityOptions,
  searchRestaurants,
} from './read-restaurants.js';
import { approveAndRecord, reviewRoutes } from './review-routes.js';
import { REVIEW_TEXTS } from './review-texts.js';

const filtersSchema = z.object({
  cityId: allowBlank(cityIdSchema).optional(),
  status: allowBlank(z.enum(RESTAURANT_STATUSES)).optional(),
  needsMenu: z.stringbool().catch(false),
});
const intentSchema = z.object({
  intent: z.enum(['save', 'approve']).default('save'),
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
      ...DETAILS_OPTIONS,
      ...REVIEW_TEXTS,
    };
  },
);

export const restaurantRoutes = [
  ...reviewRoutes,
  ...cityRoutes,
  ...newRestaurantRoutes,

  definePage('/restaurants', 'restaurants/search', async ({ request }) => {
    const { query, page } = readListQuery(request);
    const filters = { ...parseInput(filtersSchema, request.query), query };
    const restaurantPage = await searchRestaurants(filters, page);
    return {
      filters,
      cityOptions: await listCityOptions(),
      page: restaurantPage,
      dishCounts: await countDishes(restaurantPage.rows),
    };
  }),

  detailsPage,

  defineForm(
    '/restaurants/:id',
    SUBJECTS.restaurant,
    async ({ request, actor, runChecked }) => {
      const restaurantId = readIdParameter(request);
      const { city } = await getRestaurantAndCity(restaurantId);
      const details = parseForm(
        defineDetailsFormSchema(city.countryCode),
        request,
      );
      const { intent } = parseForm(intentSchema, request);
      return runChecked(async transaction => {
        await editRestaurant(restaurantId, details, transaction);
        const outcome = await recordAction(
          actor,
          { type: 'restaurant_edited', restaurantId },
          transaction,
        );
        return intent === 'save'
          ? outcome
          : approveAndRecord(restaurantId, actor, transaction);
      });
    },
    detailsPage,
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

  defineForm(
    '/restaurants/:id/merge',
    SUBJECTS.restaurant,
    async ({ request, runAction }) => {
      const { restaurant } = await getRestaurantAndCity(
        readIdParameter(request),
      );
      const { survivorId } = parseForm(mergeSchema, request);
      return runAction(async transaction => {
        await mergeRestaurants(restaurant.id, survivorId, transaction);
        await Report.scope('open').update(
          { status: 'closed' },
          {
            where: { targetId: restaurant.id, reason: 'duplicate' },
            transaction,
          },
        );
        return {
          type: 'restaurant_merged',
          restaurantId: survivorId,
          detail: `Was “${restaurant.name}”`,
          location: `/admin/restaurants/${survivorId}/prices`,
        };
      });
    },
  ),
];
