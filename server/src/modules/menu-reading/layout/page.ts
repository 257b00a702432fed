import type { TextLine } from '../../../integrations/ocr/index.js';
import { alignColumns } from './align-columns.js';
import { removeAllergenCodes } from './allergen-codes.js';
import { correctSpelling } from './correct-spelling.js';
import {
  findColumnNeighbour,
  getPitch,
  getRowOffset,
  listRowNeighbours,
} from './geometry.js';
import { normalizeLines } from './normalize-words.js';
import { splitIntoPhrases, type Phrase } from './phrases.js';
import { groupPrices, type PriceGroup } from './price-groups.js';
import { findPriceTokens } from './price-tokens.js';

/** A phrase with its neighbours. */
export interface Cell extends Phrase {
  /** The adjacent lines, if they are near enough to be in one block with this one. */
  above?: Cell;
  below?: Cell;
  /** The prices that follow on its row. */
  rowPrices?: PriceGroup;
}

export interface Page {
  cells: Cell[];
  groups: PriceGroup[];
}

const MAX_BLOCK_PITCH = 3.4;
const MAX_ROW_CELLS = 3;

export function isCell(item: Cell | PriceGroup): item is Cell {
  return 'text' in item;
}

/** Returns the cells between `group` and the previous price of its row, the nearest first. */
export function listRowCells(
  group: PriceGroup,
  { cells, groups }: Page,
): Cell[] {
  const items = listRowNeighbours(group, [...cells, ...groups], -1);
  const end = items.findIndex(item => !isCell(item));
  return items
    .slice(0, end === -1 ? undefined : end)
    .filter(isCell)
    .slice(0, MAX_ROW_CELLS);
}

/** Sorts the words of a page into phrases and groups of prices, and links each phrase to its neighbours. */
export function parsePage(textLines: TextLine[]): Page {
  const lines = correctSpelling(removeAllergenCodes(normalizeLines(textLines)));
  const tokens = findPriceTokens(lines);
  const phrases = lines.flatMap(line => splitIntoPhrases(line, tokens));
  const unalignedGroups = groupPrices(tokens, phrases);
  const labels = new Set(
    unalignedGroups.flatMap(group => group.prices.map(price => price.label)),
  );
  const cells: Cell[] = phrases.filter(phrase => !labels.has(phrase));
  const page = { cells, groups: alignColumns(unalignedGroups, cells) };

  for (const cell of cells) {
    const findNeighbour = (direction: -1 | 1) => {
      const neighbour = findColumnNeighbour(cell, cells, direction);
      return neighbour && getPitch(cell, neighbour) <= MAX_BLOCK_PITCH
        ? neighbour
        : undefined;
    };
    cell.above = findNeighbour(-1);
    cell.below = findNeighbour(1);
  }
  for (const group of page.groups) {
    const [cell] = listRowCells(group, page);
    if (
      cell &&
      (!cell.rowPrices ||
        getRowOffset(cell, group) < getRowOffset(cell, cell.rowPrices))
    )
      cell.rowPrices = group;
  }
  return page;
}
