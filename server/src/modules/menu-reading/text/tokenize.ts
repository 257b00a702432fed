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
const NEIGHBOUR_COUNT = 2;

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

function isSequence(entries: CellAmounts[]): boolean {
  const values = entries.map(entry => Number(entry.amounts[0]?.parsed.price));
  const stepCount = values.filter(
    (value, index) => value - 1 === values[index - 1],
  ).length;
  return values.length >= 4 && stepCount > 0.5 * values.length;
}

/**
 * Returns the cells whose unmarked numbers are prices. Cells that look alike decide together: their
 * numbers must not count upwards, as item numbers do, nor stand beside marked prices, as calories and
 * the 65 of "Chicken 65" do.
 */
function findBarePriceCells(entries: CellAmounts[]): Set<TextCell> {
  const groups = new Map<string, number[]>();
  entries.forEach(({ cell, amounts }, index) => {
    if (amounts.length === 0) return;
    const key = `${cell.style} ${amounts[0]?.start === 0}`;
    const group = groups.get(key) ?? [];
    group.push(index);
    groups.set(key, group);
  });

  const markedCellCount = entries.filter(hasMarkedAmount).length;
  const cells = new Set<TextCell>();
  for (const indexes of groups.values()) {
    const members = indexes.flatMap(index => entries[index] ?? []);
    const memberSet = new Set(members);
    const isBesideOtherPrice = (index: number) =>
      entries
        .slice(
          Math.max(0, index - NEIGHBOUR_COUNT),
          index + NEIGHBOUR_COUNT + 1,
        )
        .some(
          other =>
            !memberSet.has(other) &&
            (hasMarkedAmount(other) ||
              (other.cell.role === 'price' && other.amounts.length > 0)),
        );
    // A few numbers in a style of their own, on a page of many marked prices, are page numbers and the like.
    const isRare = members.length < Math.min(3, markedCellCount / 10);
    const arePrices =
      members[0]?.cell.role === 'price' ||
      (!isRare &&
        !isSequence(members) &&
        (members.filter(hasMarkedAmount).length > members.length / 4 ||
          indexes.filter(isBesideOtherPrice).length <= members.length / 2));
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
