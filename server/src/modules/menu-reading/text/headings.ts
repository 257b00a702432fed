import {
  isAddOn,
  isFillingName,
  isNotice,
  isSectionName,
  isSizeName,
} from '../vocabulary.js';
import {
  canBeName,
  CONTINUATION_PATTERN,
  countWords,
  isUpperCase,
  splitName,
} from './name-score.js';
import type { Token } from './tokenize.js';

const MAX_HEADING_WORDS = 7;
const MIN_HEADING_SCORE = 1;

function scoreHeading(token: Token, next: Token | undefined): number {
  const { name } = splitName(token.text);
  const { emphasis, role } = token.cell;
  if (
    !canBeName(token) ||
    countWords(name) > MAX_HEADING_WORDS ||
    role === 'description' ||
    (/^[\p{Ll}(]/u.test(name) &&
      !isSectionName(name) &&
      emphasis !== 'heading') ||
    isNotice(name) ||
    CONTINUATION_PATTERN.test(name) ||
    (isAddOn(name) && emphasis !== 'heading') ||
    (isSizeName(name) && !isSectionName(name))
  ) {
    return 0;
  }
  const startsNode = token.sharedDepth < (next?.sharedDepth ?? Infinity);
  const isTerse = countWords(token.text) <= 3 && !/[,.]/.test(token.text);
  return (
    (emphasis === 'heading' || role === 'section' ? 2 : 0) +
    (isSectionName(name) ? 1.5 : 0) +
    (emphasis === 'bold' || isUpperCase(name) || token.text.endsWith(':')
      ? 0.6
      : 0) +
    (startsNode ? 0.5 : 0) +
    (isTerse ? 0.5 : 0)
  );
}

/**
 * Returns the section heading among `tokens`, the text between two items.
 *
 * @param isItemStyle Whether a style belongs to the names or descriptions of items.
 */
export function findHeading(
  tokens: Token[],
  isItemStyle: (style: string) => boolean,
): string | undefined {
  let best: { text: string; score: number } | undefined;
  tokens.forEach((token, index) => {
    const { style, emphasis } = token.cell;
    // Three in a row are tabs or links to the sections.
    const isInList = [-2, -1, 0].some(offset =>
      [0, 1, 2].every(
        step => tokens[index + offset + step]?.cell.style === style,
      ),
    );
    if (isInList && style !== '' && emphasis !== 'heading') return;
    const isDistinct = !isItemStyle(style) || isSectionName(token.text);
    // A heading that is nearer to the item wins, unless it is much weaker.
    const score = isDistinct ? scoreHeading(token, tokens[index + 1]) : 0;
    if (
      score >= MIN_HEADING_SCORE &&
      score >= Math.min(best?.score ?? 0, 2.5)
    ) {
      best = { text: splitName(token.text).name, score };
    }
  });
  return best?.text;
}

/** Returns the last row of size names among `tokens`, such as Small and Large above two price columns. */
export function findSizeHeadings(tokens: Token[]): string[] | undefined {
  const isSize = (text: string) => isSizeName(text) || isFillingName(text);
  const runs: string[][] = [[]];
  for (const { text } of tokens) {
    const labels = [text.split(/\s*[/|]\s*/), text.split(/\s+/)].find(parts =>
      parts.every(isSize),
    );
    if (labels) runs.at(-1)?.push(...labels);
    else if (/[\p{L}\d]/u.test(text)) runs.push([]);
  }
  return runs.filter(run => run.length >= 2).at(-1);
}
