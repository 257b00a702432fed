import { isSizeName } from '../vocabulary.js';
import {
  findBest,
  findColumnNeighbour,
  getCenterX,
  getPitch,
  isSameRow,
} from './geometry.js';
import type { Cell } from './page.js';
import { getMeanConfidence, joinText } from './phrases.js';
import type { PriceGroup } from './price-groups.js';

const MAX_HEADING_WORDS = 3;
const MAX_CHOICES_PITCH = 2.5;
const MIN_HEADING_CONFIDENCE = 80;

/** Returns the parts of "Paneer / Chicken / Lamb", if `cell` is such a line directly above as many prices. */
export function readChoices(
  cell: Cell,
  group: PriceGroup,
): string[] | undefined {
  const choices = cell.text.split(/ ?[/|] ?/);
  const isDirectlyAbove =
    !isSameRow(cell, group) && getPitch(cell, group) < MAX_CHOICES_PITCH;
  return isDirectlyAbove &&
    choices.length > 1 &&
    choices.length === group.prices.length
    ? choices
    : undefined;
}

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
    headings.every(
      heading =>
        isSizeName(joinText(heading)) ||
        getMeanConfidence(heading) >= MIN_HEADING_CONFIDENCE,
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
  const above = findColumnNeighbour(group, freeCells, -1);
  const choices = above && readChoices(above, group);
  if (choices) return choices;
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
