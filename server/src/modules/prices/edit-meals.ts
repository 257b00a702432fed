import type { Transaction } from 'sequelize';
import { normalizeSearchText } from '../../domain/search-text.js';
import { createNotFoundError } from '../../http/api-error.js';
import { Meal } from '../../models/meal.js';
import { Photo } from '../../models/photo.js';
import { PriceReport } from '../../models/price-report.js';
import { moveOpenReports } from '../moderation/queries.js';
import { changeRestaurantsOfRows } from '../restaurant-changes/change-restaurants.js';
import { listMealReports, matchReport, saveMealState } from './meal-state.js';

async function getMeal(
  mealId: string,
  transaction: Transaction,
): Promise<Meal> {
  const meal = await Meal.findByPk(mealId, { transaction });
  if (!meal) {
    throw createNotFoundError('meal', mealId);
  }
  return meal;
}

/** Runs `change` on the meal that `readMeal` returns, as a change to its restaurant. */
function changeMeal<Result>(
  readMeal: () => Promise<Meal>,
  transaction: Transaction,
  change: (meal: Meal) => Promise<Result>,
): Promise<Result> {
  return changeRestaurantsOfRows(
    async () => [await readMeal()],
    transaction,
    ([meal]) => change(meal!),
  );
}

/** Deletes a report and recomputes what depended on it. With `userId`, only that user's own report is found. */
export async function deletePriceReport(
  where: { id: string; userId?: string },
  transaction: Transaction,
): Promise<void> {
  const readMeal = async () => {
    const report = await PriceReport.findOne({ where, transaction });
    if (!report) {
      throw createNotFoundError('price_report', where.id);
    }
    return getMeal(report.mealId, transaction);
  };
  await changeMeal(readMeal, transaction, async meal => {
    await PriceReport.destroy({ where, transaction });
    await saveMealState(
      meal,
      await listMealReports(meal.id, transaction),
      transaction,
    );
  });
}

/** Deletes a meal with all its reports. */
export async function deleteMeal(
  mealId: string,
  transaction: Transaction,
): Promise<void> {
  await changeMeal(
    () => getMeal(mealId, transaction),
    transaction,
    meal => meal.destroy({ transaction }),
  );
}

/** Moves the reports and photos of `duplicate` to `target`, where each report pairs as if it had just arrived. */
async function mergeMeal(
  duplicate: Meal,
  target: Meal,
  transaction: Transaction,
): Promise<void> {
  const targetReports = await listMealReports(target.id, transaction);
  for (const report of await listMealReports(duplicate.id, transaction)) {
    const matches = await matchReport(report, targetReports, transaction);
    const matchedReportIds = [
      ...report.matchedReportIds,
      ...matches.map(match => match.id),
    ];
    await report.update(
      { mealId: target.id, matchedReportIds },
      { transaction },
    );
  }
  await Photo.update(
    { mealId: target.id },
    { where: { mealId: duplicate.id }, transaction },
  );
  await moveOpenReports(duplicate.id, target.id, transaction);
  await duplicate.destroy({ transaction });
  await saveMealState(
    target,
    await listMealReports(target.id, transaction),
    transaction,
  );
}

/** Applies the team's correction, and returns the meal that now has the name: an existing one absorbs this one. */
export async function correctMeal(
  mealId: string,
  correction: { dishName: string; isSideOrDrink: boolean },
  transaction: Transaction,
): Promise<Meal> {
  const readMeal = () => getMeal(mealId, transaction);
  return changeMeal(readMeal, transaction, async meal => {
    const where = {
      restaurantId: meal.restaurantId,
      searchText: normalizeSearchText(correction.dishName),
    };
    const target = (await Meal.findOne({ where, transaction })) ?? meal;
    if (target.id !== meal.id) {
      await mergeMeal(meal, target, transaction);
    }
    await target.update(
      { ...correction, isEditedByTeam: true },
      { transaction },
    );
    return target;
  });
}

/** Moves every meal of a duplicate restaurant to the surviving one, merging dishes of the same name. Both are locked. */
export async function moveMeals(
  duplicateId: string,
  targetId: string,
  transaction: Transaction,
): Promise<void> {
  for (const meal of await Meal.findAll({
    where: { restaurantId: duplicateId },
    transaction,
  })) {
    const target = await Meal.findOne({
      where: { restaurantId: targetId, searchText: meal.searchText },
      transaction,
    });
    await (target
      ? mergeMeal(meal, target, transaction)
      : meal.update({ restaurantId: targetId }, { transaction }));
  }
}
