import type { ReviewReason } from '../../models/restaurant.js';
import type { OtherCitySite } from '../chains/detect-chains.js';
import type { CityResponse } from '../cities/city-response.js';
import { listMissingRecords } from './absent-restaurants.js';
import type { Candidate, SkippedEntry } from './candidates.js';
import { listChainVerdicts } from './chain-verdicts.js';
import {
  decideInsert,
  decideReview,
  decideUpdate,
  type ImportDecision,
} from './decisions.js';
import { matchSites } from './match-sites.js';
import type { SkipReason } from './outcomes.js';
import type { RestaurantRecord } from './restaurant-record.js';

/** What it means for a stored restaurant that its entry is now skipped. */
const REVIEW_REASONS: Partial<Record<SkipReason, ReviewReason>> = {
  notOpenToPublic: 'closed',
  otherAmenity: 'closed',
  unnamed: 'missing',
  facility: 'facility',
};

export interface ImportStep extends ImportDecision {
  /** For a stored restaurant: decides again from its state under the row lock, since the team may have edited it. */
  decideAgain?: (stored: RestaurantRecord) => ImportDecision;
}

export interface ImportInput {
  city: CityResponse;
  candidates: Candidate[];
  skippedEntries: SkippedEntry[];
  storedRecords: RestaurantRecord[];
  otherCitySites: OtherCitySite[];
}

/** One step for each entry of the file, and for each stored restaurant that the file has lost. */
export function planImport(input: ImportInput): ImportStep[] {
  const { city, candidates, storedRecords, otherCitySites } = input;
  const { sites, duplicateCount } = matchSites(candidates, storedRecords);
  const verdicts = listChainVerdicts(sites, otherCitySites, city);
  const candidateSteps = sites.flatMap(({ candidate, stored }, index) => {
    const verdict = verdicts[index] ?? {};
    if (!candidate) {
      return [];
    }
    return stored
      ? createStep(stored, record => decideUpdate(record, candidate, verdict))
      : decideInsert(candidate, verdict, city.id);
  });
  const unmatchedRecords = sites.flatMap(site =>
    site.candidate ? [] : site.stored,
  );
  return [
    ...candidateSteps,
    ...Array<ImportStep>(duplicateCount).fill({ outcome: 'duplicate' }),
    ...planReviews(unmatchedRecords, input),
  ];
}

function planReviews(
  unmatchedRecords: RestaurantRecord[],
  { candidates, skippedEntries, storedRecords }: ImportInput,
): ImportStep[] {
  const recordsById = new Map(
    unmatchedRecords.map(record => [record.state.externalPlaceId, record]),
  );
  const skipSteps = skippedEntries.map(({ externalPlaceId, skipReason }) => {
    const stored = recordsById.get(externalPlaceId);
    const reason = REVIEW_REASONS[skipReason];
    recordsById.delete(externalPlaceId);
    return stored && reason
      ? createStep(stored, record => decideReview(record, reason))
      : { outcome: skipReason };
  });
  const absentRecords = [...recordsById.values()].filter(
    record => record.lastImport,
  );
  const presentCount =
    storedRecords.filter(record => record.lastImport).length -
    absentRecords.length;
  const missingSteps = listMissingRecords(
    absentRecords,
    presentCount,
    candidates,
  )
    .map(stored =>
      createStep(stored, record => decideReview(record, 'missing')),
    )
    .filter(step => step.record);
  return [...skipSteps, ...missingSteps];
}

function createStep(
  stored: RestaurantRecord,
  decide: (stored: RestaurantRecord) => ImportDecision,
): ImportStep {
  return { ...decide(stored), decideAgain: decide };
}
