import type { Transaction } from 'sequelize';
import { z } from 'zod';
import { ApiError, createFieldError } from '../../http/api-error.js';
import { REMOVAL_REASONS, Restaurant } from '../../models/restaurant.js';
import { announceRestaurantStatusChange } from '../foodlists/list-changes.js';
import type { Position } from '../geo/position.js';
import { lockRestaurant } from '../summaries/lock-restaurant.js';
import { refreshRestaurantSummaries } from '../summaries/refresh-summaries.js';
import { resolveRestaurantCity } from './restaurant-city.js';

/** A duplicate is merged instead. */
export const removalReasonSchema = z
  .enum(REMOVAL_REASONS)
  .exclude(['duplicate']);

export type RestaurantEdit = Pick<
  Restaurant,
  'name' | 'category' | 'phone' | 'whatsapp' | 'website' | 'menuUrl' | 'hours'
> & { address: string; position: Position | null };

/** A merged restaurant only points to its survivor, so the team cannot change it. */
export async function lockForReview(
  restaurantId: string,
  transaction: Transaction,
) {
  const { city, mergedIntoId } = await lockRestaurant(
    restaurantId,
    transaction,
  );
  if (mergedIntoId) {
    throw new ApiError(
      409,
      'restaurant_merged',
      `Restaurant "${restaurantId}" was merged into "${mergedIntoId}"`,
    );
  }
  const restaurant = await Restaurant.findByPk(restaurantId, {
    rejectOnEmpty: true,
    transaction,
  });
  return { restaurant, city };
}

async function saveReview(
  restaurant: Restaurant,
  transaction: Transaction,
): Promise<void> {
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
  await refreshRestaurantSummaries([restaurant.id], transaction);
}

/** A new position can put a pending restaurant in another city. Any other stays in its city, whose lists may have it. */
export async function editRestaurant(
  restaurantId: string,
  { position, ...details }: RestaurantEdit,
  transaction: Transaction,
): Promise<void> {
  const { restaurant, city } = await lockForReview(restaurantId, transaction);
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
  await saveReview(restaurant, transaction);
}

/** Lists a pending restaurant, or a removed one again. */
export async function approveRestaurant(
  restaurantId: string,
  transaction: Transaction,
): Promise<void> {
  const { restaurant } = await lockForReview(restaurantId, transaction);
  restaurant.set({ status: 'active', removalReason: null });
  await saveReview(restaurant, transaction);
}

/** Rejects a pending restaurant or takes a listed one down. Its prices, photos and votes return if it is approved later. */
export async function removeRestaurant(
  restaurantId: string,
  removalReason: z.output<typeof removalReasonSchema>,
  transaction: Transaction,
): Promise<void> {
  const { restaurant } = await lockForReview(restaurantId, transaction);
  restaurant.set({ status: 'removed', removalReason });
  await saveReview(restaurant, transaction);
}
