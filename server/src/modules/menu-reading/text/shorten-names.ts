import { normalizeDishName } from '../../../domain/dish-name.js';
import { MAX_DISH_NAME_LENGTH } from '../../../domain/limits.js';
import { countWords, splitName } from './name-score.js';
import type { Token } from './tokenize.js';

const SERVING_PATTERN =
  /(?<=\p{Ll}{4})\.\s|,?\s(?:served|topped|comes|servido|serviert)\s/u;
const ACCOMPANIMENT_PATTERN = /,?\s(?:with|w\/)\s(?=\p{Ll})/u;
const MAX_COMPLETE_NAME_WORDS = 5;

function shortenName({ text, cell }: Token): string {
  const [name = ''] = splitName(text).name.split(SERVING_PATTERN);
  const [head = ''] = name.split(ACCOMPANIMENT_PATTERN);
  // Emphasis shows where a name ends. In plain type, a long one runs on into its description.
  const runsOn =
    cell.emphasis === null &&
    cell.role !== 'name' &&
    countWords(name) > MAX_COMPLETE_NAME_WORDS &&
    countWords(head) >= 2;
  return runsOn ? head : name;
}

/** Returns the text of each token without its description, unless only that distinguishes it from the next or previous dish. */
export function shortenNames(tokens: Token[]): string[] {
  const names = tokens.map(shortenName);
  const keys = names.map(name => normalizeDishName(name.replace(/^\d+/, '')));
  return tokens.map(({ text }, index) => {
    const isAmbiguous = [index - 1, index + 1].some(
      other => keys[other] === keys[index] && tokens[other]?.text !== text,
    );
    return isAmbiguous && text.length <= MAX_DISH_NAME_LENGTH
      ? text
      : (names[index] ?? text);
  });
}
