import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  getNearbyQueryOptions,
  type NearbyArea,
  type NearbyFilters,
} from '../../api/nearby';
import {
  useCurrentCity,
  useSelectedLocation,
} from '../../context/LocationContext';
import type { Coordinates } from '../../services';

/** About 100 m. A smaller difference between two fixes is mostly noise. */
const MIN_MOVE_DEGREES = 0.001;

function isFarFrom(area: NearbyArea, position: Coordinates): boolean {
  return (
    'lat' in area &&
    Math.max(
      Math.abs(area.lat - position.lat),
      Math.abs(area.lng - position.lng),
    ) > MIN_MOVE_DEGREES
  );
}

/** Near me's pages for the selected location, refetched when the position changes. */
export function useNearbyFeed(filters: NearbyFilters) {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const city = useCurrentCity();
  const { position, dispatchLocation, refreshPosition } = useSelectedLocation();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const options = getNearbyQueryOptions(
    position ?? { cityId: city.id },
    filters,
  );
  const query = useInfiniteQuery({
    ...options,
    placeholderData: keepPreviousData,
  });
  const { refetch } = query;

  const overview = query.data?.pages[0]?.overview;
  const hasMoved = Boolean(
    overview && position && isFarFrom(overview.area, position),
  );
  const resolvedCity =
    position && !hasMoved && overview?.city.id !== city.id
      ? overview?.city
      : undefined;

  useEffect(() => {
    if (hasMoved) {
      void refetch();
    }
  }, [hasMoved, position, refetch]);

  useEffect(() => {
    if (resolvedCity) {
      dispatchLocation({ type: 'cityResolved', city: resolvedCity });
    }
  }, [resolvedCity, dispatchLocation]);

  async function refresh() {
    setIsRefreshing(true);
    void refreshPosition();
    // Reloads the first page only. A failure keeps the cached pages, and `query.error` reports it.
    await queryClient.prefetchInfiniteQuery({
      ...options,
      pages: 1,
      staleTime: 0,
    });
    setIsRefreshing(false);
  }

  async function loadMore() {
    if (!query.hasNextPage || !navigation.isFocused()) {
      return;
    }
    if (query.isRefetching) {
      // Waits for the running refetch, which replaces the cursor.
      await refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, overview, isRefreshing, refresh, loadMore };
}

export type NearbyFeed = ReturnType<typeof useNearbyFeed>;
