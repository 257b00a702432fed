import sql, { raw, type Sql } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import type { Viewer } from '../auth/sessions.js';
import { listWholeWords, removePluralEnding, toLikePattern } from './terms.js';

/** A prefix that starts more of a city's words than this searches the first ones, in alphabetical order. */
const MAX_WORD_COUNT = 32;
const MIN_CORRECTABLE_LENGTH = 4;
/** Counting a word's uses stops here: it only has to tell common from rare. */
const MAX_USE_COUNT = 50;
/** A term that the city's names use is corrected only to a word that is this many times as common. */
const CORRECTION_FACTOR = 5;

export interface SearchScope {
  viewer: Viewer | null;
  cityId: string;
  /** At least one. */
  terms: string[];
}

function startsWith(column: Sql, prefix: Sql): Sql {
  // LIKE with a bound pattern cannot use an index in a prepared plan; a range can.
  return sql`${column} >= ${prefix} AND ${column} < ${prefix} || chr(1114111)`;
}

/**
 * Selects `target_id, is_partial, rank` of the best `limit` documents of `kind` that the viewer may see.
 * It reads at most `limit` index entries for each word that the longest term starts, and merges them.
 */
export function selectMatches(
  { viewer, cityId, terms }: SearchScope,
  kind: 'restaurant' | 'dish' | 'list',
  limit: number,
): Sql {
  const [longestTerm = '', ...otherTerms] = terms.toSorted(
    (a, b) => b.length - a.length,
  );
  const isInScope = sql`city_id = ${cityId} AND kind = ${kind}`;
  return sql`
    SELECT target_id, bool_and(words.word <> ALL (${listWholeWords(longestTerm)}::text[])) AS is_partial, rank
    FROM (
      SELECT DISTINCT word FROM search_words
      WHERE ${isInScope} AND ${startsWith(sql`word`, sql`${longestTerm}::text`)}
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

function countUses(cityId: string, wordCondition: Sql): Sql {
  return sql`(SELECT count(*) FROM (
    SELECT FROM search_entries
    WHERE city_id = ${cityId} AND kind IN ('restaurant', 'dish', 'list') AND ${wordCondition}
    LIMIT ${raw(String(MAX_USE_COUNT))}
  ) uses)`;
}

/** Replaces each rare or unknown term with the city's most common word that is one typo away, if there is one. */
export async function correctTypos({
  cityId,
  terms,
}: SearchScope): Promise<string[]> {
  const rows = await selectRows<{ term: string }>(sql`
    SELECT coalesce((
      SELECT candidate FROM (
        SELECT DISTINCT word AS candidate FROM search_words
        WHERE length(term) >= ${MIN_CORRECTABLE_LENGTH} AND city_id = ${cityId}
          AND list_typo_variants(word) && (list_typo_variants(term) || list_typo_variants(term || 's'))
      ) candidates, LATERAL ${countUses(cityId, sql`word = candidate`)} candidate_uses
      WHERE candidate_uses.count > ${CORRECTION_FACTOR} * ${countUses(cityId, startsWith(sql`word`, sql`term`))}
      ORDER BY candidate_uses.count DESC, candidate LIMIT 1
    ), term) AS term
    FROM unnest((SELECT ${terms}::text[])) WITH ORDINALITY AS terms (term, position)
    ORDER BY position`);
  return rows.map(row => removePluralEnding(row.term));
}
