import { useQueuedMutations } from '../../../offline/OfflineQueueContext';
import { getNewRestaurant } from '../../../offline/queueEntries';
import type { NewRestaurant } from '../../../offline/queueTypes';

/** New restaurants in the offline queue, so that a second dish needs no second form. */
export function useQueuedRestaurants(): NewRestaurant[] {
  const restaurants = new Map<string, NewRestaurant>();
  for (const { payload, status } of useQueuedMutations()) {
    const restaurant = getNewRestaurant(payload);
    if (restaurant && status !== 'rejected') {
      restaurants.set(restaurant.clientId, restaurant);
    }
  }
  return [...restaurants.values()];
}
