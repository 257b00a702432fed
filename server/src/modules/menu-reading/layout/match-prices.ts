import {
  findAbove,
  findLeft,
  findRight,
  getCenterX,
  getShare,
  groupIntoColumns,
} from './geometry.js';
import { isPhrase, type Page } from './page.js';
import { isSentence, type Phrase } from './phrases.js';
import type { PriceToken } from './price-tokens.js';
import { isSizeName } from './vocabulary.js';

/** A price and the phrase that it is printed with, which may be a description or a size. */
export interface PriceMatch {
  phrase: Phrase;
  price: PriceToken;
}

/** Prices are often printed, or photographed, up to this far above or below their row. */
const MAX_ROW_OFFSET_IN_HEIGHTS = 1.6;
const DESCRIPTION_PENALTY = 0.45;

/** Returns the price that `price` directly follows on its row, as in a table of sizes. */
export function findPrecedingPrice(
  price: PriceToken,
  page: Page,
): PriceToken | undefined {
  const previous = findLeft(price, page.items);
  if (!previous || isPhrase(previous)) return undefined;
  const isSimilar =
    Math.abs(previous.height - price.height) < 0.3 * price.height;
  return isSimilar && price.left - previous.right < 9 * price.height
    ? previous
    : undefined;
}

function scoreRowMatch(
  phrase: Phrase,
  price: PriceToken,
  page: Page,
  otherColumns: PriceToken[],
): number {
  const offset =
    (phrase.baseline - price.baseline) /
    (MAX_ROW_OFFSET_IN_HEIGHTS * Math.max(phrase.height, price.height));
  if (Math.abs(offset) >= 1 || phrase.right > price.left + price.height)
    return 0;
  const next = findRight(phrase, page.items);
  const isBlocked =
    (next !== undefined && next.right < price.left) ||
    otherColumns.some(
      other =>
        other.left > getCenterX(phrase) &&
        other.right < price.left &&
        Math.abs(other.baseline - price.baseline) < 8 * price.height,
    );
  return isBlocked
    ? 0
    : (1 - offset ** 2) *
        (isSentence(phrase.text) ? 1 - DESCRIPTION_PENALTY : 1);
}

/**
 * Aligns a column of prices with the phrases to its left, keeping the order of both. Aligning the
 * whole column settles prices that lie halfway between two rows.
 */
function matchToLeft(
  column: PriceToken[],
  phrases: Phrase[],
  getScore: (match: PriceMatch) => number,
): PriceMatch[] {
  const sortedPhrases = [...phrases].sort((a, b) => a.baseline - b.baseline);
  const empty = { score: 0, matches: [] as PriceMatch[] };
  // best[i] is the best alignment of the prices so far with the first i phrases.
  let best = [empty];
  for (const price of column) {
    const next = [empty];
    sortedPhrases.forEach((phrase, index) => {
      const before = best[index] ?? empty;
      const score = getScore({ phrase, price });
      const options = [best[index + 1] ?? empty, next[index] ?? empty];
      if (score > 0)
        options.push({
          score: before.score + score,
          matches: [...before.matches, { phrase, price }],
        });
      next.push(options.reduce((a, b) => (b.score > a.score ? b : a)));
    });
    best = next;
  }
  return best.at(-1)?.matches ?? [];
}

/** Matches prices that stand on a line of their own, centered or flush left under their dish. */
function matchToAbove(column: PriceToken[], page: Page): PriceMatch[] {
  return column.flatMap(price => {
    const phrase = findAbove(price, page.items, 3);
    if (!isPhrase(phrase) || isSizeName(phrase.text)) return [];
    const isAligned =
      Math.abs(getCenterX(phrase) - getCenterX(price)) < 1.5 * price.height ||
      Math.abs(phrase.left - price.left) < price.height;
    return isAligned ? { phrase, price } : [];
  });
}

function matchToRight(column: PriceToken[], phrases: Phrase[]): PriceMatch[] {
  return column.flatMap(price => {
    const phrase = findRight(price, phrases);
    return phrase && phrase.left - price.right < 8 * price.height
      ? { phrase, price }
      : [];
  });
}

/** Matches the first price of each row to a phrase. Each column of prices may have its own layout. */
export function matchPrices(page: Page): PriceMatch[] {
  const matches = page.phrases.flatMap(phrase =>
    phrase.inlinePrice ? { phrase, price: phrase.inlinePrice } : [],
  );
  const separatePrices = page.prices.filter(
    price =>
      !matches.some(match => match.price === price) &&
      !findPrecedingPrice(price, page),
  );
  const columns = groupIntoColumns(separatePrices);
  for (const column of columns) {
    const freePhrases = page.phrases.filter(
      phrase => !matches.some(match => match.phrase === phrase),
    );
    const otherColumns = columns
      .filter(other => other !== column && other.length >= 3)
      .flat();
    const above = matchToAbove(column, page);
    const left = matchToLeft(column, freePhrases, ({ phrase, price }) =>
      scoreRowMatch(phrase, price, page, otherColumns),
    );
    const right = matchToRight(column, freePhrases);
    const getCoverage = (candidates: PriceMatch[]) =>
      candidates.length / column.length;
    const isLeftPlausible =
      getShare(left, match => isSentence(match.phrase.text)) < 0.5 &&
      left.length >= above.length;
    if (getCoverage(above) > 0.6 && (column.length > 2 || !isLeftPlausible))
      matches.push(...above);
    else if (
      getCoverage(left) < 0.4 &&
      getCoverage(right) > 0.6 &&
      column.length > 2
    )
      matches.push(...right);
    else matches.push(...left);
  }
  return matches;
}
