import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { invalidateDependentQueries } from './invalidation';
import { api } from './request';
import { currentUserQueryKey } from './session';
import type { RequestBody, ResponseBody, Schema } from './types';

export type Profile = Schema<'Profile'>;
export type Badge = Schema<'Badge'>;
export type UserSummary = Schema<'UserSummary'>;
export type RecommendedRestaurant = Schema<'RecommendedRestaurant'>;
export type FollowListKind = 'followers' | 'following';

export function getProfileQueryKey(userId: string) {
  return ['profile', userId] as const;
}

export function fetchProfile(userId: string) {
  return api.get('/users/{id}', { path: { id: userId } });
}

export function useProfile(userId: string) {
  return useQuery({
    queryKey: getProfileQueryKey(userId),
    queryFn: () => fetchProfile(userId),
  });
}

export function useUserRecommendations(userId: string) {
  return useInfiniteQuery({
    queryKey: ['userRecommendations', userId],
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      api.get('/users/{id}/recommendations', {
        path: { id: userId },
        query: { cursor: pageParam ?? undefined },
      }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
  });
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: RequestBody<'/me', 'patch'>) =>
      api.patch('/me', { body: changes }),
    onSuccess: (user, changes) => {
      queryClient.setQueryData(currentUserQueryKey, user);
      void ('username' in changes
        ? invalidateDependentQueries(queryClient, 'users')
        : queryClient.invalidateQueries({
            queryKey: getProfileQueryKey(user.id),
          }));
    },
  });
}

export function deleteAccount() {
  return api.delete('/me');
}

/** Disabled while `username` is null. */
export function useUsernameStatus(username: string | null) {
  return useQuery({
    queryKey: ['usernameStatus', username],
    queryFn: username
      ? async ({ signal }) =>
          (await api.get('/username-status', { query: { username }, signal }))
            .status
      : skipToken,
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Pages through any route that lists users. */
export function useUserList(
  listKey: string[],
  fetchPage: (
    cursor: string | undefined,
  ) => Promise<ResponseBody<'/users/{id}/followers'>>,
) {
  return useInfiniteQuery({
    queryKey: ['userLists', ...listKey],
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: ({ pages }) => pages.flatMap(page => page.items),
    staleTime: 0,
  });
}

export function useFollowList(userId: string, kind: FollowListKind) {
  return useUserList([kind, userId], cursor =>
    api.get(`/users/{id}/${kind}`, { path: { id: userId }, query: { cursor } }),
  );
}

/** Updates the profile optimistically, and rolls back if the request fails. */
export function useSetFollowing(userId: string) {
  const queryClient = useQueryClient();
  const queryKey = getProfileQueryKey(userId);

  function cacheFollowing(isFollowing: boolean) {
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
    // Serializes the requests of rapid taps.
    scope: { id: `follow:${userId}` },
    mutationFn: (isFollowing: boolean) =>
      isFollowing
        ? api.put('/users/{id}/follow', { path: { id: userId } })
        : api.delete('/users/{id}/follow', { path: { id: userId } }),
    onMutate: async isFollowing => {
      await queryClient.cancelQueries({ queryKey });
      cacheFollowing(isFollowing);
    },
    onError: (_error, isFollowing) => cacheFollowing(!isFollowing),
    onSuccess: () => void invalidateDependentQueries(queryClient, 'follows'),
  });
}
