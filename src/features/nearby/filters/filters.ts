import type { NearbyFilters } from '../../../api/nearby';
import type { Meal } from '../../../api/types';

export interface FiltersProps {
  /** A filter that is off is `undefined`, so that equal filters share a query key. */
  filters: NearbyFilters;
  onChange: (filters: NearbyFilters) => void;
}

export const TOGGLE_NAMES = [
  'openNow',
  'vegetarianOnly',
  'verifiedOnly',
] as const;

/** The filters that narrow the list. The sort is not one. */
export function countActiveFilters(filters: NearbyFilters): number {
  return Object.values({ ...filters, sort: undefined }).filter(Boolean).length;
}

/** Whether `meal` could stand for its restaurant in Cheap eats. */
export function isMealMatch(meal: Meal, filters: NearbyFilters): boolean {
  return (
    meal.exclusionReason === null &&
    (!filters.verifiedOnly || meal.label === 'verified') &&
    (!filters.vegetarianOnly || meal.isVegetarian) &&
    Number(meal.currentPrice) <= Number(filters.maxPrice ?? Infinity)
  );
}
