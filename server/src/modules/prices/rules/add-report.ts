import { countWholeDays, getLocalDay } from '../../../time.js';
import { getLabel, type PriceState } from './label.js';
import { PriceTimeline } from './price-timeline.js';
import type { MealRecord, ReportRecord } from './records.js';
import { PAIR_WINDOW_DAYS } from './report-pairs.js';

export const REPORT_OUTCOMES = [
  'new_price',
  'confirmed',
  'verified',
  'too_old_to_pair',
  'superseded',
  'repeat',
] as const;
export type ReportOutcome = (typeof REPORT_OUTCOMES)[number];

export interface AddedReport {
  timeline: PriceTimeline;
  /** For the outcome `repeat`, the existing report. */
  report: ReportRecord;
  outcome: ReportOutcome;
}

type NewReport = Pick<ReportRecord, 'observedAt' | 'isWithdrawn'>;

/** True if a new report can be appended to `meal`'s stored state. Otherwise the meal is replayed from all its reports. */
export function canResume(meal: MealRecord, report: NewReport): boolean {
  return (
    meal.firstReportId !== null &&
    report.observedAt >= meal.observedAt &&
    !report.isWithdrawn
  );
}

/** The author's report of the same price on the same day, if that price is still current. */
function findRepeatedReport(
  timeline: PriceTimeline,
  report: ReportRecord,
  timeZone: string,
): ReportRecord | undefined {
  const ownReport = timeline.findCurrentReport(report.userId);
  return ownReport?.price === report.price &&
    getLocalDay(ownReport.observedAt, timeZone) ===
      getLocalDay(report.observedAt, timeZone)
    ? ownReport
    : undefined;
}

function describeOutcome(
  oldState: PriceState | null,
  timeline: PriceTimeline,
  report: ReportRecord,
): ReportOutcome {
  if (!timeline.state || !timeline.isCurrent(report)) {
    return 'superseded';
  }
  if (oldState?.currentPrice !== report.price) {
    return 'new_price';
  }
  if (getLabel(timeline.state, report.observedAt) === 'verified') {
    return getLabel(oldState, report.observedAt) === 'verified'
      ? 'confirmed'
      : 'verified';
  }
  const lastCheckedAt =
    oldState.verifiedAt ??
    timeline.getReport(oldState.spotterReportId)?.observedAt;
  return report.isConfirmation &&
    lastCheckedAt &&
    countWholeDays(lastCheckedAt, report.observedAt) > PAIR_WINDOW_DAYS
    ? 'too_old_to_pair'
    : 'confirmed';
}

/** Adds `newReport` to `meal`. `storedReports` are all the meal's reports, or if `canResume`, those needed to resume. */
export function addReport(
  meal: MealRecord,
  storedReports: ReportRecord[],
  newReport: ReportRecord,
  timeZone: string,
): AddedReport {
  const isResumed = canResume(meal, newReport);
  let timeline = isResumed
    ? new PriceTimeline(meal, storedReports)
    : PriceTimeline.replay(storedReports);
  // Only a new report shows that a hidden dish is served again.
  const repeatedReport =
    !meal.isHidden && findRepeatedReport(timeline, newReport, timeZone);
  if (repeatedReport) {
    timeline.supplySection(repeatedReport, newReport.section);
    return { timeline, report: repeatedReport, outcome: 'repeat' };
  }
  const oldState = timeline.state;
  if (isResumed) {
    timeline.append(newReport);
  } else {
    timeline = PriceTimeline.replay([...storedReports, newReport]);
  }
  const report = timeline.getReport(newReport.id) ?? newReport;
  return {
    timeline,
    report,
    outcome: describeOutcome(oldState, timeline, report),
  };
}
