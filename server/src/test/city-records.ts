import type { CityRecord } from '../modules/cities/city-dataset.js';

export function buildCityRecord(
  id: string,
  name: string,
  population: number,
  attributes: Partial<CityRecord> = {},
): CityRecord {
  const defaults = {
    otherNames: [],
    region: 'Texas',
    regionCode: 'TX',
    countryCode: 'US',
    timeZone: 'America/Chicago',
    lat: 30,
    lng: -97,
  };
  return { id, name, population, ...defaults, ...attributes };
}
