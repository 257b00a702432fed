const QUANTILES = [0.2, 0.45, 0.7, 0.9];
const ROUND_MANTISSAS = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10];

function roundUpPrice(price: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(price));
  const mantissa =
    ROUND_MANTISSAS.find(candidate => candidate * magnitude >= price) ?? 10;
  return mantissa * magnitude;
}

/** Up to four round prices that split `samplePrices` into useful shares, ascending. */
export function choosePriceSteps(
  samplePrices: number[],
  currencyDigits: number,
): string[] {
  const prices = samplePrices.toSorted((first, second) => first - second);
  const steps = QUANTILES.flatMap(quantile => {
    const price = prices[Math.floor(quantile * prices.length)];
    return price === undefined
      ? []
      : [roundUpPrice(price).toFixed(currencyDigits)];
  });
  return [...new Set(steps)];
}
