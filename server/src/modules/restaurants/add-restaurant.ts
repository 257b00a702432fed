import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';
import { createFieldError } from '../../http/api-error.js';
import { Restaurant } from '../../models/restaurant.js';
import { changeRestaurants } from '../restaurant-changes/change-restaurants.js';
import { lockRestaurantName } from './create-restaurant.js';
import { findDuplicate } from './queries.js';
import type { InspectedDraft } from './restaurant-draft.js';
import { approveRestaurant, type RestaurantEdit } from './review-restaurant.js';

/** Lists a restaurant for the team member `userId`. One that is named like a chain stays pending, with its evidence. */
export async function addTeamRestaurant(
  draft: InspectedDraft,
  details: Omit<RestaurantEdit, 'position'>,
  userId: string,
  transaction: Transaction,
): Promise<string> {
  if (!draft.position) {
    throw createFieldError(
      'position_required',
      'position',
      'is required when the address cannot be geocoded',
    );
  }
  await lockRestaurantName(draft.name, transaction);
  const duplicate = await findDuplicate(draft, null, transaction);
  if (duplicate) {
    throw createFieldError(
      'duplicate_restaurant',
      'name',
      `is that of restaurant "${duplicate.restaurantId}" at the same site`,
    );
  }
  const id = randomUUID();
  await changeRestaurants([id], transaction, () =>
    Restaurant.create(
      {
        id,
        ...details,
        ...draft.position,
        ...draft.chainAttributes,
        cityId: draft.city.id,
        status: 'pending',
        createdBy: userId,
      },
      { transaction },
    ),
  );
  if (!draft.chainAttributes.isSuspectedChain)
    await approveRestaurant(id, transaction);
  return id;
}
