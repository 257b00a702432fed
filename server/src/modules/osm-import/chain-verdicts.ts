import { getNameKey } from '../chains/chain-keys.js';
import {
  detectChains,
  type ChainMatch,
  type ChainSite,
  type OtherCitySite,
} from '../chains/detect-chains.js';
import type { CityResponse } from '../cities/city-response.js';
import type { Candidate } from './candidates.js';
import { mergeFields, type RestaurantRecord } from './restaurant-record.js';

/** An entry of the file, a stored restaurant, or both. */
export type ImportSite =
  | { candidate: Candidate; stored?: RestaurantRecord }
  | { candidate?: undefined; stored: RestaurantRecord };

export interface ChainVerdict {
  match?: ChainMatch;
  /** What the team decided for another site of the same group. Absent if it decided both ways. */
  decision?: 'approved' | 'rejected';
}

/** Returns the verdict of each of `sites`, in order. */
export function listChainVerdicts(
  sites: ImportSite[],
  otherCitySites: OtherCitySite[],
  city: CityResponse,
): ChainVerdict[] {
  const chainSites = sites.map(toChainSite);
  const matches = detectChains(chainSites, otherCitySites, city);
  const groups = chainSites.map(({ name }, index) => ({
    stored: sites[index]?.stored,
    match: matches[index],
    nameKey: getNameKey(name),
  }));

  const rejectedKeys = new Set<string | undefined>();
  const approvedKeys = new Set<string | undefined>();
  for (const { stored, match, nameKey } of groups) {
    if (stored?.state.removalReason === 'chain') {
      rejectedKeys.add(nameKey).add(match?.chainKey ?? nameKey);
    } else if (stored && isApprovedSuspect(stored)) {
      // Approving a lookalike, "Subway Deli", does not approve the brand.
      const isGroupApproved = match && match.chainEvidence !== 'brand';
      approvedKeys.add(nameKey).add(isGroupApproved ? match.chainKey : nameKey);
    }
  }

  return groups.map(({ match, nameKey }) => {
    const keys = [nameKey, match?.chainKey];
    const isRejected = keys.some(key => rejectedKeys.has(key));
    const isApproved = keys.some(key => approvedKeys.has(key));
    return isRejected === isApproved
      ? { match }
      : { match, decision: isRejected ? 'rejected' : 'approved' };
  });
}

function isApprovedSuspect({ state, isReviewed }: RestaurantRecord): boolean {
  return state.isSuspectedChain && state.status === 'active' && isReviewed;
}

function toChainSite({ candidate, stored }: ImportSite): ChainSite {
  if (!candidate) {
    return stored.fields;
  }
  const fields = stored
    ? mergeFields(stored, candidate.fields)
    : candidate.fields;
  return { ...fields, ownership: candidate.ownership };
}
