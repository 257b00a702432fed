import type { MealRecord } from './records.js';

type PositionedMeal = Pick<MealRecord, 'menuPosition'>;

function listPositions(meals: (PositionedMeal | undefined)[]): number[] {
  return meals.flatMap(meal => meal?.menuPosition ?? []);
}

/**
 * The `menuPosition` of each line of one write. `lineMeals` has each line's stored meal, or undefined for a new dish.
 * One line gives no order. Lines that repeat most of the positioned dishes are a new reading of the whole menu, and take
 * the first positions. Any others are a further page or a list of changes, whose new dishes are appended.
 */
export function assignMenuPositions(
  lineMeals: (PositionedMeal | undefined)[],
  storedMeals: PositionedMeal[],
): (number | null)[] {
  if (lineMeals.length === 1) {
    return lineMeals.map(meal => meal?.menuPosition ?? null);
  }
  const storedPositions = listPositions(storedMeals);
  if (listPositions(lineMeals).length * 2 > storedPositions.length) {
    const firstPosition = Math.min(...storedPositions) - lineMeals.length;
    return lineMeals.map((_, index) => firstPosition + index);
  }
  const nextPosition = Math.max(-1, ...storedPositions) + 1;
  return lineMeals.map(
    (meal, index) => meal?.menuPosition ?? nextPosition + index,
  );
}
