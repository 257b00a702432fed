import { z } from 'zod';
import { runInTransaction } from '../../../database/connection.js';
import { formatPrice } from '../../../domain/format-price.js';
import { createNotFoundError } from '../../../http/api-error.js';
import { Meal } from '../../../models/meal.js';
import { PriceReport } from '../../../models/price-report.js';
import { deletePriceReport } from '../../../commands/delete-price-report.js';
import { deleteMeal } from '../../../modules/prices/edit-meals.js';
import { correctMeal } from '../../../modules/prices/team-corrections.js';
import { parsePriceField } from '../../../modules/prices/parse-price.js';
import { recordPrices } from '../../../modules/prices/record-prices.js';
import { dishNameSchema } from '../../../modules/prices/schemas.js';
import { changeRestaurantAsTeam } from '../../../modules/restaurant-changes/change-restaurants.js';
import type { TeamMember } from '../../../modules/team/console-sessions.js';
import { parseForm } from '../forms.js';
import { readListQuery } from '../paging.js';
import { getRestaurantAndCity } from '../restaurants/read-restaurants.js';
import {
  defineForm,
  definePage,
  readIdParameter,
  recordAction,
  runAction,
} from '../route.js';
import {
  getMealRow,
  listMealRows,
  listMealsToCheck,
  listPriceHistory,
} from './queries.js';

const priceFormSchema = z.object({
  price: z.string().trim().min(1).max(30),
  source: z.enum(['team', 'website', 'owner']),
});
const newPriceFormSchema = priceFormSchema.extend({ dishName: dishNameSchema });
const correctionFormSchema = z.object({
  dishName: dishNameSchema,
  isSideOrDrink: z.stringbool().default(false),
});

function savePrice(
  actor: TeamMember,
  restaurantId: string,
  form: z.output<typeof newPriceFormSchema>,
) {
  return runAction(actor, transaction =>
    changeRestaurantAsTeam(restaurantId, transaction, async restaurant => {
      const { city } = restaurant;
      const { dishName, source } = form;
      const price = parsePriceField('price', form.price, city);
      await recordPrices(
        restaurant,
        [{ dishName, price }],
        { source, userId: null, observedAt: new Date() },
        transaction,
      );
      return {
        type: source === 'team' ? 'price_verified' : 'price_recorded',
        restaurantId,
        detail: `${dishName}, ${formatPrice(price, city)}`,
      };
    }),
  );
}

const menuPage = definePage(
  '/restaurants/:id/prices',
  'prices/restaurant',
  async ({ request }) => {
    const restaurantId = readIdParameter(request);
    return {
      ...(await getRestaurantAndCity(restaurantId)),
      page: await listMealRows(restaurantId, readListQuery(request).page),
    };
  },
);

const mealPage = definePage(
  '/meals/:id',
  'prices/meal',
  async ({ request }) => {
    const meal = await getMealRow(readIdParameter(request));
    return {
      meal,
      page: await listPriceHistory(meal.id, readListQuery(request).page),
    };
  },
);

export const priceRoutes = [
  definePage('/prices', 'prices/needs-check', async ({ request }) => ({
    page: await listMealsToCheck(readListQuery(request).page),
  })),
  menuPage,
  mealPage,

  defineForm(
    '/restaurants/:id/prices',
    ({ request, actor }) =>
      savePrice(
        actor,
        readIdParameter(request),
        parseForm(newPriceFormSchema, request),
      ),
    menuPage,
  ),

  defineForm(
    '/meals/:id/prices',
    async ({ request, actor }) => {
      const { restaurantId, dishName } = await getMealRow(
        readIdParameter(request),
      );
      return savePrice(actor, restaurantId, {
        ...parseForm(priceFormSchema, request),
        dishName,
      });
    },
    mealPage,
  ),

  defineForm(
    '/meals/:id',
    async ({ request, actor }) => {
      const { id, restaurantId, dishName } = await getMealRow(
        readIdParameter(request),
      );
      const correction = parseForm(correctionFormSchema, request);
      const detail =
        dishName === correction.dishName
          ? dishName
          : `${dishName} → ${correction.dishName}`;
      return runInTransaction(async transaction => {
        const mealId = await correctMeal(id, correction, transaction);
        const outcome = await recordAction(
          actor,
          { type: 'meal_corrected', restaurantId, detail },
          transaction,
        );
        return { ...outcome, location: `/admin/meals/${mealId}` };
      });
    },
    mealPage,
  ),

  defineForm('/meals/:id/delete', async ({ request, actor }) => {
    const { id, restaurantId, dishName } = await getMealRow(
      readIdParameter(request),
    );
    const outcome = await runAction(actor, async transaction => {
      await deleteMeal(id, transaction);
      return { type: 'meal_deleted', restaurantId, detail: dishName };
    });
    return {
      ...outcome,
      location: `/admin/restaurants/${restaurantId}/prices`,
    };
  }),

  defineForm(
    '/price-reports/:id/delete',
    async ({ request, actor, dependencies }) => {
      const id = readIdParameter(request);
      const report = await PriceReport.findByPk(id, {
        rejectOnEmpty: createNotFoundError('price_report', id),
      });
      const { restaurantId, dishName, city } = await getMealRow(report.mealId);
      const outcome = await runAction(actor, async transaction => {
        await deletePriceReport({ id }, dependencies.mediaStorage, transaction);
        const detail = `${dishName}, ${formatPrice(report.price, city)}`;
        return {
          type: 'price_deleted',
          restaurantId,
          userId: report.userId,
          detail,
        };
      });
      // A meal is deleted with its last report.
      return (await Meal.findByPk(report.mealId))
        ? outcome
        : { ...outcome, location: `/admin/restaurants/${restaurantId}/prices` };
    },
  ),
];
