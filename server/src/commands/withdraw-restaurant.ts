import type { Transaction } from 'sequelize';
import { ApiError, createNotFoundError } from '../http/api-error.js';
import type { MediaStorage } from '../integrations/media/media-storage.js';
import { Meal } from '../models/meal.js';
import { PriceReport } from '../models/price-report.js';
import { Report } from '../models/report.js';
import { Restaurant } from '../models/restaurant.js';
import { TeamAction } from '../models/team-action.js';
import { Vote } from '../models/vote.js';
import { deletePhotos } from '../modules/photos/photo-deletion.js';
import { deletePriceReports } from '../modules/prices/edit-meals.js';
import { changeRestaurant } from '../modules/restaurant-changes/change-restaurants.js';

/** Deletes the restaurant's meals and price reports, and the reports to the team about it or its meals. */
async function deleteMenu(
  restaurantId: string,
  transaction: Transaction,
): Promise<void> {
  const meals = await Meal.findAll({
    attributes: ['id'],
    where: { restaurantId },
    transaction,
  });
  const mealIds = meals.map(meal => meal.id);
  const priceReports = await PriceReport.findAll({
    attributes: ['id'],
    where: { mealId: mealIds },
    transaction,
  });
  await deletePriceReports(
    priceReports.map(report => report.id),
    transaction,
  );
  await Meal.destroy({ where: { restaurantId }, transaction });
  await Report.destroy({
    where: { targetId: [restaurantId, ...mealIds] },
    transaction,
  });
}

/** Deletes a pending restaurant that `userId` added, with its prices, photos and recommendation. */
export function withdrawRestaurant(
  { restaurantId, userId }: { restaurantId: string; userId: string },
  mediaStorage: MediaStorage,
  transaction: Transaction,
): Promise<void> {
  return changeRestaurant(restaurantId, transaction, async () => {
    const restaurant = await Restaurant.findOne({
      where: { id: restaurantId, createdBy: userId },
      transaction,
      rejectOnEmpty: createNotFoundError('restaurant', restaurantId),
    });
    if (restaurant.status !== 'pending') {
      throw new ApiError(
        409,
        'restaurant_not_pending',
        `Restaurant "${restaurantId}" has status "${restaurant.status}", so it cannot be withdrawn`,
      );
    }
    const options = { where: { restaurantId }, transaction };
    await deletePhotos({ restaurantId }, mediaStorage, transaction);
    await deleteMenu(restaurantId, transaction);
    await Vote.destroy(options);
    await TeamAction.update({ restaurantId: null }, options);
    await restaurant.destroy({ transaction });
  });
}
