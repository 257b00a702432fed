import { getDistanceMeters, hasPosition, type Site } from '../../domain';

/** A list that was loaded further than this from a position is not that position's list. */
export const MAX_DRIFT_METERS = 250;

/** The distance in metres, or 0 if either position is unknown. */
export function measureDistance(from: Site | null, to: Site | null): number {
  return hasPosition(from) && hasPosition(to) ? getDistanceMeters(from, to) : 0;
}
