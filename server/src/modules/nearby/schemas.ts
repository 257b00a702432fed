import { z } from 'zod';
import {
  cursorParameterSchema,
  definePageSchema,
} from '../../http/pagination.js';
import { booleanParameterSchema } from '../../http/validation.js';
import {
  categorySchema,
  restaurantSummarySchema,
} from '../cards/restaurant-summary.js';
import { cityIdSchema, citySchema } from '../cities/city-response.js';
import { positionParameters } from '../geo/position.js';

const filtersSchema = z.object({
  category: categorySchema.optional(),
  verifiedOnly: booleanParameterSchema.optional(),
  openNow: booleanParameterSchema.optional(),
  maxPrice: z
    .string()
    .regex(/^\d{1,12}(\.\d{1,3})?$/, 'must be a decimal such as 7.50')
    .optional(),
});

export const nearbyQuerySchema = filtersSchema.extend({
  cityId: cityIdSchema
    .optional()
    .meta({ description: 'Without it, the city is found from lat and lng.' }),
  ...positionParameters,
});

export const nearbyPageQuerySchema = filtersSchema.extend({
  cityId: cityIdSchema,
  ...positionParameters,
  cursor: cursorParameterSchema,
});

export const summaryPageSchema = definePageSchema(restaurantSummarySchema).meta(
  { id: 'RestaurantSummaryPage' },
);

export const nearbySchema = z
  .object({
    city: citySchema,
    meals: summaryPageSchema,
    favourites: summaryPageSchema,
    unpriced: z
      .union([summaryPageSchema, z.null()])
      .meta({ description: 'Null while meals has further pages.' }),
    priceSteps: z.array(z.string()).meta({
      description: "Values for maxPrice that suit the city's prices.",
    }),
    cityHasPrices: z.boolean(),
  })
  .meta({ id: 'Nearby' });

export type NearbyFilters = z.output<typeof filtersSchema>;
export type NearbyQuery = z.output<typeof nearbyQuerySchema>;
export type Nearby = z.output<typeof nearbySchema>;
