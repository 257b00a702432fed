import type { Payload, RestaurantChoice } from '../queueTypes';
import { saveNewRestaurant } from '../restaurantChoice';
import type { StepResult } from './types';

type RestaurantPayload = Payload<
  'priceReport' | 'menuLines' | 'recommendation'
>;

export function isRestaurantSaved({
  restaurant,
}: {
  restaurant: RestaurantChoice;
}): boolean {
  return restaurant.type === 'existing' || restaurant.savedId !== undefined;
}

/** Calls `send` with the restaurant's id. An unsaved restaurant is saved instead, and the payload is the next step. */
export async function sendWithRestaurantId(
  payload: RestaurantPayload,
  send: (restaurantId: string) => Promise<StepResult>,
): Promise<StepResult> {
  const { restaurant } = payload;
  if (restaurant.type === 'existing') {
    return send(restaurant.id);
  }
  if (restaurant.savedId) {
    return send(restaurant.savedId);
  }
  return {
    nextPayload: {
      ...payload,
      restaurant: await saveNewRestaurant(restaurant),
    },
    changes: ['restaurants'],
  };
}
