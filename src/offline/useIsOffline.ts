import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** True if the device has no network, or has one that does not reach the API. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(
    onlineManager.subscribe,
    () => !onlineManager.isOnline(),
  );
}
