const OUTLIER_RATIO = 3;

/** No currency has more than three decimals, so thousandths compare exactly. */
function convertToThousandths(price: string): number {
  return Math.round(Number(price) * 1000);
}

export function isSamePrice(first: string, second: string): boolean {
  return convertToThousandths(first) === convertToThousandths(second);
}

/** True if `price` is over three times, or under a third of, `currentPrice`. */
export function isPriceOutlier(price: string, currentPrice: string): boolean {
  const amount = convertToThousandths(price);
  const currentAmount = convertToThousandths(currentPrice);
  return (
    amount > currentAmount * OUTLIER_RATIO ||
    amount * OUTLIER_RATIO < currentAmount
  );
}
