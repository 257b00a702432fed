import type { RestaurantSummary } from '../../api/nearby';
import type { City, Meal, Schema } from '../../api/types';

let lastId = 0;

export function createCity(overrides: Partial<City> = {}): City {
  return {
    id: '4671654',
    name: 'Austin',
    region: 'Texas',
    countryCode: 'US',
    countryName: 'United States',
    currency: 'USD',
    currencyDigits: 2,
    maxPrice: '10000',
    referencePrice: null,
    timeZone: 'America/Chicago',
    lat: 30.2672,
    lng: -97.7431,
    ...overrides,
  };
}

export function createMeal(overrides: Partial<Meal> = {}): Meal {
  return {
    id: `meal-${++lastId}`,
    dishName: 'Two al pastor tacos',
    currentPrice: '4.50',
    label: 'verified',
    spottedBy: null,
    isSideOrDrink: false,
    section: null,
    isVegetarian: false,
    illustration: null,
    exclusionReason: null,
    observedOn: new Date().toISOString().slice(0, 10),
    observedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createRestaurantCard(
  overrides: Partial<Schema<'RestaurantCard'>> = {},
): Schema<'RestaurantCard'> {
  return {
    id: `restaurant-${++lastId}`,
    name: 'Taquería Doña Luz',
    category: 'mexican',
    status: 'active',
    thumbnailUrl: null,
    cuisine: null,
    lat: null,
    lng: null,
    schedule: null,
    distanceMeters: null,
    netVotes: 0,
    ...overrides,
  };
}

export function createSummary(
  meal: Partial<Meal> = {},
  restaurant: Partial<Schema<'RestaurantCard'>> = {},
) {
  return {
    restaurant: createRestaurantCard(restaurant),
    meal: createMeal(meal),
    moreMealCount: 0,
  };
}

export function createSummaryPage(
  items: RestaurantSummary[] = [],
  nextCursor: string | null = null,
) {
  return { items, nextCursor };
}

/** A `GET /nearby` response that has one cheap meal. */
export function createNearby(
  overrides: Partial<Schema<'Nearby'>> = {},
): Schema<'Nearby'> {
  return {
    city: createCity(),
    meals: createSummaryPage([createSummary()]),
    favourites: createSummaryPage(),
    unpriced: createSummaryPage(),
    priceSteps: ['5.00', '10.00'],
    cityHasPrices: true,
    ...overrides,
  };
}
