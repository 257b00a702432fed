import { normalizeSearchText } from '../../domain/search-text.js';
import type { CityRecord } from './city-dataset.js';

// A search ranks by population, scaled down by these divisors when it matches something other than the start of the name.
const LATER_WORD_DIVISOR = 10;
const OTHER_NAME_DIVISOR = 50;

const MIN_POPULATION_FOR_LATER_WORDS = 50_000;

const EQUIVALENT_WORDS = new Map([
  ['saint', 'st'],
  ['st', 'saint'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

const COUNTRY_ABBREVIATIONS = new Map([
  ['AE', 'UAE'],
  ['GB', 'UK'],
  ['US', 'USA'],
]);

/** The texts by which a search finds `city`, each with the weight that ranks it. */
export function getNameWeights({
  name,
  otherNames,
  population,
}: CityRecord): Map<string, number> {
  const words = normalizeSearchText(name).split(' ');
  const laterWords =
    population < MIN_POPULATION_FOR_LATER_WORDS
      ? []
      : words.slice(1).map((_, index) => words.slice(index + 1).join(' '));
  const spellings = [
    words,
    words.map(word => EQUIVALENT_WORDS.get(word) ?? word),
  ].map(spelling => spelling.join(' '));

  // Where two entries have the same text, the later and heavier one wins.
  return new Map([
    ...otherNames.map(
      text =>
        [
          normalizeSearchText(text),
          Math.ceil(population / OTHER_NAME_DIVISOR),
        ] as const,
    ),
    ...laterWords.map(
      text => [text, Math.ceil(population / LATER_WORD_DIVISOR)] as const,
    ),
    ...spellings.map(text => [text, population] as const),
  ]);
}

/** The words that may follow a city's name in a search, as in "Austin, TX" or "Paris France". */
export function getAreaSearchText(
  { region, regionCode, countryCode }: CityRecord,
  countryName: string,
): string {
  return normalizeSearchText(
    [
      region,
      regionCode,
      countryName,
      countryCode,
      COUNTRY_ABBREVIATIONS.get(countryCode),
    ].join(' '),
  );
}
