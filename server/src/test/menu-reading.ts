import { buildMenuLines } from '../modules/menu-reading/build-menu-lines.js';
import type {
  MenuItem,
  MenuLocale,
} from '../modules/menu-reading/menu-item.js';

export const US: MenuLocale = {
  countryCode: 'US',
  currency: 'USD',
  currencyDigits: 2,
  maxPrice: '10000',
};
export const GERMANY: MenuLocale = {
  ...US,
  countryCode: 'DE',
  currency: 'EUR',
};
export const INDIA: MenuLocale = { ...US, countryCode: 'IN', currency: 'INR' };

/** The lines of `items`, each as "Dish 8.50". */
export function listDishPrices(items: MenuItem[], locale = US): string[] {
  return buildMenuLines(items, locale).map(
    line => `${line.dish} ${line.price}`,
  );
}

/** A page with a list item for each of `lines`, such as "Lamb gyro $8.75". */
export function createMenuHtml(...lines: string[]): string {
  return `<ul>${lines.map(line => `<li>${line}</li>`).join('')}</ul>`;
}

export const DELI_LINES = [
  'Falafel wrap $6.50',
  'Lamb gyro $8.75',
  'Chicken shawarma $7.95',
];
