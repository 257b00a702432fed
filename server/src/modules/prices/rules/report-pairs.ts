import { countWholeDays } from '../../../time.js';
import {
  compareObservations,
  isUserReport,
  type ReportRecord,
} from './records.js';

export const PAIR_WINDOW_DAYS = 60;
/** Keeps the stored pairs linear in the number of reports of a popular dish. */
export const MAX_PAIRS_PER_REPORT = 20;

type NewReport = Pick<
  ReportRecord,
  'userId' | 'price' | 'source' | 'observedAt'
>;

export function isWithinPairWindow(first: Date, second: Date): boolean {
  return Math.abs(countWholeDays(first, second)) <= PAIR_WINDOW_DAYS;
}

/**
 * Decides which of `storedReports` a new report pairs with. `blockedUserIds` are the users who block its author or whom
 * its author blocks. A withdrawn report pairs too, so that the pair counts once the ban is lifted.
 */
export function matchReport(
  newReport: NewReport,
  storedReports: ReportRecord[],
  blockedUserIds: string[],
): Pick<ReportRecord, 'matchedReportIds' | 'repeatsBlockedUser'> {
  if (!isUserReport(newReport) || newReport.userId === null) {
    return { matchedReportIds: [], repeatsBlockedUser: false };
  }
  const candidates = storedReports.filter(
    report =>
      isUserReport(report) &&
      report.userId !== null &&
      report.userId !== newReport.userId &&
      report.price === newReport.price,
  );
  const isBlocked = (report: ReportRecord) =>
    blockedUserIds.some(id => id === report.userId);
  return {
    matchedReportIds: candidates
      .filter(
        report =>
          !isBlocked(report) &&
          isWithinPairWindow(report.observedAt, newReport.observedAt),
      )
      .sort(compareObservations)
      .slice(-MAX_PAIRS_PER_REPORT)
      .map(report => report.id),
    repeatsBlockedUser: candidates.some(isBlocked),
  };
}
