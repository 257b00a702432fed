import { countWords } from '../text/name-score.js';
import { isSectionName } from '../vocabulary.js';
import type { Match } from './match-prices.js';
import type { Cell } from './page.js';
import { getProminence, isMoreProminent, isSameStyle } from './text-style.js';
import { scoreWording } from './wording.js';

const MIN_SHARING_DISHES = 3;
const SHARED_PRICE_PATTERN =
  /^(?:all|any|todos?|todas?|alle|tutt[ei]|tou[ts]|toutes)\b|\b(?:each|cada|chacun)$/i;

/** Returns the names below `heading` that are in the style of the first, down to the next heading or price. */
function listUnpricedNames(heading: Cell, names: Set<Cell>): Cell[] {
  const lines: Cell[] = [];
  for (
    let line = heading.below;
    line && !line.rowPrices && !names.has(line);
    line = line.below
  ) {
    const [first] = lines;
    if (first && isMoreProminent(line, first)) break;
    if (first ? isSameStyle(line, first) : scoreWording(line.text) > -0.5)
      lines.push(line);
  }
  return lines;
}

/** Replaces each priced heading with the unpriced dishes below it, at that price. */
export function expandSharedPrices(matches: Match[]): Match[] {
  const names = new Set(matches.map(match => match.name));
  return matches.flatMap(match => {
    const heading = match.name;
    const dishes = listUnpricedNames(heading, names);
    const areNames =
      dishes.length >= MIN_SHARING_DISHES &&
      dishes.every(
        ({ text }) =>
          scoreWording(text) > -0.6 &&
          countWords(text) <= 6 &&
          !text.includes(','),
      );
    const isHeading =
      isSectionName(heading.text) ||
      SHARED_PRICE_PATTERN.test(heading.text) ||
      dishes.every(
        dish =>
          isMoreProminent(heading, dish) &&
          dish.below &&
          isMoreProminent(dish, dish.below),
      ) ||
      (dishes.length > MIN_SHARING_DISHES &&
        dishes.every(dish => getProminence(heading, dish) > 1.5));
    return areNames &&
      isHeading &&
      (match.relation === 'row' || !match.group.prices[0].token.isInColumn)
      ? dishes.map(name => ({
          ...match,
          name,
          relation: 'below' as const,
          margin: 0,
        }))
      : match;
  });
}
