import type { IllustrationKind } from '../domain';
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

const dishArtwork: Record<IllustrationKind, Artwork> = {
  beer: { illustration: 'beer', tint: 'yellow' },
  burger: { illustration: 'burger', tint: 'yellow' },
  burrito: { illustration: 'burrito', tint: 'peach' },
  cake: { illustration: 'cake', tint: 'pink' },
  chicken: { illustration: 'chicken', tint: 'peach' },
  cocktail: { illustration: 'cocktail', tint: 'green' },
  coffee: { illustration: 'coffee', tint: 'peach' },
  cookie: { illustration: 'cookie', tint: 'violet' },
  curry: { illustration: 'curry', tint: 'green' },
  dumpling: { illustration: 'dumpling', tint: 'pink' },
  egg: { illustration: 'egg', tint: 'yellow' },
  falafel: { illustration: 'falafel', tint: 'green' },
  flatbread: { illustration: 'roti', tint: 'violet' },
  fries: { illustration: 'fries', tint: 'yellow' },
  hot_dog: { illustration: 'hotDog', tint: 'blue' },
  ice_cream: { illustration: 'iceCream', tint: 'pink' },
  meat: { illustration: 'meat', tint: 'coral' },
  noodles: { illustration: 'noodles', tint: 'coral' },
  pancakes: { illustration: 'pancakes', tint: 'peach' },
  pasta: { illustration: 'spaghetti', tint: 'green' },
  pizza: { illustration: 'pizza', tint: 'coral' },
  rice: { illustration: 'rice', tint: 'yellow' },
  salad: { illustration: 'salad', tint: 'green' },
  sandwich: { illustration: 'sandwich', tint: 'blue' },
  seafood: { illustration: 'prawn', tint: 'blue' },
  soft_drink: { illustration: 'softDrink', tint: 'blue' },
  soup: { illustration: 'stew', tint: 'peach' },
  sushi: { illustration: 'sushi', tint: 'violet' },
  taco: { illustration: 'taco', tint: 'yellow' },
  tea: { illustration: 'tea', tint: 'green' },
  wine: { illustration: 'wine', tint: 'pink' },
};

/** For restaurants with no category. None of them suggests a dish. */
const NEUTRAL_ARTWORK: Artwork[] = [
  categoryArtwork.other,
  { illustration: 'pan', tint: 'yellow' },
  { illustration: 'bento', tint: 'pink' },
  { illustration: 'stew', tint: 'blue' },
  { illustration: 'pan', tint: 'green' },
  { illustration: 'plate', tint: 'violet' },
];

/** The dish's artwork, else the category's, else a neutral one that the restaurant's name selects. */
export function getArtwork(
  { category, name = '' }: { category: Category; name?: string },
  dishKind?: IllustrationKind | null,
): Artwork {
  // A newer server can name a kind that this release has no artwork for.
  const artwork = dishKind && dishArtwork[dishKind];
  if (artwork || category !== 'other') {
    return artwork ?? categoryArtwork[category];
  }
  const checksum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return (
    NEUTRAL_ARTWORK[checksum % NEUTRAL_ARTWORK.length] ?? categoryArtwork.other
  );
}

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
