import sql from 'sql-template-tag';
import { expect } from 'vitest';
import { selectRows } from '../database/query.js';
import { Meal } from '../models/meal.js';
import { PriceReport } from '../models/price-report.js';
import { Vote } from '../models/vote.js';
import { deriveRewards } from '../modules/prices/heat.js';
import { deriveMealState } from '../modules/prices/label.js';

function findLowestPrice(meals: Meal[]) {
  return (
    meals
      .map(meal => meal.currentPrice)
      .toSorted((first, second) => Number(first) - Number(second))[0] ?? null
  );
}

/** Asserts that every stored label, Heat value and summary equals a recomputation from the reports and votes. */
export async function expectDerivedDataToMatchSources() {
  const meals = await Meal.findAll({ raw: true });
  const reports = await PriceReport.findAll({
    order: ['receiptOrder'],
    raw: true,
  });
  const votes = await Vote.findAll({ order: ['createdAt'], raw: true });
  for (const meal of meals) {
    const mealReports = reports.filter(report => report.mealId === meal.id);
    expect(meal).toMatchObject(deriveMealState(mealReports, new Date())!);
    expect(mealReports).toMatchObject(deriveRewards(mealReports));
  }
  for (const summary of await selectRows(
    sql`SELECT * FROM restaurant_summaries`,
  )) {
    const restaurantMeals = meals.filter(
      meal => meal.restaurantId === summary.restaurant_id,
    );
    const rankedMeals = restaurantMeals.filter(meal => !meal.isSideOrDrink);
    const latestVotes = new Map(
      votes
        .filter(
          vote => vote.restaurantId === summary.restaurant_id && vote.value,
        )
        .map(vote => [vote.userId, vote.value]),
    );
    expect(summary).toMatchObject({
      meal_count: restaurantMeals.length,
      cheapest_price: findLowestPrice(rankedMeals),
      cheapest_spotted_by:
        meals.find(meal => meal.id === summary.cheapest_meal_id)?.spottedBy ??
        null,
      verified_price: findLowestPrice(
        rankedMeals.filter(meal => meal.label === 'verified'),
      ),
      net_votes: [...latestVotes.values()].reduce<number>(
        (total, value) => total + value,
        0,
      ),
    });
  }
}
