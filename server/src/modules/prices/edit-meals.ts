import type { Transaction } from 'sequelize';
import { PriceReport } from '../../models/price-report.js';
import { changeRestaurantsOfRows } from '../restaurant-changes/change-restaurants.js';
import { changeMeal } from './change-meal.js';
import {
  eraseStoredResults,
  listReportLocations,
  saveRenewals,
} from './queries/edit-reports.js';
import { refreshMenus } from './save-menus.js';

/** Runs `change` on those of the reports that exist, as a change to their restaurants, and replays their meals. */
function changeReports(
  reportIds: string[],
  transaction: Transaction,
  change: () => Promise<unknown>,
): Promise<number> {
  return changeRestaurantsOfRows(
    () => listReportLocations(reportIds, transaction),
    transaction,
    async locations => {
      await change();
      await refreshMenus(
        locations.map(location => location.restaurantId),
        transaction,
        locations.map(location => location.mealId),
      );
      return locations.length;
    },
  );
}

/** Deletes reports with their choices, and recomputes what depended on them. Returns how many existed. */
export function deletePriceReports(
  reportIds: string[],
  transaction: Transaction,
): Promise<number> {
  return changeReports(reportIds, transaction, async () => {
    await eraseStoredResults(reportIds, transaction);
    await PriceReport.destroy({ where: { id: reportIds }, transaction });
  });
}

/** Counts reports as observed again at `readAt`, if they give the current price of a dish that is not hidden. */
export async function renewPriceReports(
  reportIds: string[],
  readAt: Date,
  transaction: Transaction,
): Promise<void> {
  await changeReports(reportIds, transaction, () =>
    saveRenewals(reportIds, readAt, transaction),
  );
}

/** Deletes a meal with all its reports and corrections. */
export async function deleteMeal(
  mealId: string,
  transaction: Transaction,
): Promise<void> {
  await changeMeal(mealId, transaction, async meal => {
    const reports = await PriceReport.findAll({
      attributes: ['id'],
      where: { mealId },
      transaction,
    });
    await eraseStoredResults(
      reports.map(report => report.id),
      transaction,
    );
    await meal.destroy({ transaction });
    await refreshMenus([meal.restaurantId], transaction);
  });
}
