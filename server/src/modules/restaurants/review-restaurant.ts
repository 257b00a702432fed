import type { Transaction } from 'sequelize';
import { z } from 'zod';
import { createFieldError } from '../../http/api-error.js';
import { REMOVAL_REASONS, Restaurant } from '../../models/restaurant.js';
import type { CityResponse } from '../cities/city-response.js';
import { announceRestaurantStatusChange } from '../foodlists/list-changes.js';
import type { Position } from '../geo/position.js';
import { changeRestaurantAsTeam } from '../restaurant-changes/change-restaurants.js';
import { resolveRestaurantCity } from './restaurant-city.js';

/** A duplicate is merged instead. */
export const removalReasonSchema = z
  .enum(REMOVAL_REASONS)
  .exclude(['duplicate']);

export type RestaurantEdit = Pick<
  Restaurant,
  'name' | 'category' | 'phone' | 'whatsapp' | 'website' | 'menuUrl' | 'hours'
> & { address: string; position: Position | null };

/** Saves the attributes that `setAttributes` sets, and marks the restaurant as reviewed. */
function saveReview(
  restaurantId: string,
  transaction: Transaction,
  setAttributes: (restaurant: Restaurant, city: CityResponse) => unknown,
): Promise<void> {
  return changeRestaurantAsTeam(restaurantId, transaction, async ({ city }) => {
    const restaurant = await Restaurant.findByPk(restaurantId, {
      rejectOnEmpty: true,
      transaction,
    });
    await setAttributes(restaurant, city);
    if (restaurant.status === 'active' && restaurant.lat === null) {
      throw createFieldError(
        'position_required',
        'position',
        'is required for an active restaurant',
      );
    }
    const wasActive = restaurant.previous('status') === 'active';
    await restaurant.set({ reviewedAt: new Date() }).save({ transaction });
    if (wasActive !== (restaurant.status === 'active')) {
      await announceRestaurantStatusChange(restaurant.id, transaction);
    }
  });
}

/** A new position can put a pending restaurant in another city. Any other stays in its city, whose lists may have it. */
export async function editRestaurant(
  restaurantId: string,
  { position, ...details }: RestaurantEdit,
  transaction: Transaction,
): Promise<void> {
  await saveReview(restaurantId, transaction, async (restaurant, city) => {
    restaurant.set({
      ...details,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
    });
    if (position && (restaurant.changed('lat') || restaurant.changed('lng'))) {
      const { id: cityId } = await resolveRestaurantCity(
        position,
        city,
        transaction,
      );
      if (cityId !== city.id && restaurant.status !== 'pending') {
        throw createFieldError(
          'position_outside_city',
          'lat',
          `the position is in city "${cityId}", not "${city.id}"`,
        );
      }
      restaurant.set({ cityId });
    }
  });
}

/** Lists a pending restaurant, or a removed one again. */
export async function approveRestaurant(
  restaurantId: string,
  transaction: Transaction,
): Promise<void> {
  await saveReview(restaurantId, transaction, restaurant =>
    restaurant.set({ status: 'active', removalReason: null }),
  );
}

/** Rejects a pending restaurant or removes an active one. Its prices, photos and votes return if it is approved later. */
export async function removeRestaurant(
  restaurantId: string,
  removalReason: z.output<typeof removalReasonSchema>,
  transaction: Transaction,
): Promise<void> {
  await saveReview(restaurantId, transaction, restaurant =>
    restaurant.set({ status: 'removed', removalReason }),
  );
}
