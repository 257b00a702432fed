import { runInTransaction } from '../../database/connection.js';
import {
  getCityDatasetChecksum,
  readCityDataset,
  type CityRecord,
} from './city-dataset.js';
import {
  findLoadedChecksum,
  replaceCityDistricts,
  replaceCityNames,
  saveLoadedChecksum,
  upsertCities,
  vacuumCityTables,
} from './load-queries.js';

/** Loads the extract of the world's cities, unless that same extract is loaded already. */
export async function loadCities(): Promise<void> {
  const checksum = await getCityDatasetChecksum();
  if ((await findLoadedChecksum()) !== checksum) {
    await replaceCities(await readCityDataset());
    await saveLoadedChecksum(checksum);
  }
}

export async function replaceCities(records: CityRecord[]): Promise<void> {
  await runInTransaction(async transaction => {
    await upsertCities(records, transaction);
    await replaceCityNames(records, transaction);
    await replaceCityDistricts(records, transaction);
  });
  await vacuumCityTables();
}
