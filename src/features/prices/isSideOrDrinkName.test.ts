import { isSideOrDrinkName } from './isSideOrDrinkName';

test.each([
  'Mango lassi',
  'Water 500 ml',
  'Iced tea (large)',
  'Side of rice',
  'Café com leite',
  'Garlic naan',
])('%j is a drink or side', name => {
  expect(isSideOrDrinkName(name)).toBe(true);
});

test.each([
  'Coffee-rubbed brisket',
  'Burger and fries',
  'Thali + lassi',
  'Butter chicken with naan',
  'Prawn cocktail',
  'Steak',
  '',
])('%j is a meal', name => {
  expect(isSideOrDrinkName(name)).toBe(false);
});
