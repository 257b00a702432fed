/** People per square kilometre in a typical built-up area. */
const POPULATION_DENSITY = 3_000;

/** Multiplied by the square root of a population, gives the radius of the circle that houses it. */
export const RADIUS_METERS_FACTOR =
  1_000 / Math.sqrt(Math.PI * POPULATION_DENSITY);

/** 17 km for Chicago. GeoNames has no boundaries, so a city is modelled as a circle. */
export function getCityRadiusMeters(population: number): number {
  return RADIUS_METERS_FACTOR * Math.sqrt(population);
}

/** No restaurant belongs to a city whose center is farther away. */
export const MAX_CITY_DISTANCE_METERS = 100_000;
