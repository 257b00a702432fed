import type { Transaction } from 'sequelize';
import { z } from 'zod';
import type { PriceRules } from '../../domain/parse-price.js';
import { normalizeDishName } from '../../domain/dish-name.js';
import {
  ApiError,
  createFieldError,
  createNotFoundError,
} from '../../http/api-error.js';
import type { Foodlist } from '../../models/foodlist.js';
import { ListItem } from '../../models/list-item.js';
import { parsePriceField } from '../prices/parse-price.js';
import { changeRestaurant } from '../restaurant-changes/change-restaurants.js';
import { defineNameSchema } from '../text/schemas.js';
import { lockFoodlist } from './edit-foodlists.js';
import { publishListChange } from './list-changes.js';
import { recountListVotes } from './vote-queries.js';

export const MAX_LIST_ITEM_COUNT = 50;

export const listItemFieldsSchema = z.object({
  /** The dish that the thread priced, or the restaurant's meal to show in place of its cheapest. */
  dishName: defineNameSchema(80).nullable(),
  /** As typed. Only for a list from a thread. */
  threadPrice: z.string().max(40).nullable(),
});

type ListItemFields = z.output<typeof listItemFieldsSchema>;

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

function convertItemFields(
  { dishName, threadPrice }: ListItemFields,
  list: Foodlist,
  rules: PriceRules,
) {
  if (threadPrice !== null && !list.fromThread) {
    throw createFieldError(
      'invalid_input',
      'threadPrice',
      'is only allowed on a list from a thread',
    );
  }
  return {
    dishName,
    dishSearchText: dishName && normalizeDishName(dishName),
    threadPrice:
      threadPrice === null
        ? null
        : parsePriceField('threadPrice', threadPrice, rules),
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
  await changeRestaurant(
    restaurantId,
    transaction,
    async ({ status, city }) => {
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
      const position = (items.at(-1)?.position ?? 0) + 1;
      await ListItem.create(
        {
          listId,
          restaurantId,
          position,
          ...convertItemFields(fields, list, city),
        },
        { transaction },
      );
      // The restaurant keeps its votes if it was on this list before.
      await recountListVotes([restaurantId], transaction);
    },
  );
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
  await changeRestaurant(restaurantId, transaction, async ({ city }) => {
    const item = await getItem(listId, restaurantId, transaction);
    await item.update(convertItemFields(fields, list, city), { transaction });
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
