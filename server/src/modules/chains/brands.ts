import type { Position } from '../../domain/distance.js';
import chainBrands from './chain-brands.json' with { type: 'json' };
import {
  getChainKey,
  isDistinctive,
  listNameWords,
  listPrefixes,
  parseName,
  type ParsedName,
} from './chain-keys.js';
import { COMMON_NAME_KEYS } from './common-names.js';
import { UNINDEXED_BRANDS } from './unindexed-brands.js';

export type CityLocation = Position & { countryCode: string };

interface Brand {
  /** The key of its main name, which groups its sites whichever name they use. */
  key: string;
  /** `world`, country codes, and ids of `regionBounds`. */
  areas: string[];
}

const boundsByRegion = new Map(Object.entries(chainBrands.regionBounds));
const brandsByNameKey = new Map<string, Brand[]>();
const brandsByCoreKey = new Map<string, (Brand & { name: ParsedName })[]>();
/** By domain and by Wikidata id. */
const brandsByIdentifier = new Map<string, Brand[]>();

function addToIndex<Value>(
  index: Map<string, Value[]>,
  key: string,
  value: Value,
): void {
  index.set(key, [...(index.get(key) ?? []), value]);
}

function indexBrand(names: string[], areas: string[], identifiers: string[]) {
  const brand = { key: getChainKey(listNameWords(names[0] ?? '')), areas };
  for (const name of names) {
    addToIndex(brandsByNameKey, getChainKey(listNameWords(name)), brand);
    const parsedName = parseName(name);
    if (parsedName.isCoreComplete && isDistinctive(parsedName.coreWords)) {
      addToIndex(brandsByCoreKey, getChainKey(parsedName.coreWords), {
        ...brand,
        name: parsedName,
      });
    }
  }
  identifiers.forEach(id => addToIndex(brandsByIdentifier, id, brand));
}

for (const [names = '', areas = '', identifiers = ''] of chainBrands.brands.map(
  line => line.split('\t'),
)) {
  indexBrand(names.split('|'), areas.split(' '), identifiers.split(' '));
}
for (const [area, names] of Object.entries(UNINDEXED_BRANDS)) {
  names.split(',').forEach(name => indexBrand([name], [area], []));
}

/** The key of the brand that operates where `city` is and that `name` spells, starts with or abbreviates. */
export function findBrandByName(
  name: ParsedName,
  city: CityLocation,
): string | undefined {
  const matches = [
    name.words,
    ...listPrefixes(name.words).filter(canTakeSuffix),
  ]
    .map(getChainKey)
    .flatMap(key => brandsByNameKey.get(key) ?? []);
  return findLocalBrandKey([...matches, ...listBrandsByCore(name)], city);
}

/** `identifier` is a website's domain or a Wikidata id. */
export function findBrandByIdentifier(
  identifier: string | null | undefined,
  city: CityLocation,
): string | undefined {
  const brands = identifier ? brandsByIdentifier.get(identifier) : [];
  return findLocalBrandKey(brands ?? [], city);
}

/** Whether a name that starts with `words` and goes on is still likely to be a branch. */
function canTakeSuffix(words: string[]): boolean {
  return (
    !COMMON_NAME_KEYS.has(getChainKey(words)) &&
    (words.length > 1 || isDistinctive(words))
  );
}

/** "Salsarita's" matches "Salsarita's Fresh Mexican Grill", and "Salsarita's Bakery" does not. */
function listBrandsByCore(name: ParsedName): Brand[] {
  const key = getChainKey(name.coreWords);
  if (!name.isCoreComplete || COMMON_NAME_KEYS.has(key)) {
    return [];
  }
  // One word that is no possessive may be an ordinary one, so "Metro Grill" does not match "Metro Diner".
  const isOrdinaryWord = /^\S*[^s]$/.test(name.coreWords.join(' '));
  return (brandsByCoreKey.get(key) ?? []).filter(brand =>
    isOrdinaryWord
      ? name.words.every(word => brand.name.words.includes(word))
      : name.foods.every(food => brand.name.foods.includes(food)),
  );
}

function findLocalBrandKey(
  brands: Brand[],
  city: CityLocation,
): string | undefined {
  return brands.find(
    ({ key, areas }) => key !== '' && areas.some(area => isInArea(city, area)),
  )?.key;
}

function isInArea(
  { countryCode, lat, lng }: CityLocation,
  area: string,
): boolean {
  const bounds = boundsByRegion.get(area);
  return bounds
    ? lat >= bounds.south &&
        lat <= bounds.north &&
        lng >= bounds.west &&
        lng <= bounds.east
    : area === 'world' || area === countryCode;
}
