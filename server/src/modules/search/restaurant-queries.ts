import sql, { type Sql } from 'sql-template-tag';
import {
  hideArrayLength,
  hideRowCount,
  preventFlattening,
} from '../../database/planner-workarounds.js';
import { normalizeSearchText } from '../../domain/search-text.js';
import type { SearchTerm } from '../../domain/search-terms.js';
import { buildRestaurantVisibilityCondition } from '../visibility/queries.js';
import type { RowRange, SearchScope } from './scope.js';
import {
  buildCityCondition,
  buildCompoundCondition,
  IS_LONG_ENOUGH_FOR_COMPOUND,
  LAST_CHARACTER,
} from './word-queries.js';

/** Without a position, prices and votes order the matches within blocks of this many, which bounds the rows joined. */
const BLOCK_SIZE = 100;

/** A query of one or two Latin letters starts a large share of all words, so it reads only the first entries. */
const SHORT_QUERY_ENTRY_COUNT = 200;

function getMaxEntryCount(terms: SearchTerm[]): number | null {
  const isShort = /^[a-z]{1,2}$/.test(terms.map(term => term.text).join(' '));
  return isShort ? SHORT_QUERY_ENTRY_COUNT : null;
}

/** A table `lookups (term_bit, text)`. Each term has one bit, so that `bit_or` records which terms a restaurant matches. */
function buildLookups(
  terms: SearchTerm[],
  listTexts: (term: SearchTerm) => string[],
): Sql {
  const bits = terms.flatMap((term, index) =>
    listTexts(term).map(() => 2 ** index),
  );
  return sql`unnest(${hideArrayLength(bits, 'int')}, ${hideArrayLength(terms.flatMap(listTexts))})
    AS lookups (term_bit, text)`;
}

/** The whole words that the scan of `term`'s prefixes does not read. */
function listSynonyms({ wholeWords, prefixes }: SearchTerm): string[] {
  return wholeWords.filter(
    word => !prefixes.some(prefix => word.startsWith(prefix)),
  );
}

/** The entries that match a term, with `term_bit` and `is_whole_word`: up to `maxEntryCount` a lookup, or all for null. */
function buildEntriesQuery(
  { cityId, terms }: SearchScope,
  maxEntryCount: number | null,
): Sql {
  const buildEntries = (condition: Sql) =>
    sql`LATERAL (
      SELECT restaurant_id, lat, lng, field, word FROM search_restaurant_entries
      WHERE ${buildCityCondition(cityId)} AND ${condition} LIMIT ${hideRowCount(maxEntryCount)}) entries`;
  return sql`
    SELECT term_bit, true AS is_whole_word, entries.*
    FROM ${buildLookups(terms, listSynonyms)}, ${buildEntries(sql`word = text`)}
    UNION ALL
    SELECT term_bit, word = ANY (${hideArrayLength(terms.flatMap(term => term.wholeWords))}), entries.*
    FROM ${buildLookups(terms, term => term.prefixes)}, ${buildEntries(sql`word >= text AND word < text || ${LAST_CHARACTER}
      ORDER BY word, restaurant_id`)}
    UNION ALL
    SELECT term_bit, true, entries.*
    FROM ${buildLookups(terms, term => term.endings)}, ${buildEntries(sql`${IS_LONG_ENOUGH_FOR_COMPOUND}
      AND reverse(word) > reverse(text) AND reverse(word) < reverse(text) || ${LAST_CHARACTER}
      AND ${buildCompoundCondition(sql`word`, sql`text`)}`)}`;
}

/** Orders as the distance does, within a city. Null without a position. */
function buildSquaredDistance({ position }: SearchScope): Sql {
  const { lat = null, lng = null } = position ?? {};
  const lngScale = lat === null ? null : Math.cos((lat * Math.PI) / 180);
  const latOffset = sql`(lat - ${lat}::float8)`;
  const lngOffset = sql`((lng - ${lng}::float8) * ${lngScale}::float8)`;
  return sql`${latOffset} * ${latOffset} + ${lngOffset} * ${lngOffset}`;
}

/** The restaurants that match every term, with the columns that order them. */
function buildMatchesQuery(scope: SearchScope, isByNameOnly: boolean): Sql {
  const allTermBits = sql`${2 ** scope.terms.length - 1}::int`;
  const buildAllTermsMatch = (condition: Sql) =>
    sql`bit_or(CASE WHEN ${condition} THEN term_bit ELSE 0 END) = ${allTermBits}`;
  const matchesName = buildAllTermsMatch(sql`field = 'name'`);
  // A dish's name usually has a word that no restaurant has, which saves reading the other words' entries.
  const areAllTermsUsed =
    scope.terms.length > 1
      ? sql`(SELECT bit_or(term_bit) FROM (${buildEntriesQuery(scope, 1)}) first_entries) = ${allTermBits}`
      : sql`true`;
  return sql`
    SELECT restaurant_id,
      restaurant_id = ANY (ARRAY(
        SELECT id FROM restaurants
        WHERE city_id = ${scope.cityId} AND search_text = ${normalizeSearchText(scope.query)}
      )) AS is_exact_name,
      ${buildAllTermsMatch(sql`field <> 'street'`)} AS matches_name_or_cuisine,
      ${buildAllTermsMatch(sql`is_whole_word`)} AS matches_whole_words,
      ${matchesName} AS matches_name,
      min(${buildSquaredDistance(scope)}) AS squared_distance
    FROM (${buildEntriesQuery(scope, getMaxEntryCount(scope.terms))}) entries
    WHERE ${areAllTermsUsed}
    GROUP BY restaurant_id
    HAVING ${isByNameOnly ? matchesName : sql`bit_or(term_bit) = ${allTermBits}`}`;
}

/**
 * Selects `columns` of `restaurants` and `restaurant_summaries AS summaries` for the matches that the viewer may see.
 * The exact name comes first, a match by street last, and whole words before prefixes. Equal matches are nearest first
 * or, without a position, those with prices first.
 */
export function buildRestaurantsQuery(
  scope: SearchScope,
  { offset, limit }: RowRange,
  { columns, isByNameOnly = false }: { columns: Sql; isByNameOnly?: boolean },
): Sql {
  const blockSize = scope.position ? 1 : BLOCK_SIZE;
  const relevance = sql`is_exact_name DESC, matches_name_or_cuisine DESC, matches_whole_words DESC, squared_distance`;
  const order = sql`${relevance}, matches_name DESC, restaurant_id`;
  return sql`
    SELECT ${columns}
    FROM (
      SELECT *, row_number() OVER (
        ORDER BY match_index / ${blockSize}::int, ${relevance}, meal_count = 0, matches_name DESC, net_votes DESC,
          search_text, restaurant_id
      ) AS result_index
      FROM (
        SELECT *, row_number() OVER (ROWS UNBOUNDED PRECEDING) - 1 AS match_index
        FROM (${buildMatchesQuery(scope, isByNameOnly)} ORDER BY ${order}) matches,
          LATERAL (${preventFlattening(sql`
            SELECT search_text, meal_count, net_votes
            FROM restaurants JOIN restaurant_summaries summaries ON summaries.restaurant_id = restaurants.id
            WHERE id = matches.restaurant_id AND ${buildRestaurantVisibilityCondition(scope.viewer?.id ?? null)}`)}) details
        LIMIT ${hideRowCount(Math.ceil((offset + limit) / blockSize) * blockSize)}
      ) blocks
      ORDER BY result_index LIMIT ${hideRowCount(limit)} OFFSET ${hideRowCount(offset)}
    ) page
    JOIN restaurants ON restaurants.id = page.restaurant_id
    JOIN restaurant_summaries summaries ON summaries.restaurant_id = page.restaurant_id
    ORDER BY result_index`;
}
