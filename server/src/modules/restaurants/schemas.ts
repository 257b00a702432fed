import { z } from 'zod';
import {
  MAX_ADDRESS_LENGTH,
  MAX_QUERY_LENGTH,
  MAX_RESTAURANT_NAME_LENGTH,
} from '../../domain/limits.js';
import { cursorParameterSchema } from '../../http/pagination.js';
import { DIETS, REMOVAL_REASONS } from '../../models/restaurant.js';
import {
  categorySchema,
  restaurantCardSchema,
} from '../cards/restaurant-summary.js';
import { cityIdSchema, citySchema } from '../cities/city-response.js';
import { clientIdSchema } from '../client-mutations/run-once.js';
import {
  latitudeSchema,
  longitudeSchema,
  positionParameters,
} from '../geo/position.js';
import { restaurantPhotoSchema } from '../photos/schemas.js';
import { restaurantMealSchema } from '../prices/schemas.js';
import { defineNameSchema } from '../text/schemas.js';

const weekdaySchema = z.int().describe('1 is Monday and 7 is Sunday');
const clockTimeSchema = z.string().describe("HH:MM in the city's time zone");

const openEndSchema = z
  .literal(true)
  .optional()
  .describe('Set when no closing time is known, so that it is an estimate');

const openingHoursSchema = z
  .object({
    isOpen: z.boolean(),
    isStatusUnknown: z
      .boolean()
      .describe('Whether it may be open although isOpen is false'),
    isDateDependent: z
      .boolean()
      .describe('Whether days holds for the coming days only'),
    nextChange: z
      .object({
        weekday: weekdaySchema,
        time: clockTimeSchema,
        daysAhead: z.int(),
        isEstimated: openEndSchema,
      })
      .nullable(),
    today: weekdaySchema,
    days: z.array(
      z.object({
        weekday: weekdaySchema,
        periods: z.array(
          z.object({
            opens: clockTimeSchema,
            closes: clockTimeSchema,
            isOpenEnded: openEndSchema,
          }),
        ),
        isUnknown: z.literal(true).optional(),
      }),
    ),
  })
  .meta({ id: 'OpeningHours' });

const listItemFields = {
  ...restaurantCardSchema.shape,
  address: z.string().describe('Empty when unknown'),
};

const removalFields = {
  removalReason: z.union([z.enum(REMOVAL_REASONS), z.null()]),
  mergedIntoId: z.string().nullable(),
};

export const restaurantListItemSchema = z
  .object(listItemFields)
  .meta({ id: 'RestaurantListItem' });

export const restaurantDetailSchema = z
  .object({
    ...listItemFields,
    ...removalFields,
    city: citySchema,
    otherNames: z.array(z.string()),
    cuisines: z.array(z.string()).describe('Such as south_indian'),
    diets: z.array(z.enum(DIETS)).describe('The diets that it caters for'),
    isWhollyVegetarian: z.boolean(),
    phone: z.string().nullable(),
    whatsapp: z.string().nullable(),
    website: z.string().nullable(),
    menuUrl: z.string().nullable(),
    hours: z.union([openingHoursSchema, z.null()]),
    shareUrl: z
      .string()
      .nullable()
      .describe('Its public page. Null unless it is listed'),
    isFromOpenStreetMap: z.boolean(),
    isRecommended: z.boolean(),
    isPhotoLimitReached: z.boolean(),
    meals: z
      .array(restaurantMealSchema)
      .describe("Meals, then drinks and sides, each in the menu's order"),
    photos: z.array(restaurantPhotoSchema),
  })
  .meta({ id: 'RestaurantDetail' });

export const listRestaurantsQuerySchema = z.object({
  cityId: cityIdSchema,
  query: z.string().trim().max(MAX_QUERY_LENGTH).optional(),
  ...positionParameters,
  cursor: cursorParameterSchema,
});

export const checkRestaurantQuerySchema = z.object({
  cityId: cityIdSchema,
  name: defineNameSchema(MAX_RESTAURANT_NAME_LENGTH),
  address: z.string().max(MAX_ADDRESS_LENGTH).optional(),
  ...positionParameters,
});

export const restaurantWarningsSchema = z.object({
  duplicate: z.union([restaurantListItemSchema, z.null()]),
  isSuspectedChain: z.boolean(),
  nameErrorCode: z
    .union([z.enum(['offensive_text', 'chain_rejected']), z.null()])
    .describe('The error that adding the name would cause'),
});

export const newRestaurantSchema = z.object({
  clientId: clientIdSchema,
  cityId: cityIdSchema,
  name: defineNameSchema(MAX_RESTAURANT_NAME_LENGTH),
  address: defineNameSchema(MAX_ADDRESS_LENGTH),
  category: categorySchema,
  isIndependent: z.literal(true),
  lat: latitudeSchema.optional(),
  lng: longitudeSchema.optional(),
});

export const createdRestaurantSchema = z.object({
  ...listItemFields,
  isDuplicate: z.boolean(),
  isSuspectedChain: z.boolean(),
});

export const recommendationSchema = z
  .object({
    restaurant: restaurantListItemSchema,
    ...removalFields,
    isAuthor: z.boolean().describe('Whether the user added the restaurant'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Recommendation' });

export type RestaurantListItem = z.output<typeof restaurantListItemSchema>;
export type RestaurantDetail = z.output<typeof restaurantDetailSchema>;
export type NewRestaurant = z.output<typeof newRestaurantSchema>;
export type Recommendation = z.output<typeof recommendationSchema>;
