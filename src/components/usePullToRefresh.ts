import { useState } from 'react';

/** A list's refresh props. Only a pull shows the spinner, not a refetch in the background. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
