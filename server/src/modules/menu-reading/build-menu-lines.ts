import { normalizeDishName } from '../../domain/dish-name.js';
import { MAX_DISH_NAME_LENGTH } from '../../domain/limits.js';
import { groupBy } from '../../group-by.js';
import {
  classifyDishes,
  hasVegetarianEvidence,
} from '../dish-classifier/index.js';
import { formatName, removeSecondScript } from './item-names.js';
import type { MenuItem, MenuLine, MenuLocale } from './menu-item.js';

/** One price of an item. `qualifiers` go in parentheses after `name`. */
interface Entry {
  item: MenuItem;
  name: string;
  section: string | null;
  price: string;
  qualifiers: string[];
}

const FRAGMENT_PATTERN = /^(with|in|mit|avec|con|com) /i;
const MAX_QUALIFIERS_LENGTH = 36;
const MAX_SIMILAR_PRICE_RATIO = 3;
const MIN_PRICES_FOR_OUTLIERS = 4;

function listEntries(item: MenuItem, { countryCode }: MenuLocale): Entry[] {
  const name = formatName(removeSecondScript(item.name, countryCode));
  const section = formatName(item.section ?? '') || null;
  if (normalizeDishName(name) === '') return [];
  // "With curry sauce" names a dish only together with its section.
  const isFragment = FRAGMENT_PATTERN.test(name);
  const unnamedCount = item.prices.filter(price => !price.size).length;
  return item.prices.map(({ amount, size }, index) => {
    const qualifier =
      formatName(size ?? '') || (unnamedCount > 1 ? `Size ${index + 1}` : '');
    const qualifiers = [qualifier, isFragment ? section : null].flatMap(
      text => text || [],
    );
    return { item, name, section, price: amount, qualifiers };
  });
}

function formatDish({ name, qualifiers }: Entry): string {
  const text = qualifiers
    .join(', ')
    .replace(/[()]/g, '')
    .slice(-MAX_QUALIFIERS_LENGTH);
  const suffix = text ? ` (${text.trim()})` : '';
  return name.slice(0, MAX_DISH_NAME_LENGTH - suffix.length).trim() + suffix;
}

function getDishKey(entry: Entry): string {
  return normalizeDishName(formatDish(entry));
}

/** In order of preference, what can distinguish two prices of one name. */
const QUALIFIER_SOURCES: ((entry: Entry, index: number) => string | null)[] = [
  entry => entry.section,
  entry => formatName(entry.item.menuTitle ?? ''),
  (_entry, index) => (index > 0 ? String(index + 1) : null),
];

/** Drops repeats of a dish at one price, and makes the names of the remaining entries unique. */
function resolveRepeats(allEntries: Entry[]): Entry[] {
  const entries = [
    ...groupBy(
      allEntries,
      entry => `${getDishKey(entry)}\n${entry.price}`,
    ).values(),
  ].flatMap(group => group.slice(0, 1));
  for (const getQualifier of QUALIFIER_SOURCES) {
    for (const group of groupBy(entries, getDishKey).values()) {
      const qualifiers = group.map(getQualifier);
      if (new Set(qualifiers).size === 1) continue;
      group.forEach((entry, index) => {
        const qualifier = qualifiers[index];
        if (qualifier && !entry.qualifiers.includes(qualifier))
          entry.qualifiers.push(qualifier);
      });
    }
  }
  return entries;
}

/** Whether hardly any other of `prices` is within a factor of 3 of `price`. */
function isIsolatedPrice(price: number, prices: number[]): boolean {
  const minSimilarCount = Math.min(3, 0.1 * prices.length);
  // Starts at -1, since `prices` includes `price`.
  let similarCount = -1;
  for (const other of prices) {
    if (Math.max(other / price, price / other) <= MAX_SIMILAR_PRICE_RATIO)
      similarCount++;
    if (similarCount >= minSimilarCount) return false;
  }
  return prices.length >= MIN_PRICES_FOR_OUTLIERS;
}

/** Converts the items of one restaurant's menu, from any readers, to one line per dish and price. */
export function buildMenuLines(
  items: MenuItem[],
  locale: MenuLocale,
): MenuLine[] {
  const entries = resolveRepeats(
    items.flatMap(item => listEntries(item, locale)),
  );
  const prices = entries.map(entry => Number(entry.price));
  const sideOrDrinkFlags = classifyDishes(
    entries.map(entry => ({
      dishName: formatDish(entry),
      section: entry.section,
      price: entry.price,
    })),
    {
      referencePrice: locale.referencePrice ?? null,
      countryCode: locale.countryCode,
    },
  );
  return entries.map((entry, index) => ({
    dish: formatDish(entry),
    price: entry.price,
    section: entry.section,
    isSideOrDrink: sideOrDrinkFlags[index] ?? false,
    // The printed name still has its diet marks.
    isVegetarian:
      entry.item.isVegetarian ||
      hasVegetarianEvidence({
        dishName: [entry.item.name, ...entry.qualifiers].join(' '),
        section: entry.section,
      }),
    isLowConfidence: entry.item.isLowConfidence,
    sourceUrl: entry.item.sourceUrl,
    isOutlier: isIsolatedPrice(Number(entry.price), prices),
    ...(entry.item.box && { box: entry.item.box }),
  }));
}
