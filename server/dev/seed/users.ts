import { randomUUID } from 'node:crypto';
import type { Viewer } from '../../src/http/authentication.js';
import { FOOD_FRIENDS, User } from '../../src/models/user.js';
import type { CityResponse } from '../../src/modules/cities/city-response.js';
import { grantTeamRole } from '../../src/modules/team/roles.js';
import { followUser } from '../../src/modules/users/follows.js';
import { getDateDaysAgo } from '../../src/time.js';

/** Older than any demo price. */
const ACCOUNT_AGE_DAYS = 400;

/** The user at `index`, wrapping around. */
export function pickUser(users: Viewer[], index: number): Viewer {
  const user = users.at(index % users.length);
  if (!user) {
    throw new Error('users is empty');
  }
  return user;
}

/** Every ninth user has no food friend, and so shows an initial. */
export async function seedUsers(
  city: CityResponse,
  usernames: string[],
): Promise<Viewer[]> {
  const users = await User.bulkCreate(
    usernames.map((username, index) => ({
      username,
      cityId: city.id,
      timeZone: city.timeZone,
      foodFriend: FOOD_FRIENDS[index % (FOOD_FRIENDS.length + 1)],
      createdAt: getDateDaysAgo(ACCOUNT_AGE_DAYS + index),
    })),
  );
  return users.map(({ id, username, createdAt }) => ({
    id,
    username,
    createdAt,
    sessionId: randomUUID(),
    blockedUserIds: [],
    blockerUserIds: [],
  }));
}

/** Everyone follows the city's first user, who follows every other one back. */
export async function seedFollows(users: Viewer[]): Promise<void> {
  const firstUser = pickUser(users, 0);
  for (const [index, user] of users.slice(1).entries()) {
    await followUser(user, firstUser.id);
    if (index % 2 === 0) {
      await followUser(firstUser, user.id);
    }
  }
}

export async function seedTeamMember(): Promise<void> {
  const user = await grantTeamRole('team@fairplate.example');
  await user.update({ username: 'fairplate_team' });
}
