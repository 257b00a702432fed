import type { InferAttributes, Transaction } from 'sequelize';
import { z } from 'zod';
import { getDistanceMeters } from '../../domain/distance.js';
import {
  ApiError,
  createFieldError,
  createNotFoundError,
} from '../../http/api-error.js';
import { ListItem } from '../../models/list-item.js';
import { Meal } from '../../models/meal.js';
import { REMOVAL_REASONS, Restaurant } from '../../models/restaurant.js';
import { MAX_CITY_DISTANCE_METERS } from '../cities/city-radius.js';
import type { CityResponse } from '../cities/city-response.js';
import { publishRestaurantStatusChange } from '../foodlists/list-changes.js';
import type { Position } from '../geo/position.js';
import { refreshMenus } from '../prices/save-menus.js';
import { changeRestaurantAsTeam } from '../restaurant-changes/change-restaurants.js';
import { lockRestaurants } from '../restaurant-changes/queries.js';
import { listIdsToApprove, listIdsToRejectAsChain } from './chain-groups.js';
import { resolveRestaurantCity } from './restaurant-city.js';

/** A duplicate is merged instead. */
export const removalReasonSchema = z
  .enum(REMOVAL_REASONS)
  .exclude(['duplicate']);

export type RestaurantEdit = Pick<
  Restaurant,
  'name' | 'category' | 'phone' | 'whatsapp' | 'website' | 'menuUrl' | 'hours'
> &
  Partial<
    Pick<
      InferAttributes<Restaurant>,
      | 'otherNames'
      | 'otherCategories'
      | 'cuisines'
      | 'diets'
      | 'isWhollyVegetarian'
    >
  > & { address: string; position: Position | null };

/** Saves the attributes that `setAttributes` sets, and marks the restaurant as reviewed. */
function saveReview(
  restaurantId: string,
  transaction: Transaction,
  setAttributes: (restaurant: Restaurant, city: CityResponse) => unknown,
): Promise<void> {
  return changeRestaurantAsTeam(restaurantId, transaction, async ({ city }) => {
    const restaurant = await getRestaurant(restaurantId, transaction);
    await setAttributes(restaurant, city);
    if (restaurant.status === 'active' && restaurant.lat === null) {
      throw createFieldError(
        'position_required',
        'position',
        'is required for an active restaurant',
      );
    }
    const wasActive = restaurant.previous('status') === 'active';
    const isMenuAffected =
      restaurant.changed('cityId') || restaurant.changed('isWhollyVegetarian');
    await restaurant.set({ reviewedAt: new Date() }).save({ transaction });
    if (isMenuAffected) {
      await refreshMenus([restaurantId], transaction);
    }
    if (wasActive !== (restaurant.status === 'active')) {
      await publishRestaurantStatusChange(restaurant.id, transaction);
    }
  });
}

async function getRestaurant(restaurantId: string, transaction: Transaction) {
  const restaurant = await Restaurant.findByPk(restaurantId, { transaction });
  if (!restaurant) {
    throw createNotFoundError('restaurant', restaurantId);
  }
  return restaurant;
}

/** Sets the status of each of `restaurantIds`, which resolves any request for its review. */
async function saveDecision(
  restaurantIds: string[],
  decision: Pick<Restaurant, 'status' | 'removalReason'>,
  transaction: Transaction,
): Promise<string[]> {
  // One statement takes the locks in id order, so that two decisions on a group cannot deadlock.
  await lockRestaurants(restaurantIds, transaction);
  for (const id of restaurantIds) {
    await saveReview(id, transaction, restaurant =>
      restaurant.set({ ...decision, reviewReason: null }),
    );
  }
  return restaurantIds;
}

/** A new position can put a pending restaurant in another city. Any other stays in its city until it is moved. */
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

/** The restaurant keeps its prices, photos, votes and list items. Prices are never converted, so they must stay in their currency. */
export async function moveRestaurant(
  restaurantId: string,
  newCity: CityResponse,
  transaction: Transaction,
): Promise<void> {
  await saveReview(restaurantId, transaction, async (restaurant, city) => {
    const { lat, lng } = restaurant;
    if (
      lat !== null &&
      lng !== null &&
      getDistanceMeters({ lat, lng }, newCity) > MAX_CITY_DISTANCE_METERS
    ) {
      throw new ApiError(
        422,
        'city_too_far',
        `City "${newCity.id}" is over ${MAX_CITY_DISTANCE_METERS} m from restaurant "${restaurantId}"`,
      );
    }
    const options = { where: { restaurantId }, transaction };
    if (
      newCity.currency !== city.currency &&
      (await Meal.count(options)) + (await ListItem.count(options)) > 0
    ) {
      throw new ApiError(
        422,
        'city_currency_differs',
        `Restaurant "${restaurantId}" has meals or list items in ${city.currency}, and city "${newCity.id}" uses ${newCity.currency}`,
      );
    }
    restaurant.set({ cityId: newCity.id });
  });
}

/** Lists a pending restaurant with the rest of its suspected chain, or a removed one again. Returns the ids that it listed. */
export async function approveRestaurant(
  restaurantId: string,
  transaction: Transaction,
  { isWholeGroup = false } = {},
): Promise<string[]> {
  const restaurant = await getRestaurant(restaurantId, transaction);
  return saveDecision(
    await listIdsToApprove(restaurant, isWholeGroup, transaction),
    { status: 'active', removalReason: null },
    transaction,
  );
}

/**
 * Rejects a pending restaurant or takes a listed one down, a chain with the rest of its group. Prices, photos and votes
 * return if it is approved later. Returns the ids that it removed.
 */
export async function removeRestaurant(
  restaurantId: string,
  removalReason: z.output<typeof removalReasonSchema>,
  transaction: Transaction,
): Promise<string[]> {
  const restaurant = await getRestaurant(restaurantId, transaction);
  return saveDecision(
    removalReason === 'chain'
      ? await listIdsToRejectAsChain(restaurant, transaction)
      : [restaurantId],
    { status: 'removed', removalReason },
    transaction,
  );
}
