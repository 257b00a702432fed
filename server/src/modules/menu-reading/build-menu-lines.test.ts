import { expect, test } from 'vitest';
import { listDishPrices, US } from '../../test/menu-reading.js';
import { buildMenuLines } from './build-menu-lines.js';
import type { MenuItem } from './menu-item.js';

function createItem(
  name: string,
  amount: string,
  fields: Partial<MenuItem> = {},
): MenuItem {
  return {
    name,
    section: null,
    prices: [{ amount }],
    isLowConfidence: false,
    ...fields,
  };
}

test('a dish that is repeated at one price gives one line', () => {
  expect(
    listDishPrices([
      createItem('Mac & cheese', '8.00'),
      createItem('MAC AND CHEESE', '8.00'),
    ]),
  ).toEqual(['Mac & cheese 8.00']);
});

test.each([
  [
    'section',
    { section: 'Sandwiches' },
    { section: 'Mains' },
    ['Parmesan (Sandwiches) 9.00', 'Parmesan (Mains) 18.00'],
  ],
  [
    'menu',
    { menuTitle: 'lunch' },
    { menuTitle: 'dinner' },
    ['Parmesan (Lunch) 9.00', 'Parmesan (Dinner) 18.00'],
  ],
  ['position', {}, {}, ['Parmesan 9.00', 'Parmesan (2) 18.00']],
])(
  'a name that is repeated at another price is told apart by its %s',
  (_source, first, second, expected) => {
    expect(
      listDishPrices([
        createItem('Parmesan', '9.00', first),
        createItem('Parmesan', '18.00', second),
      ]),
    ).toEqual(expected);
  },
);

test('a diet mark moves from the name to the vegetarian flag', () => {
  expect(
    buildMenuLines([createItem('Falafel wrap (V)', '6.50')], US),
  ).toMatchObject([{ dish: 'Falafel wrap', isVegetarian: true }]);
});

test('a drink is flagged as not a meal', () => {
  const lines = buildMenuLines(
    [createItem('Lamb gyro', '8.75'), createItem('Iced tea', '2.50')],
    US,
  );

  expect(lines.map(line => line.isSideOrDrink)).toEqual([false, true]);
});

test('a price far from all others is an outlier', () => {
  const items = ['8.00', '9.00', '10.00', '850.00'].map(amount =>
    createItem(`Curry ${amount}`, amount),
  );

  expect(buildMenuLines(items, US).map(line => line.isOutlier)).toEqual([
    false,
    false,
    false,
    true,
  ]);
});

test('a long name is cut to the limit before its size', () => {
  const [line] = buildMenuLines(
    [
      createItem('Soup '.repeat(30), '', {
        prices: [{ amount: '4.00', size: 'Cup' }],
      }),
    ],
    US,
  );

  expect(line!.dish).toMatch(/^.{60,74} \(Cup\)$/);
});

test('a name that starts with "with" gets its section', () => {
  const items = ['Duck', 'Tofu'].map(section =>
    createItem('With curry sauce', '9.00', { section }),
  );

  expect(listDishPrices(items)).toEqual([
    'With curry sauce (Duck) 9.00',
    'With curry sauce (Tofu) 9.00',
  ]);
});

test.each([
  ['IPA BEER', 'IPA beer'],
  ['TURKEY BLT', 'Turkey BLT'],
  ['宮保雞丁 Kung Pao Chicken', 'Kung Pao Chicken'],
])('the name %s becomes %s', (name, expected) => {
  expect(buildMenuLines([createItem(name, '9.00')], US)[0]!.dish).toBe(
    expected,
  );
});
