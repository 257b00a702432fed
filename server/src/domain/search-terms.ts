import { isOneEditApart, listTypoCorrections } from './edit-distance.ts';
import { normalizeSearchText } from './search-text.ts';

/** One word of a query, with the ways in which a word of a name matches it. */
export interface SearchTerm {
  text: string;
  /** Its singular, plurals and synonyms. */
  wholeWords: string[];
  /** A match by these alone ranks below the others. */
  prefixes: string[];
  /** These match the end of a compound, as "burger" does in "cheeseburger". */
  endings: string[];
}

/** The letters that a compound has before its ending. With fewer, "rice" would match "price". */
export const MIN_COMPOUND_HEAD_LENGTH = 3;
export const MIN_ENDING_LENGTH = 4;
const MAX_TERM_COUNT = 10;
// The length and the ranges are those of the database's `list_search_words`.
const MAX_WORD_LENGTH = 40;
const UNSPACED_RUN =
  /([\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]+)/;
const MAX_INITIALS_LENGTH = 4;
const MIN_MISSPELT_FILLER_LENGTH = 8;

/** Words that names omit or spell inconsistently, and words that describe the search instead of the food. */
const FILLER_WORDS =
  `a an and n the of in on at for to with near nearby me around cheap cheapest best good food foods
  restaurant restaurants place places spot spots cuisine options takeaway takeout`.split(
    /\s+/,
  );

const SYNONYMS = [
  ['st', 'saint'],
  ['st', 'street'],
  ['rd', 'road'],
  ['ave', 'avenue'],
  ['blvd', 'boulevard'],
  ['dr', 'drive'],
  ['ln', 'lane'],
  ['pkwy', 'parkway'],
  ['hwy', 'highway'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['mr', 'mister'],
  ['bros', 'brothers'],
  ['bbq', 'barbecue', 'barbeque', 'barbq', 'bq', 'bque'],
  ['veg', 'veggie', 'vegetarian'],
  ['mac', 'macaroni'],
  ['donut', 'doughnut'],
  ['kebab', 'kabob', 'kebap', 'kabab'],
  ['omelet', 'omelette'],
  ['prawn', 'shrimp'],
  ['aubergine', 'eggplant', 'brinjal'],
];

export function removePluralEnding(word: string): string {
  return word.replace(/^(.{2,}(?:ch|sh|to))es$|^(.{2,}[^s])s$/, '$1$2');
}

function listInflections(singular: string): string[] {
  return [
    singular,
    `${singular}s`,
    singular.replace(/y$/, 'ies').replace(/ie$/, 'y'),
    singular.replace(/(ch|sh|o|s|x)$/, '$1es'),
  ];
}

function removeDuplicates(words: string[]): string[] {
  return [...new Set(words)];
}

export function createSearchTerm(text: string): SearchTerm {
  const singular = removePluralEnding(text);
  const synonyms = SYNONYMS.filter(
    group => group.includes(text) || group.includes(singular),
  ).flat();
  return {
    text,
    wholeWords: removeDuplicates(
      [singular, ...synonyms].flatMap(listInflections),
    ),
    prefixes: [singular],
    endings: removeDuplicates(listInflections(singular)).filter(
      () => singular.length >= MIN_ENDING_LENGTH,
    ),
  };
}

function isFillerWord(word: string): boolean {
  return FILLER_WORDS.some(
    filler =>
      filler === word ||
      (word.length >= MIN_MISSPELT_FILLER_LENGTH &&
        isOneEditApart(word, filler)),
  );
}

/** Text in a script without spaces is matched by each pair of neighboring characters. */
function splitUnspacedRuns(word: string): string[] {
  return word
    .split(UNSPACED_RUN)
    .flatMap(part =>
      UNSPACED_RUN.test(part) && part.length > 2
        ? [...part.slice(1)].map((_, index) => part.slice(index, index + 2))
        : [...part].slice(0, MAX_WORD_LENGTH).join(''),
    );
}

/** Splits `query` into terms, each of which must match a word of a result. */
export function parseSearchTerms(query: string): SearchTerm[] {
  // Initials are one word: "A.J.'s" is "ajs".
  const words = normalizeSearchText(
    query.replace(/\b([a-z])\.(?=[a-z]\b|['’])/gi, '$1'),
  )
    .replace(/\bbar b ?(q|que|cue)\b/, 'bbq')
    // A budget, as in "pizza under 10", is no part of a dish's name.
    .replace(
      / (under|below|less than) (rs )?\d+( dollars| rupees| pounds| euros)?$/,
      '',
    )
    .split(' ')
    .flatMap(splitUnspacedRuns)
    .filter(Boolean);
  const significantWords = words.filter(word => !isFillerWord(word));
  return removeDuplicates(
    significantWords.some(word => !/^[a-z]$/.test(word))
      ? significantWords
      : words,
  )
    .slice(0, MAX_TERM_COUNT)
    .map(createSearchTerm);
}

/**
 * A regular expression, for JavaScript or PostgreSQL, that finds `term` in a normalised text. A term holds only letters,
 * marks and digits, so nothing needs escaping.
 */
export function getTermPattern(term: SearchTerm): string {
  if (UNSPACED_RUN.test(term.text)) {
    return term.text;
  }
  // A short word can be written as initials: "b l t".
  const wholeWords = term.wholeWords.map(word =>
    word.length <= MAX_INITIALS_LENGTH ? [...word].join(' ?') : word,
  );
  return [
    `(?:^| )(?:${term.prefixes.join('|')}|(?:${wholeWords.join('|')})(?: |$))`,
    ...term.endings.map(
      ending => `[^ ]{${MIN_COMPOUND_HEAD_LENGTH}}${ending}(?: |$)`,
    ),
  ].join('|');
}

/** The items whose text matches `query` as in Search. A typo is tolerated only if nothing matches as typed. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const terms = parseSearchTerms(query);
  const texts = items.map(item => normalizeSearchText(getText(item)));
  function filterItems(listCorrections: (text: string) => string[]) {
    const termTests = terms.map(term => {
      const pattern = new RegExp(getTermPattern(term));
      const corrections = new Set(listCorrections(term.text));
      return (text: string) =>
        pattern.test(text) ||
        text.split(' ').some(word => corrections.has(word));
    });
    return items.filter((_, index) =>
      termTests.every(matchesTerm => matchesTerm(texts[index] ?? '')),
    );
  }
  const matches = filterItems(() => []);
  return matches.length > 0 ? matches : filterItems(listTypoCorrections);
}
