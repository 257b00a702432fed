import { normalizeSearchText } from '../../domain/search-text.js';
import type { Category, Restaurant } from '../../models/restaurant.js';
import { parseOpeningHours } from '../opening-hours/parse-opening-hours.js';
import { findPhoneNumber } from '../phone-numbers/parse-phone-number.js';
import { parseWebUrl } from '../text/web-url.js';
import { readCategories, readCuisines } from './categories.js';
import { readDiets, type DietDetails } from './diets.js';
import type { Tags } from './osm-file.js';

export type RestaurantDetails = Pick<
  Restaurant,
  'category' | 'phone' | 'whatsapp' | 'website' | 'menuUrl' | 'hours'
> &
  DietDetails & {
    otherCategories: Category[];
    cuisines: string[];
    otherNames: string[];
    address: string;
  };

/** `name:hi`, `name:zh-Hant`, `alt_name` and `old_name:en`, but not `name:etymology`. */
const OTHER_NAME_KEY =
  /^(?:(?:alt|int|loc|nat|official|old|reg|short)_)?name(?::[a-z]{2,3}(?:[-_]\w+)*)?$/;

/** Countries whose addresses put the house number before the street. */
const NUMBER_FIRST_COUNTRY_CODES = new Set(
  'AU CA DZ FR GB GH HK IE IN KE LK LU MA MY NG NZ PH PK SG TH TN US VN ZA'.split(
    ' ',
  ),
);

/** A tag that cannot be read gives null, and the restaurant is imported without it. */
export function readRestaurantDetails(
  tags: Tags,
  countryCode: string,
): RestaurantDetails {
  const dietDetails = readDiets(tags);
  return {
    ...dietDetails,
    ...readCategories(tags, dietDetails),
    cuisines: readCuisines(tags),
    otherNames: listOtherNames(tags),
    address: formatAddress(tags, countryCode),
    phone: readPhoneNumber(
      [tags.phone, tags['contact:phone'], tags.mobile, tags['contact:mobile']],
      countryCode,
    ),
    whatsapp: readPhoneNumber(
      [tags['contact:whatsapp'], tags.whatsapp],
      countryCode,
    ),
    website: findWebUrl([tags.website, tags['contact:website'], tags.url]),
    menuUrl: findWebUrl([
      tags['website:menu'],
      tags['contact:website:menu'],
      tags['menu:url'],
      tags.menu,
    ]),
    hours: tags.opening_hours ? parseOpeningHours(tags.opening_hours) : null,
  };
}

/** The name to show. A name in another script is better than none. */
export function readName(tags: Tags): string {
  return tags.name ?? tags['name:en'] ?? listNames(tags)[0] ?? '';
}

function listNames(tags: Tags): string[] {
  return Object.entries(tags)
    .filter(([key]) => key !== 'name' && OTHER_NAME_KEY.test(key))
    .flatMap(([, value = '']) => value.split(/ *; */));
}

/** One name for each search text besides that of the shown name. */
function listOtherNames(tags: Tags): string[] {
  const namesBySearchText = new Map(
    listNames(tags).map(name => [normalizeSearchText(name), name]),
  );
  namesBySearchText.delete('');
  namesBySearchText.delete(normalizeSearchText(readName(tags)));
  return [...namesBySearchText.values()];
}

function formatAddress(tags: Tags, countryCode: string): string {
  const street = tags['addr:street'] ?? tags['addr:place'];
  if (!street) {
    return tags['addr:full'] ?? '';
  }
  const houseNumber = tags['addr:housenumber'] ?? '';
  return (
    NUMBER_FIRST_COUNTRY_CODES.has(countryCode)
      ? `${houseNumber} ${street}`
      : `${street} ${houseNumber}`
  ).trim();
}

function readPhoneNumber(
  values: (string | undefined)[],
  countryCode: string,
): string | null {
  const [phone] = values.flatMap(
    (value = '') => findPhoneNumber(value, countryCode) ?? [],
  );
  return phone?.number ?? null;
}

function findWebUrl(values: (string | undefined)[]): string | null {
  const [url] = values
    .flatMap(value => value?.split(/; ?(?=http|www)|; /) ?? [])
    .flatMap(text => parseWebUrl(text) ?? []);
  return url ?? null;
}
