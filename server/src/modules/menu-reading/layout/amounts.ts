import { parsePrice, type PriceRules } from '../../../domain/parse-price.js';
import { getMedian } from '../../../integrations/ocr/statistics.js';
import { getShare } from './geometry.js';
import type { PriceToken } from './price-tokens.js';

export interface Amount {
  price: string;
  /** Whether a digit is unclear, or the value was inferred from the page's other prices. */
  isLowConfidence: boolean;
}

const MIN_CLEAR_CONFIDENCE = 96;
const MIN_DIGIT_CONFIDENCE = 92;
/** The digits that `₹`, `$`, `€` and `£` are mistaken for. */
const SIGN_LOOKALIKE_PATTERN = /^[235678]\d/;
const MAX_TYPICAL_RATIO = 3;
/** Currencies whose limit is this high are often printed in thousands: "25" for 25,000. */
const MIN_LIMIT_FOR_THOUSANDS = 10_000_000;

function isSimilar(a: number, b: number): boolean {
  return Math.max(a / b, b / a) <= MAX_TYPICAL_RATIO;
}

function getValue(number: string, rules: PriceRules): number {
  const result = parsePrice(number, rules);
  return result.price ? Number(result.price) : NaN;
}

function startsUnclearly({ word }: PriceToken): boolean {
  return (word.characterConfidences[0] ?? 0) < MIN_CLEAR_CONFIDENCE;
}

function wasSignSkipped({ word }: PriceToken): boolean {
  return word.glyphCount > word.text.length;
}

function hasDigitBelow(minConfidence: number, { word }: PriceToken): boolean {
  // The first character may be a currency sign, which the models read poorly.
  return word.characterConfidences.some(
    (confidence, index) =>
      index > 0 &&
      /\d/.test(word.text.charAt(index)) &&
      confidence < minConfidence,
  );
}

/**
 * On a page that prints currency signs, a price without one may have had it read as a digit: `₹45`
 * as `345`. An unclear first digit is removed. A clear one is kept, as `mayStartWithSign`.
 */
function removeMisreadSigns(tokens: PriceToken[]) {
  const hasSigns =
    getShare(
      tokens,
      token =>
        token.prefix !== '' || startsUnclearly(token) || wasSignSkipped(token),
    ) >= 0.6;
  return tokens.map(token => {
    const isSuspect =
      hasSigns &&
      token.prefix === '' &&
      !wasSignSkipped(token) &&
      SIGN_LOOKALIKE_PATTERN.test(token.number);
    const isMisread = isSuspect && startsUnclearly(token);
    return {
      token,
      number: isMisread ? token.number.slice(1) : token.number,
      mayStartWithSign: isSuspect && !isMisread,
    };
  });
}

/** Returns the amount of each token, in order, or null where it is no valid price. */
export function readAmounts(
  tokens: PriceToken[],
  rules: PriceRules,
): (Amount | null)[] {
  const readings = removeMisreadSigns(tokens);
  const decimals = readings.filter(({ number }) => /[.,]\d\d$/.test(number));
  const hasDecimals = decimals.length >= 0.5 * readings.length;
  const median = getMedian(
    (hasDecimals ? decimals : readings)
      .map(({ number }) => getValue(number, rules))
      .filter(Boolean),
  );
  const isInThousands =
    Number(rules.maxPrice) >= MIN_LIMIT_FOR_THOUSANDS && median < 1000;
  // Where most prices are doubtful, as handwritten ones are, the clear ones are no more reliable.
  const isPageUnclear =
    getShare(tokens, token => hasDigitBelow(MIN_CLEAR_CONFIDENCE, token)) > 0.5;
  const isTypical = (number: string) =>
    isSimilar(getValue(number, rules), median);

  return readings.map(({ token, number, mayStartWithSign }) => {
    const corrections = [
      ...(hasDecimals && /^\d{3,}$/.test(number)
        ? [number.replace(/\d\d$/, '.$&')]
        : []),
      ...(mayStartWithSign ? [number.slice(1)] : []),
    ];
    const correction = isTypical(number)
      ? undefined
      : corrections.find(isTypical);
    const text = correction ?? number;
    const result = parsePrice(
      isInThousands && getValue(text, rules) < 1000 ? `${text}k` : text,
      rules,
    );
    const isLowConfidence =
      correction !== undefined ||
      mayStartWithSign ||
      isPageUnclear ||
      hasDigitBelow(MIN_DIGIT_CONFIDENCE, token);
    return result.price ? { price: result.price, isLowConfidence } : null;
  });
}

/** Whether `price` is far from the rest of the page: hardly any other is within a factor of 3. */
export function isOutlier(price: string, pagePrices: string[]): boolean {
  const similarCount =
    pagePrices.filter(other => isSimilar(Number(other), Number(price))).length -
    1;
  return (
    pagePrices.length >= 4 &&
    similarCount < Math.min(3, 0.1 * pagePrices.length)
  );
}

/** Whether `price` is far from another size of its dish and from the page's median, as one that lost a digit is. */
export function isSizeOutlier(
  price: string,
  sizePrices: string[],
  pagePrices: string[],
): boolean {
  const value = Number(price);
  return (
    sizePrices.some(other => !isSimilar(Number(other), value)) &&
    !isSimilar(getMedian(pagePrices.map(Number)), value)
  );
}
