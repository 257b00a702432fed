import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getFoodlistOptions, useSavedFoodlists } from '../../api/foodlists';

/** Keeps the current version of each saved list in the persisted cache, so that it opens offline. */
export function useSavedFoodlistsPrefetch(): void {
  const queryClient = useQueryClient();
  const {
    data: lists,
    dataUpdatedAt,
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
  } = useSavedFoodlists();

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  // `dataUpdatedAt` repeats a failed prefetch after the next successful refetch.
  useEffect(() => {
    for (const { id, updatedAt } of lists ?? []) {
      const options = getFoodlistOptions(id);
      if (queryClient.getQueryData(options.queryKey)?.updatedAt !== updatedAt) {
        void queryClient.prefetchQuery({ ...options, staleTime: 0 });
      }
    }
  }, [lists, dataUpdatedAt, queryClient]);
}
