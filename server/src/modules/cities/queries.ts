import type { Transaction } from 'sequelize';
import sql from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import type { CityResponse } from './city-response.js';

/** For a query that joins `cities`. Null while neither the city nor its currency has enough priced restaurants. */
export const REFERENCE_PRICE = sql`COALESCE(
  (SELECT price FROM city_reference_prices WHERE city_id = cities.id),
  (SELECT price FROM currency_reference_prices reference WHERE reference.currency = cities.currency))`;

/** A `CityResponse` as one JSON value, for a query that joins `cities`. */
export const CITY_JSON = sql`json_build_object(
  'id', cities.id, 'name', cities.name, 'region', cities.region, 'countryCode', cities.country_code,
  'countryName', cities.country_name, 'currency', cities.currency, 'currencyDigits', cities.currency_digits,
  'maxPrice', cities.max_price::text, 'referencePrice', ${REFERENCE_PRICE}::text,
  'timeZone', cities.time_zone, 'lat', cities.lat, 'lng', cities.lng)`;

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
