import type { Transaction } from 'sequelize';
import { publishCommand } from './queries.js';
import type { RealtimeEvent, SocketFilter } from './schemas.js';

export function publishEvent(
  filter: SocketFilter,
  event: RealtimeEvent,
  transaction?: Transaction,
): Promise<void> {
  return publishCommand({ action: 'send', filter, event }, transaction);
}

/** Closes the sockets of revoked sessions. Their clients do not reconnect. */
export function closeSockets(
  filter: { userId: string } | { sessionId: string },
  transaction?: Transaction,
): Promise<void> {
  return publishCommand({ action: 'close', filter }, transaction);
}
