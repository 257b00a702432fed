import { api } from './request';

export const currentUserQueryKey = ['me'] as const;

export function fetchCurrentUser(token: string) {
  return api.get('/me', { headers: { Authorization: `Bearer ${token}` } });
}

export function revokeAllSessions() {
  return api.delete('/auth/sessions');
}

export function revokeSession(token: string) {
  return api.delete('/auth/session', {
    headers: { Authorization: `Bearer ${token}` },
  });
}
