import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { runInTransaction } from '../../database/connection.js';
import { Restaurant } from '../../models/restaurant.js';
import { parseOpeningHours } from '../opening-hours/parse-opening-hours.js';
import { changeRestaurant } from '../restaurant-changes/change-restaurants.js';

/** Evaluates seasonal and dated hours for the coming days, and saves those that changed. */
export async function renewDateDependentHours(
  signal?: AbortSignal,
): Promise<void> {
  const restaurants = await Restaurant.findAll({
    attributes: ['id', 'hours'],
    where: { 'hours.isDateDependent': true },
  });
  for (const { id, hours } of restaurants) {
    signal?.throwIfAborted();
    const renewedHours = hours && parseOpeningHours(hours.source);
    if (renewedHours && !isDeepStrictEqual(renewedHours, hours)) {
      // The condition on the source keeps an edit that was made since the read.
      const where = { id, 'hours.source': hours.source };
      await runInTransaction(transaction =>
        changeRestaurant(id, transaction, () =>
          Restaurant.update({ hours: renewedHours }, { where, transaction }),
        ),
      );
    }
    await setImmediate();
  }
}
