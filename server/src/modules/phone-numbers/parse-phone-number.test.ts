import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { describe, expect, test } from 'vitest';
import {
  findPhoneNumber,
  listWhatsAppForms,
  parsePhoneNumber,
} from './parse-phone-number.js';

describe('parsePhoneNumber', () => {
  test.each([
    ['030/28045678', 'DE', '+493028045678'],
    ['+55 11 8765-4321', undefined, '+5511987654321'],
    ['(21) 9876-5432', 'BR', '+5521998765432'],
    ['(11) 3456-7890', 'BR', '+551134567890'],
    ['011 4321-5678', 'AR', '+541143215678'],
    ['011 15 2345-6789', 'AR', '+5491123456789'],
  ])('parses %j in %s as %s', (text, countryCode, expectedNumber) => {
    expect(parsePhoneNumber(text, countryCode)?.number).toBe(expectedNumber);
  });
});

describe('findPhoneNumber', () => {
  test.each([
    ['030/28045678', 'DE', '+493028045678'],
    ['+49 30 / 280 456 78', 'DE', '+493028045678'],
    ['033203/12345', 'DE', '+493320312345'],
    ['030/28045678 / 030/28045679', 'DE', '+493028045678'],
    ['030 28045678/79', 'DE', '+493028045678'],
    ['02/512.34.56', 'BE', '+3225123456'],
    ['022 2345 6789 / 2345 6790', 'IN', '+912223456789'],
    ['Tel: 512/555-0100', 'US', '+15125550100'],
    ['123 / +1 512 555 0100', 'US', '+15125550100'],
    ['000/28045678', 'DE', undefined],
  ])('finds in %j in %s the number %s', (text, countryCode, expectedNumber) => {
    expect(findPhoneNumber(text, countryCode)?.number).toBe(expectedNumber);
  });

  test('finds the first of two numbers for any country and separator', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...getCountries()),
        fc.constantFrom(';', ', ', ' / ', ' '),
        (countryCode, separator) => {
          const phone = getExampleNumber(countryCode, examples);
          const text = `${phone?.formatInternational()}${separator}+1 512 555 0100`;
          expect(findPhoneNumber(text, countryCode)?.number).toBe(
            phone?.number,
          );
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('listWhatsAppForms', () => {
  test('lists the same forms for an Argentine mobile with and without its 9', () => {
    expect(listWhatsAppForms('+541123456789').sort()).toEqual(
      listWhatsAppForms('+5491123456789').sort(),
    );
  });

  test('lists only itself for a number of another country', () => {
    expect(listWhatsAppForms('+15125550100')).toEqual(['+15125550100']);
  });
});
