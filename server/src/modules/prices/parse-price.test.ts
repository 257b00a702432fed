import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parsePrice } from './parse-price.js';

const CENTS = { currencyDigits: 2, maxPrice: '10000' };
const RULES = {
  USD: CENTS,
  EUR: CENTS,
  INR: CENTS,
  IDR: { currencyDigits: 0, maxPrice: '10000000' },
  TND: { currencyDigits: 3, maxPrice: '10000' },
};

test.each([
  [
    'EUR',
    '8.50',
    ['8.50', '8,50', '8,5', '€ 8.50 ', '8,50 €', '8.50 EUR', '８.５０'],
  ],
  ['EUR', '1200.50', ['1.200,50', '1,200.50', '1 200,5']],
  ['USD', '0.99', ['.99', '$0.99', 'US$ 0,99']],
  ['USD', '10000.00', ['10000', '10,000', '10k']],
  ['INR', '1200.00', ['1,200', '1 200', '₹1200', 'Rs. 1200/-', '१२००', '1.2k']],
  [
    'IDR',
    '25000',
    ['25.000', '25,000', '25k', '25 K', 'Rp25.000,-', '25.000,00'],
  ],
  ['TND', '4.750', ['4,750', '4.750', '4.75']],
] as const)('reads each spelling of %s %s', (currency, price, spellings) => {
  expect(spellings.map(text => parsePrice(text, RULES[currency]))).toEqual(
    spellings.map(() => ({ price })),
  );
});

test.each([
  ['0', 'not_positive'],
  ['-3', 'not_positive'],
  ['-$3', 'not_positive'],
  ['abc', 'not_a_number'],
  ['', 'not_a_number'],
  ['4.5.0', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['4 50', 'not_a_number'],
  ['10000.01', 'over_limit'],
  ['8.500', 'ambiguous'],
  ['8.5001', 'too_many_decimals'],
])('refuses USD %j as %s', (text, error) => {
  expect(parsePrice(text, RULES.USD)).toEqual({ error });
});

test('reads any amount as Intl formats it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1_000_000 }),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'en-IN', 'pt-BR'),
      (cents, locale) => {
        const text = new Intl.NumberFormat(locale, {
          style: 'currency',
          currency: 'EUR',
        }).format(cents / 100);
        expect(parsePrice(text, RULES.EUR)).toEqual({
          price: (cents / 100).toFixed(2),
        });
      },
    ),
    { seed: 1 },
  );
});

test('returns a price that reads back unchanged, or an error, for any text', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'0123456789.,k -$/'),
    maxLength: 10,
  });
  fc.assert(
    fc.property(
      textArbitrary,
      fc.constantFrom(...Object.values(RULES)),
      (text, rules) => {
        const result = parsePrice(text, rules);
        fc.pre('price' in result);
        expect(parsePrice(result.price, rules)).toEqual(result);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
