import {
  getCountries,
  getCountryCallingCode,
  getExampleNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { z } from 'zod';
import { createFieldError } from '../../http/api-error.js';
import { getCountryName } from '../cities/countries.js';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./));

/** Reads a number as people type or paste it. `countryCode` applies when it has no calling code. */
export function parsePhone(text: string, countryCode?: string): PhoneNumber {
  const defaultCountry =
    countryCode && isSupportedCountry(countryCode) ? countryCode : undefined;
  const spellings = [
    text,
    // "00" is the international prefix in most countries, though not in every selected one.
    text.replace(/^\s*00/, '+'),
    // WhatsApp still shows Mexican numbers with the mobile prefix 1, which Mexico withdrew in 2019.
    text.replace(/\+\s*52\s*1/, '+52'),
  ];
  const phone = spellings
    .map(spelling => parsePhoneNumberFromString(spelling, defaultCountry))
    .find(candidate => candidate?.isValid());
  if (!phone) {
    throw createFieldError(
      'invalid_phone',
      'phone',
      `${JSON.stringify(text)} is not a phone number in ${defaultCountry ?? 'international form'}`,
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
