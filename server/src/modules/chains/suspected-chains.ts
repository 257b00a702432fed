import chainBrands from './chain-brands.json' with { type: 'json' };
import {
  getChainKey,
  getKeyWithoutBranch,
  listPrefixKeys,
} from './chain-keys.js';
import { COMMON_NAME_KEYS } from './common-names.js';

/** One name at this many sites in a city is treated as a chain. */
export const MIN_CHAIN_SITE_COUNT = 4;

/** Entries within about 100 m of each other, such as a building and its entrance, are one site. */
const SITE_TOLERANCE_DEGREES = 0.001;

interface Position {
  lat: number;
  lng: number;
}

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
    (areasByBrandKey.get(key) ?? []).some(area => isInArea(city, area)),
  );
}

/**
 * Returns a check that also knows the local chains among a city's `restaurants`: the names
 * found at MIN_CHAIN_SITE_COUNT or more sites, which no brand index lists.
 */
export function createChainDetector(
  restaurants: (Position & { name: string })[],
  city: CityLocation,
): (name: string) => boolean {
  const sitesByKey = new Map<string, Position[]>();
  for (const restaurant of restaurants) {
    const key = getKeyWithoutBranch(restaurant.name);
    const sites = sitesByKey.get(key) ?? [];
    if (
      sites.length < MIN_CHAIN_SITE_COUNT &&
      !sites.some(site => isSameSite(site, restaurant))
    ) {
      sitesByKey.set(key, [...sites, restaurant]);
    }
  }
  const isLocalChainKey = (key: string) =>
    sitesByKey.get(key)?.length === MIN_CHAIN_SITE_COUNT;
  return name =>
    isSuspectedChain(name, city) || matchesChainName(name, isLocalChainKey);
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

function isSameSite(left: Position, right: Position): boolean {
  return (
    Math.hypot(left.lat - right.lat, left.lng - right.lng) <
    SITE_TOLERANCE_DEGREES
  );
}
