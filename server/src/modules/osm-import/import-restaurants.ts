import { runInTransaction } from '../../database/connection.js';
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
import { planImport } from './plan-import.js';
import {
  lockRestaurantRecords,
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
    const externalPlaceIds = candidates.map(
      candidate => candidate.externalPlaceId,
    );
    const storedRecords = await lockRestaurantRecords(
      city.id,
      externalPlaceIds,
      transaction,
    );
    const decisions = planImport(candidates, storedRecords, city);
    const records = decisions.flatMap(decision => decision.record ?? []);
    let savedCount = 0;
    for (const batch of splitIntoBatches(records)) {
      await saveRestaurantRecords(batch, transaction);
      savedCount += batch.length;
      reportProgress(`Saved ${savedCount} of ${records.length} restaurants`);
    }
    return countOutcomes([
      ...skipReasons,
      ...decisions.map(decision => decision.outcome),
    ]);
  });
}

function* splitIntoBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}
