import {
  getCountries,
  getCountryCallingCode,
  getExampleNumber,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { z } from 'zod';
import { createFieldError } from '../../http/api-error.js';
import { getCountryName } from '../cities/countries.js';
import { parsePhoneNumber } from '../phone-numbers/parse-phone-number.js';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./));

/** `parsePhoneNumber` that throws a field error. */
export function parsePhone(text: string, countryCode?: string): PhoneNumber {
  const phone = parsePhoneNumber(text, countryCode);
  if (!phone) {
    throw createFieldError(
      'invalid_phone',
      'phone',
      `${JSON.stringify(text)} is not a phone number in ${countryCode ?? 'international form'}`,
    );
  }
  return phone;
}

export const PHONE_COUNTRIES = getCountries()
  .map(countryCode => ({
    countryCode,
    name: getCountryName(countryCode),
    callingCode: `+${getCountryCallingCode(countryCode)}`,
    exampleNumber:
      getExampleNumber(countryCode, examples)?.formatNational() ?? '',
  }))
  .sort((first, second) => first.name.localeCompare(second.name, 'en-GB'));
