import type { Logger } from 'pino';
import type { RawData, WebSocket } from 'ws';
import type { Viewer } from '../http/authentication.js';
import { findViewer } from '../modules/auth/sessions.js';
import {
  acknowledgeNotification,
  redeliverMissedNotifications,
} from '../modules/notifications/delivery.js';
import {
  clientMessageSchema,
  type RealtimeEvent,
  type ServerMessage,
} from '../modules/realtime/schemas.js';

export const CLOSE_CODES = {
  goingAway: 1001,
  invalidMessage: 1008,
  tryAgainLater: 1013,
  unauthorized: 4401,
};

const AUTHENTICATION_TIMEOUT_MS = 10_000;

function parseClientMessage(data: RawData) {
  try {
    return clientMessageSchema.parse(
      JSON.parse(Buffer.isBuffer(data) ? data.toString() : ''),
    );
  } catch {
    return null;
  }
}

/** One client's connection. It receives nothing until its first message has authenticated it. */
export class UserSocket {
  viewer: Viewer | null = null;
  private hasSentToken = false;
  private isAwaitingPong = false;
  private readonly unacknowledgedIds = new Set<string>();

  constructor(
    private readonly socket: WebSocket,
    logger: Logger,
    private readonly onAuthenticated: (
      socket: UserSocket,
      userId: string,
    ) => void,
  ) {
    const authenticationTimer = setTimeout(() => {
      if (!this.viewer) {
        socket.terminate();
      }
    }, AUTHENTICATION_TIMEOUT_MS);
    socket.on('close', () => clearTimeout(authenticationTimer));
    socket.on('error', error => logger.debug({ err: error }, 'socket failed'));
    socket.on('pong', () => (this.isAwaitingPong = false));
    socket.on('message', data => {
      this.handleMessage(data).catch((error: unknown) => {
        logger.warn({ err: error }, 'socket message failed');
        // An authenticated socket stays open: redelivery compensates for the failure once the database recovers.
        if (!this.viewer) {
          this.close(CLOSE_CODES.tryAgainLater);
        }
      });
    });
  }

  sendEvent(event: RealtimeEvent): void {
    if (event.type === 'notification') {
      this.unacknowledgedIds.add(event.notification.id);
    }
    this.sendMessage(event);
  }

  /** Terminates the connection if the previous heartbeat got no pong. */
  sendHeartbeat(): void {
    if (this.isAwaitingPong) {
      this.socket.terminate();
      return;
    }
    this.isAwaitingPong = true;
    this.socket.ping();
    // React Native responds to pings without exposing them, so the app watches for this message.
    this.sendMessage({ type: 'heartbeat' });
  }

  close(code: number): void {
    this.socket.close(code);
  }

  private sendMessage(message: ServerMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  private async handleMessage(data: RawData): Promise<void> {
    const message = parseClientMessage(data);
    if (message?.type === 'authenticate' && !this.hasSentToken) {
      this.hasSentToken = true;
      await this.authenticate(message.token);
    } else if (message?.type === 'acknowledge' && this.viewer) {
      if (this.unacknowledgedIds.delete(message.notificationId)) {
        await acknowledgeNotification(message.notificationId);
      }
    } else {
      this.close(CLOSE_CODES.invalidMessage);
    }
  }

  private async authenticate(token: string): Promise<void> {
    this.viewer = await findViewer(token);
    if (!this.viewer) {
      this.close(CLOSE_CODES.unauthorized);
      return;
    }
    this.onAuthenticated(this, this.viewer.id);
    this.sendMessage({ type: 'ready' });
    await redeliverMissedNotifications(this.viewer.id);
  }
}
