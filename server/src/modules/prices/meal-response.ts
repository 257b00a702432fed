import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { MEAL_LABELS, type MealLabel } from '../../models/meal.js';
import type { Viewer } from '../auth/sessions.js';

export const labelSchema = z
  .enum([...MEAL_LABELS, 'said_in_thread'])
  .meta({ id: 'Label' });

export const mealSchema = z
  .object({
    id: z.string(),
    dishName: z.string(),
    currentPrice: z.string(),
    label: labelSchema,
    spottedBy: z.object({ id: z.string(), username: z.string() }).nullable(),
    isSideOrDrink: z.boolean(),
    observedAt: z.iso.datetime(),
  })
  .meta({ id: 'Meal' });

export type MealResponse = z.output<typeof mealSchema>;

export interface MealRow {
  mealId: string;
  dishName: string;
  currentPrice: string;
  label: MealLabel;
  spottedById: string | null;
  spottedByUsername: string | null;
  isSideOrDrink: boolean;
  observedAt: string;
}

/** The columns of a `MealRow`, for a query that joins `meals`. The time comes as text, which saves parsing it. */
export const MEAL_COLUMNS = sql`meals.id AS "mealId", meals.dish_name AS "dishName",
  meals.current_price::text AS "currentPrice", meals.label, meals.spotted_by AS "spottedById",
  (SELECT username FROM users WHERE users.id = meals.spotted_by) AS "spottedByUsername",
  meals.is_side_or_drink AS "isSideOrDrink",
  to_char(meals.observed_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "observedAt"`;

/** An array for `ANY`. The subquery hides its length from the planner, which would otherwise plan every execution anew. */
export function selectBlockedUserIds(viewer: Viewer): Sql {
  return sql`(SELECT ${viewer.blockedUserIds}::uuid[])::uuid[]`;
}

/** A condition on `meals`: one that is only Spotted by a member whom `viewer` has blocked is hidden. */
export function isMealVisible(viewer: Viewer | null): Sql {
  return viewer?.blockedUserIds.length
    ? sql`(meals.spotted_by = ANY(${selectBlockedUserIds(viewer)})) IS NOT TRUE`
    : sql`true`;
}

export function presentMeal(row: MealRow): MealResponse {
  return {
    id: row.mealId,
    dishName: row.dishName,
    currentPrice: row.currentPrice,
    label: row.label,
    spottedBy:
      row.spottedById && row.spottedByUsername
        ? { id: row.spottedById, username: row.spottedByUsername }
        : null,
    isSideOrDrink: row.isSideOrDrink,
    observedAt: row.observedAt,
  };
}
