import { normalizeSearchText } from '../../domain/search-text.js';
import {
  type Category,
  type Food,
  getFood,
  type Vocabulary,
} from './vocabulary/categories.js';
import { english, VOCABULARIES } from './vocabulary/index.js';

export interface Term {
  /** The normalised spelling. */
  key: string;
  wordCount: number;
  category: Category;
  food: Food | undefined;
  vocabulary: Vocabulary;
}

// Shorter terms are often ordinary words of another language, so they match only in their own countries.
const MIN_FOREIGN_WORD_LENGTH = 4;
const MIN_FOREIGN_AFFIX_LENGTH = 6;
const MIN_AFFIX_LENGTH = 3;
const DIGIT_BEFORE_UNIT = /\d(?=(ml|cl|kg)\b)/gi;
/** "0,5 l". A lone "l" is a size. */
const LITRES = /\d[.,]\d+ ?l\b/gi;

const wholeTerms = new Map<string, Term[]>();
/** By their first `MIN_AFFIX_LENGTH` letters, longest first. */
const prefixTerms = new Map<string, Term[]>();
/** By their last `MIN_AFFIX_LENGTH` letters, longest first. */
const suffixTerms = new Map<string, Term[]>();
/** The word count of the longest term that starts with each word. */
const maxWordCounts = new Map<string, number>();

function addToIndex(index: Map<string, Term[]>, key: string, term: Term): void {
  const terms = [...(index.get(key) ?? []), term];
  index.set(
    key,
    terms.sort((a, b) => b.key.length - a.key.length),
  );
}

function indexTerm(
  spelling: string,
  category: Category,
  vocabulary: Vocabulary,
): void {
  const key = normalizeSearchText(spelling);
  const [firstWord = '', ...otherWords] = key.split(' ');
  const term = {
    key,
    wordCount: otherWords.length + 1,
    category,
    food: getFood(category),
    vocabulary,
  };
  addToIndex(wholeTerms, key, term);
  if (spelling.startsWith('*')) {
    addToIndex(suffixTerms, key.slice(-MIN_AFFIX_LENGTH), term);
  } else if (spelling.endsWith('*')) {
    addToIndex(prefixTerms, key.slice(0, MIN_AFFIX_LENGTH), term);
  }
  maxWordCounts.set(
    firstWord,
    Math.max(maxWordCounts.get(firstWord) ?? 1, term.wordCount),
  );
}

for (const vocabulary of VOCABULARIES) {
  for (const [category, spellings] of Object.entries(vocabulary.terms)) {
    for (const spelling of spellings.split(',')) {
      indexTerm(spelling.trim(), category as Category, vocabulary);
    }
  }
}

/** Prefers the country's own meaning of a term, then the English one, then any other of `minForeignLength` or more. */
function selectTerm(
  candidates: Term[],
  countryCode: string,
  minForeignLength: number,
): Term | undefined {
  return (
    candidates.find(term =>
      term.vocabulary.countryCodes.includes(countryCode),
    ) ??
    candidates.find(term => term.vocabulary === english) ??
    candidates.find(term => term.key.length >= minForeignLength)
  );
}

function listSingularForms(text: string): string[] {
  if (!text.endsWith('s')) {
    return [];
  }
  return /(ch|sh|[lnrosx])es$/.test(text)
    ? [text.slice(0, -1), text.slice(0, -2)]
    : [text.slice(0, -1)];
}

function findWholeTerm(text: string, countryCode: string): Term | undefined {
  const candidates: Term[] = [];
  for (const form of [text, ...listSingularForms(text)]) {
    candidates.push(...(wholeTerms.get(form) ?? []));
  }
  return selectTerm(candidates, countryCode, MIN_FOREIGN_WORD_LENGTH);
}

/** Matches compounds by their end, which is their head noun, or else inflected words by their start. */
function findAffixTerm(word: string, countryCode: string): Term | undefined {
  const forms = [word, ...listSingularForms(word)];
  const suffixMatches = forms.flatMap(
    form =>
      suffixTerms
        .get(form.slice(-MIN_AFFIX_LENGTH))
        ?.filter(term => form.endsWith(term.key)) ?? [],
  );
  const prefixMatches =
    prefixTerms
      .get(word.slice(0, MIN_AFFIX_LENGTH))
      ?.filter(term => word.startsWith(term.key)) ?? [];
  return (
    selectTerm(suffixMatches, countryCode, MIN_FOREIGN_AFFIX_LENGTH) ??
    selectTerm(prefixMatches, countryCode, MIN_FOREIGN_AFFIX_LENGTH)
  );
}

/** The longest term that starts at `words[index]`. */
function findTermAt(
  words: string[],
  index: number,
  countryCode: string,
): Term | undefined {
  const word = words[index] ?? '';
  const maxWordCount = Math.min(
    maxWordCounts.get(word) ?? 1,
    words.length - index,
  );
  for (let wordCount = maxWordCount; wordCount > 1; wordCount--) {
    const term = findWholeTerm(
      words.slice(index, index + wordCount).join(' '),
      countryCode,
    );
    if (term) {
      return term;
    }
  }
  return findWholeTerm(word, countryCode) ?? findAffixTerm(word, countryCode);
}

/** The vocabulary's terms in `text`, in order. Where terms overlap, the earliest wins. */
export function findTerms(text: string, countryCode: string): Term[] {
  const words = normalizeSearchText(
    text.replace(LITRES, ' litre').replace(DIGIT_BEFORE_UNIT, '$& '),
  ).split(' ');
  const terms: Term[] = [];
  let index = 0;
  while (index < words.length) {
    const term = findTermAt(words, index, countryCode);
    if (term) {
      terms.push(term);
    }
    index += term?.wordCount ?? 1;
  }
  return terms;
}
