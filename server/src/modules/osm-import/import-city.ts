import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { CITY_JSON, type CityResponse } from '../cities/city-response.js';
import { findCity } from '../cities/get-city.js';
import { searchCities } from '../cities/search-cities.js';
import { buildPoint } from '../geo/position.js';
import type { OsmElement } from './osm-file.js';

const SUGGESTION_COUNT = 5;
const SUGGESTION_RADIUS_METERS = 25_000;

/** A city whose center is this close to a larger city's restaurant is a borough or suburb of it. */
const SUBURB_RADIUS_METERS = 1_000;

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
  const rows = await selectRows<{ city: CityResponse }>(
    sql`SELECT ${CITY_JSON} AS city FROM cities
      WHERE to_cartesian(lat, lng) <-> ${buildPoint(medianPosition)} <= ${SUGGESTION_RADIUS_METERS}
      ORDER BY population DESC LIMIT ${SUGGESTION_COUNT}`,
  );
  return formatCityList(
    "Cities near the file's entries",
    rows.map(row => row.city),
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

/** A city that has restaurants of its own is never treated as a suburb. */
async function findEnclosingCity(
  city: CityResponse,
): Promise<CityResponse | undefined> {
  const [row] = await selectRows<{ city: CityResponse }>(
    sql`SELECT ${CITY_JSON} AS city FROM restaurant_summaries JOIN cities ON cities.id = city_id COLLATE "default"
      WHERE is_listed AND position <-> ${buildPoint(city)} <= ${SUBURB_RADIUS_METERS}
        AND country_code = ${city.countryCode}
        AND population > (SELECT population FROM cities WHERE id = ${city.id})
        AND NOT EXISTS (SELECT FROM restaurants WHERE city_id = ${city.id} AND status = 'active')
      ORDER BY population DESC LIMIT 1`,
  );
  return row?.city;
}
