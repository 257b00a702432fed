import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { apiClient } from './client';
import type { RequestBody, ResponseBody, Schema } from './types';

export type RestaurantDetail = Schema<'RestaurantDetail'>;
export type Recommendation = Schema<'Recommendation'>;

export const getRestaurantQueryKey = (restaurantId: string | undefined) =>
  ['restaurant', restaurantId] as const;

/** Idle while `restaurantId` is undefined. */
export function useRestaurant(restaurantId: string | undefined) {
  return useQuery({
    queryKey: getRestaurantQueryKey(restaurantId),
    queryFn: restaurantId
      ? async ({ signal }) => {
          const { data } = await apiClient.get<RestaurantDetail>(
            `/restaurants/${restaurantId}`,
            { signal },
          );
          return data;
        }
      : skipToken,
  });
}

/** Safe to repeat: the same `clientId`, or a duplicate, returns the existing restaurant. */
export async function createRestaurant(body: RequestBody<'/restaurants'>) {
  const { data } = await apiClient.post<ResponseBody<'/restaurants', 'post'>>(
    '/restaurants',
    body,
  );
  return data;
}

export function useMyRecommendations() {
  return useInfiniteQuery({
    queryKey: ['myRecommendations'],
    queryFn: async ({ pageParam, signal }) => {
      const { data } = await apiClient.get<ResponseBody<'/me/recommendations'>>(
        '/me/recommendations',
        { params: { cursor: pageParam }, signal },
      );
      return data;
    },
    initialPageParam: undefined as string | undefined,
    // A review can end, and Add meal can add a restaurant, at any time.
    staleTime: 0,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
}

export async function createRecommendation(restaurantId: string) {
  const { data } = await apiClient.post<Recommendation>('/recommendations', {
    restaurantId,
  });
  return data;
}

/** Vote counts show on most screens, so a change marks every read as stale. */
export function useRecommendationMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

export function useDeleteRecommendation() {
  return useRecommendationMutation((restaurantId: string) =>
    apiClient.delete(`/recommendations/${restaurantId}`),
  );
}
