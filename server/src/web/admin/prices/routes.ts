import { z } from 'zod';
import { deletePriceReport } from '../../../commands/delete-price-report.js';
import { formatPrice } from '../../../domain/format-price.js';
import { createNotFoundError } from '../../../http/api-error.js';
import { Meal } from '../../../models/meal.js';
import { PriceReport } from '../../../models/price-report.js';
import { deleteMeal } from '../../../modules/prices/edit-meals.js';
import { dishNameSchema } from '../../../modules/prices/schemas.js';
import {
  correctMeal,
  getTeamChoices,
  markMealsNotServed,
} from '../../../modules/prices/team-corrections.js';
import { defineForm } from '../form-guards/define-form.js';
import { SUBJECTS } from '../form-guards/subjects.js';
import { allowBlank, parseForm } from '../forms.js';
import { readListQuery } from '../paging.js';
import { getRestaurantAndCity } from '../restaurants/read-restaurants.js';
import { definePage, getPageUrl, readIdParameter } from '../route.js';
import {
  getMeal,
  listMealReports,
  listRestaurantMeals,
  listUserCorrections,
} from './read-meals.js';
import {
  newPriceFormSchema,
  priceFormSchema,
  recordTypedPrice,
  verifyPrice,
} from './record-price.js';
import { priceReviewRoutes } from './review-routes.js';

/** What Record a price keeps from one dish to the next. Verified is never a default, so the source `team` is not kept. */
const keptFieldsSchema = z.object({
  source: z.enum(['', 'website', 'owner']).catch(''),
  section: z.string().catch(''),
});

const dishFormSchema = z.object({
  dishName: dishNameSchema,
  isSideOrDrink: allowBlank(z.stringbool()),
  isVegetarian: allowBlank(z.stringbool()),
});

const getMenuUrl = (restaurantId: string) =>
  `/admin/restaurants/${restaurantId}/prices`;

const menuPage = definePage(
  '/restaurants/:id/prices',
  'prices/restaurant',
  async ({ request }) => {
    const restaurantId = readIdParameter(request);
    return {
      ...(await getRestaurantAndCity(restaurantId)),
      keptFields: keptFieldsSchema.parse(request.query),
      page: await listRestaurantMeals(
        restaurantId,
        readListQuery(request).page,
      ),
    };
  },
);

const mealPage = definePage(
  '/meals/:id',
  'prices/meal',
  async ({ request }) => {
    const meal = await getMeal(readIdParameter(request));
    return {
      meal,
      teamChoices: await getTeamChoices(meal.id),
      corrections: await listUserCorrections(meal.id),
      page: await listMealReports(meal.id, readListQuery(request).page),
    };
  },
);

export const priceRoutes = [
  ...priceReviewRoutes,
  menuPage,
  mealPage,

  defineForm(
    '/restaurants/:id/prices',
    SUBJECTS.restaurant,
    async ({ request, runAction }) => {
      const restaurantId = readIdParameter(request);
      const form = parseForm(newPriceFormSchema, request);
      const outcome = await runAction(transaction =>
        recordTypedPrice(restaurantId, form, transaction),
      );
      const query = new URLSearchParams(keptFieldsSchema.parse(form));
      return {
        ...outcome,
        location: `${getMenuUrl(restaurantId)}?${query.toString()}`,
      };
    },
    menuPage,
  ),

  defineForm(
    '/meals/:id/prices',
    SUBJECTS.meal,
    async ({ request, runAction }) => {
      const { restaurantId, dishName } = await getMeal(
        readIdParameter(request),
      );
      const form = { ...parseForm(priceFormSchema, request), dishName };
      return runAction(transaction =>
        recordTypedPrice(restaurantId, form, transaction),
      );
    },
    mealPage,
  ),

  defineForm('/meals/:id/verify', SUBJECTS.meal, ({ request, runAction }) =>
    runAction(transaction =>
      verifyPrice(readIdParameter(request), transaction),
    ),
  ),

  defineForm(
    '/meals/:id',
    SUBJECTS.meal,
    async ({ request, runAction }) => {
      const { id, restaurantId, dishName } = await getMeal(
        readIdParameter(request),
      );
      const correction = parseForm(dishFormSchema, request);
      const detail =
        dishName === correction.dishName
          ? dishName
          : `${dishName} → ${correction.dishName}`;
      return runAction(async transaction => {
        const mealId = await correctMeal(id, correction, transaction);
        return {
          type: 'meal_corrected',
          restaurantId,
          detail,
          location: `/admin/meals/${mealId}`,
        };
      });
    },
    mealPage,
  ),

  defineForm(
    '/meals/:id/not-served',
    SUBJECTS.meal,
    async ({ request, runAction }) => {
      const { id, restaurantId, dishName } = await getMeal(
        readIdParameter(request),
      );
      return runAction(async transaction => {
        await markMealsNotServed([id], transaction);
        return { type: 'meal_hidden', restaurantId, detail: dishName };
      });
    },
  ),

  defineForm(
    '/meals/:id/delete',
    SUBJECTS.meal,
    async ({ request, runAction }) => {
      const { id, restaurantId, dishName } = await getMeal(
        readIdParameter(request),
      );
      return runAction(async transaction => {
        await deleteMeal(id, transaction);
        return {
          type: 'meal_deleted',
          restaurantId,
          detail: dishName,
          location: getMenuUrl(restaurantId),
        };
      });
    },
  ),

  defineForm(
    '/price-reports/:id/delete',
    null,
    async ({ request, runAction, dependencies }) => {
      const id = readIdParameter(request);
      const { mealId, userId, price } = await PriceReport.findByPk(id, {
        rejectOnEmpty: createNotFoundError('price_report', id),
      });
      const { restaurantId, restaurant, dishName } = await getMeal(mealId);
      const outcome = await runAction(async transaction => {
        await deletePriceReport({ id }, dependencies.mediaStorage, transaction);
        const detail = `${dishName}, ${formatPrice(price, restaurant!.city!)}`;
        return { type: 'price_deleted', restaurantId, userId, detail };
      });
      // A meal is deleted with its last report, and its page with it.
      const isPageDeleted =
        getPageUrl(request).startsWith('/admin/meals/') &&
        !(await Meal.findByPk(mealId));
      return isPageDeleted
        ? { ...outcome, location: getMenuUrl(restaurantId) }
        : outcome;
    },
  ),
];
