import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement } from '../../database/query.js';
import type { RealtimeCommand } from './schemas.js';

export const REALTIME_CHANNEL = 'realtime';

/** Every server process receives `commands`; inside a transaction, only once that commits. */
export async function publishCommands(
  commands: RealtimeCommand[],
  transaction?: Transaction,
): Promise<void> {
  const payloads = commands.map(command => JSON.stringify(command));
  await executeStatement(
    sql`SELECT pg_notify(${REALTIME_CHANNEL}, payload) FROM unnest(${payloads}::text[]) payload`,
    transaction,
  );
}
