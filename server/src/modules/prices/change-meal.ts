import type { Transaction } from 'sequelize';
import { createNotFoundError } from '../../http/api-error.js';
import { Meal } from '../../models/meal.js';
import { changeRestaurantsOfRows } from '../restaurant-changes/change-restaurants.js';

/** Runs `change` on a meal, as a change to its restaurant. */
export function changeMeal<Result>(
  mealId: string,
  transaction: Transaction,
  change: (meal: Meal) => Promise<Result>,
): Promise<Result> {
  return changeRestaurantsOfRows(
    () => Meal.findAll({ where: { id: mealId }, transaction }),
    transaction,
    ([meal]) => {
      if (!meal) {
        throw createNotFoundError('meal', mealId);
      }
      return change(meal);
    },
  );
}
