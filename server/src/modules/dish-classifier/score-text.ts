import {
  findMainHead,
  getRole,
  hasCategory,
  hasRole,
  isStaple,
  listTerms,
  type ParsedName,
} from './parse-name.js';
import type { FoodRole, Marker } from './vocabulary/categories.js';

// Scores add up like log-odds: a positive one is evidence of a meal, a negative one of anything else.

export const NAME_SCORES: Record<FoodRole, number> = {
  dish: 4,
  protein: 1,
  light: 0.25,
  filled: 0,
  ingredient: -0.75,
  starter: -2,
  flavour: -2,
  side: -2.5,
  condiment: -3,
  dessert: -4.5,
  drink: -4.5,
};
/** A protein with a side or in a filling: "Steak and chips", "Chicken pie". */
const COMPOSED_DISH_SCORE = 2;
const STAPLE_SCORE = 2;
/** Terms that disagree leave the decision to the price: "Goat roti" or "Keema naan". */
const CONFLICT_SCORE = 0.25;

const SECTION_SCORES: Record<FoodRole, number> = {
  dish: 3,
  protein: 2.5,
  light: 0.5,
  filled: 0.5,
  ingredient: 0,
  flavour: -1,
  starter: -3.5,
  side: -4,
  condiment: -6,
  dessert: -7,
  drink: -7,
};

const MARKER_SCORES: [marker: Marker, inName: number, inSection: number][] = [
  ['kids', -12, -12],
  ['junior', -1, -6],
  ['catering', -7, -9],
  ['addOn', -5, -6],
  ['drinkMeasure', -2.5, -4],
  ['smallPortion', -1, 0],
];

function scoreFoods(name: ParsedName): number {
  const head = findMainHead(name);
  const role = getRole(head);
  const terms = listTerms(name);
  const hasProtein = hasRole(terms, 'protein');
  const hasDish = hasRole(terms, 'dish');
  switch (role) {
    case undefined:
      return hasProtein || hasDish ? NAME_SCORES.protein : 0;
    case 'dish':
      if (hasProtein) {
        return NAME_SCORES.dish;
      }
      if (hasRole(name.phrases.flat(), 'dessert')) {
        return CONFLICT_SCORE;
      }
      return isStaple(head) ? STAPLE_SCORE : NAME_SCORES.dish;
    case 'protein':
      return hasDish || hasRole(terms, 'side', 'filled')
        ? COMPOSED_DISH_SCORE
        : NAME_SCORES.protein;
    case 'light':
      return hasProtein || hasDish ? NAME_SCORES.protein : NAME_SCORES.light;
    case 'filled':
      if (hasProtein || hasDish) {
        return COMPOSED_DISH_SCORE;
      }
      return hasRole(terms, 'flavour', 'dessert')
        ? NAME_SCORES.flavour
        : NAME_SCORES.filled;
    case 'side':
    case 'ingredient':
    case 'flavour':
      return hasProtein || hasDish ? CONFLICT_SCORE : NAME_SCORES[role];
    default:
      return NAME_SCORES[role] + (hasProtein || hasDish ? 1.5 : 0);
  }
}

export function scoreName(name: ParsedName): number {
  // "Burger (extra cheese)" and "Burger + side" are not add-ons, but "Fries (extra)" is.
  const markers = (name.phrases[0] ?? []).concat(
    ...name.remarks.filter(remark => !remark.some(getRole)),
  );
  return MARKER_SCORES.reduce(
    (sum, [marker, score]) => sum + (hasCategory(markers, marker) ? score : 0),
    scoreFoods(name),
  );
}

/** Undefined if the heading has no known term. One of several parts, "Burgers & shakes", says only what all agree on. */
export function scoreSection(section: ParsedName): number | undefined {
  const scores = section.phrases.flatMap(phrase => {
    const marker = MARKER_SCORES.find(
      ([category, , score]) => score !== 0 && hasCategory(phrase, category),
    );
    const role = getRole(section.heads.find(head => phrase.includes(head)));
    return marker?.[2] ?? (role ? SECTION_SCORES[role] : []);
  });
  if (scores.length === 0) {
    return undefined;
  }
  const [lowest, highest] = [Math.min(...scores), Math.max(...scores)];
  return lowest > 0 ? lowest : Math.min(highest, 0);
}
