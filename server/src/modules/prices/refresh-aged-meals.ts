import { listRestaurantIdsWithAgedMeals } from './queries/aged-meals.js';
import { refreshMenusInBatches } from './refresh-in-batches.js';
import { refreshMenus } from './save-menus.js';

/** Applies what time changes, however long ago: verifications that lapse, prices that go stale, accounts a week old. */
export async function refreshAgedMeals(signal?: AbortSignal): Promise<void> {
  await refreshMenusInBatches(
    await listRestaurantIdsWithAgedMeals(),
    (batch, transaction) => {
      signal?.throwIfAborted();
      return refreshMenus(batch, transaction);
    },
  );
}
