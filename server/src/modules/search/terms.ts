import { normalizeSearchText } from '../../domain/search-text.js';
import { CATEGORIES, type Category } from '../../models/restaurant.js';

/** Names spell these inconsistently or omit them: "Fish & Chips", "The Night Heron". */
const STOP_WORDS = new Set(['and', 'the']);
const MIN_CATEGORY_PREFIX_LENGTH = 4;
/** The same ranges as `list_search_words` in the migration. */
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff]/;

/** Terms match as prefixes, so the singular finds both forms. */
export function removePluralEnding(word: string): string {
  return word.replace(/^(.{2,}(?:ch|sh|to))es$|^(.{2,}[^s])s$/, '$1$2');
}

/** Splits `query` into terms, each of which must start a word of a result. */
export function parseTerms(query: string): string[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  const significantWords = words.filter(word => !STOP_WORDS.has(word));
  return (significantWords.length > 0 ? significantWords : words).map(
    removePluralEnding,
  );
}

/** The words that match `term` whole, which rank above those that only start with it. */
export function listWholeWords(term: string): string[] {
  return [term, `${term}s`, `${term}es`];
}

/** A LIKE pattern for a space followed by a search text. A term holds no wildcard: it has only letters and digits. */
export function toLikePattern(term: string): string {
  return UNSPACED_SCRIPT.test(term) ? `%${term}%` : `% ${term}%`;
}

/** The category that `terms` name, as "mexican" and "middle east" do. */
export function findCategory(terms: string[]): Category | undefined {
  const prefix = terms.join('_');
  return prefix.length < MIN_CATEGORY_PREFIX_LENGTH
    ? undefined
    : CATEGORIES.find(
        category => category !== 'other' && category.startsWith(prefix),
      );
}
