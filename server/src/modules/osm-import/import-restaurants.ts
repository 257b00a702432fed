import type { Transaction } from 'sequelize';
import { acquireAdvisoryLock } from '../../database/advisory-lock.js';
import { runInTransaction } from '../../database/connection.js';
import type { CityResponse } from '../cities/city-response.js';
import { announceRestaurantStatusChange } from '../foodlists/list-changes.js';
import { lockRestaurants } from '../restaurant-changes/queries.js';
import { readCandidate, type Candidate } from './candidates.js';
import {
  describeCitiesNear,
  formatCity,
  getImportCity,
} from './import-city.js';
import type { OsmElement } from './osm-file.js';
import {
  countOutcomes,
  formatOutcomeCounts,
  type Outcome,
  type OutcomeCounts,
} from './outcomes.js';
import { planImport, type ImportDecision } from './plan-import.js';
import {
  listRestaurantRecords,
  saveRestaurantRecords,
} from './restaurant-records.js';

const BATCH_SIZE = 1_000;

/** Adds and updates the restaurants among `elements`, in one transaction. */
export async function importRestaurants(
  cityId: string,
  elements: OsmElement[],
  reportProgress: (message: string) => void,
): Promise<OutcomeCounts> {
  const city = await getImportCity(cityId, elements);
  reportProgress(`Importing into ${formatCity(city)}`);

  // Untagged nodes only give the ways their positions.
  const entries = elements.filter(
    element => Object.keys(element.tags).length > 0,
  );
  const results: (Candidate | Outcome)[] = [];
  for (const batch of splitIntoBatches(entries)) {
    results.push(...batch.map(entry => readCandidate(entry, city)));
    reportProgress(`Read ${results.length} of ${entries.length} entries`);
  }
  const candidates = results.filter(result => typeof result !== 'string');
  const skipReasons = results.filter(result => typeof result === 'string');
  if (candidates.length === 0) {
    throw new Error(
      `The file has no restaurant to import into ${formatCity(city)}.\n${formatOutcomeCounts(countOutcomes(skipReasons))}` +
        (skipReasons.includes('outsideCity')
          ? await describeCitiesNear(entries)
          : ''),
    );
  }

  return runInTransaction(async transaction => {
    // Imports run one at a time, so that two cannot add the same restaurant.
    await acquireAdvisoryLock('osm-import', transaction);
    const decisions = await planAndLockChanges(candidates, city, transaction);
    const records = decisions.flatMap(decision => decision.record ?? []);
    let savedCount = 0;
    for (const batch of splitIntoBatches(records)) {
      await saveRestaurantRecords(batch, transaction);
      savedCount += batch.length;
      reportProgress(`Saved ${savedCount} of ${records.length} restaurants`);
    }
    for (const { outcome, isUpdate, record } of decisions) {
      if (record && isUpdate && outcome === 'suspectedChain') {
        await announceRestaurantStatusChange(record.id, transaction);
      }
    }
    return countOutcomes([
      ...skipReasons,
      ...decisions.map(decision => decision.outcome),
    ]);
  });
}

/** Locks only the restaurants that change: a lock on the whole city would stall its users' adds for the whole import. */
async function planAndLockChanges(
  candidates: Candidate[],
  city: CityResponse,
  transaction: Transaction,
): Promise<ImportDecision[]> {
  const externalPlaceIds = candidates.map(
    candidate => candidate.externalPlaceId,
  );
  const planChanges = async () =>
    planImport(
      candidates,
      await listRestaurantRecords(city.id, externalPlaceIds, transaction),
      city,
    );

  const decisions = await planChanges();
  const updatedIds = decisions.flatMap(({ isUpdate, record }) =>
    record && isUpdate ? [record.id] : [],
  );
  if (updatedIds.length === 0) {
    return decisions;
  }
  await lockRestaurants(updatedIds, transaction);
  // The team may have edited one of them before the lock.
  return planChanges();
}

function* splitIntoBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}
