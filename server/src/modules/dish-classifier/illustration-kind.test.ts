import { expect, test } from 'vitest';
import { getIllustrationKind } from './index.js';

test.each([
  ['Bacon cheeseburger and fries', 'US', 'burger'],
  ['Two al pastor tacos', 'US', 'taco'],
  ['Pork bánh mì', 'US', 'sandwich'],
  ['Beef noodle soup', 'US', 'noodles'],
  ['Falafel plate', 'US', 'falafel'],
  ['Fried chicken dinner', 'US', 'chicken'],
  ['Two eggs, grits and toast', 'US', 'egg'],
  ['Fish and chips', 'GB', 'seafood'],
  ['Masala dosa', 'IN', 'flatbread'],
  ['Chicken biryani', 'IN', 'rice'],
  ['Sopa de pollo', 'MX', 'soup'],
  ['Torta de jamón', 'MX', 'sandwich'],
  ['Jägerschnitzel', 'DE', 'meat'],
  ['Pierogi ruskie', 'PL', 'dumpling'],
  ['Flat white', 'GB', 'coffee'],
  ['Root beer', 'US', 'soft_drink'],
  ['The Usual', 'US', null],
])('%j in %s is illustrated as %s', (dishName, countryCode, expected) => {
  expect(getIllustrationKind({ dishName }, countryCode)).toBe(expected);
});

test.each([
  ['Hawaiian', 'Pizzas', 'pizza'],
  ['Margarita', 'Pizzas', 'pizza'],
  ['Grilled chicken', 'Salads', 'salad'],
  ['Grilled chicken', 'Mains', 'chicken'],
  ['Chicken', 'Burgers & wraps', 'chicken'],
  ['Hot dog', 'Burgers', 'hot_dog'],
])('%j under %j is illustrated as %s', (dishName, section, expected) => {
  expect(getIllustrationKind({ dishName, section }, 'US')).toBe(expected);
});
