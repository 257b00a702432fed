import type { RestaurantDetail } from '../../../api/restaurants';
import { groupMenuSections, type MenuSection } from '../../../domain';
import { i18n } from '../../../i18n';

export type RestaurantMeal = RestaurantDetail['meals'][number];

export interface HeadingRow {
  type: 'heading';
  key: string;
  title: string;
  hasMeals: boolean;
}

/** A `sidesHeading` separates a section's meals from its other dishes. A dish's `key` is its id. */
export type MenuRow =
  | HeadingRow
  | { type: 'sidesHeading'; key: string }
  | { type: 'dish'; key: string; meal: RestaurantMeal };

const t = i18n.getFixedT(null, 'restaurants');

function createDishRow(meal: RestaurantMeal): MenuRow {
  return { type: 'dish', key: meal.id, meal };
}

function listSectionRows(
  { key, heading, dishes }: MenuSection<RestaurantMeal>,
  sectionIndex: number,
): MenuRow[] {
  const meals = dishes.filter(dish => !dish.isSideOrDrink);
  const sides = dishes.filter(dish => dish.isSideOrDrink);
  const hasMeals = meals.length > 0;
  const mealsTitle = t(
    sectionIndex === 0 ? 'prices.meals' : 'prices.moreMeals',
  );
  const title = heading ?? (hasMeals ? mealsTitle : t('prices.sidesAndDrinks'));
  const sidesHeading: MenuRow = {
    type: 'sidesHeading',
    key: `sides of ${key}`,
  };
  return [
    { type: 'heading', key, title, hasMeals },
    ...meals.map(createDishRow),
    ...(hasMeals && sides.length > 0 ? [sidesHeading] : []),
    ...sides.map(createDishRow),
  ];
}

/** The rows of a menu's list: each section's heading, then its dishes. */
export function listMenuRows(meals: RestaurantMeal[]): MenuRow[] {
  return groupMenuSections(meals).flatMap(listSectionRows);
}
