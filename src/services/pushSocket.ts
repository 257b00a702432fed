import { AppState, type AppStateStatus } from 'react-native';
import type { PushEvent, PushListener, PushService } from './push';
import { openPushConnection } from './pushConnection';

/**
 * Delivers events over the API's WebSocket while the app is in the foreground.
 * On each connection the server resends the notifications that were missed.
 */
export function createSocketPushService(apiUrl: string): PushService {
  const url = `${apiUrl.replace(/^http/, 'ws')}/realtime`;
  const listeners = new Set<PushListener>();

  function emitEvent(event: PushEvent) {
    listeners.forEach(listener => listener(event));
  }

  return {
    register(sessionToken) {
      let closeConnection: (() => void) | null = null;

      function handleAppState(state: AppStateStatus) {
        if (state === 'background') {
          closeConnection?.();
          closeConnection = null;
        } else {
          closeConnection ??= openPushConnection({
            url,
            sessionToken,
            onReady: () => emitEvent({ type: 'resync' }),
            onEvent: emitEvent,
          });
        }
      }

      const subscription = AppState.addEventListener('change', handleAppState);
      handleAppState(AppState.currentState);
      return () => {
        subscription.remove();
        closeConnection?.();
      };
    },

    onReceive(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
