import { Op } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { Meal } from '../../models/meal.js';
import { getDateDaysAgo } from '../../time.js';
import { changeRestaurants } from '../restaurant-changes/change-restaurants.js';
import { VERIFIED_DAYS } from './label.js';
import { listMealReports, saveMealState } from './meal-state.js';

const BATCH_SIZE = 50;

/** Relabels every Verified price whose verification has lapsed, however long ago, and returns how many it found. */
export async function expireVerifiedPrices(): Promise<number> {
  const cutoff = getDateDaysAgo(VERIFIED_DAYS + 1);
  const expiredMeals = await Meal.findAll({
    attributes: ['id', 'restaurantId'],
    where: { label: 'verified', verifiedAt: { [Op.lte]: cutoff } },
    raw: true,
  });
  for (let start = 0; start < expiredMeals.length; start += BATCH_SIZE) {
    const batch = expiredMeals.slice(start, start + BATCH_SIZE);
    const restaurantIds = batch.map(meal => meal.restaurantId);
    await runInTransaction(transaction =>
      changeRestaurants(restaurantIds, transaction, async () => {
        const where = {
          id: batch.map(meal => meal.id),
          restaurantId: restaurantIds,
        };
        for (const meal of await Meal.findAll({ where, transaction })) {
          await saveMealState(
            meal,
            await listMealReports(meal.id, transaction),
            transaction,
          );
        }
      }),
    );
  }
  return expiredMeals.length;
}
