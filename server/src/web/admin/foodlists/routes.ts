import express, { type Request } from 'express';
import type { Transaction } from 'sequelize';
import { z } from 'zod';
import {
  createThreadList,
  MAX_POST_LENGTH,
  readCityPost,
} from '../../../commands/create-thread-list.js';
import type { TeamActionType } from '../../../models/team-action.js';
import { cityIdSchema } from '../../../modules/cities/city-response.js';
import {
  createFoodlist,
  deleteFoodlist,
  publishFoodlist,
  unpublishFoodlist,
  updateFoodlist,
} from '../../../modules/foodlists/edit-foodlists.js';
import { defineNameSchema } from '../../../modules/text/schemas.js';
import { getDateDaysAgo } from '../../../time.js';
import { defineForm } from '../form-guards/define-form.js';
import { SUBJECTS } from '../form-guards/subjects.js';
import { allowBlank, parseForm, webUrlSchema } from '../forms.js';
import { readListQuery } from '../paging.js';
import { listCityOptions } from '../restaurants/read-restaurants.js';
import { definePage, readIdParameter, type ConsoleRoute } from '../route.js';
import { itemRoutes } from './item-routes.js';
import { listPage } from './list-page.js';
import { searchFoodlists } from './read-lists.js';

const titleSchema = defineNameSchema(80);
// A day of margin, because it is already tomorrow in some time zones.
const postedOnSchema = z.iso
  .date()
  .regex(/^20/)
  .refine(
    day => new Date(day) <= getDateDaysAgo(-1),
    'Choose a day that has passed',
  );

const listFormSchema = z.object({
  title: titleSchema,
  kind: z.enum(['official', 'thread', 'plain']),
  threadUrl: allowBlank(webUrlSchema),
  threadPostedOn: allowBlank(postedOnSchema),
});
const newListFormSchema = listFormSchema.extend({ cityId: cityIdSchema });
const postFormSchema = z.object({
  title: titleSchema,
  cityId: cityIdSchema,
  threadUrl: webUrlSchema,
  threadPostedOn: postedOnSchema,
  // A browser counts a line break as one character, and sends two.
  text: z
    .string()
    .overwrite(text => text.replaceAll('\r\n', '\n'))
    .trim()
    .min(1)
    .max(MAX_POST_LENGTH),
});

function convertListForm({
  title,
  kind,
  threadUrl,
  threadPostedOn,
}: z.output<typeof listFormSchema>) {
  const fromThread = kind === 'thread';
  return {
    title,
    official: kind === 'official',
    fromThread,
    threadUrl: fromThread ? threadUrl : null,
    threadPostedOn: fromThread ? threadPostedOn : null,
  };
}

function describeCreation(listId: string) {
  return {
    type: 'list_created',
    listId,
    location: `/admin/foodlists/${listId}`,
  } as const;
}

const newListPage = definePage('/foodlists/new', 'foodlists/new', async () => ({
  cityOptions: await listCityOptions(),
}));

const postPage = definePage(
  '/foodlists/from-post',
  'foodlists/from-post',
  async () => ({ cityOptions: await listCityOptions(), MAX_POST_LENGTH }),
);

const postForm = defineForm(
  '/foodlists/from-post',
  null,
  async ({ request, runAction, dependencies }) => {
    const { text, ...fields } = parseForm(postFormSchema, request);
    const post = await readCityPost(
      text,
      fields.cityId,
      dependencies.menuReader,
    );
    return runAction(async transaction =>
      describeCreation((await createThreadList(fields, post, transaction)).id),
    );
  },
  postPage,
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

export const foodlistRoutes = [
  definePage('/foodlists', 'foodlists/search', async ({ request }) => {
    const { query, page } = readListQuery(request);
    return { query, page: await searchFoodlists(query, page) };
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
        return describeCreation(id);
      }),
    newListPage,
  ),

  postPage,
  { ...postForm, parseBody: express.urlencoded({ limit: '300kb' }) },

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
  defineForm('/foodlists/:id/delete', SUBJECTS.list, ({ request, runAction }) =>
    runAction(async transaction => {
      const { title } = await deleteFoodlist(
        readIdParameter(request),
        transaction,
      );
      return {
        type: 'list_deleted',
        detail: title,
        location: '/admin/foodlists',
      };
    }),
  ),
  ...itemRoutes,
];
