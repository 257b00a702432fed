const MAX_CURRENT_PRICE_RATIO = 3;
const MAX_RATIO_ABOVE_REFERENCE = 10;
export const MAX_RATIO_BELOW_REFERENCE = 5;

/** What a price is compared with. A null or absent price is not compared. */
export interface OutlierContext {
  /** The dish's current price. */
  currentPrice?: string | null;
  /** The city's reference price. */
  referencePrice?: string | null;
  /** If true, `referencePrice` is ignored, because it describes meals. */
  isSideOrDrink?: boolean;
}

/** No currency has more than three decimals, so thousandths compare exactly. */
function convertToThousandths(price: string): number {
  return Math.round(Number(price) * 1000);
}

function exceedsRatio(price: string, basePrice: string, ratio: number) {
  return convertToThousandths(price) > convertToThousandths(basePrice) * ratio;
}

export function isSamePrice(first: string, second: string): boolean {
  return convertToThousandths(first) === convertToThousandths(second);
}

/** True if `price` is under a fifth of `referencePrice`. */
export function isFarBelowReference(price: string, referencePrice: string) {
  return exceedsRatio(referencePrice, price, MAX_RATIO_BELOW_REFERENCE);
}

/** Returns the price of `context` that makes `price` an outlier, or null if it is none. */
export function findOutlierBasis(
  price: string,
  { currentPrice, referencePrice, isSideOrDrink }: OutlierContext,
): { kind: 'currentPrice' | 'referencePrice'; price: string } | null {
  if (
    currentPrice &&
    (exceedsRatio(price, currentPrice, MAX_CURRENT_PRICE_RATIO) ||
      exceedsRatio(currentPrice, price, MAX_CURRENT_PRICE_RATIO))
  ) {
    return { kind: 'currentPrice', price: currentPrice };
  }
  if (
    referencePrice &&
    !isSideOrDrink &&
    (exceedsRatio(price, referencePrice, MAX_RATIO_ABOVE_REFERENCE) ||
      isFarBelowReference(price, referencePrice))
  ) {
    return { kind: 'referencePrice', price: referencePrice };
  }
  return null;
}

export function isPriceOutlier(
  price: string,
  context: OutlierContext,
): boolean {
  return findOutlierBasis(price, context) !== null;
}
