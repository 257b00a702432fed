import type { MenuLine, MenuLineBox } from '../../../api/menuScans';
import {
  createDishMatcher,
  findMisreadDishes,
  isPriceOutlier,
  isSameDishName,
  normalizeDishName,
  parsePrice,
  type PriceRules,
} from '../../../domain';
import { i18n } from '../../../i18n';
import type { PriceLine } from '../../../offline/queueTypes';
import {
  convertChoicesToFields,
  readChoices,
  type DishChoices,
  type DishTraits,
} from '../../prices/dishChoices';
import { collapseWhitespace } from '../../prices/nameMatching';
import { validateDishName } from '../../prices/validateDishName';

/** Why a line starts unticked. */
export type LineFlag = 'lowConfidence' | 'outlier' | 'changed' | 'repeated';

export interface ReviewLine {
  isTicked: boolean;
  dishName: string;
  /** As typed. */
  price: string;
  section: string | null;
  choices: DishChoices;
  /** What the scan inferred. Absent on a line that was added or queued. */
  scannedTraits?: DishTraits;
  flag: LineFlag | null;
  /** Whether the line started with a flag. It keeps its position and its crop when that is cleared. */
  isDoubtful?: boolean;
  box?: MenuLineBox;
  /** The name as it was read, while the line is taken for a listed dish of a similar name. */
  scannedName?: string | null;
}

export interface ReviewValues {
  lines: ReviewLine[];
}

/** A dish that the restaurant already lists. */
export interface KnownMeal extends DishTraits {
  dishName: string;
  currentPrice: string;
}

export type DishFinder = ReturnType<typeof createDishMatcher<KnownMeal>>;

export function findKnownMeal(
  findDish: DishFinder,
  dishName: string,
): KnownMeal | undefined {
  const match = findDish(dishName);
  return match?.isExact ? match.dish : undefined;
}

/** What the server holds for the line's dish, else what the scan inferred. */
export function getLineTraits(
  line: ReviewLine,
  findDish: DishFinder,
): DishTraits | undefined {
  return findKnownMeal(findDish, line.dishName) ?? line.scannedTraits;
}

export const BLANK_LINE: ReviewLine = {
  isTicked: true,
  dishName: '',
  price: '',
  section: null,
  choices: readChoices(),
  flag: null,
};

function getFlag(
  line: MenuLine,
  isRepeated: boolean,
  knownMeal: KnownMeal | undefined,
): LineFlag | null {
  if (line.isLowConfidence) {
    return 'lowConfidence';
  }
  if (line.isOutlier) {
    return 'outlier';
  }
  if (
    knownMeal &&
    isPriceOutlier(line.price, { currentPrice: knownMeal.currentPrice })
  ) {
    return 'changed';
  }
  return isRepeated ? 'repeated' : null;
}

/** Whether the flag of `line` puts `field` in doubt. */
export function isFieldFlagged(
  { flag }: ReviewLine,
  field: 'dishName' | 'price',
): boolean {
  return (
    flag === 'lowConfidence' ||
    (flag !== null && field === (flag === 'repeated' ? 'dishName' : 'price'))
  );
}

/** Converts a scan for the review. The doubtful lines come first, where they are seen. */
export function convertScannedLines(
  lines: MenuLine[],
  knownMeals: KnownMeal[],
): ReviewLine[] {
  const findDish = createDishMatcher(knownMeals);
  const misreadMeals = findMisreadDishes(lines, knownMeals);
  const arePricesWhole = lines.every(({ price }) =>
    Number.isInteger(Number(price)),
  );
  const keys = lines.map(({ dish }) => normalizeDishName(dish));
  const reviewLines = lines.map((line, index): ReviewLine => {
    const isRepeated = keys.indexOf(normalizeDishName(line.dish)) < index;
    const flag = getFlag(line, isRepeated, findKnownMeal(findDish, line.dish));
    const misreadMeal = misreadMeals[index];
    return {
      isTicked: flag === null,
      dishName: misreadMeal?.dishName ?? line.dish,
      scannedName: misreadMeal ? line.dish : null,
      price: arePricesWhole ? String(Number(line.price)) : line.price,
      section: line.section,
      // The menu's vegetarian mark is in the photo alone, so it is sent as the user's choice.
      choices: { isSideOrDrink: null, isVegetarian: line.isVegetarian || null },
      scannedTraits: {
        isSideOrDrink: line.isSideOrDrink,
        isVegetarian: line.isVegetarian,
      },
      flag,
      isDoubtful: flag !== null,
      box: line.box,
    };
  });
  return [
    ...reviewLines.filter(line => line.isDoubtful),
    ...reviewLines.filter(line => !line.isDoubtful),
  ];
}

/** Returns the heading that goes above the line at `index`, if it starts a group. */
export function getGroupHeading(
  lines: ReviewLine[],
  index: number,
): string | undefined {
  const [previous, line] = [lines[index - 1], lines[index]];
  if (line?.isDoubtful) {
    const count = lines.filter(other => other.isDoubtful).length;
    return previous
      ? undefined
      : i18n.t('review.doubtful', { ns: 'menuScan', count });
  }
  if (!previous) {
    return line?.section ?? undefined;
  }
  return previous.isDoubtful || previous.section !== line?.section
    ? (line?.section ?? i18n.t('review.otherLines', { ns: 'menuScan' }))
    : undefined;
}

export function convertQueuedLines(lines: PriceLine[]): ReviewLine[] {
  return lines.map(line => ({
    isTicked: true,
    dishName: line.dishName,
    price: line.price,
    section: line.section ?? null,
    choices: readChoices(line),
    flag: null,
  }));
}

/** Whether Save takes `line`: it is ticked, and not an added line that was left blank. */
export function isIncluded(line: ReviewLine): boolean {
  return line.isTicked && `${line.dishName}${line.price}`.trim() !== '';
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
    section: line.section ?? undefined,
    ...convertChoicesToFields(line.choices),
  }));
}
