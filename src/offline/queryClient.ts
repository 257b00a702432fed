import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../api/errors';

const STALE_TIME_MS = 30_000;

/** Retrying a 4xx changes nothing, and a query that failed offline is refetched on reconnection. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return (
    failureCount === 0 && error instanceof ApiError && error.status === 500
  );
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Offline requests fail instead of pausing, so no screen waits on a skeleton.
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: shouldRetryQuery,
        staleTime: STALE_TIME_MS,
        // A collected query is also removed from the persisted cache, and 30 days overflows setTimeout.
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
