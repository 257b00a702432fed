import type { WordBox } from '../../../integrations/ocr/index.js';
import { getShare } from '../../../integrations/ocr/statistics.js';
import { hasAddOnWord, isNotice, isSizeName, isUnit } from '../vocabulary.js';
import {
  getGap,
  groupIntoColumns,
  listRowNeighbours,
  type Span,
} from './geometry.js';
import { LEADER } from './normalize-words.js';
import {
  hasMisreadSign,
  hasPriceSign,
  isMarkedPrice,
  isPriceWord,
  parsePriceText,
  type PriceText,
} from './price-words.js';
import { isExactWord } from './text-style.js';

/** A word that is taken to be a price. */
export interface PriceToken extends Span, PriceText {
  word: WordBox;
  isMarked: boolean;
  /** Whether it follows text on its line with no dot leader or wide gap. */
  isInline: boolean;
  /** Whether it stands in a column of prices. */
  isInColumn: boolean;
  /** Whether a word such as "add" or "extra" stands beside it. */
  isSurcharge: boolean;
}

const SEPARATOR_PATTERN = /^[|/•·:=–—…-]$/;
const PER_UNIT_PATTERN = /^(?:\/\p{L}*|ea\.?|each|pp|\(?(?:v|vg|gf)\)?)$/iu;
const QUANTITY_PREFIX_PATTERN =
  /^(?:for|serves|of|no|nr|para|für|pour|x|page|seite|str|#|c[oó]d)\.?$/i;
const YEAR_PATTERN = /^(?:19\d\d|20[0-3][1-9])$/;
const MAX_CODE_HEIGHT = 0.85;
const MIN_WIDE_GAP = 0.9;
const MIN_LONE_DIGIT_CONFIDENCE = 60;
const MAX_COLUMN_PITCH = 12;

export function isSeparator(word: WordBox | undefined): boolean {
  return word !== undefined && SEPARATOR_PATTERN.test(word.text);
}

/** Uses another reading of `word` if only that one is a price. */
function parseWord(word: WordBox, isAlone: boolean): PriceText | undefined {
  return [
    word.text,
    ...(isAlone || /\d/.test(word.text) ? word.otherReadings : []),
  ]
    .map(parsePriceText)
    .find(
      price =>
        price &&
        /[1-9]/.test(price.number) &&
        !(isExactWord(word) && hasMisreadSign(price)),
    );
}

/** Whether the number at `index` is followed by a unit. The L of "8.50 L 10.50" is a size. */
function isQuantity(words: WordBox[], index: number, price: PriceText) {
  const next = words[index + 1]?.text ?? '';
  const isSizeLabel =
    isSizeName(next) &&
    isPriceWord(words[index + 2]) &&
    Number.parseFloat(price.number) > 2;
  const isLeadingVolume =
    index === 0 && next !== '' && /^0[.,]/.test(price.number);
  return (
    !hasPriceSign(price) &&
    (isUnit(next.split('/')[0] ?? '') ||
      /^[I1]$/.test(next) ||
      isLeadingVolume) &&
    !isSizeLabel
  );
}

/** Whether an unmarked number stands where a price does: last, or before a separator, a size or a gap. */
function isInPricePosition(words: WordBox[], index: number, isInline: boolean) {
  const [previous, word, next] = [
    words[index - 1],
    words[index],
    words[index + 1],
  ];
  if (
    !word ||
    /^[([]/.test(word.text) ||
    QUANTITY_PREFIX_PATTERN.test(previous?.text ?? '')
  )
    return false;
  if (!next) return !isInline || !/[)%]$/.test(word.text);
  if (getGap(word, next) > MIN_WIDE_GAP) return !/\d[.)]$/.test(word.text);
  if (index === 0)
    return words.every(
      other => !/\p{L}{3}/u.test(other.text) || isSizeName(other.text),
    );
  return (
    isSeparator(next) ||
    isPriceWord(next) ||
    (isSeparator(previous) && !/^\p{Ll}/u.test(next.text)) ||
    (isSizeName(next.text) && isPriceWord(words[index + 2])) ||
    words
      .slice(index + 1)
      .every(
        ({ text }) => PER_UNIT_PATTERN.test(text) || !/[\p{L}\d]/u.test(text),
      )
  );
}

function isSurcharge(words: WordBox[], index: number, price: PriceText) {
  const isAddOnWord = ({ text }: WordBox) =>
    hasAddOnWord(text) || /^\+\p{L}/u.test(text);
  const start =
    words.findLastIndex((word, other) => other < index && isPriceWord(word)) +
    1;
  // "Extra cheese" is a line of its own, unlike "add cheese" and "$1 extra".
  const before = words
    .slice(Math.max(start, index - 6), index)
    .filter((word, position) => position > 0 || !/^extra/i.test(word.text));
  const after = words.slice(index + 1);
  return (
    price.prefix.startsWith('+') ||
    before.some(isAddOnWord) ||
    (after.length <= 3 && after.some(isAddOnWord))
  );
}

/** Finds the numbers of one line that could be prices, as opposed to quantities and item numbers. */
function findLineCandidates(words: WordBox[]): PriceToken[] {
  const isInNotice = isNotice(words.map(word => word.text).join(' '));
  return words.flatMap((word, index) => {
    const price = parseWord(word, words.length === 1);
    if (!price || isQuantity(words, index, price)) return [];
    if (isInNotice && !hasPriceSign(price)) return [];
    const previous = words[index - 1];
    const isInline =
      previous !== undefined &&
      previous.text !== LEADER &&
      getGap(previous, word) < 2 &&
      words
        .slice(0, index)
        .some(other => /\p{L}{3}/u.test(other.text) && !isPriceWord(other));
    const isMarked = isMarkedPrice(price);
    if (!isMarked && !isInPricePosition(words, index, isInline)) return [];
    const { left, right, baseline, height } = word;
    return {
      ...price,
      word,
      isMarked,
      isInline,
      isInColumn: false,
      isSurcharge: isSurcharge(words, index, price),
      left,
      right,
      baseline,
      height,
    };
  });
}

function isItemNumberColumn(column: PriceToken[]): boolean {
  const steps = column
    .slice(1)
    .map(
      (token, index) => Number(token.number) - Number(column[index]?.number),
    );
  return (
    getShare(column, token => token.isMarked) < 0.3 &&
    ((column.length >= 4 && getShare(steps, step => step === 1) > 0.6) ||
      (column.length >= 2 &&
        getShare(column, ({ word }) => /^\d+[.)]$/.test(word.text)) > 0.6))
  );
}

/** Sets `isInColumn`, and returns the tokens without those that number the dishes. */
function classifyColumns(tokens: PriceToken[]): PriceToken[] {
  const columns = groupIntoColumns(
    tokens.filter(token => !token.isInline),
    MAX_COLUMN_PITCH,
  );
  const itemNumbers = new Set(columns.filter(isItemNumberColumn).flat());
  const prices = tokens.filter(token => !itemNumbers.has(token));
  for (const token of prices) {
    const neighbours = prices.filter(other => {
      const rise = Math.abs(other.baseline - token.baseline);
      const shift = Math.min(
        Math.abs(other.right - token.right),
        Math.abs(other.left - token.left),
      );
      return (
        other !== token &&
        !other.isInline &&
        other.number.length > Math.min(1, token.number.length - 1) &&
        rise < (token.isInline ? 0.5 : 2) * MAX_COLUMN_PITCH * token.height &&
        shift < 0.6 * token.height + (token.isInline ? 0.05 : 0.2) * rise &&
        Math.abs(other.height - token.height) < 0.25 * token.height &&
        (other.word.confidence >= MIN_LONE_DIGIT_CONFIDENCE ||
          other.number.length > 1)
      );
    });
    token.isInColumn = neighbours.length >= 2;
  }
  return prices;
}

/** Whether `token` is an allergen code or the like: smaller or plainer than the price that follows it on its row. */
function isCodeBeforePrice(
  token: PriceToken,
  prices: PriceToken[],
  words: WordBox[],
): boolean {
  if (token.isMarked) return false;
  // A code is often raised above its row.
  const row = { ...token, baseline: token.baseline + token.height / 2 };
  const price = listRowNeighbours(row, prices, 1).find(other => other.isMarked);
  return (
    price !== undefined &&
    (token.height < MAX_CODE_HEIGHT * price.height ||
      (hasPriceSign(price) &&
        /^\d(?:[.,]\d)*$/.test(token.number) &&
        token.prefix === '')) &&
    !listRowNeighbours(row, words, 1).some(
      word => word.right < price.left && /\p{L}{4}/u.test(word.text),
    )
  );
}

/**
 * Finds the prices of a page. A number counts only where the page's other prices are printed the
 * same way, which keeps the 65 of "Chicken 65" and the 0,33 of "Water 0,33" in their names.
 */
export function findPriceTokens(lines: WordBox[][]): PriceToken[] {
  const allWords = lines.flat();
  const candidates = lines.flatMap(findLineCandidates);
  const tokens = classifyColumns(
    candidates.filter(token => !isCodeBeforePrice(token, candidates, allWords)),
  );
  const tenths = tokens.filter(token => /[.,]\d$/.test(token.number));
  if (tenths.length >= 0.3 * tokens.length)
    tenths.forEach(token => (token.isMarked = true));
  const words = allWords.filter(word => /\p{L}{3}|\d/u.test(word.text));
  const clearTokens = tokens.filter(
    token =>
      token.number.length > 1 || token.isMarked || token.word.confidence >= 85,
  );
  const markedShare = getShare(clearTokens, token => token.isMarked);
  const bareInlineCount = clearTokens.filter(
    token => token.isInline && !token.isMarked,
  ).length;
  const hasBareInlinePrices =
    bareInlineCount >= Math.max(2, 0.2 * clearTokens.length);

  function isEndOfName(token: PriceToken): boolean {
    const isBracketed = /^[^(]*\)$/.test(token.word.text);
    if (
      !token.isInline ||
      token.isInColumn ||
      (hasPriceSign(token) && !isBracketed)
    )
      return false;
    const [nextWord] = listRowNeighbours(token.word, words, 1);
    const next = tokens.find(other => other.word === nextWord);
    return (
      next !== undefined &&
      !next.isInline &&
      (next.isInColumn || next.isMarked) &&
      (!token.isMarked || hasPriceSign(next) || token.number.startsWith('0'))
    );
  }

  return tokens.filter(token => {
    if (isEndOfName(token)) return false;
    if (token.isMarked) return true;
    if (
      token.number.length === 1 &&
      token.word.confidence < MIN_LONE_DIGIT_CONFIDENCE &&
      !token.isInline
    )
      return token.isInColumn && markedShare < 0.6;
    if (token.isInColumn) return token.number.length > 1 || markedShare < 0.8;
    if (YEAR_PATTERN.test(token.number)) return false;
    if (token.isInline)
      return hasBareInlinePrices || (token.prefix !== '' && markedShare > 0.3);
    return markedShare < 0.6 || token.prefix !== '';
  });
}
