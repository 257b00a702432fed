import type { Term } from './find-terms.js';
import {
  findMainHead,
  getRole,
  type MenuDish,
  parseName,
} from './parse-name.js';
import {
  getFoodDefinition,
  type IllustrationKind,
} from './vocabulary/categories.js';

function getTermIllustration(term: Term | undefined): IllustrationKind | null {
  return (term && getFoodDefinition(term.category)?.illustration) ?? null;
}

/** The picture that stands for a dish, or null if its name and section suggest none. */
export function getIllustrationKind(
  { dishName, section }: MenuDish,
  countryCode: string,
): IllustrationKind | null {
  const name = parseName(dishName, countryCode);
  const head = findMainHead(name);
  const sectionHeads = section ? parseName(section, countryCode).heads : [];
  const sectionHead = sectionHeads.length === 1 ? sectionHeads[0] : undefined;
  const otherTerms = name.phrases
    .flat()
    .filter(term => ['dish', 'protein'].includes(getRole(term) ?? ''));
  // Under "Pizzas" or "Salads", a name such as "Chicken" or "Margarita" gives only the topping.
  const isTopping =
    ['dish', 'light', 'filled'].includes(getRole(sectionHead) ?? '') &&
    !['dish', 'light', 'side', 'dessert'].includes(getRole(head) ?? '');
  const candidates = isTopping
    ? [sectionHead, head]
    : [head, ...otherTerms, sectionHead];
  return candidates.map(getTermIllustration).find(Boolean) ?? null;
}
