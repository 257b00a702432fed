import type { Position } from '../../domain/distance.js';
import { createNotFoundError } from '../../http/api-error.js';
import { findHostCity } from './position-queries.js';

/** Where to look for the restaurants of a city that a user picked. */
export interface CityArea {
  cityId: string;
  /** For a suburb: its center, around which to look in `cityId`. It is not the user's position, so show no distance from it. */
  suburbCenter: Position | null;
}

/** A suburb among a larger city's restaurants resolves to that city. Throws a 404 for an unknown `cityId`. */
export async function resolveCityArea(cityId: string): Promise<CityArea> {
  const city = await findHostCity(cityId);
  if (!city) {
    throw createNotFoundError('city', cityId);
  }
  const { hostCityId, ...center } = city;
  return hostCityId
    ? { cityId: hostCityId, suburbCenter: center }
    : { cityId, suburbCenter: null };
}

/**
 * Runs `query` for the city, and again for its surroundings if it is a suburb. Only an empty result resolves the area,
 * so the usual case costs no further round trip. Throws a 404 for an unknown `cityId`.
 */
export async function queryCityArea<Result>(
  cityId: string,
  query: (area: CityArea) => Promise<Result>,
  isEmpty: (result: Result) => boolean,
): Promise<Result> {
  const result = await query({ cityId, suburbCenter: null });
  if (!isEmpty(result)) {
    return result;
  }
  const area = await resolveCityArea(cityId);
  return area.suburbCenter ? query(area) : result;
}
