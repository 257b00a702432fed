import { getDistanceMeters } from '../domain';
import { formatDistance } from '../format';
import { useSelectedLocation } from './LocationContext';

interface Site {
  lat?: number | null;
  lng?: number | null;
}

/**
 * The distance to `site` from the present position, in the current country's unit. It is measured on the phone, since a
 * cached response's `distanceMeters` is from an earlier position. Null if either position is unknown.
 */
export function useDistance({ lat, lng }: Site) {
  const { position, failure, city } = useSelectedLocation();
  if (
    !position ||
    failure ||
    typeof lat !== 'number' ||
    typeof lng !== 'number'
  ) {
    return null;
  }
  const meters = getDistanceMeters(position, { lat, lng });
  return { meters, text: formatDistance(meters, city?.countryCode) };
}
