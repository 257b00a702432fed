import sql, { join, raw, type Sql } from 'sql-template-tag';
import { buildLiteralLimit } from '../../database/planner-workarounds.js';
import { selectRows } from '../../database/query.js';
import {
  MIN_COMPOUND_HEAD_LENGTH,
  MIN_ENDING_LENGTH,
} from '../../domain/search-terms.js';

/** Counting a word's uses stops here: it only has to distinguish common from rare. */
export const MAX_USE_COUNT = 50;
const USE_LIMIT = buildLiteralLimit(MAX_USE_COUNT);
const DISH_ENTRIES = sql`search_dish_entries`;
const ENTRY_TABLES = [DISH_ENTRIES, sql`search_restaurant_entries`];

/** Sorts after every letter, so `prefix || LAST_CHARACTER` ends the range of the words that start with `prefix`. */
export const LAST_CHARACTER = sql`chr(1114111)`;

/** The condition of the partial indexes on `reverse(word)`. */
export const IS_LONG_ENOUGH_FOR_COMPOUND = raw(
  `length(word) >= ${MIN_COMPOUND_HEAD_LENGTH + MIN_ENDING_LENGTH}`,
);

export function buildCompoundCondition(word: Sql, ending: Sql): Sql {
  return sql`length(${word}) >= length(${ending}) + ${raw(String(MIN_COMPOUND_HEAD_LENGTH))}`;
}

export function buildCityCondition(cityId: string): Sql {
  return sql`city_key = (SELECT search_key FROM cities WHERE id = ${cityId})`;
}

function buildWordUsesQuery(table: Sql, cityId: string): Sql {
  return sql`SELECT text FROM requested, unnest(words) AS text, LATERAL (
    SELECT FROM ${table} WHERE ${buildCityCondition(cityId)} AND word = text LIMIT ${USE_LIMIT}
  ) uses`;
}

function buildPrefixUsesQuery(table: Sql, cityId: string): Sql {
  return sql`SELECT text FROM requested, unnest(prefixes) AS text, LATERAL (
    SELECT FROM ${table} WHERE ${buildCityCondition(cityId)} AND word >= text AND word < text || ${LAST_CHARACTER}
    ORDER BY word LIMIT ${USE_LIMIT}
  ) uses`;
}

export interface UseCounts {
  /** By word, for those that are used. */
  words: Map<string, number>;
  /** By prefix, for those that start a word. */
  prefixes: Map<string, number>;
}

/**
 * How often the city's dishes, restaurants and lists use each of `words`, and a word that starts with each of `prefixes`.
 * With `skipsRestaurants`, `words` cost half as many lookups.
 */
export async function countUses(
  cityId: string,
  words: string[],
  prefixes: string[],
  { skipsRestaurants = false } = {},
): Promise<UseCounts> {
  const buildUses = (tables: Sql[], buildQuery: typeof buildWordUsesQuery) =>
    join(
      tables.map(table => buildQuery(table, cityId)),
      ' UNION ALL ',
    );
  const rows = await selectRows<{
    isPrefix: boolean;
    text: string;
    count: number;
  }>(sql`
    WITH requested AS MATERIALIZED (SELECT ${[...new Set(words)]}::text[] AS words, ${[...new Set(prefixes)]}::text[] AS prefixes),
    list_words AS (
      SELECT word FROM foodlists, string_to_table(search_text, ' ') AS word
      WHERE city_id = ${cityId} AND published_at IS NOT NULL
    )
    SELECT false AS "isPrefix", text, count(*)::int FROM (
      ${buildUses(skipsRestaurants ? [DISH_ENTRIES] : ENTRY_TABLES, buildWordUsesQuery)}
      UNION ALL SELECT word FROM list_words WHERE word IN (SELECT unnest(words) FROM requested)
    ) uses GROUP BY text
    UNION ALL
    SELECT true, text, count(*)::int FROM (
      ${buildUses(ENTRY_TABLES, buildPrefixUsesQuery)}
      UNION ALL SELECT word FROM list_words WHERE word IN (SELECT unnest(prefixes) FROM requested)
    ) uses GROUP BY text`);
  const counts: UseCounts = { words: new Map(), prefixes: new Map() };
  for (const { isPrefix, text, count } of rows) {
    counts[isPrefix ? 'prefixes' : 'words'].set(text, count);
  }
  return counts;
}
