import { z } from 'zod';
import { idSchema } from '../../http/validation.js';
import { PRICE_SOURCES } from '../../models/price-report.js';
import { mealSchema } from '../cards/meal-response.js';
import { restaurantCardSchema } from '../cards/restaurant-summary.js';
import { citySchema } from '../cities/city-response.js';
import { clientIdSchema } from '../client-mutations/run-once.js';
import { defineNameSchema } from '../text/schemas.js';
import { userSummarySchema } from '../users/user-summary.js';

export const MAX_MENU_LINES = 200;

export const dishNameSchema = defineNameSchema(80);

const priceLineSchema = z.object({
  dishName: dishNameSchema,
  price: z.string().max(30).meta({
    description: "A decimal in the currency of the restaurant's city.",
    example: '8.50',
  }),
  isSideOrDrink: z.boolean().optional(),
});

const submissionSchema = z.object({
  clientId: clientIdSchema,
  restaurantId: idSchema,
  observedAt: z.iso.datetime({ offset: true }).optional(),
});

export const priceReportBodySchema = submissionSchema.extend(
  priceLineSchema.shape,
);
export const menuLinesBodySchema = submissionSchema.extend({
  lines: z.array(priceLineSchema).min(1).max(MAX_MENU_LINES),
});

export const priceReportResultSchema = z
  .object({
    id: z.string(),
    meal: mealSchema,
    heatEarned: z.int(),
    matchedUser: z.union([userSummarySchema, z.null()]),
  })
  .meta({ id: 'PriceReportResult' });

export const menuLinesResultSchema = z
  .object({ items: z.array(priceReportResultSchema), heatEarned: z.int() })
  .meta({ id: 'MenuLinesResult' });

export const restaurantMealSchema = mealSchema
  .extend({ canConfirm: z.boolean() })
  .meta({ id: 'RestaurantMeal' });

const reportFields = {
  id: z.string(),
  price: z.string(),
  source: z.enum(PRICE_SOURCES),
  observedAt: z.iso.datetime(),
};

const priceHistoryEntrySchema = z
  .object({
    ...reportFields,
    user: z.union([userSummarySchema, z.null()]),
    isOwn: z.boolean(),
    isConfirmation: z.boolean(),
  })
  .meta({ id: 'PriceHistoryEntry' });

export const priceHistorySchema = z
  .object({
    meal: mealSchema,
    restaurant: restaurantCardSchema,
    city: citySchema,
    canConfirm: z.boolean(),
    reports: z
      .array(priceHistoryEntrySchema)
      .meta({ description: 'The latest 30, newest first.' }),
  })
  .meta({ id: 'PriceHistory' });

export const ownPriceReportSchema = z
  .object({
    ...reportFields,
    heat: z.int(),
    meal: mealSchema,
    restaurant: restaurantCardSchema,
    currency: z.string(),
    currencyDigits: z.int(),
  })
  .meta({ id: 'OwnPriceReport' });

export type PriceReportResult = z.output<typeof priceReportResultSchema>;
export type RestaurantMeal = z.output<typeof restaurantMealSchema>;
export type PriceHistory = z.output<typeof priceHistorySchema>;
export type OwnPriceReport = z.output<typeof ownPriceReportSchema>;
