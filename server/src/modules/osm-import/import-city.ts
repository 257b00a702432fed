import type { CityResponse } from '../cities/city-response.js';
import { listLargestCitiesNear } from '../cities/position-queries.js';
import { findCity } from '../cities/queries.js';
import { searchCities } from '../cities/search-cities.js';
import type { OsmElement } from './osm-file.js';
import { findEnclosingCity } from './queries.js';

const SUGGESTION_COUNT = 5;

/** Returns the city to import into, or throws an error that names the ids to use instead. */
export async function getImportCity(
  cityId: string,
  elements: OsmElement[],
): Promise<CityResponse> {
  const city = await findCity(cityId);
  if (!city) {
    const namedCities = await searchCities(cityId, 0);
    throw new Error(
      `No city has the id "${cityId}". --city takes a GeoNames id, which GET /cities?query=<name> returns.` +
        formatCityList('Cities with that name', namedCities) +
        (await describeCitiesNear(elements)),
    );
  }
  const enclosingCity = await findEnclosingCity(city);
  if (enclosingCity) {
    throw new Error(
      `${formatCity(city)} lies among the restaurants of ${formatCity(enclosingCity)}. Import with --city ${enclosingCity.id}.`,
    );
  }
  return city;
}

/** Lines for an error message, listing the largest cities around the middle of `elements`. */
export async function describeCitiesNear(
  elements: OsmElement[],
): Promise<string> {
  const positions = elements
    .flatMap(element => element.position ?? [])
    .sort((left, right) => left.lat - right.lat);
  const medianPosition = positions[Math.floor(positions.length / 2)] ?? null;
  return formatCityList(
    "Cities near the file's entries",
    await listLargestCitiesNear(medianPosition),
  );
}

export function formatCity({
  id,
  name,
  region,
  countryName,
}: CityResponse): string {
  return `${[name, region, countryName].filter(Boolean).join(', ')} (${id})`;
}

function formatCityList(heading: string, cities: CityResponse[]): string {
  const lines = cities
    .slice(0, SUGGESTION_COUNT)
    .map(city => `\n  ${formatCity(city)}`);
  return lines.length > 0 ? `\n${heading}:${lines.join('')}` : '';
}
