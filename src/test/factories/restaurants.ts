import type { RestaurantPhoto } from '../../api/photos';
import type { Recommendation, RestaurantDetail } from '../../api/restaurants';
import { createCity, createMeal, createRestaurantCard } from './nearby';

type RestaurantMeal = RestaurantDetail['meals'][number];

export function createRestaurantListItem(
  overrides: Partial<Recommendation['restaurant']> = {},
): Recommendation['restaurant'] {
  return {
    ...createRestaurantCard({ id: 'restaurant-1' }),
    address: '14 Pecan Row',
    lat: 30.2708,
    lng: -97.7431,
    ...overrides,
  };
}

export function createRestaurantMeal(
  overrides: Partial<RestaurantMeal> = {},
): RestaurantMeal {
  return { ...createMeal(), canConfirm: true, ...overrides };
}

export function createRestaurantPhoto(
  overrides: Partial<RestaurantPhoto> = {},
): RestaurantPhoto {
  const id = overrides.id ?? 'photo-1';
  return {
    id,
    url: `/media/${id}/full.jpg`,
    thumbnailUrl: `/media/${id}/thumbnail.jpg`,
    status: 'approved',
    category: 'food',
    author: { id: 'user-maya', username: 'maya' },
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

/** An active restaurant with one meal and no contacts, hours or photos. */
export function createRestaurantDetail(
  overrides: Partial<RestaurantDetail> = {},
): RestaurantDetail {
  return {
    ...createRestaurantListItem(),
    removalReason: null,
    mergedIntoId: null,
    city: createCity(),
    otherNames: [],
    cuisines: [],
    diets: [],
    isWhollyVegetarian: false,
    phone: null,
    whatsapp: null,
    website: null,
    menuUrl: null,
    hours: null,
    shareUrl: 'https://fairplate.example/places/restaurant-1',
    isFromOpenStreetMap: false,
    isRecommended: false,
    isPhotoLimitReached: false,
    meals: [createRestaurantMeal()],
    photos: [],
    ...overrides,
  };
}

/** Open on a Monday until 10 PM, and closed on Tuesdays. */
export function createOpeningHours(
  overrides: Partial<NonNullable<RestaurantDetail['hours']>> = {},
) {
  return {
    isOpen: true,
    isStatusUnknown: false,
    isDateDependent: false,
    nextChange: { weekday: 1, time: '22:00', daysAhead: 0 },
    today: 1,
    days: [
      { weekday: 1, periods: [{ opens: '11:30', closes: '22:00' }] },
      { weekday: 2, periods: [] },
    ],
    ...overrides,
  };
}

export function createRecommendation(
  overrides: Partial<Recommendation> = {},
): Recommendation {
  return {
    restaurant: createRestaurantListItem(),
    removalReason: null,
    mergedIntoId: null,
    isAuthor: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
