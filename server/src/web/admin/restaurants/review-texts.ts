import type {
  ChainEvidence,
  ReviewReason,
} from '../../../models/restaurant.js';

const EVIDENCE_TEXTS: Record<ChainEvidence, string> = {
  brand: 'Matches a known brand',
  sites: 'At four or more sites',
  website: 'Has a chain’s website',
  operator: 'Run by a group',
  branch: 'Mapped as a branch',
  other_cities: 'Also in other cities',
};

const REVIEW_REASON_TEXTS: Record<ReviewReason, string> = {
  closed: 'Closed, says OpenStreetMap',
  missing: 'No longer in OpenStreetMap',
  facility: 'Not a restaurant’s name',
};

/** Spread into the data of a page that shows a restaurant's review hints. */
export const REVIEW_TEXTS = { EVIDENCE_TEXTS, REVIEW_REASON_TEXTS };
