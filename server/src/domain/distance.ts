export interface Position {
  lat: number;
  lng: number;
}

/** Something whose position may be unknown. */
export interface Site {
  lat?: number | null;
  lng?: number | null;
}

const EARTH_DIAMETER_METERS = 12_742_018;
export const SAME_SITE_METERS = 100;
/** Near me's default and largest radius. */
export const NEARBY_RADIUS_METERS = 5_000;

export function hasPosition(site: Site | null): site is Position {
  return typeof site?.lat === 'number' && typeof site.lng === 'number';
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return EARTH_DIAMETER_METERS * Math.asin(Math.min(Math.sqrt(haversine), 1));
}

/** Two entries of one name at the same site, such as a building and its entrance, are one restaurant. */
export function isSameSite(left: Position, right: Position): boolean {
  return getDistanceMeters(left, right) <= SAME_SITE_METERS;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
