import { getDistanceMeters, hasPosition, type Site } from '../domain';
import { formatDistance } from '../format';
import { useSelectedLocation } from './LocationContext';

/**
 * The distance to `site` from the present position, in the current country's unit. It is measured on the phone, since a
 * cached response's `distanceMeters` is from an earlier position. Null if either position is unknown.
 */
export function useDistance(site: Site) {
  const { position, failure, city } = useSelectedLocation();
  if (!position || failure || !hasPosition(site)) {
    return null;
  }
  const meters = getDistanceMeters(position, site);
  return { meters, text: formatDistance(meters, city?.countryCode) };
}
