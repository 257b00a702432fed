import sql, { type Sql } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import type { CityResponse } from './city-response.js';
import { CITY_JSON } from './queries.js';

/** A name typed in full outranks cities up to this many times larger whose names only start with it. */
const FULL_NAME_MULTIPLIER = 20;

/** `matches` selects `city_id` and `weight`, with any number of rows per city. */
export async function rankCities(
  matches: Sql,
  offset: number,
): Promise<CityResponse[]> {
  const rows = await selectRows<{ city: CityResponse }>(
    sql`SELECT (SELECT ${CITY_JSON} FROM cities WHERE id = city_id COLLATE "default") AS city
      FROM (
        SELECT city_id, max(weight) AS weight FROM (${matches}) matches
        GROUP BY city_id ORDER BY weight DESC, city_id LIMIT ${PAGE_SIZE + 1} OFFSET ${offset}
      ) ranked
      ORDER BY weight DESC, city_id`,
  );
  return rows.map(row => row.city);
}

export function buildPrefixQuery(prefixes: string[]): Sql {
  return sql`SELECT city_id, weight * CASE WHEN search_text = prefix THEN ${FULL_NAME_MULTIPLIER}::bigint ELSE 1 END AS weight
    FROM unnest(${prefixes}::text[]) prefix
    JOIN city_names ON search_text >= prefix AND search_text < prefix || U&'\\+10FFFF'`;
}

/** Tries each split of `words` into a whole name and the starts of words of its region or country. */
export function buildNameAndAreaQuery(words: string[]): Sql {
  const names = words
    .slice(1)
    .map((_, index) => words.slice(0, index + 1).join(' '));
  return sql`SELECT city_id, weight FROM city_names JOIN cities ON cities.id = city_id COLLATE "default"
    WHERE search_text = ANY(${names}::text[]) AND NOT EXISTS (
      SELECT FROM string_to_table(substr(${words.join(' ')}, length(search_text) + 2), ' ') word
      WHERE strpos(' ' || area_search_text, ' ' || word) = 0)`;
}

// The recursion steps from one city to the next in the index, so the cost does not grow with the number of restaurants.
export const CITIES_WITH_RESTAURANTS = sql`WITH RECURSIVE listed (city_id) AS (
    SELECT min(city_id) FROM restaurants WHERE status = 'active'
    UNION ALL
    SELECT (SELECT min(city_id) FROM restaurants WHERE status = 'active' AND city_id > listed.city_id)
    FROM listed WHERE listed.city_id IS NOT NULL
  )
  SELECT city_id, population AS weight FROM listed JOIN cities ON cities.id = city_id`;
