import { Op, type Transaction } from 'sequelize';
import { z } from 'zod';
import { acquireAdvisoryLock } from '../../database/advisory-lock.js';
import { runInTransaction } from '../../database/connection.js';
import {
  ApiError,
  createFieldError,
  createNotFoundError,
} from '../../http/api-error.js';
import { Foodlist } from '../../models/foodlist.js';
import { ListItem } from '../../models/list-item.js';
import { getCity } from '../cities/get-city.js';
import { defineNameSchema } from '../text/schemas.js';
import { announceListChange } from './list-changes.js';

export const foodlistFieldsSchema = z.object({
  title: defineNameSchema(80),
  official: z.boolean(),
  fromThread: z.boolean(),
});

type FoodlistFields = z.output<typeof foodlistFieldsSchema>;

/** Runs one of the team's edits. Edits of a list take turns, without the row lock that would block its voters. */
export function editFoodlist(
  listId: string,
  edit: (list: Foodlist, transaction: Transaction) => Promise<void>,
): Promise<void> {
  return runInTransaction(async transaction => {
    await acquireAdvisoryLock(`foodlist:${listId}`, transaction);
    const list = await Foodlist.findByPk(listId, { transaction });
    if (!list) {
      throw createNotFoundError('foodlist', listId);
    }
    await edit(list, transaction);
  });
}

/** Creates an empty draft. */
export async function createFoodlist(
  fields: FoodlistFields & { cityId: string; ownerId: string | null },
): Promise<Foodlist> {
  await getCity(fields.cityId);
  return Foodlist.create({ ...fields, updatedAt: new Date() });
}

export function updateFoodlist(
  listId: string,
  fields: FoodlistFields,
): Promise<void> {
  return editFoodlist(listId, async (list, transaction) => {
    if (
      !fields.fromThread &&
      (await ListItem.count({
        where: { listId, threadPrice: { [Op.ne]: null } },
        transaction,
      })) > 0
    ) {
      throw createFieldError(
        'foodlist_has_thread_prices',
        'fromThread',
        'must stay set while an item has a thread price',
      );
    }
    await list.update(fields, { transaction });
    await announceListChange(
      listId,
      { haveRestaurantsChanged: false },
      transaction,
    );
  });
}

export function publishFoodlist(listId: string): Promise<void> {
  return editFoodlist(listId, async (list, transaction) => {
    if (
      (await ListItem.count({
        where: { listId, removedAt: null },
        transaction,
      })) === 0
    ) {
      throw new ApiError(
        422,
        'foodlist_empty',
        `Foodlist "${listId}" needs a restaurant before it is published`,
      );
    }
    await list.update(
      { publishedAt: list.publishedAt ?? new Date() },
      { transaction },
    );
    await announceListChange(
      listId,
      { haveRestaurantsChanged: false },
      transaction,
    );
  });
}

/** Hides a list from everyone. Its votes and followers return if it is published again. */
export function unpublishFoodlist(listId: string): Promise<void> {
  return editFoodlist(listId, async (list, transaction) => {
    // Changes to a draft are not announced, so this comes first. The event is sent on commit.
    await announceListChange(
      listId,
      { haveRestaurantsChanged: false },
      transaction,
    );
    await list.update({ publishedAt: null }, { transaction });
  });
}
