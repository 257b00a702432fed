import { formatCategory, formatCuisines } from './category';

test.each([
  ['other', 'korean', 'Korean'],
  ['other', null, 'Restaurant'],
  ['cafe', 'coffee_shop', 'Café'],
] as const)(
  'category %s with cuisine %s reads "%s"',
  (category, cuisine, expectedText) => {
    expect(formatCategory({ category, cuisine })).toBe(expectedText);
  },
);

test.each([
  [['fish_and_chips', 'south_indian'], 'Fish and Chips, South Indian'],
  [[], 'Seafood'],
])('the cuisines %j read "%s"', (cuisines, expectedText) => {
  expect(formatCuisines({ category: 'seafood', cuisines })).toBe(expectedText);
});
