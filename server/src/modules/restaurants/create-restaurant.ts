import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { acquireAdvisoryLock } from '../../database/advisory-lock.js';
import { selectRows } from '../../database/query.js';
import { SAME_SITE_METERS } from '../../domain/distance.js';
import { normalizeSearchText } from '../../domain/search-text.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import { Restaurant } from '../../models/restaurant.js';
import { isSuspectedChain } from '../chains/suspected-chains.js';
import type { CityResponse } from '../cities/city-response.js';
import { getCity } from '../cities/get-city.js';
import { runOnce } from '../client-mutations/run-once.js';
import { buildPoint, readPosition, type Position } from '../geo/position.js';
import { changeRestaurants } from '../restaurant-changes/change-restaurants.js';
import { buildRestaurantVisibilityCondition } from '../visibility/queries.js';
import { assertInoffensiveText } from '../text/offensive-text.js';
import { geocodeAddress } from './geocode-address.js';
import {
  buildListItemColumns,
  presentListItem,
  RESTAURANT_TABLES,
  type ListItemRow,
} from './list-item.js';
import { resolveRestaurantCity } from './restaurant-city.js';
import type { NewRestaurant } from './schemas.js';

interface RestaurantDraft extends Partial<Position> {
  cityId: string;
  name: string;
  address?: string;
}

interface LocatedDraft {
  name: string;
  address: string;
  city: CityResponse;
  /** Null if the moderator has to set it. */
  position: Position | null;
}

async function locateDraft(draft: RestaurantDraft): Promise<LocatedDraft> {
  const { cityId, name, address = '' } = draft;
  const chosenCity = await getCity(cityId);
  const position =
    readPosition(draft) ?? (await geocodeAddress(address, cityId));
  const city = position
    ? await resolveRestaurantCity(position, chosenCity)
    : chosenCity;
  return { name, address, city, position };
}

/** A restaurant that `viewer` can see, with the same name, within 100 m or at the same address. */
async function findDuplicate(
  { name, address, city, position }: LocatedDraft,
  viewer: Viewer,
  transaction?: Transaction,
): Promise<ListItemRow | undefined> {
  const point = buildPoint(position);
  const [duplicate] = await selectRows<ListItemRow>(
    sql`SELECT ${buildListItemColumns(position)} FROM ${RESTAURANT_TABLES}
      WHERE restaurants.search_text = ${normalizeSearchText(name)} AND summaries.currency = ${city.currency}
        AND restaurants.status <> 'removed' AND ${buildRestaurantVisibilityCondition(viewer.id)}
        AND (summaries.position <-> ${point} <= ${SAME_SITE_METERS}
          OR (restaurants.city_id = ${city.id} AND address_search_text = ${normalizeSearchText(address) || null}))
      ORDER BY summaries.is_listed DESC, "distanceMeters" LIMIT 1`,
    transaction,
  );
  return duplicate;
}

/** The warnings that the form shows before saving. */
export async function checkRestaurantDraft(
  draft: RestaurantDraft,
  viewer: Viewer,
) {
  const locatedDraft = await locateDraft(draft);
  const duplicate = await findDuplicate(locatedDraft, viewer);
  return {
    duplicate: duplicate ? presentListItem(duplicate, viewer) : null,
    isSuspectedChain: isSuspectedChain(draft.name, locatedDraft.city),
  };
}

/** Adds a pending restaurant, once per client id. A duplicate gives the existing one, so that a queued price is still saved. */
export async function createRestaurant(input: NewRestaurant, viewer: Viewer) {
  assertInoffensiveText('name', input.name);
  const draft = await locateDraft(input);
  const isChain = isSuspectedChain(draft.name, draft.city);
  const { restaurantId, isDuplicate } = await runOnce(
    { userId: viewer.id, operation: 'restaurant', clientId: input.clientId },
    async transaction => {
      // Concurrent submissions of one name take turns, so the later one finds the earlier.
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
            isSuspectedChain: isChain,
            createdBy: viewer.id,
          },
          { transaction },
        ),
      );
      return { restaurantId: id, isDuplicate: false };
    },
  );
  const [row] = await selectRows<ListItemRow>(
    sql`SELECT ${buildListItemColumns(null)} FROM ${RESTAURANT_TABLES} WHERE restaurants.id = ${restaurantId}`,
  );
  if (!row) {
    throw createNotFoundError('restaurant', restaurantId);
  }
  return {
    ...presentListItem(row, viewer),
    isDuplicate,
    isSuspectedChain: isChain,
  };
}
