import { createRestaurant } from '../api/restaurants';
import type {
  ExistingRestaurant,
  NewRestaurant,
  RestaurantChoice,
} from './queueTypes';

export type RestaurantFields = Omit<ExistingRestaurant, 'type' | 'city'>;

/** Copies only the fields of the queue's stored format. */
export function pickCityRules({
  id,
  currency,
  currencyDigits,
  maxPrice,
  referencePrice,
  timeZone,
}: RestaurantChoice['city']): RestaurantChoice['city'] {
  return { id, currency, currencyDigits, maxPrice, referencePrice, timeZone };
}

export function createRestaurantChoice(
  { id, name, category, thumbnailUrl }: RestaurantFields,
  city: RestaurantChoice['city'],
): ExistingRestaurant {
  return {
    type: 'existing',
    id,
    name,
    category,
    thumbnailUrl,
    city: pickCityRules(city),
  };
}

function getRequestFields({
  name,
  address,
  category,
  city,
  position,
}: NewRestaurant) {
  return {
    cityId: city.id,
    name,
    address,
    category,
    lat: position?.lat,
    lng: position?.lng,
  };
}

export function hasSameDetails(
  first: NewRestaurant,
  second: NewRestaurant,
): boolean {
  return (
    JSON.stringify(getRequestFields(first)) ===
    JSON.stringify(getRequestFields(second))
  );
}

/** Creates or corrects a new restaurant, idempotently. For a duplicate, `savedId` is that of the existing one. */
export async function saveNewRestaurant(
  restaurant: NewRestaurant,
): Promise<NewRestaurant> {
  const { id } = await createRestaurant({
    ...getRequestFields(restaurant),
    clientId: restaurant.clientId,
    isIndependent: true,
  });
  return { ...restaurant, savedId: id };
}
