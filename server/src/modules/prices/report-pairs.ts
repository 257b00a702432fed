import type { PriceReport } from '../../models/price-report.js';
import { DAY_MS } from '../../time.js';

/** What the label and Heat rules read of a price report. */
export type ReportFacts = Pick<
  PriceReport,
  | 'id'
  | 'userId'
  | 'price'
  | 'source'
  | 'observedAt'
  | 'matchedReportIds'
  | 'isOverHeatLimit'
>;

const PAIR_WINDOW_DAYS = 60;
// Keeps the stored pairs linear in the number of reports of a popular dish.
const MAX_PAIRS_PER_REPORT = 20;

export function countWholeDays(start: Date, end: Date): number {
  return Math.trunc((end.getTime() - start.getTime()) / DAY_MS);
}

export function isUserReport(report: Pick<ReportFacts, 'source'>): boolean {
  return report.source === 'user' || report.source === 'menu_scan';
}

/**
 * The reports that `newReport` forms a pair with, oldest first. `excludedUserIds` are the users who are banned, who block
 * its author or whom its author blocks.
 */
export function findMatchingReports<Report extends ReportFacts>(
  newReport: Pick<ReportFacts, 'userId' | 'price' | 'source' | 'observedAt'>,
  reports: Report[],
  excludedUserIds: string[],
): Report[] {
  if (!isUserReport(newReport) || newReport.userId === null) {
    return [];
  }
  const matches = reports.filter(
    report =>
      isUserReport(report) &&
      report.userId !== null &&
      report.userId !== newReport.userId &&
      !excludedUserIds.includes(report.userId) &&
      report.price === newReport.price &&
      Math.abs(countWholeDays(report.observedAt, newReport.observedAt)) <=
        PAIR_WINDOW_DAYS,
  );
  return matches.slice(-MAX_PAIRS_PER_REPORT);
}

/** The stored pairs whose two reports both still exist. */
export function listPairs(
  reports: ReportFacts[],
): [ReportFacts, ReportFacts][] {
  const reportsById = new Map(reports.map(report => [report.id, report]));
  return reports.flatMap(report =>
    report.matchedReportIds.flatMap((id): [ReportFacts, ReportFacts][] => {
      const match = reportsById.get(id);
      return match ? [[match, report]] : [];
    }),
  );
}
