import { isAddOn, isSectionName } from '../vocabulary.js';
import type { NamedGroup } from './choose-names.js';
import { countWords, scoreName } from './name-score.js';
import { getSharedDepth } from './price-groups.js';
import type { Token } from './tokenize.js';

const MAX_VARIANTS = 6;
const MAX_VARIANT_WORDS = 4;

/** Returns the emphasised style that names the most items, if that is a third of them or more. */
function findTitleStyle(groups: NamedGroup[]): string | undefined {
  const counts = new Map<string, number>();
  for (const { cell } of groups.map(group => group.name)) {
    if (cell.emphasis || cell.role === 'name') {
      counts.set(cell.style, (counts.get(cell.style) ?? 0) + 1);
    }
  }
  const [style, count = 0] =
    [...counts].sort((first, second) => second[1] - first[1])[0] ?? [];
  return count >= Math.max(3, groups.length / 3) ? style : undefined;
}

/** Returns the index of the last token of the largest node that holds the title at `index` and no other title. */
function findCardEnd(
  tokens: Token[],
  titleIndexes: number[],
  position: number,
) {
  const index = titleIndexes[position] ?? 0;
  const outerDepth = Math.max(
    getSharedDepth(tokens, titleIndexes[position - 1], index),
    getSharedDepth(tokens, index, titleIndexes[position + 1]),
  );
  let end = index;
  while ((tokens[end + 1]?.sharedDepth ?? -1) > outerDepth) end++;
  return end;
}

function listVariantPrices(tokens: Token[], group: NamedGroup, title: Token) {
  // The first variant's price is often named by the title, and then its label is the text before it.
  const previous = tokens[group.start - 1];
  const hasLabel =
    previous !== title &&
    previous?.cell === group.tokens[0]?.cell &&
    !group.prices[0]?.size;
  if (group.name === title && !hasLabel) return group.prices;
  const label = (group.name === title ? previous : group.name)?.text ?? '';
  const isVariant = countWords(label) <= MAX_VARIANT_WORDS && !isAddOn(label);
  if (!isVariant) return group.name === title ? group.prices : [];
  return group.prices.map(({ amount, size }) => ({
    amount,
    size: size ? `${label} ${size}` : label,
  }));
}

/**
 * Merges the priced lines inside one item's card, such as "Grilled 12" and "Fried 13" under
 * Calamari, into that item. A sentence with a price in a card is a note, and is dropped.
 */
export function mergeVariants(
  tokens: Token[],
  groups: NamedGroup[],
): NamedGroup[] {
  const titleStyle = findTitleStyle(groups);
  const titleIndexes = tokens.flatMap((token, index) =>
    token.cell.style === titleStyle && token.cell !== tokens[index - 1]?.cell
      ? index
      : [],
  );
  const groupsByName = new Map(groups.map(group => [group.name, group]));
  const replacements = new Map<NamedGroup, NamedGroup[]>();
  titleIndexes.forEach((nameIndex, position) => {
    const name = tokens[nameIndex];
    const end = findCardEnd(tokens, titleIndexes, position);
    const members = tokens
      .slice(nameIndex, end + 1)
      .flatMap(token => groupsByName.get(token) ?? []);
    const [first] = members;
    const isCard =
      members.some(group => group.name !== name) &&
      members.length <= MAX_VARIANTS;
    if (!name || !first || !isCard || isSectionName(name.text)) return;
    const prices = members.flatMap(group =>
      listVariantPrices(tokens, group, name),
    );
    members.forEach(group => replacements.set(group, []));
    replacements.set(first, [
      {
        ...first,
        name,
        nameIndex,
        nameScore: scoreName(name),
        end: members.at(-1)?.end ?? first.end,
        prices: prices.length > 0 ? prices : first.prices,
      },
    ]);
  });
  return groups.flatMap(group => replacements.get(group) ?? group);
}
