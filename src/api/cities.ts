import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { apiClient } from './client';
import type { ResponseBody } from './types';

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
