import { z } from 'zod';
import { MAX_QUERY_LENGTH } from '../../domain/limits.js';
import {
  createPage,
  cursorParameterSchema,
  decodeOffsetCursor,
  definePageSchema,
  PAGE_SIZE,
} from '../../http/pagination.js';
import { defineRoute, type Route } from '../../http/route.js';
import { cityIdSchema, citySchema } from './city-response.js';
import { getCity } from './get-city.js';
import { searchCities } from './search-cities.js';

export const cityRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/cities',
    operationId: 'searchCities',
    summary: 'Search cities by name, or list those that have restaurants',
    access: 'public',
    query: z.object({
      query: z.string().max(MAX_QUERY_LENGTH).optional(),
      cursor: cursorParameterSchema,
    }),
    response: definePageSchema(citySchema),
    async handle({ query: { query = '', cursor } }) {
      const offset = decodeOffsetCursor(cursor);
      return createPage(
        await searchCities(query, offset),
        city => city,
        () => [offset + PAGE_SIZE],
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/cities/{id}',
    operationId: 'getCity',
    summary: 'Get a city',
    access: 'public',
    params: z.object({ id: cityIdSchema }),
    response: citySchema,
    handle: ({ params }) => getCity(params.id),
  }),
];
