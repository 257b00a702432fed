import { isFarBelowReference } from '../../domain/compare-prices.js';
import { type MenuDish, parseName } from './parse-name.js';
import { NAME_SCORES, scoreName, scoreSection } from './score-text.js';

export interface PricedDish extends MenuDish {
  price: string;
}

export interface ClassifierContext {
  /** The city's reference price, if it has one. */
  referencePrice: string | null;
  countryCode: string;
}

interface ScoredDish {
  price: number;
  nameScore: number;
  /** Of the name and the section together. */
  textScore: number;
}

/** From this text score, a dish shows what a meal costs at its restaurant. */
const CLEAR_SCORE = 2;
/** Up to this text score, a dish is surely no meal. */
const DRINK_OR_DESSERT_SCORE = -4;
/** Fewer prices than this could be moved by a single typo. */
const MIN_SAMPLE_SIZE = 3;
const MEAL_TO_SIDE_PRICE_RATIO = 2.2;
/** The share of a cheap meal's price at which the price is no evidence either way. */
const NEUTRAL_PRICE_RATIO = 0.75;
const SCORE_PER_PRICE_DOUBLING = 4;
const MAX_PRICE_SCORE = 1.75;
/** A wrong meal does most harm when it is the cheapest, since it then stands for its restaurant. */
const UNDERCUT_SCORE = -1.5;
/** With this many clear meals, a dish under `PRICE_FLOOR_RATIO` of a cheap meal's price needs more than its name. */
const MIN_WHOLE_MENU_SIZE = 8;
const PRICE_FLOOR_RATIO = 0.45;
const MAX_INFERRED_SECTION_SCORE = 2;
const MIN_DRINKS_MENU_SIZE = 5;

function getLowerQuartile(dishes: ScoredDish[]): number | undefined {
  const prices = dishes.map(dish => dish.price).sort((a, b) => a - b);
  return prices.length < MIN_SAMPLE_SIZE
    ? undefined
    : prices[Math.ceil((prices.length - 1) / 4)];
}

/** A heading that the vocabulary lacks, such as "Liquid courage", is judged by the names under it. */
function inferSectionScore(nameScores: number[]): number {
  const mean =
    nameScores.reduce((sum, score) => sum + score) / nameScores.length;
  return nameScores.length < MIN_SAMPLE_SIZE
    ? 0
    : Math.min(mean, MAX_INFERRED_SECTION_SCORE);
}

function scoreTexts(dishes: PricedDish[], countryCode: string): ScoredDish[] {
  const nameScoresBySection = new Map<string, number[]>();
  const namedDishes = dishes.map(({ dishName, section, price }) => {
    const nameScore = scoreName(parseName(dishName, countryCode));
    if (section) {
      const nameScores = nameScoresBySection.get(section) ?? [];
      nameScores.push(nameScore);
      nameScoresBySection.set(section, nameScores);
    }
    return { section, price, nameScore };
  });
  const sectionScores = new Map(
    [...nameScoresBySection].map(([section, nameScores]) => [
      section,
      scoreSection(parseName(section, countryCode)) ??
        inferSectionScore(nameScores),
    ]),
  );
  return namedDishes.map(({ section, price, nameScore }) => ({
    price: Number(price),
    nameScore,
    textScore: nameScore + (sectionScores.get(section ?? '') ?? 0),
  }));
}

/** What a cheap meal costs at a restaurant with too few clear meals to show it. */
function estimateMealPrice(
  dishes: ScoredDish[],
  referencePrice: string | null,
): number | undefined {
  const sidePrice = getLowerQuartile(
    dishes.filter(dish => dish.textScore <= DRINK_OR_DESSERT_SCORE),
  );
  return referencePrice === null && sidePrice === undefined
    ? getLowerQuartile(dishes.filter(dish => dish.textScore >= 0))
    : Math.max(
        Number(referencePrice),
        (sidePrice ?? 0) * MEAL_TO_SIDE_PRICE_RATIO,
      );
}

/** A wine list, or the menu of a tea or cake shop: no name suggests a meal, and most rule one out. */
function hasOnlyDrinksAndDesserts(dishes: ScoredDish[]): boolean {
  const drinkCount = dishes.filter(
    dish => dish.textScore <= DRINK_OR_DESSERT_SCORE,
  ).length;
  return (
    drinkCount >= Math.max(MIN_DRINKS_MENU_SIZE, dishes.length / 2) &&
    dishes.every(dish => dish.textScore <= 0)
  );
}

function scorePrice(price: number, mealPrice: number | undefined): number {
  return mealPrice
    ? Math.min(
        SCORE_PER_PRICE_DOUBLING *
          Math.log2(price / mealPrice / NEUTRAL_PRICE_RATIO),
        MAX_PRICE_SCORE,
      )
    : 0;
}

function isBelievable(
  { price }: ScoredDish,
  referencePrice: string | null,
): boolean {
  return (
    referencePrice === null ||
    !isFarBelowReference(String(price), referencePrice)
  );
}

/**
 * Returns `isSideOrDrink` for each of `dishes`, which are all the known dishes of one restaurant. Their order does
 * not affect the result. A dish with no evidence either way is a meal.
 */
export function classifyDishes(
  dishes: PricedDish[],
  { referencePrice, countryCode }: ClassifierContext,
): boolean[] {
  const scoredDishes = scoreTexts(dishes, countryCode);
  if (hasOnlyDrinksAndDesserts(scoredDishes)) {
    return dishes.map(() => true);
  }
  // Leaves out unbelievable prices, so that junk reports cannot make sides look like meals.
  const clearMeals = scoredDishes.filter(
    dish => dish.textScore >= CLEAR_SCORE && isBelievable(dish, referencePrice),
  );
  const knownMealPrice = getLowerQuartile(clearMeals);
  const mealPrice =
    knownMealPrice ?? estimateMealPrice(scoredDishes, referencePrice);
  const priceFloor =
    knownMealPrice && clearMeals.length >= MIN_WHOLE_MENU_SIZE
      ? knownMealPrice * PRICE_FLOOR_RATIO
      : 0;
  // Above the floor, a price does not overrule the name of a dish, and an estimated price no clear name. An unbelievable
  // price does not either: a burrito at 0.01 is a wrong price, which the ranking rules hold back.
  const decisiveNameScore = knownMealPrice ? NAME_SCORES.dish : CLEAR_SCORE;
  const isNameDecisive = (dish: ScoredDish) =>
    dish.nameScore >= decisiveNameScore &&
    (dish.price >= priceFloor || !isBelievable(dish, referencePrice));
  const getScore = (dish: ScoredDish) =>
    dish.textScore +
    Math.max(
      scorePrice(dish.price, mealPrice),
      isNameDecisive(dish) ? -dish.nameScore : -Infinity,
    );
  const mealPrices = clearMeals
    .filter(dish => getScore(dish) >= 0)
    .map(dish => dish.price);
  const lowestMealPrice =
    mealPrices.length < MIN_SAMPLE_SIZE ? 0 : Math.min(...mealPrices);
  return scoredDishes.map(
    dish =>
      getScore(dish) +
        (dish.price < lowestMealPrice && !isNameDecisive(dish)
          ? UNDERCUT_SCORE
          : 0) <
      0,
  );
}
