import { expect, test } from 'vitest';
import { getCurrencySymbol } from './currency-symbols.ts';
import { formatPrice, formatShortPrice } from './format-price.ts';

test.each([
  ['4.5', 'USD', 2, '$4.50'],
  ['9', 'EUR', 2, '€9.00'],
  ['1200.00', 'INR', 2, '₹1,200'],
  ['12.50', 'INR', 2, '₹12.50'],
  ['4.5', 'CAD', 2, '$4.50'],
  ['25000', 'IDR', 2, 'Rp\u00a025,000'],
  ['850', 'JPY', 0, '¥850'],
  ['4.750', 'TND', 3, 'TND\u00a04.750'],
])('formats %s %s', (price, currency, currencyDigits, expected) => {
  expect(formatPrice(price, { currency, currencyDigits })).toBe(expected);
});

test('a short price drops the decimals of a whole amount only', () => {
  const dollars = { currency: 'USD', currencyDigits: 2 };

  expect(formatShortPrice('10.00', dollars)).toBe('$10');
  expect(formatShortPrice('7.50', dollars)).toBe('$7.50');
});

test.each([
  ['USD', '$'],
  ['INR', '₹'],
  ['TND', 'TND'],
])('the symbol of %s is %s', (currency, expected) => {
  expect(getCurrencySymbol(currency)).toBe(expected);
});
