import { normalizeSearchText } from '../../domain/search-text.js';
import { DIETS, type Diet } from '../../models/restaurant.js';
import type { Tags } from './osm-file.js';

export interface DietDetails {
  diets: Diet[];
  isWhollyVegetarian: boolean;
}

const VEGETARIAN_KEYS = [
  'vegetarian',
  'vegan',
  'lacto_vegetarian',
  'ovo_vegetarian',
  'jain',
  'jain_vegetarian',
];

/** The `diet:` keys and `cuisine` values that show that a restaurant caters for each diet. */
const KEYS_BY_DIET: Record<Diet, string[]> = {
  vegetarian: VEGETARIAN_KEYS,
  vegan: ['vegan'],
  halal: ['halal'],
  kosher: ['kosher'],
  jain: ['jain', 'jain_vegetarian'],
  gluten_free: ['gluten_free'],
  dairy_free: ['dairy_free', 'lactose_free'],
};

const MEAT_KEYS = ['meat', 'non-vegetarian', 'chicken', 'fish', 'seafood'];

const VEGETARIAN_NAME =
  /\b(?:veg|vegan[aeo]?|vegetari(?:an[aeo]?|en(?:ne)?|sch\w*)|plant based)\b|素食|शाकाहारी/;
/** "Veg & Non-Veg", "Meat and Veg" and "Vegan friendly" promise no more than options. */
const MIXED_MENU_NAME = /\b(?:non|nonveg|meat|fruit|friendly|options)\b/;

export function readDiets(tags: Tags): DietDetails {
  const cuisines = normalizeSearchText(tags.cuisine ?? '').split(' ');
  const isCateredFor = (key: string) =>
    ['yes', 'only'].includes(tags[`diet:${key}`] ?? '') ||
    cuisines.includes(key);
  const isWhollyVegetarian =
    !MEAT_KEYS.some(isCateredFor) && hasWhollyVegetarianEvidence(tags);
  const diets = DIETS.filter(
    diet =>
      KEYS_BY_DIET[diet].some(isCateredFor) ||
      (diet === 'vegetarian' && isWhollyVegetarian),
  );
  return { diets, isWhollyVegetarian };
}

/** `diet:vegetarian=yes` is none: it means that some dishes are vegetarian. */
function hasWhollyVegetarianEvidence(tags: Tags): boolean {
  const name = normalizeSearchText(tags.name ?? '');
  return (
    VEGETARIAN_KEYS.some(
      key => tags[`diet:${key}`] === 'only' || tags.cuisine === key,
    ) ||
    (VEGETARIAN_NAME.test(name) && !MIXED_MENU_NAME.test(name))
  );
}
