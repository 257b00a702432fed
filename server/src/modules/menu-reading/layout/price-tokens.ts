import type { WordBox } from '../../../integrations/ocr/index.js';
import { getShare, groupIntoColumns, type Span } from './geometry.js';
import { CURRENCY_SIGN } from './normalize-words.js';
import { isSizeName, isUnit } from './vocabulary.js';

/** A word that is taken to be a price. */
export interface PriceToken extends Span {
  word: WordBox;
  /** What was read before the digits: a currency sign, a misreading of one, or nothing. */
  prefix: string;
  /** Digits and separators, followed by `k` for thousands. */
  number: string;
  /** Whether a sign, decimals or a suffix mark the number as a price. */
  isFormatted: boolean;
  /** Whether it follows text on its line, rather than standing apart. */
  isInline: boolean;
}

const PRICE_PATTERN = new RegExp(
  String.raw`^[.,:;'"‘“(+–—-]*(?<prefix>${CURRENCY_SIGN}|[%?&¥ZFRTXzS=]|)(?<number>\d+(?:[.,]\d{1,3})*[kK]?)` +
    String.raw`(?<suffix>\/[-=]?|[.,]-+|${CURRENCY_SIGN}|)[.,:;)|*'’-]*$`,
  'u',
);
const SEPARATOR_PATTERN = /^([|/•·:=–—-]|[._…]+)$/;
const MIN_BARE_NUMBER_CONFIDENCE = 60;

export function isSeparator(word: WordBox | undefined): boolean {
  return word !== undefined && SEPARATOR_PATTERN.test(word.text);
}

function parseToken(word: WordBox, isInline: boolean): PriceToken | null {
  const {
    prefix = '',
    number,
    suffix = '',
  } = PRICE_PATTERN.exec(word.text)?.groups ?? {};
  if (
    number === undefined ||
    !/[1-9]/.test(number) ||
    /^\(\d+\)/.test(word.text)
  )
    return null;
  const isFormatted =
    /\p{Sc}|\p{L}{2}/u.test(prefix) ||
    suffix !== '' ||
    /[.,]\d\d|k/i.test(number);
  const { left, right, baseline, height } = word;
  return {
    word,
    prefix,
    number,
    isFormatted,
    isInline,
    left,
    right,
    baseline,
    height,
  };
}

/** Finds the numbers of one line that could be prices, as opposed to quantities and item numbers. */
function findLineCandidates(words: WordBox[]): PriceToken[] {
  return words.flatMap((word, index) => {
    const isInline = words
      .slice(0, index)
      .some(({ text }) => /\p{L}{2}/u.test(text) && !PRICE_PATTERN.test(text));
    const token = parseToken(word, isInline);
    const next = words[index + 1];
    if (!token || !next) return token ?? [];
    if (isUnit(next.text) && !PRICE_PATTERN.test(words[index + 2]?.text ?? ''))
      return [];
    const isDelimited =
      isSeparator(next) ||
      PRICE_PATTERN.test(next.text) ||
      (isInline &&
        (isSizeName(next.text) ||
          isSeparator(words[index - 1]) ||
          next.left - word.right > word.height));
    const isItemNumber =
      index === 0 && words.some(({ text }) => /\p{L}{3}/u.test(text));
    return token.isFormatted || (isDelimited && !isItemNumber) ? token : [];
  });
}

function isItemNumberColumn(column: PriceToken[]): boolean {
  const steps = column
    .slice(1)
    .map(
      (token, index) => Number(token.number) - Number(column[index]?.number),
    );
  return (
    column.length >= 4 &&
    getShare(column, token => token.isFormatted) < 0.3 &&
    getShare(steps, step => step === 1) > 0.6
  );
}

/**
 * Finds the prices of a page. A bare number counts only where the page's other prices are printed
 * the same way, which keeps the 65 of "Chicken 65" in its name.
 */
export function findPriceTokens(lines: WordBox[][]): PriceToken[] {
  const candidates = lines.flatMap(findLineCandidates);
  const itemNumbers = groupIntoColumns(
    candidates.filter(token => !token.isInline),
  )
    .filter(isItemNumberColumn)
    .flat();
  const tokens = candidates.filter(token => !itemNumbers.includes(token));
  const hasBareInlinePrices =
    getShare(tokens, token => token.isInline && !token.isFormatted) >= 0.25;
  const hasFormattedPrices =
    getShare(tokens, token => token.isFormatted) >= 0.6;

  function isInPriceColumn(token: PriceToken): boolean {
    const neighbours = tokens.filter(
      other =>
        other !== token &&
        !other.isInline &&
        Math.abs(other.right - token.right) < token.height &&
        Math.abs(other.height - token.height) < 0.25 * token.height,
    );
    return neighbours.length >= 2;
  }

  return tokens.filter(token => {
    if (token.isFormatted || isInPriceColumn(token)) return true;
    if (token.isInline) return hasBareInlinePrices;
    return (
      !hasFormattedPrices &&
      (token.number.length > 1 ||
        token.word.confidence >= MIN_BARE_NUMBER_CONFIDENCE)
    );
  });
}
