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
export type NewRestaurantBody = RequestBody<'/restaurants'>;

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
export async function createRestaurant(body: NewRestaurantBody) {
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
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
}

/** Vote counts show on most screens, so a change marks every read as stale. */
function useVoteMutation<Variables, Result>(
  mutationFn: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

/** Takes the id of an existing restaurant, or a new restaurant, which is created first. */
export function useCreateRecommendation() {
  return useVoteMutation(async (restaurant: string | NewRestaurantBody) => {
    const restaurantId =
      typeof restaurant === 'string'
        ? restaurant
        : (await createRestaurant(restaurant)).id;
    const { data } = await apiClient.post<Recommendation>('/recommendations', {
      restaurantId,
    });
    return data;
  });
}

export function useDeleteRecommendation() {
  return useVoteMutation((restaurantId: string) =>
    apiClient.delete(`/recommendations/${restaurantId}`),
  );
}
