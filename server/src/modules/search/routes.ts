import { definePageSchema } from '../../http/pagination.js';
import { defineRoute, type Route } from '../../http/route.js';
import {
  dishResultSchema,
  listResultSchema,
  restaurantResultSchema,
  searchPageQuerySchema,
  searchQuerySchema,
  searchResultsSchema,
} from './schemas.js';
import { listGroupResults, searchCity } from './search-city.js';

export const searchRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/search',
    operationId: 'searchCity',
    summary:
      "The first matches among a city's restaurants, dishes and Foodlists",
    access: 'public',
    query: searchQuerySchema,
    response: searchResultsSchema,
    handle: ({ viewer, query }) => searchCity(query, viewer),
  }),
  defineRoute({
    method: 'get',
    path: '/search/restaurants',
    operationId: 'searchRestaurants',
    summary: 'Every restaurant that a search matches',
    access: 'public',
    query: searchPageQuerySchema,
    response: definePageSchema(restaurantResultSchema),
    handle: ({ viewer, query }) =>
      listGroupResults('restaurants', query, viewer),
  }),
  defineRoute({
    method: 'get',
    path: '/search/dishes',
    operationId: 'searchDishes',
    summary: 'Every dish that a search matches',
    access: 'public',
    query: searchPageQuerySchema,
    response: definePageSchema(dishResultSchema),
    handle: ({ viewer, query }) => listGroupResults('dishes', query, viewer),
  }),
  defineRoute({
    method: 'get',
    path: '/search/lists',
    operationId: 'searchFoodlists',
    summary: 'Every Foodlist that a search matches',
    access: 'public',
    query: searchPageQuerySchema,
    response: definePageSchema(listResultSchema),
    handle: ({ viewer, query }) => listGroupResults('lists', query, viewer),
  }),
];
