import { onlineManager } from '@tanstack/react-query';

// The app is online only if both hold. React Query's onlineManager publishes the result.
let isDeviceConnected = true;
let isApiReachable = true;

export function hasDeviceConnection(): boolean {
  return isDeviceConnected;
}

/** A new network counts as reaching the API until a request fails. */
export function setDeviceConnected(isConnected: boolean): void {
  isDeviceConnected = isConnected;
  setApiReachable(true);
}

export function setApiReachable(isReachable: boolean): void {
  isApiReachable = isReachable;
  onlineManager.setOnline(isDeviceConnected && isApiReachable);
}
