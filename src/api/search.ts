import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from './request';
import type { QueryParams, Schema } from './types';

export type SearchResults = Schema<'SearchResults'>;

/** Each query text has its own cache entry, so a slow earlier response cannot replace a later one. */
export function useSearch(params: QueryParams<'/search'>) {
  return useQuery({
    queryKey: ['search', params],
    queryFn: ({ signal }) => api.get('/search', { query: params, signal }),
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}
