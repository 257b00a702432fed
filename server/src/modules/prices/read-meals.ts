import sql, { type Sql } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import type { PriceReport } from '../../models/price-report.js';
import { presentMeal, type MealRow } from '../cards/meal-response.js';
import { buildRestaurantCardColumns, MEAL_COLUMNS } from '../cards/queries.js';
import {
  presentRestaurantCard,
  type RestaurantCardRow,
} from '../cards/restaurant-summary.js';
import { CITY_JSON, type CityResponse } from '../cities/city-response.js';
import { presentUserSummary } from '../users/user-summary.js';
import {
  buildMealVisibilityCondition,
  buildRestaurantVisibilityCondition,
} from '../visibility/queries.js';
import type { PriceHistory, RestaurantMeal } from './schemas.js';

const MAX_HISTORY_LENGTH = 30;

type HistoryRow = Pick<
  PriceReport,
  'id' | 'price' | 'source' | 'observedAt' | 'isConfirmation'
> & {
  user: Parameters<typeof presentUserSummary>[0] | null;
};

/** A user is never invited to confirm a price that they reported themselves. */
function buildCanConfirmCondition(viewer: Viewer | null): Sql {
  return viewer
    ? sql`(SELECT count(*) = 0 FROM price_reports
        WHERE meal_id = meals.id AND user_id = ${viewer.id} AND price = meals.current_price)`
    : sql`true`;
}

/** The meals that `viewer` may see, cheapest first, with drinks and sides last. The caller checks the restaurant. */
export async function listRestaurantMeals(
  restaurantId: string,
  viewer: Viewer | null,
): Promise<RestaurantMeal[]> {
  const rows = await selectRows<MealRow & { canConfirm: boolean }>(sql`
    SELECT ${MEAL_COLUMNS}, ${buildCanConfirmCondition(viewer)} AS "canConfirm"
    FROM meals WHERE restaurant_id = ${restaurantId} AND ${buildMealVisibilityCondition(viewer)}
    ORDER BY is_side_or_drink, current_price, search_text`);
  return rows.map(row => ({ ...presentMeal(row), canConfirm: row.canConfirm }));
}

export async function getPriceHistory(
  mealId: string,
  viewer: Viewer | null,
): Promise<PriceHistory> {
  const [[meal], reports] = await Promise.all([
    selectRows<
      MealRow & RestaurantCardRow & { city: CityResponse; canConfirm: boolean }
    >(sql`
      SELECT ${MEAL_COLUMNS}, ${buildRestaurantCardColumns(null)}, ${CITY_JSON} AS city,
        ${buildCanConfirmCondition(viewer)} AS "canConfirm"
      FROM meals
      JOIN restaurants ON restaurants.id = meals.restaurant_id
      JOIN restaurant_summaries summaries ON summaries.restaurant_id = restaurants.id
      JOIN cities ON cities.id = restaurants.city_id
      WHERE meals.id = ${mealId} AND ${buildMealVisibilityCondition(viewer)}
        AND restaurants.status <> 'removed' AND ${buildRestaurantVisibilityCondition(viewer?.id ?? null)}`),
    selectRows<HistoryRow>(sql`
      SELECT id, price, source, observed_at AS "observedAt", is_confirmation AS "isConfirmation",
        (SELECT json_build_object('id', id, 'username', username, 'photoId', photo_id, 'foodFriend', food_friend)
          FROM users WHERE id = user_id AND id <> ALL(${viewer?.blockedUserIds ?? []}::uuid[])) AS "user"
      FROM price_reports WHERE meal_id = ${mealId}
      ORDER BY observed_at DESC, receipt_order DESC LIMIT ${MAX_HISTORY_LENGTH}`),
  ]);
  if (!meal) {
    throw createNotFoundError('meal', mealId);
  }
  return {
    meal: presentMeal(meal),
    restaurant: presentRestaurantCard(meal, viewer),
    city: meal.city,
    canConfirm: meal.canConfirm,
    reports: reports.map(({ user, observedAt, ...report }) => ({
      ...report,
      observedAt: observedAt.toISOString(),
      user: user && presentUserSummary(user),
      isOwn: user !== null && user.id === viewer?.id,
    })),
  };
}
