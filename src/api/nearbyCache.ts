import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  getAreaQueryKey,
  type NearbyArea,
  type NearbyOverview,
  type NearbyPage,
} from './nearby';

type NearbyData = InfiniteData<NearbyPage>;

export interface CachedFeed {
  overview: NearbyOverview;
  pages: NearbyPage[];
  updatedAt: number;
}

/** The cached lists of `area`, with any filters, newest first. */
export function listCachedFeeds(
  queryClient: QueryClient,
  area: NearbyArea,
): CachedFeed[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: getAreaQueryKey(area) })
    .flatMap(({ state }) => {
      const pages = (state.data as NearbyData | undefined)?.pages ?? [];
      const overview = pages[0]?.overview;
      return overview
        ? { overview, pages, updatedAt: state.dataUpdatedAt }
        : [];
    })
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

/** Removes the only rows that are private: the signed-in user's own pending restaurants. */
export function removePendingRestaurants(queryClient: QueryClient): void {
  const queries = queryClient.getQueryCache().findAll({ queryKey: ['nearby'] });
  for (const { queryKey, state } of queries) {
    queryClient.setQueryData<NearbyData>(
      queryKey,
      data =>
        data && {
          ...data,
          pages: data.pages.map(page => ({
            ...page,
            items: page.items.filter(
              ({ restaurant }) => restaurant.status !== 'pending',
            ),
          })),
        },
      { updatedAt: state.dataUpdatedAt },
    );
  }
}
