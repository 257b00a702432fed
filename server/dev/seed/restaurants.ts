import type { CreationAttributes, Transaction } from 'sequelize';
import { runInTransaction } from '../../src/database/connection.js';
import { normalizeSearchText } from '../../src/database/search-text.js';
import { Restaurant } from '../../src/models/restaurant.js';
import type { User } from '../../src/models/user.js';
import type { CityResponse } from '../../src/modules/cities/city-response.js';
import { parseOpeningHours } from '../../src/modules/opening-hours/parse-opening-hours.js';
import { recordPrices } from '../../src/modules/prices/record-prices.js';
import { lockRestaurant } from '../../src/modules/summaries/lock-restaurant.js';
import { refreshRestaurantSummaries } from '../../src/modules/summaries/refresh-summaries.js';
import { PRICE_HISTORIES, type DemoReport } from './data/price-histories.js';
import type { DemoCity, DemoRestaurant } from './data/types.js';
import { getDateDaysAgo } from './members.js';

const METERS_PER_DEGREE = 111_195;

/** Stays below the size of the connection pool. */
const CONCURRENT_RESTAURANT_COUNT = 4;

export async function seedRestaurants(
  demoCity: DemoCity,
  city: CityResponse,
  members: User[],
): Promise<void> {
  const entries = demoCity.restaurants.entries();
  async function seedRemainingRestaurants() {
    for (const [index, demoRestaurant] of entries) {
      // Each restaurant's reports start with another member, and the first members are the most active.
      const firstIndex = index % 2 === 0 ? (index / 2) % members.length : 0;
      const reporters = [
        ...members.slice(firstIndex),
        ...members.slice(0, firstIndex),
      ];
      await runInTransaction(async transaction => {
        const { id } = await Restaurant.create(
          {
            ...getRestaurantAttributes(demoRestaurant, city),
            ...getContacts(demoRestaurant.name, index, demoCity),
            status: 'active',
          },
          { transaction },
        );
        await refreshRestaurantSummaries([id], transaction);
        await seedPrices(
          id,
          demoRestaurant,
          { reporters, priceStep: demoCity.priceStep },
          transaction,
        );
      });
    }
  }
  await Promise.all(
    Array.from(
      { length: CONCURRENT_RESTAURANT_COUNT },
      seedRemainingRestaurants,
    ),
  );
}

export function getRestaurantAttributes(
  {
    name,
    category,
    address,
    hours,
    offsetMeters: [east, north],
  }: DemoRestaurant,
  city: CityResponse,
): Omit<CreationAttributes<Restaurant>, 'status'> {
  return {
    cityId: city.id,
    name,
    category,
    address,
    lat: city.lat + north / METERS_PER_DEGREE,
    lng:
      city.lng +
      east / (METERS_PER_DEGREE * Math.cos((city.lat * Math.PI) / 180)),
    hours: hours ? parseOpeningHours(hours) : null,
  };
}

/** A city's first restaurant has every kind of contact, and the others have some. */
function getContacts(name: string, index: number, { phonePrefix }: DemoCity) {
  const subdomain =
    normalizeSearchText(name).replace(/[^a-z]/g, '') || 'restaurant';
  const phone = phonePrefix
    ? `${phonePrefix}${String(index).padStart(2, '0')}`
    : null;
  return {
    phone: index % 5 === 4 ? null : phone,
    whatsapp: index % 3 === 0 ? phone : null,
    website: index % 2 === 0 ? `https://${subdomain}.example.com/` : null,
    menuUrl: index % 4 === 0 ? `https://${subdomain}.example.com/menu` : null,
  };
}

async function seedPrices(
  restaurantId: string,
  { meals = [], sidesAndDrinks = [] }: DemoRestaurant,
  { reporters, priceStep }: { reporters: User[]; priceStep: number },
  transaction: Transaction,
): Promise<void> {
  const restaurant = await lockRestaurant(restaurantId, transaction);
  for (const [mealIndex, [dishName, currentPrice, historyName]] of [
    ...meals,
    ...sidesAndDrinks,
  ].entries()) {
    const reports: DemoReport[] = PRICE_HISTORIES[historyName];
    let reporterIndex = mealIndex;
    for (const { source, daysAgo, stepsLower = 0 } of reports) {
      const price = (Number(currentPrice) - stepsLower * priceStep).toFixed(
        restaurant.city.currencyDigits,
      );
      const isByMember = source === 'user' || source === 'menu_scan';
      const reporter = isByMember
        ? reporters[reporterIndex++ % reporters.length]
        : undefined;
      await recordPrices(
        restaurant,
        [{ dishName, price, isSideOrDrink: mealIndex >= meals.length }],
        {
          source,
          userId: reporter?.id ?? null,
          observedAt: getDateDaysAgo(daysAgo),
        },
        transaction,
      );
    }
  }
}
