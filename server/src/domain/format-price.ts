import { getCurrencySymbol } from './currency-symbols.ts';

export interface CurrencyFormat {
  currency: string;
  currencyDigits: number;
}

/** Currencies whose menus omit the minor unit: ₹120, not ₹120.00. */
const WHOLE_UNIT_CURRENCIES = new Set(
  'ARS BDT COP CZK DKK EGP HKD HUF IDR INR KES KHR LKR MXN NGN NOK NPR PHP PKR RUB SEK THB TRY TWD TZS UAH UZS'.split(
    ' ',
  ),
);

export function isWholeUnitCurrency(currency: string): boolean {
  return WHOLE_UNIT_CURRENCIES.has(currency);
}

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format a price per row.
const formatters = new Map<number, Intl.NumberFormat>();

function formatAmount(
  price: string,
  currency: string,
  fractionDigits: number,
): string {
  const formatter =
    formatters.get(fractionDigits) ??
    new Intl.NumberFormat('en', {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatters.set(fractionDigits, formatter);
  const symbol = getCurrencySymbol(currency);
  const separator = /\p{L}$/u.test(symbol) ? '\u00a0' : '';
  return `${symbol}${separator}${formatter.format(Number(price))}`;
}

/** Formats the decimal string `price` in a city's currency: "4.5" gives "$4.50". */
export function formatPrice(price: string, city: CurrencyFormat): string {
  return isWholeUnitCurrency(city.currency)
    ? formatShortPrice(price, city)
    : formatAmount(price, city.currency, city.currencyDigits);
}

/** Like `formatPrice`, but a whole amount has no decimals: "$10". */
export function formatShortPrice(price: string, city: CurrencyFormat): string {
  const fractionDigits = Number.isInteger(Number(price))
    ? 0
    : city.currencyDigits;
  return formatAmount(price, city.currency, fractionDigits);
}
