import sql, { raw, type Sql } from 'sql-template-tag';
import { hideTextFromPlanner } from '../../database/planner-workarounds.js';
import type { Viewer } from '../../http/authentication.js';
import { listWholeWords, toLikePattern } from './terms.js';

/** A prefix that starts more of a city's words than this searches the first ones, in alphabetical order. */
const MAX_WORD_COUNT = 32;

export interface SearchScope {
  viewer: Viewer | null;
  cityId: string;
  /** At least one. */
  terms: string[];
}

export function buildPrefixCondition(column: Sql, prefix: Sql): Sql {
  // LIKE with a bound pattern cannot use an index in a prepared plan; a range can.
  return sql`${column} >= ${prefix} AND ${column} < ${prefix} || chr(1114111)`;
}

/**
 * Selects `target_id, is_partial, rank` of the best `limit` documents of `kind` that the viewer may see.
 * It reads at most `limit` index entries for each word that the longest term starts, and merges them.
 */
export function buildMatchesQuery(
  { viewer, cityId, terms }: SearchScope,
  kind: 'restaurant' | 'dish' | 'list',
  limit: number,
): Sql {
  const [longestTerm = '', ...otherTerms] = terms.toSorted(
    (a, b) => b.length - a.length,
  );
  const isInScope = sql`city_id = ${hideTextFromPlanner(cityId)} AND kind = ${hideTextFromPlanner(kind)}`;
  return sql`
    SELECT target_id, bool_and(words.word <> ALL (${listWholeWords(longestTerm)}::text[])) AS is_partial, rank
    FROM (
      SELECT DISTINCT word FROM search_words
      WHERE ${isInScope} AND ${buildPrefixCondition(sql`word`, hideTextFromPlanner(longestTerm))}
      ORDER BY word LIMIT ${raw(String(MAX_WORD_COUNT))}
    ) words, LATERAL (
      SELECT target_id, rank FROM search_entries
      WHERE ${isInScope} AND word = words.word
        AND ' ' || search_text LIKE ALL (${otherTerms.map(toLikePattern)}::text[])
        AND (pending_author_id IS NULL OR pending_author_id = ${viewer?.id ?? null}::uuid)
        AND (contributor_id = ANY (${viewer?.blockedUserIds ?? []}::uuid[])) IS NOT TRUE
      ORDER BY rank, target_id LIMIT ${raw(String(limit))}
    ) entries
    GROUP BY rank, target_id
    ORDER BY is_partial, rank, target_id LIMIT ${raw(String(limit))}`;
}
