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
  listDistinctNames,
  listNameCells,
} from './dish-names.js';
import type { Span } from './geometry.js';
import { matchPrices, type Match } from './match-prices.js';
import { parsePage, type Cell, type Page } from './page.js';
import { groupIntoSections, type DishRow } from './sections.js';
import { expandSharedPrices } from './shared-prices.js';
import { listSizes } from './size-headings.js';

export interface LayoutItem {
  item: MenuItem;
  /** Encloses the name and the prices. */
  bounds: Box;
  doubt: DoubtFeatures;
}

interface Dish extends DishRow {
  match: Match;
  nameCells: Cell[];
  bounds: Box;
}

const MAX_CELLS_PER_PRICE = 12;
const MIN_MENU_PRICES = 4;

const listTokens = ({ group }: Match) => group.prices.map(price => price.token);

function getBounds(spans: Span[]): Box {
  return {
    left: Math.min(...spans.map(span => span.left)),
    right: Math.max(...spans.map(span => span.right)),
    top: Math.min(...spans.map(span => span.baseline - span.height)),
    bottom: Math.max(...spans.map(span => span.baseline)),
  };
}

function findDishes(page: Page): Dish[] {
  const matches = expandSharedPrices(matchPrices(page));
  // A page of unpriced dishes may still mention the price of a sauce.
  if (
    matches.length <
    Math.min(MIN_MENU_PRICES, page.cells.length / MAX_CELLS_PER_PRICE)
  )
    return [];
  const habits = getNameHabits(matches);
  return matches.map(match => {
    const parent = findParent(match.name, habits);
    const nameCells = [
      ...(parent ? [parent] : []),
      ...listNameCells(match, page, habits),
    ];
    const bounds = getBounds([...nameCells, ...listTokens(match)]);
    return {
      ...match.name,
      left: bounds.left,
      right: bounds.right,
      match,
      nameCells,
      bounds,
    };
  });
}

/** Reads the items of one page whose words have positions, in reading order. A pure function. */
export function readLayout(
  lines: TextLine[],
  locale: MenuLocale,
): LayoutItem[] {
  const page = parsePage(lines);
  const allDishes = findDishes(page);
  const amounts = readAmounts(
    allDishes.flatMap(dish => listTokens(dish.match)),
    locale,
  );
  const dishes = allDishes.filter(dish =>
    listTokens(dish.match).some(token => amounts.has(token)),
  );
  const usedCells = new Set(dishes.flatMap(dish => dish.nameCells));
  const freeCells = page.cells.filter(cell => !usedCells.has(cell));

  const drafts = [...groupIntoSections(dishes, freeCells)].flatMap(
    ([section, sectionDishes]) => {
      const names = listDistinctNames(
        sectionDishes.map(dish => dish.nameCells),
      );
      return sectionDishes.map(({ match, nameCells, bounds }, dishIndex) => {
        const sizes = listSizes(match.group, freeCells);
        const prices = listTokens(match).flatMap((token, index) => {
          const amount = amounts.get(token);
          return amount ? { ...amount, size: sizes[index] } : [];
        });
        const doubt = measureDoubt(match, nameCells, prices, freeCells);
        return { name: names[dishIndex] ?? '', section, prices, bounds, doubt };
      });
    },
  );

  const names = removeItemNumbers(drafts.map(draft => draft.name));
  const pageDoubt = getPageDoubt(drafts.map(draft => draft.doubt));
  return drafts.map((draft, index) => {
    const doubt = { ...draft.doubt, pageDoubt };
    const item = {
      name: names[index] ?? draft.name,
      section: draft.section,
      prices: draft.prices.map(({ price, size }) => ({ amount: price, size })),
      isLowConfidence: isDoubtful(doubt),
    };
    return { item, bounds: draft.bounds, doubt };
  });
}
