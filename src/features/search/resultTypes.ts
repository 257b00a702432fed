import type { Meal, Schema } from '../../api/types';

/** A cached restaurant has the details only if the response that held it did. */
export type RestaurantResult = Schema<'RestaurantCard'> & {
  address?: string;
  mealCount?: number;
};

export interface DishResult {
  restaurant: RestaurantResult;
  meal: Meal;
}

export type ListResult = Schema<'ListResult'>;
export type Result = RestaurantResult | DishResult | ListResult;

export interface GroupedResults {
  restaurants: RestaurantResult[];
  dishes: DishResult[];
  lists: ListResult[];
}

export function getResultId(result: Result): string {
  return 'meal' in result ? result.meal.id : result.id;
}

export function hasResults({ restaurants, dishes, lists }: GroupedResults) {
  return restaurants.length + dishes.length + lists.length > 0;
}
