import type { MealLabel } from '../../../models/meal.js';
import { countWholeDays } from '../../../time.js';
import { getEstablishedAt } from '../../../domain/account-age.js';
import { isUserReport, type MealRecord, type ReportRecord } from './records.js';

export const VERIFIED_DAYS = 180;
/** A meal with more reporters than this is never hidden by a block. */
const MAX_LISTED_REPORTERS = 20;

/** What a meal's standing reports add up to. It does not depend on the current time. */
export type PriceState = Pick<
  MealRecord,
  | 'currentPrice'
  | 'observedAt'
  | 'section'
  | 'reporterIds'
  | 'firstReportId'
  | 'spotterReportId'
  | 'spottedBy'
  | 'verifiedAt'
  | 'trustedAt'
>;

const NO_SPOTTER = { spotterReportId: null, spottedBy: null };

/** The state of a meal with no standing report. Such a meal is hidden, and keeps its last price and time. */
export const WITHDRAWN_STATE = {
  ...NO_SPOTTER,
  section: null,
  reporterIds: [],
  firstReportId: null,
  verifiedAt: null,
  trustedAt: null,
} satisfies Partial<PriceState>;

export function hasStandingReport({ reporterIds }: PriceState): boolean {
  return reporterIds?.length !== 0;
}

function isVerifiedAt({ verifiedAt }: PriceState, time: Date): boolean {
  return (
    verifiedAt !== null && countWholeDays(verifiedAt, time) <= VERIFIED_DAYS
  );
}

function addReporter(
  reporterIds: string[] | null,
  { userId }: ReportRecord,
): string[] | null {
  if (reporterIds === null || userId === null) {
    return null;
  }
  const newIds = [...new Set([...reporterIds, userId])];
  return newIds.length > MAX_LISTED_REPORTERS ? null : newIds;
}

/** From when `report` and `partners` vouch for a price: at once for the team and the restaurant, else by account age. */
function listTrustTimes(report: ReportRecord, partners: ReportRecord[]) {
  if (!isUserReport(report)) {
    return [report.observedAt];
  }
  return partners
    .flatMap(partner => [partner.authorCreatedAt, report.authorCreatedAt])
    .filter(createdAt => createdAt !== null)
    .map(getEstablishedAt);
}

function findEarliest(times: (Date | null)[]): Date | null {
  return times.reduce(
    (earliest, time) =>
      time && !(earliest && earliest <= time) ? time : earliest,
    null,
  );
}

/**
 * The state after `report`, which is the newest standing report. `state` is null before the first. `partners` are the
 * reports that it pairs with and that came since the price last changed.
 */
export function applyReport(
  state: PriceState | null,
  report: ReportRecord,
  partners: ReportRecord[],
): PriceState {
  const repeatedState = state?.currentPrice === report.price ? state : null;
  const storedSection = state?.section ?? null;
  const newState: PriceState = {
    currentPrice: report.price,
    observedAt: report.observedAt,
    // A section steers the classifier, so a user can supply a missing one but cannot replace it.
    section: isUserReport(report)
      ? (storedSection ?? report.section)
      : (report.section ?? storedSection),
    reporterIds: addReporter(state ? state.reporterIds : [], report),
    firstReportId: repeatedState?.firstReportId ?? report.id,
    spotterReportId: repeatedState?.spotterReportId ?? null,
    spottedBy: repeatedState?.spottedBy ?? null,
    verifiedAt: repeatedState?.verifiedAt ?? null,
    trustedAt: findEarliest([
      repeatedState?.trustedAt ?? null,
      ...listTrustTimes(report, partners),
    ]),
  };
  if (report.source === 'team' || partners.length > 0) {
    return { ...newState, ...NO_SPOTTER, verifiedAt: report.observedAt };
  }
  const becomesSpotter =
    isUserReport(report) &&
    !isVerifiedAt(newState, report.observedAt) &&
    !(report.repeatsBlockedUser && newState.spotterReportId !== null);
  return becomesSpotter
    ? {
        ...newState,
        spotterReportId: report.id,
        spottedBy: report.userId,
        verifiedAt: null,
      }
    : newState;
}

export function getLabel(state: PriceState, now: Date): MealLabel {
  if (state.verifiedAt) {
    return isVerifiedAt(state, now) ? 'verified' : 'needs_check';
  }
  return state.spotterReportId ? 'spotted' : 'from_restaurant';
}
