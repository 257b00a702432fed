import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';
import { acquireAdvisoryLock } from '../../database/advisory-lock.js';
import { runInTransaction } from '../../database/connection.js';
import { normalizeSearchText } from '../../domain/search-text.js';
import { createFieldError, createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import { Restaurant, type Category } from '../../models/restaurant.js';
import {
  claimMutation,
  saveMutationResult,
} from '../client-mutations/queries.js';
import { refreshMenus } from '../prices/save-menus.js';
import {
  changeRestaurant,
  changeRestaurants,
} from '../restaurant-changes/change-restaurants.js';
import { assertInoffensiveText } from '../text/offensive-text.js';
import { presentListItem } from './list-item.js';
import { findDuplicate, findListItemRow } from './queries.js';
import { inspectDraft, type InspectedDraft } from './restaurant-draft.js';
import type { NewRestaurant } from './schemas.js';

type Submission = InspectedDraft & { category: Category };

interface SubmissionResult {
  restaurantId: string;
  isDuplicate: boolean;
}

function getAttributes({
  name,
  address,
  category,
  city,
  position,
  chainAttributes,
}: Submission) {
  return {
    cityId: city.id,
    name,
    address,
    category,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    ...chainAttributes,
  };
}

function assertNotRejectedChain({
  name,
  city,
  isRejectedChain,
}: Submission): void {
  if (isRejectedChain) {
    throw createFieldError(
      'chain_rejected',
      'name',
      `${JSON.stringify(name)} was rejected as a chain in city "${city.id}"`,
    );
  }
}

/** Serializes concurrent submissions of one name, so that the later one finds the earlier. */
export function lockRestaurantName(
  name: string,
  transaction: Transaction,
): Promise<void> {
  return acquireAdvisoryLock(
    `restaurant:${normalizeSearchText(name)}`,
    transaction,
  );
}

async function findOrInsertRestaurant(
  submission: Submission,
  viewer: Viewer,
  transaction: Transaction,
): Promise<SubmissionResult> {
  await lockRestaurantName(submission.name, transaction);
  const duplicate = await findDuplicate(submission, viewer, transaction);
  if (duplicate) {
    return { restaurantId: duplicate.restaurantId, isDuplicate: true };
  }
  assertNotRejectedChain(submission);
  const id = randomUUID();
  await changeRestaurants([id], transaction, () =>
    Restaurant.create(
      {
        id,
        ...getAttributes(submission),
        status: 'pending',
        createdBy: viewer.id,
      },
      { transaction },
    ),
  );
  return { restaurantId: id, isDuplicate: false };
}

/** Changes nothing once the team has edited or decided on the restaurant. */
function correctRestaurant(
  restaurantId: string,
  submission: Submission,
  transaction: Transaction,
): Promise<void> {
  return changeRestaurant(restaurantId, transaction, async ({ city }) => {
    const restaurant = await Restaurant.scope('pending').findOne({
      where: { id: restaurantId, reviewedAt: null },
      transaction,
    });
    if (!restaurant) {
      return;
    }
    assertNotRejectedChain(submission);
    if (submission.city.currency !== city.currency) {
      throw createFieldError(
        'city_currency_differs',
        'cityId',
        `city "${submission.city.id}" uses ${submission.city.currency}, and the restaurant's prices are in ${city.currency}`,
      );
    }
    await restaurant.update(getAttributes(submission), { transaction });
    if (submission.city.id !== city.id) {
      await refreshMenus([restaurantId], transaction);
    }
  });
}

/**
 * Adds at most one pending restaurant per client id: a later request with that id corrects its details. For a duplicate it
 * returns the existing restaurant, so that a queued price is still saved.
 */
export async function createRestaurant(input: NewRestaurant, viewer: Viewer) {
  assertInoffensiveText('name', input.name);
  const submission = {
    ...(await inspectDraft(input, viewer)),
    category: input.category,
  };
  const key = {
    userId: viewer.id,
    operation: 'restaurant',
    clientId: input.clientId,
  };
  const { restaurantId, isDuplicate } = await runInTransaction(
    async transaction => {
      const storedResult = await claimMutation<SubmissionResult>(
        key,
        transaction,
      );
      if (storedResult && !storedResult.isDuplicate) {
        await correctRestaurant(
          storedResult.restaurantId,
          submission,
          transaction,
        );
        return storedResult;
      }
      const result = await findOrInsertRestaurant(
        submission,
        viewer,
        transaction,
      );
      await saveMutationResult(key, result, transaction);
      return result;
    },
  );
  const row = await findListItemRow(restaurantId, viewer);
  if (!row) {
    throw createNotFoundError('restaurant', restaurantId);
  }
  return {
    ...presentListItem(row),
    isDuplicate,
    isSuspectedChain: submission.chainAttributes.isSuspectedChain,
  };
}
