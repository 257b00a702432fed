import type { Transaction } from 'sequelize';
import sql, { raw, type Sql } from 'sql-template-tag';
import { executeStatement, selectRows } from '../../database/query.js';
import type { CityRecord } from './city-dataset.js';
import { getAreaSearchText, getNameWeights } from './city-names.js';
import { getCountry } from './countries.js';

const UPDATED_COLUMNS = [
  'name',
  'region',
  'country_code',
  'country_name',
  'area_search_text',
  'time_zone',
  'population',
  'lat',
  'lng',
  'parent_id',
  'is_retired',
  'currency',
  'currency_digits',
  'max_price',
];

export async function findLoadedChecksum(): Promise<string | undefined> {
  const [row] = await selectRows<{ checksum: string }>(
    sql`SELECT checksum FROM city_extract`,
  );
  return row?.checksum;
}

export async function saveLoadedChecksum(checksum: string): Promise<void> {
  await executeStatement(
    sql`WITH deleted AS (DELETE FROM city_extract WHERE checksum <> ${checksum})
      INSERT INTO city_extract VALUES (${checksum}) ON CONFLICT DO NOTHING`,
  );
}

/**
 * Writes the extract's columns only, and retires the cities that it lacks. A city that has restaurants keeps its currency,
 * since their prices are in it.
 */
export async function upsertCities(
  records: CityRecord[],
  transaction: Transaction,
): Promise<void> {
  const cities = records.map(record => {
    const country = getCountry(record.countryCode);
    return {
      ...record,
      ...country,
      otherNames: undefined,
      districts: undefined,
      areaSearchText: getAreaSearchText(record, country.countryName),
    };
  });
  await executeStatement(
    sql`INSERT INTO cities AS stored (
          id, name, region, country_code, country_name, area_search_text, time_zone, population, lat, lng, parent_id,
          currency, currency_digits, max_price)
        SELECT city.id, city.name, city.region, "countryCode", "countryName", "areaSearchText", "timeZone", city.population,
          city.lat, city.lng, "parentId", COALESCE(kept.currency, city.currency),
          COALESCE(kept.currency_digits, "currencyDigits"), COALESCE(kept.max_price, "maxPrice")
        FROM json_to_recordset(${JSON.stringify(cities)}) AS city (
          id text, name text, region text, "countryCode" text, "countryName" text, "areaSearchText" text, "timeZone" text,
          population integer, lat float8, lng float8, "parentId" text, currency text, "currencyDigits" smallint, "maxPrice" numeric)
        LEFT JOIN (SELECT * FROM cities WHERE id IN (SELECT city_id FROM restaurants)) kept
          ON kept.id = city.id AND kept.currency <> city.currency
        ON CONFLICT (id) DO UPDATE SET (${buildColumnList('')}) = (${buildColumnList('EXCLUDED.')})
        WHERE (${buildColumnList('stored.')}) IS DISTINCT FROM (${buildColumnList('EXCLUDED.')})`,
    transaction,
  );
  await executeStatement(
    sql`UPDATE cities SET is_retired = true WHERE NOT is_retired
      AND NOT EXISTS (SELECT FROM unnest(${records.map(record => record.id)}::text[]) AS listed (id) WHERE listed.id = cities.id)`,
    transaction,
  );
}

function buildColumnList(prefix: string): Sql {
  return raw(UPDATED_COLUMNS.map(column => prefix + column).join(', '));
}

/** A retired city can still be found while it has restaurants. */
export async function replaceCityNames(
  records: CityRecord[],
  transaction: Transaction,
): Promise<void> {
  const names = records.flatMap(record =>
    [...getNameWeights(record)].map(([text, weight]) => ({
      text,
      id: record.id,
      weight,
    })),
  );
  await executeStatement(
    sql`DELETE FROM city_names WHERE city_id COLLATE "default" NOT IN (
      SELECT id FROM cities WHERE is_retired AND id IN (SELECT city_id FROM restaurants))`,
    transaction,
  );
  await executeStatement(
    sql`INSERT INTO city_names (search_text, city_id, weight)
        SELECT * FROM json_to_recordset(${JSON.stringify(names)}) AS name (text text, id text, weight integer)`,
    transaction,
  );
}

export async function replaceCityDistricts(
  records: CityRecord[],
  transaction: Transaction,
): Promise<void> {
  const districts = records.flatMap(({ id, districts = [] }) =>
    districts.map(([lat, lng]) => ({ id, lat, lng })),
  );
  await executeStatement(sql`DELETE FROM city_districts`, transaction);
  await executeStatement(
    sql`INSERT INTO city_districts (city_id, position)
      SELECT id, to_cartesian(lat, lng) FROM json_to_recordset(${JSON.stringify(districts)}) AS district (id text, lat float8, lng float8)`,
    transaction,
  );
}

/** Searches need the statistics and index-only scans at once, before autovacuum would run. */
export async function vacuumCityTables(): Promise<void> {
  await executeStatement(
    sql`VACUUM ANALYZE cities, city_names, city_districts`,
  );
}

/** The restaurants whose summary still has an earlier time zone of their city. */
export async function listRestaurantIdsWithOldTimeZone(): Promise<string[]> {
  const rows = await selectRows<{ id: string }>(
    sql`SELECT restaurant_id AS id FROM restaurant_summaries summaries JOIN cities ON cities.id = city_id COLLATE "default"
      WHERE summaries.time_zone <> cities.time_zone COLLATE "C"`,
  );
  return rows.map(row => row.id);
}
