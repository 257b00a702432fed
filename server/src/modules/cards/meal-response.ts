import { z } from 'zod';
import { MEAL_LABELS, type MealLabel } from '../../models/meal.js';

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
