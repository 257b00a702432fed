import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { ReviewReason } from '../../models/restaurant.js';
import type { Candidate } from './candidates.js';
import type { ChainVerdict } from './chain-verdicts.js';
import type { Outcome } from './outcomes.js';
import {
  mergeFields,
  type RestaurantRecord,
  type RestaurantState,
} from './restaurant-record.js';

export interface ImportDecision {
  outcome: Outcome;
  /** Absent if nothing is to be written. */
  record?: RestaurantRecord;
}

export function decideInsert(
  { externalPlaceId, amenity, ownership, fields }: Candidate,
  { match, decision }: ChainVerdict,
  cityId: string,
): ImportDecision {
  if (ownership.brand) {
    return { outcome: 'brandedChain' };
  }
  if (decision === 'rejected') {
    return { outcome: 'rejectedChain' };
  }
  const isSuspectedChain = match !== undefined && decision !== 'approved';
  return {
    outcome: isSuspectedChain ? 'suspectedChain' : 'listed',
    record: {
      state: {
        id: randomUUID(),
        cityId,
        externalPlaceId,
        status: isSuspectedChain ? 'pending' : 'active',
        removalReason: null,
        reviewReason: null,
        isSuspectedChain,
        chainKey: null,
        chainEvidence: null,
        ...match,
      },
      fields,
      isReviewed: false,
      lastImport: { fields, amenity, raisedReviewReason: null },
    },
  };
}

/** Updates a restaurant that the file still holds, which also withdraws a request for review. */
export function decideUpdate(
  stored: RestaurantRecord,
  { externalPlaceId, amenity, fields }: Candidate,
  verdict: ChainVerdict,
): ImportDecision {
  const state = {
    ...stored.state,
    ...verdict.match,
    ...decideStatus(stored, verdict),
    externalPlaceId,
    reviewReason: null,
  };
  const record = {
    ...stored,
    state,
    fields: mergeFields(stored, fields),
    lastImport: { fields, amenity, raisedReviewReason: null },
  };
  if (state.status === 'pending' && stored.state.status === 'active') {
    return { outcome: 'suspectedChain', record };
  }
  if (isDeepStrictEqual(record, stored)) {
    return { outcome: 'unchanged' };
  }
  const isUpdated =
    state.status !== stored.state.status ||
    !isDeepStrictEqual(record.fields, stored.fields);
  return { outcome: isUpdated ? 'updated' : 'unchanged', record };
}

/** An import never changes the status of a restaurant that the team has reviewed. */
function decideStatus(
  { state, isReviewed }: RestaurantRecord,
  { match, decision }: ChainVerdict,
): Partial<RestaurantState> {
  if (isReviewed || state.status === 'removed') {
    return {};
  }
  if (decision === 'rejected') {
    return { status: 'removed', removalReason: 'chain' };
  }
  if (match && !decision) {
    return { status: 'pending', isSuspectedChain: true };
  }
  // Stored evidence may come from tags that this file lacks.
  return decision === 'approved' || !state.chainEvidence
    ? { status: 'active', isSuspectedChain: false }
    : {};
}

/** Asks the team once to review a restaurant. It stays listed meanwhile, unless it is a facility that no one has reviewed. */
export function decideReview(
  stored: RestaurantRecord,
  reviewReason: ReviewReason,
): ImportDecision {
  const { state, lastImport, isReviewed } = stored;
  const isFacility = reviewReason === 'facility';
  if (
    !lastImport ||
    lastImport.raisedReviewReason === reviewReason ||
    state.status === 'removed' ||
    (isFacility && isReviewed)
  ) {
    return { outcome: 'unchanged' };
  }
  return {
    outcome: 'sentForReview',
    record: {
      ...stored,
      state: {
        ...state,
        reviewReason,
        status: isFacility ? 'pending' : state.status,
      },
      lastImport: { ...lastImport, raisedReviewReason: reviewReason },
    },
  };
}
