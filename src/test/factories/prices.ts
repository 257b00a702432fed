import type { OwnPriceReport, PriceHistory } from '../../api/prices';
import type { Meal } from '../../api/types';
import { TEST_POSITION } from '../createTestServices';
import { createCity, createMeal, createRestaurantCard } from './nearby';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

export const THEO = {
  id: 'user-theo',
  username: 'theo',
  photoUrl: null,
  foodFriend: null,
};

/** An item of `GET /restaurants`, due north of the test phone. */
export function createNearestRestaurant(name: string, distanceMeters: number) {
  return {
    ...createRestaurantCard({ name }),
    address: '14 Pecan Row',
    lat: TEST_POSITION.lat + distanceMeters / METERS_PER_DEGREE_OF_LATITUDE,
    lng: TEST_POSITION.lng,
  };
}

export function createSpottedMeal(overrides: Partial<Meal> = {}): Meal {
  return createMeal({
    id: 'meal-1',
    dishName: 'Migas plate',
    currentPrice: '7.25',
    label: 'spotted',
    spottedBy: THEO,
    ...overrides,
  });
}

export function createHistoryEntry(
  overrides: Partial<PriceHistory['reports'][number]> = {},
): PriceHistory['reports'][number] {
  return {
    id: 'report-1',
    price: '7.25',
    source: 'user',
    sourceUrl: null,
    observedOn: new Date().toISOString().slice(0, 10),
    observedAt: new Date().toISOString(),
    user: THEO,
    isOwn: false,
    isConfirmation: false,
    canBlockAuthor: false,
    ...overrides,
  };
}

export function createPriceHistory(
  overrides: Partial<PriceHistory> = {},
): PriceHistory {
  return {
    meal: createSpottedMeal(),
    restaurant: createRestaurantCard({ id: 'restaurant-1' }),
    city: createCity(),
    canConfirm: true,
    reports: [createHistoryEntry()],
    ...overrides,
  };
}

export function createOwnPriceReport(
  overrides: Partial<OwnPriceReport> = {},
): OwnPriceReport {
  return {
    id: 'report-1',
    price: '7.25',
    source: 'user',
    observedAt: new Date().toISOString(),
    heat: 1,
    meal: createSpottedMeal(),
    restaurant: createRestaurantCard(),
    currency: 'USD',
    currencyDigits: 2,
    ...overrides,
  };
}
