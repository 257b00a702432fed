import { defineRoute, type Route } from '../../http/route.js';
import { queryCityArea } from '../cities/city-area.js';
import { readPosition } from '../geo/position.js';
import { getNearby } from './get-nearby.js';
import { listCheapestMeals, listTopVotedRestaurants } from './rankings.js';
import {
  nearbyPageQuerySchema,
  nearbyQuerySchema,
  nearbySchema,
  summaryPageSchema,
} from './schemas.js';
import { applyCityArea } from './scope.js';
import { listUnpricedRestaurants } from './unpriced.js';

function definePageRoute(
  path: string,
  summary: string,
  listPage: typeof listCheapestMeals,
): Route {
  return defineRoute({
    method: 'get',
    path,
    operationId: listPage.name,
    summary,
    access: 'public',
    query: nearbyPageQuerySchema,
    response: summaryPageSchema,
    handle({ viewer, query }) {
      const { cityId, cursor } = query;
      const position = readPosition(query);
      const scope = { viewer, cityId, position, filters: query };
      return queryCityArea(
        cityId,
        area => listPage(applyCityArea(scope, area), cursor),
        page => page.items.length === 0,
      );
    },
  });
}

export const nearbyRoutes = [
  defineRoute({
    method: 'get',
    path: '/nearby',
    operationId: 'getNearby',
    summary: 'Get the city and the first page of each Near me list',
    access: 'public',
    query: nearbyQuerySchema,
    response: nearbySchema,
    handle: ({ viewer, query }) => getNearby(query, viewer),
  }),
  definePageRoute(
    '/nearby/meals',
    "List each restaurant's cheapest meal, by ascending price",
    listCheapestMeals,
  ),
  definePageRoute(
    '/nearby/restaurants',
    'List restaurants by descending net votes',
    listTopVotedRestaurants,
  ),
  definePageRoute(
    '/nearby/unpriced',
    'List restaurants that have no price, nearest first',
    listUnpricedRestaurants,
  ),
];
