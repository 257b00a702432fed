import type { Request } from 'express';
import { Op, type Transaction } from 'sequelize';
import { z } from 'zod';
import { normalizeSearchText } from '../../../domain/search-text.js';
import { createNotFoundError } from '../../../http/api-error.js';
import { Foodlist } from '../../../models/foodlist.js';
import { ListItem } from '../../../models/list-item.js';
import type { TeamActionType } from '../../../models/team-action.js';
import { cityIdSchema } from '../../../modules/cities/city-response.js';
import { getCity } from '../../../modules/cities/get-city.js';
import {
  createFoodlist,
  foodlistFieldsSchema,
  publishFoodlist,
  unpublishFoodlist,
  updateFoodlist,
} from '../../../modules/foodlists/edit-foodlists.js';
import {
  addListItem,
  deleteListItem,
  listItemFieldsSchema,
  MAX_LIST_ITEM_COUNT,
  moveListItem,
  restoreListItem,
  updateListItem,
} from '../../../modules/foodlists/edit-items.js';
import { getShareUrl } from '../../../modules/foodlists/read-foodlists.js';
import { listEditableItems } from '../../../modules/foodlists/vote-queries.js';
import { defineForm } from '../form-guards/define-form.js';
import { SUBJECTS } from '../form-guards/subjects.js';
import { allowBlank, parseForm } from '../forms.js';
import { findPage, readListQuery } from '../paging.js';
import {
  listCityOptions,
  searchRestaurants,
} from '../restaurants/read-restaurants.js';
import {
  definePage,
  readIdParameter,
  type ConsoleRoute,
  type Subject,
} from '../route.js';

const listFormSchema = z.object({
  title: foodlistFieldsSchema.shape.title,
  kind: z.enum(['official', 'thread', 'plain']),
});
const newListFormSchema = listFormSchema.extend({ cityId: cityIdSchema });
const itemFormSchema = z.object({
  dishName: allowBlank(listItemFieldsSchema.shape.dishName).default(null),
  threadPrice: allowBlank(listItemFieldsSchema.shape.threadPrice).default(null),
});
const moveFormSchema = z.object({
  index: z.coerce.number().int().min(0).max(MAX_LIST_ITEM_COUNT),
});

function convertListForm({ title, kind }: z.output<typeof listFormSchema>) {
  return {
    title,
    official: kind === 'official',
    fromThread: kind === 'thread',
  };
}

const newListPage = definePage('/foodlists/new', 'foodlists/new', async () => ({
  cityOptions: await listCityOptions(),
}));

const listPage = definePage(
  '/foodlists/:id',
  'foodlists/edit',
  async ({ request, dependencies }) => {
    const listId = readIdParameter(request);
    const list = await Foodlist.findByPk(listId, {
      rejectOnEmpty: createNotFoundError('foodlist', listId),
    });
    const { query, page } = readListQuery(request);
    return {
      list,
      query,
      city: await getCity(list.cityId),
      items: await listEditableItems(listId),
      shareUrl: getShareUrl(dependencies.config.publicUrl, listId),
      page: query
        ? await searchRestaurants(
            { query, cityId: list.cityId, status: 'active' },
            page,
          )
        : undefined,
    };
  },
);

function defineListForm(
  subpath: string,
  type: TeamActionType,
  edit: (
    listId: string,
    transaction: Transaction,
    request: Request,
  ) => Promise<void>,
): ConsoleRoute {
  return defineForm(
    `/foodlists/:id${subpath}`,
    SUBJECTS.list,
    ({ request, runAction }) =>
      runAction(async transaction => {
        const listId = readIdParameter(request);
        await edit(listId, transaction, request);
        return { type, listId };
      }),
    listPage,
  );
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

export const foodlistRoutes = [
  definePage('/foodlists', 'foodlists/search', async ({ request }) => {
    const { query, page } = readListQuery(request);
    return {
      query,
      page: await findPage(
        Foodlist,
        {
          where: { searchText: { [Op.substring]: normalizeSearchText(query) } },
          include: [
            'city',
            {
              model: ListItem.scope('notRemoved'),
              as: 'items',
              separate: true,
            },
          ],
          order: [['updatedAt', 'DESC'], 'id'],
        },
        page,
      ),
    };
  }),

  newListPage,
  defineForm(
    '/foodlists/new',
    null,
    ({ request, runAction }) =>
      runAction(async transaction => {
        const form = parseForm(newListFormSchema, request);
        const { id } = await createFoodlist(
          { ...convertListForm(form), cityId: form.cityId, ownerId: null },
          transaction,
        );
        return {
          type: 'list_created',
          listId: id,
          location: `/admin/foodlists/${id}`,
        };
      }),
    newListPage,
  ),

  listPage,
  defineListForm('', 'list_edited', (listId, transaction, request) =>
    updateFoodlist(
      listId,
      convertListForm(parseForm(listFormSchema, request)),
      transaction,
    ),
  ),
  defineListForm('/publish', 'list_published', publishFoodlist),
  defineListForm('/unpublish', 'list_unpublished', unpublishFoodlist),

  defineItemForm(
    'add',
    null,
    'list_item_added',
    (listId, restaurantId, transaction) =>
      addListItem(
        listId,
        restaurantId,
        { dishName: null, threadPrice: null },
        transaction,
      ),
  ),
  defineItemForm(
    'edit',
    SUBJECTS.listItem,
    'list_item_edited',
    (listId, restaurantId, transaction, request) =>
      updateListItem(
        listId,
        restaurantId,
        parseForm(itemFormSchema, request),
        transaction,
      ),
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
