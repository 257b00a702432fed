import { z } from 'zod';
import { NEARBY_RADIUS_METERS } from '../../domain/distance.js';
import {
  cursorParameterSchema,
  definePageSchema,
} from '../../http/pagination.js';
import {
  booleanParameterSchema,
  parseNumberParameter,
} from '../../http/validation.js';
import {
  categorySchema,
  restaurantSummarySchema,
} from '../cards/restaurant-summary.js';
import { cityIdSchema, citySchema } from '../cities/city-response.js';
import { positionParameters } from '../geo/position.js';

const filtersSchema = z.object({
  category: categorySchema.optional(),
  verifiedOnly: booleanParameterSchema.optional(),
  vegetarianOnly: booleanParameterSchema.optional(),
  openNow: booleanParameterSchema.optional(),
  maxPrice: z
    .string()
    .regex(/^\d{1,12}(\.\d{1,3})?$/, 'must be a decimal such as 7.50')
    .optional(),
  radiusMeters: parseNumberParameter(z.int().min(1).max(NEARBY_RADIUS_METERS))
    .optional()
    .meta({ description: 'Applies with lat and lng. The default is 5000.' }),
  sort: z.enum(['price', 'distance']).optional().meta({
    description: 'The order of meals. Without lat and lng it is always price.',
  }),
});

export const cityQuerySchema = z.object({ cityId: cityIdSchema });

export const areaQuerySchema = cityQuerySchema.extend(positionParameters);

export const filteredAreaQuerySchema = areaQuerySchema.extend(
  filtersSchema.shape,
);

export const nearbyPageQuerySchema = filteredAreaQuerySchema.extend({
  cursor: cursorParameterSchema,
});

export const nearbyQuerySchema = filteredAreaQuerySchema.extend({
  cityId: cityIdSchema
    .optional()
    .meta({ description: 'Without it, the city is found from lat and lng.' }),
});

export const summaryPageSchema = definePageSchema(restaurantSummarySchema).meta(
  { id: 'RestaurantSummaryPage' },
);

export const categoryPageSchema = definePageSchema(categorySchema);

export const nearbySchema = z
  .object({
    city: citySchema,
    meals: summaryPageSchema,
    favourites: summaryPageSchema,
    unpriced: z
      .union([summaryPageSchema, z.null()])
      .meta({ description: 'Null while meals has further pages.' }),
    priceSteps: z.array(z.string()).meta({
      description: "Values for maxPrice that suit the city's cheapest meals.",
    }),
    cityHasPrices: z.boolean(),
  })
  .meta({ id: 'Nearby' });

const priceSpreadSchema = z
  .object({
    buckets: z
      .array(z.object({ maxPrice: z.string(), mealCount: z.int() }))
      .meta({
        description:
          'A histogram of sampled meals. The last bucket also holds all dearer ones.',
      }),
    typicalMinPrice: z.string(),
    typicalMaxPrice: z.string(),
    steps: z.array(z.string()).meta({ description: 'Values for maxPrice.' }),
  })
  .meta({ id: 'PriceSpread' });

export const nearbyStatisticsSchema = z
  .object({
    spread: z.union([priceSpreadSchema, z.null()]).meta({
      description: 'Ignores maxPrice and openNow. Null if there are no meals.',
    }),
    restaurantCount: z.int(),
    unknownHoursCount: z.int().meta({
      description: 'How many restaurants openNow omits for unknown hours.',
    }),
    maxCount: z
      .int()
      .meta({ description: 'A count of this value means at least as many.' }),
  })
  .meta({ id: 'NearbyStatistics' });

export type NearbyFilters = z.output<typeof filtersSchema>;
export type NearbyQuery = z.output<typeof nearbyQuerySchema>;
export type Nearby = z.output<typeof nearbySchema>;
export type PriceSpread = z.output<typeof priceSpreadSchema>;
export type NearbyStatistics = z.output<typeof nearbyStatisticsSchema>;
