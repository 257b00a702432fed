import { runInTransaction } from '../../src/database/connection.js';
import type { Viewer } from '../../src/http/authentication.js';
import { recordPrices } from '../../src/modules/prices/record-prices.js';
import { changeRestaurant } from '../../src/modules/restaurant-changes/change-restaurants.js';
import { getDateDaysAgo } from '../../src/time.js';
import { PRICE_HISTORIES, type DemoReport } from './data/price-histories.js';
import type { DemoRestaurant } from './data/types.js';
import { pickUser } from './users.js';

const MENU_AGE_DAYS = 16;

interface PriceOptions {
  users: Viewer[];
  firstUserIndex: number;
  priceStep: number;
}

/** Records the restaurant's menu, and the history of each of its other prices. Consecutive users report them. */
export function seedPrices(
  restaurantId: string,
  { meals = [], sidesAndDrinks = [], menu = {} }: DemoRestaurant,
  { users, firstUserIndex, priceStep }: PriceOptions,
): Promise<void> {
  return runInTransaction(transaction =>
    changeRestaurant(restaurantId, transaction, async restaurant => {
      const menuLines = Object.entries(menu).flatMap(([section, prices]) =>
        Object.entries(prices).map(([dishName, price]) => ({
          dishName,
          price,
          section,
        })),
      );
      if (menuLines.length > 0) {
        await recordPrices(
          restaurant,
          menuLines,
          {
            source: 'website',
            userId: null,
            observedAt: getDateDaysAgo(MENU_AGE_DAYS),
          },
          transaction,
        );
      }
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
            [{ dishName, price }],
            { source, userId, observedAt: getDateDaysAgo(daysAgo) },
            transaction,
          );
        }
      }
    }),
  );
}
