import type { Transaction } from 'sequelize';
import {
  ApiError,
  createFieldError,
  createNotFoundError,
} from '../../http/api-error.js';
import type { Foodlist } from '../../models/foodlist.js';
import { ListItem } from '../../models/list-item.js';
import { Meal } from '../../models/meal.js';
import { Vote } from '../../models/vote.js';
import { parsePriceField } from '../prices/parse-price.js';
import { changeRestaurant } from '../restaurant-changes/change-restaurants.js';
import type { LockedRestaurant } from '../restaurant-changes/queries.js';
import { lockFoodlist } from './edit-foodlists.js';
import { publishListChange } from './list-changes.js';
import { recountListVotes } from './vote-queries.js';

export const MAX_LIST_ITEM_COUNT = 50;

/** An absent field is null. `threadPrice` is as typed, and only for a list from a thread. */
type ListItemFields = Partial<
  Pick<ListItem, 'mealId' | 'dishName' | 'threadPrice'>
>;

/** Whether the team can choose `meal` for an item. `buildItemMealId` applies the same rule when a list is read. */
export function canStandOnList({ isHidden, exclusionReason }: Meal): boolean {
  return (
    !isHidden && (exclusionReason === null || exclusionReason === 'not_a_meal')
  );
}

export function listItemsInOrder(
  listId: string,
  transaction: Transaction,
): Promise<ListItem[]> {
  return ListItem.findAll({
    where: { listId },
    order: ['position', 'restaurantId'],
    transaction,
  });
}

async function getItem(
  listId: string,
  restaurantId: string,
  transaction: Transaction,
): Promise<ListItem> {
  const item = await ListItem.findOne({
    where: { listId, restaurantId },
    transaction,
    lock: true,
  });
  if (!item) {
    throw createNotFoundError('list_item', restaurantId);
  }
  return item;
}

async function convertItemFields(
  { mealId = null, dishName = null, threadPrice = null }: ListItemFields,
  list: Foodlist,
  { id: restaurantId, city }: LockedRestaurant,
  transaction: Transaction,
) {
  if (mealId !== null) {
    const meal = await Meal.findOne({
      where: { id: mealId, restaurantId },
      transaction,
    });
    if (!meal || !canStandOnList(meal)) {
      throw createFieldError(
        'meal_not_listable',
        'mealId',
        `"${mealId}" is not a meal of restaurant "${restaurantId}" that a list can show`,
      );
    }
  }
  if (dishName !== null && threadPrice === null) {
    throw createFieldError(
      'invalid_input',
      'threadPrice',
      'must be filled in for a dish from the thread',
    );
  }
  if (threadPrice !== null && !list.fromThread) {
    throw createFieldError(
      'invalid_input',
      'threadPrice',
      'is only allowed on a list from a thread',
    );
  }
  return {
    dishName,
    mealId,
    threadPrice:
      threadPrice === null
        ? null
        : parsePriceField('threadPrice', threadPrice, city),
  };
}

/** Appends an active restaurant of the list's city. */
export async function addListItem(
  listId: string,
  restaurantId: string,
  fields: ListItemFields,
  transaction: Transaction,
): Promise<void> {
  const list = await lockFoodlist(listId, transaction);
  await changeRestaurant(restaurantId, transaction, async restaurant => {
    const { status, city } = restaurant;
    const items = await listItemsInOrder(listId, transaction);
    if (status !== 'active' || city.id !== list.cityId) {
      throw createFieldError(
        'restaurant_not_listable',
        'restaurantId',
        `"${restaurantId}" is not an active restaurant of city "${list.cityId}"`,
      );
    }
    if (items.some(item => item.restaurantId === restaurantId)) {
      throw createFieldError(
        'duplicate_list_item',
        'restaurantId',
        `"${restaurantId}" is already on the list`,
      );
    }
    if (items.length >= MAX_LIST_ITEM_COUNT) {
      throw new ApiError(
        422,
        'foodlist_full',
        `Foodlist "${listId}" already has ${MAX_LIST_ITEM_COUNT} restaurants`,
      );
    }
    const earlierDownvote = await Vote.findOne({
      where: { listId, restaurantId, value: -1 },
      transaction,
    });
    const position = (items.at(-1)?.position ?? 0) + 1;
    await ListItem.create(
      {
        listId,
        restaurantId,
        position,
        // As with `restoreListItem`, the down-votes from an earlier time on the list cannot remove it again.
        restoredAt: earlierDownvote && new Date(),
        ...(await convertItemFields(fields, list, restaurant, transaction)),
      },
      { transaction },
    );
    // The restaurant keeps its votes if it was on this list before.
    await recountListVotes([restaurantId], transaction);
  });
  await publishListChange(
    listId,
    { haveRestaurantsChanged: true },
    transaction,
  );
}

export async function updateListItem(
  listId: string,
  restaurantId: string,
  fields: ListItemFields,
  transaction: Transaction,
): Promise<void> {
  const list = await lockFoodlist(listId, transaction);
  await changeRestaurant(restaurantId, transaction, async restaurant => {
    const item = await getItem(listId, restaurantId, transaction);
    await item.update(
      await convertItemFields(fields, list, restaurant, transaction),
      { transaction },
    );
  });
  await publishListChange(
    listId,
    { haveRestaurantsChanged: false },
    transaction,
  );
}

export async function deleteListItem(
  listId: string,
  restaurantId: string,
  transaction: Transaction,
): Promise<void> {
  await lockFoodlist(listId, transaction);
  await changeRestaurant(restaurantId, transaction, async () => {
    const item = await getItem(listId, restaurantId, transaction);
    await item.destroy({ transaction });
    await publishListChange(
      listId,
      { haveRestaurantsChanged: item.removedAt === null },
      transaction,
    );
  });
}

/** Moves an item to the zero-based `index` among all of the list's items. An index past either end means that end. */
export async function moveListItem(
  listId: string,
  restaurantId: string,
  index: number,
  transaction: Transaction,
): Promise<void> {
  await lockFoodlist(listId, transaction);
  const movedItem = await getItem(listId, restaurantId, transaction);
  const otherItems = (await listItemsInOrder(listId, transaction)).filter(
    item => item.restaurantId !== restaurantId,
  );
  for (const [itemIndex, item] of otherItems
    .toSpliced(Math.max(index, 0), 0, movedItem)
    .entries()) {
    await item.update({ position: itemIndex + 1 }, { transaction });
  }
  await publishListChange(
    listId,
    { haveRestaurantsChanged: false },
    transaction,
  );
}

/** Restores an item that down-votes removed. Only later down-votes can remove it again. */
export async function restoreListItem(
  listId: string,
  restaurantId: string,
  transaction: Transaction,
): Promise<void> {
  await lockFoodlist(listId, transaction);
  const item = await getItem(listId, restaurantId, transaction);
  if (item.removedAt) {
    await item.update(
      { removedAt: null, restoredAt: new Date() },
      { transaction },
    );
    await publishListChange(
      listId,
      { haveRestaurantsChanged: true },
      transaction,
    );
  }
}
