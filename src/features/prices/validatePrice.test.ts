import { validatePrice } from './validatePrice';

const RULES = {
  USD: { currency: 'USD', currencyDigits: 2, maxPrice: '10000' },
  EUR: { currency: 'EUR', currencyDigits: 2, maxPrice: '10000' },
  JPY: { currency: 'JPY', currencyDigits: 0, maxPrice: '10000' },
};

test.each([
  ['0', 'USD', 'The price must be more than 0.'],
  ['-3', 'USD', 'The price must be more than 0.'],
  ['abc', 'USD', 'Enter the price as a number.'],
  ['10000.01', 'USD', 'The price can’t be more than $10,000.'],
  ['4.5.0', 'USD', 'Check the dots, commas and spaces in this price.'],
  [' ', 'USD', 'Enter the price.'],
  ['8.500', 'EUR', 'Use 2 decimal places, or leave out the dot for thousands.'],
  ['8 50', 'USD', 'Check the dots, commas and spaces in this price.'],
  ['1,200,5', 'USD', 'Check the dots, commas and spaces in this price.'],
  ['4.755', 'USD', 'Use at most 2 decimal places.'],
  ['8.5', 'JPY', 'Prices in JPY are whole numbers.'],
  ['€8', 'USD', 'Prices here are in USD.'],
  ['99c', 'USD', 'Enter the price as a number.'],
  ['2 for 5', 'USD', 'Enter the price as a number.'],
  ['1e3', 'USD', 'Enter the price as a number.'],
  ['1'.repeat(33), 'USD', 'Enter the price as a number.'],
] as const)('rejects %j in %s with its cause', (text, currency, message) => {
  expect(validatePrice(text, RULES[currency])).toBe(message);
});
