import sql, { raw, type Sql } from 'sql-template-tag';
import type { Viewer } from '../../http/authentication.js';
import {
  buildBlockedUserIds,
  buildMealVisibilityCondition,
} from '../visibility/queries.js';

function defineMealKind(name: string, condition: Sql) {
  return {
    /** The prefix of the kind's columns in `restaurant_summaries`. */
    name,
    /** A condition on `meals`. */
    condition: sql`exclusion_reason IS NULL AND ${condition}`,
    id: raw(`summaries.${name}_meal_id`),
    price: raw(`summaries.${name}_price`),
    reporterId: raw(`summaries.${name}_reporter_id`),
    prices: raw(`summaries.${name}_prices`),
  };
}

/** For each kind of ranking meal, a summary stores the cheapest one and the prices of all. */
export const MEAL_KINDS = {
  any: defineMealKind('cheapest', sql`true`),
  verified: defineMealKind('verified', sql`label = 'verified'`),
  vegetarian: defineMealKind('vegetarian', sql`is_vegetarian`),
  verifiedVegetarian: defineMealKind(
    'verified_vegetarian',
    sql`label = 'verified' AND is_vegetarian`,
  ),
};

export type MealKind = ReturnType<typeof defineMealKind>;

/** Cheapest first. At equal prices a Verified meal wins. */
export const MEAL_ORDER = sql`current_price, label = 'verified' DESC, id`;

/** A condition on `meals`: its price awaits a second report. */
export const UNVERIFIED_CONDITION = sql`label IN ('spotted', 'needs_check') AND NOT is_hidden AND NOT is_side_or_drink`;

// The functions below are for a query that joins `restaurant_summaries AS summaries`. They read the summary, and `meals`
// only where a block may hide a meal from `viewer`.

/** The FROM and WHERE clauses of the restaurant's meals that pass `condition` and that `viewer` may see. */
function buildVisibleMealsSource(viewer: Viewer, condition: Sql): Sql {
  return sql`FROM meals WHERE restaurant_id = summaries.restaurant_id AND ${condition}
    AND ${buildMealVisibilityCondition(viewer)}`;
}

/** `viewer` has blocked a reporter of the stored meal, which may therefore be hidden. */
export function buildBlockedReporterCondition(
  viewer: Viewer,
  kind: MealKind,
): Sql {
  return sql`${kind.reporterId} = ANY(${buildBlockedUserIds(viewer)})`;
}

function buildCheapestMealValue(
  viewer: Viewer | null,
  kind: MealKind,
  storedValue: Sql,
  mealColumn: Sql,
): Sql {
  return viewer?.blockedUserIds.length
    ? sql`CASE WHEN ${buildBlockedReporterCondition(viewer, kind)}
        THEN (SELECT ${mealColumn} ${buildVisibleMealsSource(viewer, kind.condition)} ORDER BY ${MEAL_ORDER} LIMIT 1)
        ELSE ${storedValue} END`
    : storedValue;
}

export function buildCheapestMealId(
  viewer: Viewer | null,
  kind: MealKind = MEAL_KINDS.any,
): Sql {
  return buildCheapestMealValue(viewer, kind, kind.id, sql`id`);
}

export function buildCheapestPrice(viewer: Viewer | null, kind: MealKind): Sql {
  return buildCheapestMealValue(viewer, kind, kind.price, sql`current_price`);
}

function buildVisibleCount(
  viewer: Viewer | null,
  storedCount: Sql,
  condition: Sql,
): Sql {
  return viewer?.blockedUserIds.length
    ? sql`CASE WHEN summaries.reporter_ids && ${buildBlockedUserIds(viewer)}
        THEN (SELECT count(*)::int ${buildVisibleMealsSource(viewer, condition)}) ELSE ${storedCount} END`
    : storedCount;
}

/** The number of dishes on the restaurant's page, whether they rank or not. */
export function buildMealCount(viewer: Viewer | null): Sql {
  return buildVisibleCount(viewer, sql`summaries.meal_count`, sql`true`);
}

/** The number of ranking meals of `kind` that cost at most `maxPrice`. It can be NULL for none. */
export function buildMatchingMealCount(
  viewer: Viewer | null,
  kind: MealKind,
  maxPrice: string | undefined,
): Sql {
  return maxPrice === undefined
    ? buildVisibleCount(
        viewer,
        sql`cardinality(${kind.prices})`,
        kind.condition,
      )
    : buildVisibleCount(
        viewer,
        // A binary search of the ascending prices.
        sql`width_bucket(${maxPrice}::numeric, ${kind.prices})`,
        sql`${kind.condition} AND current_price <= ${maxPrice}`,
      );
}
