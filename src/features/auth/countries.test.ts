import { filterCountries, getFlagEmoji } from './countries';

const countries = [
  ['IO', 'British Indian Ocean Territory', '+246'],
  ['CI', 'Côte d’Ivoire', '+225'],
  ['IN', 'India', '+91'],
  ['UA', 'Ukraine', '+380'],
  ['GB', 'United Kingdom', '+44'],
  ['US', 'United States', '+1'],
].map(([countryCode = '', name = '', callingCode = '']) => ({
  countryCode,
  name,
  callingCode,
  exampleNumber: '',
}));

test.each([
  ['', ['IO', 'CI', 'IN', 'UA', 'GB', 'US']],
  ['india', ['IN', 'IO']],
  ["cote d'ivoire ", ['CI']],
  ['gb', ['GB']],
  ['UK', ['GB', 'UA']],
  ['USA', ['US']],
  ['U.S.A.', ['US']],
  ['engl', ['GB']],
  ['ivory coast', ['CI']],
  ['+44', ['GB']],
  ['0091', ['IN']],
  ['atlantis', []],
])('the query %j finds %j', (query, expected) => {
  expect(
    filterCountries(countries, query).map(country => country.countryCode),
  ).toEqual(expected);
});

test('builds a flag from a country code', () => {
  expect(getFlagEmoji('PT')).toBe('🇵🇹');
});
