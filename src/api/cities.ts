import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { api } from './request';

export function useCity(cityId: string | null | undefined) {
  return useQuery({
    queryKey: ['city', cityId],
    queryFn: cityId
      ? () => api.get('/cities/{id}', { path: { id: cityId } })
      : skipToken,
    meta: { persist: false },
  });
}

/** An empty `query` lists the cities that have restaurants. */
export function useCitySearch(query: string) {
  return useQuery({
    queryKey: ['cities', query],
    queryFn: async ({ signal }) =>
      (await api.get('/cities', { query: { query }, signal })).items,
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}
