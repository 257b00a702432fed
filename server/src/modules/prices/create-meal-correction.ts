import { Op, type Transaction } from 'sequelize';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import { MealCorrection } from '../../models/meal-correction.js';
import { Meal } from '../../models/meal.js';
import { PriceReport } from '../../models/price-report.js';
import { convertClientTime } from '../client-mutations/client-time.js';
import { runOnce } from '../client-mutations/run-once.js';
import { changeRestaurantAsUser } from '../restaurant-changes/change-restaurants.js';
import { assertAllowedDishName } from './dish-name-rules.js';
import { renameMeal } from './merge-meals.js';
import { presentMeal } from '../cards/meal-response.js';
import { getMealRow } from './queries/read-meals.js';
import { isSoleReporter } from './rules/corrections.js';
import { hasStandingReport } from './rules/label.js';
import { refreshMenus } from './save-menus.js';
import type { MealCorrectionResult, NewMealCorrection } from './schemas.js';

/** What `runOnce` stores. It names no dish or price, which would otherwise outlive an undone report. */
interface StoredResult {
  isWaiting: boolean;
  /** After a rename, the meal that has the name. */
  renamedMealId?: string;
}

async function getMeal(mealId: string, transaction: Transaction) {
  const meal = await Meal.findByPk(mealId, { transaction });
  if (!meal || !hasStandingReport(meal)) {
    throw createNotFoundError('meal', mealId);
  }
  return meal;
}

/** A rename can merge two dishes, so it must not carry anyone else's corrections onto the other. */
async function canRename(meal: Meal, userId: string, transaction: Transaction) {
  return (
    isSoleReporter(meal, userId) &&
    (await MealCorrection.count({
      where: {
        mealId: meal.id,
        [Op.or]: [{ userId: null }, { userId: { [Op.ne]: userId } }],
      },
      transaction,
    })) === 0
  );
}

async function saveRename(
  meal: Meal,
  dishName: string,
  transaction: Transaction,
): Promise<StoredResult> {
  const renamedMealId = await renameMeal(meal, dishName, transaction);
  await refreshMenus([meal.restaurantId], transaction, [renamedMealId]);
  return { isWaiting: false, renamedMealId };
}

async function saveCorrection(
  meal: Meal,
  body: NewMealCorrection,
  viewer: Viewer,
  transaction: Transaction,
): Promise<StoredResult> {
  const { type, note, priceReportId = null } = body;
  const owner = { mealId: meal.id, userId: viewer.id };
  if (priceReportId) {
    await PriceReport.findOne({
      where: { id: priceReportId, ...owner },
      transaction,
      rejectOnEmpty: createNotFoundError('price_report', priceReportId),
    });
  }
  // Saying the same again replaces the first, so that one account counts once even after it is anonymised.
  await MealCorrection.destroy({
    where: { ...owner, type, ...(type !== 'not_served' && { priceReportId }) },
    transaction,
  });
  const correction = await MealCorrection.create(
    {
      ...owner,
      priceReportId,
      isByTeam: false,
      type,
      suggestedName: type === 'wrong_name' ? body.dishName : null,
      note,
      dishName: meal.dishName,
      price: meal.currentPrice,
      observedAt: convertClientTime(body.observedAt, body.sentAt, viewer),
    },
    { transaction },
  );
  await refreshMenus([meal.restaurantId], transaction);
  await correction.reload({ transaction });
  return { isWaiting: correction.isWaiting };
}

/** Stores a user's correction of a dish, once per client id. */
export async function createMealCorrection(
  viewer: Viewer,
  mealId: string,
  body: NewMealCorrection,
): Promise<MealCorrectionResult> {
  const newName = body.type === 'wrong_name' ? body.dishName : undefined;
  if (newName) {
    assertAllowedDishName('dishName', newName);
  }
  const result = await runOnce(
    { userId: viewer.id, operation: 'correction', clientId: body.clientId },
    async transaction => {
      const { restaurantId } = await getMeal(mealId, transaction);
      return changeRestaurantAsUser(
        restaurantId,
        viewer.id,
        transaction,
        async () => {
          const meal = await getMeal(mealId, transaction);
          return newName && (await canRename(meal, viewer.id, transaction))
            ? saveRename(meal, newName, transaction)
            : saveCorrection(meal, body, viewer, transaction);
        },
      );
    },
  );
  return {
    status: result.isWaiting ? 'waiting' : 'applied',
    meal: presentMeal(await getMealRow(result.renamedMealId ?? mealId), viewer),
  };
}
