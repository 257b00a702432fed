import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { runInTransaction } from '../../database/connection.js';
import { executeStatement } from '../../database/query.js';

export const clientIdSchema = z.string().min(1).max(100);

interface MutationKey {
  userId: string;
  operation: string;
  clientId: string;
}

/**
 * Runs `mutate` in a transaction, once per key. A repeat, also a concurrent one, gets the first result back. The result
 * is stored as JSON for as long as the account exists, so it must hold ids rather than other users' names.
 */
export function runOnce<Result extends object>(
  { userId, operation, clientId }: MutationKey,
  mutate: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(async transaction => {
    // On a conflict, the update waits for the first transaction and returns the row that it wrote.
    const [claim] = await executeStatement<{ result: Result | null }>(
      sql`INSERT INTO client_mutations (user_id, operation, client_id) VALUES (${userId}, ${operation}, ${clientId})
        ON CONFLICT (user_id, operation, client_id) DO UPDATE SET result = client_mutations.result RETURNING result`,
      transaction,
    );
    if (claim?.result) {
      return claim.result;
    }
    const result = await mutate(transaction);
    await executeStatement(
      sql`UPDATE client_mutations SET result = ${JSON.stringify(result)}
        WHERE user_id = ${userId} AND operation = ${operation} AND client_id = ${clientId}`,
      transaction,
    );
    return result;
  });
}
