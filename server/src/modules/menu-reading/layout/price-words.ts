import type { WordBox } from '../../../integrations/ocr/index.js';

/** The parts of a word that is written like a price. */
export interface PriceText {
  /** A currency sign, a character that one was misread as, or nothing. */
  prefix: string;
  /** Digits and separators. */
  number: string;
  suffix: string;
}

const CURRENCY_WORD =
  'R[sSp5$]|RS|RM|INR|USD|EUR|[Ee]uros?|EUROS?|CHF|Fr|AED|Dhs?|[Kk]r|K[čc]|z[lł]|Ft|lei|TL|F?CFA|VN[DĐ]|vn[dđ]|[đĐ]|[Rr]eais|[Pp]esos';
// The dot of "$.50" is the number's, and that of "Rs.50" and "€.12,00" is the sign's.
const SIGN = String.raw`(?:[A-Z]{0,2}\p{Sc}(?:\.(?!\d\d(?![\d.,])))?|(?:${CURRENCY_WORD})\.?)`;
const SIGN_PATTERN = new RegExp(`^${SIGN}$`, 'u');
/** The models have no rupee or lira sign, and read other signs poorly in small print. */
const MISREAD_PREFIX = '[%?&§ZFRTXEzSs=]';
const MISREAD_SUFFIX = String.raw`[dDe:;!)\]%]`;
const WHOLE_AMOUNT_MARK = String.raw`\/[-=~.]?|[.,:]?[-–—]+`;
const PER_UNIT = String.raw`\/\d?\p{L}+|ea|each|pp`;
const PRICE_PATTERN = new RegExp(
  String.raw`^(?:[,:;'"‘“(\[–—_-]|\.(?!\d\d$))*(?<prefix>\+?(?:${SIGN}|${MISREAD_PREFIX}|))` +
    String.raw`(?<number>\d+(?:[.,'€]\d{1,3})*|\.\d\d)` +
    String.raw`(?<suffix>(?:[kK]|rb)?(?:${WHOLE_AMOUNT_MARK})?(?:${SIGN}|${MISREAD_SUFFIX})?)(?:${PER_UNIT})?[.,:;)\]|*'’-]*$`,
  'u',
);
const DIGIT_LOOKALIKES: Record<string, string> = {
  O: '0',
  o: '0',
  l: '1',
  I: '1',
  i: '1',
  S: '5',
  s: '5',
};

export function isCurrencySign(text: string): boolean {
  return SIGN_PATTERN.test(text);
}

/** Corrects `1O.5O` to `10.50`. A leading `S` is a dollar sign, and a trailing `l` is a litre. */
function restoreDigits(text: string): string {
  const [, sign = '', number = '', rest = ''] =
    /^(\p{Sc}?)([\dOolI][\dOolIiSs.,]*?)(l?|\p{Sc}|F?CFA)$/u.exec(text) ?? [];
  const letterCount = number.replace(/[^\p{L}]/gu, '').length;
  const digitCount = number.replace(/\D/g, '').length;
  const isNumber =
    sign !== '' ||
    rest.length > 1 ||
    (digitCount >= letterCount && !/^\d+s$/.test(number));
  return number && isNumber
    ? sign +
        number.replace(
          /\p{L}/gu,
          letter => DIGIT_LOOKALIKES[letter] ?? letter,
        ) +
        rest
    : text;
}

export function parsePriceText(text: string): PriceText | undefined {
  const {
    prefix = '',
    number,
    suffix = '',
  } = PRICE_PATTERN.exec(restoreDigits(text))?.groups ?? {};
  return number === undefined ? undefined : { prefix, number, suffix };
}

/** Whether a sign or a suffix such as `k` or `/-` shows that `price` is one. */
export function hasPriceSign({ prefix, suffix }: PriceText): boolean {
  return (
    isCurrencySign(prefix.replace('+', '')) ||
    /\p{Sc}|^[kKđĐ]|^[/.,][-=]|\p{L}{2}/u.test(suffix)
  );
}

export function hasMisreadSign({ prefix }: PriceText): boolean {
  return new RegExp(`^${MISREAD_PREFIX}$`).test(prefix);
}

/** Whether `price` has a sign, cents or grouped thousands, unlike a quantity or an item number. */
export function isMarkedPrice(price: PriceText): boolean {
  return hasPriceSign(price) || /[.,€]\d{2,3}$/.test(price.number);
}

export function isPriceWord(word: WordBox | undefined): boolean {
  return word !== undefined && parsePriceText(word.text) !== undefined;
}
