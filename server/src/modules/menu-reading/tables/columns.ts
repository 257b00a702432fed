import { normalizeSearchText } from '../../../domain/search-text.js';
import { MenuFileError } from '../menu-file.js';
import { isSizeName } from '../vocabulary.js';

/** The index of each kind of column in a table. */
export interface Columns {
  dish: number;
  prices: { index: number; size?: string }[];
  section?: number;
  size?: number;
  restaurant?: number;
  vegetarian?: number;
}

const HEADING_PATTERNS = {
  dish: /^(menu |food )?(dish(es)?|items?|meals?|products?|food|plato|prato|piatto|plat|gericht|speise|artikel)( name| title)?$/,
  name: /^(name|title|nombre|nome|nom|bezeichnung|description)$/,
  section:
    /^(menu )?(section|category|course|group|heading|type|seccion|categoria|categorie|kategorie)( name)?$/,
  size: /^(size|portion|variant|variation|option|tamano|taille|grosse)( name)?$/,
  restaurant: /^(restaurante?|place|venue|business|ristorante)( name)?$/,
  vegetarian: /^(is )?(vegetarian|veg|veggie|vegan)$/,
};
const PRICE_WORD_PATTERN =
  /\b(prices?|cost|amount|rate|precio|pre[cç]o|prix|preis|prezzo|valor|harga)(?!\p{L})/iu;
const CURRENCY_NOTE_PATTERN =
  /\p{Sc}|\b(in )?(usd|eur|gbp|inr|rs|[a-z]{3}(?=\)))\b/giu;

function findPriceColumns(row: string[]): Columns['prices'] {
  const columns = row.map((heading, index) => {
    const spacedHeading = heading.replace(/_|(?<=\p{Ll})(?=\p{Lu})/gu, ' ');
    const remainder = spacedHeading
      .replace(PRICE_WORD_PATTERN, '')
      .replace(CURRENCY_NOTE_PATTERN, '')
      .replace(/^[\s():-]+|[\s():.-]+$/g, '');
    const isSize =
      isSizeName(remainder) &&
      !HEADING_PATTERNS.size.test(normalizeSearchText(heading));
    return {
      heading,
      index,
      remainder,
      isSize,
      isPrice: PRICE_WORD_PATTERN.test(spacedHeading),
    };
  });
  const sizeColumns = columns.filter(column => column.isSize);
  const priceColumns = columns.filter(
    column => column.isPrice && !column.isSize,
  );
  if (priceColumns.length === 0 || sizeColumns.length > 1) {
    return columns
      .filter(
        column => column.isSize || (column.isPrice && column.remainder === ''),
      )
      .map(({ index, remainder }) => ({ index, size: remainder || undefined }));
  }
  const plainColumns = priceColumns.filter(
    ({ heading, remainder }) => /price/i.test(heading) && remainder === '',
  );
  const chosenColumns = plainColumns.length === 1 ? plainColumns : priceColumns;
  if (chosenColumns.length > 1) {
    const headings = chosenColumns
      .map(column => `“${column.heading}”`)
      .join(' and ');
    throw new MenuFileError(
      `The columns ${headings} could each hold the price. Keep one, or name them by size, such as Small and Large.`,
    );
  }
  return chosenColumns.map(({ index }) => ({ index }));
}

/**
 * Returns the columns that `row` names, or null if it is not a header row.
 *
 * @throws MenuFileError if several columns could hold the price.
 */
export function readHeader(row: string[]): Columns | null {
  const headings = row.map(heading =>
    normalizeSearchText(heading.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' ')),
  );
  function findColumn(kind: keyof typeof HEADING_PATTERNS) {
    const index = headings.findIndex(heading =>
      HEADING_PATTERNS[kind].test(heading),
    );
    return index === -1 ? undefined : index;
  }
  const nameIndex = headings.indexOf('name');
  const dish =
    findColumn('dish') ?? (nameIndex === -1 ? findColumn('name') : nameIndex);
  if (dish === undefined) return null;
  const prices = findPriceColumns(row);
  if (prices.length === 0) return null;
  return {
    dish,
    prices,
    section: findColumn('section'),
    size: findColumn('size'),
    restaurant: findColumn('restaurant'),
    vegetarian: findColumn('vegetarian'),
  };
}
