import { getDistanceMeters } from '../../../domain';
import type { Coordinates } from '../../../services';

/** How close a restaurant, and how accurate a position, must be to count as "here". */
const HERE_RADIUS_METERS = 100;

interface Locatable {
  lat: number | null;
  lng: number | null;
}

/** Computes distances locally, because a cached list may have been fetched at another position. */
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
