import type { PriceSpread } from './schemas.js';

const ROUND_MANTISSAS = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10];
const BUCKET_WIDTH_MANTISSAS = [1, 2, 5, 10];
const MAX_BUCKET_COUNT = 30;

/** The quantiles at which budgets are offered, among restaurants' cheapest meals and among all meals. */
const CHEAPEST_MEAL_QUANTILES = [0.2, 0.45, 0.7, 0.9];
const MEAL_QUANTILES = [0.08, 0.25, 0.5, 0.75];
/** A price just above a round one, such as 16, gives that step instead of the next, 20. */
const STEP_TOLERANCE = 0.9;

function roundUp(value: number, mantissas: number[]): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  const mantissa = mantissas.find(item => item * magnitude >= value) ?? 10;
  return mantissa * magnitude;
}

function getQuantiles(prices: number[], quantiles: number[]): number[] {
  const sortedPrices = prices.toSorted((first, second) => first - second);
  return quantiles.flatMap(
    quantile => sortedPrices[Math.floor(quantile * prices.length)] ?? [],
  );
}

function formatSteps(steps: number[], currencyDigits: number): string[] {
  return [...new Set(steps.map(step => step.toFixed(currencyDigits)))];
}

/** Up to four round prices that split restaurants' `cheapestPrices` into useful shares, ascending. */
export function choosePriceSteps(
  cheapestPrices: number[],
  currencyDigits: number,
): string[] {
  const steps = getQuantiles(cheapestPrices, CHEAPEST_MEAL_QUANTILES).map(
    price => roundUp(price, ROUND_MANTISSAS),
  );
  return formatSteps(steps, currencyDigits);
}

/** A histogram of `prices` in buckets of a round width, and the range of their middle half. */
export function describePriceSpread(
  prices: number[],
  currencyDigits: number,
): PriceSpread | null {
  const [min, low, high, top] = getQuantiles(prices, [0, 0.25, 0.75, 0.95]);
  if (!min || !low || !high || !top) {
    return null;
  }
  // A few very dear menus would otherwise squeeze the rest into a few buckets.
  const max = Math.min(top, 2 * high);
  // In the currency's smallest unit, so that the division is exact.
  const scale = 10 ** currencyDigits;
  const width = roundUp(
    Math.max((max * scale) / MAX_BUCKET_COUNT, 1),
    BUCKET_WIDTH_MANTISSAS,
  );
  const getBucketIndex = (price: number) =>
    Math.ceil(Math.round(Math.min(price, max) * scale) / width);
  const formatBound = (index: number) =>
    ((index * width) / scale).toFixed(currencyDigits);
  const steps = getQuantiles(prices, MEAL_QUANTILES).map(price =>
    roundUp(Math.max(price * STEP_TOLERANCE, min), ROUND_MANTISSAS),
  );
  const indexes = prices.map(getBucketIndex);
  const firstIndex = getBucketIndex(min);
  return {
    buckets: Array.from(
      { length: getBucketIndex(max) - firstIndex + 1 },
      (_, offset) => ({
        maxPrice: formatBound(firstIndex + offset),
        mealCount: indexes.filter(index => index === firstIndex + offset)
          .length,
      }),
    ),
    typicalMinPrice: formatBound(getBucketIndex(low)),
    typicalMaxPrice: formatBound(getBucketIndex(high)),
    steps: formatSteps(steps, currencyDigits),
  };
}
