// Extracts the food brands of name-suggestion-index (96 MB, a development dependency)
// into the small file that the server reads. Run it after updating that package.
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { z } from 'zod';
import { getOwnDomain } from '../modules/chains/websites.js';

const OUTPUT_URL = new URL(
  '../modules/chains/chain-brands.json',
  import.meta.url,
);
const CATEGORIES = [
  'brands/amenity/restaurant',
  'brands/amenity/fast_food',
  'brands/amenity/cafe',
  'brands/amenity/ice_cream',
  'brands/amenity/bar',
  'brands/amenity/pub',
  'brands/shop/bakery',
  'brands/shop/chocolate',
  'brands/shop/coffee',
  'brands/shop/confectionery',
  'brands/shop/deli',
  'brands/shop/pastry',
  'brands/shop/tea',
];
const NAME_TAGS = [
  'name',
  'name:en',
  'brand',
  'brand:en',
  'official_name',
  'alt_name',
];
const WORLD_CODE = '001';

const categorySchema = z.object({
  items: z.array(
    z.object({
      locationSet: z.object({ include: z.array(z.unknown()) }),
      matchNames: z.array(z.string()).default([]),
      tags: z.record(z.string(), z.string()),
    }),
  ),
});
const indexSchema = z.object({ nsi: z.record(z.string(), z.unknown()) });
const wikidataSchema = z.object({
  wikidata: z.record(
    z.string(),
    z.object({ officialWebsites: z.array(z.string()).default([]) }),
  ),
});
const regionsSchema = z.object({
  features: z.array(
    z.object({
      id: z.string(),
      geometry: z.object({ coordinates: z.array(z.unknown()) }),
    }),
  ),
});

const require = createRequire(import.meta.url);
const { nsi } = indexSchema.parse(
  require('name-suggestion-index/dist/json/nsi.min.json'),
);
const { features } = regionsSchema.parse(
  require('name-suggestion-index/dist/json/featureCollection.min.json'),
);

const { wikidata } = wikidataSchema.parse(
  require('name-suggestion-index/dist/wikidata/wikidata.min.json'),
);

const brands = CATEGORIES.flatMap(
  category => categorySchema.parse(nsi[category]).items,
)
  .map(({ tags, matchNames, locationSet }) => ({
    names: [...NAME_TAGS.flatMap(tag => tags[tag] ?? []), ...matchNames],
    areas: locationSet.include.flatMap(
      location => parseArea(String(location)) ?? [],
    ),
    identifiers: listIdentifiers(tags['brand:wikidata']),
  }))
  .filter(brand => brand.areas.length > 0);

const usedAreas = new Set(brands.flatMap(brand => brand.areas));
const regionBounds = features
  .filter(feature => usedAreas.has(feature.id))
  .map(
    feature => [feature.id, getBounds(feature.geometry.coordinates)] as const,
  );

const output = {
  source:
    'name-suggestion-index, BSD-3-Clause, © name-suggestion-index contributors',
  regionBounds: Object.fromEntries(regionBounds),
  // One line per brand keeps the file small and its diffs readable.
  brands: brands.map(({ names, areas, identifiers }) =>
    [
      [...new Set(names)].join('|'),
      [...new Set(areas)].join(' '),
      [...new Set(identifiers)].join(' '),
    ].join('\t'),
  ),
};
await writeFile(OUTPUT_URL, `${JSON.stringify(output, null, 2)}\n`);

/** A brand's Wikidata id and the domains of its official websites. */
function listIdentifiers(wikidataId: string | undefined): string[] {
  if (!wikidataId) {
    return [];
  }
  const websites = wikidata[wikidataId]?.officialWebsites ?? [];
  return [wikidataId, ...websites.flatMap(url => getOwnDomain(url) ?? [])];
}

/** Returns `world`, a region's id or a country code. Continents and circles are left out. */
function parseArea(location: string): string | undefined {
  if (location === WORLD_CODE) {
    return 'world';
  }
  if (location.endsWith('.geojson')) {
    return location;
  }
  return /^([a-z]{2})(?:-|$)/.exec(location)?.[1]?.toUpperCase();
}

function getBounds(coordinates: unknown[]) {
  const values = z.array(z.number()).parse(coordinates.flat(3));
  const longitudes = values.filter((_, index) => index % 2 === 0);
  const latitudes = values.filter((_, index) => index % 2 === 1);
  return {
    south: Math.min(...latitudes),
    north: Math.max(...latitudes),
    west: Math.min(...longitudes),
    east: Math.max(...longitudes),
  };
}
