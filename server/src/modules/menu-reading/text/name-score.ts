import {
  isAddOn,
  isInterfaceText,
  isNotice,
  isSectionName,
  isSizeName,
} from '../vocabulary.js';
import type { Token } from './tokenize.js';

/** Punctuation that ends a name and starts its description. */
const NAME_END_PATTERN =
  /\s[-–—~|•·]+\s|\s?[–—]\s?|[-:]\s|\.{2,}|…|\s\((?=[^)]{28}|served)/u;
const CAPITALS_PATTERN =
  /^(?:[^\p{Ll}\s]+\s){0,12}\p{Lu}{4,}[^\p{Ll}\s]*(?=\s\p{L}\p{Ll}+,?\s\p{Ll}{3}|(?:\s\p{L}\p{Ll}+,?){3})/u;
export const CONTINUATION_PATTERN =
  /^(?:[([]|w\/|(?:with|served|includes?|choice|choose|your|all|comes|and|or|for|mit|dazu|con|com|avec)\s)/i;
const MAX_SHORT_NAME_WORDS = 6;
const MAX_NAME_WORDS = 10;

export function countWords(text: string): number {
  return text.match(/\S*\p{L}\S*/gu)?.length ?? 0;
}

export function isUpperCase(text: string): boolean {
  return /\p{Lu}{3}/u.test(text) && !/\p{Ll}{3}/u.test(text);
}

function isTitleCase(text: string): boolean {
  return /\p{Lu}/u.test(text) && !/(?<!\S)\p{Ll}{5}/u.test(text);
}

/** Splits a text such as "Reuben - corned beef on rye" into the name and its description. */
export function splitName(text: string): { name: string; description: string } {
  // The search starts after the first word, and so after an item number.
  const offset = /\p{L}{2}/u.exec(text)?.index ?? 0;
  const rest = text.slice(offset);
  // A name in capitals ends where the lower-case words start.
  const capitals = CAPITALS_PATTERN.exec(rest);
  const end = Math.min(
    NAME_END_PATTERN.exec(rest)?.index ?? rest.length,
    capitals?.[0].length ?? rest.length,
  );
  return {
    name: text.slice(0, offset + end).trim(),
    description: rest.slice(end).trim(),
  };
}

export function canBeName({ text, price }: Token): boolean {
  return (
    price === null &&
    /\p{L}.*\p{L}|\p{Ideographic}/u.test(text) &&
    !isInterfaceText(text)
  );
}

function scoreWording(text: string): number {
  const { name } = splitName(text);
  const wordCount = countWords(name);
  const penalties: [boolean, number][] = [
    [wordCount > MAX_SHORT_NAME_WORDS, 0.3],
    [wordCount > MAX_NAME_WORDS, 0.4],
    [/^\p{Ll}/u.test(name), 0.3],
    [CONTINUATION_PATTERN.test(name), 0.6],
    [name.includes(','), 0.15],
    [/,.*,/.test(name), 0.25],
    [/\p{L}{3}[.!?]$/u.test(text), 0.3],
    [isSectionName(name), 0.3],
    [isSizeName(name), 0.7],
    [isAddOn(name) || isNotice(name), 0.6],
  ];
  return penalties.reduce(
    (score, [applies, penalty]) => (applies ? score - penalty : score),
    1,
  );
}

const ROLE_SCORES = {
  name: 0.5,
  section: -0.5,
  description: -0.5,
  price: -0.5,
};
const EMPHASIS_SCORES = { heading: 0.6, bold: 0.5 };

/** How much `token` alone looks like the name of a dish. A short sentence in plain type scores 1. */
export function scoreName({ text, cell }: Token): number {
  const { name } = splitName(text);
  return (
    scoreWording(text) +
    (cell.role ? ROLE_SCORES[cell.role] : 0) +
    (cell.emphasis ? EMPHASIS_SCORES[cell.emphasis] : 0) +
    (isUpperCase(name) ? 0.3 : 0) +
    (isTitleCase(name) ? 0.2 : 0)
  );
}
