import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { SearchParams } from '../../api/search';
import {
  useCurrentCity,
  useSelectedLocation,
} from '../../context/LocationContext';
import { listCachedResults, searchCachedResults } from './cachedResults';
import type { GroupedResults } from './resultTypes';

export function useSearchParams(query: string): SearchParams {
  const city = useCurrentCity();
  const { position } = useSelectedLocation();
  return { cityId: city.id, query, lat: position?.lat, lng: position?.lng };
}

/** The matches among the rows that the phone has loaded. Undefined unless `isEnabled`. */
export function useCachedResults(
  query: string,
  isEnabled: boolean,
): GroupedResults | undefined {
  const queryClient = useQueryClient();
  const city = useCurrentCity();
  const { position } = useSelectedLocation();
  return useMemo(
    () =>
      isEnabled
        ? searchCachedResults(
            listCachedResults(queryClient, city),
            query,
            position,
          )
        : undefined,
    [isEnabled, queryClient, city, query, position],
  );
}
