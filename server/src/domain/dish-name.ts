import { isOneEditApart } from './edit-distance.ts';
import { normalizeSearchText } from './search-text.ts';

/** Shorter words that are one edit apart are usually different words: "ham", "jam". */
const MIN_TYPO_WORD_LENGTH = 4;
/** Digits, and the CJK scripts, in which one different character names another dish. */
const EXACT_CHARACTER_PATTERN = /[\d\u2e80-\ud7af]/;

const URL_PATTERN =
  /:\/\/|\bwww\.|[a-z\d]\.(?:com|net|org|info|biz|io|app|xyz|shop|site|online|ly|co\.[a-z]{2})\b|[a-z\d]\.[a-z]{2}\/\w/i;
/** Eight digits or more with any separators, or a seven-digit local number. */
const PHONE_NUMBER_PATTERN = /\d(?:[ ().-]{0,2}\d){7}|\b\d{3}[.-]?\d{4}\b/;

/** The key that identifies a dish within its restaurant. */
export function normalizeDishName(name: string): string {
  const expandedName = name
    .normalize('NFKC')
    .replace(/\bw\/o(?:ut)?(?=\s)/gi, ' without ')
    .replace(/\bw\//gi, ' with ')
    .replace(/&|['‘’ʼ`´]n['‘’ʼ`´]/gi, ' and ');
  return normalizeSearchText(expandedName).replace(
    /(?<=\p{L} )n(?= \p{L})/gu,
    'and',
  );
}

export function isSameDishName(first: string, second: string): boolean {
  return normalizeDishName(first) === normalizeDishName(second);
}

/** True if `name` holds a URL or a phone number, which a dish name must not. */
export function hasContactDetails(name: string): boolean {
  const text = name.normalize('NFKC');
  return URL_PATTERN.test(text) || PHONE_NUMBER_PATTERN.test(text);
}

function isPluralOf(plural: string, singular: string): boolean {
  return (
    singular.length > 2 &&
    [`${singular}s`, `${singular}es`, singular.replace(/y$/, 'ies')].includes(
      plural,
    )
  );
}

function isTypo(first: string, second: string): boolean {
  return (
    Math.max(first.length, second.length) >= MIN_TYPO_WORD_LENGTH &&
    !EXACT_CHARACTER_PATTERN.test(first + second) &&
    isOneEditApart(first, second)
  );
}

/** True if two different results of `normalizeDishName` differ only by spacing, plurals or one typo. */
export function isNearMatch(firstKey: string, secondKey: string): boolean {
  if (firstKey === secondKey) {
    return false;
  }
  const firstWords = firstKey.split(' ');
  const secondWords = secondKey.split(' ');
  if (firstWords.length !== secondWords.length) {
    return firstWords.join('') === secondWords.join('');
  }
  const differences = firstWords
    .map((word, index) => [word, secondWords[index] ?? ''] as const)
    .filter(
      ([first, second]) =>
        first !== second &&
        !isPluralOf(first, second) &&
        !isPluralOf(second, first),
    );
  return (
    differences.length <= 1 &&
    differences.every(([first, second]) => isTypo(first, second))
  );
}

export interface DishMatch<Dish> {
  dish: Dish;
  /** False for a near match, which is offered to the user and never merged silently. */
  isExact: boolean;
}

/** Returns a function that finds a name among `dishes`: the same dish, else the first near match. */
export function createDishMatcher<Dish extends { dishName: string }>(
  dishes: readonly Dish[],
): (dishName: string) => DishMatch<Dish> | undefined {
  const entries = dishes.map(dish => ({
    dish,
    key: normalizeDishName(dish.dishName),
  }));
  return dishName => {
    const key = normalizeDishName(dishName);
    const entry =
      entries.find(candidate => candidate.key === key) ??
      entries.find(candidate => isNearMatch(candidate.key, key));
    return entry && { dish: entry.dish, isExact: entry.key === key };
  };
}
