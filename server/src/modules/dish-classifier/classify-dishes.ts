import { type MenuDish, parseName } from './parse-name.js';
import { scoreName, scoreSection } from './score-text.js';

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
  textScore: number;
}

/** From this text score, a dish shows what a meal costs at its restaurant. */
const CLEAR_MEAL_SCORE = 2;
/** Fewer prices than this could be moved by a single typo. */
const MIN_SAMPLE_SIZE = 3;
/** The share of a cheap meal's price at which the price is no evidence either way. */
const NEUTRAL_PRICE_RATIO = 0.8;
const SCORE_PER_PRICE_DOUBLING = 3;
// The price alone never overrules the name of a clear meal: a burrito at 0.01 is a wrong price, not a side.
const MIN_PRICE_SCORE = -3.75;
const MAX_PRICE_SCORE = 1.75;
const MAX_INFERRED_SECTION_SCORE = 2;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function getQuantile(values: number[], fraction: number): number | undefined {
  return values.length < MIN_SAMPLE_SIZE
    ? undefined
    : values.toSorted((a, b) => a - b)[
        Math.ceil((values.length - 1) * fraction)
      ];
}

/** A heading that the vocabulary lacks, such as "Liquid courage", is judged by the names under it. */
function inferSectionScore(nameScores: number[]): number {
  const mean =
    nameScores.reduce((sum, score) => sum + score) / nameScores.length;
  return nameScores.length < MIN_SAMPLE_SIZE
    ? 0
    : clamp(mean, -Infinity, MAX_INFERRED_SECTION_SCORE);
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
    textScore: nameScore + (sectionScores.get(section ?? '') ?? 0),
  }));
}

/** What a cheap meal costs here: by the restaurant's clear meals, else by its possible ones, else by the city. */
function estimateMealPrice(
  dishes: ScoredDish[],
  referencePrice: string | null,
): number | undefined {
  const listPrices = (minScore: number) =>
    dishes.filter(dish => dish.textScore >= minScore).map(dish => dish.price);
  return (
    getQuantile(listPrices(CLEAR_MEAL_SCORE), 0.25) ??
    (referencePrice === null ? undefined : Number(referencePrice)) ??
    getQuantile(listPrices(0), 0.5)
  );
}

function scorePrice(price: number, mealPrice: number | undefined): number {
  return mealPrice
    ? clamp(
        SCORE_PER_PRICE_DOUBLING *
          Math.log2(price / mealPrice / NEUTRAL_PRICE_RATIO),
        MIN_PRICE_SCORE,
        MAX_PRICE_SCORE,
      )
    : 0;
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
  const mealPrice = estimateMealPrice(scoredDishes, referencePrice);
  return scoredDishes.map(
    ({ price, textScore }) => textScore + scorePrice(price, mealPrice) < 0,
  );
}
