import { formatPrice } from '../../domain/format-price.js';
import type { PriceError } from '../../domain/parse-price.js';
import { MenuFileError } from './menu-file.js';
import type { MenuLocale } from './menu-item.js';

/** Completes the sentence "The price …". */
export function describePriceError(
  error: PriceError,
  locale: MenuLocale,
): string {
  const causes: Record<PriceError, string> = {
    empty: 'is empty',
    notNumber: 'is not a number. Write one price, such as 8.50',
    otherCurrency: `is not in ${locale.currency}, the currency of this city`,
    separators: 'has separators that make no number. Write it like 1250.50',
    ambiguous: 'could have decimals or thousands. Write it like 8.50 or 8500',
    tooManyDecimals: `has more decimals than ${locale.currency} has`,
    notPositive: 'is not above zero',
    tooHigh: `is over the limit of ${formatPrice(locale.maxPrice, locale)}`,
  };
  return causes[error];
}

/** @param location Where the price stands: "Row 4". */
export function createPriceError(
  location: string,
  text: string,
  error: PriceError,
  locale: MenuLocale,
): MenuFileError {
  return new MenuFileError(
    `${location}: the price “${text.slice(0, 40)}” ${describePriceError(error, locale)}.`,
  );
}
