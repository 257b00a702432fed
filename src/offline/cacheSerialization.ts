import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

export const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Android cannot read a stored value over about 2 MB, and a character takes up to 3 bytes. */
export const CACHE_MAX_LENGTH = 600_000;
/**
 * What an offline Add meal and an offline cold start need. The newest queries of these names are
 * dropped last. `nearby` comes second, since two long lists alone can fill the cache.
 */
const PRIORITY_NAMES = ['nearestRestaurants', 'nearby'];
const PRIORITY_QUERY_COUNT = 2;
/** The lists whose later pages are kept too. */
const DEEP_LIST_NAMES: unknown[] = ['nearby', 'nearbyFavourites'];
/** 400 rows, which take about half of `CACHE_MAX_LENGTH`. */
const MAX_PAGE_COUNT = 20;

type StoredQuery = DehydratedState['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Every restored page is refetched in turn at launch, so a list keeps only its first unless it is needed offline. */
function truncatePages({ queryKey, state: { data } }: StoredQuery): unknown {
  const pageCount = DEEP_LIST_NAMES.includes(queryKey[0]) ? MAX_PAGE_COUNT : 1;
  return isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, pageCount),
        pageParams: data.pageParams.slice(0, pageCount),
      }
    : data;
}

/** Keeps the last good data without a later refetch's error, and has it refetched on first use. */
function convertToStoredQuery(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query),
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function sortByPriority(queries: StoredQuery[]): StoredQuery[] {
  const newestFirst = [...queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const priorityQueries = PRIORITY_NAMES.flatMap(name =>
    newestFirst
      .filter(query => query.queryKey[0] === name)
      .slice(0, PRIORITY_QUERY_COUNT),
  );
  return [...new Set([...priorityQueries, ...newestFirst])];
}

function replaceQueries(
  client: PersistedClient,
  queries: StoredQuery[],
): PersistedClient {
  return { ...client, clientState: { mutations: [], queries } };
}

/** Keeps the most recently fetched queries that fit in `CACHE_MAX_LENGTH`. */
export function serializeCache(client: PersistedClient): string {
  const candidates = sortByPriority(
    client.clientState.queries.map(convertToStoredQuery),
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
