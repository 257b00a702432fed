import type { Viewer } from '../../http/authentication.js';
import type { CityArea } from '../cities/city-area.js';
import type { Position } from '../geo/position.js';
import type { NearbyFilters } from './schemas.js';

export const RADIUS_METERS = 5_000;

/** Whose list it is, where, and with which filters. With no position it covers the whole city. */
export interface Scope {
  viewer: Viewer | null;
  cityId: string;
  position: Position | null;
  /** Set when `position` is a picked suburb's center, and not the user's. */
  isDistanceHidden?: boolean;
  filters: NearbyFilters;
}

/** A scope with no position of its own takes a suburb's center. */
export function applyCityArea(scope: Scope, area: CityArea): Scope {
  return scope.position
    ? scope
    : {
        ...scope,
        cityId: area.cityId,
        position: area.suburbCenter,
        isDistanceHidden: true,
      };
}

/** The position from which cards measure their distance. */
export function getDistanceOrigin(scope: Scope): Position | null {
  return scope.isDistanceHidden ? null : scope.position;
}
