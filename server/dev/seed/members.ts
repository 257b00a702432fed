import { randomUUID } from 'node:crypto';
import type { Viewer } from '../../src/http/authentication.js';
import { FOOD_FRIENDS, User } from '../../src/models/user.js';
import type { CityResponse } from '../../src/modules/cities/city-response.js';
import { grantTeamRole } from '../../src/modules/team/roles.js';
import { followUser } from '../../src/modules/users/follows.js';
import { getDateDaysAgo } from '../../src/time.js';

/** Older than any demo price. */
const ACCOUNT_AGE_DAYS = 400;

/** The member at `index`, wrapping around. */
export function pickMember(members: Viewer[], index: number): Viewer {
  const member = members.at(index % members.length);
  if (!member) {
    throw new Error('members is empty');
  }
  return member;
}

/** Every ninth member has no food friend, and so shows an initial. */
export async function seedMembers(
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
  }));
}

/** Everyone follows the city's first member, who follows every other one back. */
export async function seedFollows(members: Viewer[]): Promise<void> {
  const firstMember = pickMember(members, 0);
  for (const [index, member] of members.slice(1).entries()) {
    await followUser(member, firstMember.id);
    if (index % 2 === 0) {
      await followUser(firstMember, member.id);
    }
  }
}

export async function seedTeamMember(): Promise<void> {
  const user = await grantTeamRole('team@fairplate.example');
  await user.update({ username: 'fairplate_team' });
}
