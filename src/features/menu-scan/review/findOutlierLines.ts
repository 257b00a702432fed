import { findOutlierBasis, parsePrice } from '../../../domain';
import type { RestaurantChoice } from '../../../offline/queueTypes';
import { resolveChoices } from '../../prices/dishChoices';
import type { PriceOutlier } from '../../prices/OutlierDialog';
import {
  findKnownMeal,
  getLineTraits,
  isIncluded,
  type DishFinder,
  type ReviewLine,
} from './reviewLines';

/** With fewer prices than this, one typo can move the median. */
const MIN_MEDIAN_PRICE_COUNT = 3;

export type OutlierLine = PriceOutlier & { index: number };

function getMedianPrice(prices: string[]): string | undefined {
  return prices.length < MIN_MEDIAN_PRICE_COUNT
    ? undefined
    : [...prices].sort((first, second) => Number(first) - Number(second))[
        Math.floor(prices.length / 2)
      ];
}

/**
 * Returns the included lines of a valid form whose prices need confirming. In a city with no
 * reference price, the median of the menu's meals is used as one.
 */
export function findOutlierLines(
  lines: ReviewLine[],
  city: RestaurantChoice['city'],
  findDish: DishFinder,
): OutlierLine[] {
  const dishes = lines.flatMap((line, index) => {
    const { price } = parsePrice(line.price, city);
    const { isSideOrDrink } = resolveChoices(
      line.choices,
      getLineTraits(line, findDish),
    );
    return isIncluded(line) && price
      ? { index, dishName: line.dishName, price, isSideOrDrink }
      : [];
  });
  const mealPrices = dishes
    .filter(dish => !dish.isSideOrDrink)
    .map(dish => dish.price);
  const referencePrice = city.referencePrice ?? getMedianPrice(mealPrices);

  return dishes.flatMap(({ isSideOrDrink, ...dish }): OutlierLine | [] => {
    const basis = findOutlierBasis(dish.price, {
      currentPrice: findKnownMeal(findDish, dish.dishName)?.currentPrice,
      referencePrice,
      isSideOrDrink,
    });
    if (!basis) {
      return [];
    }
    const isMedian = basis.kind === 'referencePrice' && !city.referencePrice;
    return {
      ...dish,
      basis: isMedian ? { ...basis, kind: 'menuMedian' } : basis,
    };
  });
}
