import type { ItemPrice } from '../menu-item.js';
import { isFillingName, isSizeName } from '../vocabulary.js';
import { canBeName } from './name-score.js';
import type { Token } from './tokenize.js';

/** The prices of one item: consecutive price tokens, with only their sizes between them. */
export interface PriceGroup {
  /** Indexes of the first and last token. */
  start: number;
  end: number;
  prices: ItemPrice[];
  tokens: Token[];
}

const MAX_TOKENS_PER_ITEM = 16;
const SEPARATOR_PATTERN = /^(?:[^\p{L}\d]|\b(?:or|o|ou|oder|each|ea)\b)*$/iu;

function trimLabel(text: string): string {
  return text.replace(/^(?:[^\p{L}\d½]|or )+|[^\p{L}\d"”″]+$/giu, '');
}

/** Whether `token`, which follows `price`, only separates it from another price of the same item. */
function isBetweenSizes(token: Token, price: Token): boolean {
  return (
    SEPARATOR_PATTERN.test(token.text) ||
    isSizeName(trimLabel(token.text)) ||
    (token.cell.lineIndex === price.cell.lineIndex &&
      isFillingName(trimLabel(token.text)))
  );
}

function joinLabel(tokens: Token[]): string {
  return trimLabel(
    tokens
      .filter(token => !SEPARATOR_PATTERN.test(token.text))
      .map(token => token.text)
      .join(' '),
  );
}

/** Removes the size at the end of `token`'s text, as in "with dressing Small", and returns it. */
function takeTrailingSize(token: Token | undefined): string {
  if (!token || token.price) return '';
  const words = trimLabel(token.text).split(' ');
  // The whole text, a quantity with its unit, or one word: the Pie of "Apple Pie Small" is no size.
  const wordCount = [words.length, /^\d/.test(words.at(-2) ?? '') ? 2 : 1].find(
    count => {
      const label = words.slice(-count).join(' ');
      return isSizeName(label) || isFillingName(label);
    },
  );
  if (!wordCount) return '';
  token.text = words.slice(0, -wordCount).join(' ');
  return trimLabel(words.slice(-wordCount).join(' '));
}

/** Returns the size of each price at `indexes`. Sizes stand either before or after their prices. */
function readSizes(tokens: Token[], indexes: number[]): string[] {
  const labels = indexes
    .slice(1)
    .map((end, index) =>
      joinLabel(tokens.slice((indexes[index] ?? 0) + 1, end)),
    );
  if (labels.every(label => label === '')) return [];
  const last = tokens[indexes.at(-1) ?? 0];
  const next = tokens[(indexes.at(-1) ?? 0) + 1];
  const nextLabel = trimLabel(next?.text ?? '');
  const areSizesAfter =
    next?.cell.lineIndex === last?.cell.lineIndex &&
    (isSizeName(nextLabel) || isFillingName(nextLabel));
  if (next && areSizesAfter) {
    next.text = '';
    return [...labels, nextLabel];
  }
  return [takeTrailingSize(tokens[(indexes[0] ?? 0) - 1]), ...labels];
}

/** Whether the prices at `run` and the price at `index` are each nearer to other text than to each other. */
function areInSeparateItems(tokens: Token[], run: number[], index: number) {
  const depth = getSharedDepth(tokens, run.at(-1), index);
  const start = run[0] ?? 0;
  const nameIndex = tokens
    .slice(index, index + MAX_TOKENS_PER_ITEM)
    .findIndex(token => canBeName(token) && !isSizeName(token.text));
  return (
    nameIndex !== -1 &&
    getSharedDepth(tokens, start - 1, start) > depth &&
    getSharedDepth(tokens, index, index + nameIndex) > depth
  );
}

function listPriceRuns(tokens: Token[]): number[][] {
  const runs: number[][] = [];
  let lastPrice: Token | undefined;
  tokens.forEach((token, index) => {
    if (token.price) {
      const run = runs.at(-1);
      if (run && lastPrice && !areInSeparateItems(tokens, run, index))
        run.push(index);
      else runs.push([index]);
      lastPrice = token;
    } else if (lastPrice && !isBetweenSizes(token, lastPrice)) {
      lastPrice = undefined;
    }
  });
  return runs;
}

/** The depth of the smallest node that holds the tokens `start` to `end`. -1 outside the document. */
export function getSharedDepth(tokens: Token[], start?: number, end?: number) {
  if (start === undefined || end === undefined) return -1;
  return tokens
    .slice(start + 1, end + 1)
    .reduce((depth, token) => Math.min(depth, token.sharedDepth), Infinity);
}

/** Site builders print an item's price twice, for narrow and wide screens, and hide one. */
function isRepeatedByNext(
  groups: PriceGroup[],
  index: number,
  tokens: Token[],
) {
  const [group, next] = [groups[index], groups[index + 1]];
  if (!group || !next) return false;
  const depth = getSharedDepth(tokens, group.end, next.start);
  return (
    group.prices[0]?.amount === next.prices[0]?.amount &&
    group.tokens[0]?.cell.style !== next.tokens[0]?.cell.style &&
    depth > getSharedDepth(tokens, groups[index - 1]?.end, group.start) &&
    depth > getSharedDepth(tokens, next.end, groups[index + 2]?.start)
  );
}

/** Groups the prices of `tokens` by item. The sizes that it reads are removed from the text tokens. */
export function groupPrices(tokens: Token[]): PriceGroup[] {
  const groups = listPriceRuns(tokens).map(indexes => {
    const sizes = readSizes(tokens, indexes);
    const priceTokens = indexes.flatMap(index => tokens[index] ?? []);
    return {
      start: indexes[0] ?? 0,
      end: indexes.at(-1) ?? 0,
      tokens: priceTokens,
      prices: priceTokens.map((token, index) => ({
        amount: token.price ?? '',
        size: sizes[index] || undefined,
      })),
    };
  });
  return groups.filter((_, index) => !isRepeatedByNext(groups, index, tokens));
}
