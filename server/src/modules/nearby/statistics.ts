import type { Page } from '../../http/pagination.js';
import type { Category } from '../../models/restaurant.js';
import { describePriceSpread } from './price-spread.js';
import { selectInCity } from './queries/select-in-city.js';
import {
  buildPriceSample,
  buildRestaurantCount,
  buildUnknownHoursCount,
  CITY_CATEGORIES,
  CURRENCY_DIGITS,
  MAX_RESTAURANT_COUNT,
} from './queries/statistics.js';
import type { NearbyStatistics } from './schemas.js';
import type { Scope } from './scope.js';

/** What the filter sheet shows about the filters of `scope`. */
export async function getNearbyStatistics(
  scope: Scope,
): Promise<NearbyStatistics> {
  const { prices, currencyDigits, ...counts } = await selectInCity<{
    prices: number[];
    currencyDigits: number;
    restaurantCount: number;
    unknownHoursCount: number;
  }>(scope, {
    prices: buildPriceSample(scope),
    currencyDigits: CURRENCY_DIGITS,
    restaurantCount: buildRestaurantCount(scope),
    unknownHoursCount: buildUnknownHoursCount(scope),
  });
  return {
    spread: describePriceSpread(prices, currencyDigits),
    ...counts,
    maxCount: MAX_RESTAURANT_COUNT,
  };
}

/** The categories that the city has, most common first. */
export async function listCityCategories(
  scope: Scope,
): Promise<Page<Category>> {
  const { items } = await selectInCity<{ items: Category[] }>(scope, {
    items: CITY_CATEGORIES,
  });
  return { items, nextCursor: null };
}
