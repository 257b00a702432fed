import {
  infiniteQueryOptions,
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { api } from './request';
import type { ResponseBody, Schema } from './types';

export type Foodlist = Schema<'Foodlist'>;
export type FoodlistItem = Schema<'FoodlistItem'>;
export type FoodlistSummary = Schema<'FoodlistSummary'>;
/** The fields that a card and a whole list share. */
export type FoodlistDetails = Omit<FoodlistSummary, 'pins'>;
type FoodlistPage = ResponseBody<'/foodlists'>;

export const foodlistKeys = {
  all: ['foodlists'],
  collections: ['foodlists', 'collection'],
  city: (cityId: string) =>
    ['foodlists', 'collection', 'city', cityId] as const,
  saved: ['foodlists', 'collection', 'saved'],
  detail: (listId: string) => ['foodlists', 'detail', listId] as const,
} as const;

function getCollectionOptions(
  queryKey: QueryKey,
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<FoodlistPage>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: selectFoodlists,
  });
}

function selectFoodlists(data: InfiniteData<FoodlistPage>): FoodlistSummary[] {
  return data.pages.flatMap(page => page.items);
}

export function useCityFoodlists(cityId: string, isEnabled = true) {
  return useInfiniteQuery({
    ...getCollectionOptions(foodlistKeys.city(cityId), (cursor, signal) =>
      api.get('/foodlists', { query: { cityId, cursor }, signal }),
    ),
    enabled: isEnabled,
  });
}

/** Requires a session. */
export function useSavedFoodlists() {
  return useInfiniteQuery(
    getCollectionOptions(foodlistKeys.saved, (cursor, signal) =>
      api.get('/me/foodlists', { query: { cursor }, signal }),
    ),
  );
}

export function getFoodlistOptions(listId: string) {
  return queryOptions({
    queryKey: foodlistKeys.detail(listId),
    queryFn: ({ signal }) =>
      api.get('/foodlists/{id}', { path: { id: listId }, signal }),
  });
}

export function useFoodlist(listId: string) {
  return useQuery(getFoodlistOptions(listId));
}

/** Refetches a list and the collections that may show its card. */
export function invalidateFoodlist(
  queryClient: QueryClient,
  listId: string,
): void {
  void queryClient.invalidateQueries({ queryKey: foodlistKeys.detail(listId) });
  void queryClient.invalidateQueries({ queryKey: foodlistKeys.collections });
}

interface FollowChange {
  listId: string;
  isFollowing: boolean;
}

function cacheFollowChange(
  queryClient: QueryClient,
  { listId, isFollowing }: FollowChange,
): void {
  function applyChange<List extends FoodlistDetails>(list: List): List {
    return list.id === listId && list.isFollowing !== isFollowing
      ? {
          ...list,
          isFollowing,
          followerCount: list.followerCount + (isFollowing ? 1 : -1),
        }
      : list;
  }

  queryClient.setQueryData<Foodlist>(
    foodlistKeys.detail(listId),
    list => list && applyChange(list),
  );
  queryClient.setQueriesData<InfiniteData<FoodlistPage>>(
    { queryKey: foodlistKeys.collections },
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: page.items.map(applyChange),
        })),
      },
  );
}

/** Follows or unfollows a list optimistically. Requests run in the order of the taps. */
export function useFollowFoodlist(onError: (error: Error) => void) {
  const queryClient = useQueryClient();
  const mutationKey = ['followFoodlist'];
  return useMutation({
    mutationKey,
    scope: { id: 'followFoodlist' },
    mutationFn: ({ listId, isFollowing }: FollowChange) =>
      isFollowing
        ? api.put('/foodlists/{id}/follow', { path: { id: listId } })
        : api.delete('/foodlists/{id}/follow', { path: { id: listId } }),
    onMutate: async change => {
      await queryClient.cancelQueries({ queryKey: foodlistKeys.all });
      cacheFollowChange(queryClient, change);
    },
    onError: (error, { listId, isFollowing }) => {
      cacheFollowChange(queryClient, { listId, isFollowing: !isFollowing });
      onError(error);
    },
    onSettled: () => {
      // Refetching before the last request has settled would undo later taps on screen.
      if (queryClient.isMutating({ mutationKey }) === 1) {
        void queryClient.invalidateQueries({ queryKey: foodlistKeys.all });
      }
    },
  });
}
