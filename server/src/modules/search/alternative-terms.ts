import { listTypoCorrections } from '../../domain/edit-distance.js';
import {
  createSearchTerm,
  removePluralEnding,
  type SearchTerm,
} from '../../domain/search-terms.js';
import { countUses, MAX_USE_COUNT, type UseCounts } from './word-queries.js';

/** A term that the city's names use is corrected only to a word that is this many times as common. */
const CORRECTION_FACTOR = 5;
const MAX_CORRECTION_COUNT = 5;
const MIN_PART_LENGTH = 2;
/** A longer query of known words that never occur together has no one word to blame. */
const MAX_TERM_COUNT_TO_SHORTEN = 4;

interface Corrections {
  term: SearchTerm;
  isTermUsed: boolean;
  /** Most common first. */
  words: string[];
}

function countTermUses(term: SearchTerm, counts: UseCounts): number {
  return counts.prefixes.get(removePluralEnding(term.text)) ?? 0;
}

/** `term`, extended to match the first `wordCount` corrections too. They rank below a spelling that the city uses. */
function addCorrections(
  { term, isTermUsed, words }: Corrections,
  wordCount: number,
): SearchTerm {
  const terms = [term, ...words.slice(0, wordCount).map(createSearchTerm)];
  const bestTerms = isTermUsed ? [term] : terms;
  return {
    text: words[0] ?? term.text,
    wholeWords: bestTerms.flatMap(({ wholeWords }) => wholeWords),
    prefixes: terms.flatMap(({ prefixes }) => prefixes),
    endings: bestTerms.flatMap(({ endings }) => endings),
  };
}

/** `candidates` are those of each term. Restaurants are not counted if every term is common, or has a correction that is common in dishes. */
async function countCandidateUses(
  cityId: string,
  terms: SearchTerm[],
  candidates: string[][],
): Promise<UseCounts> {
  const prefixes = terms.flatMap(term => term.prefixes);
  const counts = await countUses(cityId, candidates.flat(), prefixes, {
    skipsRestaurants: true,
  });
  const isCommon = (useCount = 0) => useCount >= MAX_USE_COUNT;
  const isConclusive = terms.every(
    (term, index) =>
      isCommon(countTermUses(term, counts)) ||
      candidates[index]?.some(word => isCommon(counts.words.get(word))),
  );
  return isConclusive ? counts : countUses(cityId, candidates.flat(), prefixes);
}

/** For each term, the words of the city that are one typo from `getSpelling(term)`. */
async function findCorrections(
  cityId: string,
  terms: SearchTerm[],
  getSpelling: (term: SearchTerm) => string,
): Promise<Corrections[]> {
  const candidates = terms.map(term =>
    listTypoCorrections(getSpelling(term)).filter(word => !word.includes(' ')),
  );
  if (candidates.every(words => words.length === 0)) {
    return [];
  }
  const counts = await countCandidateUses(cityId, terms, candidates);
  const countWordUses = (word: string) => counts.words.get(word) ?? 0;
  return terms.map((term, index) => {
    const termUseCount = countTermUses(term, counts);
    const words = (candidates[index] ?? [])
      .filter(word => countWordUses(word) > CORRECTION_FACTOR * termUseCount)
      // A word that is in use and differs in its first letter is rarely a typo: "chai" is not "thai".
      .filter(word => termUseCount === 0 || word[0] === term.text[0])
      .sort((first, second) => countWordUses(second) - countWordUses(first));
    return { term, isTermUsed: termUseCount > 0, words };
  });
}

function toggleNumber({ text }: SearchTerm): string {
  const singular = removePluralEnding(text);
  return singular === text ? `${text}s` : singular;
}

/** Yields `terms` with their typos corrected, likeliest first. Each reading also matches all that `terms` match. */
export async function* generateCorrectedTerms(
  cityId: string,
  terms: SearchTerm[],
): AsyncGenerator<SearchTerm[]> {
  for (const getSpelling of [(term: SearchTerm) => term.text, toggleNumber]) {
    const corrections = await findCorrections(cityId, terms, getSpelling);
    const correctTerms = (wordCount: number) =>
      corrections.map(entry => addCorrections(entry, wordCount));
    if (corrections.some(({ words }) => words.length > 0)) {
      yield correctTerms(1);
    }
    // A rarer correction can be the one that occurs with the other terms.
    if (corrections.some(({ words }) => words.length > 1)) {
      yield correctTerms(MAX_CORRECTION_COUNT);
    }
  }
}

/** Every way to cut `text` in two, with the longest head first. */
function listSplits(text: string): [head: string, tail: string][] {
  const letters = [...text];
  return letters
    .map((_, index) => letters.length - index)
    .filter(
      headLength =>
        Math.min(headLength, letters.length - headLength) >= MIN_PART_LENGTH,
    )
    .map(headLength => [
      letters.slice(0, headLength).join(''),
      letters.slice(headLength).join(''),
    ]);
}

/** Yields `terms` with a space removed, as in "hammer heads", or added, as in "padthai". */
export async function* generateRespacedTerms(
  cityId: string,
  terms: SearchTerm[],
): AsyncGenerator<SearchTerm[]> {
  const joins = terms
    .slice(1)
    .map((term, index) => `${terms[index]?.text}${term.text}`);
  const splits = terms.map(term => listSplits(term.text));
  const counts = await countUses(
    cityId,
    splits.flat().map(([head]) => head),
    [...joins, ...splits.flat().map(([, tail]) => tail)].map(
      removePluralEnding,
    ),
  );
  const startsWord = (text: string) =>
    counts.prefixes.has(removePluralEnding(text));
  for (const [index, joined] of joins.entries()) {
    if (joined.length > MIN_PART_LENGTH && startsWord(joined)) {
      yield terms.toSpliced(index, 2, createSearchTerm(joined));
    }
  }
  for (const [index, termSplits] of splits.entries()) {
    const split = termSplits.find(
      ([head, tail]) => counts.words.has(head) && startsWord(tail),
    );
    if (split) {
      yield terms.toSpliced(index, 1, ...split.map(createSearchTerm));
    }
  }
}

/**
 * Yields `terms` without the words that the city does not use, or else without each word in turn. The first goes first,
 * since the last usually names the food.
 */
export async function* generateShortenedTerms(
  cityId: string,
  terms: SearchTerm[],
): AsyncGenerator<SearchTerm[]> {
  if (terms.length === 1) {
    return;
  }
  const counts = await countUses(
    cityId,
    terms.flatMap(term => term.wholeWords),
    terms.flatMap(term => term.prefixes),
  );
  const knownTerms = terms.filter(
    term =>
      countTermUses(term, counts) > 0 ||
      term.wholeWords.some(word => counts.words.has(word)),
  );
  const readings = [
    ...(knownTerms.length < terms.length ? [knownTerms] : []),
    ...(knownTerms.length <= MAX_TERM_COUNT_TO_SHORTEN
      ? knownTerms.map((_, index) => knownTerms.toSpliced(index, 1))
      : []),
  ];
  // A letter or two would match almost anything.
  yield* readings.filter(reading =>
    reading.some(term => term.text.length > MIN_PART_LENGTH),
  );
}
