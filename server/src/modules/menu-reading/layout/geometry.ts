import type { WordBox } from '../../../integrations/ocr/index.js';
import { getMedian } from '../../../integrations/ocr/statistics.js';

/** The position of a word, phrase or price on the straightened page. */
export type Span = Pick<WordBox, 'left' | 'right' | 'baseline' | 'height'>;

/** How far two baselines of one row may differ, in text heights. */
const ROW_TOLERANCE = 0.62;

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

export function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) [best, bestScore] = [item, score];
  }
  return best;
}

export function overlapsInX(a: Span, b: Span, margin = 0): boolean {
  return a.left < b.right + margin && b.left < a.right + margin;
}

/** The vertical distance between `a` and `b` in text heights. Text of two sizes may share its baseline or its center. */
export function getRowOffset(a: Span, b: Span): number {
  const baselineOffset = a.baseline - b.baseline;
  const centerOffset = baselineOffset - (a.height - b.height) / 2;
  return (
    Math.min(Math.abs(baselineOffset), Math.abs(centerOffset)) /
    ((a.height + b.height) / 2)
  );
}

export function isSameRow(a: Span, b: Span): boolean {
  return getRowOffset(a, b) < ROW_TOLERANCE;
}

/** The horizontal gap between `a` and `b` in text heights. */
export function getGap(a: Span, b: Span): number {
  return (
    Math.max(a.left - b.right, b.left - a.right) / Math.max(a.height, b.height)
  );
}

/** The distance between the baselines of `a` and `b`, in text heights. */
export function getPitch(a: Span, b: Span): number {
  return Math.abs(a.baseline - b.baseline) / ((a.height + b.height) / 2);
}

/** Whether `a` and `b` share their left edge or their center. */
export function isAligned(a: Span, b: Span): boolean {
  const tolerance = 1.2 * Math.max(a.height, b.height);
  return (
    Math.abs(a.left - b.left) < tolerance ||
    Math.abs(getCenterX(a) - getCenterX(b)) < tolerance
  );
}

/** Returns the spans on the row of `span` to its left (-1) or right (1), the nearest first. */
export function listRowNeighbours<Item extends Span>(
  span: Span,
  items: readonly Item[],
  direction: -1 | 1,
): Item[] {
  return items
    .filter(
      item =>
        item !== span &&
        isSameRow(span, item) &&
        (direction < 0
          ? item.right - span.left < span.height && item.left < span.left
          : span.right - item.left < item.height && item.left > span.left),
    )
    .sort((a, b) => direction * (a.left - b.left));
}

/** Returns the nearest span above (-1) or below (1) `span` that overlaps it horizontally. */
export function findColumnNeighbour<Item extends Span>(
  span: Span,
  items: readonly Item[],
  direction: -1 | 1,
): Item | undefined {
  return findBest(items, item => {
    const distance = direction * (item.baseline - span.baseline);
    return distance > 0 && overlapsInX(span, item) && !isSameRow(span, item)
      ? -distance - 0.02 * Math.abs(item.left - span.left)
      : -Infinity;
  });
}

/**
 * Groups `items` into columns, from left to right and each from top to bottom. An item joins the
 * column whose last item it lies under, so a column may lean.
 */
export function groupIntoColumns<Item extends Span>(
  items: readonly Item[],
  maxPitch = Infinity,
): Item[][] {
  const columns: Item[][] = [];
  for (const item of items.toSorted((a, b) => a.baseline - b.baseline)) {
    const column = findBest(columns, column => {
      const last = column.at(-1) ?? item;
      return overlapsInX(last, item, item.height / 2) &&
        getPitch(last, item) <= maxPitch
        ? -Math.abs(last.left - item.left)
        : -Infinity;
    });
    if (column) column.push(item);
    else columns.push([item]);
  }
  return columns.sort((a, b) => (a[0]?.left ?? 0) - (b[0]?.left ?? 0));
}
