import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

export const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Android cannot read a stored value over about 2 MB, and a character takes up to 3 bytes. */
export const CACHE_MAX_LENGTH = 600_000;
/** What an offline cold start and an offline Add meal need. These are dropped last. */
const PRIORITY_KEYS: unknown[] = ['nearby', 'nearestRestaurants'];

type StoredQuery = DehydratedState['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Every restored page is refetched in turn at launch, so only the first is kept. */
function truncatePages(data: unknown): unknown {
  return isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, 1),
        pageParams: data.pageParams.slice(0, 1),
      }
    : data;
}

/** Keeps the last good data without a later refetch's error, and has it refetched on first use. */
function convertToStoredQuery(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function getPriority({ queryKey }: StoredQuery): number {
  return PRIORITY_KEYS.includes(queryKey[0]) ? 1 : 0;
}

function replaceQueries(
  client: PersistedClient,
  queries: StoredQuery[],
): PersistedClient {
  return { ...client, clientState: { mutations: [], queries } };
}

/** Keeps the most recently fetched queries that fit in `CACHE_MAX_LENGTH`. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(convertToStoredQuery)
    .sort(
      (a, b) =>
        getPriority(b) - getPriority(a) ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    );
  const queries: StoredQuery[] = [];
  let totalLength = 0;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (totalLength + length <= CACHE_MAX_LENGTH) {
      queries.push(query);
      totalLength += length;
    }
  }
  return JSON.stringify(replaceQueries(client, queries));
}

/** Expires each query by its own age; the persister's `maxAge` restarts on every write. */
export function deserializeCache(json: string): PersistedClient {
  const client = JSON.parse(json) as PersistedClient;
  return replaceQueries(
    client,
    client.clientState.queries.filter(
      query => Date.now() - query.state.dataUpdatedAt <= CACHE_MAX_AGE_MS,
    ),
  );
}
