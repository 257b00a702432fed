import { getMedian } from '../../../integrations/ocr/statistics.js';
import { findAbove, findBelow } from './geometry.js';
import type { Page } from './page.js';
import { isMoreProminent, type Phrase } from './phrases.js';
import { isConnector } from './vocabulary.js';

const MAX_WRAP_SPACING_IN_HEIGHTS = 2.4;
const MAX_CONTINUATION_WORDS = 5;

const getSpacing = (upper: Phrase, lower: Phrase) =>
  lower.baseline - upper.baseline;

/** The usual distance from one name to the next. */
function getRowSpacing(names: Phrase[]): number {
  return getMedian(
    names.flatMap(name => {
      const next = findBelow(name, names, Infinity);
      return next ? getSpacing(name, next) : [];
    }),
  );
}

/** Whether `lower` continues the name that begins in `upper`, on a row that ends at `rightEdge`. */
function isWrapped(
  upper: Phrase,
  lower: Phrase,
  rightEdge: number,
  names: Phrase[],
): boolean {
  const upperWords = upper.text.split(' ');
  const lowerWords = lower.text.split(' ');
  if (lowerWords.length > MAX_CONTINUATION_WORDS || upperWords.length < 2)
    return false;
  if (/^\p{Ll}/u.test(upper.text) || (lower.isUpperCase && !upper.isUpperCase))
    return false;
  if (isConnector(upperWords.at(-1) ?? '')) return true;
  if (
    isMoreProminent(upper, lower) ||
    isMoreProminent(lower, upper) ||
    /[,.] /.test(lower.text)
  )
    return false;

  const nextWordWidth =
    ((lower.right - lower.left) * ((lowerWords[0]?.length ?? 0) + 1)) /
    lower.text.length;
  const fillRatio =
    (upper.right + nextWordWidth - upper.left) / (rightEdge - upper.left);
  const isTight = getSpacing(upper, lower) < 0.85 * getRowSpacing(names);
  return (
    Math.abs(upper.left - lower.left) < 2 * upper.height &&
    fillRatio > (isTight ? 0.7 : 1)
  );
}

/** Returns the text of `name`, one of the page's `names`, with the line above or below if it wraps. */
export function joinWrappedName(
  name: Phrase,
  rightEdge: number,
  page: Page,
  names: Phrase[],
): string {
  const findNeighbours = (phrase: Phrase) => ({
    above: findAbove(phrase, page.phrases, MAX_WRAP_SPACING_IN_HEIGHTS),
    below: findBelow(phrase, page.phrases, MAX_WRAP_SPACING_IN_HEIGHTS),
  });

  /** An unpriced line between two names belongs to the upper one, unless the lower is clearly nearer. */
  function findOwner(phrase: Phrase): Phrase | undefined {
    if (names.includes(phrase) || phrase.inlinePrice) return undefined;
    const { above, below } = findNeighbours(phrase);
    if (!above || !names.includes(above)) return below;
    return below && 1.1 * getSpacing(phrase, below) < getSpacing(above, phrase)
      ? below
      : above;
  }

  const { above, below } = findNeighbours(name);
  if (
    above &&
    findOwner(above) === name &&
    isWrapped(above, name, rightEdge, names)
  ) {
    return `${above.text} ${name.text}`;
  }
  if (
    below &&
    findOwner(below) === name &&
    isWrapped(name, below, rightEdge, names)
  ) {
    return `${name.text} ${below.text}`;
  }
  return name.text;
}
