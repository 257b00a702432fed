import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement } from '../../database/query.js';
import type { RealtimeCommand } from './schemas.js';

export const REALTIME_CHANNEL = 'realtime';

/** Every server process receives `command`; inside a transaction, only once that commits. */
export async function publishCommand(
  command: RealtimeCommand,
  transaction?: Transaction,
): Promise<void> {
  await executeStatement(
    sql`SELECT pg_notify(${REALTIME_CHANNEL}, ${JSON.stringify(command)})`,
    transaction,
  );
}
