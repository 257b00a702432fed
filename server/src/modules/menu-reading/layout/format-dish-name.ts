import { getShare } from './geometry.js';

const MAX_DISH_NAME_LENGTH = 80;
const ITEM_NUMBER_PATTERN =
  /^(?:#|No\.? ?)?[A-Z]?\d{1,3}[a-z]?(?:[.):] ?| - )(?=\p{L})/u;
const BARE_ITEM_NUMBER_PATTERN = /^#?[A-Z]?\d{1,3}[a-z]? (?=\p{L})/u;

/** Whether the page numbers its dishes. If not, the 2 of "2 Tacos" is a quantity. */
export function hasItemNumbers(names: string[]): boolean {
  return (
    getShare(
      names,
      name =>
        ITEM_NUMBER_PATTERN.test(name) || BARE_ITEM_NUMBER_PATTERN.test(name),
    ) > 0.5
  );
}

/** Menus print names in capitals for effect. Words without a vowel, such as BLT, are abbreviations. */
function toSentenceCase(name: string): string {
  const lowerCase = name.replace(/\p{L}+/gu, word =>
    /^[^AEIOUY\P{ASCII}]{3}$/u.test(word) ? word : word.toLowerCase(),
  );
  return lowerCase.charAt(0).toUpperCase() + lowerCase.slice(1);
}

/** Removes the item number and stray punctuation, adds `size`, and keeps the length limit. */
export function formatDishName(
  text: string,
  options: { size: string | undefined; isNumbered: boolean },
): string {
  const unnumbered = text
    .replace(/^[^\p{L}\d#]+/u, '')
    .replace(ITEM_NUMBER_PATTERN, '');
  const name = (
    options.isNumbered
      ? unnumbered.replace(BARE_ITEM_NUMBER_PATTERN, '')
      : unnumbered
  )
    .replace(/[^\p{L}\d)"”]+$/u, '')
    .replace(/^[1l](?=[^\P{Ll}aeiouy]\p{Ll})/u, 'I');
  const suffix = options.size ? ` (${toSentenceCase(options.size)})` : '';
  const isUpperCase = !/\p{Ll}{3}/u.test(name) && /\p{Lu}{3}/u.test(name);
  return (
    (isUpperCase ? toSentenceCase(name) : name)
      .slice(0, MAX_DISH_NAME_LENGTH - suffix.length)
      .trim() + suffix
  );
}
