import { EventEmitter, once } from 'node:events';
import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import type { Dependencies } from '../dependencies.js';
import { Session } from '../models/session.js';
import { redeliverMissedNotifications } from '../modules/notifications/delivery.js';
import type {
  RealtimeCommand,
  SocketFilter,
} from '../modules/realtime/schemas.js';
import { listenForCommands } from './command-listener.js';
import { CLOSE_CODES, UserSocket } from './user-socket.js';

export const HEARTBEAT_INTERVAL_MS = 25_000;
/** `closeTimeout` bounds how long an unresponsive client can delay a shutdown. */
const SOCKET_OPTIONS = {
  noServer: true,
  path: '/realtime',
  maxPayload: 1024,
  closeTimeout: 2_000,
};

/** Serves the WebSocket at `/realtime`, and relays to it the commands that any process publishes. */
export async function startRealtime(
  httpServer: Server,
  { config, logger }: Dependencies,
): Promise<{ stop(): Promise<void> }> {
  const sockets = new Set<UserSocket>();
  /** A list change sends one command for each follower, so finding a user's sockets must not scan them all. */
  const socketsByUserId = new Map<string, Set<UserSocket>>();

  function findSockets({ userId, sessionId }: SocketFilter): UserSocket[] {
    const candidates = userId ? (socketsByUserId.get(userId) ?? []) : sockets;
    return [...candidates].filter(
      ({ viewer }) => viewer && (!sessionId || viewer.sessionId === sessionId),
    );
  }

  function indexSocket(socket: UserSocket, userId: string): void {
    if (sockets.has(socket)) {
      const userSockets = socketsByUserId.get(userId) ?? new Set();
      socketsByUserId.set(userId, userSockets.add(socket));
    }
  }

  function removeSocket(socket: UserSocket): void {
    sockets.delete(socket);
    if (socket.viewer) {
      const userSockets = socketsByUserId.get(socket.viewer.id);
      userSockets?.delete(socket);
      if (userSockets?.size === 0) {
        socketsByUserId.delete(socket.viewer.id);
      }
    }
  }

  function runCommand(command: RealtimeCommand): void {
    for (const socket of findSockets(command.filter)) {
      if (command.action === 'send') {
        socket.sendEvent(command.event);
      } else {
        socket.close(CLOSE_CODES.unauthorized);
      }
    }
  }

  /** Covers a session whose `close` command this process did not receive. */
  async function closeRevokedSockets(): Promise<void> {
    const sessionIds = [...sockets].flatMap(
      ({ viewer }) => viewer?.sessionId ?? [],
    );
    const sessions = await Session.findAll({
      attributes: ['id'],
      where: { id: sessionIds },
      raw: true,
    });
    const validIds = new Set(sessions.map(session => session.id));
    for (const sessionId of sessionIds.filter(id => !validIds.has(id))) {
      runCommand({ action: 'close', filter: { sessionId } });
    }
  }

  async function recoverMissedCommands(): Promise<void> {
    await closeRevokedSockets();
    runCommand({ action: 'send', filter: {}, event: { type: 'resync' } });
    for (const userId of [...socketsByUserId.keys()]) {
      await redeliverMissedNotifications(userId);
    }
  }

  const stopController = new AbortController();
  const listenerEvents = new EventEmitter();
  const listener = listenForCommands(
    {
      databaseUrl: config.databaseUrl,
      logger,
      onCommand: runCommand,
      async onListening() {
        await recoverMissedCommands();
        listenerEvents.emit('ready');
      },
    },
    stopController.signal,
  );
  await once(listenerEvents, 'ready');

  const socketServer = new WebSocketServer(SOCKET_OPTIONS);
  function handleUpgrade(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
  ): void {
    socketServer.handleUpgrade(request, stream, head, webSocket => {
      const socket = new UserSocket(webSocket, logger, indexSocket);
      sockets.add(socket);
      webSocket.on('close', () => removeSocket(socket));
    });
  }
  httpServer.on('upgrade', handleUpgrade);

  const heartbeatTimer = setInterval(() => {
    findSockets({}).forEach(socket => socket.sendHeartbeat());
    closeRevokedSockets().catch((error: unknown) =>
      logger.warn({ err: error }, 'socket session check failed'),
    );
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(heartbeatTimer);
      stopController.abort();
      httpServer.off('upgrade', handleUpgrade);
      socketServer.close();
      sockets.forEach(socket => socket.close(CLOSE_CODES.goingAway));
      await Promise.all([listener, once(socketServer, 'close')]);
    },
  };
}
