import type { TintName } from './colors';
import type { IllustrationName } from './illustrations';

export interface Artwork {
  illustration: IllustrationName;
  tint: TintName;
}

export const categoryArtwork = {
  mexican: { illustration: 'taco', tint: 'yellow' },
  indian: { illustration: 'curry', tint: 'peach' },
  noodles: { illustration: 'noodles', tint: 'green' },
  pizza: { illustration: 'pizza', tint: 'coral' },
  burgers: { illustration: 'burger', tint: 'yellow' },
  chinese: { illustration: 'dumpling', tint: 'pink' },
  japanese: { illustration: 'sushi', tint: 'blue' },
  italian: { illustration: 'spaghetti', tint: 'green' },
  middle_eastern: { illustration: 'flatbread', tint: 'violet' },
  barbecue: { illustration: 'meat', tint: 'coral' },
  chicken: { illustration: 'chicken', tint: 'yellow' },
  seafood: { illustration: 'prawn', tint: 'blue' },
  sandwiches: { illustration: 'sandwich', tint: 'green' },
  breakfast: { illustration: 'egg', tint: 'yellow' },
  cafe: { illustration: 'coffee', tint: 'peach' },
  bakery: { illustration: 'croissant', tint: 'pink' },
  vegetarian: { illustration: 'salad', tint: 'green' },
  home_cooking: { illustration: 'stew', tint: 'peach' },
  other: { illustration: 'plate', tint: 'peach' },
} as const satisfies Record<string, Artwork>;

export type Category = keyof typeof categoryArtwork;

/** In display order. */
export const CATEGORIES = Object.keys(categoryArtwork) as Category[];

/** The categories worth browsing by. */
export const FOOD_CATEGORIES = CATEGORIES.filter(
  category => category !== 'other',
);

export const foodFriendArtwork = {
  avocado: { illustration: 'avocado', tint: 'green' },
  taco: { illustration: 'taco', tint: 'yellow' },
  dumpling: { illustration: 'dumpling', tint: 'pink' },
  noodles: { illustration: 'noodles', tint: 'blue' },
  pizza: { illustration: 'pizza', tint: 'coral' },
  croissant: { illustration: 'croissant', tint: 'violet' },
  sushi: { illustration: 'sushi', tint: 'blue' },
  chilli: { illustration: 'chilli', tint: 'peach' },
} as const satisfies Record<string, Artwork>;

export type FoodFriend = keyof typeof foodFriendArtwork;

export const FOOD_FRIENDS = Object.keys(foodFriendArtwork) as FoodFriend[];
