import type { Coordinates } from '../../../services';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** How close a restaurant, and how accurate a position, must be to count as "here". */
export const HERE_RADIUS_METERS = 100;

interface Locatable {
  lat: number | null;
  lng: number | null;
}

/** The haversine distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const halfChordSquared =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(halfChordSquared));
}

/** Measures on the phone, because a cached list may have been fetched somewhere else. */
export function sortByDistance<Item extends Locatable>(
  items: readonly Item[],
  position: Coordinates | null,
): (Item & { distanceMeters: number | null })[] {
  return items
    .map(item => ({
      ...item,
      distanceMeters:
        position && item.lat !== null && item.lng !== null
          ? getDistanceMeters(position, { lat: item.lat, lng: item.lng })
          : null,
    }))
    .sort(
      (a, b) =>
        (a.distanceMeters ?? Number.MAX_VALUE) -
        (b.distanceMeters ?? Number.MAX_VALUE),
    );
}

export function isWithinHereRadius(meters: number | null | undefined): boolean {
  return typeof meters === 'number' && meters <= HERE_RADIUS_METERS;
}
