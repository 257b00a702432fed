import { runInTransaction } from '../database/connection.js';
import { loadCities } from '../modules/cities/load-cities.js';
import { listRestaurantIdsWithOldTimeZone } from '../modules/cities/load-queries.js';
import { changeRestaurants } from '../modules/restaurant-changes/change-restaurants.js';

const BATCH_SIZE = 500;

/** Loads a newer extract of cities, and gives restaurants' summaries the time zones that it changed. */
export async function updateCities(): Promise<void> {
  await loadCities();
  const ids = await listRestaurantIdsWithOldTimeZone();
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    await runInTransaction(transaction =>
      changeRestaurants(ids.slice(start, start + BATCH_SIZE), transaction, () =>
        Promise.resolve(),
      ),
    );
  }
}
