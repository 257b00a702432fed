import type { WordBox } from '../../../integrations/ocr/index.js';
import { getShare } from '../../../integrations/ocr/statistics.js';
import type { Amount } from './amounts.js';
import type { Match } from './match-prices.js';
import type { Cell } from './page.js';
import { getMeanConfidence } from './phrases.js';
import { isSameStyle } from './text-style.js';
import { scoreWording } from './wording.js';

/** The weights of a logistic regression on whether a line is wrong. `npm run fit:menus` prints them. */
export const DOUBT_WEIGHTS = {
  intercept: -3.7,
  unclearName: 1.4,
  unclearDigit: 2.5,
  disputedPrice: 0.7,
  unlikelyPrice: 2.4,
  distantSizes: 1.5,
  weakMatch: 3.1,
  closeRival: 1.6,
  oddWording: 0.8,
  assembledName: 1.9,
  looseLine: 0.3,
  pageDoubt: 1.6,
};

export type DoubtFeatures = Record<keyof typeof DOUBT_WEIGHTS, number>;

/** A line is flagged from this probability of being wrong. */
const MAX_ERROR_PROBABILITY = 0.15;

const MAX_SIZE_RATIO = 7;

const clamp = (value: number) => Math.max(0, Math.min(value, 1));
const getDigits = (text: string) => text.replace(/\D/g, '');

function getDigitDoubt({ text, characterConfidences }: WordBox): number {
  const digitConfidences = characterConfidences.filter((_, index) =>
    /\d/.test(text.charAt(index)),
  );
  return clamp((99 - Math.min(99, ...digitConfidences)) / 8);
}

/** Measures the signs that `match` is wrong, each from 0 to 1. `pageDoubt` needs all lines, and is 0 here. */
export function measureDoubt(
  match: Match,
  nameCells: Cell[],
  amounts: Amount[],
  freeCells: Cell[],
): DoubtFeatures {
  const nameWords = nameCells.flatMap(cell => cell.words);
  const priceWords = match.group.prices.map(({ token }) => token.word);
  const values = amounts.map(amount => Number(amount.price));
  const isLoose = (cell: Cell | undefined) =>
    cell !== undefined &&
    freeCells.includes(cell) &&
    isSameStyle(cell, match.name);
  return {
    intercept: 1,
    unclearName: clamp((95 - getMeanConfidence(nameWords)) / 50),
    unclearDigit: Math.max(...priceWords.map(getDigitDoubt)),
    disputedPrice: Number(
      priceWords.some(word =>
        word.otherReadings.some(
          text => getDigits(text) !== getDigits(word.text),
        ),
      ),
    ),
    unlikelyPrice: clamp(Math.max(...amounts.map(amount => amount.cost)) / 2),
    distantSizes: Number(
      Math.max(...values) > MAX_SIZE_RATIO * Math.min(...values),
    ),
    weakMatch: clamp((3.2 - match.score) / 3),
    closeRival: clamp(1 - match.margin / 2),
    oddWording: clamp(
      -scoreWording(nameCells.map(cell => cell.text).join(' ')),
    ),
    assembledName: Number(
      nameCells.length > 1 || match.name.descriptionWords.length > 0,
    ),
    looseLine: Number(isLoose(match.name.above) || isLoose(match.name.below)),
    pageDoubt: 0,
  };
}

/** Where most prices of a page are unclear, as handwritten ones are, the clear ones are no more reliable. */
export function getPageDoubt(lines: DoubtFeatures[]): number {
  return clamp(3 * (getShare(lines, line => line.unclearDigit > 0.5) - 0.25));
}

export function getErrorProbability(
  features: DoubtFeatures,
  weights: DoubtFeatures = DOUBT_WEIGHTS,
): number {
  const names = Object.keys(weights) as (keyof DoubtFeatures)[];
  const logit = names.reduce(
    (sum, name) => sum + weights[name] * features[name],
    0,
  );
  return 1 / (1 + Math.exp(-logit));
}

export function isDoubtful(features: DoubtFeatures): boolean {
  return (
    features.pageDoubt === 1 ||
    getErrorProbability(features) > MAX_ERROR_PROBABILITY
  );
}
