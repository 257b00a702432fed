import { useNavigation } from '@react-navigation/native';
import type { RestaurantSummary } from '../api/nearby';
import type { City } from '../api/types';

/** A card opens its restaurant, and its label opens the price's history. */
export function useMealLinks(
  { restaurant, meal }: Pick<RestaurantSummary, 'restaurant' | 'meal'>,
  city: City,
) {
  const navigation = useNavigation();
  const restaurantId = restaurant.id;
  return {
    onPress: () =>
      navigation.navigate('Restaurant', { restaurantId, mealId: meal?.id }),
    onLabelPress: () => {
      if (meal) {
        navigation.navigate('PriceHistory', {
          mealId: meal.id,
          restaurantId,
          summary: { restaurant, meal, city },
        });
      }
    },
  };
}
