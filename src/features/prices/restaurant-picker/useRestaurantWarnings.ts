import { skipToken, useQuery } from '@tanstack/react-query';
import { getErrorCodeMessage } from '../../../api/errors';
import { checkRestaurant } from '../../../api/restaurantLookup';
import type { City } from '../../../api/types';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { normalizeSearchText } from '../../../domain';
import type { Coordinates } from '../../../services';
import { isWithinHereRadius, sortByDistance } from './distance';
import { useNearestRestaurants } from './useNearestRestaurants';

const CHECK_DELAY_MS = 400;

interface RestaurantDraft {
  name: string;
  address: string;
  position: Coordinates | null;
}

/** Looks for a duplicate, a chain's name and a name that the server rejects, as the user types. Offline, only for a duplicate. */
export function useRestaurantWarnings(city: City, draft: RestaurantDraft) {
  const name = useDebouncedValue(draft.name.trim(), CHECK_DELAY_MS);
  const address = useDebouncedValue(draft.address.trim(), CHECK_DELAY_MS);
  const params = {
    cityId: city.id,
    name,
    address: address || undefined,
    ...draft.position,
  };
  const { data } = useQuery({
    queryKey: ['restaurantCheck', name, params],
    queryFn: name ? ({ signal }) => checkRestaurant(params, signal) : skipToken,
    // A warning stays while the address is typed, but not for another name.
    placeholderData: (previous, previousQuery) =>
      previousQuery?.queryKey[1] === name ? previous : undefined,
    gcTime: 0,
    meta: { persist: false },
  });

  const nameMatches = useNearestRestaurants().restaurants.filter(
    restaurant =>
      normalizeSearchText(restaurant.name) === normalizeSearchText(name),
  );
  const cachedDuplicate = sortByDistance(nameMatches, draft.position).find(
    ({ distanceMeters }) =>
      distanceMeters === null || isWithinHereRadius(distanceMeters),
  );
  return {
    duplicate: data?.duplicate ?? cachedDuplicate,
    isSuspectedChain: data?.isSuspectedChain ?? false,
    // The response is for the debounced name, which may have been corrected since.
    nameError:
      data?.nameErrorCode && name === draft.name.trim()
        ? getErrorCodeMessage(data.nameErrorCode)
        : undefined,
  };
}
