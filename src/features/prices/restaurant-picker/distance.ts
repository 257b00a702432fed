import { getDistanceMeters } from '../../../domain';
import {
  HERE_RADIUS_METERS,
  type Coordinates,
} from '../../../services/location';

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
