import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { executeStatement } from '../../database/query.js';

export interface MutationKey {
  userId: string;
  operation: string;
  clientId: string;
}

/** Inserts `key`, or returns its stored result. On a conflict, the update waits for the transaction that inserted it. */
export async function claimMutation<Result>(
  { userId, operation, clientId }: MutationKey,
  transaction: Transaction,
): Promise<Result | null> {
  const [claim] = await executeStatement<{ result: Result | null }>(
    sql`INSERT INTO client_mutations (user_id, operation, client_id) VALUES (${userId}, ${operation}, ${clientId})
      ON CONFLICT (user_id, operation, client_id) DO UPDATE SET result = client_mutations.result RETURNING result`,
    transaction,
  );
  return claim?.result ?? null;
}

export async function saveMutationResult(
  { userId, operation, clientId }: MutationKey,
  result: object,
  transaction: Transaction,
): Promise<void> {
  await executeStatement(
    sql`UPDATE client_mutations SET result = ${JSON.stringify(result)}
      WHERE user_id = ${userId} AND operation = ${operation} AND client_id = ${clientId}`,
    transaction,
  );
}
