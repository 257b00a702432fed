import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ApiError } from '../../http/api-error.js';
import { emailSchema, parsePhone, PHONE_COUNTRIES } from './addresses.js';

describe('parsePhone', () => {
  it.each([
    ['(512) 555-0123', 'US', '+15125550123'],
    ['07400 123456', 'GB', '+447400123456'],
    ['+44 (0) 7400 123456', 'US', '+447400123456'],
    ['0044 7400 123456', 'US', '+447400123456'],
    ['919876543210', 'IN', '+919876543210'],
    ['٠٥٠١٢٣٤٥٦٧', 'AE', '+971501234567'],
    ['\u202a+1 (512) 555‑0123\u202c', 'IN', '+15125550123'],
    ['+52 1 55 1234 5678', undefined, '+525512345678'],
  ])('reads %j in %s as %s', (text, countryCode, expected) => {
    expect(parsePhone(text, countryCode).number).toBe(expected);
  });

  it.each([
    ['555', 'US'],
    ['not a number', 'US'],
    ['5125550123', undefined],
    ['5125550123', 'ZZ'],
  ])('rejects %j in %s', (text, countryCode) => {
    expect(() => parsePhone(text, countryCode)).toThrow(
      'is not a phone number',
    );
  });

  it('accepts the example number of every country', () => {
    for (const { exampleNumber, countryCode, callingCode } of PHONE_COUNTRIES) {
      expect(
        parsePhone(exampleNumber, countryCode).number.startsWith(callingCode),
      ).toBe(true);
    }
  });

  it('reads its own international form back, or rejects with an ApiError', () => {
    const typedText = fc.stringMatching(/^\+?[\d ()-]{8,16}$/);
    fc.assert(
      fc.property(
        typedText,
        fc.constantFrom(...PHONE_COUNTRIES),
        (text, { countryCode }) => {
          let phone;
          try {
            phone = parsePhone(text, countryCode);
          } catch (error) {
            return error instanceof ApiError;
          }
          return (
            parsePhone(phone.formatInternational()).number === phone.number
          );
        },
      ),
      { seed: 4, numRuns: 2000 },
    );
  });
});

describe('emailSchema', () => {
  it.each([
    [' Ana@Example.COM ', 'ana@example.com'],
    ["o'neil+food@mail.example.ie", "o'neil+food@mail.example.ie"],
  ])('reads %j as %s', (text, expected) => {
    expect(emailSchema.parse(text)).toBe(expected);
  });

  it.each([
    'ana',
    'ana@gmail',
    'a@x.test, b@x.test',
    'a@x.test\r\nBcc: b@x.test',
  ])('rejects %j', text => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  });
});
