import { normalizeSearchText } from '../../domain/search-text.js';
import type { Category, Vocabulary } from './vocabulary/categories.js';
import { english, VOCABULARIES } from './vocabulary/index.js';

export interface Term {
  category: Category;
  vocabulary: Vocabulary;
}

// Shorter terms are often ordinary words of another language, so they match only in their own countries.
const MIN_FOREIGN_WORD_LENGTH = 4;
const MIN_FOREIGN_AFFIX_LENGTH = 6;
const MIN_AFFIX_LENGTH = 3;

const wholeTerms = new Map<string, Term[]>();
const prefixTerms = new Map<string, Term[]>();
const suffixTerms = new Map<string, Term[]>();
/** The word count of the longest term that starts with each word. */
const maxWordCounts = new Map<string, number>();

function indexTerm(spelling: string, term: Term): void {
  const key = normalizeSearchText(spelling);
  const indexes = [wholeTerms];
  if (spelling.startsWith('*')) {
    indexes.push(suffixTerms);
  } else if (spelling.endsWith('*')) {
    indexes.push(prefixTerms);
  }
  for (const index of indexes) {
    index.set(key, [...(index.get(key) ?? []), term]);
  }
  const [firstWord = '', ...otherWords] = key.split(' ');
  maxWordCounts.set(
    firstWord,
    Math.max(maxWordCounts.get(firstWord) ?? 1, otherWords.length + 1),
  );
}

for (const vocabulary of VOCABULARIES) {
  for (const [category, spellings] of Object.entries(vocabulary.terms)) {
    for (const spelling of spellings.split(',')) {
      indexTerm(spelling.trim(), {
        category: category as Category,
        vocabulary,
      });
    }
  }
}

/** Prefers the country's own meaning of a term, then the English one, then any other. */
function selectTerm(
  candidates: Term[] | undefined,
  countryCode: string,
  allowsForeign: boolean,
): Term | undefined {
  return (
    candidates &&
    (candidates.find(term =>
      term.vocabulary.countryCodes.includes(countryCode),
    ) ??
      candidates.find(term => term.vocabulary === english) ??
      (allowsForeign ? candidates[0] : undefined))
  );
}

function findWholeTerm(text: string, countryCode: string): Term | undefined {
  const find = (key: string) =>
    selectTerm(
      wholeTerms.get(key),
      countryCode,
      key.length >= MIN_FOREIGN_WORD_LENGTH,
    );
  return (
    find(text) ??
    (text.endsWith('s') ? find(text.slice(0, -1)) : undefined) ??
    (/(ch|sh|[lnrosx])es$/.test(text) ? find(text.slice(0, -2)) : undefined)
  );
}

/** Matches compounds by their end and inflected words by their start. The end of a compound is its head noun. */
function findAffixTerm(word: string, countryCode: string): Term | undefined {
  const find = (index: Map<string, Term[]>, key: string) =>
    selectTerm(
      index.get(key),
      countryCode,
      key.length >= MIN_FOREIGN_AFFIX_LENGTH,
    );
  let prefixTerm: Term | undefined;
  for (let length = word.length - 1; length >= MIN_AFFIX_LENGTH; length--) {
    const suffix = word.slice(-length);
    const suffixTerm =
      find(suffixTerms, suffix) ??
      (suffix.endsWith('s')
        ? find(suffixTerms, suffix.slice(0, -1))
        : undefined);
    if (suffixTerm) {
      return suffixTerm;
    }
    prefixTerm ??= find(prefixTerms, word.slice(0, length));
  }
  return prefixTerm;
}

/** The vocabulary's terms in `text`, in order. Where terms overlap, the earliest and then the longest wins. */
export function findTerms(text: string, countryCode: string): Term[] {
  // "330ml" is a number and a unit.
  const words = normalizeSearchText(
    text.replace(/\d(?=[mc]l\b)/gi, '$& '),
  ).split(' ');
  const terms: Term[] = [];
  let index = 0;
  while (index < words.length) {
    const word = words[index] ?? '';
    let wordCount = Math.min(
      maxWordCounts.get(word) ?? 1,
      words.length - index,
    );
    let term: Term | undefined;
    while (wordCount > 1 && !term) {
      term = findWholeTerm(
        words.slice(index, index + wordCount).join(' '),
        countryCode,
      );
      wordCount -= term ? 0 : 1;
    }
    term ??=
      findWholeTerm(word, countryCode) ?? findAffixTerm(word, countryCode);
    if (term) {
      terms.push(term);
    }
    index += wordCount;
  }
  return terms;
}
