import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import {
  CATEGORIES,
  RESTAURANT_STATUSES,
  type Category,
  type RestaurantStatus,
} from '../../models/restaurant.js';
import type { Viewer } from '../auth/sessions.js';
import { selectPoint, type Position } from '../geo/position.js';
import { getPhotoUrl } from '../photos/photo-urls.js';
import {
  isMealVisible,
  mealSchema,
  presentMeal,
  selectBlockedUserIds,
  type MealRow,
} from '../prices/meal-response.js';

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

/** The columns of a `RestaurantCardRow`, for a query that joins `restaurants` and `restaurant_summaries AS summaries`. */
export function selectRestaurantCardColumns(position: Position | null): Sql {
  return sql`restaurants.id AS "restaurantId", restaurants.name AS "restaurantName", restaurants.category,
    restaurants.status, summaries.cover_photo_id AS "coverPhotoId", summaries.cover_photo_user_id AS "coverPhotoUserId",
    (summaries.position <-> ${selectPoint(position)})::int AS "distanceMeters", summaries.net_votes AS "netVotes"`;
}

/** The id of the cheapest meal that `viewer` may see, for a query that joins `restaurant_summaries AS summaries`. */
export function selectCheapestMealId(viewer: Viewer | null): Sql {
  if (!viewer?.blockedUserIds.length) {
    return sql`summaries.cheapest_meal_id`;
  }
  return sql`CASE WHEN summaries.cheapest_spotted_by = ANY(${selectBlockedUserIds(viewer)}) THEN (
    SELECT id FROM meals WHERE restaurant_id = summaries.restaurant_id AND NOT is_side_or_drink AND ${isMealVisible(viewer)}
    ORDER BY current_price, id LIMIT 1
  ) ELSE summaries.cheapest_meal_id END`;
}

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
    meal: row.mealId === null ? null : presentMeal(row),
  };
}
