import { NEARBY_RADIUS_METERS } from '../../domain/distance.js';
import type { Viewer } from '../../http/authentication.js';
import type { CityArea } from '../cities/city-area.js';
import type { Position } from '../geo/position.js';
import { MEAL_KINDS, type MealKind } from '../summaries/meal-queries.js';
import type { NearbyFilters } from './schemas.js';

/** Whose list it is, where, and with which filters. With no position it covers the whole city. */
export interface Scope {
  viewer: Viewer | null;
  /** Without it, the city is the one at `position`. */
  cityId?: string;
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

export function getRadiusMeters(scope: Scope): number {
  return (
    (getDistanceOrigin(scope) && scope.filters.radiusMeters) ??
    NEARBY_RADIUS_METERS
  );
}

export function getMealKind({ filters }: Scope): MealKind {
  if (filters.vegetarianOnly) {
    return filters.verifiedOnly
      ? MEAL_KINDS.verifiedVegetarian
      : MEAL_KINDS.vegetarian;
  }
  return filters.verifiedOnly ? MEAL_KINDS.verified : MEAL_KINDS.any;
}

/** Whether a restaurant needs a ranking meal to pass the filters. */
export function hasMealFilter(scope: Scope): boolean {
  return (
    getMealKind(scope) !== MEAL_KINDS.any ||
    scope.filters.maxPrice !== undefined
  );
}
