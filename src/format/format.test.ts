import {
  formatAge,
  formatDistance,
  formatPrice,
  formatShortPrice,
  formatTimestamp,
  getCurrencySymbol,
} from '.';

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

test.each([
  [0, '10\u00a0m'],
  [404, '400\u00a0m'],
  [996, '1\u00a0km'],
  [1240, '1.2\u00a0km'],
  [14_400, '14\u00a0km'],
])('formats %d metres as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

describe('times', () => {
  const now = new Date('2027-01-10T09:00');

  test.each([
    ['2027-01-10T09:30', 'Just now'],
    ['2027-01-10T08:58', 'Just now'],
    ['2027-01-10T00:10', 'Today'],
    ['2027-01-09T23:50', 'Yesterday'],
    ['2027-01-07T12:00', '3 days ago'],
    ['2026-12-27T12:00', '2 weeks ago'],
    ['2026-12-01T12:00', 'Last month'],
    ['2026-06-01T12:00', '7 months ago'],
    ['2024-06-01T12:00', '2 years ago'],
  ])('the age of %s is %s', (timestamp, expected) => {
    expect(formatAge(timestamp, now)).toBe(expected);
  });

  test('a timestamp shows its date unless it is from today', () => {
    expect(formatTimestamp('2027-01-10T08:42', now)).toBe('08:42');
    expect(formatTimestamp('2027-01-03T11:42', now)).toBe('3 Jan, 11:42');
  });
});
