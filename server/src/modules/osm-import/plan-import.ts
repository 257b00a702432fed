import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { isSameSite } from '../../domain/distance.js';
import type { RestaurantStatus } from '../../models/restaurant.js';
import { getChainKey } from '../chains/chain-keys.js';
import { createChainDetector } from '../chains/suspected-chains.js';
import type { CityResponse } from '../cities/city-response.js';
import type { Position } from '../geo/position.js';
import type { Candidate, ImportedFields } from './candidates.js';
import type { Outcome } from './outcomes.js';

export interface RestaurantRecord {
  id: string;
  cityId: string;
  externalPlaceId: string | null;
  status: RestaurantStatus;
  isSuspectedChain: boolean;
  isReviewed: boolean;
  fields: ImportedFields;
  /** What the last import read. Null for a restaurant that a user or the team added. */
  importedFields: ImportedFields | null;
}

export interface ImportDecision {
  outcome: Outcome;
  /** Absent if nothing is to be written. */
  record?: RestaurantRecord;
  /** Whether `record` replaces a stored restaurant. */
  isUpdate?: boolean;
}

/** Decides what to do with each candidate, given the restaurants that are already stored. */
export function planImport(
  candidates: Candidate[],
  storedRecords: RestaurantRecord[],
  city: CityResponse,
): ImportDecision[] {
  const recordsByExternalId = new Map(
    storedRecords.map(record => [record.externalPlaceId, record]),
  );
  const storedSites = storedRecords.map(record => record.fields);
  const isChainName = createChainDetector(
    [
      ...storedSites,
      ...candidates.map(({ fields, brand }) => ({ ...fields, brand })),
    ],
    city,
  );

  const sitesByName = new Map<string, Position[]>();
  function getSites(name: string): Position[] {
    const key = getChainKey(name);
    const sites = sitesByName.get(key) ?? [];
    sitesByName.set(key, sites);
    return sites;
  }
  storedSites.forEach(site => getSites(site.name).push(site));

  const plannedExternalIds = new Set<string>();
  return candidates.map(({ externalPlaceId, brand, fields }) => {
    if (plannedExternalIds.has(externalPlaceId)) {
      return { outcome: 'duplicate' };
    }
    plannedExternalIds.add(externalPlaceId);

    const isSuspectedChain = brand !== undefined || isChainName(fields.name);
    const storedRecord = recordsByExternalId.get(externalPlaceId);
    if (storedRecord) {
      return planUpdate(storedRecord, fields, isSuspectedChain);
    }
    if (brand !== undefined) {
      return { outcome: 'brandedChain' };
    }
    const sites = getSites(fields.name);
    if (sites.some(site => isSameSite(site, fields))) {
      return { outcome: 'duplicate' };
    }
    sites.push(fields);
    return {
      outcome: isSuspectedChain ? 'suspectedChain' : 'listed',
      record: {
        id: randomUUID(),
        cityId: city.id,
        externalPlaceId,
        status: isSuspectedChain ? 'pending' : 'active',
        isSuspectedChain,
        isReviewed: false,
        fields,
        importedFields: fields,
      },
    };
  });
}

/** The only change of status is to hold back a listed restaurant that no moderator has reviewed and that now looks like a chain. */
function planUpdate(
  stored: RestaurantRecord,
  importedFields: ImportedFields,
  isSuspectedChain: boolean,
): ImportDecision {
  const record = {
    ...stored,
    importedFields,
    fields: { ...importedFields, ...getEditedFields(stored) },
  };
  if (
    isSuspectedChain &&
    !stored.isSuspectedChain &&
    !stored.isReviewed &&
    stored.status === 'active'
  ) {
    return {
      outcome: 'suspectedChain',
      record: { ...record, isSuspectedChain, status: 'pending' },
      isUpdate: true,
    };
  }
  return isDeepStrictEqual(record.fields, stored.fields)
    ? { outcome: 'unchanged' }
    : { outcome: 'updated', record, isUpdate: true };
}

/** The fields that the team changed since the last import. */
function getEditedFields({
  fields,
  importedFields,
}: RestaurantRecord): Partial<ImportedFields> {
  const importedValues = new Map(Object.entries(importedFields ?? {}));
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => !isDeepStrictEqual(value, importedValues.get(name)),
    ),
  );
}
