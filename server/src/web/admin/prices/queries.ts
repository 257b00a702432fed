import sql from 'sql-template-tag';
import { selectRows } from '../../../database/query.js';
import { createNotFoundError } from '../../../http/api-error.js';
import type { Meal } from '../../../models/meal.js';
import {
  CITY_JSON,
  type CityResponse,
} from '../../../modules/cities/city-response.js';
import { selectPage } from '../queries.js';

export interface MealRow extends Pick<
  Meal,
  'id' | 'dishName' | 'currentPrice' | 'restaurantId'
> {
  city: CityResponse;
}

const MEALS = sql`SELECT meals.id, dish_name AS "dishName", current_price AS "currentPrice", label,
    is_side_or_drink AS "isSideOrDrink", observed_at AS "observedAt", verified_at AS "verifiedAt",
    username AS "spotterName", restaurant_id AS "restaurantId", restaurants.name AS "restaurantName", ${CITY_JSON} AS city
  FROM meals JOIN restaurants ON restaurants.id = restaurant_id JOIN cities ON cities.id = restaurants.city_id
  LEFT JOIN users ON users.id = spotted_by`;

export async function getMealRow(mealId: string): Promise<MealRow> {
  const [meal] = await selectRows<MealRow>(
    sql`${MEALS} WHERE meals.id = ${mealId}`,
  );
  if (!meal) {
    throw createNotFoundError('meal', mealId);
  }
  return meal;
}

export function listMealsToCheck(pageNumber: number) {
  return selectPage(
    sql`${MEALS} WHERE label = 'needs_check' AND status = 'active' ORDER BY verified_at, meals.id`,
    pageNumber,
  );
}

export function listMealRows(restaurantId: string, pageNumber: number) {
  return selectPage(
    sql`${MEALS} WHERE restaurant_id = ${restaurantId} ORDER BY is_side_or_drink, meals.search_text`,
    pageNumber,
  );
}

export function listPriceHistory(mealId: string, pageNumber: number) {
  return selectPage(
    sql`SELECT price_reports.id, price, source, observed_at AS "observedAt", username
      FROM price_reports LEFT JOIN users ON users.id = user_id
      WHERE meal_id = ${mealId} ORDER BY observed_at DESC, receipt_order DESC`,
    pageNumber,
  );
}
