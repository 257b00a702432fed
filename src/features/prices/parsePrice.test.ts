import fc from 'fast-check';
import { formatPrice } from '../../format';
import { parsePrice, validatePrice } from './parsePrice';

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
  ['1,200', 'INR', '1200'],
  ['1 200', 'INR', '1200'],
  ['₹1200', 'INR', '1200'],
  ['Rs. 1200/-', 'INR', '1200'],
  ['१२००', 'INR', '1200'],
  ['25.000', 'IDR', '25000'],
  ['25,000', 'IDR', '25000'],
  ['25k', 'IDR', '25000'],
  ['4,750', 'TND', '4.750'],
  ['4.750', 'TND', '4.750'],
  ['8€50', 'EUR', '8.50'],
  ['8,50\u00a0€', 'EUR', '8.50'],
  ['12,-', 'EUR', '12'],
  ['1.200,50', 'EUR', '1200.50'],
  ['Rs.50', 'INR', '50'],
  ['$.99', 'USD', '0.99'],
  ['US$ 7.', 'USD', '7'],
  ['07.25 usd', 'USD', '7.25'],
  ['4.500', 'USD', '4.50'],
  ['10,000.00', 'USD', '10000'],
  ['R$ 25,90', 'BRL', '25.90'],
  ['S/. 12.50', 'PEN', '12.50'],
  ['٤٫٧٥٠', 'TND', '4.750'],
  ['1.200,500', 'TND', '1200.500'],
  ['８５０円', 'JPY', '850'],
  ['Rp 27,5rb', 'IDR', '27500'],
  ['1.250.000', 'IDR', '1250000'],
  ['45.000đ', 'VND', '45000'],
] as const)('reads %j in %s as %s', (text, currency, price) => {
  expect(parsePrice(text, RULES[currency])).toEqual({ price });
});

test.each([
  ['0', 'USD', 'The price must be more than 0.'],
  ['-3', 'USD', 'The price must be more than 0.'],
  ['abc', 'USD', 'Enter the price as a number.'],
  ['10000.01', 'USD', 'The price can’t be more than $10,000.'],
  ['4.5.0', 'USD', 'Check the dots, commas and spaces in this price.'],
  [' ', 'USD', 'Enter the price.'],
  ['8 50', 'USD', 'Check the dots, commas and spaces in this price.'],
  ['1,200,5', 'USD', 'Check the dots, commas and spaces in this price.'],
  ['4.755', 'USD', 'Use at most 2 decimal places.'],
  ['8.5', 'JPY', 'Prices in JPY are whole numbers.'],
  ['€8', 'USD', 'Prices here are in USD.'],
  ['99c', 'USD', 'Enter the price as a number.'],
  ['2 for 5', 'USD', 'Enter the price as a number.'],
  ['1e3', 'USD', 'Enter the price as a number.'],
  ['1'.repeat(33), 'USD', 'Enter the price as a number.'],
] as const)('refuses %j in %s with its cause', (text, currency, message) => {
  expect(validatePrice(text, RULES[currency])).toBe(message);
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

  test('reads back any price that the app displays', () => {
    fc.assert(
      fc.property(anyPrice, ({ rules, amount }) => {
        const { price } = parsePrice(formatPrice(`${amount}`, rules), rules);

        expect(Number(price)).toBe(amount);
      }),
      options,
    );
  });

  test('reads any price as any keypad locale writes it', () => {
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

  test('accepts only text that gives a valid price, which reads back unchanged', () => {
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
