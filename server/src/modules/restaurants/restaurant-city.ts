import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { createFieldError } from '../../http/api-error.js';
import { CITY_JSON, type CityResponse } from '../cities/city-response.js';
import { buildCityIdAt } from '../geo/city-at-position.js';
import { buildPoint, type Position } from '../geo/position.js';

const MAX_DISTANCE_METERS = 25_000;

/**
 * The city of a restaurant at `position` that was entered under `chosenCity`: that of the nearest listed restaurant within
 * 25 km, so never a suburb of a city with restaurants there; else `chosenCity` within 25 km; else the nearest city.
 * Its prices were typed in the currency of `chosenCity`, so a city with another currency is rejected.
 */
export async function resolveRestaurantCity(
  position: Position,
  chosenCity: CityResponse,
  transaction?: Transaction,
): Promise<CityResponse> {
  const point = buildPoint(position);
  const [row] = await selectRows<{ city: CityResponse }>(
    sql`SELECT ${CITY_JSON} AS city FROM cities WHERE currency = ${chosenCity.currency} AND id = COALESCE(
      (SELECT city_id COLLATE "default" FROM restaurant_summaries
        WHERE is_listed AND currency = ${chosenCity.currency}
          AND position <@ cube_enlarge(${point}, ${MAX_DISTANCE_METERS}, 3) AND position <-> ${point} <= ${MAX_DISTANCE_METERS}
        ORDER BY position <-> ${point} LIMIT 1),
      (SELECT id FROM cities WHERE id = ${chosenCity.id} AND to_cartesian(lat, lng) <-> ${point} <= ${MAX_DISTANCE_METERS}),
      ${buildCityIdAt(position)})`,
    transaction,
  );
  if (!row) {
    throw createFieldError(
      'position_outside_city',
      'lat',
      `the position is far from city "${chosenCity.id}", in a city that does not use ${chosenCity.currency}`,
    );
  }
  return row.city;
}
