import type { PhoneCountry } from '../../api/auth';
import { normalizeSearchText } from '../../domain';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** Abbreviations, former names and local names that people search for. */
const OTHER_NAMES: Record<string, string[]> = {
  AE: ['UAE', 'Emirates', 'Dubai'],
  BR: ['Brasil'],
  CD: ['DRC', 'Democratic Republic of the Congo'],
  CI: ['Ivory Coast'],
  CV: ['Cabo Verde'],
  CZ: ['Czech Republic'],
  DE: ['Deutschland'],
  ES: ['España'],
  GB: [
    'UK',
    'Great Britain',
    'Britain',
    'England',
    'Scotland',
    'Wales',
    'Northern Ireland',
  ],
  IN: ['Bharat'],
  IT: ['Italia'],
  MM: ['Burma'],
  NL: ['Holland', 'Nederland', 'The Netherlands'],
  SA: ['KSA'],
  SZ: ['Swaziland'],
  TL: ['East Timor'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'United States of America'],
  ZA: ['RSA'],
};

export function getFlagEmoji(countryCode: string): string {
  return String.fromCodePoint(
    ...[...countryCode].map(
      letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
    ),
  );
}

/** Without spaces, so that "U.S.A." equals "usa". */
function normalizeName(name: string): string {
  return normalizeSearchText(name.replace(/&/g, 'and'))
    .replace(/\bsaint\b/, 'st')
    .replace(/ /g, '');
}

/** Lower ranks come first: a whole name or ISO code, the start of a name, then a part of one. Null for no match. */
function getMatchRank(
  { name, countryCode }: PhoneCountry,
  text: string,
): number | null {
  const names = [name, ...(OTHER_NAMES[countryCode] ?? [])].map(normalizeName);
  if (names.includes(text) || countryCode.toLowerCase() === text) {
    return 0;
  }
  if (names.some(candidate => candidate.startsWith(text))) {
    return 1;
  }
  return normalizeName(name).includes(text) ? 2 : null;
}

/** Matches a calling code ("44", "+44", "0044"), a name or an ISO code. */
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
  const text = normalizeName(query);
  return [0, 1, 2].flatMap(rank =>
    countries.filter(country => getMatchRank(country, text) === rank),
  );
}
