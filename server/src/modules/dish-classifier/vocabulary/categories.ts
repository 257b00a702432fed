import type { IllustrationKind } from '../../../domain/illustration-kinds.js';

/** What a term says about the dish that it names. */
export type FoodRole =
  /** A meal by itself: burger, biryani. */
  | 'dish'
  /** A main course or an add-on, depending on its price: chicken, tofu. */
  | 'protein'
  /** A meal or a starter, depending on its price: soup, salad. */
  | 'light'
  /** Savoury or sweet, depending on its filling: pie, crêpe. */
  | 'filled'
  | 'starter'
  | 'side'
  | 'condiment'
  /** Usually qualifies another term: mushroom, cheese. */
  | 'ingredient'
  /** Qualifies a dessert or a drink: mango, chocolate. */
  | 'flavour'
  | 'dessert'
  | 'drink';

export interface Food {
  role: FoodRole;
  illustration: IllustrationKind | null;
  isMeat?: true;
  /** A dish whose bare name is also that of a side or a drink: "Noodles", "Curry", "Havana Club". */
  isAmbiguous?: true;
}

export const FOOD_CATEGORIES = {
  burger: { role: 'dish', illustration: 'burger' },
  pizza: { role: 'dish', illustration: 'pizza' },
  taco: { role: 'dish', illustration: 'taco' },
  burrito: { role: 'dish', illustration: 'burrito' },
  sandwich: { role: 'dish', illustration: 'sandwich' },
  hotDog: { role: 'dish', illustration: 'hot_dog' },
  noodles: { role: 'dish', illustration: 'noodles' },
  pasta: { role: 'dish', illustration: 'pasta' },
  riceDish: { role: 'dish', illustration: 'rice' },
  curry: { role: 'dish', illustration: 'curry' },
  flatbreadDish: { role: 'dish', illustration: 'flatbread' },
  sushi: { role: 'dish', illustration: 'sushi' },
  falafel: { role: 'dish', illustration: 'falafel' },
  stew: { role: 'dish', illustration: 'soup' },
  eggDish: { role: 'dish', illustration: 'egg' },
  meatDish: { role: 'dish', illustration: 'meat', isMeat: true },
  chickenDish: { role: 'dish', illustration: 'chicken', isMeat: true },
  seafoodDish: { role: 'dish', illustration: 'seafood', isMeat: true },
  dumplingDish: { role: 'dish', illustration: 'dumpling' },
  main: { role: 'dish', illustration: null },
  plainNoodles: { role: 'dish', illustration: 'noodles', isAmbiguous: true },
  plainPasta: { role: 'dish', illustration: 'pasta', isAmbiguous: true },
  plainCurry: { role: 'dish', illustration: 'curry', isAmbiguous: true },
  plainSushi: { role: 'dish', illustration: 'sushi', isAmbiguous: true },
  sandwichStyle: { role: 'dish', illustration: 'sandwich', isAmbiguous: true },
  friedRice: { role: 'dish', illustration: 'rice', isAmbiguous: true },
  pancakeStack: { role: 'dish', illustration: 'pancakes', isAmbiguous: true },
  /** Says only how or when food is served: plate, lunch. */
  serving: { role: 'dish', illustration: null, isAmbiguous: true },
  chicken: { role: 'protein', illustration: 'chicken', isMeat: true },
  meat: { role: 'protein', illustration: 'meat', isMeat: true },
  seafood: { role: 'protein', illustration: 'seafood', isMeat: true },
  egg: { role: 'protein', illustration: 'egg' },
  protein: { role: 'protein', illustration: null },
  soup: { role: 'light', illustration: 'soup' },
  salad: { role: 'light', illustration: 'salad' },
  dumpling: { role: 'light', illustration: 'dumpling' },
  lightDish: { role: 'light', illustration: null },
  pancakes: { role: 'filled', illustration: 'pancakes' },
  toast: { role: 'filled', illustration: 'sandwich' },
  pastry: { role: 'filled', illustration: null },
  starter: { role: 'starter', illustration: null },
  fries: { role: 'side', illustration: 'fries' },
  rice: { role: 'side', illustration: 'rice' },
  flatbread: { role: 'side', illustration: 'flatbread' },
  side: { role: 'side', illustration: null },
  condiment: { role: 'condiment', illustration: null },
  ingredient: { role: 'ingredient', illustration: null },
  flavour: { role: 'flavour', illustration: null },
  cookie: { role: 'dessert', illustration: 'cookie' },
  cake: { role: 'dessert', illustration: 'cake' },
  iceCream: { role: 'dessert', illustration: 'ice_cream' },
  dessert: { role: 'dessert', illustration: null },
  coffee: { role: 'drink', illustration: 'coffee' },
  tea: { role: 'drink', illustration: 'tea' },
  beer: { role: 'drink', illustration: 'beer' },
  wine: { role: 'drink', illustration: 'wine' },
  cocktail: { role: 'drink', illustration: 'cocktail' },
  softDrink: { role: 'drink', illustration: 'soft_drink' },
  drink: { role: 'drink', illustration: null },
} as const satisfies Record<string, Food>;

export type FoodCategory = keyof typeof FOOD_CATEGORIES;

/** Terms that name no food. */
export type Marker =
  /** Introduces what accompanies the dish. */
  | 'with'
  /** Joins parts of equal rank. */
  | 'and'
  | 'addOn'
  | 'kids'
  /** A children's menu as a section, but only a size in a name. */
  | 'junior'
  | 'smallPortion'
  | 'catering'
  | 'drinkMeasure'
  | 'vegetarian'
  /** "Veg", which also abbreviates "vegetables". */
  | 'veg'
  /** Negates or qualifies a vegetarian marker: "non-veg", "on request". */
  | 'notVegetarian'
  /** A phrase whose words would mislead one by one: "extra large". */
  | 'ignored';

export type Category = FoodCategory | Marker;

export interface Vocabulary {
  /** ISO 3166 codes of the countries where these terms take precedence. */
  countryCodes: string[];
  /** Where a name's head noun stands: "chicken soup" or "sopa de pollo". */
  headPosition: 'first' | 'last';
  /**
   * Comma-separated terms. Case, accents and a plural "s" are ignored, and the longest term wins.
   * `*suppe` matches the end of a word and `kurczak*` its start.
   */
  terms: Partial<Record<Category, string>>;
}

/** Undefined for a marker. */
export function getFood(category: Category): Food | undefined {
  return category in FOOD_CATEGORIES
    ? FOOD_CATEGORIES[category as FoodCategory]
    : undefined;
}
