import sql from 'sql-template-tag';
import { sequelize } from '../../database/connection.js';
import { executeStatement, selectRows } from '../../database/query.js';
import { readCityDataset, type CityRecord } from './city-dataset.js';
import { getAreaSearchText, getNameWeights } from './city-names.js';
import { getCountry } from './countries.js';

/** Loads the world's cities unless they are loaded already. */
export async function loadCities(): Promise<void> {
  const [loadedName] = await selectRows(sql`SELECT FROM city_names LIMIT 1`);
  if (!loadedName) {
    await insertCities(await readCityDataset());
  }
}

export async function insertCities(records: CityRecord[]): Promise<void> {
  const cities = records.map(record => {
    const country = getCountry(record.countryCode);
    return {
      ...record,
      ...country,
      otherNames: undefined,
      areaSearchText: getAreaSearchText(record, country.countryName),
    };
  });
  const names = records.flatMap(record =>
    [...getNameWeights(record)].map(([text, weight]) => ({
      text,
      id: record.id,
      weight,
    })),
  );

  // The names go last: they mark the load as complete, so an interrupted one is repeated.
  await executeStatement(
    sql`INSERT INTO cities (
          id, name, region, country_code, country_name, area_search_text, currency, currency_digits, max_price,
          time_zone, population, lat, lng)
        SELECT * FROM json_to_recordset(${JSON.stringify(cities)}) AS city (
          id text, name text, region text, "countryCode" text, "countryName" text, "areaSearchText" text, currency text,
          "currencyDigits" smallint, "maxPrice" numeric, "timeZone" text, population integer, lat float8, lng float8)
        ON CONFLICT DO NOTHING`,
  );
  await executeStatement(
    sql`INSERT INTO city_names (search_text, city_id, weight)
        SELECT * FROM json_to_recordset(${JSON.stringify(names)}) AS name (text text, id text, weight integer)
        ON CONFLICT DO NOTHING`,
  );
  // Searches need the statistics and index-only scans at once, before autovacuum would run.
  await sequelize.query('VACUUM ANALYZE cities, city_names');
}
