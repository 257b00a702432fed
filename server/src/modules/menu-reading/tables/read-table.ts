import { parsePrice } from '../../../domain/parse-price.js';
import { removeItemNumbers } from '../item-names.js';
import { MenuFileError, type MenuDocument } from '../menu-file.js';
import type { MenuItem, MenuLocale } from '../menu-item.js';
import { createPriceError } from '../price-messages.js';
import { readHeader, type Columns } from './columns.js';

export type TableReading = Pick<MenuDocument, 'items' | 'warnings'>;

const MAX_TITLE_ROWS = 20;
const TOTAL_PATTERN = /^(grand |sub)?(total|sum|average):?$/i;
const YES_PATTERN = /^(y|yes|true|x|v|1|✓|✔|veg\w*)$/i;

/** Returns the header row's index and columns, or null if the table has none. */
export function findHeader(rows: string[][]) {
  for (const [index, row] of rows.slice(0, MAX_TITLE_ROWS).entries()) {
    const columns = readHeader(row);
    if (columns) return { index, columns };
  }
  return null;
}

/** Returns the amounts of a price cell, which may hold several: "8 / 12". Words, such as "market price", give none. */
function readAmounts(text: string, location: string, locale: MenuLocale) {
  if (!/\p{Nd}/u.test(text)) return [];
  return text.split(/\s*[/|]\s*(?=\p{Sc}? ?\d)/u).map(part => {
    const { price, error } = parsePrice(part.replace(/^'/, ''), locale);
    if (error) throw createPriceError(location, text, error, locale);
    return price;
  });
}

function assertColumnCount(row: string[], header: string[], location: string) {
  if (row.slice(header.length).some(Boolean)) {
    throw new MenuFileError(
      `${location} has more values than the header has columns. Put quotation marks around a name or price that holds the separator.`,
    );
  }
}

/** Reads the rows under a header. An empty section or restaurant cell, as merged cells leave, repeats the one above. */
export function readTable(
  rows: string[][],
  header: { index: number; columns: Columns },
  locale: MenuLocale,
): TableReading {
  const { columns } = header;
  const items: MenuItem[] = [];
  const warnings: string[] = [];
  let section: string | null = null;
  let restaurantName: string | undefined;

  for (const [index, row] of rows.entries()) {
    if (index <= header.index || readHeader(row)) continue;
    const location = `Row ${index + 1}`;
    const getCell = (column?: number) =>
      column === undefined ? '' : (row[column] ?? '');
    const name = getCell(columns.dish);
    if (row.some(cell => TOTAL_PATTERN.test(cell))) continue;
    assertColumnCount(row, rows[header.index] ?? [], location);
    if (![restaurantName, ''].includes(getCell(columns.restaurant))) {
      restaurantName = getCell(columns.restaurant);
      section = null;
    }
    section = getCell(columns.section) || section;

    const prices = columns.prices.flatMap(column =>
      readAmounts(getCell(column.index), location, locale).map(amount => ({
        amount,
        size: column.size ?? (getCell(columns.size) || undefined),
      })),
    );
    const filledCells = row.filter(Boolean);
    if (name && prices.length > 0) {
      const isVegetarian = YES_PATTERN.test(getCell(columns.vegetarian));
      items.push({
        name,
        section,
        restaurantName,
        prices,
        isVegetarian,
        isLowConfidence: false,
      });
    } else if (prices.length > 0) {
      warnings.push(`${location} was left out: it has a price but no dish.`);
    } else if (
      filledCells.length === 1 &&
      columns.section === undefined &&
      !getCell(columns.restaurant)
    ) {
      section = filledCells[0] ?? null;
    } else if (name) {
      warnings.push(`${location} was left out: “${name}” has no price.`);
    }
  }
  const names = removeItemNumbers(items.map(item => item.name));
  return {
    items: items.map((item, index) => ({ ...item, name: names[index] ?? '' })),
    warnings,
  };
}
