import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { useQueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useSession } from '../context/SessionContext';
import {
  CACHE_MAX_AGE_MS,
  deserializeCache,
  serializeCache,
} from './cacheSerialization';

export const CACHE_STORAGE_KEY = 'queryCache';
/** Increment when a release cannot render the responses that an earlier one cached. */
const CACHE_VERSION = 1;

/** A cache that was written with another buster is discarded, so accounts never share one. */
function getBuster(accountId: string | null): string {
  return `${CACHE_VERSION}:${accountId ?? 'guest'}`;
}

function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.persist !== false;
}

/** Restores the account's cached reads before rendering its children, and keeps them stored. */
export function PersistedCacheGate({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const accountId = useSession().user?.id ?? null;
  const cachedAccountId = useRef(accountId);
  const [isRestored, setIsRestored] = useState(false);
  const [persister] = useState(() =>
    createAsyncStoragePersister({
      storage: AsyncStorage,
      key: CACHE_STORAGE_KEY,
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
  );

  useEffect(() => {
    const finishRestore = () => setIsRestored(true);
    // The library deletes an unreadable cache before it rejects, and the app starts without one.
    persistQueryClientRestore({
      queryClient,
      persister,
      buster: getBuster(cachedAccountId.current),
      maxAge: CACHE_MAX_AGE_MS,
    }).then(finishRestore, finishRestore);
  }, [queryClient, persister]);

  useEffect(() => {
    if (!isRestored) {
      return;
    }
    const previousAccountId = cachedAccountId.current;
    cachedAccountId.current = accountId;
    if (previousAccountId === null && accountId !== null) {
      // A guest's reads are public, so they stay on screen while the member's load.
      void queryClient.invalidateQueries();
    } else if (previousAccountId !== accountId) {
      void persister.removeClient();
      void queryClient.resetQueries();
    }
    return persistQueryClientSubscribe({
      queryClient,
      persister,
      buster: getBuster(accountId),
      dehydrateOptions: { shouldDehydrateQuery },
    });
  }, [accountId, isRestored, queryClient, persister]);

  return isRestored ? children : null;
}
