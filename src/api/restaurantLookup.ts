import { apiClient } from './client';
import type { QueryParams, ResponseBody } from './types';

export async function listRestaurants(
  params: QueryParams<'/restaurants'>,
  signal: AbortSignal,
) {
  const { data } = await apiClient.get<ResponseBody<'/restaurants'>>(
    '/restaurants',
    { params, signal },
  );
  return data.items;
}

/** Says whether a restaurant that is about to be added is a duplicate or a suspected chain. */
export async function checkRestaurant(
  params: QueryParams<'/restaurants/check'>,
  signal: AbortSignal,
) {
  const { data } = await apiClient.get<ResponseBody<'/restaurants/check'>>(
    '/restaurants/check',
    { params, signal },
  );
  return data;
}
