import { groupBy } from '../../../group-by.js';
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
const USUAL_STYLE_SCORE = 2.5;
const STRONG_HEADING_SCORE = 2.75;

function scoreHeading(token: Token, next: Token | undefined): number {
  const { name } = splitName(token.text);
  const { emphasis, role } = token.cell;
  if (
    !canBeName(token) ||
    countWords(name) > MAX_HEADING_WORDS ||
    role === 'description' ||
    (emphasis === null && /,.*,|\p{Ll}\.$/u.test(token.text)) ||
    (/^[\p{Ll}(]/u.test(name) &&
      !isSectionName(name) &&
      emphasis !== 'heading') ||
    isNotice(name) ||
    ((isAddOn(name) || CONTINUATION_PATTERN.test(name)) &&
      emphasis !== 'heading') ||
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

/** Returns the styles of text that stands between most pairs of items, such as descriptions. */
function findItemStyles(gaps: Token[][]): Set<string> {
  const styles = gaps.flatMap(gap => [
    ...new Set(gap.map(token => token.cell.style)),
  ]);
  return new Set(
    [...groupBy(styles, style => style)]
      .filter(([, uses]) => uses.length > Math.max(3, gaps.length * 0.45))
      .map(([style]) => style),
  );
}

/** Three texts in a row in one style are tabs or links to the sections. */
function isInList(gap: Token[], index: number): boolean {
  const { style, emphasis } = gap[index]?.cell ?? {};
  return (
    style !== '' &&
    emphasis !== 'heading' &&
    [-2, -1, 0].some(offset =>
      [0, 1, 2].every(step => gap[index + offset + step]?.cell.style === style),
    )
  );
}

function findHeading(
  gap: Token[],
  scoreStyle: (token: Token) => number,
): Token | undefined {
  let best: { token: Token; score: number } | undefined;
  gap.forEach((token, index) => {
    const ownScore = isInList(gap, index)
      ? 0
      : scoreHeading(token, gap[index + 1]);
    const score = ownScore && ownScore + scoreStyle(token);
    // A heading that is nearer to the item wins, unless it is much weaker.
    if (
      score >= MIN_HEADING_SCORE &&
      score >= Math.min(best?.score ?? 0, STRONG_HEADING_SCORE)
    ) {
      best = { token, score };
    }
  });
  return best?.token;
}

/** Returns the section heading in each of `gaps`, the text before an item and after the previous one. */
export function findHeadings(
  gaps: Token[][],
  nameStyles: Set<string>,
): (string | undefined)[] {
  const itemStyles = findItemStyles(gaps);
  function scoreStyle({ text, cell }: Token): number {
    if (itemStyles.has(cell.style) && !isSectionName(text)) return -Infinity;
    return nameStyles.has(cell.style) ? 0 : 0.5;
  }
  // The first gap also holds the page's own title, so the others show what a heading looks like.
  const laterHeadings = gaps
    .slice(1)
    .flatMap(gap => findHeading(gap, scoreStyle) ?? []);
  const [usualStyle] = [...groupBy(laterHeadings, token => token.cell.style)]
    .filter(([style]) => !nameStyles.has(style) && !itemStyles.has(style))
    .sort((first, second) => second[1].length - first[1].length)
    .map(([style]) => style);
  return gaps.map(gap => {
    const heading = findHeading(gap, token => {
      const { style } = token.cell;
      if (style === usualStyle) return USUAL_STYLE_SCORE;
      // Where headings have a style of their own, text in the style of names is a dish with no price.
      const isDish =
        usualStyle !== undefined &&
        nameStyles.has(style) &&
        !isSectionName(token.text);
      return isDish ? -Infinity : scoreStyle(token);
    });
    return heading && splitName(heading.text).name;
  });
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
