import sql from 'sql-template-tag';
import { executeStatement } from '../../database/query.js';
import { getDateDaysAgo } from '../../time.js';

/** A client id matters only to a phone that lost the response and has been offline since. */
const CLIENT_ID_RETENTION_DAYS = 365;
const DELETION_BATCH_SIZE = 10_000;

export async function deleteExpiredClientIds(): Promise<void> {
  let deletedRows;
  do {
    deletedRows = await executeStatement(sql`
      DELETE FROM client_mutations WHERE (user_id, operation, client_id) IN (
        SELECT user_id, operation, client_id FROM client_mutations
        WHERE created_at < ${getDateDaysAgo(CLIENT_ID_RETENTION_DAYS)} LIMIT ${DELETION_BATCH_SIZE}
      ) RETURNING 1`);
  } while (deletedRows.length === DELETION_BATCH_SIZE);
}
