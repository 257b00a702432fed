import { isInterfaceText, isNotice } from '../vocabulary.js';
import {
  findColumnNeighbour,
  getGap,
  getPitch,
  getRowOffset,
  isAligned,
  listRowNeighbours,
} from './geometry.js';
import { isCell, listRowCells, type Cell, type Page } from './page.js';
import type { PriceGroup } from './price-groups.js';
import { readChoices } from './size-headings.js';
import { isMoreProminent } from './text-style.js';

/** Where a name is, seen from its price. `block` is above the line that the price ends. */
export type Relation = 'row' | 'block' | 'above' | 'below' | 'right';

export interface Candidate {
  group: PriceGroup;
  name: Cell;
  relation: Relation;
  /** How well the positions fit. The name's own score is added to it. */
  score: number;
}

const MAX_BLOCK_LINES = 7;
/** Text this short may be a quantity or a column heading, and is no column of its own. */
const MAX_ASIDE_LENGTH = 10;
const MIN_GUTTER_GAP = 4;
const MAX_PITCH_ABOVE = 5;
const MAX_PITCH_BELOW = 3;
/** Leaves room for a picture between a price and its name. */
const MAX_CARD_PITCH = 16;

/** Walks up a block of text from `start`, to the first line that has a price of its own. */
function listBlockLines(start: Cell | undefined, group: PriceGroup): Cell[] {
  const lines: Cell[] = [];
  for (
    let line = start;
    line && lines.length < MAX_BLOCK_LINES;
    line = line.above
  ) {
    if (line.rowPrices && line.rowPrices !== group) break;
    lines.push(line);
    if (line.descriptionWords.length > 0) break;
    const previous = lines.at(-2);
    // Above a title there is only the previous dish or a heading.
    if (
      previous &&
      isMoreProminent(line, previous) &&
      !(
        line.above &&
        isMoreProminent(line.above, line) &&
        line.text.length > line.above.text.length
      )
    )
      break;
  }
  return lines;
}

function listRowCandidates(
  group: PriceGroup,
  page: Page,
  nameScores: Map<Cell, number>,
): Candidate[] {
  const above = findColumnNeighbour(group, page.cells, -1);
  const { isInline, isInColumn } = group.prices[0].token;
  let skipCost = 0;
  return listRowCells(group, page).flatMap(cell => {
    // The price ends a block of its own column, and `cell` is in the previous column.
    const crossesGutter =
      !isInline &&
      above !== undefined &&
      above.left > cell.right &&
      getGap(cell, group) > MIN_GUTTER_GAP &&
      above.text.length > MAX_ASIDE_LENGTH &&
      getPitch(above, group) < MAX_PITCH_BELOW &&
      isAligned(above, group);
    const score =
      2 -
      skipCost -
      2 * Math.max(0, getRowOffset(cell, group) - 0.3) -
      (crossesGutter ? 1.5 : 0) -
      (isInColumn ? 0 : 0.02 * getGap(cell, group));
    skipCost += Math.max(
      cell.text.length > MAX_ASIDE_LENGTH ? 0.9 : 0.1,
      1 + (nameScores.get(cell) ?? 0),
    );
    const blockCandidates = listBlockLines(cell, group)
      .slice(1)
      .map((name, index) => ({
        group,
        name,
        relation: 'block' as const,
        score: score - 1.3 - 0.08 * index,
      }));
    return [{ group, name: cell, relation: 'row', score }, ...blockCandidates];
  });
}

function listColumnCandidates(group: PriceGroup, page: Page): Candidate[] {
  const { label, token } = group.prices[0];
  if (token.isInline && !label && listRowCells(group, page).length > 0)
    return [];
  const span = {
    ...group,
    left: Math.min(group.left, label?.left ?? Infinity),
    baseline: group.baseline - group.shift,
  };
  const above = findColumnNeighbour(span, page.cells, -1);
  const below = findColumnNeighbour(span, page.cells, 1);
  const candidates: Candidate[] = [];
  // A list of sizes may be long, and all of it belongs to the name above.
  if (
    above &&
    getPitch(above, span) < (label ? MAX_CARD_PITCH : MAX_PITCH_ABOVE)
  ) {
    const score = isAligned(above, span) || label ? 1.1 : 0.5;
    const lines =
      label && above.rowPrices ? [above] : listBlockLines(above, group);
    candidates.push(
      ...lines.map((name, index) => ({
        group,
        name,
        relation: 'above' as const,
        score: score - 0.08 * index,
      })),
    );
  }
  if (below && !below.rowPrices && getPitch(below, span) < MAX_CARD_PITCH) {
    const score = getPitch(below, span) < MAX_PITCH_BELOW ? 0.4 : 0.25;
    candidates.push({ group, name: below, relation: 'below', score });
  }
  return candidates;
}

/** Lists the cells that could be the name for `group`. */
export function listCandidates(
  group: PriceGroup,
  page: Page,
  nameScores: Map<Cell, number>,
): Candidate[] {
  const rowCandidates = listRowCandidates(group, page, nameScores);
  const candidates = [...rowCandidates, ...listColumnCandidates(group, page)];
  const [right] = listRowNeighbours(group, [...page.cells, ...page.groups], 1);
  if (right && isCell(right) && !group.prices[0].token.isInline) {
    const score =
      (getGap(group, right) < 4 ? 1 : 0.2) - (right.rowPrices ? 0.4 : 0);
    candidates.push({ group, name: right, relation: 'right', score });
  }
  return candidates.filter(
    ({ name }) =>
      !readChoices(name, group) &&
      !isNotice(name.text) &&
      !isInterfaceText(name.text),
  );
}
