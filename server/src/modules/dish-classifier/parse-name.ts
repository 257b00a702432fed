import { findTerms, type Term } from './find-terms.js';
import type { Category, FoodRole } from './vocabulary/categories.js';

export interface MenuDish {
  dishName: string;
  section?: string | null;
}

/** A dish's name or a section's heading. In "Ham and cheese toast with fries (small)": */
export interface ParsedName {
  /** The parts that name the dish: [ham] and [cheese, toast]. */
  phrases: Term[][];
  /** The head noun of each part that has one: ham and toast. */
  heads: Term[];
  /** What comes with the dish: fries. */
  accompaniments: Term[];
  /** The terms of each remark in brackets or after a dash or colon: [small]. */
  remarks: Term[][];
}

const REMARK_SEPARATOR = /[()[\]:]|\s[-–—|]\s/;
const VIETNAMESE_LETTER = /[ơư\u1ea0-\u1ef9]/i;

export function getRole(term: Term | undefined): FoodRole | undefined {
  return term?.food?.role;
}

export function hasRole(terms: Term[], ...roles: FoodRole[]): boolean {
  return terms.some(({ food }) => food && roles.includes(food.role));
}

export function hasCategory(terms: Term[], category: Category): boolean {
  return terms.some(term => term.category === category);
}

export function listTerms(name: ParsedName): Term[] {
  return name.accompaniments.concat(...name.phrases, ...name.remarks);
}

/** A name may mix languages: "Pizza de chouriço" has its head first, and "Bodega burger" last. */
function isHeadLast(foods: Term[]): boolean {
  const [first, last] = [foods[0], foods.at(-1)];
  return (
    last?.vocabulary.headPosition === 'last' &&
    (first?.vocabulary.headPosition === 'last' ||
      hasRole([last], 'dish', 'protein'))
  );
}

function findHead(phrase: Term[]): Term | undefined {
  // "Bowl of olives" and "breakfast tea" are what their other term says.
  const ignoresServing =
    hasRole(phrase, 'side', 'condiment', 'flavour', 'dessert', 'drink') &&
    !hasRole(phrase, 'protein');
  const foods = phrase.filter(
    term => getRole(term) && !(ignoresServing && term.category === 'serving'),
  );
  if (isHeadLast(foods)) {
    foods.reverse();
  }
  const nouns = foods.filter(term => !hasRole([term], 'flavour', 'ingredient'));
  // "Pasta chicken" is pasta, but "whisky chicken" is chicken.
  if (getRole(nouns[0]) === 'protein') {
    return (
      nouns.find(term =>
        hasRole([term], 'dish', 'light', 'filled', 'starter'),
      ) ?? nouns[0]
    );
  }
  return nouns[0] ?? foods[0];
}

function splitPhrases(terms: Term[]): Term[][] {
  const phrases: Term[][] = [[]];
  for (const term of terms) {
    if (term.category === 'and') {
      phrases.push([]);
    } else {
      phrases.at(-1)?.push(term);
    }
  }
  return phrases;
}

export function parseName(text: string, countryCode: string): ParsedName {
  // Vietnamese words are too short to match as foreign terms, but its letters identify it anywhere.
  const termCountryCode = VIETNAMESE_LETTER.test(text) ? 'VN' : countryCode;
  const [title = [], ...remarks] = text
    .replace(/\b[cw]\//gi, ' with ')
    .replace(/[&+/]|,(?!\d)/g, ' and ')
    .split(REMARK_SEPARATOR)
    .filter(segment => /\p{L}/u.test(segment))
    .map(segment => findTerms(segment, termCountryCode));
  const withIndex = title.findIndex(term => term.category === 'with');
  const phrases = splitPhrases(
    withIndex === -1 ? title : title.slice(0, withIndex),
  );
  return {
    phrases,
    heads: phrases.flatMap(phrase => findHead(phrase) ?? []),
    accompaniments: withIndex === -1 ? [] : title.slice(withIndex + 1),
    remarks,
  };
}

/** The head noun of the whole name: "burger" in "Burger and fries", "smoothie" in "Mango and banana smoothie". */
export function findMainHead({ heads }: ParsedName): Term | undefined {
  const findByRole = (...roles: FoodRole[]) =>
    heads.find(head => hasRole([head], ...roles));
  return (
    findByRole('dish') ??
    findByRole('light') ??
    findByRole('protein', 'filled') ??
    heads.find(head => !hasRole([head], 'flavour', 'ingredient')) ??
    heads[0]
  );
}
