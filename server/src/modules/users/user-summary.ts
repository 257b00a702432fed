import { z } from 'zod';
import { getPhotoUrl } from '../../http/photo-urls.js';
import { FOOD_FRIENDS, type User } from '../../models/user.js';

export const foodFriendSchema = z.enum(FOOD_FRIENDS).meta({ id: 'FoodFriend' });

export const userSummarySchema = z
  .object({
    id: z.string(),
    username: z.string(),
    photoUrl: z.string().nullable(),
    foodFriend: z.union([foodFriendSchema, z.null()]),
  })
  .meta({ id: 'UserSummary' });

export type UserSummary = z.output<typeof userSummarySchema>;

export type UserSummaryRow = Pick<
  User,
  'id' | 'username' | 'photoId' | 'foodFriend'
>;

export function presentUserSummary(user: UserSummaryRow): UserSummary {
  return {
    id: user.id,
    username: user.username,
    photoUrl: user.photoId && getPhotoUrl(user.photoId, 'thumbnail'),
    foodFriend: user.foodFriend,
  };
}
