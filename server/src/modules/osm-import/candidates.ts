import { getDistanceMeters } from '../../domain/distance.js';
import { normalizeSearchText } from '../../domain/search-text.js';
import type { CityResponse } from '../cities/city-response.js';
import type { Position } from '../geo/position.js';
import type { OsmElement, Tags } from './osm-file.js';
import type { Outcome } from './outcomes.js';
import {
  readRestaurantDetails,
  type RestaurantDetails,
} from './restaurant-details.js';

const FOOD_AMENITIES = ['restaurant', 'cafe', 'fast_food'];
const MAX_CITY_DISTANCE_METERS = 100_000;

/** The columns of a restaurant that come from OpenStreetMap. */
export type ImportedFields = RestaurantDetails & Position & { name: string };

export interface Candidate {
  externalPlaceId: string;
  brand: string | undefined;
  fields: ImportedFields;
}

/** Returns the restaurant that `element` describes, or the reason to skip it. */
export function readCandidate(
  { id, position, tags }: OsmElement,
  city: CityResponse,
): Candidate | Outcome {
  const name = tags.name ?? tags['name:en'] ?? '';
  if (!isFoodAmenity(tags)) {
    return 'otherAmenity';
  }
  if (normalizeSearchText(name) === '') {
    return 'unnamed';
  }
  if (
    tags.access === 'private' ||
    tags.access === 'no' ||
    tags.disused === 'yes'
  ) {
    return 'notOpenToPublic';
  }
  if (!position) {
    return 'noPosition';
  }
  if (getDistanceMeters(position, city) > MAX_CITY_DISTANCE_METERS) {
    return 'outsideCity';
  }
  return {
    externalPlaceId: `osm:${id ?? [normalizeSearchText(name), position.lat, position.lng].join()}`,
    brand: tags.brand ?? tags['brand:wikidata'],
    fields: {
      name,
      ...position,
      ...readRestaurantDetails(tags, city.countryCode),
    },
  };
}

function isFoodAmenity({ amenity = '' }: Tags): boolean {
  return amenity
    .split(';')
    .some(value => FOOD_AMENITIES.includes(value.trim().toLowerCase()));
}
