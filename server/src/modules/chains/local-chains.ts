import { isSameSite, type Position } from '../../domain/distance.js';
import {
  getChainKey,
  isDistinctive,
  listPrefixes,
  type ParsedName,
} from './chain-keys.js';

/** One name at this many sites is treated as a chain. */
export const MIN_CHAIN_SITE_COUNT = 4;

/** Words that start more names than this, and are seldom a name by themselves, are vocabulary: "Cevichería". */
const MAX_PREFIX_SITE_COUNT = 12;
const MIN_WHOLE_NAME_SHARE = 0.25;

export interface NamedSite extends Position {
  parsedName: ParsedName;
  category: string;
}

/** Groups `sites` by each key that `listKeys` returns for them. */
export function groupSites<Site>(
  sites: Site[],
  listKeys: (site: Site) => (string | null | undefined)[],
): Map<string, Site[]> {
  const groups = new Map<string, Site[]>();
  for (const site of sites) {
    for (const key of new Set(listKeys(site))) {
      if (key) {
        const group = groups.get(key) ?? [];
        group.push(site);
        groups.set(key, group);
      }
    }
  }
  return groups;
}

/** Entries a few metres apart, such as a building and its entrance, count once. */
export function hasSiteCount(sites: Position[], minCount: number): boolean {
  const distinctSites: Position[] = [];
  return sites.some(
    site =>
      !distinctSites.some(other => isSameSite(site, other)) &&
      distinctSites.push(site) >= minCount,
  );
}

/** Maps each site of a local chain to its group's key: the shortest start of a name that enough sites share. */
export function findLocalChains<Site extends NamedSite>(
  sites: Site[],
): Map<Site, string> {
  const groupsByStem = groupSites(sites, ({ parsedName }) =>
    listPrefixes(parsedName.coreWords).filter(isDistinctive).map(getChainKey),
  );
  const groupsByName = groupSites(sites, ({ parsedName }) => [
    getChainKey(parsedName.words),
  ]);
  const groups = [
    ...[...groupsByStem]
      .map(([stem, group]) => [stem, selectSameFood(group)] as const)
      .filter(([stem, group]) => isNameStem(stem, group))
      .sort(([left], [right]) => left.length - right.length),
    ...groupsByName,
  ];
  const keysBySite = new Map<Site, string>();
  for (const [key, group] of groups) {
    if (hasSiteCount(group, MIN_CHAIN_SITE_COUNT)) {
      group
        .filter(site => !keysBySite.has(site))
        .forEach(site => keysBySite.set(site, key));
    }
  }
  return keysBySite;
}

/** The sites that name the group's most frequent food, or none: "Rocco's Pizza" and "Rocco's", but not "Rocco's Sushi". */
function selectSameFood<Site extends NamedSite>(group: Site[]): Site[] {
  const [[mainFood] = []] = [
    ...groupSites(group, site => site.parsedName.foods),
  ].sort(([, left], [, right]) => right.length - left.length);
  return group.filter(
    ({ parsedName: { foods } }) =>
      foods.length === 0 || foods.some(food => food === mainFood),
  );
}

/** Whether `stem` is a name to which branches add their locality, rather than a word that starts unrelated names. */
function isNameStem(stem: string, group: NamedSite[]): boolean {
  const wholeNameCount = group.filter(
    site => getChainKey(site.parsedName.coreWords) === stem,
  ).length;
  if (group.length > MAX_PREFIX_SITE_COUNT) {
    return wholeNameCount >= group.length * MIN_WHOLE_NAME_SHARE;
  }
  const categories = new Set(group.map(site => site.category));
  return (
    wholeNameCount >= group.length / 2 ||
    (categories.size === 1 && !categories.has('other')) ||
    (wholeNameCount > 0 && categories.size <= 2 && categories.has('other'))
  );
}
