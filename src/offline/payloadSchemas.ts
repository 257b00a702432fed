import * as v from 'valibot';
import type { ReportReason } from '../api/moderation';
import type { PhotoCategory } from '../api/photos';
import type { Schema } from '../api/types';
import type { MapsApp } from '../context/mapsAppStorage';

// These schemas are the stored format. Phones keep their queues across updates, so a
// change needs an optional field, a new kind, or a new version in queueStorage.ts.

/** One of the server's enums. Its values are not listed here, because the server validates them. */
function defineServerEnum<Value extends string>() {
  return v.custom<Value>(value => typeof value === 'string');
}

const restaurantFields = {
  name: v.string(),
  category: defineServerEnum<Schema<'RestaurantCard'>['category']>(),
  city: v.object({
    id: v.string(),
    currency: v.string(),
    currencyDigits: v.number(),
    maxPrice: v.string(),
    timeZone: v.optional(v.string()),
    referencePrice: v.nullish(v.string()),
  }),
};

export const existingRestaurantSchema = v.object({
  ...restaurantFields,
  type: v.literal('existing'),
  id: v.string(),
  thumbnailUrl: v.nullable(v.string()),
});

/** A restaurant that is created when the first entry that names it is sent. */
export const newRestaurantSchema = v.object({
  ...restaurantFields,
  type: v.literal('new'),
  /** Kept when the details are corrected, so that the server updates one restaurant. */
  clientId: v.string(),
  /** The server's id, once it has saved these details. */
  savedId: v.optional(v.string()),
  address: v.string(),
  position: v.nullable(v.object({ lat: v.number(), lng: v.number() })),
});

const restaurantSchema = v.variant('type', [
  existingRestaurantSchema,
  newRestaurantSchema,
]);

const photoSchema = v.object({
  uri: v.string(),
  fileName: v.string(),
  mimeType: v.string(),
  sizeBytes: v.number(),
});

export const priceLineSchema = v.object({
  dishName: v.string(),
  /** A decimal string, as `parsePrice` returns it. */
  price: v.string(),
  section: v.optional(v.string()),
  /** Absent unless the user chose. */
  isSideOrDrink: v.optional(v.boolean()),
  isVegetarian: v.optional(v.boolean()),
});

export const payloadSchema = v.variant('kind', [
  v.object({
    kind: v.literal('priceReport'),
    ...priceLineSchema.entries,
    restaurant: restaurantSchema,
    photo: v.nullable(photoSchema),
  }),
  v.object({
    kind: v.literal('menuLines'),
    restaurant: restaurantSchema,
    lines: v.array(priceLineSchema),
  }),
  v.object({
    kind: v.literal('vote'),
    listId: v.string(),
    restaurantId: v.string(),
    restaurantName: v.string(),
    /** 0 deletes the vote. */
    value: v.picklist([1, -1, 0]),
  }),
  v.object({
    kind: v.literal('mealCorrection'),
    mealId: v.string(),
    type: defineServerEnum<Schema<'MealCorrectionType'>>(),
    dishName: v.string(),
    restaurantName: v.string(),
    newDishName: v.optional(v.string()),
    note: v.optional(v.string()),
    /** Deleting this report of the user's deletes the correction too. */
    priceReportId: v.optional(v.string()),
  }),
  // A report to the team about a dish or a restaurant.
  v.object({
    kind: v.literal('report'),
    targetType: v.picklist(['meal', 'restaurant']),
    targetId: v.string(),
    reason: defineServerEnum<ReportReason<'meal' | 'restaurant'>>(),
    dishName: v.optional(v.string()),
    restaurantName: v.string(),
    note: v.optional(v.string()),
  }),
  // The second step of a `priceReport` with a photo, so that an upload never blocks a price.
  v.object({
    kind: v.literal('mealPhoto'),
    restaurant: existingRestaurantSchema,
    mealId: v.string(),
    dishName: v.string(),
    photo: photoSchema,
    photoClientId: v.string(),
  }),
  v.object({
    kind: v.literal('restaurantPhoto'),
    restaurantId: v.string(),
    restaurantName: v.string(),
    category: defineServerEnum<PhotoCategory>(),
    photo: photoSchema,
  }),
  v.object({
    kind: v.literal('recommendation'),
    restaurant: restaurantSchema,
  }),
  v.object({
    kind: v.literal('mapsApp'),
    /** Null prompts on each use. */
    mapsApp: v.nullable(defineServerEnum<MapsApp>()),
  }),
  v.object({
    kind: v.literal('city'),
    cityId: v.string(),
    cityName: v.string(),
  }),
  // Deletes the user's own reports or photo.
  v.object({
    kind: v.literal('removal'),
    reportIds: v.array(v.string()),
    photoId: v.nullable(v.string()),
    /** For display only. Version 1 stored neither. */
    restaurantName: v.optional(v.string()),
    dishName: v.optional(v.string()),
  }),
]);
