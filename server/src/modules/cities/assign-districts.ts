import { getDistanceMeters, type Position } from '../../domain/distance.js';
import { groupBy } from '../../group-by.js';
import type { CityRecord } from './city-dataset.js';
import { getCityRadiusMeters } from './city-radius.js';

/** Any GeoNames populated place: a city, a borough, a neighbourhood or a village. */
export interface Place extends Position {
  name: string;
  countryCode: string;
  /** Administrative division codes. A city that spans several divisions has an empty one. */
  admin1: string;
  admin2: string;
}

type PlacedCity = Place & { record: CityRecord };

const MIN_PARENT_POPULATION = 100_000;
const MAX_NAME_MATCH_METERS = 15_000;
const MAX_POSITION_MATCH_METERS = 5_000;

// Distances from a city's center, in its radii.
/** A division that lies wholly within this distance is part of the city: Greater London, or New York's Kings County. */
const MAX_OWN_DIVISION_RADII = 1.4;
/** In a larger division, only towns this close are. */
const MAX_INNER_TOWN_RADII = 0.6;
/** In a neighbouring division, only very small ones this close. */
const MAX_CORE_TOWN_RADII = 0.35;
const MAX_NEIGHBOURHOOD_RADII = 1.5;

const MIN_DIVISION_PLACE_SHARE = 0.6;
const MAX_INNER_TOWN_POPULATION = 250_000;
const MIN_BOROUGH_POPULATION_RATIO = 2;
const MIN_INNER_TOWN_POPULATION_RATIO = 8;
const MIN_CORE_TOWN_POPULATION_RATIO = 30;

/** Here GeoNames gives a city its metropolitan population, and lists each suburb as a town in a division of its own. */
const METROPOLITAN_COUNTRY_CODES = ['AU', 'NZ'];

/**
 * Sets `parentId` on each of `records` that is a borough or inner suburb of a larger city, and gives each large city
 * the positions of its neighbourhoods, which are the `places` near it that have no record.
 */
export function assignDistricts(
  records: CityRecord[],
  places: Place[],
): CityRecord[] {
  const results = records.map((record): CityRecord => ({
    ...record,
    parentId: undefined,
    districts: undefined,
  }));
  const placesByCountry = groupBy(places, place => place.countryCode);
  for (const [code, cities] of groupBy(results, city => city.countryCode)) {
    assignWithinCountry(cities, placesByCountry.get(code) ?? []);
  }
  return results;
}

function assignWithinCountry(records: CityRecord[], places: Place[]): void {
  const { cities, otherPlaces } = matchPlaces(records, places);
  const divisions = groupBy(places, getDivisionKey);
  const parents: { city: PlacedCity; ownDivisionKeys: Set<string> }[] = [];
  // Larger cities come first, so that a borough never becomes a parent.
  for (const city of cities.sort(
    (left, right) => right.record.population - left.record.population,
  )) {
    const parent = selectNearestInRadii(
      parents
        .filter(large => isBorough(city, large.city, large.ownDivisionKeys))
        .map(large => large.city),
      city,
    );
    if (parent) {
      city.record.parentId = parent.record.id;
    } else if (city.record.population >= MIN_PARENT_POPULATION) {
      const large = { ...city, admin2: inferDivision(city, places) };
      parents.push({
        city: large,
        ownDivisionKeys: listOwnDivisionKeys(large, divisions),
      });
    }
  }

  const parentCities = parents.map(parent => parent.city);
  const separateCities = cities.filter(city => !city.record.parentId);
  for (const place of otherPlaces) {
    const owner = selectNearestInRadii(
      parentCities.filter(
        city =>
          isInDivisionOf(place, city) &&
          getRadii(city, place) <= MAX_NEIGHBOURHOOD_RADII,
      ),
      place,
    );
    if (owner && !isInSeparateTown(place, owner, separateCities)) {
      (owner.record.districts ??= []).push([
        Number(place.lat.toFixed(3)),
        Number(place.lng.toFixed(3)),
      ]);
    }
  }
}

/** A neighbourhood of Santa Monica is not one of Los Angeles. */
function isInSeparateTown(
  place: Place,
  owner: PlacedCity,
  separateCities: PlacedCity[],
): boolean {
  const maxRadii = Math.min(getRadii(owner, place), 1);
  return separateCities.some(
    town => isInDivisionOf(place, town) && getRadii(town, place) < maxRadii,
  );
}

/** Places have no ids. A record that was renamed takes the division of the nearest place. */
function matchPlaces(records: CityRecord[], places: Place[]) {
  const placesByName = groupBy(places, place => place.name);
  const otherPlaces = new Set(places);
  const cities = records.flatMap((record): PlacedCity | [] => {
    const namesake = findNearest(
      placesByName.get(record.name) ?? [],
      record,
      MAX_NAME_MATCH_METERS,
    );
    const place =
      namesake ?? findNearest(places, record, MAX_POSITION_MATCH_METERS);
    if (namesake) {
      otherPlaces.delete(namesake);
    }
    return place ? { ...place, lat: record.lat, lng: record.lng, record } : [];
  });
  return { cities, otherPlaces };
}

/** São Paulo has no `admin2`, but most places around it are in one division, its municipality. */
function inferDivision(city: PlacedCity, places: Place[]): string {
  if (city.admin2 !== '') {
    return city.admin2;
  }
  const nearPlaces = places.filter(
    place => place.admin1 === city.admin1 && getRadii(city, place) <= 1,
  );
  const minPlaceCount = nearPlaces.length * MIN_DIVISION_PLACE_SHARE;
  const [admin2 = ''] =
    [...groupBy(nearPlaces, place => place.admin2)].find(
      ([, group]) => group.length > minPlaceCount,
    ) ?? [];
  return admin2;
}

function listOwnDivisionKeys(
  city: PlacedCity,
  divisions: Map<string, Place[]>,
): Set<string> {
  return new Set(
    [...divisions]
      .filter(([, places]) =>
        places.every(
          place =>
            isInDivisionOf(place, city) &&
            getRadii(city, place) <= MAX_OWN_DIVISION_RADII,
        ),
      )
      .map(([key]) => key),
  );
}

function isBorough(
  town: PlacedCity,
  city: PlacedCity,
  ownDivisionKeys: Set<string>,
): boolean {
  const { population } = town.record;
  const populationRatio = city.record.population / population;
  if (populationRatio < MIN_BOROUGH_POPULATION_RATIO) {
    return false;
  }
  if (ownDivisionKeys.has(getDivisionKey(town))) {
    return true;
  }
  return isInDivisionOf(town, city)
    ? population < MAX_INNER_TOWN_POPULATION &&
        populationRatio >= MIN_INNER_TOWN_POPULATION_RATIO &&
        getRadii(city, town) <= MAX_INNER_TOWN_RADII
    : town.admin1 === city.admin1 &&
        populationRatio >= MIN_CORE_TOWN_POPULATION_RATIO &&
        getRadii(city, town) <= MAX_CORE_TOWN_RADII;
}

/** An empty code on either side matches any. */
function isInDivisionOf(place: Place, city: Place): boolean {
  const isSameCode = (left: string, right: string) =>
    left === right || left === '' || right === '';
  return (
    isSameCode(place.admin1, city.admin1) &&
    (isSameCode(place.admin2, city.admin2) ||
      METROPOLITAN_COUNTRY_CODES.includes(city.countryCode))
  );
}

function getDivisionKey({ admin1, admin2 }: Place): string {
  return `${admin1}.${admin2}`;
}

/** The distance from the center of `city` to `position`, in the city's radii. */
function getRadii(city: PlacedCity, position: Position): number {
  return (
    getDistanceMeters(city, position) /
    getCityRadiusMeters(city.record.population)
  );
}

function selectNearestInRadii(cities: PlacedCity[], position: Position) {
  return cities.toSorted(
    (left, right) => getRadii(left, position) - getRadii(right, position),
  )[0];
}

function findNearest(places: Place[], position: Position, maxMeters: number) {
  const getDistance = (place: Place) => getDistanceMeters(place, position);
  return places
    .filter(place => getDistance(place) <= maxMeters)
    .sort((left, right) => getDistance(left) - getDistance(right))[0];
}
