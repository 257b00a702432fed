import type { PriceRules } from '../../../domain/parse-price.js';
import { normalizeSearchText } from '../../../domain/search-text.js';
import type { TextLine } from '../../../integrations/ocr/index.js';
import { isOutlier, isSizeOutlier, readAmounts } from './amounts.js';
import { findNamePhrases } from './dish-names.js';
import { formatDishName, hasItemNumbers } from './format-dish-name.js';
import { findRight, groupIntoColumns } from './geometry.js';
import { findColumnHeading, findSectionHeading } from './headings.js';
import {
  findPrecedingPrice,
  matchPrices,
  type PriceMatch,
} from './match-prices.js';
import type { MenuItem } from '../menu-item.js';
import { parsePage, type Page } from './page.js';
import type { PriceToken } from './price-tokens.js';
import { isSideOrDrinkHeading, isSizeName } from './vocabulary.js';
import { joinWrappedName } from './wrapped-names.js';

export interface MenuLine {
  dish: string;
  price: string;
  section: string | null;
  isSideOrDrink: boolean;
  isLowConfidence: boolean;
  isOutlier: boolean;
}

const MIN_NAME_CONFIDENCE = 50;

/** Returns `price` and the prices that follow it on its row. */
function listRowPrices(price: PriceToken, page: Page): PriceToken[] {
  const next = findRight(price, page.prices);
  return next && findPrecedingPrice(next, page) === price
    ? [price, ...listRowPrices(next, page)]
    : [price];
}

/** Returns one entry per size of the matched dish. */
function listSizes(
  { phrase, price }: PriceMatch,
  page: Page,
): { token: PriceToken; size?: string }[] {
  if (isSizeName(phrase.text))
    return [{ token: price, size: phrase.text.replace(/[:.]$/, '') }];
  const tokens = listRowPrices(price, page);
  if (tokens.length === 1) return [{ token: price }];
  const headings = tokens.map(token => findColumnHeading(token, page));
  const areDistinct = new Set(headings.filter(Boolean)).size === tokens.length;
  return tokens.map((token, index) => ({
    token,
    size: areDistinct ? headings[index] : `Size ${index + 1}`,
  }));
}

/** Returns the priced dishes of `page` in reading order, with their names as printed. */
function listDishes(page: Page) {
  const matches = matchPrices(page);
  const namePhrases = findNamePhrases(matches, page);
  const names = namePhrases.filter(name => name !== undefined);
  const unpricedPhrases = page.phrases.filter(
    phrase => !namePhrases.includes(phrase),
  );
  const dishes = matches.flatMap((match, index) => {
    const name = namePhrases[index];
    if (!name) return [];
    const text = joinWrappedName(name, match.price.left, page, names);
    const heading =
      findSectionHeading(name, match.price.right, unpricedPhrases) ?? '';
    return listSizes(match, page).map(size => ({
      ...name,
      ...size,
      text,
      heading,
    }));
  });
  return groupIntoColumns(dishes).flat();
}

/** Pairs the dishes of a menu with their prices. A pure function of the recognised word boxes. */
export function pairMenuLines(
  textLines: TextLine[],
  rules: PriceRules,
): MenuLine[] {
  const dishes = listDishes(parsePage(textLines));
  const amounts = readAmounts(
    dishes.map(dish => dish.token),
    rules,
  );
  const pagePrices = amounts.flatMap(amount => amount?.price ?? []);
  const isNumbered = hasItemNumbers(dishes.map(dish => dish.text));

  const lines = dishes.flatMap(({ text, size, heading, confidence }, index) => {
    const amount = amounts[index];
    const dish = formatDishName(text, { size, isNumbered });
    if (!amount || normalizeSearchText(dish) === '') return [];
    const sizePrices = amounts.flatMap((other, otherIndex) =>
      other && dishes[otherIndex]?.text === text ? [other.price] : [],
    );
    return {
      dish,
      price: amount.price,
      section: heading || null,
      isSideOrDrink: isSideOrDrinkHeading(heading),
      isLowConfidence:
        amount.isLowConfidence || confidence < MIN_NAME_CONFIDENCE,
      isOutlier:
        isOutlier(amount.price, pagePrices) ||
        isSizeOutlier(amount.price, sizePrices, pagePrices),
    };
  });
  return lines.filter(
    (line, index) =>
      lines.findIndex(
        ({ dish, price }) => dish === line.dish && price === line.price,
      ) === index,
  );
}

/** Reads the items of pages whose words have positions. */
export function readLayout(pages: TextLine[][], rules: PriceRules): MenuItem[] {
  return pages
    .flatMap(lines => pairMenuLines(lines, rules))
    .map(line => ({
      name: line.dish,
      section: line.section,
      prices: [{ amount: line.price }],
      isLowConfidence: line.isLowConfidence,
    }));
}
