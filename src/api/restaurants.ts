import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { invalidateDependentQueries } from './invalidation';
import { api } from './request';
import type { RequestBody, Schema } from './types';

export type RestaurantDetail = Schema<'RestaurantDetail'>;
export type Recommendation = Schema<'Recommendation'>;

export const getRestaurantQueryKey = (restaurantId: string | undefined) =>
  ['restaurant', restaurantId] as const;

/** Disabled while `restaurantId` is undefined. */
export function useRestaurant(restaurantId: string | undefined) {
  return useQuery({
    queryKey: getRestaurantQueryKey(restaurantId),
    queryFn: restaurantId
      ? ({ signal }) =>
          api.get('/restaurants/{id}', { path: { id: restaurantId }, signal })
      : skipToken,
  });
}

/** Idempotent: a repeated `clientId` corrects its pending restaurant, and a duplicate returns the existing one. */
export function createRestaurant(body: RequestBody<'/restaurants'>) {
  return api.post('/restaurants', { body });
}

export function useMyRecommendations() {
  return useInfiniteQuery({
    queryKey: ['myRecommendations'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/me/recommendations', { query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    // A review can end, and Add meal can add a restaurant, at any time.
    staleTime: 0,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
}

export function createRecommendation(restaurantId: string) {
  return api.post('/recommendations', { body: { restaurantId } });
}

export function useDeleteRecommendation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (restaurantId: string) =>
      api.delete('/recommendations/{restaurantId}', { path: { restaurantId } }),
    onSuccess: () =>
      void invalidateDependentQueries(queryClient, 'recommendations'),
  });
}

/** Deletes a pending restaurant that the user added, with its prices and photos. */
export function useWithdrawRestaurant() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) =>
      api.delete('/restaurants/{id}', { path: { id } }),
    onSuccess: (_, id) =>
      queryClient.removeQueries({
        queryKey: getRestaurantQueryKey(id),
        type: 'inactive',
      }),
    // Also after an error, which can mean that the review has ended.
    onSettled: () =>
      void invalidateDependentQueries(queryClient, 'restaurants', 'prices'),
  });
}
