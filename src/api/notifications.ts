import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { api } from './request';
import type { Schema } from './types';

export type NotificationSettings = Schema<'NotificationSettings'>;

const SETTINGS_PATH = '/me/notification-settings';
const settingsQueryKey = ['notificationSettings'] as const;

export function useNotificationSettings() {
  return useQuery({
    queryKey: settingsQueryKey,
    queryFn: ({ signal }) => api.get(SETTINGS_PATH, { signal }),
  });
}

/** Saves the given fields. Requests run in order, so the last response holds every change. */
export function useUpdateNotificationSettings(
  onError?: (error: Error) => void,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: settingsQueryKey,
    scope: { id: SETTINGS_PATH },
    mutationFn: (changes: Partial<NotificationSettings>) =>
      api.patch(SETTINGS_PATH, { body: changes }),
    onMutate: () => queryClient.cancelQueries({ queryKey: settingsQueryKey }),
    onSuccess: settings => queryClient.setQueryData(settingsQueryKey, settings),
    onError,
  });
}

/** The changes that are still being saved, merged in order. */
export function usePendingNotificationSettings(): Partial<NotificationSettings> {
  const changes = useMutationState({
    filters: { mutationKey: settingsQueryKey, status: 'pending' },
    select: mutation =>
      mutation.state.variables as Partial<NotificationSettings>,
  });
  return changes.reduce((merged, change) => ({ ...merged, ...change }), {});
}
