import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement } from '../../database/query.js';
import type { RealtimeEvent } from './schemas.js';

export const REALTIME_CHANNEL = 'realtime';

/** Selects the sockets of one user or one session. With neither field, it selects all sockets. */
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
  await executeStatement(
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
