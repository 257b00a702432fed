import {
  findColumnNeighbour,
  getEnclosingSpan,
  getGap,
  getPitch,
  listRowNeighbours,
  overlapsInX,
  type Span,
} from './geometry.js';
import { isSize, type Phrase } from './phrases.js';
import type { PriceToken } from './price-tokens.js';

export interface LabelledPrice {
  token: PriceToken;
  /** The size that is printed beside the price. */
  label?: Phrase;
}

/** The prices of one dish that stand side by side. */
export interface PriceGroup extends Span {
  prices: [LabelledPrice, ...LabelledPrice[]];
  /** How far the group was moved to line up with the names. */
  shift: number;
}

const MAX_PRICE_GAP = 14;
const MAX_TRAILING_LABEL_GAP = 1.5;
const MIN_LABEL_REPEATS = 4;
const MAX_HEADING_LENGTH = 7;
const MAX_CELL_PITCH = 16;

function isPrice(item: Phrase | PriceToken | undefined): item is PriceToken {
  return item !== undefined && 'number' in item;
}

type Item = Phrase | PriceToken;

/** Returns the size names, and any word that stands between a name and its price on many rows, as a misread size does. */
function findLabels(tokens: PriceToken[], phrases: Phrase[]): Set<Item> {
  const precedingWords = tokens.flatMap(token => {
    const [nearest, next] = listRowNeighbours(token, phrases, -1);
    return nearest?.words.length === 1 && next && getGap(nearest, token) < 2
      ? nearest
      : [];
  });
  const isRepeated = (phrase: Phrase) =>
    precedingWords.filter(other => other.text === phrase.text).length >=
    MIN_LABEL_REPEATS;
  return new Set([
    ...phrases.filter(phrase => isSize(phrase.text)),
    ...precedingWords.filter(isRepeated),
  ]);
}

/** Whether `first` and `second` each stand over or under a text of their own, as in a grid of dishes. */
function areInSeparateCells(
  first: PriceToken,
  second: PriceToken,
  items: Item[],
) {
  const hasOwnText = (
    token: PriceToken,
    other: PriceToken,
    direction: -1 | 1,
  ) => {
    const text = findColumnNeighbour(token, items, direction);
    return (
      text !== undefined &&
      !isPrice(text) &&
      text.text.length > MAX_HEADING_LENGTH &&
      getPitch(text, token) < MAX_CELL_PITCH &&
      !overlapsInX(text, other)
    );
  };
  const hasName = listRowNeighbours(first, items, -1).some(
    item => !isPrice(item),
  );
  return (
    !hasName &&
    ([-1, 1] as const).some(
      direction =>
        hasOwnText(first, second, direction) &&
        hasOwnText(second, first, direction),
    )
  );
}

/** Groups the prices that share a row with nothing but size names between them. */
export function groupPrices(
  tokens: PriceToken[],
  phrases: Phrase[],
): PriceGroup[] {
  const items = [...tokens, ...phrases];
  const labels = findLabels(tokens, phrases);
  const isLabel = (item: Item | undefined): item is Phrase =>
    item !== undefined && labels.has(item);
  const groups: PriceGroup[] = [];
  const groupsByToken = new Map<PriceToken, PriceGroup>();
  const usedLabels = new Set<Phrase | undefined>();

  for (const token of tokens.toSorted((a, b) => a.left - b.left)) {
    const leftItems = listRowNeighbours(token, items, -1);
    const previous = leftItems.find(item => !isLabel(item));
    const [nearest] = leftItems;
    const group =
      isPrice(previous) &&
      getGap(nearest ?? previous, token) < MAX_PRICE_GAP &&
      (!isLabel(nearest) || getGap(previous, nearest) < MAX_PRICE_GAP / 2) &&
      !areInSeparateCells(previous, token, items)
        ? groupsByToken.get(previous)
        : undefined;

    const [next] = listRowNeighbours(token, items, 1);
    const label = [
      isLabel(nearest) ? nearest : undefined,
      isLabel(next) &&
      getGap(token, next) < MAX_TRAILING_LABEL_GAP &&
      !(isLabel(nearest) && !usedLabels.has(nearest))
        ? next
        : undefined,
    ].find(phrase => phrase && !usedLabels.has(phrase));
    usedLabels.add(label);

    if (group) {
      group.prices.push({ token, label });
      group.right = token.right;
      groupsByToken.set(token, group);
    } else {
      const newGroup: PriceGroup = {
        ...getEnclosingSpan([token]),
        prices: [{ token, label }],
        shift: 0,
      };
      groups.push(newGroup);
      groupsByToken.set(token, newGroup);
    }
  }
  return groups;
}
