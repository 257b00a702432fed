import { isPriceOutlier, isSamePrice } from './comparePrices';

test.each([
  ['85', '8.50', true],
  ['0.85', '8.50', true],
  ['3.31', '1.10', true],
  ['3.30', '1.10', false],
  ['1.10', '3.30', false],
  ['1.09', '3.30', true],
])('%s against a current %s is an outlier: %s', (price, current, expected) => {
  expect(isPriceOutlier(price, current)).toBe(expected);
});

test('prices are equal whatever their trailing zeros', () => {
  expect(isSamePrice('7', '7.00')).toBe(true);
  expect(isSamePrice('4.751', '4.750')).toBe(false);
});
