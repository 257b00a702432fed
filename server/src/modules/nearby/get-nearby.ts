import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { createFieldError, createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import { resolveCityArea } from '../cities/city-area.js';
import { CITY_JSON, type CityResponse } from '../cities/city-response.js';
import { buildCityIdAt } from '../cities/position-queries.js';
import { readPosition, type Position } from '../geo/position.js';
import { choosePriceSteps } from './price-steps.js';
import { listCheapestMeals, listTopVotedRestaurants } from './rankings.js';
import type { Nearby, NearbyQuery } from './schemas.js';
import { applyCityArea, type Scope } from './scope.js';
import { listUnpricedRestaurants } from './unpriced.js';

interface CityOverview {
  city: CityResponse;
  samplePrices: number[];
}

export async function getCityOverview(
  cityId: string | undefined,
  position: Position | null,
): Promise<CityOverview> {
  const selectedId = cityId ?? (position && buildCityIdAt(position));
  if (!selectedId) {
    throw createFieldError(
      'invalid_input',
      'cityId',
      'is required when lat and lng are absent',
    );
  }
  // Restaurant ids are random, so the first hundred in id order are an unbiased sample.
  const [overview] = await selectRows<CityOverview>(sql`
    SELECT ${CITY_JSON} AS city, to_json(ARRAY(
      SELECT cheapest_price FROM restaurant_summaries
      WHERE city_id = cities.id AND is_listed AND cheapest_price IS NOT NULL ORDER BY restaurant_id LIMIT 100
    )) AS "samplePrices"
    FROM cities WHERE id = (SELECT ${selectedId}::text)`);
  if (!overview) {
    throw createNotFoundError('city', cityId ?? '');
  }
  return overview;
}

/** Everything on Near me's first page, so that the app needs one round trip. */
export async function getNearby(
  query: NearbyQuery,
  viewer: Viewer | null,
): Promise<Nearby> {
  const position = readPosition(query);
  const { city, samplePrices } = await getCityOverview(query.cityId, position);
  let scope: Scope = { viewer, cityId: city.id, position, filters: query };
  if (!position && samplePrices.length === 0) {
    scope = applyCityArea(scope, await resolveCityArea(city.id));
  }
  const areaPrices =
    scope.cityId === city.id
      ? samplePrices
      : (await getCityOverview(scope.cityId, null)).samplePrices;
  const [meals, favourites] = await Promise.all([
    listCheapestMeals(scope),
    listTopVotedRestaurants(scope),
  ]);
  return {
    city,
    meals,
    favourites,
    unpriced: meals.nextCursor ? null : await listUnpricedRestaurants(scope),
    priceSteps: choosePriceSteps(areaPrices, city.currencyDigits),
    cityHasPrices: samplePrices.length > 0,
  };
}
