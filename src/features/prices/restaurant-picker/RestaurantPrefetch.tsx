import { useSession } from '../../../context/SessionContext';
import { useNearestRestaurants } from './useNearestRestaurants';

function NearestRestaurantsObserver() {
  useNearestRestaurants();
  return null;
}

/** Keeps a user's nearest restaurants cached, so that Add meal can search them offline. */
export function RestaurantPrefetch() {
  return useSession().user && <NearestRestaurantsObserver />;
}
