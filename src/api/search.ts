import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { apiClient } from './client';
import type { QueryParams, Schema } from './types';

export type SearchResults = Schema<'SearchResults'>;

/** Each query text has its own cache entry, so a slow earlier response cannot replace a later one. */
export function useSearch(params: QueryParams<'/search'>) {
  return useQuery({
    queryKey: ['search', params],
    queryFn: async ({ signal }) => {
      const response = await apiClient.get<SearchResults>('/search', {
        params,
        signal,
      });
      return response.data;
    },
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}
