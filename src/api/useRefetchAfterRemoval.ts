import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { dependsOn } from './invalidation';

/** Once a screen finds its subject removed, refetches the queries that may still list it. */
export function useRefetchAfterRemoval(isRemoved: boolean): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (isRemoved) {
      // Refetching the screen's own failed query would clear its error and repeat this effect.
      void queryClient.invalidateQueries({
        predicate: query =>
          query.state.status !== 'error' &&
          dependsOn(query, ['prices', 'restaurants']),
      });
    }
  }, [isRemoved, queryClient]);
}
