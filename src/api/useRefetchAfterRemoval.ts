import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Once a screen finds its subject removed, refetches the reads that may still list it. */
export function useRefetchAfterRemoval(isRemoved: boolean): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (isRemoved) {
      // Refetching the screen's own failed read would clear its error and repeat this effect.
      void queryClient.invalidateQueries({
        predicate: query => query.state.status !== 'error',
      });
    }
  }, [isRemoved, queryClient]);
}
