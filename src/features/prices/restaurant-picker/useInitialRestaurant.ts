import { useEffect, useEffectEvent } from 'react';
import { useRestaurant } from '../../../api/restaurants';
import { useSelectedLocation } from '../../../context/LocationContext';
import type { ExistingRestaurant } from '../../../offline/queueTypes';
import { createRestaurantChoice } from '../../../offline/restaurantChoice';
import { isWithinHereRadius } from './distance';
import { useNearestRestaurants } from './useNearestRestaurants';

/**
 * The restaurant that a price form opens with: `restaurantId` if given, else the nearest
 * one if it is within 100 m and the position is accurate to 100 m.
 */
export function useInitialRestaurant(restaurantId?: string): {
  restaurant: ExistingRestaurant | null;
  isLoading: boolean;
} {
  const { city, accuracy, refreshPosition } = useSelectedLocation();
  const nearest = useNearestRestaurants();
  const detail = useRestaurant(restaurantId);

  // The user may have walked to another restaurant since the last fix.
  const onOpen = useEffectEvent(() => restaurantId ?? void refreshPosition());
  useEffect(() => {
    onOpen();
  }, []);

  if (detail.data) {
    return {
      restaurant: createRestaurantChoice(detail.data, detail.data.city),
      isLoading: false,
    };
  }
  const match = nearest.restaurants.find(({ id, distanceMeters }) =>
    restaurantId
      ? id === restaurantId
      : isWithinHereRadius(accuracy) && isWithinHereRadius(distanceMeters),
  );
  if (match && city) {
    return {
      restaurant: createRestaurantChoice(match, city),
      isLoading: false,
    };
  }
  return {
    restaurant: null,
    isLoading: restaurantId ? detail.isPending : nearest.isPending,
  };
}
