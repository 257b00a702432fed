import type { Transaction } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { enqueueJob } from '../../database/enqueue-job.js';
import {
  listRestaurantIdsAcrossLimit,
  saveReferencePrices,
} from './queries/reference-prices.js';
import { refreshMenusInBatches } from './refresh-in-batches.js';

export const REFRESH_REFERENCE_PRICES_JOB = 'refresh_reference_prices';

/** Runs `refreshReferencePrices` ahead of its schedule. A job key would make concurrent transactions wait for each other. */
export function requestReferencePrices(
  transaction: Transaction,
): Promise<void> {
  return enqueueJob(REFRESH_REFERENCE_PRICES_JOB, {}, { transaction });
}

/**
 * Recomputes every reference price, and holds back or releases the meals that it now decides differently. The classifier
 * reads the reference price too: it runs again where there is a first one, and otherwise at a restaurant's next change.
 */
export async function refreshReferencePrices(): Promise<void> {
  const newlyCoveredIds = await runInTransaction(async transaction => [
    ...(await saveReferencePrices('city', transaction)),
    ...(await saveReferencePrices('currency', transaction)),
  ]);
  await refreshMenusInBatches([
    ...(await listRestaurantIdsAcrossLimit()),
    ...newlyCoveredIds,
  ]);
}
