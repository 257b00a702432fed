import type { Viewer } from '../../http/authentication.js';
import { queryCityArea } from '../cities/city-area.js';
import { findResults } from './result-queries.js';
import type { SearchResults } from './schemas.js';
import { parseTerms } from './terms.js';
import { findAlternativeTerms } from './typo-queries.js';
import type { SearchScope } from './word-index-queries.js';

/** With fewer results than this, the query may hold a typo, even one that some dish name shares. */
const FEW_RESULTS_COUNT = 3;

function countResults({ restaurants, dishes, lists }: SearchResults): number {
  return restaurants.length + dishes.length + lists.length;
}

function concatUnique<Item>(
  first: Item[],
  second: Item[],
  getId: (item: Item) => string,
): Item[] {
  return [
    ...new Map([...first, ...second].map(item => [getId(item), item])).values(),
  ];
}

async function findResultsWithTypos(
  scope: SearchScope,
): Promise<SearchResults> {
  const results = await findResults(scope);
  if (countResults(results) >= FEW_RESULTS_COUNT) {
    return results;
  }
  const terms = await findAlternativeTerms(scope);
  if (!terms) {
    return results;
  }
  const correctedResults = await findResults({ ...scope, terms });
  return {
    restaurants: concatUnique(
      results.restaurants,
      correctedResults.restaurants,
      restaurant => restaurant.id,
    ),
    dishes: concatUnique(
      results.dishes,
      correctedResults.dishes,
      dish => dish.meal.id,
    ),
    lists: concatUnique(results.lists, correctedResults.lists, list => list.id),
  };
}

export function searchCity(
  cityId: string,
  query: string,
  viewer: Viewer | null,
): Promise<SearchResults> {
  const terms = parseTerms(query);
  return queryCityArea(
    cityId,
    async area =>
      terms.length > 0
        ? findResultsWithTypos({ viewer, cityId: area.cityId, terms })
        : { restaurants: [], dishes: [], lists: [] },
    results => countResults(results) === 0,
  );
}
