import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';

export const REALTIME_CHANNEL = 'realtime';

export type NotificationContent =
  | { id: string; type: 'list_changed'; listId: string; listTitle: string }
  | {
      id: string;
      type: 'upvote';
      restaurantId: string;
      restaurantName: string;
    };

/** What a socket receives. Only `notification` is shown to the member; the others mark cached data as stale. */
export type RealtimeEvent =
  | { type: 'notification'; notification: NotificationContent }
  | { type: 'list_changed'; listId: string; cityId: string }
  | { type: 'upvote'; listId: string | null; restaurantId: string }
  | { type: 'resync' };

/** Selects the sockets of one member or one session. With neither field, it selects all sockets. */
export interface SocketFilter {
  userId?: string;
  sessionId?: string;
}

export type RealtimeCommand =
  | { action: 'send'; filter: SocketFilter; event: RealtimeEvent }
  | { action: 'close'; filter: SocketFilter };

/** Every server process receives `command`; inside a transaction, only once that commits. */
async function publishCommand(
  command: RealtimeCommand,
  transaction?: Transaction,
): Promise<void> {
  await selectRows(
    sql`SELECT pg_notify(${REALTIME_CHANNEL}, ${JSON.stringify(command)})`,
    transaction,
  );
}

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
