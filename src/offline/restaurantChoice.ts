import { createRestaurant } from '../api/restaurants';
import type { ExistingRestaurant, RestaurantChoice } from './queueTypes';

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

/** Creates a new restaurant, idempotently. For a duplicate, returns the existing one. */
export async function saveRestaurantChoice(
  choice: RestaurantChoice,
): Promise<ExistingRestaurant> {
  if (choice.type === 'existing') {
    return choice;
  }
  const { clientId, name, address, category, city, position } = choice;
  const restaurant = await createRestaurant({
    clientId,
    cityId: city.id,
    name,
    address,
    category,
    isIndependent: true,
    ...position,
  });
  return createRestaurantChoice(restaurant, city);
}
