import type { Transaction } from 'sequelize';
import {
  MealCorrection,
  type CorrectionType,
} from '../../models/meal-correction.js';
import { Meal } from '../../models/meal.js';
import { changeRestaurantsOfRows } from '../restaurant-changes/change-restaurants.js';
import { changeMeal } from './change-meal.js';
import { renameMeal } from './merge-meals.js';
import { CHOICE_TYPES, type ChoiceName } from './rules/corrections.js';
import { refreshMenus } from './save-menus.js';

/** An absent field is left as it is. A choice of null removes the team's, so that users and the classifier decide. */
export type TeamCorrection = { dishName?: string } & Partial<
  Record<ChoiceName, boolean | null>
>;

function buildTeamCorrection(meal: Meal, type: CorrectionType) {
  return {
    mealId: meal.id,
    isByTeam: true,
    type,
    dishName: meal.dishName,
    price: meal.currentPrice,
    observedAt: new Date(),
  };
}

async function saveTeamChoice(
  meal: Meal,
  name: ChoiceName,
  value: boolean | null,
  transaction: Transaction,
): Promise<void> {
  const types = CHOICE_TYPES[name];
  await MealCorrection.destroy({
    where: { mealId: meal.id, isByTeam: true, type: Object.values(types) },
    transaction,
  });
  if (value !== null) {
    await MealCorrection.create(buildTeamCorrection(meal, types[`${value}`]), {
      transaction,
    });
  }
}

/** The team's choices for a meal. Null where it has made none. */
export async function getTeamChoices(
  mealId: string,
): Promise<Record<ChoiceName, boolean | null>> {
  const corrections = await MealCorrection.findAll({
    where: { mealId, isByTeam: true },
    order: ['observedAt', 'receiptOrder'],
  });
  function findChoice(name: ChoiceName) {
    const types = CHOICE_TYPES[name];
    const choice = corrections.findLast(
      ({ type }) => type === types.true || type === types.false,
    );
    return choice ? choice.type === types.true : null;
  }
  return {
    isSideOrDrink: findChoice('isSideOrDrink'),
    isVegetarian: findChoice('isVegetarian'),
  };
}

/** The team's name resolves every suggestion, and is recorded so that the dish's only reporter cannot undo it. */
async function saveTeamName(
  meal: Meal,
  dishName: string,
  transaction: Transaction,
): Promise<string> {
  await MealCorrection.destroy({
    where: { mealId: meal.id, type: 'wrong_name' },
    transaction,
  });
  await MealCorrection.create(
    { ...buildTeamCorrection(meal, 'wrong_name'), suggestedName: dishName },
    { transaction },
  );
  return renameMeal(meal, dishName, transaction);
}

/** Applies the team's correction, and returns the id of the meal that now has the name: an existing one absorbs this one. */
export function correctMeal(
  mealId: string,
  { dishName, ...choices }: TeamCorrection,
  transaction: Transaction,
): Promise<string> {
  return changeMeal(mealId, transaction, async meal => {
    for (const name of Object.keys(CHOICE_TYPES) as ChoiceName[]) {
      const value = choices[name];
      if (value !== undefined) {
        await saveTeamChoice(meal, name, value, transaction);
      }
    }
    const targetId =
      dishName === undefined || dishName === meal.dishName
        ? meal.id
        : await saveTeamName(meal, dishName, transaction);
    await refreshMenus([meal.restaurantId], transaction, [targetId]);
    return targetId;
  });
}

/** Hides meals until they are reported again. */
export function markMealsNotServed(
  mealIds: string[],
  transaction: Transaction,
): Promise<void> {
  return changeRestaurantsOfRows(
    () => Meal.findAll({ where: { id: mealIds }, transaction }),
    transaction,
    async meals => {
      await MealCorrection.bulkCreate(
        meals.map(meal => buildTeamCorrection(meal, 'not_served')),
        { transaction },
      );
      await refreshMenus(
        meals.map(meal => meal.restaurantId),
        transaction,
      );
    },
  );
}

/** Makes a user's correction the team's own. */
export async function applyCorrection(
  { mealId, type, suggestedName }: MealCorrection,
  transaction: Transaction,
): Promise<void> {
  if (type === 'not_served') {
    await markMealsNotServed([mealId], transaction);
    return;
  }
  const corrections: Record<typeof type, TeamCorrection> = {
    meal: { isSideOrDrink: false },
    not_meal: { isSideOrDrink: true },
    vegetarian: { isVegetarian: true },
    not_vegetarian: { isVegetarian: false },
    wrong_name: { dishName: suggestedName ?? undefined },
  };
  await correctMeal(mealId, corrections[type], transaction);
}

/** Deletes a user's correction, with their earlier ones of the same type. */
export function dismissCorrection(
  { id, mealId, userId, type }: MealCorrection,
  transaction: Transaction,
): Promise<void> {
  return changeMeal(mealId, transaction, async meal => {
    await MealCorrection.destroy({
      where: userId === null ? { id } : { mealId, userId, type },
      transaction,
    });
    await refreshMenus([meal.restaurantId], transaction);
  });
}
