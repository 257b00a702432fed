import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type { Coordinates } from '../services';
import { api } from './request';
import type { QueryParams, Schema } from './types';

export type RestaurantSummary = Schema<'RestaurantSummary'>;
export type NearbyFilters = Omit<
  QueryParams<'/nearby'>,
  'cityId' | 'lat' | 'lng'
>;
export type NearbyArea = { cityId: string } | Coordinates;

type PageParams = QueryParams<'/nearby/meals'>;

/** Identifies a page after the first. It repeats the first page's area, to which `cursor` belongs. */
interface PageRequest {
  list: 'meals' | 'unpriced';
  params: PageParams;
}

export interface NearbyOverview extends Omit<
  Schema<'Nearby'>,
  'meals' | 'unpriced'
> {
  /** The parameters of the lists' later pages. */
  params: PageParams;
}

export interface NearbyPage {
  /** On the first page only. */
  overview?: NearbyOverview;
  /** Priced restaurants, then those with no meal. */
  items: RestaurantSummary[];
  nextPage: PageRequest | null;
}

function getNextPage(
  { list, params }: PageRequest,
  nextCursor: string | null,
): PageRequest | null {
  if (nextCursor) {
    return { list, params: { ...params, cursor: nextCursor } };
  }
  return list === 'meals'
    ? { list: 'unpriced', params: { ...params, cursor: undefined } }
    : null;
}

async function fetchFirstPage(
  area: NearbyArea,
  filters: NearbyFilters,
  signal: AbortSignal,
): Promise<NearbyPage> {
  const { meals, unpriced, ...overview } = await api.get('/nearby', {
    query: { ...area, ...filters },
    signal,
  });
  const params = { ...area, ...filters, cityId: overview.city.id };
  return {
    overview: { ...overview, params },
    items: [...meals.items, ...(unpriced?.items ?? [])],
    nextPage: getNextPage(
      { list: unpriced ? 'unpriced' : 'meals', params },
      (unpriced ?? meals).nextCursor,
    ),
  };
}

async function fetchPage(
  request: PageRequest,
  signal: AbortSignal,
): Promise<NearbyPage> {
  const data = await api.get(`/nearby/${request.list}`, {
    query: request.params,
    signal,
  });
  return { items: data.items, nextPage: getNextPage(request, data.nextCursor) };
}

/**
 * The key omits the coordinates, so that a cold start offline finds the
 * last results from any position. `useNearbyFeed` refetches after a move.
 */
export function getAreaQueryKey(area: NearbyArea) {
  return ['nearby', 'cityId' in area ? area.cityId : 'position'] as const;
}

export function getNearbyQueryOptions(
  area: NearbyArea,
  filters: NearbyFilters = {},
) {
  return infiniteQueryOptions({
    queryKey: [...getAreaQueryKey(area), filters],
    queryFn: ({ pageParam, signal }) =>
      pageParam
        ? fetchPage(pageParam, signal)
        : fetchFirstPage(area, filters, signal),
    initialPageParam: null as PageRequest | null,
    getNextPageParam: lastPage => lastPage.nextPage,
  });
}

/** The pages of Local favourites after the first. Nothing is requested until `fetchNextPage` is called. */
export function useMoreFavourites({ params, favourites }: NearbyOverview) {
  return useInfiniteQuery({
    queryKey: ['nearbyFavourites', params, favourites.nextCursor],
    queryFn: ({ pageParam, signal }) =>
      api.get('/nearby/restaurants', {
        query: { ...params, cursor: pageParam ?? undefined },
        signal,
      }),
    initialPageParam: favourites.nextCursor,
    getNextPageParam: page => page.nextCursor,
    enabled: query => query.state.data !== undefined,
  });
}

/** Check a price. Requires a session. */
export function useUnverifiedMeals(
  { params: { cityId, lat, lng } }: NearbyOverview,
  isEnabled: boolean,
) {
  return useQuery({
    queryKey: ['unverifiedMeals', cityId, lat, lng],
    queryFn: async ({ signal }) =>
      (
        await api.get('/nearby/unverified', {
          query: { cityId, lat, lng },
          signal,
        })
      ).items,
    enabled: isEnabled,
    meta: { persist: false },
  });
}

export function useNearbyStatistics(
  query: QueryParams<'/nearby/statistics'>,
  isEnabled: boolean,
) {
  return useQuery({
    queryKey: ['nearbyStatistics', query],
    queryFn: ({ signal }) => api.get('/nearby/statistics', { query, signal }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

const CATEGORIES_STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** The categories that the city has, most common first. */
export function useCityCategories(cityId: string) {
  return useQuery({
    queryKey: ['cityCategories', cityId],
    queryFn: async ({ signal }) =>
      (await api.get('/nearby/categories', { query: { cityId }, signal }))
        .items,
    staleTime: CATEGORIES_STALE_TIME_MS,
  });
}
