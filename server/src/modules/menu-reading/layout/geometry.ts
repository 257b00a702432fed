import type { TextLine, WordBox } from '../../../integrations/ocr/index.js';
import { getMedian } from '../../../integrations/ocr/statistics.js';

/** The position of a word, phrase or price on the levelled page. */
export type Span = Pick<WordBox, 'left' | 'right' | 'baseline' | 'height'>;

const MIN_CHARACTERS_FOR_SLOPE = 8;

export function getCenterX(span: Span): number {
  return (span.left + span.right) / 2;
}

export function getEnclosingSpan(spans: Span[]): Span {
  return {
    left: Math.min(...spans.map(span => span.left)),
    right: Math.max(...spans.map(span => span.right)),
    baseline: getMedian(spans.map(span => span.baseline)),
    height: Math.max(...spans.map(span => span.height)),
  };
}

/** Fits the slope as a linear function of y (Theil-Sen), as perspective makes the rows fan out. */
function fitSlope(lines: TextLine[]): (y: number) => number {
  const samples = lines
    .filter(
      ({ words }) =>
        words.map(word => word.text).join('').length >=
        MIN_CHARACTERS_FOR_SLOPE,
    )
    .map(({ words, slope }) => ({
      y: getEnclosingSpan(words).baseline,
      slope,
    }));
  const gradient = getMedian(
    samples.flatMap(a =>
      samples
        .filter(b => b.y > a.y + 200)
        .map(b => (b.slope - a.slope) / (b.y - a.y)),
    ),
  );
  const intercept = getMedian(
    samples.map(({ y, slope }) => slope - gradient * y),
  );
  return y => intercept + gradient * y;
}

/** Returns each line's words in coordinates where rows are horizontal and columns vertical. */
export function levelLines(lines: TextLine[]): WordBox[][] {
  const getSlope = fitSlope(lines);
  const words = lines.flatMap(line => line.words);
  const centerX = getMedian(words.map(getCenterX));
  const centerY = getMedian(words.map(word => word.baseline));
  return lines.map(line =>
    line.words.map(word => {
      const shiftX = getSlope(centerY) * (word.baseline - centerY);
      return {
        ...word,
        left: word.left + shiftX,
        right: word.right + shiftX,
        baseline:
          word.baseline -
          getSlope(word.baseline) * (getCenterX(word) - centerX),
      };
    }),
  );
}

function isOnSameRow(a: Span, b: Span): boolean {
  return Math.abs(a.baseline - b.baseline) < 0.7 * Math.max(a.height, b.height);
}

export function overlapsHorizontally(a: Span, b: Span): boolean {
  return a.left < b.right && b.left < a.right;
}

/** Returns the item with the lowest `getDistance`. */
export function findNearest<Item>(
  items: Item[],
  getDistance: (item: Item) => number,
): Item | undefined {
  return [...items].sort((a, b) => getDistance(a) - getDistance(b))[0];
}

export function findLeft<Item extends Span>(
  span: Span,
  items: Item[],
): Item | undefined {
  const candidates = items.filter(
    item => isOnSameRow(item, span) && getCenterX(item) < span.left,
  );
  return findNearest(candidates, item => span.left - item.right);
}

export function findRight<Item extends Span>(
  span: Span,
  items: Item[],
): Item | undefined {
  const candidates = items.filter(
    item => isOnSameRow(item, span) && getCenterX(item) > span.right,
  );
  return findNearest(candidates, item => item.left - span.right);
}

function findInColumn<Item extends Span>(
  span: Span,
  items: Item[],
  direction: 1 | -1,
  maxHeights: number,
) {
  const getDistance = (item: Item) =>
    direction * (item.baseline - span.baseline);
  const candidates = items.filter(
    item =>
      overlapsHorizontally(item, span) &&
      !isOnSameRow(item, span) &&
      getDistance(item) > 0 &&
      getDistance(item) <= maxHeights * Math.max(item.height, span.height),
  );
  return findNearest(candidates, getDistance);
}

/** Returns the nearest item above `span` whose baseline is at most `maxHeights` text heights away. */
export function findAbove<Item extends Span>(
  span: Span,
  items: Item[],
  maxHeights: number,
) {
  return findInColumn(span, items, -1, maxHeights);
}

export function findBelow<Item extends Span>(
  span: Span,
  items: Item[],
  maxHeights: number,
) {
  return findInColumn(span, items, 1, maxHeights);
}

/** Groups `items` into columns, each from top to bottom, and the columns from left to right. */
export function groupIntoColumns<Item extends Span>(items: Item[]): Item[][] {
  const columns: Item[][] = [];
  for (const item of [...items].sort((a, b) => a.baseline - b.baseline)) {
    const column = columns.find(users =>
      users.slice(-2).some(user => overlapsHorizontally(user, item)),
    );
    if (column) column.push(item);
    else columns.push([item]);
  }
  return columns.sort(
    (a, b) => getMedian(a.map(getCenterX)) - getMedian(b.map(getCenterX)),
  );
}

/** The share of `items`, from 0 to 1, that satisfy `predicate`. */
export function getShare<Item>(
  items: Item[],
  predicate: (item: Item) => unknown,
): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}
