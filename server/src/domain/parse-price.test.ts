import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatPrice } from './format-price.ts';
import { parsePrice } from './parse-price.ts';

const RULES = {
  USD: { currency: 'USD', currencyDigits: 2, maxPrice: '10000' },
  EUR: { currency: 'EUR', currencyDigits: 2, maxPrice: '10000' },
  INR: { currency: 'INR', currencyDigits: 2, maxPrice: '10000' },
  BRL: { currency: 'BRL', currencyDigits: 2, maxPrice: '10000' },
  PEN: { currency: 'PEN', currencyDigits: 2, maxPrice: '10000' },
  TND: { currency: 'TND', currencyDigits: 3, maxPrice: '10000' },
  JPY: { currency: 'JPY', currencyDigits: 0, maxPrice: '10000' },
  IDR: { currency: 'IDR', currencyDigits: 2, maxPrice: '10000000' },
  VND: { currency: 'VND', currencyDigits: 0, maxPrice: '10000000' },
};

test.each([
  ['8.50', 'EUR', '8.50'],
  ['8,50', 'EUR', '8.50'],
  ['8,5', 'EUR', '8.50'],
  ['€ 8.50 ', 'EUR', '8.50'],
  ['1,200', 'INR', '1200.00'],
  ['1 200', 'INR', '1200.00'],
  ['₹1200', 'INR', '1200.00'],
  ['Rs. 1200/-', 'INR', '1200.00'],
  ['१२००', 'INR', '1200.00'],
  ['25.000', 'IDR', '25000.00'],
  ['25,000', 'IDR', '25000.00'],
  ['25k', 'IDR', '25000.00'],
  ['4,750', 'TND', '4.750'],
  ['4.750', 'TND', '4.750'],
  ['8.50 EUR', 'EUR', '8.50'],
  ['８.５０', 'EUR', '8.50'],
  ['1,200.50', 'EUR', '1200.50'],
  ['1 200,5', 'EUR', '1200.50'],
  ['.99', 'USD', '0.99'],
  ['US$ 0,99', 'USD', '0.99'],
  ['10k', 'USD', '10000.00'],
  ['1.2k', 'INR', '1200.00'],
  ['25 K', 'IDR', '25000.00'],
  ['Rp25.000,-', 'IDR', '25000.00'],
  ['25.000,00', 'IDR', '25000.00'],
  ['4.75', 'TND', '4.750'],
  ['8€50', 'EUR', '8.50'],
  ['8,50\u00a0€', 'EUR', '8.50'],
  ['12,-', 'EUR', '12.00'],
  ['1.200,50', 'EUR', '1200.50'],
  ['Rs.50', 'INR', '50.00'],
  ['$.99', 'USD', '0.99'],
  ['US$ 7.', 'USD', '7.00'],
  ['07.25 usd', 'USD', '7.25'],
  ['4.500', 'USD', '4.50'],
  ['10,000.00', 'USD', '10000.00'],
  ['R$ 25,90', 'BRL', '25.90'],
  ['S/. 12.50', 'PEN', '12.50'],
  ['٤٫٧٥٠', 'TND', '4.750'],
  ['1.200,500', 'TND', '1200.500'],
  ['８５０円', 'JPY', '850'],
  ['Rp 27,5rb', 'IDR', '27500.00'],
  ['1.250.000', 'IDR', '1250000.00'],
  ['45.000đ', 'VND', '45000'],
] as const)('parses %j in %s as %s', (text, currency, price) => {
  expect(parsePrice(text, RULES[currency])).toEqual({ price });
});

test.each([
  ['0', 'USD', 'notPositive'],
  ['-3', 'USD', 'notPositive'],
  ['-$3', 'USD', 'notPositive'],
  ['abc', 'USD', 'notNumber'],
  ['', 'USD', 'empty'],
  ['4.5.0', 'USD', 'separators'],
  ['1e3', 'USD', 'notNumber'],
  ['4 50', 'USD', 'separators'],
  ['10000.01', 'USD', 'tooHigh'],
  ['8.500', 'EUR', 'ambiguous'],
  ['8.5001', 'USD', 'tooManyDecimals'],
  ['€8', 'USD', 'otherCurrency'],
] as const)('rejects %j in %s as %s', (text, currency, error) => {
  expect(parsePrice(text, RULES[currency])).toEqual({ error });
});

describe('properties', () => {
  const options = { seed: 20270110, numRuns: 1000 };
  const anyRules = fc.constantFrom(...Object.values(RULES));
  const anyPrice = anyRules.chain(rules => {
    const scale = 10 ** rules.currencyDigits;
    return fc
      .integer({ min: 1, max: Number(rules.maxPrice) * scale })
      .map(units => ({ rules, amount: units / scale }));
  });

  test('parses any price that formatPrice returns', () => {
    fc.assert(
      fc.property(anyPrice, ({ rules, amount }) => {
        const { price } = parsePrice(formatPrice(`${amount}`, rules), rules);

        expect(Number(price)).toBe(amount);
      }),
      options,
    );
  });

  test('parses any price as any keypad locale writes it', () => {
    const anyLocale = fc.constantFrom(
      'en-US',
      'en-IN',
      'de-DE',
      'de-CH',
      'fr-FR',
      'ar-EG',
      'mr-IN',
      'bn-BD',
    );
    fc.assert(
      fc.property(anyPrice, anyLocale, ({ rules, amount }, locale) => {
        const text = amount.toLocaleString(locale, {
          minimumFractionDigits: rules.currencyDigits,
        });

        expect(Number(parsePrice(text, rules).price)).toBe(amount);
      }),
      options,
    );
  });

  test('parses any amount as Intl formats it with the currency sign', () => {
    const anyLocale = fc.constantFrom(
      'en-US',
      'de-DE',
      'fr-FR',
      'en-IN',
      'pt-BR',
    );
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1_000_000 }),
        anyLocale,
        (cents, locale) => {
          const text = (cents / 100).toLocaleString(locale, {
            style: 'currency',
            currency: 'EUR',
          });

          expect(parsePrice(text, RULES.EUR)).toEqual({
            price: (cents / 100).toFixed(2),
          });
        },
      ),
      options,
    );
  });

  test('an accepted price is in range and parses to itself', () => {
    const anyText = fc.string({
      unit: fc.constantFrom(...'0123456789015., k$€-'),
      maxLength: 9,
    });
    fc.assert(
      fc.property(anyText, anyRules, (text, rules) => {
        const { price = '' } = parsePrice(text, rules);
        fc.pre(price !== '');

        expect(Number(price)).toBeGreaterThan(0);
        expect(Number(price)).toBeLessThanOrEqual(Number(rules.maxPrice));
        expect(parsePrice(price, rules)).toEqual({ price });
      }),
      options,
    );
  });
});
