import { normalizeSearchText } from '../../domain/search-text.js';
import {
  CANONICAL_SPELLINGS,
  COMMON_WORDS,
  FOODS_BY_WORD,
  NEUTRAL_WORDS,
} from './name-vocabulary.js';

/** Separates a branch from the name in "Costa - Airport", "Costa (Airport)" and "Costa #12". */
const BRANCH_SEPARATOR = /\s[-–—]\s|[(（#@|,]/;

/** Shorter names differ by too little for their misspellings to be told from other names. */
const MIN_FUZZY_KEY_LENGTH = 7;

export interface ParsedName {
  /** The words before any branch separator. */
  words: string[];
  /** The first run of words that describe neither venue nor food: `bearnos` of "Mr Bearno's Pizza Downtown". */
  coreWords: string[];
  /** Whether only venue and food words surround `coreWords`. */
  isCoreComplete: boolean;
  foods: string[];
}

export function parseName(name: string): ParsedName {
  const wordsBeforeBranch = listNameWords(
    name.split(BRANCH_SEPARATOR)[0] ?? '',
  );
  const words =
    wordsBeforeBranch.length > 0 ? wordsBeforeBranch : listNameWords(name);
  const start = words.findIndex(word => !isDescriptor(word));
  const remainder = start === -1 ? [] : words.slice(start);
  const end = remainder.findIndex(isDescriptor);
  const coreWords = end === -1 ? remainder : remainder.slice(0, end);
  return {
    words,
    coreWords,
    isCoreComplete: remainder.slice(coreWords.length).every(isDescriptor),
    foods: words.flatMap(word => FOODS_BY_WORD.get(word) ?? []),
  };
}

/** Normalized words in their canonical spelling, without "the". */
export function listNameWords(name: string): string[] {
  return normalizeSearchText(name.replaceAll('&', ' and '))
    .replace(/\bbar b (?:q|que)\b/, 'bbq')
    .split(' ')
    .filter(word => word !== '' && word !== 'the')
    .map(word => CANONICAL_SPELLINGS.get(word) ?? word);
}

/**
 * The same for the spellings of one name: "McDonald's", "Mc Donalds" and "MCDONALDS". A long name's key also ignores
 * plurals, doubled letters and mistyped vowels.
 */
export function getChainKey(words: string[]): string {
  const exactKey = words.join('');
  if (exactKey.length < MIN_FUZZY_KEY_LENGTH) {
    return exactKey;
  }
  const key = words
    .map(word => word.replace(/s$/, ''))
    .join('')
    .replace(/([a-z])\1+/g, '$1');
  return key.length < MIN_FUZZY_KEY_LENGTH
    ? key
    : key.replace(/(?<=.)[aeiou](?=.)/g, '_');
}

/** The first word, the first two words, and so on up to all of `words`. */
export function listPrefixes(words: string[]): string[][] {
  return words.map((_, index) => words.slice(0, index + 1));
}

/** False for "Golden Dragon" and "Joe's Pizza", which unrelated restaurants share. */
export function isDistinctive(words: string[]): boolean {
  return words.some(
    word =>
      !isDescriptor(word) && !COMMON_WORDS.has(word) && !/^\d+$/.test(word),
  );
}

function isDescriptor(word: string): boolean {
  return NEUTRAL_WORDS.has(word) || FOODS_BY_WORD.has(word);
}

/** The key of `name` without its branch. */
export function getNameKey(name: string): string {
  return getChainKey(parseName(name).words);
}
