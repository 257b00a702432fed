import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement } from './query.js';

/** Serializes transactions on `key` where no row exists yet to lock. */
export async function acquireAdvisoryLock(
  key: string,
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
    transaction,
  );
}
