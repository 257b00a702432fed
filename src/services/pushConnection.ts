import type {
  ClientSocketMessage,
  PushEvent,
  ServerSocketMessage,
} from './push';

interface PushConnectionOptions {
  url: string;
  sessionToken: string;
  onReady: () => void;
  onEvent: (event: PushEvent) => void;
}

const UNAUTHORIZED_CLOSE_CODE = 4401;
/** The server sends a heartbeat every 25 s, so this allows one to be lost. */
const IDLE_TIMEOUT_MS = 60_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads out the clients of a restarted server. */
function getReconnectDelay(failureCount: number): number {
  const delay = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return delay * (0.5 + Math.random() / 2);
}

/**
 * Keeps an authenticated WebSocket open until the returned function is called
 * or the server rejects `sessionToken`.
 */
export function openPushConnection({
  url,
  sessionToken,
  onReady,
  onEvent,
}: PushConnectionOptions): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(timer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect() {
    disconnect();
    timer = setTimeout(connect, getReconnectDelay(failureCount));
    failureCount += 1;
  }

  function resetIdleTimer() {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function sendMessage(message: ClientSocketMessage) {
    socket.send(JSON.stringify(message));
  }

  function handleMessage(message: ServerSocketMessage) {
    resetIdleTimer();
    if (message.type === 'ready') {
      failureCount = 0;
      onReady();
    } else if (message.type !== 'heartbeat') {
      onEvent(message);
    }
    if (message.type === 'notification') {
      const notificationId = message.notification.id;
      sendMessage({ type: 'acknowledge', notificationId });
    }
  }

  function handleClose(code: number | undefined) {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      disconnect();
      onEvent({ type: 'unauthorized' });
    } else {
      scheduleReconnect();
    }
  }

  function connect() {
    socket = new WebSocket(url);
    resetIdleTimer();
    // The token travels in the first message because proxies log URLs.
    socket.onopen = () =>
      sendMessage({ type: 'authenticate', token: sessionToken });
    socket.onmessage = event =>
      handleMessage(JSON.parse(String(event.data)) as ServerSocketMessage);
    socket.onclose = event => handleClose(event.code);
  }

  connect();
  return disconnect;
}
