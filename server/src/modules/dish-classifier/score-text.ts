import type { Term } from './find-terms.js';
import {
  findMainHead,
  getRole,
  hasCategory,
  hasRole,
  listTerms,
  type ParsedName,
} from './parse-name.js';
import type { Category, FoodRole } from './vocabulary/categories.js';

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
const AMBIGUOUS_DISH_SCORE = 2;
/** Terms that disagree leave the decision to the price: "Goat roti" or "Keema naan". */
const CONFLICT_SCORE = 0.25;

const SECTION_SCORES: Record<FoodRole, number> = {
  dish: 3,
  protein: 2,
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

/** "Breakfast" or "Lunch" also heads the sides and starters that are served then. */
const SERVING_SECTION_SCORE = 1.5;

/** Sides that are also the base of meals, so that a heading such as "Rice" or "Pitas" covers both. */
const STAPLE_CATEGORIES: Category[] = ['rice', 'flatbread'];

/** Added to a name's score. */
const NAME_MARKER_SCORES: Partial<Record<Category, number>> = {
  kids: -12,
  catering: -7,
  addOn: -5,
  drinkMeasure: -2.5,
  junior: -1,
  smallPortion: -1,
};
/** In place of a heading's score, whatever food it names. */
const SECTION_MARKER_SCORES: Partial<Record<Category, number>> = {
  kids: -12,
  catering: -9,
  addOn: -6,
};
/** For a heading that names no food. */
const SECTION_HINT_SCORES: Partial<Record<Category, number>> = {
  junior: -6,
  drinkMeasure: -4,
  vegetarian: 1.5,
  veg: 1.5,
};

function listMarkerScores(
  terms: Term[],
  scores: Partial<Record<Category, number>>,
): number[] {
  return terms.flatMap(term => scores[term.category] ?? []);
}

function scoreFoods(name: ParsedName): number {
  const head = findMainHead(name);
  const role = getRole(head);
  const terms = listTerms(name);
  const hasProtein =
    terms.some(term => term.food?.isMeat) ||
    hasRole(terms, 'protein') ||
    hasCategory(terms, 'vegetarian');
  const hasDish = terms.some(
    term => getRole(term) === 'dish' && term.category !== 'serving',
  );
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
      return head?.food?.isAmbiguous ? AMBIGUOUS_DISH_SCORE : NAME_SCORES.dish;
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
      // "Curry rice" is a meal, but "Pizza bread" is bread.
      if (
        hasRole(terms, 'dish') &&
        head &&
        STAPLE_CATEGORIES.includes(head.category)
      ) {
        return COMPOSED_DISH_SCORE;
      }
      return hasProtein ? CONFLICT_SCORE : NAME_SCORES.side;
    case 'ingredient':
    case 'flavour':
      return hasProtein || hasDish ? CONFLICT_SCORE : NAME_SCORES[role];
    case 'condiment':
      // "Steak sauce" or "Chicken bacon ranch".
      return hasProtein || hasDish
        ? NAME_SCORES.ingredient
        : NAME_SCORES.condiment;
    default:
      return (
        NAME_SCORES[role] + (hasProtein || hasDish ? NAME_SCORES.protein : 0)
      );
  }
}

export function scoreName(name: ParsedName): number {
  // "Burger (extra cheese)" and "Burger + side" are not add-ons, but "Fries (extra)" is.
  const markers = (name.phrases[0] ?? []).concat(
    ...name.remarks.filter(remark => !remark.some(getRole)),
  );
  return (
    scoreFoods(name) +
    Math.min(0, ...listMarkerScores(markers, NAME_MARKER_SCORES))
  );
}

function scoreSectionPhrase(
  phrase: Term[],
  head: Term | undefined,
): number | undefined {
  const markerScores = listMarkerScores(phrase, SECTION_MARKER_SCORES);
  if (markerScores.length > 0) {
    return Math.min(...markerScores);
  }
  const role = getRole(head);
  if (!head || !role) {
    return listMarkerScores(phrase, SECTION_HINT_SCORES)[0];
  }
  if (head.category === 'serving') {
    return SERVING_SECTION_SCORE;
  }
  return STAPLE_CATEGORIES.includes(head.category) ? 0 : SECTION_SCORES[role];
}

/** Undefined if the heading has no known term. One of several parts, "Burgers & shakes", says only what all agree on. */
export function scoreSection({
  phrases,
  heads,
}: ParsedName): number | undefined {
  const scores = phrases.flatMap(
    phrase =>
      scoreSectionPhrase(
        phrase,
        heads.find(head => phrase.includes(head)),
      ) ?? [],
  );
  if (scores.length === 0) {
    return undefined;
  }
  const [lowest, highest] = [Math.min(...scores), Math.max(...scores)];
  return lowest > 0 ? lowest : Math.min(highest, 0);
}
