import { createFieldError, createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import { resolveCityArea } from '../cities/city-area.js';
import { buildCityIdAt } from '../cities/position-queries.js';
import { readPosition, type Position } from '../geo/position.js';
import { choosePriceSteps } from './price-steps.js';
import { findCityOverview, type CityOverview } from './queries.js';
import { listCheapestMeals, listTopVotedRestaurants } from './rankings.js';
import type { Nearby, NearbyQuery } from './schemas.js';
import { applyCityArea, type Scope } from './scope.js';
import { listUnpricedRestaurants } from './unpriced.js';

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

  const overview = await findCityOverview(selectedId);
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
