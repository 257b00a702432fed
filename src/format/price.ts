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

// Constructing an Intl.NumberFormat is slow on Hermes, and lists format a price per row.
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(currency: string, fractionDigits: number) {
  const key = `${currency}:${fractionDigits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatters.set(key, formatter);
  return formatter;
}

/** Formats the decimal string `price` in a city's currency: "4.5" gives "$4.50". */
export function formatPrice(price: string, city: CurrencyFormat): string {
  return WHOLE_UNIT_CURRENCIES.has(city.currency)
    ? formatShortPrice(price, city)
    : getFormatter(city.currency, city.currencyDigits).format(Number(price));
}

/** Like `formatPrice`, but a whole amount has no decimals: "$10". */
export function formatShortPrice(price: string, city: CurrencyFormat): string {
  const amount = Number(price);
  const fractionDigits = Number.isInteger(amount) ? 0 : city.currencyDigits;
  return getFormatter(city.currency, fractionDigits).format(amount);
}

export function getCurrencySymbol(currency: string): string {
  // Hermes on iOS has no formatToParts.
  return getFormatter(currency, 0).format(0).replace('0', '').trim();
}
