import { z } from 'zod';
import {
  ILLUSTRATION_KINDS,
  type IllustrationKind,
} from '../../domain/illustration-kinds.js';
import type { Viewer } from '../../http/authentication.js';
import {
  EXCLUSION_REASONS,
  MEAL_LABELS,
  type ExclusionReason,
  type MealLabel,
} from '../../models/meal.js';
import { isAnonymousTo } from '../visibility/is-anonymous-to.js';

export const labelSchema = z
  .enum([...MEAL_LABELS, 'said_in_thread'])
  .meta({ id: 'Label' });

const exclusionReasonSchema = z
  .enum(EXCLUSION_REASONS)
  .meta({ id: 'ExclusionReason' });

const illustrationKindSchema = z
  .enum(ILLUSTRATION_KINDS)
  .meta({ id: 'IllustrationKind' });

export const observedOnSchema = z.iso
  .date()
  .meta({ description: "The day of the report in the restaurant's city." });

export const mealSchema = z
  .object({
    id: z.string(),
    dishName: z.string(),
    section: z.string().nullable(),
    currentPrice: z.string(),
    label: labelSchema,
    spottedBy: z.object({ id: z.string(), username: z.string() }).nullable(),
    isSideOrDrink: z.boolean(),
    isVegetarian: z.boolean(),
    illustration: z.union([illustrationKindSchema, z.null()]),
    exclusionReason: z
      .union([exclusionReasonSchema, z.null()])
      .meta({ description: 'Why the dish does not rank. Null if it does.' }),
    observedOn: observedOnSchema,
    observedAt: z.iso
      .datetime()
      .meta({ deprecated: true, description: 'observedOn, at 00:00 UTC.' }),
  })
  .meta({ id: 'Meal' });

export type MealResponse = z.output<typeof mealSchema>;

export interface MealRow {
  mealId: string;
  dishName: string;
  section: string | null;
  currentPrice: string;
  label: MealLabel;
  spottedById: string | null;
  spottedByUsername: string | null;
  isSideOrDrink: boolean;
  isVegetarian: boolean;
  /** Absent from a mutation result that format 1 stored. */
  illustration?: IllustrationKind | null;
  exclusionReason: ExclusionReason | null;
  observedOn: string;
}

/** For the time fields that released apps read, where only the day may be told. */
export function convertDayToTime(day: string): string {
  return `${day}T00:00:00.000Z`;
}

export function presentMeal(row: MealRow, viewer: Viewer | null): MealResponse {
  return {
    id: row.mealId,
    dishName: row.dishName,
    section: row.section,
    currentPrice: row.currentPrice,
    label: row.label,
    spottedBy:
      row.spottedById &&
      row.spottedByUsername &&
      !isAnonymousTo(row.spottedById, viewer)
        ? { id: row.spottedById, username: row.spottedByUsername }
        : null,
    isSideOrDrink: row.isSideOrDrink,
    isVegetarian: row.isVegetarian,
    illustration: row.illustration ?? null,
    exclusionReason: row.exclusionReason,
    observedOn: row.observedOn,
    observedAt: convertDayToTime(row.observedOn),
  };
}
