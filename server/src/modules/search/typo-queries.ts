import sql, { raw, type Sql } from 'sql-template-tag';
import { selectRows } from '../../database/query.js';
import { removePluralEnding, toLikePattern } from './terms.js';
import {
  buildPrefixCondition,
  type SearchScope,
} from './word-index-queries.js';

const MIN_CORRECTABLE_LENGTH = 4;
const MIN_PART_LENGTH = 2;
/** Counting a word's uses stops here: it only has to distinguish common from rare. */
const MAX_USE_COUNT = 50;
/** A term that the city's names use is corrected only to a word that is this many times as common. */
const CORRECTION_FACTOR = 5;

/** Whether one insertion, deletion, substitution or swap of neighbors turns `first` into `second`. */
function isOneEditApart(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index += 1;
  }
  const [firstRest, secondRest] = [first.slice(index), second.slice(index)];
  return (
    firstRest.slice(1) === secondRest ||
    firstRest === secondRest.slice(1) ||
    firstRest.slice(1) === secondRest.slice(1) ||
    firstRest.charAt(1) + firstRest.charAt(0) + firstRest.slice(2) ===
      secondRest
  );
}

function buildUsesQuery(cityId: string, wordCondition: Sql): Sql {
  return sql`SELECT search_text FROM search_entries
    WHERE city_id = ${cityId} AND kind IN ('restaurant', 'dish', 'list') AND ${wordCondition}
    LIMIT ${raw(String(MAX_USE_COUNT))}`;
}

/** Words that resemble a rare or unknown term: first those that occur with the other terms, then the most common. */
function listCandidates({ cityId, terms }: SearchScope) {
  // Subqueries hide the arrays' lengths from the planner, so that it keeps one prepared plan.
  const patterns = sql`(SELECT ${terms.map(toLikePattern)}::text[])`;
  return selectRows<{ term: string; candidate: string }>(sql`
    SELECT term, candidate
    FROM unnest((SELECT ${terms}::text[]), ${patterns}) AS terms (term, pattern),
      LATERAL (SELECT count(*) FROM (${buildUsesQuery(cityId, buildPrefixCondition(sql`word`, sql`term`))}) uses) term_uses,
      LATERAL (
        SELECT DISTINCT word AS candidate FROM search_words
        WHERE city_id = ${cityId}
          AND list_typo_variants(word) && (list_typo_variants(term) || list_typo_variants(term || 's'))
      ) candidates,
      LATERAL (
        SELECT count(*), bool_or(' ' || search_text LIKE ALL (array_remove(${patterns}, pattern))) AS has_other_terms
        FROM (${buildUsesQuery(cityId, sql`word = candidate`)}) uses
      ) candidate_uses
    WHERE length(term) >= ${MIN_CORRECTABLE_LENGTH} AND candidate_uses.count > ${CORRECTION_FACTOR} * term_uses.count
    ORDER BY has_other_terms DESC, candidate_uses.count DESC, candidate`);
}

/** Returns `scope.terms`, with each likely typo replaced by a word of the city that is one edit away. */
async function correctTypos(scope: SearchScope): Promise<string[]> {
  const candidates = await listCandidates(scope);
  return scope.terms.map(term => {
    const correction = candidates.find(
      row =>
        row.term === term &&
        [term, `${term}s`].some(form => isOneEditApart(form, row.candidate)),
    );
    return correction ? removePluralEnding(correction.candidate) : term;
  });
}

/** Splits `term` into a word of the city and the start of another, as "padthai" into "pad" and "thai". */
async function splitTerm(
  cityId: string,
  term: string,
): Promise<string[] | null> {
  const [split] = await selectRows<{ terms: string[] }>(sql`
    SELECT ARRAY[head, tail] AS terms
    FROM (SELECT ${term}::text AS term) typed,
      generate_series(${MIN_PART_LENGTH}, length(term) - ${MIN_PART_LENGTH}) head_length,
      left(term, head_length) head, substr(term, head_length + 1) tail
    WHERE EXISTS (${buildUsesQuery(cityId, sql`word = head`)})
      AND EXISTS (${buildUsesQuery(cityId, buildPrefixCondition(sql`word`, sql`tail`))})
    ORDER BY head_length DESC LIMIT 1`);
  return split?.terms ?? null;
}

/** The terms with their typos corrected or, failing that, with a space added or their spaces removed. */
export async function findAlternativeTerms(
  scope: SearchScope,
): Promise<string[] | null> {
  const terms = await correctTypos(scope);
  if (terms.some((term, index) => term !== scope.terms[index])) {
    return terms;
  }
  const joinedTerm = terms.join('');
  if (terms.length === 1) {
    return splitTerm(scope.cityId, joinedTerm);
  }
  return terms.every(term => term.length > 1) ? [joinedTerm] : null;
}
