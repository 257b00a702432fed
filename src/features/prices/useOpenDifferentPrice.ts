import { StackActions, useNavigation } from '@react-navigation/native';
import { useRequireUser } from '../../context/useRequireUser';
import { createRestaurantChoice } from '../../offline/restaurantChoice';
import type { MealSummary } from './useConfirmPrice';

/** Returns a function that replaces the current sheet with Add meal for this dish. A guest signs in first. */
export function useOpenDifferentPrice({ restaurant, meal, city }: MealSummary) {
  const navigation = useNavigation();
  const requireUser = useRequireUser();
  const params = {
    restaurant: createRestaurantChoice(restaurant, city),
    dishName: meal.dishName,
  };
  return () =>
    requireUser(
      () => navigation.dispatch(StackActions.replace('AddMeal', params)),
      'addPrice',
    );
}
