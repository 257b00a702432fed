import { filterCountries, getFlagEmoji } from './countries';

const countries = [
  ['IO', 'British Indian Ocean Territory', '+246'],
  ['CI', 'Côte d’Ivoire', '+225'],
  ['IN', 'India', '+91'],
  ['GB', 'United Kingdom', '+44'],
].map(([countryCode = '', name = '', callingCode = '']) => ({
  countryCode,
  name,
  callingCode,
  exampleNumber: '',
}));

test.each([
  ['', ['IO', 'CI', 'IN', 'GB']],
  ['india', ['IN', 'IO']],
  ["cote d'ivoire ", ['CI']],
  ['gb', ['GB']],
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
