import { buildJsonRows } from '../../database/query.js';
import type { Viewer } from '../../http/authentication.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import { resolveCityArea } from '../cities/city-area.js';
import type { CityResponse } from '../cities/city-response.js';
import { CITY_JSON } from '../cities/queries.js';
import { readPosition } from '../geo/position.js';
import { choosePriceSteps } from './price-spread.js';
import {
  buildCheapestMealsQuery,
  buildTopVotedQuery,
  type RankedRow,
} from './queries/lists.js';
import { selectInCity } from './queries/select-in-city.js';
import { CITY_PRICE_SAMPLE } from './queries/statistics.js';
import { listUnpricedRestaurants, presentPage } from './rankings.js';
import type { Nearby, NearbyQuery } from './schemas.js';
import { applyCityArea, type Scope } from './scope.js';

interface FirstPageRows {
  city: CityResponse;
  samplePrices: number[];
  meals: RankedRow[];
  favourites: RankedRow[];
}

function selectFirstPage(scope: Scope): Promise<FirstPageRows> {
  const range = { limit: PAGE_SIZE + 1 };
  return selectInCity<FirstPageRows>(scope, {
    city: CITY_JSON,
    samplePrices: CITY_PRICE_SAMPLE,
    meals: buildJsonRows(buildCheapestMealsQuery(scope, range)),
    favourites: buildJsonRows(buildTopVotedQuery(scope, range)),
  });
}

/** Everything on Near me's first page. Where meals fill that page, it takes one round trip to the database. */
export async function getNearby(
  query: NearbyQuery,
  viewer: Viewer | null,
): Promise<Nearby> {
  const position = readPosition(query);
  let scope: Scope = { viewer, cityId: query.cityId, position, filters: query };
  let rows = await selectFirstPage(scope);
  const { city } = rows;
  const cityHasPrices = rows.samplePrices.length > 0;
  scope.cityId = city.id;
  if (!position && !cityHasPrices) {
    scope = applyCityArea(scope, await resolveCityArea(city.id));
    rows = scope.position ? await selectFirstPage(scope) : rows;
  }
  const meals = presentPage(rows.meals, scope);
  return {
    city,
    meals,
    favourites: presentPage(rows.favourites, scope),
    unpriced: meals.nextCursor ? null : await listUnpricedRestaurants(scope),
    priceSteps: choosePriceSteps(rows.samplePrices, city.currencyDigits),
    cityHasPrices,
  };
}
