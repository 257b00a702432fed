import { infiniteQueryOptions } from '@tanstack/react-query';
import type { Coordinates } from '../services';
import { api } from './request';
import type { QueryParams, Schema } from './types';

export type RestaurantSummary = Schema<'RestaurantSummary'>;
export type NearbyFilters = Omit<
  QueryParams<'/nearby'>,
  'cityId' | 'lat' | 'lng'
>;
export type NearbyArea = { cityId: string } | Coordinates;

/** Identifies a page after the first. It repeats the first page's area, to which `cursor` belongs. */
interface PageRequest {
  list: 'meals' | 'unpriced';
  params: QueryParams<'/nearby/meals'>;
}

export interface NearbyOverview extends Omit<
  Schema<'Nearby'>,
  'meals' | 'unpriced'
> {
  area: NearbyArea;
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
    overview: { ...overview, area },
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
export function getNearbyQueryOptions(
  area: NearbyArea,
  filters: NearbyFilters = {},
) {
  return infiniteQueryOptions({
    queryKey: ['nearby', 'cityId' in area ? area.cityId : 'position', filters],
    queryFn: ({ pageParam, signal }) =>
      pageParam
        ? fetchPage(pageParam, signal)
        : fetchFirstPage(area, filters, signal),
    initialPageParam: null as PageRequest | null,
    getNextPageParam: lastPage => lastPage.nextPage,
  });
}
