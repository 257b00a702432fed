import { isSizeName } from '../vocabulary.js';
import { findBest, getCenterX, isSameRow } from './geometry.js';
import type { Cell } from './page.js';
import { joinText } from './phrases.js';
import type { PriceGroup } from './price-groups.js';

const MAX_HEADING_WORDS = 3;

/** Divides the words of `row` among the columns of `group`. Returns undefined unless each column gets a short heading. */
function readHeadingRow(
  row: Cell[],
  { prices }: PriceGroup,
): string[] | undefined {
  const words = row
    .flatMap(cell => [...cell.words, ...cell.descriptionWords])
    .sort((a, b) => a.left - b.left);
  const headings = prices.map(price =>
    words.filter(
      word =>
        findBest(
          prices,
          ({ token }) => -Math.abs(getCenterX(token) - getCenterX(word)),
        ) === price,
    ),
  );
  const texts = headings.map(joinText);
  const isValid =
    headings.every(
      ({ length }) => length >= 1 && length <= MAX_HEADING_WORDS,
    ) &&
    new Set(texts).size === texts.length &&
    (row.length >= prices.length || texts.some(isSizeName));
  return isValid ? texts : undefined;
}

/** Returns the size of each price of `group`: its own label, else the heading of its column. A lone price has no heading. */
export function listSizes(
  group: PriceGroup,
  freeCells: Cell[],
): (string | undefined)[] {
  const labels = group.prices.map(price => price.label?.text);
  if (labels.length === 1 || labels.some(Boolean)) return labels;
  const margin = 3 * group.height;
  const cells = freeCells
    .filter(
      cell =>
        cell.baseline < group.baseline &&
        cell.left > group.left - margin &&
        cell.right < group.right + margin,
    )
    .sort((a, b) => b.baseline - a.baseline);
  for (const cell of cells) {
    const headings = readHeadingRow(
      cells.filter(other => isSameRow(cell, other)),
      group,
    );
    if (headings) return headings;
  }
  return labels;
}
