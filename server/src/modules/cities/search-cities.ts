import type { Sql } from 'sql-template-tag';
import { listTypoCorrections } from '../../domain/edit-distance.js';
import { normalizeSearchText } from '../../domain/search-text.js';
import type { CityResponse } from './city-response.js';
import {
  buildNameAndAreaQuery,
  buildPrefixQuery,
  CITIES_WITH_RESTAURANTS,
  rankCities,
} from './search-queries.js';

/**
 * Finds cities, largest first, by the first reading of `query` that matches any: the start of a name, a name followed by
 * its region or country, or a name with one typo. An empty query lists the cities that have restaurants.
 * Returns up to `PAGE_SIZE + 1` cities from `offset`.
 */
export async function searchCities(
  query: string,
  offset: number,
): Promise<CityResponse[]> {
  if (query.trim() === '') {
    return rankCities(CITIES_WITH_RESTAURANTS, offset);
  }
  const text = normalizeSearchText(query);
  for (const matches of generateMatchQueries(text)) {
    const cities = await rankCities(matches, offset);
    if (cities.length > 0) {
      return cities;
    }
  }
  return [];
}

function* generateMatchQueries(text: string): Generator<Sql> {
  if (text !== '') {
    yield buildPrefixQuery([text]);
  }
  if (text.includes(' ')) {
    yield buildNameAndAreaQuery(text.split(' '));
  }
  const corrections = listTypoCorrections(text);
  if (corrections.length > 0) {
    yield buildPrefixQuery(corrections);
  }
}
