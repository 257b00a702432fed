import { getCurrencySymbol } from './currency-symbols.ts';
import { isWholeUnitCurrency, type CurrencyFormat } from './format-price.ts';
import { MAX_PRICE_TEXT_LENGTH } from './limits.ts';

export interface PriceRules extends CurrencyFormat {
  maxPrice: string;
}

export type PriceError =
  | 'empty'
  | 'notNumber'
  | 'otherCurrency'
  | 'separators'
  | 'ambiguous'
  | 'tooManyDecimals'
  | 'notPositive'
  | 'tooHigh';

/** `price` is a decimal string with exactly the currency's number of decimals. */
export type ParsedPrice =
  | { price: string; error?: undefined }
  | { price?: undefined; error: PriceError };

/** The digit zero of each script that phone keypads type. The other nine follow it. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0x1040, 0x17e0,
];

/** What people write beside an amount, apart from the ISO code and the symbol. Lower case, no dots. */
const CURRENCY_ALIASES: Record<string, string[]> = {
  AED: ['dh', 'dhs'],
  BDT: ['tk', 'taka'],
  BRL: ['reais'],
  CHF: ['fr'],
  CNY: ['元', 'rmb'],
  EGP: ['le'],
  EUR: ['euro', 'euros'],
  INR: ['rs', 'rupees', 'रु'],
  JPY: ['円', 'yen'],
  KES: ['ksh'],
  KRW: ['원', 'won'],
  MAD: ['dh', 'dhs'],
  PEN: ['s/'],
  THB: ['baht', 'บาท'],
  TND: ['dt'],
  TRY: ['tl'],
  USD: ['dollar', 'dollars'],
  VND: ['đ', 'd', 'vnđ'],
};

/** A dot never groups thousands in these currencies, so `4.500` is not 4,500. */
const DECIMAL_DOT_CURRENCIES = [
  'AUD',
  'CAD',
  'GBP',
  'INR',
  'NZD',
  'SGD',
  'USD',
];

/** Prefix, amount, thousands suffix, suffix. The dot of `Rs.` belongs to the prefix. */
const PRICE_PATTERN =
  /^(\D*?[a-z/]\.|\D*?)([.,]?\d(?:[\d.,' ]*\d)?)[.,]? ?((?:k|rb|ribu)(?!\p{L}))?(\D*)$/u;
/** `1,200,000`, or `12,00,000` as in India, with one separator throughout. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

function normalizePriceText(text: string): string {
  return (
    Array.from(text.normalize('NFKC'), convertDigit)
      .join('')
      .toLowerCase()
      .replace(/\p{Cf}/gu, '')
      .replace(/٫/g, '.')
      .replace(/[٬’]/g, "'")
      .replace(/\s+/g, ' ')
      .trim()
      // `1200/-` and `12,-` mark a whole amount.
      .replace(/ ?[/.,][-–=]$/, '')
      // `8€50`
      .replace(/^(\d+)€(\d\d)$/, '€$1.$2')
  );
}

function checkAffix(affix: string, currency: string): PriceError | null {
  const code = currency.toLowerCase();
  const symbol = getCurrencySymbol(currency).toLowerCase();
  const acceptedAffixes = [
    '',
    code,
    symbol,
    `${code.slice(0, 2)}${symbol}`,
    ...(CURRENCY_ALIASES[currency] ?? []),
  ];
  if (acceptedAffixes.includes(affix.replace(/[. ]/g, ''))) {
    return null;
  }
  return /\p{Sc}/u.test(affix) ? 'otherCurrency' : 'notNumber';
}

/** `8.500` euros is 8.50 with a stray zero to some people and 8,500 to others. */
function isAmbiguous(amount: string, { currency, currencyDigits }: PriceRules) {
  return (
    /^[1-9]\d{0,2}\.\d{3}$/.test(amount) &&
    currencyDigits === 2 &&
    !DECIMAL_DOT_CURRENCIES.includes(currency) &&
    !isWholeUnitCurrency(currency)
  );
}

/** Splits `amount` at its decimal separator. Returns null if its separators form no number. */
function splitAmount(amount: string, rules: PriceRules, isScaled: boolean) {
  const [, head = amount, separator = '', tail = ''] =
    /^(.*)([.,])(\d+)$/.exec(amount) ?? [];
  // One separator before three digits is ambiguous: `1,200` or `4,750` dinars.
  const prefersFraction =
    isScaled ||
    rules.currencyDigits === 3 ||
    (separator === '.' && DECIMAL_DOT_CURRENCIES.includes(rules.currency));
  const isGrouped =
    GROUPED_INTEGER_PATTERN.test(amount) &&
    (!prefersFraction || head.includes(separator));
  const [integer, fraction] = isGrouped ? [amount, ''] : [head, tail];

  const isValid =
    /^\d*$/.test(integer) ||
    (GROUPED_INTEGER_PATTERN.test(integer) &&
      (fraction === '' || !integer.includes(separator)));
  return isValid ? { integer: integer.replace(/\D/g, ''), fraction } : null;
}

function buildPrice(
  integer: string,
  fraction: string,
  { currencyDigits, maxPrice }: PriceRules,
): ParsedPrice {
  const significantFraction = fraction.replace(/0+$/, '');
  if (significantFraction.length > currencyDigits) {
    return { error: 'tooManyDecimals' };
  }
  const units = integer.replace(/^0+/, '') || '0';
  const price =
    currencyDigits === 0
      ? units
      : `${units}.${significantFraction.padEnd(currencyDigits, '0')}`;
  if (Number(price) === 0) {
    return { error: 'notPositive' };
  }
  return Number(price) > Number(maxPrice) ? { error: 'tooHigh' } : { price };
}

/** Parses a price as people type it in the currency of `rules`, in any locale. */
export function parsePrice(text: string, rules: PriceRules): ParsedPrice {
  if (text.trim() === '') {
    return { error: 'empty' };
  }
  const match =
    text.length <= MAX_PRICE_TEXT_LENGTH &&
    PRICE_PATTERN.exec(normalizePriceText(text));
  if (!match) {
    return { error: 'notNumber' };
  }
  const [, prefix = '', amount = '', thousandsSuffix, suffix = ''] = match;
  if (/[-−–]/.test(prefix)) {
    return { error: 'notPositive' };
  }
  const affixError =
    checkAffix(prefix, rules.currency) ?? checkAffix(suffix, rules.currency);
  if (affixError) {
    return { error: affixError };
  }

  if (!thousandsSuffix && isAmbiguous(amount, rules)) {
    return { error: 'ambiguous' };
  }
  const parts = splitAmount(amount, rules, thousandsSuffix !== undefined);
  if (!parts) {
    return { error: 'separators' };
  }
  const shift = thousandsSuffix ? 3 : 0;
  const fraction = parts.fraction.padEnd(shift, '0');
  return buildPrice(
    parts.integer + fraction.slice(0, shift),
    fraction.slice(shift),
    rules,
  );
}
