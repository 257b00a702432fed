import assert from 'node:assert';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import {
  hideArrayLength,
  hideRowCount,
  preventFlattening,
} from '../../database/planner-workarounds.js';
import { getTermPattern, type SearchTerm } from '../../domain/search-terms.js';
import {
  buildMealVisibilityCondition,
  buildRestaurantVisibilityCondition,
} from '../visibility/queries.js';
import type { RowRange, SearchScope } from './scope.js';
import {
  buildCityCondition,
  buildCompoundCondition,
  IS_LONG_ENOUGH_FOR_COMPOUND,
  LAST_CHARACTER,
} from './word-queries.js';

/** A prefix that starts more of a city's words than this searches the first ones, in alphabetical order. */
const MAX_WORD_COUNT = 32;
/** Looking up more words than this in the index costs more than reading the dish's name. */
const MAX_PREFILTER_WORD_COUNT = raw('4');

/**
 * Selects `prefix, text` for the distinct values of the index expression `key` that start with one of `prefixes`. The
 * recursion steps from one value to the next, without reading the entries between.
 */
function buildExtensionsQuery(
  key: Sql,
  prefixes: string[],
  condition: Sql,
): Sql {
  return sql`
    WITH RECURSIVE found (prefix, text, step) AS (
      SELECT prefix, prefix COLLATE "C", 0 FROM unnest(${hideArrayLength(prefixes)}) AS prefix
      UNION ALL
      SELECT prefix, (
        SELECT ${key} FROM search_dish_entries
        WHERE ${condition} AND ${key} > text AND ${key} < prefix || ${LAST_CHARACTER} ORDER BY ${key} LIMIT 1
      ), step + 1
      FROM found WHERE text IS NOT NULL AND step < ${raw(String(MAX_WORD_COUNT))}
    )
    SELECT prefix, text FROM found WHERE text IS NOT NULL`;
}

/** Selects `text, is_whole_word` for the words of the city's dishes that match `term`. */
function buildWordsQuery(cityId: string, term: SearchTerm): Sql {
  const isInCity = buildCityCondition(cityId);
  const reversedEndings = term.endings.map(ending =>
    [...ending].reverse().join(''),
  );
  return sql`
    SELECT text, bool_or(is_whole_word) AS is_whole_word FROM (
      SELECT unnest(${hideArrayLength(term.wholeWords)}) AS text, true AS is_whole_word
      UNION ALL
      SELECT text, false FROM (${buildExtensionsQuery(sql`word`, term.prefixes, isInCity)}) completions
      UNION ALL
      SELECT reverse(text), true
      FROM (${buildExtensionsQuery(sql`reverse(word)`, reversedEndings, sql`${isInCity} AND ${IS_LONG_ENOUGH_FOR_COMPOUND}`)}) compounds
      WHERE ${buildCompoundCondition(sql`text`, sql`prefix`)}
    ) words GROUP BY text`;
}

/** An array of the words of the city's dishes that match `term`. */
function buildUsedWords(cityId: string, term: SearchTerm): Sql {
  return sql`ARRAY(
    SELECT text FROM (${buildWordsQuery(cityId, term)}) words,
      LATERAL (SELECT FROM search_dish_entries WHERE ${buildCityCondition(cityId)} AND word = text LIMIT 1) uses)`;
}

/** Rules out `candidates` that have none of `second_term`'s words, from the index alone, which is cheaper than reading their rows. */
const HAS_SECOND_TERM = sql`(cardinality((TABLE second_term)) > ${MAX_PREFILTER_WORD_COUNT} OR EXISTS (${preventFlattening(sql`
  SELECT FROM search_dish_entries
  WHERE word = ANY ((TABLE second_term)::text[]) AND (city_key, is_excluded, price, meal_id) =
    (candidates.city_key, candidates.is_excluded, candidates.price, candidates.meal_id)`)}))`;

/**
 * Selects `columns` of `meals`, `restaurants` and `restaurant_summaries AS summaries` for the dishes that match and that
 * the viewer may see: whole words before prefixes, meals that rank before the rest, then cheapest first. It reads the
 * entries of the longest term's words until each has filled the range, and tests the other terms on the dish's name.
 */
export function buildDishesQuery(
  { viewer, cityId, terms }: SearchScope,
  { offset, limit }: RowRange,
  columns: Sql,
): Sql {
  const [longestTerm, ...otherTerms] = terms.toSorted(
    (a, b) => b.text.length - a.text.length,
  );
  assert(longestTerm, 'terms must not be empty');
  const [secondTerm] = otherTerms;
  const order = sql`is_whole_word DESC, is_excluded, price, meal_id`;
  return sql`
    ${secondTerm ? sql`WITH second_term AS MATERIALIZED (SELECT ${buildUsedWords(cityId, secondTerm)} AS words)` : empty}
    SELECT ${columns}
    FROM (
      SELECT meal_id, bool_or(is_whole_word) AS is_whole_word, is_excluded, price
      FROM (${buildWordsQuery(cityId, longestTerm)}) words, LATERAL (
        SELECT meal_id, is_excluded, price FROM search_dish_entries candidates
        WHERE ${buildCityCondition(cityId)} AND word = words.text
          AND CASE WHEN ${secondTerm ? HAS_SECOND_TERM : sql`true`} THEN EXISTS (${preventFlattening(sql`
            SELECT FROM meals JOIN restaurants ON restaurants.id = meals.restaurant_id
            WHERE meals.id = meal_id AND meals.search_text ~ ALL (${hideArrayLength(otherTerms.map(getTermPattern))})
              AND ${buildMealVisibilityCondition(viewer)}
              AND restaurants.status <> 'removed' AND ${buildRestaurantVisibilityCondition(viewer?.id ?? null)}`)}) END
        ORDER BY is_excluded, price, meal_id LIMIT ${hideRowCount(offset + limit)}
      ) entries
      GROUP BY is_excluded, price, meal_id
      ORDER BY ${order} LIMIT ${hideRowCount(limit)} OFFSET ${hideRowCount(offset)}
    ) page
    JOIN meals ON meals.id = meal_id
    JOIN restaurants ON restaurants.id = meals.restaurant_id
    JOIN restaurant_summaries summaries ON summaries.restaurant_id = meals.restaurant_id
    ORDER BY ${order}`;
}
