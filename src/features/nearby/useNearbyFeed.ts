import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { getNearbyQueryOptions, type NearbyFilters } from '../../api/nearby';
import { listCachedFeeds } from '../../api/nearbyCache';
import {
  useCurrentCity,
  useSelectedLocation,
} from '../../context/LocationContext';
import { useIsOffline } from '../../offline/useIsOffline';
import { deriveOfflineFeed } from './deriveOfflineFeed';
import { MAX_DRIFT_METERS, measureDistance } from './measureDistance';
import { useRefetchOnPriceChange } from './useRefetchOnPriceChange';

/** A smaller difference between two fixes is mostly noise. */
const MIN_MOVE_METERS = 100;

/** Near me's pages for the selected location, refetched when the position changes. */
export function useNearbyFeed(filters: NearbyFilters) {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const city = useCurrentCity();
  const isOffline = useIsOffline();
  const { position, dispatchLocation, refreshPosition } = useSelectedLocation();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const area = useMemo(
    () => position ?? { cityId: city.id },
    [position, city.id],
  );
  const options = getNearbyQueryOptions(area, filters);
  // On mount the library would refetch every restored page in turn. The effect below fetches only the first.
  const query = useInfiniteQuery({ ...options, refetchOnMount: false });

  const isDerived = isOffline && !query.data;
  const derivedFeed = useMemo(
    () =>
      isDerived
        ? deriveOfflineFeed(listCachedFeeds(queryClient, area), filters)
        : undefined,
    [isDerived, queryClient, area, filters],
  );
  const pages = query.data?.pages ?? derivedFeed?.pages;
  const overview = pages?.[0]?.overview;
  const movedMeters = measureDistance(overview?.params ?? null, position);
  const hasMoved = movedMeters > MIN_MOVE_METERS;
  const resolvedCity =
    position && !hasMoved && overview?.city.id !== city.id
      ? overview?.city
      : undefined;

  /** A failure keeps the cached pages, and `query.error` reports it. */
  function fetchFirstPage(staleTime?: number) {
    return queryClient.prefetchInfiniteQuery({
      ...options,
      pages: 1,
      ...(staleTime !== undefined && { staleTime }),
    });
  }

  const onMount = useEffectEvent(() => void fetchFirstPage());
  useEffect(() => onMount(), []);

  const onMove = useEffectEvent(async () => {
    // A request that is still running is for the earlier position.
    await queryClient.cancelQueries({
      queryKey: options.queryKey,
      exact: true,
    });
    await fetchFirstPage(0);
  });
  useEffect(() => {
    if (hasMoved) {
      void onMove();
    }
  }, [hasMoved, position, filters]);

  useEffect(() => {
    if (resolvedCity) {
      dispatchLocation({ type: 'cityResolved', city: resolvedCity });
    }
  }, [resolvedCity, dispatchLocation]);

  useRefetchOnPriceChange(pages, filters);

  async function refresh() {
    setIsRefreshing(true);
    void refreshPosition();
    await fetchFirstPage(0);
    setIsRefreshing(false);
  }

  async function loadMore() {
    if (!query.hasNextPage || !navigation.isFocused()) {
      return;
    }
    if (query.isRefetching) {
      // Waits for the running refetch, which replaces the cursor.
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    query,
    pages,
    overview,
    updatedAt: derivedFeed?.updatedAt ?? query.dataUpdatedAt,
    /** The distance from where the list was loaded. Null while the list is still the position's own. */
    driftMeters: movedMeters > MAX_DRIFT_METERS ? movedMeters : null,
    isRefreshing,
    refresh,
    loadMore,
  };
}

export type NearbyFeed = ReturnType<typeof useNearbyFeed>;
