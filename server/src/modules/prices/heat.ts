import { isUserReport, listPairs, type ReportFacts } from './report-pairs.js';

export const NEW_PRICE_HEAT = 1;
const CONFIRMATION_HEAT = 2;
const VERIFIED_HEAT = 3;

export interface ReportReward {
  heat: number;
  isConfirmation: boolean;
}

/** For each price, the first user's report that a pair or a later team check verified. */
function findVerifiedReports(reports: ReportFacts[]): Set<ReportFacts> {
  const pairedReports = new Set(listPairs(reports).flat());
  const teamPrices = new Set<string>();
  const firstReportsByPrice = new Map<string, ReportFacts>();
  for (const report of reports.toReversed()) {
    if (report.source === 'team') {
      teamPrices.add(report.price);
    } else if (
      isUserReport(report) &&
      (pairedReports.has(report) || teamPrices.has(report.price))
    ) {
      firstReportsByPrice.set(report.price, report);
    }
  }
  return new Set(firstReportsByPrice.values());
}

/** What each of a meal's `reports`, which are in order of receipt, earns its author. */
export function deriveRewards(reports: ReportFacts[]): ReportReward[] {
  const verifiedReports = findVerifiedReports(reports);
  const reportersByPrice = new Map<string, Set<string | null>>();
  return reports.map(report => {
    const earlierReporters = reportersByPrice.get(report.price) ?? new Set();
    const isFirstByAuthor =
      isUserReport(report) && !earlierReporters.has(report.userId);
    const isConfirmation = isFirstByAuthor && earlierReporters.size > 0;
    const isNewPrice =
      isFirstByAuthor && !isConfirmation && !report.isOverHeatLimit;
    reportersByPrice.set(report.price, earlierReporters.add(report.userId));
    const heat =
      (isNewPrice ? NEW_PRICE_HEAT : 0) +
      (isConfirmation ? CONFIRMATION_HEAT : 0) +
      (verifiedReports.has(report) ? VERIFIED_HEAT : 0);
    return { heat, isConfirmation };
  });
}
