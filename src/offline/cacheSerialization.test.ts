import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { QueryName } from '../api/invalidation';
import {
  CACHE_MAX_AGE_MS,
  CACHE_MAX_LENGTH,
  deserializeCache,
  serializeCache,
} from './cacheSerialization';

interface CachedQuery {
  key: string;
  data: unknown;
  ageMs?: number;
}

function serializeQueries(queries: CachedQuery[]): string {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  for (const { key, data, ageMs = 0 } of queries) {
    queryClient.setQueryData([key as QueryName], data, {
      updatedAt: Date.now() - ageMs,
    });
  }
  return serializeCache({
    buster: '',
    timestamp: Date.now(),
    clientState: dehydrate(queryClient),
  });
}

function restoreQueries(queries: CachedQuery[]) {
  const { clientState } = deserializeCache(serializeQueries(queries));
  return Object.fromEntries(
    clientState.queries.map(({ queryKey, state }) => [queryKey[0], state.data]),
  );
}

const HALF_OF_LIMIT = 'x'.repeat(CACHE_MAX_LENGTH / 2);

test('a full cache of three-byte characters stays under Android’s 2 MB limit', () => {
  const queries = Array.from({ length: 300 }, (_, index) => ({
    key: `restaurant-${index}`,
    data: '麺'.repeat(10_000),
  }));

  const json = serializeQueries(queries);

  expect(new Blob([json]).size).toBeLessThan(2_000_000);
});

test('the oldest queries are dropped first', () => {
  const restored = restoreQueries([
    { key: 'older', data: HALF_OF_LIMIT, ageMs: 2000 },
    { key: 'newer', data: HALF_OF_LIMIT, ageMs: 1000 },
  ]);

  expect(Object.keys(restored)).toEqual(['newer']);
});

test('Near me is kept ahead of newer queries', () => {
  const restored = restoreQueries([
    { key: 'nearby', data: HALF_OF_LIMIT, ageMs: 2000 },
    { key: 'restaurant', data: HALF_OF_LIMIT, ageMs: 1000 },
  ]);

  expect(Object.keys(restored)).toEqual(['nearby']);
});

test('the nearest restaurants are kept when Near me would fill the cache', () => {
  const restored = restoreQueries([
    { key: 'nearestRestaurants', data: HALF_OF_LIMIT, ageMs: 2000 },
    { key: 'nearby', data: HALF_OF_LIMIT, ageMs: 1000 },
  ]);

  expect(Object.keys(restored)).toEqual(['nearestRestaurants']);
});

test('one oversized query does not evict the rest', () => {
  const restored = restoreQueries([
    { key: 'oversized', data: 'x'.repeat(CACHE_MAX_LENGTH) },
    { key: 'small', data: 'menu', ageMs: 1000 },
  ]);

  expect(restored).toEqual({ small: 'menu' });
});

test('each query expires 30 days after its own fetch', () => {
  const restored = restoreQueries([
    { key: 'recent', data: 1, ageMs: CACHE_MAX_AGE_MS - 60_000 },
    { key: 'expired', data: 2, ageMs: CACHE_MAX_AGE_MS + 60_000 },
  ]);

  expect(restored).toEqual({ recent: 1 });
});

test('a paged list keeps its first page', () => {
  const data = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };

  expect(restoreQueries([{ key: 'list', data }])).toEqual({
    list: { pages: ['first'], pageParams: [null] },
  });
});

test('Near me keeps its later pages', () => {
  const data = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };

  expect(restoreQueries([{ key: 'nearby', data }])).toEqual({ nearby: data });
});
