import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { apiClient } from './client';
import type { City, ResponseBody } from './types';

export function useCity(cityId: string | null | undefined) {
  return useQuery({
    queryKey: ['city', cityId],
    queryFn: cityId
      ? async () => (await apiClient.get<City>(`/cities/${cityId}`)).data
      : skipToken,
    meta: { persist: false },
  });
}

/** An empty `query` lists the cities that have restaurants. */
export function useCitySearch(query: string) {
  return useQuery({
    queryKey: ['cities', query],
    queryFn: async ({ signal }) => {
      const response = await apiClient.get<ResponseBody<'/cities'>>('/cities', {
        params: { query },
        signal,
      });
      return response.data.items;
    },
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}
