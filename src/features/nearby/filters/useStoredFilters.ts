import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useState } from 'react';
import type { NearbyFilters } from '../../../api/nearby';
import {
  useCurrentCity,
  useSelectedLocation,
} from '../../../context/LocationContext';
import type { FiltersProps } from './filters';

const STORAGE_KEY = 'nearbyFilters.v1';

interface StoredFilters {
  filters: NearbyFilters;
  /** The currency of `filters.maxPrice`. */
  currency?: string;
}

/** An unparseable value is treated as absent. */
async function loadFilters(): Promise<StoredFilters> {
  try {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    return json ? (JSON.parse(json) as StoredFilters) : { filters: {} };
  } catch {
    return { filters: {} };
  }
}

/**
 * Near me's filters, which survive a restart. Null until they have been read. A budget applies only in its currency, and
 * a distance only with a position.
 */
export function useStoredFilters(): FiltersProps | null {
  const { currency } = useCurrentCity();
  const hasPosition = useSelectedLocation().mode === 'position';
  const [stored, setStored] = useState<StoredFilters | null>(null);
  useEffect(() => {
    void loadFilters().then(setStored);
  }, []);

  return useMemo(
    () =>
      stored && {
        filters: {
          ...stored.filters,
          ...(stored.currency !== currency && { maxPrice: undefined }),
          ...(!hasPosition && { radiusMeters: undefined, sort: undefined }),
        },
        onChange(filters) {
          const nextStored = { filters, currency };
          setStored(nextStored);
          void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(nextStored));
        },
      },
    [stored, currency, hasPosition],
  );
}
