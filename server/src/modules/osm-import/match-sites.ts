import { isSameSite, type Position } from '../../domain/distance.js';
import { listNameWords } from '../chains/chain-keys.js';
import type { Candidate } from './candidates.js';
import type { ImportSite } from './chain-verdicts.js';
import type { RestaurantRecord } from './restaurant-record.js';

/** A stall and its counter are often mapped apart. */
const DUPLICATE_SUFFIX = /(?<=.) (?:counter|restaurant)$/;

interface KnownSite extends Position {
  /** Set if the file no longer has this restaurant's id. */
  orphan?: RestaurantRecord;
}

/**
 * Pairs each candidate with its stored restaurant, and adds the stored restaurants that have none. A restaurant that
 * was redrawn, from a node to a building, has a new id and is recognized by its name and position.
 */
export function matchSites(
  candidates: Candidate[],
  storedRecords: RestaurantRecord[],
): { sites: ImportSite[]; duplicateCount: number } {
  const candidatesById = new Map(
    candidates.map(candidate => [candidate.externalPlaceId, candidate]),
  );
  const sitesByName = new Map<string, KnownSite[]>();
  function getSameNameSites(name: string): KnownSite[] {
    const words = listNameWords(name).join(' ');
    const key = words.replace(DUPLICATE_SUFFIX, '').replaceAll(' ', '');
    const sites = sitesByName.get(key) ?? [];
    sitesByName.set(key, sites);
    return sites;
  }

  const candidatesByRecord = new Map<RestaurantRecord, Candidate>();
  for (const stored of storedRecords) {
    const { state, fields, lastImport } = stored;
    const candidate = candidatesById.get(state.externalPlaceId ?? '');
    if (candidate) {
      candidatesByRecord.set(stored, candidate);
      candidatesById.delete(candidate.externalPlaceId);
    }
    const isOrphan = !candidate && lastImport && state.status !== 'removed';
    getSameNameSites(fields.name).push({
      lat: fields.lat,
      lng: fields.lng,
      orphan: isOrphan ? stored : undefined,
    });
  }

  const newSites: ImportSite[] = [];
  for (const candidate of candidatesById.values()) {
    const sameNameSites = getSameNameSites(candidate.fields.name);
    const known = sameNameSites.find(site =>
      isSameSite(site, candidate.fields),
    );
    if (known?.orphan && !candidatesByRecord.has(known.orphan)) {
      candidatesByRecord.set(known.orphan, candidate);
    } else if (candidate.ownership.brand) {
      // It is skipped, so it must not displace another entry.
      newSites.push({ candidate });
    } else if (!known) {
      sameNameSites.push(candidate.fields);
      newSites.push({ candidate });
    }
  }

  return {
    sites: [
      ...storedRecords.map((stored): ImportSite => {
        const candidate = candidatesByRecord.get(stored);
        return candidate ? { stored, candidate } : { stored };
      }),
      ...newSites,
    ],
    duplicateCount:
      candidates.length - candidatesByRecord.size - newSites.length,
  };
}
