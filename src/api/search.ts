import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { api } from './request';
import type { QueryParams, Schema } from './types';

export type SearchResults = Schema<'SearchResults'>;
export type SearchParams = QueryParams<'/search'>;
export type SearchGroup = 'restaurants' | 'dishes' | 'lists';

/** Each query text has its own cache entry, so a slow earlier response cannot replace a later one. */
export function useSearch(params: SearchParams) {
  return useQuery({
    queryKey: ['search', params],
    queryFn: ({ signal }) => api.get('/search', { query: params, signal }),
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}

/** Every result of one group, in pages. */
export function useSearchGroup(group: SearchGroup, params: SearchParams) {
  return useInfiniteQuery({
    queryKey: ['search', params, group],
    queryFn: ({ pageParam, signal }) =>
      api.get(`/search/${group}`, {
        query: { ...params, cursor: pageParam },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data =>
      data.pages.flatMap<SearchResults[SearchGroup][number]>(
        page => page.items,
      ),
    meta: { persist: false },
  });
}
