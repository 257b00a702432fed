import { z } from 'zod';
import {
  MAX_DISH_NAME_LENGTH,
  MAX_MENU_LINES,
  MAX_PRICE_TEXT_LENGTH,
  MAX_SECTION_LENGTH,
} from '../../domain/limits.js';
import { CORRECTION_TYPES } from '../../models/meal-correction.js';
import {
  clientTimeSchema,
  sentAtSchema,
} from '../client-mutations/client-time.js';
import { REPORT_OUTCOMES } from './rules/add-report.js';
import { idSchema } from '../../http/validation.js';
import { PRICE_SOURCES } from '../../models/price-report.js';
import { mealSchema, observedOnSchema } from '../cards/meal-response.js';
import { restaurantCardSchema } from '../cards/restaurant-summary.js';
import { citySchema } from '../cities/city-response.js';
import { clientIdSchema } from '../client-mutations/run-once.js';
import {
  defineNameSchema,
  defineOptionalTextSchema,
  noteSchema,
} from '../text/schemas.js';
import { userSummarySchema } from '../users/user-summary.js';

export const dishNameSchema = defineNameSchema(MAX_DISH_NAME_LENGTH);

const choiceSchema = z
  .boolean()
  .optional()
  .meta({ description: 'Present only if the user chose.' });

const priceLineSchema = z.object({
  dishName: dishNameSchema,
  price: z.string().max(MAX_PRICE_TEXT_LENGTH).meta({
    description: "A decimal in the currency of the restaurant's city.",
    example: '8.50',
  }),
  section: defineOptionalTextSchema(MAX_SECTION_LENGTH).meta({
    description: "The dish's heading on the menu.",
  }),
  isSideOrDrink: choiceSchema,
  isVegetarian: choiceSchema,
});

const mutationSchema = z.object({
  clientId: clientIdSchema,
  observedAt: clientTimeSchema,
  sentAt: sentAtSchema,
});

const submissionSchema = mutationSchema.extend({ restaurantId: idSchema });

export const priceReportBodySchema = submissionSchema.extend(
  priceLineSchema.shape,
);
export const menuLinesBodySchema = submissionSchema.extend({
  lines: z.array(priceLineSchema).min(1).max(MAX_MENU_LINES),
});

export const priceReportResultSchema = z
  .object({
    id: z.string(),
    outcome: z.enum([...REPORT_OUTCOMES, 'deleted']).meta({
      id: 'PriceReportOutcome',
      description:
        'verified: this report made the price Verified. superseded: a newer report has another price. ' +
        'repeat: the id is that of the same report earlier that day. deleted: a retry after the report was removed.',
    }),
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
};

const priceHistoryEntrySchema = z
  .object({
    ...reportFields,
    sourceUrl: z.string().nullable(),
    observedOn: observedOnSchema,
    observedAt: z.iso.datetime().meta({
      description: "For another user's report, only observedOn at 00:00 UTC.",
    }),
    user: z.union([userSummarySchema, z.null()]),
    isOwn: z.boolean(),
    canBlockAuthor: z.boolean().meta({
      description:
        'user is null, but the viewer can block the author through this report.',
    }),
    isConfirmation: z.boolean(),
  })
  .meta({ id: 'PriceHistoryEntry' });

export const priceHistorySchema = z
  .object({
    meal: mealSchema,
    restaurant: restaurantCardSchema,
    city: citySchema,
    canConfirm: z.boolean(),
    reports: z.array(priceHistoryEntrySchema).meta({
      description: 'The newest of each user, newest first, at most 30.',
    }),
  })
  .meta({ id: 'PriceHistory' });

export const ownPriceReportSchema = z
  .object({
    ...reportFields,
    observedAt: z.iso.datetime(),
    heat: z.int(),
    meal: mealSchema,
    restaurant: restaurantCardSchema,
    currency: z.string(),
    currencyDigits: z.int(),
  })
  .meta({ id: 'OwnPriceReport' });

export const newMealCorrectionSchema = mutationSchema
  .extend({
    type: z.enum(CORRECTION_TYPES).meta({ id: 'MealCorrectionType' }),
    dishName: dishNameSchema
      .optional()
      .meta({ description: 'The right name. Required for wrong_name.' }),
    note: noteSchema,
    priceReportId: idSchema.optional().meta({
      description:
        "The user's own report, whose removal then removes this too.",
    }),
  })
  .refine(({ type, dishName }) => type !== 'wrong_name' || dishName, {
    path: ['dishName'],
    error: 'is required for the type wrong_name',
  })
  .meta({ id: 'NewMealCorrection' });

export const mealCorrectionResultSchema = z
  .object({
    status: z.enum(['applied', 'waiting']).meta({
      description: 'waiting: for the team, a second user or an older account.',
    }),
    meal: mealSchema,
  })
  .meta({ id: 'MealCorrectionResult' });

export type NewMealCorrection = z.output<typeof newMealCorrectionSchema>;
export type MealCorrectionResult = z.output<typeof mealCorrectionResultSchema>;
export type PriceReportResult = z.output<typeof priceReportResultSchema>;
export type RestaurantMeal = z.output<typeof restaurantMealSchema>;
export type PriceHistory = z.output<typeof priceHistorySchema>;
export type OwnPriceReport = z.output<typeof ownPriceReportSchema>;
