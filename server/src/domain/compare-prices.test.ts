import { expect, test } from 'vitest';
import { isPriceOutlier, isSamePrice } from './compare-prices.ts';

test.each([
  ['85', '8.50', true],
  ['0.85', '8.50', true],
  ['3.31', '1.10', true],
  ['3.30', '1.10', false],
  ['1.10', '3.30', false],
  ['1.09', '3.30', true],
])(
  '%s against a current price of %s is an outlier: %s',
  (price, currentPrice, expected) => {
    expect(isPriceOutlier(price, { currentPrice })).toBe(expected);
  },
);

test.each([
  ['90.01', true],
  ['90', false],
  ['1.80', false],
  ['1.79', true],
])(
  'a meal at %s against a reference price of 9 is an outlier: %s',
  (price, expected) => {
    expect(isPriceOutlier(price, { referencePrice: '9' })).toBe(expected);
  },
);

test('a side or drink is not compared with the reference price', () => {
  expect(
    isPriceOutlier('0.50', { referencePrice: '9', isSideOrDrink: true }),
  ).toBe(false);
});

test('a price with nothing to compare is no outlier', () => {
  expect(isPriceOutlier('9999', { referencePrice: null })).toBe(false);
});

test.each([
  ['7', '7.00', true],
  ['4.751', '4.750', false],
])('%s equals %s: %s', (first, second, expected) => {
  expect(isSamePrice(first, second)).toBe(expected);
});
