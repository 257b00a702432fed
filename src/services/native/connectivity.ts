import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '..';

export function createConnectivityService(): ConnectivityService {
  // The app learns from its own requests whether the API is reachable, so the library's
  // polling of a Google address is not needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the network type is unknown.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
