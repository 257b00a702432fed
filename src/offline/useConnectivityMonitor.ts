import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { setDeviceConnected } from '../api/connectivity';
import { api } from '../api/request';
import { useServices } from '../context/ServicesContext';
import { useIsOffline } from './useIsOffline';

export const PROBE_INTERVAL_MS = 5_000;

/** The client's interceptors record whether the API responded, so the result is unused. */
function probeApi(): void {
  api.get('/health', { timeout: PROBE_INTERVAL_MS }).catch(() => {});
}

/** Publishes connectivity and foreground state to React Query. */
export function useConnectivityMonitor(): void {
  const { connectivity } = useServices();
  const isOffline = useIsOffline();

  useEffect(() => connectivity.subscribe(setDeviceConnected), [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isOffline) {
      return;
    }
    const timer = setInterval(probeApi, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline]);
}
