import type { Transaction } from 'sequelize';
import { createFieldError } from '../../http/api-error.js';
import type { CityResponse } from '../cities/city-response.js';
import { findRestaurantCity } from '../cities/position-queries.js';
import type { Position } from '../geo/position.js';

/**
 * The city of a restaurant at `position` that was entered under `chosenCity`. Its prices were typed in the currency of
 * `chosenCity`, so a city with another currency is rejected.
 */
export async function resolveRestaurantCity(
  position: Position,
  chosenCity: CityResponse,
  transaction?: Transaction,
): Promise<CityResponse> {
  const city = await findRestaurantCity(position, chosenCity, transaction);
  if (city?.currency !== chosenCity.currency) {
    throw createFieldError(
      'position_outside_city',
      'lat',
      `the position is outside city "${chosenCity.id}", in a city that does not use ${chosenCity.currency}`,
    );
  }
  return city;
}
