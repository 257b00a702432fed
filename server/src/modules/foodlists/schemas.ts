import { z } from 'zod';
import { mealSchema } from '../cards/meal-response.js';
import { categorySchema } from '../cards/restaurant-summary.js';
import { citySchema } from '../cities/city-response.js';

export const voteValueSchema = z
  .union([z.literal(1), z.literal(-1), z.literal(0)], 'must be 1, -1 or 0')
  .meta({ id: 'VoteValue', description: '0 is no vote.' });

const sharedFields = {
  id: z.string(),
  title: z.string(),
  official: z.boolean(),
  fromThread: z.boolean(),
  shareUrl: z.string(),
  itemCount: z.int(),
  followerCount: z.int(),
  isFollowing: z.boolean(),
  updatedAt: z.iso.datetime(),
};

const pinSchema = z.object({
  id: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export const foodlistSummarySchema = z
  .object({
    ...sharedFields,
    city: citySchema.pick({ id: true, name: true }),
    pins: z.array(pinSchema),
  })
  .meta({ id: 'FoodlistSummary' });

const foodlistItemSchema = z
  .object({
    restaurant: pinSchema.extend({
      name: z.string(),
      category: categorySchema,
      address: z.string(),
    }),
    meal: z.union([mealSchema, z.null()]),
    thread: z
      .object({ price: z.string(), dishName: z.string().nullable() })
      .nullable()
      .meta({
        description: 'What the thread said. When it is set, meal is null.',
      }),
    netVotes: z.int(),
    myVote: voteValueSchema,
  })
  .meta({ id: 'FoodlistItem' });

export const foodlistSchema = z
  .object({
    ...sharedFields,
    city: citySchema,
    threadPost: z
      .object({ url: z.string().nullable(), postedOn: z.iso.date().nullable() })
      .nullable()
      .meta({ description: 'The post that a list from a thread quotes.' }),
    items: z.array(foodlistItemSchema),
  })
  .meta({ id: 'Foodlist' });

export type FoodlistSummary = z.output<typeof foodlistSummarySchema>;
export type FoodlistItem = z.output<typeof foodlistItemSchema>;
export type FoodlistResponse = z.output<typeof foodlistSchema>;
