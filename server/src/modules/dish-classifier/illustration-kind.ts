import type { IllustrationKind } from '../../domain/illustration-kinds.js';
import {
  findMainHead,
  hasRole,
  type MenuDish,
  parseName,
} from './parse-name.js';

/** The illustration that represents a dish, or null if its name and section suggest none. */
export function getIllustrationKind(
  { dishName, section }: MenuDish,
  countryCode: string,
): IllustrationKind | null {
  const name = parseName(dishName, countryCode);
  const head = findMainHead(name);
  const nameTerms = [
    ...(head ? [head] : []),
    ...name.phrases.flat().filter(term => hasRole([term], 'dish', 'protein')),
  ];
  const sectionHeads = parseName(section ?? '', countryCode).heads;
  // A heading of several parts does not say which one applies.
  const sectionTerms = sectionHeads.length === 1 ? sectionHeads : [];
  // Under "Pizzas" or "Salads", a name such as "Chicken" or "Margarita" gives only the topping.
  const isTopping =
    hasRole(sectionTerms, 'dish', 'light', 'filled') &&
    !hasRole(nameTerms, 'dish', 'light', 'side', 'dessert');
  const terms = isTopping
    ? [...sectionTerms, ...nameTerms]
    : [...nameTerms, ...sectionTerms];
  return terms.map(term => term.food?.illustration).find(Boolean) ?? null;
}
