import { expect, test } from 'vitest';
import { isSideOrDrinkName } from './side-or-drink.js';

test.each([
  'Water',
  'Masala chai',
  'Iced tea (Large)',
  'Coke 330ml',
  'Side salad',
  'Garlic naan',
])('%s is a drink or side', name => {
  expect(isSideOrDrinkName(name)).toBe(true);
});

test.each([
  'Coffee-rubbed brisket',
  'Burger and fries',
  'Prawn cocktail',
  'Steak',
  'Fried rice',
])('%s is a meal', name => {
  expect(isSideOrDrinkName(name)).toBe(false);
});
