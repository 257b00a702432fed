import { mentionsFood } from '../dish-classifier/index.js';
import type { MenuItem, MenuLocale } from './menu-item.js';

const MIN_MENU_ITEMS = 3;
const MIN_FOOD_SHARE = 0.3;
/** A long list of prices needs fewer known words, since its language may be missing from the vocabulary. */
const MIN_LONG_MENU_ITEMS = 20;
const MIN_LONG_MENU_FOOD_SHARE = 0.08;

/** Whether `items` are food and drink, as opposed to other text that stands beside numbers. */
export function isMenu(
  items: MenuItem[],
  { countryCode }: MenuLocale,
): boolean {
  const isLong = items.length >= MIN_LONG_MENU_ITEMS;
  const isFood = (text: string | null) =>
    text !== null &&
    (mentionsFood(text, countryCode) ||
      (isLong && /^[^\p{Script=Latin}]+$/u.test(text)));
  const foodCount = items.filter(
    ({ name, section }) => isFood(name) || isFood(section),
  ).length;
  const minShare = isLong ? MIN_LONG_MENU_FOOD_SHARE : MIN_FOOD_SHARE;
  return (
    items.length >= MIN_MENU_ITEMS &&
    (isLong || items.some(item => isFood(item.name))) &&
    foodCount >= Math.max(2, minShare * items.length)
  );
}
