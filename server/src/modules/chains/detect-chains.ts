import { getDistanceMeters, type Position } from '../../domain/distance.js';
import type { ChainEvidence } from '../../models/restaurant.js';
import {
  findBrandByIdentifier,
  findBrandByName,
  type CityLocation,
} from './brands.js';
import {
  getChainKey,
  getNameKey,
  isDistinctive,
  listNameWords,
  listPrefixes,
  parseName,
} from './chain-keys.js';
import {
  findLocalChains,
  groupSites,
  hasSiteCount,
  MIN_CHAIN_SITE_COUNT,
  type NamedSite,
} from './local-chains.js';
import { getOwnDomain, isStoreLocatorUrl } from './websites.js';

const MIN_SHARED_DOMAIN_SITE_COUNT = 3;

/** A name's word count plus the number of other cities that have it. A longer name is less likely to be a coincidence. */
const MIN_OTHER_CITY_SCORE = 4;
/** Nearer sites belong to the same metropolitan area, where an independent restaurant may have a second site. */
const MIN_OTHER_CITY_DISTANCE_METERS = 50_000;

/** The OpenStreetMap tags that identify who runs a restaurant. */
export interface OwnershipTags {
  brand?: string;
  branch?: string;
  operator?: string;
  wikidata?: string;
}

export interface ChainSite extends Position {
  name: string;
  category: string;
  website: string | null;
  ownership?: OwnershipTags;
}

export interface OtherCitySite extends Position {
  name: string;
  cityId: string;
  website: string | null;
  isRejectedChain: boolean;
}

export interface ChainMatch {
  /** The same for all sites of the chain. */
  chainKey: string;
  chainEvidence: ChainEvidence;
}

type ParsedSite = ChainSite &
  NamedSite & { nameKey: string; domain: string | null };

/** Returns the match of each of a city's `sites`, in order. `otherCitySites` are same-named restaurants elsewhere in its country. */
export function detectChains(
  sites: ChainSite[],
  otherCitySites: OtherCitySite[],
  city: CityLocation,
): (ChainMatch | undefined)[] {
  const parsedSites = sites.map((site): ParsedSite => {
    const parsedName = parseName(site.name);
    const nameKey = getChainKey(parsedName.words);
    return { ...site, parsedName, nameKey, domain: getOwnDomain(site.website) };
  });
  const rules = createRules(parsedSites, otherCitySites, city);
  const matches = parsedSites.map(site => {
    for (const [chainEvidence, findKey] of rules) {
      const chainKey = findKey(site);
      if (chainKey) {
        return { chainKey, chainEvidence };
      }
    }
    return undefined;
  });
  return extendToSameNames(parsedSites, matches);
}

type Rule = [ChainEvidence, (site: ParsedSite) => string | null | undefined];

/** The strongest evidence comes first. */
function createRules(
  sites: ParsedSite[],
  otherCitySites: OtherCitySite[],
  city: CityLocation,
): Rule[] {
  const localChainKeys = findLocalChains(sites);
  const sitesByName = groupSites(sites, site => [site.nameKey]);
  const otherSitesByName = groupSites(otherCitySites, ({ name }) => [
    getNameKey(name),
  ]);
  const sharedDomains = listSharedKeys(
    groupSites(sites, site => [site.domain]),
    MIN_SHARED_DOMAIN_SITE_COUNT,
  );
  const sharedOwners = listSharedKeys(
    groupSites(sites, listOwnerKeys),
    MIN_CHAIN_SITE_COUNT,
  );
  const declaredBrandKeys = new Set(
    sites.map(site => getChainKey(listNameWords(site.ownership?.brand ?? ''))),
  );
  const selectNameKey = (site: ParsedSite, isMatch: boolean) =>
    isMatch ? site.nameKey : undefined;

  return [
    ['brand', site => findBrandKey(site, city)],
    ['brand', site => findDeclaredBrandKey(site, declaredBrandKeys)],
    ['sites', site => localChainKeys.get(site)],
    ['website', site => (sharedDomains.has(site.domain) ? site.domain : null)],
    ['website', site => selectNameKey(site, isStoreLocatorUrl(site.website))],
    [
      'operator',
      site => listOwnerKeys(site).find(key => sharedOwners.has(key)),
    ],
    ['operator', site => findOperatorBrandKey(site, city)],
    ['branch', site => selectNameKey(site, !!site.ownership?.branch)],
    [
      'other_cities',
      site =>
        selectNameKey(
          site,
          isChainElsewhere(
            site,
            sitesByName.get(site.nameKey) ?? [],
            otherSitesByName.get(site.nameKey) ?? [],
          ),
        ),
    ],
  ];
}

function listSharedKeys(
  groups: Map<string, Position[]>,
  minSiteCount: number,
): Set<string | null> {
  return new Set(
    [...groups]
      .filter(([, group]) => hasSiteCount(group, minSiteCount))
      .map(([key]) => key),
  );
}

function listOwnerKeys({ ownership }: ParsedSite): string[] {
  return [ownership?.operator, ownership?.wikidata].flatMap(owner =>
    owner ? [getChainKey(listNameWords(owner))] : [],
  );
}

function findBrandKey(site: ParsedSite, city: CityLocation) {
  return (
    findBrandByName(site.parsedName, city) ??
    findBrandByIdentifier(site.domain, city) ??
    findBrandByIdentifier(site.ownership?.wikidata, city)
  );
}

function findOperatorBrandKey({ ownership }: ParsedSite, city: CityLocation) {
  return (
    ownership?.operator && findBrandByName(parseName(ownership.operator), city)
  );
}

/** The brand that `site` declares, or one that another site declares and that its name starts with. */
function findDeclaredBrandKey(site: ParsedSite, declaredKeys: Set<string>) {
  if (site.ownership?.brand) {
    return getChainKey(listNameWords(site.ownership.brand)) || site.nameKey;
  }
  return listPrefixes(site.parsedName.words)
    .filter(isDistinctive)
    .map(getChainKey)
    .concat(site.nameKey)
    .find(key => declaredKeys.has(key));
}

function isChainElsewhere(
  site: ParsedSite,
  localSites: Position[],
  otherSites: OtherCitySite[],
): boolean {
  const distantSites = otherSites.filter(
    other => getDistanceMeters(site, other) >= MIN_OTHER_CITY_DISTANCE_METERS,
  );
  if (
    site.domain &&
    distantSites.some(other => getOwnDomain(other.website) === site.domain)
  ) {
    return true;
  }
  const { words, coreWords, foods } = site.parsedName;
  if (otherSites.length === 0 || !isDistinctive(words)) {
    return false;
  }
  const cityCount = new Set(distantSites.map(other => other.cityId)).size;
  const wordCount = Math.min(coreWords.length + Math.min(foods.length, 1), 3);
  return (
    otherSites.some(other => other.isRejectedChain) ||
    wordCount + cityCount >= MIN_OTHER_CITY_SCORE ||
    hasSiteCount([...localSites, ...otherSites], MIN_CHAIN_SITE_COUNT)
  );
}

/** A mapper often adds the website or operator to one site only. Its evidence covers the sites of the same distinctive name. */
function extendToSameNames(
  sites: ParsedSite[],
  matches: (ChainMatch | undefined)[],
): (ChainMatch | undefined)[] {
  const matchesByName = new Map(
    sites.flatMap((site, index) => {
      const match = matches[index];
      return match && isDistinctive(site.parsedName.words)
        ? [[site.nameKey, match] as const]
        : [];
    }),
  );
  return sites.map(
    (site, index) => matches[index] ?? matchesByName.get(site.nameKey),
  );
}
