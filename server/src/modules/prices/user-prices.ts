import type { Transaction } from 'sequelize';
import { getEstablishedAt } from '../../domain/account-age.js';
import { MealCorrection } from '../../models/meal-correction.js';
import { PriceReport } from '../../models/price-report.js';
import type { User } from '../../models/user.js';
import { listReportedMealIds } from './queries/edit-reports.js';
import { refreshMenus } from './save-menus.js';

/** Recomputes what a user's reports and corrections feed in the locked `restaurantIds`, after a ban or its lifting. */
export async function replayUserReports(
  userId: string,
  restaurantIds: string[],
  transaction: Transaction,
): Promise<void> {
  const mealIds = await listReportedMealIds(userId, transaction);
  await refreshMenus(restaurantIds, transaction, mealIds);
}

/**
 * Takes a user who is being deleted off their reports and corrections in the locked `restaurantIds`. What has no author
 * can no longer be withdrawn or wait for an account's age, so a banned user's reports are deleted, and so are the
 * corrections of a banned or new account.
 */
export async function anonymizePrices(
  { id: userId, createdAt, bannedAt }: User,
  restaurantIds: string[],
  transaction: Transaction,
): Promise<void> {
  const options = { where: { userId }, transaction };
  const mealIds = await listReportedMealIds(userId, transaction);
  if (bannedAt || getEstablishedAt(createdAt) > new Date()) {
    await MealCorrection.destroy(options);
  } else {
    await MealCorrection.update({ userId: null, note: null }, options);
  }
  if (bannedAt) {
    await PriceReport.destroy(options);
  } else {
    await PriceReport.update({ userId: null }, options);
  }
  await refreshMenus(restaurantIds, transaction, mealIds);
}
