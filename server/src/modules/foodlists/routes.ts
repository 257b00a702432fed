import { z } from 'zod';
import {
  cursorParameterSchema,
  definePageSchema,
} from '../../http/pagination.js';
import { defineRateLimit } from '../../http/rate-limit.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/validation.js';
import { queryCityArea } from '../cities/city-area.js';
import { cityIdSchema } from '../cities/city-response.js';
import { followFoodlist, unfollowFoodlists } from './follow-queries.js';
import {
  getFoodlist,
  listCityFoodlists,
  listSavedFoodlists,
} from './read-foodlists.js';
import { foodlistSchema, foodlistSummarySchema } from './schemas.js';

const foodlistPageSchema = definePageSchema(foodlistSummarySchema);
const followRateLimit = defineRateLimit({
  name: 'list-follows',
  points: 120,
  durationSeconds: 600,
});

export const foodlistRoutes = [
  defineRoute({
    method: 'get',
    path: '/foodlists',
    operationId: 'listCityFoodlists',
    summary: "List a city's Foodlists, newest first.",
    access: 'public',
    query: z.object({ cityId: cityIdSchema, cursor: cursorParameterSchema }),
    response: foodlistPageSchema,
    handle: ({ query, viewer, dependencies: { config } }) =>
      queryCityArea(
        query.cityId,
        ({ cityId }) =>
          listCityFoodlists(cityId, query.cursor, {
            viewer,
            publicUrl: config.publicUrl,
          }),
        page => page.items.length === 0,
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/me/foodlists',
    operationId: 'listSavedFoodlists',
    summary:
      'List the followed Foodlists of every city, most recently followed first.',
    access: 'user',
    query: z.object({ cursor: cursorParameterSchema }),
    response: foodlistPageSchema,
    handle: ({ query, viewer, dependencies: { config } }) =>
      listSavedFoodlists(query.cursor, { viewer, publicUrl: config.publicUrl }),
  }),
  defineRoute({
    method: 'get',
    path: '/foodlists/{id}',
    operationId: 'getFoodlist',
    summary: 'Get a Foodlist with its restaurants, prices and votes.',
    access: 'public',
    params: idParamsSchema,
    response: foodlistSchema,
    handle: ({ params, viewer, dependencies: { config } }) =>
      getFoodlist(params.id, { viewer, publicUrl: config.publicUrl }),
  }),
  defineRoute({
    method: 'put',
    path: '/foodlists/{id}/follow',
    operationId: 'followFoodlist',
    summary: 'Follow a Foodlist.',
    access: 'user',
    rateLimit: followRateLimit,
    params: idParamsSchema,
    handle: ({ params, viewer }) => followFoodlist(viewer.id, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/foodlists/{id}/follow',
    operationId: 'unfollowFoodlist',
    summary: 'Stop following a Foodlist.',
    access: 'user',
    params: idParamsSchema,
    handle: ({ params, viewer }) => unfollowFoodlists(viewer.id, [params.id]),
  }),
];
