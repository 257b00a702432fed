import type { MenuLine } from '../../../api/menuScans';
import {
  isPriceOutlier,
  isSameDishName,
  parsePrice,
  type PriceRules,
} from '../../../domain';
import { i18n } from '../../../i18n';
import type { PriceLine } from '../../../offline/queueTypes';
import { isSideOrDrinkName } from '../../prices/isSideOrDrinkName';
import { collapseWhitespace, findMeal } from '../../prices/nameMatching';
import { validateDishName } from '../../prices/validateDishName';

export const MAX_LINE_COUNT = 200;

/** Why a line starts unticked. */
export type LineFlag = 'lowConfidence' | 'outlier' | 'changed' | 'repeated';

export interface ReviewLine {
  isTicked: boolean;
  dishName: string;
  /** As typed. */
  price: string;
  /** Null on an added line until the user touches the switch; the name decides meanwhile. */
  isSideOrDrink: boolean | null;
  flag: LineFlag | null;
}

export interface ReviewValues {
  lines: ReviewLine[];
}

/** A dish that the restaurant already lists. */
export interface KnownMeal {
  dishName: string;
  currentPrice: string;
  isSideOrDrink: boolean;
}

export const BLANK_LINE: ReviewLine = {
  isTicked: true,
  dishName: '',
  price: '',
  isSideOrDrink: null,
  flag: null,
};

function getFlag(
  line: MenuLine,
  earlierLines: MenuLine[],
  knownMeal: KnownMeal | undefined,
): LineFlag | null {
  if (line.isLowConfidence) {
    return 'lowConfidence';
  }
  if (line.isOutlier) {
    return 'outlier';
  }
  if (knownMeal && isPriceOutlier(line.price, knownMeal)) {
    return 'changed';
  }
  return earlierLines.some(({ dish }) => isSameDishName(dish, line.dish))
    ? 'repeated'
    : null;
}

export function convertScannedLines(
  lines: MenuLine[],
  meals: readonly KnownMeal[],
): ReviewLine[] {
  const arePricesWhole = lines.every(({ price }) =>
    Number.isInteger(Number(price)),
  );
  return lines.map((line, index) => {
    const knownMeal = findMeal(meals, line.dish);
    const flag = getFlag(line, lines.slice(0, index), knownMeal);
    return {
      isTicked: flag === null,
      dishName: line.dish,
      price: arePricesWhole ? String(Number(line.price)) : line.price,
      isSideOrDrink: knownMeal?.isSideOrDrink ?? line.isSideOrDrink,
      flag,
    };
  });
}

export function convertQueuedLines(lines: PriceLine[]): ReviewLine[] {
  return lines.map(line => ({ ...line, isTicked: true, flag: null }));
}

/** Whether Save takes `line`: it is ticked, and not an added line that was left blank. */
export function isIncluded(line: ReviewLine): boolean {
  return line.isTicked && `${line.dishName}${line.price}`.trim() !== '';
}

export function isSideOrDrinkLine(line: ReviewLine): boolean {
  return line.isSideOrDrink ?? isSideOrDrinkName(line.dishName);
}

/** Returns what is wrong with the name of `line`, given the lines above it. */
export function validateLineName(
  line: ReviewLine,
  earlierLines: ReviewLine[],
): string | undefined {
  const isRepeated = earlierLines.some(
    other => other.isTicked && isSameDishName(other.dishName, line.dishName),
  );
  return (
    validateDishName(line.dishName) ??
    (isRepeated ? i18n.t('line.dishRepeated', { ns: 'menuScan' }) : undefined)
  );
}

/** Converts the included lines of a valid form for the queue. */
export function convertToPriceLines(
  lines: ReviewLine[],
  rules: PriceRules,
): PriceLine[] {
  return lines.filter(isIncluded).map(line => ({
    dishName: collapseWhitespace(line.dishName),
    price: parsePrice(line.price, rules).price ?? line.price,
    isSideOrDrink: isSideOrDrinkLine(line),
  }));
}
