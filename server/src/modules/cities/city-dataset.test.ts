import { IANAZone } from 'luxon';
import { expect, test } from 'vitest';
import { readCityDataset } from './city-dataset.js';
import { getCountry } from './countries.js';

const records = await readCityDataset();

test('every city has a time zone that the runtime knows', () => {
  const timeZones = [...new Set(records.map(city => city.timeZone))];
  expect(timeZones.filter(timeZone => !IANAZone.isValidZone(timeZone))).toEqual(
    [],
  );
});

test('no two cities have the same name, region and country', () => {
  const labels = records.map(city =>
    [city.name, city.region, city.countryCode].join(),
  );
  expect(new Set(labels).size).toBe(records.length);
});

test.each([
  ['IN', 'INR', 2, '10000'],
  ['JP', 'JPY', 0, '10000'],
  ['TN', 'TND', 3, '10000'],
  ['KR', 'KRW', 0, '1000000'],
  ['VN', 'VND', 0, '10000000'],
])(
  '%s uses %s with %i decimals and a price limit of %s',
  (countryCode, currency, currencyDigits, maxPrice) => {
    expect(getCountry(countryCode)).toMatchObject({
      currency,
      currencyDigits,
      maxPrice,
    });
  },
);
