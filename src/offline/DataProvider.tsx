import { QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { setApiUrl } from '../api/client';
import { showToast } from '../components/Toast';
import { useServices } from '../context/ServicesContext';
import { SessionProvider } from '../context/SessionContext';
import { i18n } from '../i18n';
import { OfflineQueueProvider } from './OfflineQueueContext';
import { PersistedCacheGate } from './PersistedCacheGate';
import { createQueryClient } from './queryClient';
import { useConnectivityMonitor } from './useConnectivityMonitor';

function showSessionExpired(): void {
  showToast(i18n.t('sessionEnded'), 'info');
}

/**
 * Provides the session, the query cache and the offline queue. Its children render once
 * local storage has been read, without waiting for the network.
 */
export function DataProvider({ children }: { children: ReactNode }) {
  const { apiUrl } = useServices();
  const [queryClient] = useState(createQueryClient);
  useLayoutEffect(() => setApiUrl(apiUrl), [apiUrl]);
  useConnectivityMonitor();

  return (
    <QueryClientProvider client={queryClient}>
      <SessionProvider onSessionExpired={showSessionExpired}>
        <PersistedCacheGate>
          <OfflineQueueProvider>{children}</OfflineQueueProvider>
        </PersistedCacheGate>
      </SessionProvider>
    </QueryClientProvider>
  );
}
