import { z } from 'zod';
import { restaurantCardSchema } from '../cards/restaurant-summary.js';
import { cityIdSchema } from '../cities/city-response.js';
import { BADGE_IDS } from './badges.js';
import { foodFriendSchema, userSummarySchema } from './user-summary.js';
import { usernameSchema } from './usernames.js';

const mapsAppSchema = z.enum(['apple', 'google']).nullable();

const badgeSchema = z
  .object({
    id: z.enum(BADGE_IDS),
    progress: z.int(),
    goal: z.int(),
    isEarned: z.boolean(),
  })
  .meta({ id: 'Badge' });

const profileFields = {
  ...userSummarySchema.shape,
  cityName: z.string().nullable(),
  heat: z.int(),
  badges: z
    .array(badgeSchema)
    .meta({ description: 'Every badge, earned or not' }),
  followerCount: z.int(),
  followingCount: z.int(),
};

export const profileSchema = z
  .object({
    ...profileFields,
    contributions: z.object({
      priceCount: z.int().meta({ description: 'Includes confirmations' }),
      confirmationCount: z.int(),
      photoCount: z.int(),
      recommendationCount: z.int(),
    }),
    isFollowing: z
      .boolean()
      .meta({ description: 'Whether the viewer follows this user' }),
  })
  .meta({ id: 'Profile' });
export type Profile = z.output<typeof profileSchema>;

export const recommendedRestaurantSchema = restaurantCardSchema
  .extend({ cityName: z.string() })
  .meta({ id: 'RecommendedRestaurant' });
export type RecommendedRestaurant = z.output<
  typeof recommendedRestaurantSchema
>;

export const currentUserSchema = z
  .object({
    ...profileFields,
    cityId: z.string().nullable(),
    mapsApp: mapsAppSchema,
  })
  .meta({ id: 'CurrentUser' });
export type CurrentUser = z.output<typeof currentUserSchema>;

export const newUserSchema = z.object({
  username: usernameSchema,
  cityId: cityIdSchema.optional(),
  foodFriend: z.union([foodFriendSchema, z.null()]).optional(),
});
export type NewUser = z.output<typeof newUserSchema>;

export const profileChangesSchema = newUserSchema
  .extend({ mapsApp: mapsAppSchema })
  .partial();
export type ProfileChanges = z.output<typeof profileChangesSchema>;
