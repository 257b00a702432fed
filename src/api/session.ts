import { apiClient } from './client';
import type { CurrentUser } from './types';

export const currentUserQueryKey = ['me'] as const;

export async function fetchCurrentUser(token: string): Promise<CurrentUser> {
  const { data } = await apiClient.get<CurrentUser>('/me', {
    headers: { Authorization: `Bearer ${token}` },
  });
  return data;
}

export async function revokeSession(token: string): Promise<void> {
  await apiClient.delete('/auth/session', {
    headers: { Authorization: `Bearer ${token}` },
  });
}
