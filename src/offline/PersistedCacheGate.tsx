import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  useQueryClient,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { removePendingRestaurants } from '../api/nearbyCache';
import { useSession } from '../context/SessionContext';
import {
  CACHE_MAX_AGE_MS,
  deserializeCache,
  serializeCache,
} from './cacheSerialization';

export const CACHE_STORAGE_KEY = 'queryCache';
/** Increment when a release cannot render the responses that an earlier one cached. */
const CACHE_VERSION = 2;

const PUBLIC_QUERY_NAMES: unknown[] = ['nearby', 'cityCategories'];

/** A cache that was written with another buster is discarded, so accounts never share one. */
function getBuster(accountId: string | null): string {
  return `${CACHE_VERSION}:${accountId ?? 'guest'}`;
}

function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.persist !== false;
}

/** Its writes are throttled, so `isCurrent` drops one that is due after its account has signed out. */
function createPersister(isCurrent = () => true) {
  return createAsyncStoragePersister({
    storage: {
      getItem: key => AsyncStorage.getItem(key),
      setItem: (key, json) => isCurrent() && AsyncStorage.setItem(key, json),
      removeItem: key => AsyncStorage.removeItem(key),
    },
    key: CACHE_STORAGE_KEY,
    serialize: serializeCache,
    deserialize: deserializeCache,
  });
}

/** Clears an account's queries. Near me stays, without the account's own rows, so that signing out offline leaves a list. */
function keepPublicQueries(queryClient: QueryClient): void {
  removePendingRestaurants(queryClient);
  void queryClient.resetQueries({
    predicate: query => !PUBLIC_QUERY_NAMES.includes(query.queryKey[0]),
  });
  void queryClient.invalidateQueries({ queryKey: ['nearby'] });
}

/** Restores the account's query cache before rendering its children, and persists its changes. */
export function PersistedCacheGate({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const accountId = useSession().user?.id ?? null;
  const cachedAccountId = useRef(accountId);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const finishRestore = () => setIsRestored(true);
    // The library deletes an unreadable cache before it rejects, and the app starts without one.
    persistQueryClientRestore({
      queryClient,
      persister: createPersister(),
      buster: getBuster(cachedAccountId.current),
      maxAge: CACHE_MAX_AGE_MS,
    }).then(finishRestore, finishRestore);
  }, [queryClient]);

  useEffect(() => {
    if (!isRestored) {
      return;
    }
    let isCurrent = true;
    const persister = createPersister(() => isCurrent);
    const previousAccountId = cachedAccountId.current;
    cachedAccountId.current = accountId;
    if (previousAccountId === null && accountId !== null) {
      // A guest's queries are public, so they stay rendered while they are refetched.
      void queryClient.invalidateQueries();
    } else if (previousAccountId !== accountId) {
      void persister.removeClient();
      keepPublicQueries(queryClient);
    }
    const unsubscribe = persistQueryClientSubscribe({
      queryClient,
      persister,
      buster: getBuster(accountId),
      dehydrateOptions: { shouldDehydrateQuery },
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [accountId, isRestored, queryClient]);

  return isRestored ? children : null;
}
