import { api } from './request';
import type { QueryParams } from './types';

export async function listRestaurants(
  query: QueryParams<'/restaurants'>,
  signal: AbortSignal,
) {
  return (await api.get('/restaurants', { query, signal })).items;
}

/** Returns whether a restaurant that is about to be created is a duplicate or a suspected chain. */
export function checkRestaurant(
  query: QueryParams<'/restaurants/check'>,
  signal: AbortSignal,
) {
  return api.get('/restaurants/check', { query, signal });
}
