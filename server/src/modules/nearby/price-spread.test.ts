import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describePriceSpread } from './price-spread.js';

const pricesArbitrary = fc.array(
  fc.integer({ min: 1, max: 1_000_000 }).map(cents => cents / 100),
  { minLength: 1, maxLength: 300 },
);

test('no prices have no spread', () => {
  expect(describePriceSpread([], 2)).toBeNull();
});

test('the typical range covers the middle half of the prices', () => {
  const prices = [6, 8, 8.95, 10, 11, 12.5, 14.75, 28];
  expect(describePriceSpread(prices, 2)).toMatchObject({
    typicalMinPrice: '9.00',
    typicalMaxPrice: '15.00',
  });
});

test('the steps are round prices in a currency with no decimals', () => {
  const prices = [
    25_000, 32_000, 38_000, 45_000, 52_000, 65_000, 78_000, 150_000,
  ];
  expect(describePriceSpread(prices, 0)?.steps).toEqual([
    '25000',
    '40000',
    '50000',
    '80000',
  ]);
});

test('every price is in one of at most 30 buckets', () => {
  fc.assert(
    fc.property(pricesArbitrary, prices => {
      const { buckets } = describePriceSpread(prices, 2)!;
      expect(buckets.length).toBeLessThanOrEqual(30);
      expect(buckets.reduce((sum, bucket) => sum + bucket.mealCount, 0)).toBe(
        prices.length,
      );
    }),
    { seed: 1 },
  );
});

test('every step admits a meal', () => {
  fc.assert(
    fc.property(pricesArbitrary, prices => {
      const { steps } = describePriceSpread(prices, 2)!;
      expect(Number(steps[0])).toBeGreaterThanOrEqual(Math.min(...prices));
    }),
    { seed: 1 },
  );
});

test('a few very dear meals do not widen the buckets', () => {
  const prices = [40, 60, 80, 100, 100, 120, 150, 200, 1200];
  expect(describePriceSpread(prices, 0)?.buckets.at(-1)).toEqual({
    maxPrice: '300',
    mealCount: 1,
  });
});
