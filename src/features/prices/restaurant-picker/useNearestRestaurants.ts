import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { listRestaurants } from '../../../api/restaurantLookup';
import { useSelectedLocation } from '../../../context/LocationContext';
import { getDistanceMeters } from '../../../domain';
import type { Coordinates } from '../../../services';
import { sortByDistance } from './distance';

const STALE_TIME_MS = 10 * 60_000;
const REFETCH_DISTANCE_METERS = 250;

function hasMoved(from: Coordinates | null, to: Coordinates | null): boolean {
  return from && to
    ? getDistanceMeters(from, to) > REFETCH_DISTANCE_METERS
    : from !== to;
}

/** The 200 restaurants nearest to the user, priced or not, nearest first. */
export function useNearestRestaurants() {
  const { city, position } = useSelectedLocation();
  // The key has no position, so the last list is still there offline from anywhere in the city.
  const { data, isPending, error, refetch } = useQuery({
    queryKey: ['nearestRestaurants', city?.id],
    queryFn: city
      ? async ({ signal }) => ({
          position,
          items: await listRestaurants(
            { cityId: city.id, ...position },
            signal,
          ),
        })
      : skipToken,
    staleTime: STALE_TIME_MS,
  });

  useEffect(() => {
    if (data && hasMoved(data.position, position)) {
      void refetch();
    }
  }, [data, position, refetch]);

  const restaurants = useMemo(
    () => sortByDistance(data?.items ?? [], position),
    [data, position],
  );
  return { restaurants, isPending: isPending && city !== null, error, refetch };
}
