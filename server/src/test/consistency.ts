import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { sequelize } from '../database/connection.js';
import { selectRows } from '../database/query.js';
import { Restaurant } from '../models/restaurant.js';
import { User } from '../models/user.js';
import { Vote } from '../models/vote.js';
import { getMenu, listAllReports } from '../modules/prices/queries/records.js';
import { deriveMenu } from '../modules/prices/rules/derive-menu.js';
import { PriceTimeline } from '../modules/prices/rules/price-timeline.js';
import {
  compareObservations,
  type MealRecord,
} from '../modules/prices/rules/records.js';
import { applyPriceState } from '../modules/prices/save-menus.js';
import {
  lockRestaurants,
  type LockedRestaurant,
} from '../modules/restaurant-changes/queries.js';
import type { Transaction } from 'sequelize';

function findLowestPrice(meals: MealRecord[]) {
  return (
    meals
      .map(meal => meal.currentPrice)
      .toSorted((first, second) => Number(first) - Number(second))[0] ?? null
  );
}

async function countNetVotes(restaurantId: string) {
  const votes = await Vote.findAll({
    where: { restaurantId },
    order: ['createdAt'],
  });
  const users = await User.findAll({
    where: { id: votes.map(vote => vote.userId), bannedAt: null },
  });
  return users.reduce(
    (total, user) =>
      total +
      (votes.findLast(vote => vote.userId === user.id && vote.value)?.value ??
        0),
    0,
  );
}

/** Returns the restaurant's meals. */
async function expectMenuToMatchReports(
  restaurant: LockedRestaurant,
  transaction: Transaction,
) {
  const menu = await getMenu([restaurant.id], transaction);
  const meals = [];
  for (const meal of menu.meals) {
    const reports = await listAllReports([meal.id], transaction);
    const timeline = PriceTimeline.replay(reports);
    expect(reports).not.toEqual([]);
    expect(reports.sort(compareObservations)).toEqual(timeline.reports);
    meals.push(applyPriceState(meal, timeline.state, restaurant.city.timeZone));
  }
  expect(menu).toEqual(deriveMenu({ ...menu, meals }, restaurant, new Date()));
  return meals;
}

async function expectSummaryToMatch(restaurantId: string, meals: MealRecord[]) {
  const [summary] = await selectRows(
    sql`SELECT * FROM restaurant_summaries WHERE restaurant_id = ${restaurantId}`,
  );
  const rankingMeals = meals.filter(meal => meal.exclusionReason === null);
  const cheapestMeal = meals.find(
    meal => meal.id === summary?.cheapest_meal_id,
  );
  expect(summary).toMatchObject({
    meal_count: meals.filter(meal => !meal.isHidden).length,
    cheapest_price: findLowestPrice(rankingMeals),
    cheapest_reporter_id: cheapestMeal?.reporterIds?.[0] ?? null,
    verified_price: findLowestPrice(
      rankingMeals.filter(meal => meal.label === 'verified'),
    ),
    net_votes: await countNetVotes(restaurantId),
  });
}

/**
 * Asserts that every stored meal, Heat value and summary equals a recomputation from all the reports, corrections and
 * votes. By default it checks every restaurant.
 */
export async function expectDerivedDataToMatchSources(
  restaurantIds?: string[],
) {
  const ids = restaurantIds ?? (await Restaurant.findAll()).map(({ id }) => id);
  await sequelize.transaction(async transaction => {
    for (const restaurant of await lockRestaurants(ids, transaction)) {
      const meals = await expectMenuToMatchReports(restaurant, transaction);
      await expectSummaryToMatch(restaurant.id, meals);
    }
  });
}
