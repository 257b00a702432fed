import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { apiClient } from './client';
import type { Schema } from './types';
import { getProfileQueryKey, useUserList } from './users';

type NewReport = Schema<'NewReport'>;
export type ReportTargetType = NewReport['targetType'];
export type ReportReason<Target extends ReportTargetType = ReportTargetType> =
  Extract<NewReport, { targetType: Target }>['reason'];

export function useCreateReport(
  target: Pick<NewReport, 'targetType' | 'targetId'>,
) {
  return useMutation({
    mutationFn: (reason: ReportReason) =>
      apiClient.post('/reports', { ...target, reason }),
  });
}

export function useBlockedUsers() {
  return useUserList('/me/blocks');
}

export function useSetBlocked(userId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isBlocked: boolean) =>
      apiClient.request({
        method: isBlocked ? 'put' : 'delete',
        url: `/users/${userId}/block`,
      }),
    onSuccess: (_, isBlocked) => {
      if (isBlocked) {
        // A stale read would still show the member's content while it refetches, and offline.
        queryClient.removeQueries({ type: 'inactive' });
      }
      const queryKey = getProfileQueryKey(userId);
      // A block changes every read. The profile is closing, so it is only marked stale.
      void queryClient.invalidateQueries({
        predicate: query => query.queryHash !== hashKey(queryKey),
      });
      void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    },
  });
}
