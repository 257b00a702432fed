import type { NearbyFilters } from '../../api/nearby';

export interface FiltersProps {
  filters: NearbyFilters;
  onChange: (filters: NearbyFilters) => void;
}

/** A filter that is off is `undefined`, so that equal filters share a query key. */
export function hasActiveFilter(filters: NearbyFilters): boolean {
  return Object.values(filters).some(value => value !== undefined);
}
