import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { apiClient } from './client';
import { currentUserQueryKey } from './session';
import type { CurrentUser, RequestBody, ResponseBody, Schema } from './types';

export type Profile = Schema<'Profile'>;
export type Badge = Schema<'Badge'>;
export type UserSummary = Schema<'UserSummary'>;
export type FollowListKind = 'followers' | 'following';

const userListsQueryKey = ['userLists'];

export function getProfileQueryKey(userId: string) {
  return ['profile', userId];
}

export function useProfile(userId: string) {
  return useQuery({
    queryKey: getProfileQueryKey(userId),
    queryFn: async () => {
      const { data } = await apiClient.get<Profile>(`/users/${userId}`);
      return data;
    },
  });
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (changes: RequestBody<'/me', 'patch'>) => {
      const { data } = await apiClient.patch<CurrentUser>('/me', changes);
      return data;
    },
    onSuccess: (user, changes) => {
      queryClient.setQueryData(currentUserQueryKey, user);
      // Any cached read can name the member.
      void queryClient.invalidateQueries(
        'username' in changes ? {} : { queryKey: getProfileQueryKey(user.id) },
      );
    },
  });
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/me');
}

/** Idle while `username` is null. */
export function useUsernameStatus(username: string | null) {
  return useQuery({
    queryKey: ['usernameStatus', username],
    queryFn: username
      ? async ({ signal }) => {
          const { data } = await apiClient.get<
            ResponseBody<'/username-status'>
          >('/username-status', { params: { username }, signal });
          return data.status;
        }
      : skipToken,
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Pages through any route that lists members. */
export function useUserList(path: string) {
  return useInfiniteQuery({
    queryKey: [...userListsQueryKey, path],
    queryFn: async ({ pageParam }: { pageParam: string | null }) => {
      const { data } = await apiClient.get<
        ResponseBody<'/users/{id}/followers'>
      >(path, { params: { cursor: pageParam } });
      return data;
    },
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    staleTime: 0,
  });
}

export function useFollowList(userId: string, kind: FollowListKind) {
  return useUserList(`/users/${userId}/${kind}`);
}

/** Shows the change at once, and takes it back if the request fails. */
export function useSetFollowing(userId: string) {
  const queryClient = useQueryClient();
  const queryKey = getProfileQueryKey(userId);

  function showFollowing(isFollowing: boolean) {
    queryClient.setQueryData<Profile>(queryKey, profile =>
      profile && profile.isFollowing !== isFollowing
        ? {
            ...profile,
            isFollowing,
            followerCount: profile.followerCount + (isFollowing ? 1 : -1),
          }
        : profile,
    );
  }

  return useMutation({
    // Quick taps reach the server in order.
    scope: { id: `follow:${userId}` },
    mutationFn: (isFollowing: boolean) =>
      apiClient.request({
        method: isFollowing ? 'put' : 'delete',
        url: `/users/${userId}/follow`,
      }),
    onMutate: async isFollowing => {
      await queryClient.cancelQueries({ queryKey });
      showFollowing(isFollowing);
    },
    onError: (_error, isFollowing) => showFollowing(!isFollowing),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: currentUserQueryKey });
      void queryClient.invalidateQueries({ queryKey: userListsQueryKey });
    },
  });
}
