import type { Transaction } from 'sequelize';
import { normalizeDishName } from '../../domain/dish-name.js';
import { ListItem } from '../../models/list-item.js';
import { MealCorrection } from '../../models/meal-correction.js';
import { Meal } from '../../models/meal.js';
import { Photo } from '../../models/photo.js';
import { PriceReport } from '../../models/price-report.js';
import { moveOpenReports } from '../moderation/queries.js';
import { assertWithinDishLimit } from './dish-limit.js';
import { listAllReports, listAuthors, upsertRows } from './queries/records.js';
import { matchReport } from './rules/report-pairs.js';
import { refreshMenus } from './save-menus.js';

/** Moves a meal's reports to another, where each pairs as if it had just arrived. */
async function moveReports(
  duplicateId: string,
  targetId: string,
  transaction: Transaction,
): Promise<void> {
  const targetReports = await listAllReports([targetId], transaction);
  const reports = await listAllReports([duplicateId], transaction);
  const authors = await listAuthors(
    reports.flatMap(report => report.userId ?? []),
    transaction,
  );
  const blockedIdsByUserId = new Map(
    authors.map(author => [author.userId, author.blockedUserIds]),
  );
  const movedReports = reports.map(report => {
    const blockedUserIds = blockedIdsByUserId.get(report.userId) ?? [];
    const match = matchReport(report, targetReports, blockedUserIds);
    return {
      ...report,
      mealId: targetId,
      matchedReportIds: [...report.matchedReportIds, ...match.matchedReportIds],
      repeatsBlockedUser: report.repeatsBlockedUser || match.repeatsBlockedUser,
    };
  });
  await upsertRows(PriceReport, movedReports, transaction);
}

/** Gives everything that belongs to one meal to another, and deletes the first. The caller then replays `targetId`. */
export async function mergeMeal(
  duplicateId: string,
  targetId: string,
  transaction: Transaction,
): Promise<void> {
  await moveReports(duplicateId, targetId, transaction);
  const options = { where: { mealId: duplicateId }, transaction };
  await MealCorrection.update({ mealId: targetId }, options);
  await Photo.update({ mealId: targetId }, options);
  await ListItem.update({ mealId: targetId }, options);
  await moveOpenReports(duplicateId, targetId, transaction);
  await Meal.destroy({ where: { id: duplicateId }, transaction });
}

/** Renames a locked meal, and returns the id of the meal that now has the name: an existing one absorbs this one. */
export async function renameMeal(
  { id, restaurantId }: Meal,
  dishName: string,
  transaction: Transaction,
): Promise<string> {
  const searchText = normalizeDishName(dishName);
  const namesake = await Meal.findOne({
    where: { restaurantId, searchText },
    transaction,
  });
  if (namesake && namesake.id !== id) {
    await mergeMeal(id, namesake.id, transaction);
  } else {
    await Meal.update({ dishName, searchText }, { where: { id }, transaction });
  }
  return namesake?.id ?? id;
}

/** Moves every meal of a duplicate restaurant to the surviving one, merging dishes of the same name. Both are locked. */
export async function moveMeals(
  duplicateId: string,
  survivorId: string,
  transaction: Transaction,
): Promise<void> {
  const listMeals = (restaurantId: string) =>
    Meal.findAll({ where: { restaurantId }, raw: true, transaction });
  const oldMeals = await listMeals(survivorId);
  const targetIdsByKey = new Map(
    oldMeals.map(meal => [meal.searchText, meal.id]),
  );
  const targetIds = [];
  for (const meal of await listMeals(duplicateId)) {
    const targetId = targetIdsByKey.get(meal.searchText);
    if (targetId) {
      await mergeMeal(meal.id, targetId, transaction);
      targetIds.push(targetId);
    }
  }
  await Meal.update(
    { restaurantId: survivorId },
    { where: { restaurantId: duplicateId }, transaction },
  );
  await refreshMenus([survivorId], transaction, targetIds);
  assertWithinDishLimit(survivorId, oldMeals, await listMeals(survivorId));
}
