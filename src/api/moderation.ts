import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { dependsOn } from './invalidation';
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
  target: Pick<NewReport, 'targetType' | 'targetId'>,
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

export function useSetBlocked(userId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isBlocked: boolean) =>
      isBlocked
        ? api.put('/users/{id}/block', { path: { id: userId } })
        : api.delete('/users/{id}/block', { path: { id: userId } }),
    onSuccess: (_, isBlocked) => {
      if (isBlocked) {
        // A stale query would still render the blocked user's content while it refetches, and offline.
        queryClient.removeQueries({ type: 'inactive' });
      }
      const queryKey = getProfileQueryKey(userId);
      // The profile screen is closing, so it is only marked stale.
      void queryClient.invalidateQueries({
        predicate: query =>
          dependsOn(query, ['users', 'follows']) &&
          query.queryHash !== hashKey(queryKey),
      });
      void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    },
  });
}
