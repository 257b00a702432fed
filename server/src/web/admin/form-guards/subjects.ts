import type { Request } from 'express';
import type { Transaction } from 'sequelize';
import { z } from 'zod';
import { acquireAdvisoryLock } from '../../../database/advisory-lock.js';
import { ApiError, createNotFoundError } from '../../../http/api-error.js';
import { ListItem } from '../../../models/list-item.js';
import { MealCorrection } from '../../../models/meal-correction.js';
import { Meal } from '../../../models/meal.js';
import { Photo } from '../../../models/photo.js';
import { Restaurant } from '../../../models/restaurant.js';
import { User } from '../../../models/user.js';
import { lockFoodlist } from '../../../modules/foodlists/edit-foodlists.js';
import { listItemsInOrder } from '../../../modules/foodlists/edit-items.js';
import { getMenuDraft } from '../../../modules/menu-drafts/review-draft.js';
import { lockRestaurants } from '../../../modules/restaurant-changes/queries.js';
import { parseForm } from '../forms.js';
import { findReportedTarget, reportTargetSchema } from '../reports/queries.js';
import { readIdParameter, type Subject } from '../route.js';
import { getVersion } from './versions.js';

/** Takes the lock that a record's writers take, and returns its current version. Throws a 404 if the record is gone. */
export type VersionLock<Key> = (
  key: Key,
  transaction: Transaction,
) => Promise<string>;

const versionFormSchema = z.object({
  // A batch form posts the version of each row.
  version: z
    .union([z.string().transform(version => [version]), z.array(z.string())])
    .optional(),
});

/** Rejects a form whose page showed another version. A request with no `version` field is unconditional. */
export function assertVersionIsCurrent(
  request: Request,
  currentVersion: string,
): void {
  const { version: shownVersions } = parseForm(versionFormSchema, request);
  if (shownVersions && !shownVersions.includes(currentVersion)) {
    throw new ApiError(
      409,
      'page_outdated',
      `version is not the current version "${currentVersion}"`,
    );
  }
}

function requireRow(id: string, transaction: Transaction) {
  return { transaction, rejectOnEmpty: createNotFoundError('page', id) };
}

export const lockRestaurantVersion: VersionLock<string> = async (
  id,
  transaction,
) => {
  await lockRestaurants([id], transaction);
  return getVersion.restaurant(
    await Restaurant.findByPk(id, requireRow(id, transaction)),
  );
};

const lockMealVersion: VersionLock<string> = async (id, transaction) => {
  const { restaurantId } = await Meal.findByPk(id, requireRow(id, transaction));
  await lockRestaurants([restaurantId], transaction);
  return getVersion.meal(await Meal.findByPk(id, requireRow(id, transaction)));
};

/** A banned user's photo counts as gone. */
export const lockPhotoVersion: VersionLock<string> = async (
  id,
  transaction,
) => {
  await acquireAdvisoryLock(`photo-review:${id}`, transaction);
  return getVersion.photo(
    await Photo.scope('notWithdrawn').findByPk(id, requireRow(id, transaction)),
  );
};

async function lockMenuDraft(request: Request, transaction: Transaction) {
  const { id, restaurantId } = await getMenuDraft(
    readIdParameter(request),
    transaction,
  );
  await lockRestaurants([restaurantId], transaction);
  return getMenuDraft(id, transaction);
}

export const SUBJECTS = {
  restaurant: (request, transaction) =>
    lockRestaurantVersion(readIdParameter(request), transaction),

  meal: (request, transaction) =>
    lockMealVersion(readIdParameter(request), transaction),

  correctedMeal: async (request, transaction) => {
    const id = readIdParameter(request);
    const { mealId } = await MealCorrection.findByPk(
      id,
      requireRow(id, transaction),
    );
    return lockMealVersion(mealId, transaction);
  },

  user: async (request, transaction) => {
    const id = readIdParameter(request);
    return getVersion.user(
      await User.findByPk(id, { ...requireRow(id, transaction), lock: true }),
    );
  },

  list: async (request, transaction) =>
    getVersion.list(await lockFoodlist(readIdParameter(request), transaction)),

  listItem: async (request, transaction) => {
    const list = await lockFoodlist(readIdParameter(request), transaction);
    const restaurantId = readIdParameter(request, 'restaurantId');
    return getVersion.listItem(
      await ListItem.findOne({
        where: { listId: list.id, restaurantId },
        ...requireRow(restaurantId, transaction),
      }),
    );
  },

  listOrder: async (request, transaction) => {
    const list = await lockFoodlist(readIdParameter(request), transaction);
    return getVersion.listOrder(await listItemsInOrder(list.id, transaction));
  },

  menuDraft: async (request, transaction) =>
    getVersion.menuDraft(await lockMenuDraft(request, transaction)),

  menuReview: async (request, transaction) => {
    const draft = await lockMenuDraft(request, transaction);
    const where = { restaurantId: draft.restaurantId };
    return getVersion.menuReview(
      draft,
      await Meal.findAll({ where, transaction }),
    );
  },

  reportedTarget: async (request, transaction) => {
    const key = parseForm(reportTargetSchema, request);
    await acquireAdvisoryLock(`report-review:${key.targetId}`, transaction);
    const target = await findReportedTarget(key, transaction);
    if (!target) {
      throw new ApiError(
        409,
        'page_outdated',
        `Target "${key.targetId}" has no open report`,
      );
    }
    return getVersion.reportedTarget(target);
  },
} satisfies Record<string, Subject>;
