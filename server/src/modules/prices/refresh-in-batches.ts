import type { Transaction } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { changeRestaurants } from '../restaurant-changes/change-restaurants.js';
import { refreshMenus } from './save-menus.js';

/** Small enough that a batch neither holds its locks nor blocks the event loop for long. */
const BATCH_SIZE = 20;

/** Runs `refresh` on the restaurants, each batch under its locks and in its own transaction. */
export async function refreshMenusInBatches(
  restaurantIds: string[],
  refresh: (
    batch: string[],
    transaction: Transaction,
  ) => Promise<unknown> = refreshMenus,
): Promise<void> {
  const uniqueIds = [...new Set(restaurantIds)];
  for (let start = 0; start < uniqueIds.length; start += BATCH_SIZE) {
    const batch = uniqueIds.slice(start, start + BATCH_SIZE);
    await runInTransaction(transaction =>
      changeRestaurants(batch, transaction, () => refresh(batch, transaction)),
    );
  }
}
