import { createFieldError } from '../../http/api-error.js';

export interface PriceRules {
  currencyDigits: number;
  maxPrice: string;
}

type PriceError =
  | 'not_a_number'
  | 'not_positive'
  | 'ambiguous'
  | 'too_many_decimals'
  | 'over_limit';
export type PriceResult = { price: string } | { error: PriceError };

// The zero of Arabic, Persian, Devanagari, Bengali and Thai digits. The other nine follow each.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
// A currency sign or a short code, such as "€", "R$", "Rs." or "USD", may stand on either side.
const PRICE_PATTERN =
  /^(?<leadingSign>[-−])?(?:[a-z]{0,2}\p{Sc}|[a-z]{1,3}\.?)? ?(?<sign>[-−])? ?(?<number>[.,]?\d[\d.,' ]*?)(?<thousands> ?k)? ?(?:[/.,]-|\/=)? ?(?:\p{Sc}|[\p{L}]{1,3}\.?)?$/u;
const GROUPED_INTEGER_PATTERN =
  /^[1-9]\d{0,2}(?<separator>[.,' ])(?:\d{2,3}\k<separator>)*\d{3}$/;

function toAsciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, digit => {
    const codePoint = digit.codePointAt(0) ?? 0;
    const zero = ZERO_CODE_POINTS.find(
      start => codePoint >= start && codePoint < start + 10,
    );
    return zero === undefined ? digit : String(codePoint - zero);
  });
}

/** Splits a number into its digits before and after the decimal separator. */
function splitNumber(
  number: string,
  maxDecimals: number,
): { integer: string; fraction: string } | PriceError {
  const hasOneSeparator = /^\d+[.,]\d{3}$/.test(number);
  if (
    GROUPED_INTEGER_PATTERN.test(number) &&
    !(hasOneSeparator && maxDecimals >= 3)
  ) {
    // "8.500" is 8.50 with a stray zero to some people and 8500 to others.
    const isAmbiguous =
      hasOneSeparator && maxDecimals > 0 && number.includes('.');
    return isAmbiguous
      ? 'ambiguous'
      : { integer: number.replace(/\D/g, ''), fraction: '' };
  }
  const {
    integer = '',
    separator = '',
    fraction = '',
  } = /^(?<integer>.*?)(?:(?<separator>[.,])(?<fraction>\d*))?$/.exec(number)
    ?.groups ?? {};
  const isValid =
    /^\d*$/.test(integer) ||
    (GROUPED_INTEGER_PATTERN.test(integer) && !integer.includes(separator));
  return isValid
    ? { integer: integer.replace(/\D/g, ''), fraction }
    : 'not_a_number';
}

/** Reads a price as people write it, and returns it with exactly the currency's number of decimals. */
export function parsePrice(
  text: string,
  { currencyDigits, maxPrice }: PriceRules,
): PriceResult {
  const cleanedText = toAsciiDigits(text.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  const { leadingSign, sign, number, thousands } =
    PRICE_PATTERN.exec(cleanedText)?.groups ?? {};
  if (number === undefined) {
    return { error: 'not_a_number' };
  }
  const decimalCount = currencyDigits + (thousands ? 3 : 0);
  const parts = splitNumber(number.trim(), decimalCount);
  if (typeof parts === 'string') {
    return { error: parts };
  }
  const fraction = parts.fraction.replace(/0+$/, '');
  if (fraction.length > decimalCount) {
    return { error: 'too_many_decimals' };
  }
  const minorUnits = BigInt(parts.integer + fraction.padEnd(decimalCount, '0'));
  if (leadingSign || sign || minorUnits === 0n) {
    return { error: 'not_positive' };
  }
  const digits = minorUnits.toString().padStart(currencyDigits + 1, '0');
  const price =
    currencyDigits === 0
      ? digits
      : `${digits.slice(0, -currencyDigits)}.${digits.slice(-currencyDigits)}`;
  return Number(price) > Number(maxPrice) ? { error: 'over_limit' } : { price };
}

/** Like `parsePrice`, but throws a 422 that names `fieldName` and the cause. */
export function parsePriceField(
  fieldName: string,
  text: string,
  rules: PriceRules,
): string {
  const result = parsePrice(text, rules);
  if ('price' in result) {
    return result.price;
  }
  const causes: Record<PriceError, string> = {
    not_a_number: 'is not a number',
    not_positive: 'must be greater than 0',
    ambiguous: 'could be a decimal or thousands; omit the thousands separator',
    too_many_decimals: `has more than ${rules.currencyDigits} decimals`,
    over_limit: `is over the limit of ${rules.maxPrice}`,
  };
  const code =
    result.error === 'over_limit' ? 'price_over_limit' : 'invalid_price';
  throw createFieldError(
    code,
    fieldName,
    `${JSON.stringify(text)} ${causes[result.error]}`,
  );
}
