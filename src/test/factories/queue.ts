import type { CreatedPriceReport } from '../../api/prices';
import type { EntryState } from '../../offline/entryState';
import { createEntry } from '../../offline/queueEntries';
import { updateStoredQueue } from '../../offline/queueStorage';
import type {
  ExistingRestaurant,
  NewRestaurant,
  PriceReportPayload,
  QueuedMutation,
  QueuedPayload,
  VotePayload,
} from '../../offline/queueTypes';

const city = {
  id: '4671654',
  currency: 'USD',
  currencyDigits: 2,
  maxPrice: '10000',
};

export const EXISTING_RESTAURANT: ExistingRestaurant = {
  type: 'existing',
  id: 'restaurant-1',
  name: 'Olive & Thyme',
  category: 'middle_eastern',
  thumbnailUrl: null,
  city,
};

export const NEW_RESTAURANT: NewRestaurant = {
  type: 'new',
  clientId: 'restaurant-client-id',
  name: 'Basement Dumplings',
  category: 'chinese',
  address: '12 Cellar Lane',
  position: null,
  city,
};

export function createPricePayload(
  overrides: Partial<PriceReportPayload> = {},
): PriceReportPayload {
  return {
    kind: 'priceReport',
    restaurant: EXISTING_RESTAURANT,
    dishName: 'Falafel wrap',
    price: '6',
    photo: null,
    ...overrides,
  };
}

export function createVotePayload(
  overrides: Partial<VotePayload> = {},
): VotePayload {
  return {
    kind: 'vote',
    listId: 'list-1',
    restaurantId: EXISTING_RESTAURANT.id,
    restaurantName: EXISTING_RESTAURANT.name,
    value: 1,
    ...overrides,
  };
}

export function createPriceReportResult(
  overrides: Partial<CreatedPriceReport> = {},
): CreatedPriceReport {
  return {
    id: 'report-1',
    meal: {
      id: 'meal-1',
      dishName: 'Falafel wrap',
      currentPrice: '6.00',
      label: 'spotted',
      spottedBy: { id: 'user-1', username: 'sam_eats' },
      isSideOrDrink: false,
      section: null,
      isVegetarian: false,
      illustration: null,
      exclusionReason: null,
      observedOn: new Date().toISOString().slice(0, 10),
      observedAt: new Date().toISOString(),
    },
    outcome: 'new_price',
    heatEarned: 1,
    matchedUser: null,
    ...overrides,
  };
}

/** Stores a queue for `accountId`, as an earlier launch would have left it. */
export async function storeQueue(
  accountId: string,
  entries: (Partial<EntryState> & { payload: QueuedPayload })[],
): Promise<void> {
  await updateStoredQueue(accountId, () =>
    entries.map(
      (entry, index) =>
        ({
          ...createEntry(`entry-${index + 1}`, entry.payload),
          ...entry,
        }) as QueuedMutation,
    ),
  );
}
