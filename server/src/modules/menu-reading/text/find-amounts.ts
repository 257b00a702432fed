import { parsePrice, type ParsedPrice } from '../../../domain/parse-price.js';
import type { MenuLocale } from '../menu-item.js';
import { isSizeName, isUnit } from '../vocabulary.js';

/** A number in a text that may be a price. */
export interface Amount {
  start: number;
  end: number;
  parsed: ParsedPrice;
  /** Whether a currency sign, two decimals or a suffix such as `/-` marks it as a price. */
  isMarked: boolean;
}

const CURRENCY_WORD =
  'rs|inr|usd|eur|euros?|gbp|chf|fr|aed|dhs?|rp|rm|kr|kč|zł|ft|lei|tl|baht|php|mxn|vnd|đ|円|元|원';
const SIGN = String.raw`(?:(?:(?<!\p{L})(?:US|R|AU?|CA?|NZ|NT|HK|S|MX))?\p{Sc}|(?<!\p{L})(?:${CURRENCY_WORD})(?!\p{L})\.?)`;
const NUMBER = String.raw`\d+€\d\d(?!\d)|\d{1,3}(?: \d{3})+(?= ?${SIGN})|\d+(?:[.,']\d+)*|(?<=\p{Sc})\.\d\d`;
// In "12 $14" the sign belongs to 14, and in "12 € 14 €" each number has its own.
const TRAILING_SIGN = String.raw` ?${SIGN}(?!\d| \d[\d.,]*(?![\d.,]| ?${SIGN}))`;
const AMOUNT_PATTERN = new RegExp(
  String.raw`(?:(?<prefix>${SIGN}) ?|(?<![\p{L}\d#]))(?<number>${NUMBER})(?<suffix>k(?!\p{L})| ?[/.,][-–=]+(?!\d))?(?<trailingSign>${TRAILING_SIGN})?`,
  'giu',
);
const TIME = String.raw`(?:[01]?\d|2[0-4])[.:](?:00|15|30|45)`;
/** Times, dates, phone numbers and fractions. */
const OTHER_NUMBERS_PATTERN = new RegExp(
  [
    String.raw`(?<![\p{Sc}\d])${TIME} ?(?:-|–|to|bis|a|à) ?${TIME} ?(?:[ap]\.?m|uhr|h)\b`,
    String.raw`\d{1,2}:\d\d`,
    String.raw`\d{1,2}[./]\d{1,2}[./](?:19|20)\d\d`,
    String.raw`\(?\d{3}\)?[ .-]\d{3}[ .-]\d{4}`,
    String.raw`(?<![\d.,])(?:\+|0)\d[\d /-]{7,}`,
    String.raw`(?<![\d.,\p{Sc}])[1-3]/[2-4](?![\d.,])`,
  ].join('|'),
  'giu',
);
const YEAR_PATTERN = /^(?:19|20)\d\d$/;
/** Menus in currencies with a limit this high often print thousands: "25" for 25,000. */
const MIN_LIMIT_FOR_THOUSANDS = 10_000_000;
/** A whole number with no sign, above this fraction of the limit, is a postcode or the like. */
const MAX_BARE_PRICE_DIVISOR = 4;
const MAX_SIZE_PRICE_RATIO = 2.5;

function parseAmount(match: RegExpExecArray, locale: MenuLocale): ParsedPrice {
  const { prefix, number = '', suffix, trailingSign } = match.groups ?? {};
  const sign = /\p{Sc}/u.exec(`${prefix}${trailingSign}`)?.[0] ?? '';
  const isInThousands =
    suffix?.toLowerCase() === 'k' ||
    (Number(locale.maxPrice) >= MIN_LIMIT_FOR_THOUSANDS &&
      /^\d{1,3}$/.test(number));
  return parsePrice(`${sign}${number}${isInThousands ? 'k' : ''}`, locale);
}

function isQuantity(number: string, textAfter: string): boolean {
  const nextWord = /^[ -]?([\p{L}%]+)/u.exec(textAfter)?.[1];
  // The L of "8.50 L 10.50" is a size.
  const isSizeLabel =
    Number.parseFloat(number) > 2 &&
    /^ [a-z]{1,2}:? ?\p{Sc}?\d/iu.test(textAfter);
  return (
    /^(?:["”″°]|''|\p{L})/u.test(textAfter) ||
    (nextWord !== undefined && isUnit(nextWord) && !isSizeLabel)
  );
}

/** Whether an unmarked number stands where a price does: last, or between separators. */
function isInPricePosition(text: string, amount: Amount, next?: Amount) {
  const before = text.slice(0, amount.start);
  const after = text.slice(amount.end, next?.start);
  if (
    /(?:\b(?:for|serves|of|no|nr|para|für|pour|x|page|seite)\.? |\d ?[-–] ?|\()$/i.test(
      before,
    )
  ) {
    return false;
  }
  if (!next) {
    return (
      /^[\s*|~-]*(?:\(?(?:each|ea|pp|v|vg|gf)\b.{0,8})?$/i.test(after) ||
      (before !== '' && after === '.') ||
      (/^[^\p{Ll}]*\p{Lu}{4}[^\p{Ll}]* $/u.test(before) &&
        /^ \p{L}\p{Ll}/u.test(after)) ||
      (/\p{L}.*[-–—|.…] ?$/u.test(before) && /^ [-–—|(]/.test(after)) ||
      (/[/|] ?$/.test(before) && isSizeName(after))
    );
  }
  const ratio = Number(next.parsed.price) / Number(amount.parsed.price);
  return after.trim() === ''
    ? !next.isMarked && ratio > 1 && ratio < MAX_SIZE_PRICE_RATIO
    : (/^ ?[/|] ?$/.test(after) && ratio > 1 / MAX_SIZE_PRICE_RATIO) ||
        (/\p{L}{2}/u.test(after) &&
          isSizeName(after) &&
          ratio > 1 / MAX_SIZE_PRICE_RATIO &&
          ratio < MAX_SIZE_PRICE_RATIO);
}

/** Finds the numbers of `text` that are written and placed like prices. */
export function findAmounts(text: string, locale: MenuLocale): Amount[] {
  if (!/\d/.test(text)) return [];
  const maskedText = text.replace(OTHER_NUMBERS_PATTERN, match =>
    '#'.repeat(match.length),
  );
  const candidates = [...maskedText.matchAll(AMOUNT_PATTERN)].flatMap(match => {
    const { prefix, number = '', suffix, trailingSign } = match.groups ?? {};
    const end = match.index + match[0].length;
    const hasSign = Boolean(prefix ?? suffix ?? trailingSign);
    if (
      !hasSign &&
      (isQuantity(number, maskedText.slice(end)) ||
        YEAR_PATTERN.test(number) ||
        /^0\d/.test(number) ||
        (/^\d+$/.test(number) &&
          Number(number) > Number(locale.maxPrice) / MAX_BARE_PRICE_DIVISOR))
    ) {
      return [];
    }
    return {
      start: match.index,
      end,
      parsed: parseAmount(match, locale),
      isMarked: hasSign || /[.,€]\d{2,3}$/.test(number),
    };
  });
  // From the right, because a number's position depends on whether the next one is a price.
  return candidates.reduceRight<Amount[]>(
    (amounts, amount) =>
      amount.isMarked || isInPricePosition(maskedText, amount, amounts[0])
        ? [amount, ...amounts]
        : amounts,
    [],
  );
}
