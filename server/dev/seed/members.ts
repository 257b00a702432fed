import { FOOD_FRIENDS, User } from '../../src/models/user.js';
import { DAY_MS } from '../../src/modules/prices/evidence.js';
import type { CityResponse } from '../../src/modules/cities/city-response.js';

/** Older than any demo price. */
const ACCOUNT_AGE_DAYS = 400;

export function getDateDaysAgo(dayCount: number): Date {
  return new Date(Date.now() - dayCount * DAY_MS);
}

/** Every ninth member has no food friend, and so shows an initial. */
export function seedMembers(
  city: CityResponse,
  usernames: string[],
): Promise<User[]> {
  return User.bulkCreate(
    usernames.map((username, index) => ({
      username,
      cityId: city.id,
      timeZone: city.timeZone,
      foodFriend: FOOD_FRIENDS[index % (FOOD_FRIENDS.length + 1)],
      createdAt: getDateDaysAgo(ACCOUNT_AGE_DAYS + index),
    })),
  );
}

export function seedTeamMember(): Promise<User> {
  return User.create({
    username: 'fairplate_team',
    role: 'team',
    createdAt: getDateDaysAgo(ACCOUNT_AGE_DAYS),
  });
}
