import { useNavigation } from '@react-navigation/native';

/** A card opens its restaurant, and its label opens the price's history. */
export function useMealLinks(restaurantId: string, mealId: string | undefined) {
  const navigation = useNavigation();
  return {
    onPress: () => navigation.navigate('Restaurant', { restaurantId }),
    onLabelPress: mealId
      ? () => navigation.navigate('PriceHistory', { mealId, restaurantId })
      : undefined,
  };
}
