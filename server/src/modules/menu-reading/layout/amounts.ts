import { parsePrice } from '../../../domain/parse-price.js';
import { getMedian, getShare } from '../../../integrations/ocr/statistics.js';
import type { MenuLocale } from '../menu-item.js';
import { findBest } from './geometry.js';
import type { PriceToken } from './price-tokens.js';
import { isExactWord } from './text-style.js';
import { parsePriceText, type PriceText } from './price-words.js';

export interface Amount {
  price: string;
  /** How unlikely the reading is: 0 for a typical price as it was read, and about 1 for each repair or oddity. */
  cost: number;
}

/** How most prices of a page are printed. */
interface PriceFormat {
  prefixShare: number;
  suffixShare: number;
  centsShare: number;
  decimalCount: number;
  roundShare: number;
  isInThousands: boolean;
}

/** A way to read a token. */
interface Hypothesis extends PriceText {
  cost: number;
}

const MIN_CLEAR_CONFIDENCE = 96;
/** Currencies whose limit is this high are often printed in thousands: "25" for 25,000. */
const MIN_LIMIT_FOR_THOUSANDS = 10_000_000;
/** Few dishes cost 300 or more in these, so a page of such prices has lost its decimal points. */
const HIGH_VALUE_CURRENCIES = 'AUD BRL CAD CHF EUR GBP NZD SGD USD'.split(' ');
const OTHER_READING_COST = 0.5;
/** Prices within this factor of their neighbours' median cost nothing. */
const TYPICAL_RATIO = 1.8;
const MINORITY_DISTANCE = 1;
const NEIGHBOUR_COUNT = 9;
/** From this share of prices with cents, one without may have lost its decimal point. */
const MIN_CENTS_SHARE = 0.3;

const countDecimals = ({ number }: PriceText) =>
  /[.,€](\d\d?)$/.exec(number)?.[1]?.length ?? 0;
const isRound = ({ number }: PriceText) => /[05]$/.test(number);
const hasCents = (price: PriceText) => countDecimals(price) > 0;

/** Whether a sign precedes the number: as read, as an unclear first digit, as an unread glyph, or in another reading. */
function showsPrefix({ prefix, word }: PriceToken): boolean {
  return (
    prefix !== '' ||
    (/^[237]\d\d/.test(word.text) &&
      word.characterConfidences.findLastIndex(
        confidence => confidence < MIN_CLEAR_CONFIDENCE,
      ) === 0) ||
    (word.glyphCount > word.text.length && /^\d+$/.test(word.text)) ||
    word.otherReadings.some(text => parsePriceText(text)?.prefix)
  );
}

function getFormat(tokens: PriceToken[], locale: MenuLocale): PriceFormat {
  const areCentsLost =
    HIGH_VALUE_CURRENCIES.includes(locale.currency) &&
    !tokens.some(token => isExactWord(token.word)) &&
    getShare(tokens, token => /^[3-9]\d\d$|^\d{4}$/.test(token.number)) > 0.5;
  return {
    prefixShare: getShare(tokens, showsPrefix),
    suffixShare: getShare(tokens, token => token.suffix !== ''),
    centsShare: areCentsLost ? 1 : getShare(tokens, hasCents),
    roundShare: getShare(tokens, isRound),
    decimalCount: getMedian(tokens.filter(hasCents).map(countDecimals)) || 2,
    isInThousands:
      Number(locale.maxPrice) >= MIN_LIMIT_FOR_THOUSANDS &&
      getShare(tokens, token => /\d{4}|[.,]\d{3}/.test(token.number)) < 0.5,
  };
}

function parseAmount(
  { number, suffix }: PriceText,
  format: PriceFormat,
  locale: MenuLocale,
): string | undefined {
  if (suffix.startsWith('¢') && /^\d\d$/.test(number))
    return parsePrice(`0.${number}`, locale).price;
  const isThousands =
    /^(?:k|rb)/i.test(suffix) ||
    (format.isInThousands && /^\d{1,3}(?:[.,]\d)?$/.test(number));
  return parsePrice(isThousands ? `${number}k` : number, locale).price;
}

/** Lists the repairs of `reading` that the page's format suggests, with `reading` itself. */
function listRepairs(
  reading: Hypothesis,
  { word }: PriceToken,
  format: PriceFormat,
): Hypothesis[] {
  const getEditCost = (index: number) =>
    (word.characterConfidences.at(index) ?? 0) < MIN_CLEAR_CONFIDENCE
      ? 0.3
      : 0.9;
  let hypotheses = [reading];
  const addRepair = (
    repair: (from: Hypothesis) => Partial<Hypothesis> | false,
    cost: number,
  ) => {
    hypotheses = hypotheses.flatMap(from => {
      const change = repair(from);
      return change
        ? [from, { ...from, ...change, cost: from.cost + cost }]
        : from;
    });
  };
  // `₹45` as `345`.
  addRepair(
    ({ prefix, number }) =>
      format.prefixShare > 0.4 &&
      prefix === '' &&
      word.glyphCount <= word.text.length &&
      /^[2-8][1-9]/.test(number) && { prefix: '?', number: number.slice(1) },
    getEditCost(0),
  );
  // `40/-` as `407`.
  addRepair(
    ({ suffix, number }) =>
      format.suffixShare > 0.5 &&
      suffix === '' &&
      /\d[1-9]$/.test(number) && { suffix: '?', number: number.slice(0, -1) },
    getEditCost(-1),
  );
  // `12,00` as `1200`, and `5.5` as `55`.
  addRepair(
    ({ number }) =>
      format.centsShare > MIN_CENTS_SHARE &&
      /^\d+$/.test(number) &&
      number.length > format.decimalCount && {
        number: `${number.slice(0, -format.decimalCount)}.${number.slice(-format.decimalCount)}`,
      },
    0.5,
  );
  // `6,50` as `6,580`.
  addRepair(
    ({ number }) =>
      format.centsShare > 0.5 &&
      /^\d+[.,]\d{3}$/.test(number) && {
        number: number.replace(/\d(\d)$/, '$1'),
      },
    1.5,
  );
  return hypotheses;
}

function getFormatCost(
  hypothesis: Hypothesis,
  token: PriceToken,
  format: PriceFormat,
): number {
  const getMismatch = (share: number, isPresent: boolean) =>
    isPresent ? 0 : Math.max(0, share - 0.5);
  return (
    2.5 *
      getMismatch(
        format.prefixShare,
        hypothesis.prefix !== '' ||
          token.word.glyphCount > token.word.text.length,
      ) +
    getMismatch(format.suffixShare, hypothesis.suffix !== '') +
    1.5 * getMismatch(format.roundShare, isRound(hypothesis)) +
    2 * getMismatch(format.centsShare, hasCents(hypothesis))
  );
}

/** The logarithmic distance of `price` from its neighbours' median, or from two of them that are alike, as cheap extras are. */
function getPriceDistance(price: number, neighbourPrices: number[]): number {
  if (neighbourPrices.length === 0) return 0;
  const getDistance = (other: number) => Math.abs(Math.log(price / other));
  const [, secondNearest = Infinity] = neighbourPrices
    .map(getDistance)
    .sort((a, b) => a - b);
  return Math.min(
    getDistance(getMedian(neighbourPrices)),
    secondNearest + MINORITY_DISTANCE,
  );
}

/**
 * Returns the amount of each token: of its readings and their repairs, the one that best fits the
 * page's format and the prices around it. Text that was not recognised from pixels is never repaired.
 */
export function readAmounts(
  tokens: PriceToken[],
  locale: MenuLocale,
): Map<PriceToken, Amount> {
  const format = getFormat(tokens, locale);
  const references = tokens.flatMap(token => {
    const price = parseAmount(token, format, locale);
    const mayHaveLostCents =
      format.centsShare > MIN_CENTS_SHARE && /^\d{3,}$/.test(token.number);
    return price &&
      !mayHaveLostCents &&
      getFormatCost({ ...token, cost: 0 }, token, format) < 0.3
      ? { token, price: Number(price) }
      : [];
  });
  const amounts = new Map<PriceToken, Amount>();
  for (const token of tokens) {
    const getDistance = (other: PriceToken) =>
      Math.hypot(
        2 * (other.left - token.left),
        other.baseline - token.baseline,
      );
    const neighbours = references
      .filter(reference => reference.token !== token)
      .sort((a, b) => getDistance(a.token) - getDistance(b.token))
      .slice(0, NEIGHBOUR_COUNT);
    const readings = [
      { ...token, cost: 0 },
      ...token.word.otherReadings.flatMap(text => {
        const reading = parsePriceText(text);
        return reading ? { ...reading, cost: OTHER_READING_COST } : [];
      }),
    ];
    const hypotheses = isExactWord(token.word)
      ? readings
      : readings.flatMap(reading => listRepairs(reading, token, format));
    const options = hypotheses
      .flatMap(hypothesis => {
        const price = parseAmount(hypothesis, format, locale);
        if (!price) return [];
        const distance = isExactWord(token.word)
          ? 0
          : getPriceDistance(
              Number(price),
              neighbours.map(({ price }) => price),
            );
        return {
          price,
          cost:
            hypothesis.cost +
            getFormatCost(hypothesis, token, format) +
            Math.max(0, distance - Math.log(TYPICAL_RATIO)),
        };
      })
      .sort((a, b) => a.cost - b.cost);
    // Readings that lead to the same price support each other.
    const best = findBest(options, ({ price }) =>
      options.reduce(
        (sum, other) =>
          sum + (other.price === price ? Math.exp(-3 * other.cost) : 0),
        0,
      ),
    );
    if (best) amounts.set(token, best);
  }
  return amounts;
}
