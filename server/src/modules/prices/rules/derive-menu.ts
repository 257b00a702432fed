import { isFarBelowReference } from '../../../domain/compare-prices.js';
import type { ExclusionReason } from '../../../models/meal.js';
import { countWholeDays } from '../../../time.js';
import {
  classifyDishes,
  getIllustrationKind,
  hasVegetarianEvidence,
} from '../../dish-classifier/index.js';
import { groupBy } from '../../../group-by.js';
import { resolveCorrections, type ResolvedCorrections } from './corrections.js';
import { getLabel, hasStandingReport } from './label.js';
import type { CorrectionRecord, MealRecord } from './records.js';

export const STALE_DAYS = 365;

/** Meals with their corrections. */
export interface Menu {
  meals: MealRecord[];
  corrections: CorrectionRecord[];
}

export interface MenuContext {
  isWhollyVegetarian: boolean;
  city: { referencePrice: string | null; countryCode: string };
}

/** The one definition of which meals rank: those with no reason. */
function findExclusionReason(
  meal: MealRecord,
  { isNotServed, isSideOrDrink }: ResolvedCorrections,
  { city: { referencePrice } }: MenuContext,
  now: Date,
): ExclusionReason | null {
  if (isNotServed) {
    return 'not_served';
  }
  if (isSideOrDrink) {
    return 'not_a_meal';
  }
  if (
    !hasStandingReport(meal) ||
    countWholeDays(meal.observedAt, now) >= STALE_DAYS
  ) {
    return 'stale';
  }
  const isTrusted = meal.trustedAt !== null && meal.trustedAt <= now;
  return !isTrusted &&
    referencePrice !== null &&
    isFarBelowReference(meal.currentPrice, referencePrice)
    ? 'low_price'
    : null;
}

/** The ids of the meals that the classifier takes for drinks, sides and the like. Withdrawn prices do not sway it. */
function classifyMeals(meals: MealRecord[], { city }: MenuContext) {
  const standingMeals = meals.filter(hasStandingReport);
  const results = classifyDishes(
    standingMeals.map(({ dishName, section, currentPrice }) => ({
      dishName,
      section,
      price: currentPrice,
    })),
    city,
  );
  return new Set(
    standingMeals.filter((_, index) => results[index]).map(meal => meal.id),
  );
}

/**
 * Returns one restaurant's whole `menu` with the fields that follow from its meals' price states, its corrections and
 * the current time. It takes the whole menu because the classifier judges each price beside the others.
 */
export function deriveMenu(menu: Menu, context: MenuContext, now: Date): Menu {
  const sideOrDrinkIds = classifyMeals(menu.meals, context);
  const correctionsByMealId = groupBy(menu.corrections, ({ mealId }) => mealId);
  const waitingCorrections = new Set<CorrectionRecord>();
  const meals = menu.meals.map(meal => {
    const resolved = resolveCorrections(
      correctionsByMealId.get(meal.id) ?? [],
      meal,
      {
        isSideOrDrink: sideOrDrinkIds.has(meal.id),
        isVegetarian: context.isWhollyVegetarian || hasVegetarianEvidence(meal),
      },
      now,
    );
    for (const correction of resolved.waitingCorrections) {
      waitingCorrections.add(correction);
    }
    return {
      ...meal,
      label: getLabel(meal, now),
      isSideOrDrink: resolved.isSideOrDrink,
      isVegetarian: resolved.isVegetarian,
      illustration: getIllustrationKind(meal, context.city.countryCode),
      exclusionReason: findExclusionReason(meal, resolved, context, now),
      isHidden: resolved.isNotServed || !hasStandingReport(meal),
    };
  });
  return {
    meals,
    corrections: menu.corrections.map(correction => ({
      ...correction,
      isWaiting: waitingCorrections.has(correction),
    })),
  };
}
