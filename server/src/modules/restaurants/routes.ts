import { z } from 'zod';
import { withdrawRestaurant } from '../../commands/withdraw-restaurant.js';
import { runInTransaction } from '../../database/connection.js';
import {
  cursorParameterSchema,
  definePageSchema,
} from '../../http/pagination.js';
import { defineRateLimit } from '../../http/rate-limit.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema, idSchema } from '../../http/validation.js';
import { queryCityArea } from '../cities/city-area.js';
import { readPosition } from '../geo/position.js';
import { createRestaurant } from './create-restaurant.js';
import { getRestaurantDetail } from './get-restaurant.js';
import { listRestaurants, searchRestaurants } from './list-restaurants.js';
import {
  createRecommendation,
  deleteRecommendation,
  listRecommendations,
} from './recommendations.js';
import { checkRestaurantDraft } from './restaurant-draft.js';
import {
  checkRestaurantQuerySchema,
  createdRestaurantSchema,
  listRestaurantsQuerySchema,
  newRestaurantSchema,
  recommendationSchema,
  restaurantDetailSchema,
  restaurantListItemSchema,
  restaurantWarningsSchema,
} from './schemas.js';

const recommendationRateLimit = defineRateLimit({
  name: 'recommendations',
  points: 120,
  durationSeconds: 3600,
});

export const restaurantRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/restaurants',
    operationId: 'listRestaurants',
    summary:
      'Restaurants, priced or not: the nearest to a position, those of a city, or those matching a name',
    access: 'public',
    query: listRestaurantsQuerySchema,
    response: definePageSchema(restaurantListItemSchema),
    handle({ viewer, query }) {
      const position = readPosition(query);
      return queryCityArea(
        query.cityId,
        ({ cityId }) =>
          query.query
            ? searchRestaurants({ viewer, cityId, position }, query.query)
            : listRestaurants({ viewer, cityId, position }, query.cursor),
        page => page.items.length === 0,
      );
    },
  }),
  // Before /restaurants/{id}, which would also match this path.
  defineRoute({
    method: 'get',
    path: '/restaurants/check',
    operationId: 'checkRestaurant',
    summary:
      'The duplicate and chain warnings for a restaurant that is about to be added',
    access: 'user',
    query: checkRestaurantQuerySchema,
    rateLimit: defineRateLimit({
      name: 'restaurant-checks',
      points: 120,
      durationSeconds: 60,
    }),
    response: restaurantWarningsSchema,
    handle: ({ viewer, query }) => checkRestaurantDraft(query, viewer),
  }),
  defineRoute({
    method: 'get',
    path: '/restaurants/{id}',
    operationId: 'getRestaurant',
    summary: 'A restaurant with its meals, photos, contacts and opening hours',
    access: 'public',
    params: idParamsSchema,
    response: restaurantDetailSchema,
    handle: ({ viewer, params, dependencies: { config } }) =>
      getRestaurantDetail(params.id, { viewer, publicUrl: config.publicUrl }),
  }),
  defineRoute({
    method: 'post',
    path: '/restaurants',
    operationId: 'createRestaurant',
    summary:
      'Add a restaurant for review, or get the existing one that it duplicates. A repeated clientId corrects it until it is reviewed',
    access: 'user',
    body: newRestaurantSchema,
    rateLimit: defineRateLimit({
      name: 'new-restaurants',
      points: 120,
      durationSeconds: 3600,
    }),
    response: createdRestaurantSchema,
    status: 201,
    handle: ({ viewer, body }) => createRestaurant(body, viewer),
  }),
  defineRoute({
    method: 'delete',
    path: '/restaurants/{id}',
    operationId: 'withdrawRestaurant',
    summary:
      'Delete a pending restaurant that the user added, with its prices and photos',
    access: 'user',
    params: idParamsSchema,
    handle: ({ viewer, params, dependencies: { mediaStorage } }) =>
      runInTransaction(transaction =>
        withdrawRestaurant(
          { restaurantId: params.id, userId: viewer.id },
          mediaStorage,
          transaction,
        ),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/recommendations',
    operationId: 'createRecommendation',
    summary: 'Recommend a restaurant, which is an up-vote with no list',
    access: 'user',
    body: z.object({ restaurantId: idSchema }),
    rateLimit: recommendationRateLimit,
    response: recommendationSchema,
    status: 201,
    handle: ({ viewer, body }) =>
      createRecommendation(body.restaurantId, viewer),
  }),
  defineRoute({
    method: 'delete',
    path: '/recommendations/{restaurantId}',
    operationId: 'deleteRecommendation',
    summary: 'Withdraw a recommendation',
    access: 'user',
    params: z.object({ restaurantId: idSchema }),
    rateLimit: recommendationRateLimit,
    handle: ({ viewer, params }) =>
      deleteRecommendation(params.restaurantId, viewer),
  }),
  defineRoute({
    method: 'get',
    path: '/me/recommendations',
    operationId: 'listRecommendations',
    summary:
      'The restaurants that the user recommended or added, with their review status',
    access: 'user',
    query: z.object({ cursor: cursorParameterSchema }),
    response: definePageSchema(recommendationSchema),
    handle: ({ viewer, query }) => listRecommendations(viewer, query.cursor),
  }),
];
