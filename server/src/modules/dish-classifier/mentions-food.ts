import { findTerms } from './find-terms.js';

/** Whether `text` holds a word for a dish, an ingredient or a drink. */
export function mentionsFood(text: string, countryCode: string): boolean {
  return findTerms(text, countryCode).some(term => term.food);
}
