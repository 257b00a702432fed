import type { Request } from 'express';
import type { Transaction } from 'sequelize';
import { z } from 'zod';
import { isPriceOutlier } from '../../../domain/compare-prices.js';
import { formatPrice } from '../../../domain/format-price.js';
import { createFieldError } from '../../../http/api-error.js';
import { idSchema } from '../../../http/validation.js';
import type { TeamActionType } from '../../../models/team-action.js';
import type { CityResponse } from '../../../modules/cities/city-response.js';
import { classifyDishes } from '../../../modules/dish-classifier/index.js';
import {
  addListItem,
  deleteListItem,
  MAX_LIST_ITEM_COUNT,
  moveListItem,
  restoreListItem,
  updateListItem,
} from '../../../modules/foodlists/edit-items.js';
import { parsePriceField } from '../../../modules/prices/parse-price.js';
import { dishNameSchema } from '../../../modules/prices/schemas.js';
import { defineForm } from '../form-guards/define-form.js';
import { SUBJECTS } from '../form-guards/subjects.js';
import { allowBlank, parseForm } from '../forms.js';
import { priceFormSchema } from '../prices/record-price.js';
import { readIdParameter, type ConsoleRoute, type Subject } from '../route.js';
import { getListAndCity, listPage } from './list-page.js';

const itemFormSchema = z.object({
  mealId: allowBlank(idSchema),
  dishName: allowBlank(dishNameSchema),
  threadPrice: allowBlank(priceFormSchema.shape.price),
  confirmedPrice: priceFormSchema.shape.confirmedPrice,
});
const moveFormSchema = z.object({
  index: z.coerce.number().int().min(0).max(MAX_LIST_ITEM_COUNT),
});

function assertNotOutlier(
  { dishName, threadPrice, confirmedPrice }: z.output<typeof itemFormSchema>,
  city: CityResponse,
): void {
  if (threadPrice === null || threadPrice === confirmedPrice) return;
  const price = parsePriceField('threadPrice', threadPrice, city);
  const isSideOrDrink =
    dishName !== null && classifyDishes([{ dishName, price }], city)[0];
  if (
    isPriceOutlier(price, {
      referencePrice: city.referencePrice,
      isSideOrDrink,
    })
  ) {
    throw createFieldError(
      'price_outlier',
      'threadPrice',
      `Is ${formatPrice(price, city)} right?`,
    );
  }
}

function defineItemForm(
  operation: string,
  subject: Subject | null,
  type: TeamActionType,
  edit: (
    listId: string,
    restaurantId: string,
    transaction: Transaction,
    request: Request,
  ) => Promise<void>,
): ConsoleRoute {
  return defineForm(
    `/foodlists/:id/items/:restaurantId/${operation}`,
    subject,
    ({ request, runAction }) =>
      runAction(async transaction => {
        const listId = readIdParameter(request);
        const restaurantId = readIdParameter(request, 'restaurantId');
        await edit(listId, restaurantId, transaction, request);
        return { type, listId, restaurantId };
      }),
    listPage,
  );
}

export const itemRoutes = [
  defineItemForm(
    'add',
    null,
    'list_item_added',
    (listId, restaurantId, transaction) =>
      addListItem(listId, restaurantId, {}, transaction),
  ),
  defineItemForm(
    'edit',
    SUBJECTS.listItem,
    'list_item_edited',
    async (listId, restaurantId, transaction, request) => {
      const form = parseForm(itemFormSchema, request);
      assertNotOutlier(form, (await getListAndCity(listId, transaction)).city);
      await updateListItem(listId, restaurantId, form, transaction);
    },
  ),
  defineItemForm(
    'move',
    SUBJECTS.listOrder,
    'list_item_moved',
    (listId, restaurantId, transaction, request) =>
      moveListItem(
        listId,
        restaurantId,
        parseForm(moveFormSchema, request).index,
        transaction,
      ),
  ),
  defineItemForm(
    'delete',
    SUBJECTS.listItem,
    'list_item_deleted',
    deleteListItem,
  ),
  defineItemForm(
    'restore',
    SUBJECTS.listItem,
    'list_item_restored',
    restoreListItem,
  ),
];
