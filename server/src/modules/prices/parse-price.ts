import {
  parsePrice,
  type PriceError,
  type PriceRules,
} from '../../domain/parse-price.js';
import { createFieldError } from '../../http/api-error.js';

/** Like `parsePrice`, but throws a 422 that names `fieldName` and the cause. */
export function parsePriceField(
  fieldName: string,
  text: string,
  rules: PriceRules,
): string {
  const { price, error } = parsePrice(text, rules);
  if (!error) {
    return price;
  }
  const causes: Record<PriceError, string> = {
    empty: 'is empty',
    notNumber: 'is not a number',
    otherCurrency: `has the sign of a currency other than ${rules.currency}`,
    separators: 'is not a number: its separators are misplaced',
    ambiguous: 'could be a decimal or thousands; omit the thousands separator',
    tooManyDecimals: `has more than ${rules.currencyDigits} decimals`,
    notPositive: 'must be greater than 0',
    tooHigh: `is over the limit of ${rules.maxPrice}`,
  };
  throw createFieldError(
    error === 'tooHigh' ? 'price_over_limit' : 'invalid_price',
    fieldName,
    `${JSON.stringify(text)} ${causes[error]}`,
  );
}
