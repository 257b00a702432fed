import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import { getLocalDay } from '../../time.js';
import { convertDayToTime, presentMeal } from '../cards/meal-response.js';
import { presentRestaurantCard } from '../cards/restaurant-summary.js';
import { presentUserSummary } from '../users/user-summary.js';
import { isAnonymousTo } from '../visibility/is-anonymous-to.js';
import {
  findVisibleMealRow,
  listHistoryRows,
  listMealRows,
  type HistoryRow,
} from './queries/read-meals.js';
import type { PriceHistory, RestaurantMeal } from './schemas.js';

export { buildCanConfirmCondition } from './queries/read-meals.js';

/** The meals that `viewer` may see. The caller checks the restaurant. */
export async function listRestaurantMeals(
  restaurantId: string,
  viewer: Viewer | null,
): Promise<RestaurantMeal[]> {
  const rows = await listMealRows(restaurantId, viewer);
  return rows.map(row =>
    Object.assign(presentMeal(row, viewer), { canConfirm: row.canConfirm }),
  );
}

/** Only its author gets a report's time: with the restaurant, it discloses where a named user was. */
function presentHistoryEntry(
  { user, observedAt, ...report }: HistoryRow,
  timeZone: string,
  viewer: Viewer | null,
): PriceHistory['reports'][number] {
  const isOwn = user !== null && user.id === viewer?.id;
  const observedOn = getLocalDay(observedAt, timeZone);
  const isUnnamed = user !== null && isAnonymousTo(user.id, viewer);
  return {
    ...report,
    observedOn,
    observedAt: isOwn ? observedAt.toISOString() : convertDayToTime(observedOn),
    user: user && !isUnnamed ? presentUserSummary(user) : null,
    isOwn,
    canBlockAuthor: isUnnamed && !viewer?.blockedUserIds.includes(user.id),
  };
}

export async function getPriceHistory(
  mealId: string,
  viewer: Viewer | null,
): Promise<PriceHistory> {
  const [meal, reports] = await Promise.all([
    findVisibleMealRow(mealId, viewer),
    listHistoryRows(mealId),
  ]);
  if (!meal) {
    throw createNotFoundError('meal', mealId);
  }
  return {
    meal: presentMeal(meal, viewer),
    restaurant: presentRestaurantCard(meal),
    city: meal.city,
    canConfirm: meal.canConfirm,
    reports: reports.map(report =>
      presentHistoryEntry(report, meal.city.timeZone, viewer),
    ),
  };
}
