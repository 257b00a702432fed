import type { PriceSource } from '../models/price-report.js';
import { buildReport } from '../modules/prices/build-records.js';
import { getLabel } from '../modules/prices/rules/label.js';
import { PriceTimeline } from '../modules/prices/rules/price-timeline.js';
import type { ReportRecord } from '../modules/prices/rules/records.js';
import { DAY_MS } from '../time.js';

export function getDateOnDay(day: number) {
  return new Date(Date.UTC(2026, 0, 1) + day * DAY_MS);
}

interface ReportOptions {
  day?: number;
  source?: PriceSource;
  section?: string;
  blockedUserIds?: string[];
  isOverHeatLimit?: boolean;
}

/** The reports of one meal in memory, paired on arrival as the write path pairs them. */
export class ReportHistory {
  reports: ReportRecord[] = [];
  private reportCount = 0;

  /** `author` is a user's id, or one of the sources team, website and owner. */
  add(author: string, price: number, options: ReportOptions = {}) {
    const { day = 0, section, blockedUserIds = [] } = options;
    const isUser =
      author !== 'team' && author !== 'website' && author !== 'owner';
    const userId = isUser ? author : null;
    const source = isUser ? (options.source ?? 'user') : author;
    const report = buildReport(
      'meal',
      { dishName: 'Pad Thai', price: String(price), section },
      { userId, source, observedAt: getDateOnDay(day) },
      { userId, blockedUserIds, authorCreatedAt: null, isWithdrawn: false },
      this.reports,
    );
    this.reports.push({
      ...report,
      receiptOrder: String(this.reportCount++),
      isOverHeatLimit: options.isOverHeatLimit ?? false,
    });
    return this;
  }

  undo(userId: string) {
    this.reports = this.reports.filter(report => report.userId !== userId);
    return this;
  }

  deleteAccount(userId: string) {
    return this.updateReports(userId, { userId: null });
  }

  ban(userId: string) {
    return this.updateReports(userId, { isWithdrawn: true });
  }

  liftBan(userId: string) {
    return this.updateReports(userId, { isWithdrawn: false });
  }

  /** The meal's price state and label on `day`. */
  getMeal(day = 0) {
    const { state } = PriceTimeline.replay(this.reports);
    return state && { ...state, label: getLabel(state, getDateOnDay(day)) };
  }

  /** The reports with their rewards, oldest first. */
  replayReports() {
    return PriceTimeline.replay(this.reports).reports;
  }

  private updateReports(userId: string, changes: Partial<ReportRecord>) {
    this.reports = this.reports.map(report =>
      report.userId === userId ? { ...report, ...changes } : report,
    );
    return this;
  }
}
