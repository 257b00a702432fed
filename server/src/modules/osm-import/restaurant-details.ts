import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';
import type { Restaurant } from '../../models/restaurant.js';
import { parseOpeningHours } from '../opening-hours/parse-opening-hours.js';
import { parseWebUrl } from '../text/web-url.js';
import { getCategory } from './categories.js';
import type { Tags } from './osm-file.js';

export type RestaurantDetails = Pick<
  Restaurant,
  'category' | 'phone' | 'whatsapp' | 'website' | 'menuUrl' | 'hours'
> & { address: string };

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
  return {
    category: getCategory(tags),
    address: formatAddress(tags, countryCode),
    phone: findPhoneNumber(
      [tags.phone, tags['contact:phone'], tags.mobile, tags['contact:mobile']],
      countryCode,
    ),
    whatsapp: findPhoneNumber(
      [tags['contact:whatsapp'], tags.whatsapp].map(value =>
        value?.replace(/^.*wa\.me\/\+?/, '+'),
      ),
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

/** The first valid number, in E.164 form. A tag may hold several, with any separator. */
function findPhoneNumber(
  values: (string | undefined)[],
  countryCode: string,
): string | null {
  const defaultCountry = isSupportedCountry(countryCode)
    ? countryCode
    : undefined;
  const [match] = values
    .flatMap(value => value?.split(/[;,/]| (?=\+)/) ?? [])
    .flatMap(text => findPhoneNumbersInText(text, { defaultCountry }));
  return match?.number.number ?? null;
}

function findWebUrl(values: (string | undefined)[]): string | null {
  const [url] = values
    .flatMap(value => value?.split(/; ?(?=http|www)|; /) ?? [])
    .flatMap(text => parseWebUrl(text) ?? []);
  return url ?? null;
}
