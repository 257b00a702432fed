import type { Transaction } from 'sequelize';
import { publishCommands } from './queries.js';
import type { RealtimeEvent, SocketFilter } from './schemas.js';

export function publishEvent(
  filter: SocketFilter,
  event: RealtimeEvent,
  transaction?: Transaction,
): Promise<void> {
  return publishCommands([{ action: 'send', filter, event }], transaction);
}

/** Sends each event to its user's sockets, in one statement. */
export function publishUserEvents(
  events: { userId: string; event: RealtimeEvent }[],
  transaction: Transaction,
): Promise<void> {
  return publishCommands(
    events.map(({ userId, event }) => ({
      action: 'send',
      filter: { userId },
      event,
    })),
    transaction,
  );
}

/** Closes the sockets of revoked sessions. Their clients do not reconnect. */
export function closeSockets(
  filter: { userId: string } | { sessionId: string },
  transaction?: Transaction,
): Promise<void> {
  return publishCommands([{ action: 'close', filter }], transaction);
}
