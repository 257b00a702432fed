import { addToGroup } from '../../../group-by.js';
import { grantReward } from './heat.js';
import { applyReport, type PriceState } from './label.js';
import {
  compareObservations,
  isUserReport,
  type ReportRecord,
} from './records.js';
import { isWithinPairWindow } from './report-pairs.js';

/**
 * Folds one meal's reports, oldest first, into its price state and their authors' rewards. It can resume from a stored
 * state, so adding the newest report does not need the meal's whole history.
 */
export class PriceTimeline {
  state: PriceState | null;
  /** Copies of the reports that it was given, with their rewards as they now are. */
  private readonly reportsById = new Map<string, ReportRecord>();
  private readonly reportsByUserId = new Map<string, ReportRecord[]>();
  private readonly reportsByMatchedId = new Map<string, ReportRecord[]>();

  /** `earlierReports` must include those that `listReportsToResume` selects for `state`. */
  constructor(state: PriceState | null, earlierReports: ReportRecord[]) {
    this.state = state;
    for (const report of earlierReports.toSorted(compareObservations)) {
      this.store({ ...report });
    }
  }

  /** The timeline of all of a meal's `reports`, given in any order. */
  static replay(reports: ReportRecord[]): PriceTimeline {
    const timeline = new PriceTimeline(null, []);
    for (const report of reports.toSorted(compareObservations)) {
      timeline.append(report);
    }
    return timeline;
  }

  get reports(): ReportRecord[] {
    return [...this.reportsById.values()];
  }

  getReport(id: string | null | undefined): ReportRecord | undefined {
    return id ? this.reportsById.get(id) : undefined;
  }

  /** True if `report` stands and came since the price last changed. */
  isCurrent(report: ReportRecord): boolean {
    const firstReport = this.getReport(this.state?.firstReportId);
    return (
      firstReport !== undefined &&
      !report.isWithdrawn &&
      compareObservations(report, firstReport) >= 0
    );
  }

  /** The user's newest report, if it is a current one. */
  findCurrentReport(userId: string | null): ReportRecord | undefined {
    const report = this.listUserReports(userId).at(-1);
    return report && this.isCurrent(report) ? report : undefined;
  }

  /** The current reports that `report` pairs with. A pair is stored on whichever of the two arrived later. */
  listPartners(report: ReportRecord): ReportRecord[] {
    return [
      ...report.matchedReportIds.flatMap(id => this.getReport(id) ?? []),
      ...(this.reportsByMatchedId.get(report.id) ?? []),
    ].filter(
      partner => partner.price === report.price && this.isCurrent(partner),
    );
  }

  /** Adds a report that is newer than all before it. */
  append(newReport: ReportRecord): void {
    const report = {
      ...newReport,
      isConfirmation: false,
      rewards: [],
      heat: 0,
    };
    if (!report.isWithdrawn) {
      const partners = this.listPartners(report);
      const newState = applyReport(this.state, report, partners);
      if (isUserReport(report)) {
        this.rewardAuthor(report, partners);
      }
      const spotterReport = this.getReport(this.state?.spotterReportId);
      if (newState.verifiedAt && spotterReport?.price === report.price) {
        const authorReports = this.listUserReports(spotterReport.userId);
        grantReward(spotterReport, 'verified', authorReports);
      }
      this.state = newState;
    }
    this.store(report);
  }

  /** Gives one of the timeline's reports a `section`, if the meal has none yet. */
  supplySection(report: ReportRecord, section: string | null): void {
    if (this.state?.section === null) {
      report.section = section;
      this.state = { ...this.state, section };
    }
  }

  private rewardAuthor(report: ReportRecord, partners: ReportRecord[]): void {
    const authorReports = this.listUserReports(report.userId);
    if (this.state?.currentPrice !== report.price) {
      if (!report.isOverHeatLimit) {
        grantReward(report, 'new_price', authorReports);
      }
      return;
    }
    const ownReport = this.findCurrentReport(report.userId);
    const repeatsOwnPrice =
      ownReport !== undefined &&
      (ownReport.id === this.state.spotterReportId ||
        isWithinPairWindow(ownReport.observedAt, report.observedAt));
    report.isConfirmation = !repeatsOwnPrice;
    const repeatsOnlyBlockedUser =
      report.repeatsBlockedUser && partners.length === 0;
    if (report.isConfirmation && !repeatsOnlyBlockedUser) {
      grantReward(report, 'confirmation', authorReports);
    }
  }

  private listUserReports(userId: string | null): ReportRecord[] {
    return (userId !== null && this.reportsByUserId.get(userId)) || [];
  }

  private store(report: ReportRecord): void {
    this.reportsById.set(report.id, report);
    if (report.userId !== null) {
      addToGroup(this.reportsByUserId, report.userId, report);
    }
    for (const id of report.matchedReportIds) {
      addToGroup(this.reportsByMatchedId, id, report);
    }
  }
}
