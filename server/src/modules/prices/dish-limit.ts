import { MAX_DISHES_PER_RESTAURANT } from '../../domain/limits.js';
import { ApiError } from '../../http/api-error.js';

/**
 * Rejects a change that raises a restaurant's count of visible dishes above the limit. A restaurant that is already above
 * it, after a ban is lifted for example, still accepts prices of its dishes.
 */
export function assertWithinDishLimit(
  restaurantId: string,
  oldMeals: { isHidden: boolean }[],
  newMeals: { isHidden: boolean }[],
): void {
  const [oldCount, newCount] = [
    countVisibleMeals(oldMeals),
    countVisibleMeals(newMeals),
  ];
  if (newCount > Math.max(oldCount, MAX_DISHES_PER_RESTAURANT)) {
    throw new ApiError(
      422,
      'dish_limit_reached',
      `Restaurant "${restaurantId}" has ${oldCount} dishes and would have ${newCount}; the limit is ${MAX_DISHES_PER_RESTAURANT}`,
    );
  }
}

function countVisibleMeals(meals: { isHidden: boolean }[]): number {
  return meals.filter(meal => !meal.isHidden).length;
}
