import { formatShortPrice, parsePrice, type PriceRules } from '../../domain';
import { i18n } from '../../i18n';

/** Returns the field's error message, or undefined if `text` is a valid price. */
export function validatePrice(
  text: string,
  rules: PriceRules,
): string | undefined {
  const { error } = parsePrice(text, rules);
  if (!error) {
    return undefined;
  }
  const isWholeOnly = error === 'tooManyDecimals' && rules.currencyDigits === 0;
  return i18n.t(`priceErrors.${isWholeOnly ? 'wholeOnly' : error}`, {
    ns: 'prices',
    currency: rules.currency,
    digitCount: rules.currencyDigits,
    maxPrice: formatShortPrice(rules.maxPrice, rules),
  });
}
