import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './request';
import type { RequestBody, ResponseBody } from './types';

export type CreatedPriceReport = ResponseBody<'/price-reports', 'post'>;
export type PriceHistory = ResponseBody<'/meals/{id}'>;
type OwnPriceReportPage = ResponseBody<'/me/price-reports'>;
export type OwnPriceReport = OwnPriceReportPage['items'][number];

const priceKeys = {
  history: (mealId: string) => ['priceHistory', mealId] as const,
  ownReports: ['ownPriceReports'] as const,
};

export function createPriceReport(body: RequestBody<'/price-reports'>) {
  return api.post('/price-reports', { body });
}

export function createPriceReportBatch(
  body: RequestBody<'/price-reports/batch'>,
) {
  return api.post('/price-reports/batch', { body });
}

export function createMealCorrection(
  mealId: string,
  body: RequestBody<'/meals/{id}/corrections'>,
) {
  return api.post('/meals/{id}/corrections', { path: { id: mealId }, body });
}

export function deletePriceReport(reportId: string) {
  return api.delete('/price-reports/{id}', { path: { id: reportId } });
}

export function usePriceHistory(mealId: string) {
  return useQuery({
    queryKey: priceKeys.history(mealId),
    queryFn: ({ signal }) =>
      api.get('/meals/{id}', { path: { id: mealId }, signal }),
  });
}

export function useOwnPriceReports() {
  return useInfiniteQuery({
    queryKey: priceKeys.ownReports,
    queryFn: ({ pageParam, signal }) =>
      api.get('/me/price-reports', {
        query: { cursor: pageParam || undefined },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
  });
}
