import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement } from '../../database/query.js';

/** Reassigns the open reports about `duplicateId` to `targetId`, dropping those that would be duplicates. */
export async function moveOpenReports(
  duplicateId: string,
  targetId: string,
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    sql`WITH moved AS (DELETE FROM reports WHERE target_id = ${duplicateId} AND status = 'open' RETURNING *)
      INSERT INTO reports (reporter_id, target_type, target_id, reason, note, snapshot, author_id, created_at)
      SELECT reporter_id, target_type, ${targetId}, reason, note, snapshot, author_id, created_at FROM moved
      ON CONFLICT DO NOTHING`,
    transaction,
  );
}
