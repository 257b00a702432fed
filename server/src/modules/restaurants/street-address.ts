import { normalizeSearchText } from '../../domain/search-text.js';

export interface StreetAddress {
  houseNumber: number;
  /** Normalised words, with the usual abbreviations applied. */
  streetWords: string[];
}

const ABBREVIATIONS = new Map(
  Object.entries({
    street: 'st',
    saint: 'st',
    road: 'rd',
    avenue: 'ave',
    avenida: 'ave',
    av: 'ave',
    boulevard: 'blvd',
    drive: 'dr',
    lane: 'ln',
    place: 'pl',
    court: 'ct',
    square: 'sq',
    parkway: 'pkwy',
    highway: 'hwy',
    rua: 'r',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
  }),
);

/** A unit within a building, whose number is not the house number. */
const UNIT_PATTERN =
  /(\b(shop|suite|ste|unit|stall|plot|loja)\b\.?\s*(no\b\.?)?\s*#?|(?<=\S\s*)#)\s*[a-z]?\d+[a-z]?\b/gi;
const NUMBER_FIRST_PATTERN = /^(?<number>\d{1,6})[a-z]? (?<street>.*\p{L}.*)$/u;
const NUMBER_LAST_PATTERN = /^(?<street>.*\p{L}.*) (?<number>\d{1,6})[a-z]?$/u;
const NUMBER_ONLY_PATTERN = /^\d+[a-z]?$/;

/** Reads "14 Pecan Row, Austin" and "Rua Augusta, 24". An address with no house number gives null. */
export function parseStreetAddress(address: string): StreetAddress | null {
  const [first = '', second = ''] = address
    .replace(UNIT_PATTERN, '')
    .split(',')
    .map(normalizeSearchText)
    .filter(Boolean);
  const isSplitByComma =
    NUMBER_ONLY_PATTERN.test(first) ||
    (!/\d/.test(first) && NUMBER_ONLY_PATTERN.test(second));
  const line = isSplitByComma ? `${first} ${second}` : first;
  const { number, street } =
    (NUMBER_FIRST_PATTERN.exec(line) ?? NUMBER_LAST_PATTERN.exec(line))
      ?.groups ?? {};
  if (!number || !street) {
    return null;
  }
  return {
    houseNumber: Number(number),
    streetWords: street.split(' ').map(word => ABBREVIATIONS.get(word) ?? word),
  };
}

/** The words that every spelling of the street contains. */
export function listUnabbreviatedWords({
  streetWords,
}: StreetAddress): string[] {
  const abbreviations = [...ABBREVIATIONS.values()];
  return streetWords.filter(word => !abbreviations.includes(word));
}
