import type { Transaction } from 'sequelize';
import { normalizeDishName } from '../domain/dish-name.js';
import { groupBy } from '../group-by.js';
import { MealCorrection } from '../models/meal-correction.js';
import { Meal } from '../models/meal.js';
import { mergeMeal } from '../modules/prices/merge-meals.js';
import { refreshReferencePrices } from '../modules/prices/reference-prices.js';
import { refreshMenusInBatches } from '../modules/prices/refresh-in-batches.js';
import { refreshMenus } from '../modules/prices/save-menus.js';
import { recountListVotes } from '../modules/foodlists/vote-queries.js';
import { Restaurant } from '../models/restaurant.js';

/** Merges the meals that are now one dish, and returns the survivors. One that the team edited keeps its name. */
async function mergeNamesakes(
  meals: Meal[],
  transaction: Transaction,
): Promise<Meal[]> {
  const teamChoices = await MealCorrection.findAll({
    where: { mealId: meals.map(meal => meal.id), isByTeam: true },
    transaction,
  });
  const editedIds = new Set(teamChoices.map(choice => choice.mealId));
  const groups = groupBy(
    meals,
    meal => `${meal.restaurantId} ${normalizeDishName(meal.dishName)}`,
  );
  const survivors = [];
  for (const group of groups.values()) {
    const survivor = group.find(meal => editedIds.has(meal.id)) ?? group[0]!;
    for (const duplicate of group.filter(meal => meal !== survivor)) {
      await mergeMeal(duplicate.id, survivor.id, transaction);
    }
    survivors.push(survivor);
  }
  return survivors;
}

async function updateMealKeys(meals: Meal[], transaction: Transaction) {
  const changedMeals = meals.filter(
    meal => meal.searchText !== normalizeDishName(meal.dishName),
  );
  // One meal's new key can be another's old one, so the old keys are released first.
  for (const meal of changedMeals) {
    await meal.update({ searchText: meal.id }, { transaction });
  }
  for (const meal of changedMeals) {
    const searchText = normalizeDishName(meal.dishName);
    await meal.update({ searchText }, { transaction });
  }
}

async function migrateRestaurants(
  restaurantIds: string[],
  transaction: Transaction,
): Promise<void> {
  const meals = await Meal.findAll({
    attributes: ['id', 'restaurantId', 'dishName', 'searchText'],
    where: { restaurantId: restaurantIds },
    order: ['observedAt', 'id'],
    transaction,
  });
  const survivors = await mergeNamesakes(meals, transaction);
  await updateMealKeys(survivors, transaction);
  await refreshMenus(
    restaurantIds,
    transaction,
    survivors.map(meal => meal.id),
  );
  await recountListVotes(restaurantIds, transaction);
}

/**
 * Brings stored dishes to the current dish identity, classifier, label and ranking rules, and withdraws what users who
 * are already banned contributed.
 */
export async function migrateData(): Promise<void> {
  const restaurants = await Restaurant.findAll({
    attributes: ['id'],
    raw: true,
  });
  await refreshMenusInBatches(
    restaurants.map(restaurant => restaurant.id),
    migrateRestaurants,
  );
  await refreshReferencePrices();
}
