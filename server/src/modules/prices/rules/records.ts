import type { InferAttributes } from 'sequelize';
import type { MealCorrection } from '../../../models/meal-correction.js';
import type { Meal } from '../../../models/meal.js';
import type { PriceReport } from '../../../models/price-report.js';

/** What the rules need to know about the author of a report or correction. */
export interface Authorship {
  /** When the author's account was created. Null if there is no account: the team, the restaurant or a deleted user. */
  authorCreatedAt: Date | null;
  /** True while the author is banned. */
  isWithdrawn: boolean;
}

/** The rules work on plain rows, which are much cheaper than model instances when a whole menu changes. */
export type MealRecord = InferAttributes<Meal>;
export type ReportRecord = InferAttributes<PriceReport> & Authorship;
export type CorrectionRecord = InferAttributes<MealCorrection> & Authorship;

/** The `receiptOrder` of a row that is not inserted yet. It sorts after every stored one. */
export const UNSAVED_RECEIPT_ORDER = String(Number.MAX_SAFE_INTEGER);

type Observation = Pick<ReportRecord, 'observedAt' | 'receiptOrder'>;

/** Orders reports or corrections by `observedAt`, then by receipt. */
export function compareObservations(
  first: Observation,
  second: Observation,
): number {
  return (
    first.observedAt.getTime() - second.observedAt.getTime() ||
    Number(first.receiptOrder) - Number(second.receiptOrder)
  );
}

export function isUserReport(report: Pick<ReportRecord, 'source'>): boolean {
  return report.source === 'user' || report.source === 'menu_scan';
}
