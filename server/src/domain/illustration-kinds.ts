/** The pictures that can stand for a dish. */
export const ILLUSTRATION_KINDS = [
  'beer', 'burger', 'burrito', 'cake', 'chicken', 'cocktail', 'coffee', 'cookie', 'curry', 'dumpling', 'egg', 'falafel',
  'flatbread', 'fries', 'hot_dog', 'ice_cream', 'meat', 'noodles', 'pancakes', 'pasta', 'pizza', 'rice', 'salad',
  'sandwich', 'seafood', 'soft_drink', 'soup', 'sushi', 'taco', 'tea', 'wine',
] as const;

export type IllustrationKind = (typeof ILLUSTRATION_KINDS)[number];
