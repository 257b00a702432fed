import { isSamePrice } from './compare-prices.ts';
import { createDishMatcher } from './dish-name.ts';

/**
 * Returns for each scanned line the listed dish that it is a misreading of, if any: one with nearly
 * its name and exactly its price, which no other line of the scan names.
 */
export function findMisreadDishes<
  Dish extends { dishName: string; currentPrice: string },
>(
  lines: readonly { dish: string; price: string }[],
  listedDishes: readonly Dish[],
): (Dish | undefined)[] {
  const findDish = createDishMatcher(listedDishes);
  const matches = lines.map(line => findDish(line.dish));
  return lines.map((line, index) => {
    const match = matches[index];
    const isMisread =
      match &&
      !match.isExact &&
      isSamePrice(line.price, match.dish.currentPrice) &&
      matches.filter(other => other?.dish === match.dish).length === 1;
    return isMisread ? match.dish : undefined;
  });
}
