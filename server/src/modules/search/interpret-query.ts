import {
  parseSearchTerms,
  type SearchTerm,
} from '../../domain/search-terms.js';
import {
  generateCorrectedTerms,
  generateRespacedTerms,
  generateShortenedTerms,
} from './alternative-terms.js';
import type { SearchScope } from './scope.js';

interface SearchMethod<Rows> {
  findRows: (scope: SearchScope) => Promise<Rows>;
  countRows: (rows: Rows) => number;
  /** With fewer rows than this, the query may hold a typo, even one that some name shares. */
  minRowCount: number;
  canDropTerms: boolean;
}

export interface Interpretation<Rows> {
  scope: SearchScope;
  rows: Rows;
  /** The words that were searched for, if they are not those typed. */
  correctedQuery?: string;
}

/** The readings that replace a query with no results: `bestTerms` are its terms with their likeliest corrections. */
async function* generateRewrittenTerms(
  { cityId, terms }: SearchScope,
  bestTerms: SearchTerm[],
  canDropTerms: boolean,
): AsyncGenerator<SearchTerm[]> {
  yield* generateRespacedTerms(cityId, terms);
  if (canDropTerms) {
    yield* generateShortenedTerms(cityId, bestTerms);
  }
}

/**
 * Searches by the first reading of the query that has results: as typed, with typos corrected, with a space moved, or
 * with a word left out. Returns null if none has.
 */
export async function interpretQuery<Rows>(
  request: Omit<SearchScope, 'terms'>,
  { findRows, countRows, minRowCount, canDropTerms }: SearchMethod<Rows>,
): Promise<Interpretation<Rows> | null> {
  const scope = { ...request, terms: parseSearchTerms(request.query) };
  if (scope.terms.length === 0) {
    return null;
  }
  const typedRows = await findRows(scope);
  const typedRowCount = countRows(typedRows);
  if (typedRowCount >= minRowCount) {
    return { scope, rows: typedRows };
  }

  async function tryTerms(terms: SearchTerm[]) {
    const rows = await findRows({ ...scope, terms });
    const correctedQuery = terms.map(term => term.text).join(' ');
    return countRows(rows) > typedRowCount
      ? { scope: { ...scope, terms }, rows, correctedQuery }
      : null;
  }

  let bestTerms: SearchTerm[] | undefined;
  for await (const terms of generateCorrectedTerms(scope.cityId, scope.terms)) {
    bestTerms ??= terms;
    const interpretation = await tryTerms(terms);
    if (interpretation) {
      return interpretation;
    }
  }
  if (typedRowCount > 0) {
    return { scope, rows: typedRows };
  }
  for await (const terms of generateRewrittenTerms(
    scope,
    bestTerms ?? scope.terms,
    canDropTerms,
  )) {
    const interpretation = await tryTerms(terms);
    if (interpretation) {
      return interpretation;
    }
  }
  return null;
}
