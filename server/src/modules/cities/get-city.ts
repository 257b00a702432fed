import type { Transaction } from 'sequelize';
import { createNotFoundError } from '../../http/api-error.js';
import type { CityResponse } from './city-response.js';
import { findCity } from './queries.js';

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
