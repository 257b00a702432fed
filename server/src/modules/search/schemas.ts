import { z } from 'zod';
import { MAX_QUERY_LENGTH } from '../../domain/limits.js';
import { cursorParameterSchema } from '../../http/pagination.js';
import { mealSchema } from '../cards/meal-response.js';
import { restaurantCardSchema } from '../cards/restaurant-summary.js';
import { cityIdSchema } from '../cities/city-response.js';
import { positionParameters } from '../geo/position.js';

export const searchQuerySchema = z.object({
  cityId: cityIdSchema,
  query: z.string().max(MAX_QUERY_LENGTH),
  ...positionParameters,
});

export const searchPageQuerySchema = searchQuerySchema.extend({
  cursor: cursorParameterSchema,
});

const addressedCardShape = {
  ...restaurantCardSchema.shape,
  address: z.string(),
};

export const restaurantResultSchema = z
  .object({ ...addressedCardShape, mealCount: z.int() })
  .meta({ id: 'RestaurantResult' });

export const dishResultSchema = z
  .object({ restaurant: z.object(addressedCardShape), meal: mealSchema })
  .meta({ id: 'DishResult' });

export const listResultSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    official: z.boolean(),
    restaurantCount: z.int(),
  })
  .meta({ id: 'ListResult' });

export const searchResultsSchema = z
  .object({
    restaurants: z.array(restaurantResultSchema),
    dishes: z.array(dishResultSchema),
    lists: z.array(listResultSchema),
    // Absent rather than null: the released app reads `length` of every field.
    correctedQuery: z.string().optional().meta({
      description: 'The words that were searched for, if not those typed.',
    }),
  })
  .meta({ id: 'SearchResults' });

export type SearchQuery = z.output<typeof searchQuerySchema>;
export type SearchPageQuery = z.output<typeof searchPageQuerySchema>;
export type SearchResults = z.output<typeof searchResultsSchema>;
export type ListResult = z.output<typeof listResultSchema>;
