import type { Box, TextLine } from '../../../integrations/ocr/index.js';
import { removeItemNumbers } from '../item-names.js';
import type { MenuItem, MenuLocale } from '../menu-item.js';
import { readAmounts } from './amounts.js';
import {
  getPageDoubt,
  isDoubtful,
  measureDoubt,
  type DoubtFeatures,
} from './confidence.js';
import {
  findParent,
  getNameHabits,
  joinName,
  listNameCells,
} from './dish-names.js';
import { groupIntoColumns, type Span } from './geometry.js';
import { matchPrices } from './match-prices.js';
import { parsePage } from './page.js';
import { findHeadings, findSection } from './sections.js';
import { expandSharedPrices } from './shared-prices.js';
import { listSizes } from './size-headings.js';

export interface LayoutItem {
  item: MenuItem;
  /** Encloses the name and the prices. */
  bounds: Box;
  doubt: DoubtFeatures;
}

const MAX_CELLS_PER_PRICE = 12;
const MIN_MENU_PRICES = 4;

function getBounds(spans: Span[]): Box {
  return {
    left: Math.min(...spans.map(span => span.left)),
    right: Math.max(...spans.map(span => span.right)),
    top: Math.min(...spans.map(span => span.baseline - span.height)),
    bottom: Math.max(...spans.map(span => span.baseline)),
  };
}

/** Reads the items of one page whose words have positions, in reading order. A pure function. */
export function readLayout(
  lines: TextLine[],
  locale: MenuLocale,
): LayoutItem[] {
  const page = parsePage(lines);
  const matches = expandSharedPrices(matchPrices(page));
  // A page of unpriced dishes may still mention the price of a sauce.
  if (
    matches.length <
    Math.min(MIN_MENU_PRICES, page.cells.length / MAX_CELLS_PER_PRICE)
  )
    return [];
  const amounts = readAmounts(
    matches.flatMap(match => match.group.prices.map(price => price.token)),
    locale,
  );
  const habits = getNameHabits(matches);
  const rows = matches
    .filter(({ group }) => group.prices.some(({ token }) => amounts.has(token)))
    .map(match => {
      const parent = findParent(match.name, habits);
      const nameCells = [
        ...(parent ? [parent] : []),
        ...listNameCells(match, page, habits),
      ];
      const bounds = getBounds([
        ...nameCells,
        ...match.group.prices.map(price => price.token),
      ]);
      return {
        ...match.name,
        left: bounds.left,
        right: bounds.right,
        match,
        nameCells,
        bounds,
      };
    });
  const usedCells = new Set(rows.flatMap(row => row.nameCells));
  const freeCells = page.cells.filter(cell => !usedCells.has(cell));
  const headings = findHeadings(freeCells, rows);

  const sections = new Map<string | null, typeof rows>();
  for (const row of groupIntoColumns(rows).flat()) {
    const section = findSection(row, rows, headings)?.text ?? null;
    sections.set(section, [...(sections.get(section) ?? []), row]);
  }
  const dishes = [...sections].flatMap(([section, sectionRows]) =>
    sectionRows.map(({ match, nameCells, bounds }) => {
      const sizes = listSizes(match.group, freeCells);
      const prices = match.group.prices.flatMap(({ token }, index) => {
        const amount = amounts.get(token);
        return amount ? { ...amount, size: sizes[index] } : [];
      });
      const doubt = measureDoubt(match, nameCells, prices, new Set(freeCells));
      return { name: joinName(nameCells), section, prices, bounds, doubt };
    }),
  );

  const names = removeItemNumbers(dishes.map(dish => dish.name));
  const pageDoubt = getPageDoubt(dishes.map(dish => dish.doubt));
  return dishes.map(
    ({ name, section, prices, bounds, doubt: lineDoubt }, index) => {
      const doubt = { ...lineDoubt, pageDoubt };
      const item = {
        name: names[index] ?? name,
        section,
        prices: prices.map(({ price, size }) => ({ amount: price, size })),
        isLowConfidence: isDoubtful(doubt),
      };
      return { item, bounds, doubt };
    },
  );
}
