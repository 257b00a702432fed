import type { Meal } from '../../models/meal.js';
import {
  countWholeDays,
  isUserReport,
  listPairs,
  type ReportFacts,
} from './report-pairs.js';

export const VERIFIED_DAYS = 180;

export type MealState = Pick<
  Meal,
  'currentPrice' | 'label' | 'spottedBy' | 'verifiedAt' | 'observedAt'
>;

/** The latest time at which the team or a pair verified the price that `currentReports` share. */
function findVerifiedAt(
  currentReports: ReportFacts[],
  reports: ReportFacts[],
): Date | null {
  const current = new Set(currentReports);
  const times = [
    ...currentReports
      .filter(report => report.source === 'team')
      .map(report => report.observedAt),
    ...listPairs(reports)
      .filter(pair => pair.some(report => current.has(report)))
      .flatMap(pair => pair.map(report => report.observedAt)),
  ];
  return times.reduce<Date | null>(
    (latest, time) => (latest && latest > time ? latest : time),
    null,
  );
}

/** A meal's price and label from its `reports`, which are in order of receipt. Null when there are none. */
export function deriveMealState(
  reports: ReportFacts[],
  now: Date,
): MealState | null {
  const timeline = reports.toSorted(
    (first, second) => first.observedAt.getTime() - second.observedAt.getTime(),
  );
  const newest = timeline.at(-1);
  if (!newest) {
    return null;
  }
  // The label describes the reports since the price last changed.
  const currentReports = timeline.slice(
    timeline.findLastIndex(report => report.price !== newest.price) + 1,
  );
  const verifiedAt = findVerifiedAt(currentReports, reports);
  const userReport = currentReports.findLast(isUserReport);
  const state = {
    currentPrice: newest.price,
    observedAt: newest.observedAt,
    spottedBy: null,
    verifiedAt,
  };

  if (verifiedAt && countWholeDays(verifiedAt, now) <= VERIFIED_DAYS) {
    return { ...state, label: 'verified' };
  }
  if (
    userReport &&
    (!verifiedAt ||
      countWholeDays(verifiedAt, userReport.observedAt) > VERIFIED_DAYS)
  ) {
    return {
      ...state,
      label: 'spotted',
      spottedBy: userReport.userId,
      verifiedAt: null,
    };
  }
  return { ...state, label: verifiedAt ? 'needs_check' : 'from_restaurant' };
}
