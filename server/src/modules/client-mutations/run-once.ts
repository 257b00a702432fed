import type { Transaction } from 'sequelize';
import { z } from 'zod';
import { runInTransaction } from '../../database/connection.js';
import {
  claimMutation,
  saveMutationResult,
  type MutationKey,
} from './queries.js';

export const clientIdSchema = z.string().min(1).max(100);

/**
 * Runs `mutate` in a transaction, once per key. A retry, also a concurrent one, returns the first result. The result is
 * stored as JSON for a year, so it must hold ids rather than other users' names.
 */
export function runOnce<Result extends object>(
  key: MutationKey,
  mutate: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(async transaction => {
    const storedResult = await claimMutation<Result>(key, transaction);
    if (storedResult) {
      return storedResult;
    }
    const result = await mutate(transaction);
    await saveMutationResult(key, result, transaction);
    return result;
  });
}
