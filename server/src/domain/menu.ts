import { normalizeSearchText } from './search-text.ts';

interface SectionedDish {
  section: string | null;
  isSideOrDrink: boolean;
}

export interface MenuSection<Dish> {
  /** Unique within a menu. */
  key: string;
  /** As the menu prints it. Dishes with none form two sections: the meals, and the drinks and sides. */
  heading: string | null;
  mealCount: number;
  dishes: Dish[];
}

function getSectionKey({ section, isSideOrDrink }: SectionedDish): string {
  if (section) {
    return `heading:${normalizeSearchText(section)}`;
  }
  return isSideOrDrink ? 'sides' : 'meals';
}

/** 0 for a section that is at least half meals, 1 for one with fewer, and 2 for one with none. */
function getSectionRank({ mealCount, dishes }: MenuSection<unknown>): number {
  if (mealCount === 0) {
    return 2;
  }
  return mealCount * 2 >= dishes.length ? 0 : 1;
}

/** Groups `dishes` by heading, with the sections of meals first. Otherwise it keeps the order of `dishes`. */
export function groupMenuSections<Dish extends SectionedDish>(
  dishes: Dish[],
): MenuSection<Dish>[] {
  const sectionsByKey = new Map<string, MenuSection<Dish>>();
  for (const dish of dishes) {
    const key = getSectionKey(dish);
    const section = sectionsByKey.get(key) ?? {
      key,
      heading: dish.section,
      mealCount: 0,
      dishes: [],
    };
    section.dishes.push(dish);
    section.mealCount += dish.isSideOrDrink ? 0 : 1;
    sectionsByKey.set(key, section);
  }
  return [...sectionsByKey.values()].sort(
    (first, second) => getSectionRank(first) - getSectionRank(second),
  );
}

/** A dish's name under its section's heading, which makes a qualifier such as "(Sandwiches)" redundant. */
export function removeSectionQualifier({
  dishName,
  section,
}: {
  dishName: string;
  section: string | null;
}): string {
  const qualifier = ` (${section})`.toLowerCase();
  return section && dishName.toLowerCase().endsWith(qualifier)
    ? dishName.slice(0, -qualifier.length)
    : dishName;
}

/** With fewer ranking meals the typical one is the cheapest, and a page shows no figures. */
export const MIN_MEAL_COUNT_FOR_FIGURES = 3;

interface PricedDish {
  currentPrice: string;
  label: string;
  exclusionReason: string | null;
}

export interface MenuSummary<Dish> {
  cheapestMeal: Dish;
  /** The median by price. Of two middle meals it is the cheaper, so that its price is on the menu. */
  typicalMeal: Dish;
  rankingMealCount: number;
  /** Counts every dish, as `dishCount` does. */
  verifiedCount: number;
  dishCount: number;
}

/** Null if no meal ranks. */
export function summarizeMenu<Dish extends PricedDish>(
  dishes: Dish[],
): MenuSummary<Dish> | null {
  const meals = dishes
    .filter(dish => dish.exclusionReason === null)
    .sort(
      (first, second) =>
        Number(first.currentPrice) - Number(second.currentPrice),
    );
  const cheapestMeal = meals[0];
  const typicalMeal = meals[Math.floor((meals.length - 1) / 2)];
  if (!cheapestMeal || !typicalMeal) {
    return null;
  }
  return {
    cheapestMeal,
    typicalMeal,
    rankingMealCount: meals.length,
    verifiedCount: dishes.filter(dish => dish.label === 'verified').length,
    dishCount: dishes.length,
  };
}
