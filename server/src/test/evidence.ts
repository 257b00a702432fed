import type { PriceSource } from '../models/price-report.js';
import {
  findMatchingReports,
  type ReportFacts,
} from '../modules/prices/report-pairs.js';
import { DAY_MS } from '../time.js';

export function getDateOnDay(day: number) {
  return new Date(Date.UTC(2026, 0, 1) + day * DAY_MS);
}

interface ReportOptions {
  day?: number;
  source?: PriceSource;
  blockedUserIds?: string[];
  isOverHeatLimit?: boolean;
}

/** The reports of one meal in memory, paired on newReport as the write path pairs them. */
export class ReportHistory {
  reports: ReportFacts[] = [];
  private reportCount = 0;

  /** `author` is a user's name, or one of the sources team, website and owner. */
  add(
    author: string,
    price: number,
    {
      day = 0,
      source = 'user',
      blockedUserIds = [],
      isOverHeatLimit = false,
    }: ReportOptions = {},
  ) {
    const origin: Pick<ReportFacts, 'userId' | 'source'> =
      author === 'team' || author === 'website' || author === 'owner'
        ? { userId: null, source: author }
        : { userId: author, source };
    const newReport = {
      ...origin,
      id: String(this.reportCount++),
      price: String(price),
      observedAt: getDateOnDay(day),
      isOverHeatLimit,
    };
    const matches = findMatchingReports(
      newReport,
      this.reports,
      blockedUserIds,
    );
    this.reports.push({
      ...newReport,
      matchedReportIds: matches.map(match => match.id),
    });
    return this;
  }

  undo(userId: string) {
    this.reports = this.reports.filter(report => report.userId !== userId);
    return this;
  }

  deleteAccount(userId: string) {
    this.reports = this.reports.map(report =>
      report.userId === userId ? { ...report, userId: null } : report,
    );
    return this;
  }
}
