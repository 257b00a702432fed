import { normalizeSearchText } from '../../domain/search-text.js';
import type { Category } from '../../models/restaurant.js';
import type { Tags } from './osm-file.js';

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

/** The first known cuisine decides, then a word of the name, then the kind of venue. */
export function getCategory(tags: Tags): Category {
  const [category] = normalizeSearchText(
    `${tags.cuisine ?? ''} ${tags.name ?? ''}`,
  )
    .split(' ')
    .flatMap(word => categoriesByKeyword.get(word) ?? []);
  if (category) {
    return category;
  }
  if (tags['diet:vegetarian'] === 'only' || tags['diet:vegan'] === 'only') {
    return 'vegetarian';
  }
  return tags.amenity === 'cafe' ? 'cafe' : 'other';
}
