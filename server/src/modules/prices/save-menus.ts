import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'sequelize';
import { groupBy } from '../../group-by.js';
import { MealCorrection } from '../../models/meal-correction.js';
import { Meal } from '../../models/meal.js';
import { PriceReport } from '../../models/price-report.js';
import { getLocalDay } from '../../time.js';
import {
  lockRestaurants,
  type LockedRestaurant,
} from '../restaurant-changes/queries.js';
import { getMenu, listAllReports, upsertRows } from './queries/records.js';
import { deriveMenu, type Menu } from './rules/derive-menu.js';
import { WITHDRAWN_STATE, type PriceState } from './rules/label.js';
import { PriceTimeline } from './rules/price-timeline.js';
import type { MealRecord, ReportRecord } from './rules/records.js';

export interface MenuRows extends Menu {
  reports: ReportRecord[];
}

function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map(row => [row.id, row]));
}

function mergeRows<Row extends { id: string }>(stored: Row[], changed: Row[]) {
  return [...indexById([...stored, ...changed]).values()];
}

function findChangedRows<Row extends { id: string }>(
  stored: Row[],
  rows: Row[],
): Row[] {
  const storedById = indexById(stored);
  return rows.filter(row => !isDeepStrictEqual(row, storedById.get(row.id)));
}

/** `meal` with `state`, which is null if none of its reports stands. */
export function applyPriceState(
  meal: MealRecord,
  state: PriceState | null,
  timeZone: string,
): MealRecord {
  return state
    ? { ...meal, ...state, observedOn: getLocalDay(state.observedAt, timeZone) }
    : { ...meal, ...WITHDRAWN_STATE };
}

/**
 * Lays `changes` over the `stored` rows of `restaurants`, derives each restaurant's menu again, and writes the rows that
 * differ, with one statement per table. Returns all the meals by id.
 */
export async function saveMenus(
  restaurants: LockedRestaurant[],
  stored: MenuRows,
  changes: MenuRows,
  transaction: Transaction,
): Promise<Map<string, MealRecord>> {
  const mealsByRestaurantId = groupBy(
    mergeRows(stored.meals, changes.meals),
    meal => meal.restaurantId,
  );
  const correctionsByMealId = groupBy(
    mergeRows(stored.corrections, changes.corrections),
    correction => correction.mealId,
  );
  const menus = restaurants.map(restaurant => {
    const meals = mealsByRestaurantId.get(restaurant.id) ?? [];
    const corrections = meals.flatMap(
      meal => correctionsByMealId.get(meal.id) ?? [],
    );
    return deriveMenu({ meals, corrections }, restaurant, new Date());
  });
  const meals = menus.flatMap(menu => menu.meals);
  const corrections = menus.flatMap(menu => menu.corrections);
  await upsertRows(Meal, findChangedRows(stored.meals, meals), transaction);
  await upsertRows(
    PriceReport,
    findChangedRows(stored.reports, changes.reports),
    transaction,
  );
  await upsertRows(
    MealCorrection,
    findChangedRows(stored.corrections, corrections),
    transaction,
  );
  return indexById(meals);
}

/**
 * Derives the restaurants' meals again, after a change to anything but their reports. The meals `replayedMealIds` are
 * also recomputed from all their reports, and deleted if they have none. Call it inside `changeRestaurants`.
 */
export async function refreshMenus(
  restaurantIds: string[],
  transaction: Transaction,
  replayedMealIds: string[] = [],
): Promise<void> {
  const reports = await listAllReports(replayedMealIds, transaction);
  const reportsByMealId = groupBy(reports, report => report.mealId);
  const emptyMealIds = replayedMealIds.filter(id => !reportsByMealId.has(id));
  if (emptyMealIds.length > 0) {
    await Meal.destroy({ where: { id: emptyMealIds }, transaction });
  }
  // The locks are already held. This reads the restaurants as the caller's change left them.
  const restaurants = await lockRestaurants(restaurantIds, transaction);
  const menu = await getMenu(restaurantIds, transaction);
  const mealsByRestaurantId = groupBy(menu.meals, meal => meal.restaurantId);
  const replays = restaurants.flatMap(({ id, city }) =>
    (mealsByRestaurantId.get(id) ?? [])
      .filter(meal => reportsByMealId.has(meal.id))
      .map(meal => {
        const timeline = PriceTimeline.replay(
          reportsByMealId.get(meal.id) ?? [],
        );
        return {
          meal: applyPriceState(meal, timeline.state, city.timeZone),
          reports: timeline.reports,
        };
      }),
  );
  await saveMenus(
    restaurants,
    { ...menu, reports },
    {
      meals: replays.map(replay => replay.meal),
      reports: replays.flatMap(replay => replay.reports),
      corrections: [],
    },
    transaction,
  );
}
