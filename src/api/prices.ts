import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { apiClient } from './client';
import type { RequestBody, ResponseBody } from './types';

export type CreatedPriceReport = ResponseBody<'/price-reports', 'post'>;
export type PriceHistory = ResponseBody<'/meals/{id}'>;
type OwnPriceReportPage = ResponseBody<'/me/price-reports'>;
export type OwnPriceReport = OwnPriceReportPage['items'][number];

const priceKeys = {
  history: (mealId: string) => ['priceHistory', mealId] as const,
  ownReports: ['ownPriceReports'] as const,
};

export async function createPriceReport(body: RequestBody<'/price-reports'>) {
  const { data } = await apiClient.post<CreatedPriceReport>(
    '/price-reports',
    body,
  );
  return data;
}

export async function createPriceReportBatch(
  body: RequestBody<'/price-reports/batch'>,
) {
  const { data } = await apiClient.post<
    ResponseBody<'/price-reports/batch', 'post'>
  >('/price-reports/batch', body);
  return data;
}

export async function deletePriceReport(reportId: string): Promise<void> {
  await apiClient.delete(`/price-reports/${reportId}`);
}

export function usePriceHistory(mealId: string) {
  return useQuery({
    queryKey: priceKeys.history(mealId),
    queryFn: async ({ signal }) => {
      const { data } = await apiClient.get<PriceHistory>(`/meals/${mealId}`, {
        signal,
      });
      return data;
    },
  });
}

export function useOwnPriceReports() {
  return useInfiniteQuery({
    queryKey: priceKeys.ownReports,
    queryFn: async ({ pageParam, signal }) => {
      const { data } = await apiClient.get<OwnPriceReportPage>(
        '/me/price-reports',
        { params: { cursor: pageParam || undefined }, signal },
      );
      return data;
    },
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
}

export function useDeletePriceReport() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deletePriceReport,
    // Labels and Heat change with it. The mutation stays pending until the lists show that.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
