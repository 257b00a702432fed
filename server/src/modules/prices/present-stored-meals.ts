import type { Viewer } from '../../http/authentication.js';
import { User } from '../../models/user.js';
import {
  presentMeal,
  type MealResponse,
  type MealRow,
} from '../cards/meal-response.js';
import { presentUserSummary, type UserSummary } from '../users/user-summary.js';
import { isAnonymousTo } from '../visibility/is-anonymous-to.js';
import type { MealRecord } from './rules/records.js';

/** A meal in a result that `runOnce` stores. Its spotter appears by id, so a deleted account leaves no username behind. */
export type StoredMeal = Omit<MealRow, 'spottedByUsername'>;

export function toStoredMeal(meal: MealRecord): StoredMeal {
  return {
    mealId: meal.id,
    dishName: meal.dishName,
    section: meal.section,
    currentPrice: meal.currentPrice,
    label: meal.label,
    spottedById: meal.spottedBy,
    isSideOrDrink: meal.isSideOrDrink,
    isVegetarian: meal.isVegetarian,
    illustration: meal.illustration,
    exclusionReason: meal.exclusionReason,
    observedOn: meal.observedOn,
  };
}

/** Those of `userIds`, other than the viewer, whom `viewer` may see by name. */
export async function findNamedUsers(
  userIds: (string | null)[],
  viewer: Viewer,
): Promise<Map<string | null, UserSummary>> {
  const id = userIds
    .filter(userId => userId !== null)
    .filter(userId => userId !== viewer.id && !isAnonymousTo(userId, viewer));
  const users =
    id.length > 0
      ? await User.findAll({ where: { id, bannedAt: null }, raw: true })
      : [];
  return new Map(users.map(user => [user.id, presentUserSummary(user)]));
}

export function presentStoredMeal(
  meal: StoredMeal,
  namedUsers: Map<string | null, UserSummary>,
  viewer: Viewer,
): MealResponse {
  const spotter =
    meal.spottedById === viewer.id ? viewer : namedUsers.get(meal.spottedById);
  return presentMeal(
    { ...meal, spottedByUsername: spotter?.username ?? null },
    viewer,
  );
}
