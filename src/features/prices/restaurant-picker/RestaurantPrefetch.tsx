import { useEffect } from 'react';
import { useCity } from '../../../api/cities';
import { useSelectedLocation } from '../../../context/LocationContext';
import { useSession } from '../../../context/SessionContext';
import { useNearestRestaurants } from './useNearestRestaurants';

/** The selected city is persisted, but its reference price changes. */
function useCityRefetch(): void {
  const { city, dispatchLocation } = useSelectedLocation();
  const { data: fetchedCity } = useCity(city?.id);
  useEffect(() => {
    if (fetchedCity) {
      dispatchLocation({ type: 'cityRefetched', city: fetchedCity });
    }
  }, [fetchedCity, dispatchLocation]);
}

function PrefetchObserver() {
  useNearestRestaurants();
  useCityRefetch();
  return null;
}

/** Caches what Add meal needs offline: the user's nearest restaurants and the city's reference price. */
export function RestaurantPrefetch() {
  return useSession().user && <PrefetchObserver />;
}
