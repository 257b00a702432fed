import type { PhoneCountry } from '../../api/auth';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

export function getFlagEmoji(countryCode: string): string {
  return String.fromCodePoint(
    ...[...countryCode].map(
      letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
    ),
  );
}

function normalizeDishName(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase()
    .trim();
}

/** Matches a calling code ("44", "+44", "0044"), or a name or ISO code, with names that start with `query` first. */
export function filterCountries(
  countries: PhoneCountry[],
  query: string,
): PhoneCountry[] {
  const digits = /^\s*(?:\+|00)?\s*(\d*)\s*$/.exec(query)?.[1];
  if (digits !== undefined) {
    return countries.filter(country =>
      country.callingCode.startsWith(`+${digits}`),
    );
  }
  const text = normalizeDishName(query);
  const isLeadingMatch = ({ name, countryCode }: PhoneCountry) =>
    normalizeDishName(name).startsWith(text) ||
    countryCode.toLowerCase() === text;
  return [
    ...countries.filter(isLeadingMatch),
    ...countries.filter(
      country =>
        !isLeadingMatch(country) &&
        normalizeDishName(country.name).includes(text),
    ),
  ];
}
