import { z } from 'zod';
import { mealSchema } from '../cards/meal-response.js';
import { restaurantCardSchema } from '../cards/restaurant-summary.js';
import { cityIdSchema } from '../cities/city-response.js';

const MAX_QUERY_LENGTH = 100;

export const searchQuerySchema = z.object({
  cityId: cityIdSchema,
  query: z.string().max(MAX_QUERY_LENGTH),
});

export const searchResultsSchema = z
  .object({
    restaurants: z.array(
      z.object({ ...restaurantCardSchema.shape, mealCount: z.int() }),
    ),
    dishes: z.array(
      z.object({ restaurant: restaurantCardSchema, meal: mealSchema }),
    ),
    lists: z.array(
      z.object({
        id: z.string(),
        title: z.string(),
        official: z.boolean(),
        restaurantCount: z.int(),
      }),
    ),
  })
  .meta({ id: 'SearchResults' });

export type SearchResults = z.output<typeof searchResultsSchema>;
