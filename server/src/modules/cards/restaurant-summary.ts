import { z } from 'zod';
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

export const restaurantCardSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    category: categorySchema,
    status: z.enum(RESTAURANT_STATUSES),
    thumbnailUrl: z.string().nullable(),
    distanceMeters: z.int().nullable(),
    netVotes: z.int(),
  })
  .meta({ id: 'RestaurantCard' });

export const restaurantSummarySchema = z
  .object({
    restaurant: restaurantCardSchema,
    meal: z.union([mealSchema, z.null()]),
  })
  .meta({ id: 'RestaurantSummary' });

export type RestaurantCard = z.output<typeof restaurantCardSchema>;
export type RestaurantSummary = z.output<typeof restaurantSummarySchema>;

export interface RestaurantCardRow {
  restaurantId: string;
  restaurantName: string;
  category: Category;
  status: RestaurantStatus;
  coverPhotoId: string | null;
  coverPhotoUserId: string | null;
  distanceMeters: number | null;
  netVotes: number;
}

export type RestaurantSummaryRow = RestaurantCardRow &
  (MealRow | { mealId: null });

export function presentRestaurantCard(
  row: RestaurantCardRow,
  viewer: Viewer | null,
): RestaurantCard {
  const isCoverHidden =
    row.coverPhotoUserId !== null &&
    viewer?.blockedUserIds.includes(row.coverPhotoUserId);
  return {
    id: row.restaurantId,
    name: row.restaurantName,
    category: row.category,
    status: row.status,
    thumbnailUrl:
      row.coverPhotoId && !isCoverHidden
        ? getPhotoUrl(row.coverPhotoId, 'thumbnail')
        : null,
    distanceMeters: row.distanceMeters,
    netVotes: row.netVotes,
  };
}

export function presentRestaurantSummary(
  row: RestaurantSummaryRow,
  viewer: Viewer | null,
): RestaurantSummary {
  return {
    restaurant: presentRestaurantCard(row, viewer),
    meal: row.mealId === null ? null : presentMeal(row, viewer),
  };
}
