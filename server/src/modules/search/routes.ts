import { defineRoute, type Route } from '../../http/route.js';
import { searchQuerySchema, searchResultsSchema } from './schemas.js';
import { searchCity } from './search-city.js';

export const searchRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/search',
    operationId: 'searchCity',
    summary: "Search a city's restaurants, dishes and Foodlists",
    access: 'public',
    query: searchQuerySchema,
    response: searchResultsSchema,
    handle: ({ viewer, query }) =>
      searchCity(query.cityId, query.query, viewer),
  }),
];
