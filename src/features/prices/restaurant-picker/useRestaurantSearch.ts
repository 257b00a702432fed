import { skipToken, useQuery } from '@tanstack/react-query';
import { listRestaurants } from '../../../api/restaurantLookup';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { useSelectedLocation } from '../../../context/LocationContext';
import { filterByQuery } from '../../../domain';
import { sortByDistance } from './distance';
import { useNearestRestaurants } from './useNearestRestaurants';

/** Matches among the nearest restaurants show at once; the server's follow, from the whole city. */
export function useRestaurantSearch(text: string) {
  const { city, position } = useSelectedLocation();
  const nearest = useNearestRestaurants();
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query);
  const search = useQuery({
    queryKey: ['restaurantSearch', city?.id, debouncedQuery],
    queryFn:
      city && debouncedQuery
        ? ({ signal }) =>
            listRestaurants(
              { cityId: city.id, query: debouncedQuery, ...position },
              signal,
            )
        : skipToken,
    gcTime: 0,
    meta: { persist: false },
  });

  const localMatches = filterByQuery(
    nearest.restaurants,
    query,
    ({ name }) => name,
  );
  const serverMatches = (query ? (search.data ?? []) : []).filter(
    ({ id }) => !localMatches.some(match => match.id === id),
  );
  const { isPending, error, refetch } = query ? search : nearest;
  return {
    restaurants: [...localMatches, ...sortByDistance(serverMatches, position)],
    isPending: isPending || query !== debouncedQuery,
    error,
    refetch,
  };
}
