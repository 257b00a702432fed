import { normalizeSearchText } from '../../domain/search-text.js';
import { CATEGORIES, type Category } from '../../models/restaurant.js';
import type { DietDetails } from './diets.js';
import type { Tags } from './osm-file.js';

/** A longer value is a description. */
const MAX_CUISINE_LENGTH = 40;

/** Words of `cuisine` values and of names, as `normalizeSearchText` writes them. */
const CATEGORY_KEYWORDS: [Category, string][] = [
  [
    'mexican',
    'mexican mexicana mexicano mex taco tacos taqueria burrito burritos',
  ],
  [
    'indian',
    'indian india pakistani nepalese bangladeshi mughlai punjabi punjab gujarati maharashtrian konkani goan kerala udupi udipi biryani tandoor tandoori chaat dosa thali dhaba',
  ],
  ['noodles', 'noodle noodles ramen udon soba pho vietnamese thai'],
  ['pizza', 'pizza pizzeria'],
  ['burgers', 'burger burgers'],
  [
    'chinese',
    'chinese china cantonese sichuan szechuan taiwanese dumpling dumplings wok',
  ],
  ['japanese', 'japanese sushi yakitori okonomiyaki teriyaki izakaya hibachi'],
  ['italian', 'italian italiano pasta trattoria osteria ristorante'],
  [
    'middle_eastern',
    'eastern lebanese turkish persian arab syrian yemeni moroccan greek mediterranean kebab falafel shawarma gyro gyros',
  ],
  [
    'barbecue',
    'barbecue barbeque bbq smokehouse steak steakhouse churrascaria',
  ],
  ['chicken', 'chicken wings pollo'],
  ['seafood', 'seafood fish oyster mariscos marisqueira poke'],
  ['sandwiches', 'sandwich sandwiches deli bagel bagels subs'],
  ['breakfast', 'breakfast brunch pancake pancakes waffle waffles crepe diner'],
  ['cafe', 'coffee tea espresso juice smoothie'],
  [
    'bakery',
    'bakery pastry donut donuts doughnuts cake dessert boulangerie patisserie panaderia padaria pastelaria',
  ],
  ['vegetarian', 'vegetarian vegan veg salad'],
  ['home_cooking', 'regional local southern soul homestyle'],
];

const categoriesByKeyword = new Map(
  CATEGORY_KEYWORDS.flatMap(([category, keywords]) =>
    keywords.split(' ').map(keyword => [keyword, category] as const),
  ),
);

function listKeywordCategories(text = ''): Category[] {
  return normalizeSearchText(text)
    .split(' ')
    .flatMap(word => categoriesByKeyword.get(word) ?? []);
}

/** The main category comes from the first known cuisine, else a word of the name, else the diet or the kind of venue. */
export function readCategories(
  tags: Tags,
  { diets, isWhollyVegetarian }: DietDetails,
): { category: Category; otherCategories: Category[] } {
  const categories = new Set([
    ...listKeywordCategories(tags.cuisine),
    ...listKeywordCategories(tags.name),
  ]);
  if (isWhollyVegetarian) {
    categories.add('vegetarian');
  }
  if (tags.amenity === 'cafe') {
    categories.add('cafe');
  }
  const [category = 'other'] = categories;
  // Vegetarian options put a restaurant under Vegetarian without making that its main category.
  if (diets.includes('vegetarian')) {
    categories.add('vegetarian');
  }
  // In the order of the console's form, so that saving it unchanged is no edit.
  const otherCategories = CATEGORIES.filter(
    other => other !== category && categories.has(other),
  );
  return { category, otherCategories };
}

/** Every value of the `cuisine` tag, in snake case. */
export function readCuisines({ cuisine = '' }: Tags): string[] {
  const cuisines = cuisine
    .split(/[;,/]/)
    .map(value => normalizeSearchText(value).replaceAll(' ', '_'))
    .filter(value => value !== '' && value.length <= MAX_CUISINE_LENGTH);
  return [...new Set(cuisines)];
}
