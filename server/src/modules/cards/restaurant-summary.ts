import { z } from 'zod';
import type { WeeklyHours } from '../../domain/opening-status.js';
import type { Viewer } from '../../http/authentication.js';
import { getPhotoUrl } from '../../http/photo-urls.js';
import {
  CATEGORIES,
  RESTAURANT_STATUSES,
  type Category,
  type RestaurantStatus,
} from '../../models/restaurant.js';
import { mealSchema, presentMeal, type MealRow } from './meal-response.js';

export const categorySchema = z.enum(CATEGORIES).meta({ id: 'Category' });

const intervalsSchema = z.array(z.tuple([z.int(), z.int()]));

const scheduleSchema = z
  .object({
    timeZone: z.string(),
    weeklyIntervals: intervalsSchema.meta({
      description:
        'Openings, as half-open ranges of minutes from Monday 00:00.',
    }),
    uncertainIntervals: intervalsSchema.optional().meta({
      description: 'Outside the openings, the state within these is unknown.',
    }),
  })
  .meta({ id: 'Schedule' });

export const restaurantCardSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    category: categorySchema,
    cuisine: z.string().nullable(),
    status: z.enum(RESTAURANT_STATUSES),
    thumbnailUrl: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    schedule: z.union([scheduleSchema, z.null()]),
    distanceMeters: z.int().nullable(),
    netVotes: z.int(),
  })
  .meta({ id: 'RestaurantCard' });

export const restaurantSummarySchema = z
  .object({
    restaurant: restaurantCardSchema,
    meal: z.union([mealSchema, z.null()]),
    moreMealCount: z.int().meta({
      description: "How many of the restaurant's other meals pass the filters.",
    }),
  })
  .meta({ id: 'RestaurantSummary' });

export type RestaurantCard = z.output<typeof restaurantCardSchema>;
export type RestaurantSummary = z.output<typeof restaurantSummarySchema>;

export interface RestaurantCardRow {
  restaurantId: string;
  restaurantName: string;
  category: Category;
  cuisine: string | null;
  status: RestaurantStatus;
  coverPhotoId: string | null;
  lat: number | null;
  lng: number | null;
  weeklyHours: WeeklyHours | null;
  timeZone: string;
  distanceMeters: number | null;
  netVotes: number;
}

export type RestaurantSummaryRow = RestaurantCardRow &
  (MealRow | { mealId: null }) & { moreMealCount: number };

export function presentRestaurantCard(row: RestaurantCardRow): RestaurantCard {
  const { coverPhotoId, weeklyHours } = row;
  return {
    id: row.restaurantId,
    name: row.restaurantName,
    category: row.category,
    cuisine: row.cuisine,
    status: row.status,
    thumbnailUrl: coverPhotoId && getPhotoUrl(coverPhotoId, 'thumbnail'),
    lat: row.lat,
    lng: row.lng,
    schedule: weeklyHours && {
      timeZone: row.timeZone,
      weeklyIntervals: weeklyHours.weeklyIntervals,
      uncertainIntervals: weeklyHours.uncertainIntervals,
    },
    distanceMeters: row.distanceMeters,
    netVotes: row.netVotes,
  };
}

export function presentRestaurantSummary(
  row: RestaurantSummaryRow,
  viewer: Viewer | null,
): RestaurantSummary {
  return {
    restaurant: presentRestaurantCard(row),
    meal: row.mealId === null ? null : presentMeal(row, viewer),
    moreMealCount: row.moreMealCount,
  };
}
