import { isSameSite } from '../../domain/distance.js';
import type { Position } from '../geo/position.js';
import chainBrands from './chain-brands.json' with { type: 'json' };
import {
  getChainKey,
  getKeyWithoutBranch,
  listPrefixKeys,
} from './chain-keys.js';
import { COMMON_NAME_KEYS } from './common-names.js';

/** One name at this many sites in a city is treated as a chain. */
const MIN_CHAIN_SITE_COUNT = 4;

const MIN_MASKED_KEY_LENGTH = 7;

type CityLocation = Position & { countryCode: string };

const boundsByRegion = new Map(Object.entries(chainBrands.regionBounds));

const areasByBrandKey = new Map<string, string[]>();
for (const [name, areas] of Object.entries(chainBrands.brandAreas)) {
  const key = getChainKey(name);
  areasByBrandKey.set(key, [
    ...(areasByBrandKey.get(key) ?? []),
    ...areas.split(' '),
  ]);
}

/** Whether `name` is, or starts with, the name of a brand that operates where `city` is. */
export function isSuspectedChain(name: string, city: CityLocation): boolean {
  return matchesChainName(name, key =>
    (areasByBrandKey.get(key) ?? []).some(area =>
      buildAreaCondition(city, area),
    ),
  );
}

/**
 * Returns a check that also knows the local chains among a city's `restaurants`: the names
 * found at MIN_CHAIN_SITE_COUNT or more sites, and the brands that any of them declares.
 */
export function createChainDetector(
  restaurants: (Position & { name: string; brand?: string })[],
  city: CityLocation,
): (name: string) => boolean {
  const sitesByKey = new Map<string, Position[]>();
  for (const restaurant of restaurants) {
    const key = maskVowels(getKeyWithoutBranch(restaurant.name));
    const sites = sitesByKey.get(key) ?? [];
    if (
      sites.length < MIN_CHAIN_SITE_COUNT &&
      !sites.some(site => isSameSite(site, restaurant))
    ) {
      sitesByKey.set(key, [...sites, restaurant]);
    }
  }
  const brandKeys = new Set(
    restaurants.map(({ brand = '' }) => getChainKey(brand)),
  );
  const isLocalChainKey = (key: string) =>
    brandKeys.has(key) ||
    sitesByKey.get(maskVowels(key))?.length === MIN_CHAIN_SITE_COUNT;
  return name =>
    isSuspectedChain(name, city) || matchesChainName(name, isLocalChainKey);
}

/** Lets a mistyped "El Nopel" count as "El Nopal". Short names differ by too little for that. */
function maskVowels(key: string): string {
  return key.length < MIN_MASKED_KEY_LENGTH
    ? key
    : key.replace(/[aeiou]/g, '_');
}

function matchesChainName(
  name: string,
  isChainKey: (key: string) => boolean,
): boolean {
  const distinctivePrefixes = listPrefixKeys(name).filter(
    key => !COMMON_NAME_KEYS.has(key),
  );
  return [getKeyWithoutBranch(name), ...distinctivePrefixes].some(
    key => key !== '' && isChainKey(key),
  );
}

function buildAreaCondition(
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
