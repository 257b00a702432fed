import type { CurrentUser } from '../../api/types';
import type { Badge, Profile, UserSummary } from '../../api/users';

const BADGES: Badge[] = [
  { id: 'first_spot', progress: 1, goal: 1, isEarned: true },
  { id: 'price_checker', progress: 4, goal: 10, isEarned: false },
  { id: 'menu_reader', progress: 0, goal: 1, isEarned: false },
  { id: 'local_legend', progress: 142, goal: 250, isEarned: false },
];

const PROFILE_FIELDS = {
  cityName: 'Austin',
  heat: 142,
  badges: BADGES,
  followerCount: 38,
  followingCount: 21,
};

export function createUserSummary(
  overrides: Partial<UserSummary> = {},
): UserSummary {
  const username = overrides.username ?? 'maya';
  return {
    id: `user-${username}`,
    username,
    photoUrl: null,
    foodFriend: null,
    ...overrides,
  };
}

export function createCurrentUser(
  overrides: Partial<CurrentUser> = {},
): CurrentUser {
  return {
    ...createUserSummary({ username: 'sam_eats' }),
    ...PROFILE_FIELDS,
    cityId: '4671654',
    mapsApp: null,
    ...overrides,
  };
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...createUserSummary(),
    ...PROFILE_FIELDS,
    contributions: {
      priceCount: 31,
      confirmationCount: 4,
      photoCount: 2,
      recommendationCount: 1,
    },
    isFollowing: false,
    ...overrides,
  };
}
