import { groupBy } from '../../../group-by.js';
import type { MenuLocale } from '../menu-item.js';
import { findAmounts, type Amount } from './find-amounts.js';
import type { TextCell } from './text-cell.js';

/** A price, or the text of a cell before, between or after its prices. */
export interface Token {
  text: string;
  /** Null for text. */
  price: string | null;
  cell: TextCell;
  /** As `TextCell.sharedDepth`. */
  sharedDepth: number;
}

interface CellAmounts {
  cell: TextCell;
  amounts: Amount[];
}

const SAME_CELL_DEPTH = Number.MAX_SAFE_INTEGER;
const ADD_ON_PREFIX_PATTERN =
  /(?:\b(?:add|adds|sub|substitute|upgrade|additional|agrega|aufpreis|supplement)\b[^.!]{0,60}|\+|\b(?:extra|save|over|under) )\s?$/i;
const ADD_ON_SUFFIX_PATTERN =
  /^ ?(?:extra|more|off|additional|upcharge|charge|supplement|aufpreis)\b/i;
const MAX_CELLS_PER_LINE = 8;

/** Removes the surcharges. Those that follow one in its cell are surcharges too: "Add ham 2, egg 1". */
function removeAddOns(text: string, amounts: Amount[]): Amount[] {
  const firstAddOnIndex = amounts.findIndex(
    ({ start, end }) =>
      ADD_ON_PREFIX_PATTERN.test(text.slice(Math.max(0, start - 80), start)) ||
      ADD_ON_SUFFIX_PATTERN.test(text.slice(end)),
  );
  if (firstAddOnIndex === -1) return amounts;
  // "Soup (add bread $1) $6" still has its own price.
  const afterParenthesis = amounts
    .slice(firstAddOnIndex + 1)
    .filter(({ start }) => /\)[\s.…–-]*$/.test(text.slice(0, start)));
  return [...amounts.slice(0, firstAddOnIndex), ...afterParenthesis];
}

function hasMarkedAmount(entry: CellAmounts): boolean {
  return entry.amounts.some(amount => amount.isMarked);
}

/** A marked price is clearer than a number alone, which is clearer than one after text, such as "Chicken 65". */
function getClarity(entry: CellAmounts): number {
  if (hasMarkedAmount(entry) || entry.cell.role === 'price') return 2;
  return entry.amounts[0]?.start === 0 ? 1 : 0;
}

function isSequence(entries: CellAmounts[]): boolean {
  const values = entries.map(entry => Number(entry.amounts[0]?.parsed.price));
  const stepCount = values.filter(
    (value, index) => value - 1 === values[index - 1],
  ).length;
  return values.length >= 4 && stepCount > 0.5 * values.length;
}

/** Whether the cell is a number at the start of a line that goes on with a name and a price. */
function isItemNumber(entries: CellAmounts[], index: number): boolean {
  const entry = entries[index];
  if (!entry || entry.amounts[0]?.start !== 0 || hasMarkedAmount(entry))
    return false;
  const isOnLine = (other?: CellAmounts) =>
    other?.cell.lineIndex === entry.cell.lineIndex;
  const following = entries
    .slice(index + 1, index + MAX_CELLS_PER_LINE)
    .filter(isOnLine);
  return (
    !isOnLine(entries[index - 1]) &&
    following[0]?.amounts[0]?.start !== 0 &&
    following.some(other => other.amounts.length > 0)
  );
}

/**
 * Returns the cells whose unmarked numbers are prices. Cells that look alike decide together. Their numbers
 * must not count upwards, as item numbers do, nor alternate with clearer prices, as ratings and quantities do.
 */
function findBarePriceCells(allEntries: CellAmounts[]): Set<TextCell> {
  const entries = allEntries.filter(
    (entry, index) =>
      entry.amounts.length > 0 && !isItemNumber(allEntries, index),
  );
  const clarities = entries.map(getClarity);
  const groups = groupBy(
    entries.keys(),
    index =>
      `${entries[index]?.cell.style} ${entries[index]?.amounts[0]?.start === 0}`,
  );
  const cells = new Set<TextCell>();
  for (const indexes of groups.values()) {
    const members = indexes.flatMap(index => entries[index] ?? []);
    const memberIndexes = new Set(indexes);
    const clarity = Math.min(
      ...new Set(indexes.map(index => clarities[index] ?? 0)),
    );
    const isClearer = (index: number) =>
      !memberIndexes.has(index) && (clarities[index] ?? 0) > clarity;
    const alternates =
      indexes.filter(
        index =>
          [index - 2, index - 1].some(isClearer) &&
          [index + 1, index + 2].some(isClearer),
      ).length >
      members.length / 2;
    // A few numbers in a style of their own, among many clearer prices, are page numbers and the like.
    const isRare =
      members.length < 3 &&
      [...entries.keys()].filter(isClearer).length > 4 * members.length;
    const arePrices =
      members[0]?.cell.role === 'price' ||
      members.filter(hasMarkedAmount).length > members.length / 4 ||
      !(isSequence(members) || alternates || isRare);
    if (arePrices) members.forEach(member => cells.add(member.cell));
  }
  return cells;
}

function splitCell(cell: TextCell, amounts: Amount[]): Token[] {
  const tokens: Token[] = [];
  function addToken(text: string, price: string | null) {
    const sharedDepth =
      tokens.length === 0 ? cell.sharedDepth : SAME_CELL_DEPTH;
    if (text.trim())
      tokens.push({ text: text.trim(), price, cell, sharedDepth });
  }
  let position = 0;
  for (const { start, end, parsed } of amounts) {
    addToken(cell.text.slice(position, start), null);
    addToken(cell.text.slice(start, end), parsed.price ?? null);
    position = end;
  }
  addToken(cell.text.slice(position), null);
  return tokens;
}

/** Splits `cells` at their prices. */
export function tokenize(cells: TextCell[], locale: MenuLocale): Token[] {
  const entries = cells.map(cell => ({
    cell,
    amounts: removeAddOns(cell.text, findAmounts(cell.text, locale)).filter(
      amount => amount.parsed.price !== undefined,
    ),
  }));
  const barePriceCells = findBarePriceCells(entries);
  return entries.flatMap(({ cell, amounts }) =>
    splitCell(
      cell,
      amounts.filter(amount => amount.isMarked || barePriceCells.has(cell)),
    ),
  );
}
