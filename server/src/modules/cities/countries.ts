import { iso1A2Codes } from '@rapideditor/country-coder';
import countryToCurrency from 'country-to-currency';
import type { Position } from '../../domain/distance.js';
import type { City } from '../../models/city.js';

export type Country = Pick<
  City,
  'countryName' | 'currency' | 'currencyDigits' | 'maxPrice'
>;

const DEFAULT_MAX_PRICE = '10000';

/** The currencies in which an ordinary meal can cost more than DEFAULT_MAX_PRICE. */
const HIGHER_MAX_PRICES = [
  {
    maxPrice: '1000000',
    currencies: 'ARS CLP COP HUF IQD KHR KRW MMK MNT NGN PYG TZS UGX',
  },
  { maxPrice: '10000000', currencies: 'IDR IRR LAK LBP UZS VND' },
];

const countryNames = new Intl.DisplayNames('en-GB', { type: 'region' });

export function getCountryName(countryCode: string): string {
  return countryNames.of(countryCode) ?? countryCode;
}

const countriesByCode = new Map(
  Object.entries(countryToCurrency).map(
    ([countryCode, currency]): [string, Country] => [
      countryCode,
      {
        countryName: getCountryName(countryCode),
        currency,
        currencyDigits:
          new Intl.NumberFormat('en', {
            style: 'currency',
            currency,
          }).resolvedOptions().maximumFractionDigits ?? 2,
        maxPrice:
          HIGHER_MAX_PRICES.find(limit => limit.currencies.includes(currency))
            ?.maxPrice ?? DEFAULT_MAX_PRICE,
      },
    ],
  ),
);

export function getCountry(countryCode: string): Country {
  const country = countriesByCode.get(countryCode);
  if (!country) {
    throw new Error(`No currency is known for countryCode "${countryCode}"`);
  }
  return country;
}

/** The smallest territory with a currency that contains `position`: HK before CN. Undefined at sea. */
export function findCountryCode({ lat, lng }: Position): string | undefined {
  return iso1A2Codes([lng, lat]).find(code => countriesByCode.has(code));
}
