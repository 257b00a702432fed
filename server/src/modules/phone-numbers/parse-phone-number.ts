import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';

/** Below this many national digits, the text before a slash is an area code and not a number of its own. */
const MIN_DIGIT_COUNT_BEFORE_SLASH = 7;

const BRAZILIAN_MOBILE_WITHOUT_NINTH_DIGIT =
  /^(?<prefix>\+55\d\d)(?<digits>[6-9]\d{7})$/;
const MEXICAN_MOBILE_WITH_PREFIX = /^\+521(\d{10})$/;
const ARGENTINE_NUMBER = /^\+549?(\d{10})$/;

/** Parses one number as people type or paste it. `countryCode` applies when `text` has no calling code. */
export function parsePhoneNumber(
  text: string,
  countryCode?: string,
): PhoneNumber | undefined {
  const defaultCountry =
    countryCode && isSupportedCountry(countryCode) ? countryCode : undefined;
  // "00" is the international prefix in most countries, though not in every selected one.
  return [text, text.replace(/^\s*00/, '+')]
    .flatMap(
      spelling => parsePhoneNumberFromString(spelling, defaultCountry) ?? [],
    )
    .map(phone => (phone.isValid() ? phone : convertWithdrawnFormat(phone)))
    .find(phone => phone?.isValid());
}

/** WhatsApp still shows Mexican mobiles with the prefix 1, and older Brazilian ones without their ninth digit. */
function convertWithdrawnFormat(phone: PhoneNumber): PhoneNumber | undefined {
  return parsePhoneNumberFromString(
    phone.number
      .replace(MEXICAN_MOBILE_WITH_PREFIX, '+52$1')
      .replace(BRAZILIAN_MOBILE_WITHOUT_NINTH_DIGIT, '$<prefix>9$<digits>'),
  );
}

/** The first valid number of `text`, which may list several with any separator. */
export function findPhoneNumber(
  text: string,
  countryCode: string,
): PhoneNumber | undefined {
  return text
    .replace(/^.*wa\.me\/\+?/, '+')
    .split(/[;,]|(?<=\d)[ /]+(?=\+)/)
    .map(entry => parseUpToSlash(entry, countryCode))
    .find(Boolean);
}

/** A slash follows either an area code, as in `030/28045678`, or a whole number that has alternatives. */
function parseUpToSlash(
  text: string,
  countryCode: string,
): PhoneNumber | undefined {
  const firstAlternative = [...text.matchAll(/\//g)]
    .map(slash => parsePhoneNumber(text.slice(0, slash.index), countryCode))
    .find(
      phone =>
        phone && phone.nationalNumber.length >= MIN_DIGIT_COUNT_BEFORE_SLASH,
    );
  return firstAlternative ?? parsePhoneNumber(text, countryCode);
}

/** The form that WhatsApp uses for the E.164 `number`: an Argentine one has a 9 after its calling code. */
export function getWhatsAppNumber(number: string): string {
  return number.replace(ARGENTINE_NUMBER, '+549$1');
}

/** `number`, then the other E.164 forms of the same WhatsApp account. */
export function listWhatsAppForms(number: string): string[] {
  const shortForm = number.replace(ARGENTINE_NUMBER, '+54$1');
  return [...new Set([number, getWhatsAppNumber(number), shortForm])];
}
