import { randomUUID } from 'node:crypto';
import { acquireAdvisoryLock } from '../../database/advisory-lock.js';
import { normalizeSearchText } from '../../domain/search-text.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import { Restaurant } from '../../models/restaurant.js';
import { findChainByName } from '../chains/suspected-chains.js';
import { resolveCityArea } from '../cities/city-area.js';
import { getCity } from '../cities/get-city.js';
import { runOnce } from '../client-mutations/run-once.js';
import { readPosition, type Position } from '../geo/position.js';
import { changeRestaurants } from '../restaurant-changes/change-restaurants.js';
import { assertInoffensiveText } from '../text/offensive-text.js';
import { geocodeAddress } from './geocode-address.js';
import { presentListItem } from './list-item.js';
import {
  findDuplicate,
  findListItemRow,
  type LocatedDraft,
} from './queries.js';
import { resolveRestaurantCity } from './restaurant-city.js';
import type { NewRestaurant } from './schemas.js';

interface RestaurantDraft extends Partial<Position> {
  cityId: string;
  name: string;
  address?: string;
}

async function locateDraft(draft: RestaurantDraft): Promise<LocatedDraft> {
  const { name, address = '' } = draft;
  const { cityId } = await resolveCityArea(draft.cityId);
  const chosenCity = await getCity(cityId);
  const position =
    readPosition(draft) ?? (await geocodeAddress(address, cityId));
  const city = position
    ? await resolveRestaurantCity(position, chosenCity)
    : chosenCity;
  return { name, address, city, position };
}

/** The warnings that the form shows before saving. */
export async function checkRestaurantDraft(
  draft: RestaurantDraft,
  viewer: Viewer,
) {
  const locatedDraft = await locateDraft(draft);
  const duplicate = await findDuplicate(locatedDraft, viewer);
  const chain = await findChainByName(draft.name, locatedDraft.city);
  return {
    duplicate: duplicate ? presentListItem(duplicate) : null,
    isSuspectedChain: chain !== undefined,
  };
}

/** Adds a pending restaurant, once per client id. For a duplicate it returns the existing one, so that a queued price is still saved. */
export async function createRestaurant(input: NewRestaurant, viewer: Viewer) {
  assertInoffensiveText('name', input.name);
  const draft = await locateDraft(input);
  const chain = await findChainByName(draft.name, draft.city);
  const isSuspectedChain = chain !== undefined;
  const { restaurantId, isDuplicate } = await runOnce(
    { userId: viewer.id, operation: 'restaurant', clientId: input.clientId },
    async transaction => {
      // Concurrent submissions of one name are serialized, so the later one finds the earlier.
      await acquireAdvisoryLock(
        `restaurant:${normalizeSearchText(draft.name)}`,
        transaction,
      );
      const duplicate = await findDuplicate(draft, viewer, transaction);
      if (duplicate) {
        return { restaurantId: duplicate.restaurantId, isDuplicate: true };
      }
      const id = randomUUID();
      await changeRestaurants([id], transaction, () =>
        Restaurant.create(
          {
            id,
            cityId: draft.city.id,
            name: draft.name,
            address: draft.address,
            category: input.category,
            ...draft.position,
            status: 'pending',
            isSuspectedChain,
            ...chain,
            createdBy: viewer.id,
          },
          { transaction },
        ),
      );
      return { restaurantId: id, isDuplicate: false };
    },
  );
  const row = await findListItemRow(restaurantId, viewer);
  if (!row) {
    throw createNotFoundError('restaurant', restaurantId);
  }
  return {
    ...presentListItem(row),
    isDuplicate,
    isSuspectedChain,
  };
}
