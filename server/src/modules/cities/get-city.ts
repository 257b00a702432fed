import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { createNotFoundError } from '../../http/api-error.js';
import { CITY_JSON, type CityResponse } from './city-response.js';

export async function findCity(
  cityId: string,
  transaction?: Transaction,
): Promise<CityResponse | undefined> {
  const [row] = await selectRows<{ city: CityResponse }>(
    sql`SELECT ${CITY_JSON} AS city FROM cities WHERE id = ${cityId}`,
    transaction,
  );
  return row?.city;
}

export async function getCity(
  cityId: string,
  transaction?: Transaction,
): Promise<CityResponse> {
  const city = await findCity(cityId, transaction);
  if (!city) {
    throw createNotFoundError('city', cityId);
  }
  return city;
}
