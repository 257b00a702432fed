import type { z } from 'zod';
import type { Viewer } from '../../http/authentication.js';
import { cursorParameterSchema, type Page } from '../../http/pagination.js';
import { defineRoute, type Route } from '../../http/route.js';
import { queryCityArea } from '../cities/city-area.js';
import { readPosition } from '../geo/position.js';
import { getNearby } from './get-nearby.js';
import {
  listCheapestMeals,
  listTopVotedRestaurants,
  listUnpricedRestaurants,
  listUnverifiedMeals,
} from './rankings.js';
import {
  areaQuerySchema,
  categoryPageSchema,
  cityQuerySchema,
  filteredAreaQuerySchema,
  nearbyPageQuerySchema,
  nearbyQuerySchema,
  nearbySchema,
  nearbyStatisticsSchema,
  summaryPageSchema,
} from './schemas.js';
import { applyCityArea, type Scope } from './scope.js';
import { getNearbyStatistics, listCityCategories } from './statistics.js';

/** Runs `read` for the area of `query`, which for a picked suburb is its surroundings. */
function readArea<Result>(
  viewer: Viewer | null,
  query: z.output<typeof filteredAreaQuerySchema>,
  read: (scope: Scope) => Promise<Result>,
  isEmpty: (result: Result) => boolean,
): Promise<Result> {
  const { cityId } = query;
  const position = readPosition(query);
  const scope = { viewer, cityId, position, filters: query };
  return position
    ? read(scope)
    : queryCityArea(cityId, area => read(applyCityArea(scope, area)), isEmpty);
}

function isPageEmpty(page: Page<unknown>): boolean {
  return page.items.length === 0;
}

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
    handle: ({ viewer, query }) =>
      readArea(
        viewer,
        query,
        scope => listPage(scope, query.cursor),
        isPageEmpty,
      ),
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
    "List each restaurant's cheapest meal, by ascending price or distance",
    listCheapestMeals,
  ),
  definePageRoute(
    '/nearby/restaurants',
    'List restaurants by descending net votes',
    listTopVotedRestaurants,
  ),
  definePageRoute(
    '/nearby/unpriced',
    'List restaurants that have no ranking meal, nearest first',
    listUnpricedRestaurants,
  ),
  defineRoute({
    method: 'get',
    path: '/nearby/unverified',
    operationId: 'listUnverifiedMeals',
    summary: 'List the nearest prices that the user can confirm',
    access: 'user',
    query: areaQuerySchema.extend({ cursor: cursorParameterSchema }),
    response: summaryPageSchema,
    handle: ({ viewer, query }) =>
      readArea(
        viewer,
        query,
        scope => listUnverifiedMeals(scope, query.cursor),
        isPageEmpty,
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/nearby/statistics',
    operationId: 'getNearbyStatistics',
    summary: 'Get the spread of prices and the counts for a set of filters',
    access: 'public',
    query: filteredAreaQuerySchema,
    response: nearbyStatisticsSchema,
    handle: ({ viewer, query }) =>
      readArea(viewer, query, getNearbyStatistics, ({ spread }) => !spread),
  }),
  defineRoute({
    method: 'get',
    path: '/nearby/categories',
    operationId: 'listCityCategories',
    summary: "List a city's categories, most common first",
    access: 'public',
    query: cityQuerySchema,
    response: categoryPageSchema,
    handle: ({ viewer, query }) =>
      readArea(viewer, query, listCityCategories, isPageEmpty),
  }),
];
