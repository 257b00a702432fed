import { getDistanceMeters, type Position } from '../../domain/distance.js';
import { normalizeSearchText } from '../../domain/search-text.js';
import type { OwnershipTags } from '../chains/detect-chains.js';
import { MAX_CITY_DISTANCE_METERS } from '../cities/city-radius.js';
import type { CityResponse } from '../cities/city-response.js';
import { findCountryCode } from '../cities/countries.js';
import { isFacilityName } from './facility-names.js';
import type { OsmElement, Tags } from './osm-file.js';
import type { SkipReason } from './outcomes.js';
import {
  readName,
  readRestaurantDetails,
  type RestaurantDetails,
} from './restaurant-details.js';

const FOOD_AMENITIES = ['restaurant', 'cafe', 'fast_food'];
const LIFECYCLE_PREFIXES = [
  'disused',
  'abandoned',
  'was',
  'demolished',
  'removed',
];
const CLOSED_NAME =
  /\((?:permanently )?closed\b|[-–] (?:permanently )?closed$/i;

/** The columns of a restaurant that come from OpenStreetMap. */
export type ImportedFields = RestaurantDetails & Position & { name: string };

export interface Candidate {
  externalPlaceId: string;
  amenity: string;
  ownership: OwnershipTags;
  fields: ImportedFields;
}

export interface SkippedEntry {
  externalPlaceId: string;
  skipReason: SkipReason;
}

/** Returns the restaurant that `element` describes, or the reason to skip it. */
export function readEntry(
  { id, position, tags }: OsmElement,
  city: CityResponse,
): Candidate | SkippedEntry {
  const name = readName(tags);
  const externalPlaceId = `osm:${id ?? [normalizeSearchText(name), position?.lat, position?.lng].join()}`;
  const skip = (skipReason: SkipReason) => ({ externalPlaceId, skipReason });
  const amenity = findFoodAmenity(tags.amenity);
  if (isClosed(tags, amenity)) {
    return skip('notOpenToPublic');
  }
  if (!amenity) {
    return skip('otherAmenity');
  }
  if (normalizeSearchText(name) === '') {
    return skip('unnamed');
  }
  if (isFacilityName(name)) {
    return skip('facility');
  }
  if (!position) {
    return skip('noPosition');
  }
  if (getDistanceMeters(position, city) > MAX_CITY_DISTANCE_METERS) {
    return skip('outsideCity');
  }
  if ((findCountryCode(position) ?? city.countryCode) !== city.countryCode) {
    return skip('outsideCountry');
  }
  return {
    externalPlaceId,
    amenity,
    ownership: {
      brand: tags.brand ?? (tags['brand:wikidata'] && name),
      branch: tags.branch,
      operator: tags.operator,
      wikidata: tags.wikidata,
    },
    fields: {
      name,
      ...position,
      ...readRestaurantDetails(tags, city.countryCode),
    },
  };
}

function findFoodAmenity(tagValue = ''): string | undefined {
  return tagValue
    .split(';')
    .map(value => value.trim().toLowerCase())
    .find(value => FOOD_AMENITIES.includes(value));
}

/** A lifecycle prefix beside a current `amenity` describes an earlier tenant. */
function isClosed(tags: Tags, amenity: string | undefined): boolean {
  if (!amenity) {
    return LIFECYCLE_PREFIXES.some(prefix =>
      findFoodAmenity(tags[`${prefix}:amenity`]),
    );
  }
  return (
    ['private', 'no'].includes(tags.access ?? '') ||
    [tags.disused, tags.abandoned].includes('yes') ||
    ['closed', 'off'].includes(tags.opening_hours ?? '') ||
    Date.parse(tags.end_date ?? '') < Date.now() ||
    CLOSED_NAME.test(tags.name ?? '')
  );
}
