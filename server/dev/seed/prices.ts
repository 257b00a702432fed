import { runInTransaction } from '../../src/database/connection.js';
import type { Viewer } from '../../src/http/authentication.js';
import { recordPrices } from '../../src/modules/prices/record-prices.js';
import { changeRestaurant } from '../../src/modules/restaurant-changes/change-restaurants.js';
import { getDateDaysAgo } from '../../src/time.js';
import { PRICE_HISTORIES, type DemoReport } from './data/price-histories.js';
import type { DemoRestaurant } from './data/types.js';
import { pickUser } from './users.js';

interface PriceOptions {
  users: Viewer[];
  firstUserIndex: number;
  priceStep: number;
}

/** Records the history of each of the restaurant's prices. Consecutive users report them. */
export function seedPrices(
  restaurantId: string,
  { meals = [], sidesAndDrinks = [] }: DemoRestaurant,
  { users, firstUserIndex, priceStep }: PriceOptions,
): Promise<void> {
  return runInTransaction(transaction =>
    changeRestaurant(restaurantId, transaction, async restaurant => {
      for (const [mealIndex, [dishName, currentPrice, historyName]] of [
        ...meals,
        ...sidesAndDrinks,
      ].entries()) {
        const reports: DemoReport[] = PRICE_HISTORIES[historyName];
        let userIndex = firstUserIndex + mealIndex;
        for (const { source, daysAgo, stepsLower = 0 } of reports) {
          const price = (Number(currentPrice) - stepsLower * priceStep).toFixed(
            restaurant.city.currencyDigits,
          );
          const isByUser = source === 'user' || source === 'menu_scan';
          const userId = isByUser ? pickUser(users, userIndex++).id : null;
          await recordPrices(
            restaurant,
            [{ dishName, price, isSideOrDrink: mealIndex >= meals.length }],
            { source, userId, observedAt: getDateDaysAgo(daysAgo) },
            transaction,
          );
        }
      }
    }),
  );
}
