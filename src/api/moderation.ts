import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { dependsOn, invalidateDependentQueries } from './invalidation';
import { api } from './request';
import type { Schema } from './types';
import { getProfileQueryKey, useUserList } from './users';

export type NewReport = Schema<'NewReport'>;
export type ReportTargetType = NewReport['targetType'];
export type ReportReason<Target extends ReportTargetType = ReportTargetType> =
  Extract<NewReport, { targetType: Target }>['reason'];

export function createReport(body: NewReport) {
  return api.post('/reports', { body });
}

export function useCreateReport(
  target: Pick<NewReport, 'targetType' | 'targetId'> & {
    priceReportId?: string;
  },
) {
  return useMutation({
    mutationFn: (details: { reason: ReportReason; note?: string }) =>
      createReport({ ...target, ...details } as NewReport),
  });
}

export function useBlockedUsers() {
  return useUserList(['blocks'], cursor =>
    api.get('/me/blocks', { query: { cursor } }),
  );
}

/** A user, or the unnamed author of a price report. */
export type BlockTarget = { userId: string } | { priceReportId: string };

export function useBlockUser(target: BlockTarget) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      'userId' in target
        ? api.put('/users/{id}/block', { path: { id: target.userId } })
        : api.put('/price-reports/{id}/author-block', {
            path: { id: target.priceReportId },
          }),
    onSuccess: () => {
      // A stale query would still render the blocked user's content while it refetches, and offline.
      queryClient.removeQueries({ type: 'inactive' });
      // The blocked user's profile is about to close, so it is not refetched.
      void queryClient.invalidateQueries({
        predicate: query =>
          dependsOn(query, ['users', 'follows']) &&
          !(
            'userId' in target &&
            query.queryHash === hashKey(getProfileQueryKey(target.userId))
          ),
      });
      void queryClient.invalidateQueries({
        queryKey: ['profile'],
        refetchType: 'none',
      });
    },
  });
}

export function useUnblockUser(userId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/users/{id}/block', { path: { id: userId } }),
    onSuccess: () =>
      void invalidateDependentQueries(queryClient, 'users', 'follows'),
  });
}
