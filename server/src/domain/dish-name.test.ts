import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createDishMatcher,
  hasContactDetails,
  isSameDishName,
  normalizeDishName,
} from './dish-name.ts';

test.each([
  ['Pad Thai', ' pad  thai '],
  ['Pad Thai', 'PAD THAI'],
  ['Pad Thai', 'Pad-Thai'],
  ['Mac and cheese', 'Mac & cheese'],
  ['Mac and cheese', 'Mac&cheese'],
  ['Mac and cheese', "Mac 'n' cheese"],
  ['Mac and cheese', 'Mac’n’cheese'],
  ['Mac and cheese', 'Mac N’ Cheese'],
  ['Mac and cheese', 'Mac-n-cheese'],
  ['Burger with fries', 'Burger w/ fries'],
  ['Burger with onions', 'Burger W/onions'],
  ['Burger without bun', 'Burger w/o bun'],
])('%j is the same dish as %j', (first, second) => {
  expect(isSameDishName(first, second)).toBe(true);
});

test.each([
  ['दाल', 'दिल'],
  ['Taco', 'Tacos'],
  ['Menu n 5', 'Menu and 5'],
  ['Slaw/fries', 'Sla with fries'],
])('%j is not the same dish as %j', (first, second) => {
  expect(isSameDishName(first, second)).toBe(false);
});

test('a normalised name is unchanged by normalisation', () => {
  const word = fc.constantFrom('mac', '&', "'n'", 'w/', 'Đậu', '5', '-', 'N');
  fc.assert(
    fc.property(fc.array(word), words => {
      const key = normalizeDishName(words.join(' '));

      expect(normalizeDishName(key)).toBe(key);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['Taco', 'Tacos'],
  ['Chicken sandwiches', 'Chicken sandwich'],
  ['Beef patty', 'Beef patties'],
  ['Taco dorado', 'Tacos dorados'],
  ['Chicken curry', 'Chiken curry'],
  ['Chicken curry', 'Chicekn curry'],
  ['Burrito', 'Burrite'],
  ['Cheeseburger', 'Cheese burger'],
])('%j is a near match for %j', (dishName, typedName) => {
  expect(createDishMatcher([{ dishName }])(typedName)).toEqual({
    dish: { dishName },
    isExact: false,
  });
});

test.each([
  ['Combo 1', 'Combo 2'],
  ['Combo A', 'Combo B'],
  ['10pc wings', '20pc wings'],
  ['Ham toast', 'Jam toast'],
  ['Chicken curry', 'Chiken cury'],
  ['红烧牛肉面', '红烧猪肉面'],
])('%j is no match for %j', (dishName, typedName) => {
  expect(createDishMatcher([{ dishName }])(typedName)).toBeUndefined();
});

test('the same dish takes precedence over a near match', () => {
  const findDish = createDishMatcher([
    { dishName: 'Tacos' },
    { dishName: 'Taco' },
  ]);

  expect(findDish('taco')).toEqual({
    dish: { dishName: 'Taco' },
    isExact: true,
  });
});

test.each([
  ['Order at https://example.test', true],
  ['www.tacos.example', true],
  ['Best tacos at cheapeats.com', true],
  ['Call (512) 555-0142', true],
  ['Tacos 555-0142', true],
  ['Thali +91 98765 43210', true],
  ['455. Chicken fried rice', false],
  ['Chicken 65', false],
  ['Wings 6/12/18/24', false],
  ['B.L.T. on rye', false],
  ['Kronenbourg 1664 33 cl', false],
])('%j holds contact details: %s', (name, expected) => {
  expect(hasContactDetails(name)).toBe(expected);
});
