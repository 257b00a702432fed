import { Op, type InferAttributes, type Transaction } from 'sequelize';
import { acquireAdvisoryLock } from '../../database/advisory-lock.js';
import {
  ApiError,
  createFieldError,
  createNotFoundError,
} from '../../http/api-error.js';
import { Follow } from '../../models/follow.js';
import { Foodlist } from '../../models/foodlist.js';
import { ListItem } from '../../models/list-item.js';
import { Vote } from '../../models/vote.js';
import { getCity } from '../cities/get-city.js';
import { changeRestaurants } from '../restaurant-changes/change-restaurants.js';
import { publishListChange } from './list-changes.js';
import { hasVisibleItems } from './queries.js';

export type FoodlistFields = Pick<
  InferAttributes<Foodlist>,
  'title' | 'official' | 'fromThread'
> &
  Partial<Pick<Foodlist, 'threadUrl' | 'threadPostedOn' | 'threadLines'>>;

/** Serializes the team's edits of a list, without the row lock that would block its voters. */
export async function lockFoodlist(
  listId: string,
  transaction: Transaction,
): Promise<Foodlist> {
  await acquireAdvisoryLock(`foodlist:${listId}`, transaction);
  return Foodlist.findByPk(listId, {
    transaction,
    rejectOnEmpty: createNotFoundError('foodlist', listId),
  });
}

/** Creates an empty draft. */
export async function createFoodlist(
  fields: FoodlistFields & { cityId: string; ownerId: string | null },
  transaction: Transaction,
): Promise<Foodlist> {
  await getCity(fields.cityId, transaction);
  return Foodlist.create({ ...fields, updatedAt: new Date() }, { transaction });
}

export async function updateFoodlist(
  listId: string,
  fields: FoodlistFields,
  transaction: Transaction,
): Promise<void> {
  const list = await lockFoodlist(listId, transaction);
  const threadPriceCount = await ListItem.count({
    where: { listId, threadPrice: { [Op.ne]: null } },
    transaction,
  });
  if (!fields.fromThread && threadPriceCount > 0) {
    throw createFieldError(
      'foodlist_has_thread_prices',
      'fromThread',
      'must stay set while an item has a thread price',
    );
  }
  await list.update(fields, { transaction });
  await publishListChange(
    listId,
    { haveRestaurantsChanged: false },
    transaction,
  );
}

export async function publishFoodlist(
  listId: string,
  transaction: Transaction,
): Promise<void> {
  const list = await lockFoodlist(listId, transaction);
  if (!(await hasVisibleItems(listId, transaction))) {
    throw new ApiError(
      422,
      'foodlist_empty',
      `Foodlist "${listId}" needs a restaurant before it is published`,
    );
  }
  await list.update(
    { publishedAt: list.publishedAt ?? new Date(), threadLines: null },
    { transaction },
  );
  await publishListChange(
    listId,
    { haveRestaurantsChanged: false },
    transaction,
  );
}

/** Hides a list from everyone. Its votes and followers return if it is published again. */
export async function unpublishFoodlist(
  listId: string,
  transaction: Transaction,
): Promise<void> {
  const list = await lockFoodlist(listId, transaction);
  // Changes to a draft publish no event, so this comes first. The event is sent on commit.
  await publishListChange(
    listId,
    { haveRestaurantsChanged: false },
    transaction,
  );
  await list.update({ publishedAt: null }, { transaction });
}

/** Deletes an unpublished list with its votes and followers, and returns it. */
export async function deleteFoodlist(
  listId: string,
  transaction: Transaction,
): Promise<Foodlist> {
  const list = await lockFoodlist(listId, transaction);
  if (list.publishedAt) {
    throw new ApiError(
      409,
      'foodlist_published',
      `Foodlist "${listId}" must be unpublished before it is deleted`,
    );
  }
  const votes = await Vote.findAll({
    attributes: ['restaurantId'],
    where: { listId },
    group: 'restaurantId',
    transaction,
  });
  await changeRestaurants(
    votes.map(vote => vote.restaurantId),
    transaction,
    () => list.destroy({ transaction }),
  );
  await Follow.destroy({
    where: { targetType: 'list', targetId: listId },
    transaction,
  });
  return list;
}
