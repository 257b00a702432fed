import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  GERMANY,
  INDIA,
  listDishPrices,
  US,
} from '../../../test/menu-reading.js';
import { readText } from './read-text.js';

function readLines(text: string, locale = US) {
  return listDishPrices(readText(text, locale).items, locale);
}

test.each([
  'Falafel wrap 6.50\nLamb gyro 9',
  'Falafel wrap $6.50\r\n\r\nLamb gyro $9\r\n',
  'Falafel wrap\t6,50\nLamb gyro\t9,00',
  'Falafel wrap, 6.50\nLamb gyro, 9.00',
  'Falafel wrap;6.50\nLamb gyro;9',
  '- **Falafel wrap** — $6.50\n- **Lamb gyro** — $9',
  '1. Falafel wrap ....... 6.5\n2. Lamb gyro ....... 9',
  '$6.50 Falafel wrap\n$9 Lamb gyro',
  'Falafel wrap\n$6.50\nLamb gyro\n$9',
  'Falafel wrap\nwith tahini, pickles and salad\n$6.50\n\nLamb gyro\nwith onion and tomato\n$9',
  'Call 512-555-0102\nOpen 11:00 to 21:00\n\nFALAFEL\u00a0WRAP\u00a0$6.50\nLAMB GYRO $9',
  'Price\tDish\n6.50\tFalafel wrap\n9\tLamb gyro',
])('%j gives the same two lines', text => {
  expect(readLines(text)).toEqual(['Falafel wrap 6.50', 'Lamb gyro 9.00']);
});

test.each([
  'Lentil soup Cup 4 / Bowl 6',
  'Lentil soup, cup $4, bowl $6',
  'Lentil soup $4 cup / $6 bowl',
  'Lentil soup\nCup 4.00\nBowl 6.00',
  'Cup / Bowl\nLentil soup 4 / 6',
])('%j gives a line for each size', text => {
  expect(readLines(text)).toEqual([
    'Lentil soup (Cup) 4.00',
    'Lentil soup (Bowl) 6.00',
  ]);
});

test('a number in a name stays in it', () => {
  expect(
    readLines('Chicken 65 180\nMasala dosa ₹90\n2 Idli Rs. 40/-', INDIA),
  ).toEqual(['Chicken 65 180.00', 'Masala dosa 90.00', '2 Idli 40.00']);
});

test('a heading is the section of the lines under it', () => {
  const { items } = readText(
    'WRAPS\nFalafel wrap 6.50\nLamb gyro 9\n\nFrom the oven\nCheese pie 4',
    US,
  );

  expect(items.map(item => item.section)).toEqual([
    'WRAPS',
    'WRAPS',
    'From the oven',
  ]);
});

test('a heading over nothing but fillings is the dish', () => {
  expect(
    readLines('Green curry 11\n\nPAD THAI\nChicken 12\nTofu 10').slice(1),
  ).toEqual(['Pad thai (Chicken) 12.00', 'Pad thai (Tofu) 10.00']);
});

test.each([
  [
    'Suppe 4,50\nSchnitzel 8.500',
    /^Line 2: the price “8.500” could have decimals or thousands/,
  ],
  ['Suppe $4.50', /^Line 1: the price “\$4.50” is not in EUR/],
])('%j is rejected with its line and the cause', (text, message) => {
  expect(() => readText(text, GERMANY)).toThrow(message);
});

test('any list of dishes and prices is read back', () => {
  const names = fc.shuffledSubarray(
    ['Pad thai', 'Cheese pizza', 'Beef pho', 'Fish and chips', 'Dal makhani'],
    { minLength: 1 },
  );
  const cents = fc.array(fc.integer({ min: 100, max: 9999 }), {
    minLength: 5,
    maxLength: 5,
  });
  fc.assert(
    fc.property(
      names,
      cents,
      fc.constantFrom(' ', ' $', ' - ', '\t', ': ', ' ... '),
      (dishes, amounts, separator) => {
        const formatLines = (text: string) =>
          dishes.map(
            (dish, index) =>
              `${dish}${text}${(amounts[index]! / 100).toFixed(2)}`,
          );

        expect(readLines(formatLines(separator).join('\n'))).toEqual(
          formatLines(' '),
        );
      },
    ),
    { seed: 1 },
  );
});
