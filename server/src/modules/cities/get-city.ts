import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { createNotFoundError } from '../../http/api-error.js';
import { CITY_JSON, type CityResponse } from './city-response.js';

export async function findCity(
  cityId: string,
): Promise<CityResponse | undefined> {
  const [row] = await selectRows<{ city: CityResponse }>(
    sql`SELECT ${CITY_JSON} AS city FROM cities WHERE id = ${cityId}`,
  );
  return row?.city;
}

export async function getCity(cityId: string): Promise<CityResponse> {
  const city = await findCity(cityId);
  if (!city) {
    throw createNotFoundError('city', cityId);
  }
  return city;
}
