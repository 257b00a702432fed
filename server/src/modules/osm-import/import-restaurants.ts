import { setImmediate } from 'node:timers/promises';
import { acquireAdvisoryLock } from '../../database/advisory-lock.js';
import { runInTransaction } from '../../database/connection.js';
import { normalizeSearchText } from '../../domain/search-text.js';
import type { CityResponse } from '../cities/city-response.js';
import { applySteps } from './apply-steps.js';
import { readEntry, type Candidate, type SkippedEntry } from './candidates.js';
import {
  describeCitiesNear,
  formatCity,
  getImportCity,
} from './import-city.js';
import type { OsmElement } from './osm-file.js';
import {
  countOutcomes,
  formatOutcomeCounts,
  type OutcomeCounts,
} from './outcomes.js';
import { planImport, type ImportStep } from './plan-import.js';
import { listOtherCitySites, listStoredRecords } from './queries.js';

/** A request that writes to a restaurant waits for at most one batch, and holds a pooled connection meanwhile. */
const BATCH_SIZE = 100;
const ENTRIES_PER_PROGRESS_REPORT = 1_000;

type ProgressReporter = (message: string) => void;

/** Adds and updates the restaurants among `elements`, in short transactions. Running it again completes an interrupted import. */
export async function importRestaurants(
  cityId: string,
  elements: OsmElement[],
  reportProgress: ProgressReporter,
): Promise<OutcomeCounts> {
  const city = await getImportCity(cityId, elements);
  reportProgress(`Importing into ${formatCity(city)}`);

  // Untagged nodes only give the ways their positions.
  const taggedElements = elements.filter(
    element => Object.keys(element.tags).length > 0,
  );
  const entries = await mapInBatches(
    taggedElements,
    batch => batch.map(element => readEntry(element, city)),
    progress => reportProgress(`Read ${progress} entries`),
  );
  const candidates = entries.filter(entry => 'fields' in entry);
  const skippedEntries = entries.filter(entry => 'skipReason' in entry);

  // This transaction holds only the lock that serializes imports, so that two cannot add the same restaurant.
  return runInTransaction(async transaction => {
    await acquireAdvisoryLock('osm-import', transaction);
    const steps = await planSteps(city, candidates, skippedEntries);
    const writeSteps = steps.filter(step => step.record);
    if (candidates.length === 0 && writeSteps.length === 0) {
      throw await createEmptyImportError(city, taggedElements, skippedEntries);
    }
    const writeOutcomes = await mapInBatches(writeSteps, applySteps, progress =>
      reportProgress(`Saved ${progress} restaurants`),
    );
    return countOutcomes([
      ...writeOutcomes,
      ...steps.filter(step => !step.record).map(step => step.outcome),
    ]);
  });
}

async function planSteps(
  city: CityResponse,
  candidates: Candidate[],
  skippedEntries: SkippedEntry[],
): Promise<ImportStep[]> {
  const storedRecords = await listStoredRecords(
    city.id,
    [...candidates, ...skippedEntries].map(entry => entry.externalPlaceId),
  );
  const storedIds = new Set(storedRecords.map(record => record.state.id));
  const sameNameSites = await listOtherCitySites(
    city,
    candidates.map(({ fields }) => normalizeSearchText(fields.name)),
  );
  return planImport({
    city,
    candidates,
    skippedEntries,
    storedRecords,
    otherCitySites: sameNameSites.filter(site => !storedIds.has(site.id)),
  });
}

async function createEmptyImportError(
  city: CityResponse,
  elements: OsmElement[],
  skippedEntries: SkippedEntry[],
): Promise<Error> {
  const counts = countOutcomes(skippedEntries.map(entry => entry.skipReason));
  const isWrongCity = counts.outsideCity ?? counts.outsideCountry;
  return new Error(
    `The file has no restaurant to import into ${formatCity(city)}.\n${formatOutcomeCounts(counts)}` +
      (isWrongCity ? await describeCitiesNear(elements) : ''),
  );
}

/** Yields the event loop after each batch. `onProgress` receives text such as "1000 of 2500". */
async function mapInBatches<Item, Result>(
  items: Item[],
  mapBatch: (batch: Item[]) => Result[] | Promise<Result[]>,
  onProgress: (progress: string) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const end = Math.min(start + BATCH_SIZE, items.length);
    results.push(...(await mapBatch(items.slice(start, end))));
    if (end % ENTRIES_PER_PROGRESS_REPORT === 0 || end === items.length) {
      onProgress(`${end} of ${items.length}`);
    }
    await setImmediate();
  }
  return results;
}
