import type { NamedGroup } from './choose-names.js';
import { canBeName, scoreName } from './name-score.js';
import type { Token } from './tokenize.js';

const MIN_NAMES_PER_STYLE = 3;
const MIN_COLUMN_LINES = 4;
const MIN_COLUMN_NAME_SCORE = 0.7;

/** Returns the styles that hold names more often than not, among the tokens from the first item to the last. */
export function findNameStyles(
  tokens: Token[],
  groups: NamedGroup[],
): Set<string> {
  const counts = new Map<string, { names: number; all: number }>();
  const names = new Set(groups.map(group => group.name));
  for (const token of tokens.slice(groups[0]?.nameIndex, groups.at(-1)?.end)) {
    if (!canBeName(token)) continue;
    const count = counts.get(token.cell.style) ?? { names: 0, all: 0 };
    counts.set(token.cell.style, {
      names: count.names + Number(names.has(token)),
      all: count.all + 1,
    });
  }
  return new Set(
    [...counts]
      .filter(
        ([, { names, all }]) => names >= MIN_NAMES_PER_STYLE && names > all / 2,
      )
      .map(([style]) => style),
  );
}

function listTokens(tokens: Token[], start: number, end: number) {
  return tokens
    .slice(start, end)
    .map((name, offset) => ({ name, nameIndex: start + offset }))
    .filter(({ name }) => canBeName(name));
}

/** Replaces a priced heading, such as "Sides $4", with the unpriced names that follow it. */
export function applyHeadingPrices(
  tokens: Token[],
  groups: NamedGroup[],
  nameStyles: Set<string>,
): NamedGroup[] {
  return groups.flatMap((group, index) => {
    if (nameStyles.has(group.name.cell.style)) return group;
    const next = groups[index + 1];
    const following = listTokens(
      tokens,
      Math.max(group.end, group.nameIndex) + 1,
      next ? Math.min(next.start, next.nameIndex) : tokens.length,
    );
    const isName = ({ name }: { name: Token }) =>
      nameStyles.has(name.cell.style);
    const firstNameIndex = following.findIndex(isName);
    const nextHeadingIndex = following.findIndex(
      (entry, position) =>
        entry.name.cell.style === group.name.cell.style ||
        (position > firstNameIndex &&
          entry.name.cell.emphasis === 'heading' &&
          !isName(entry)),
    );
    const names = following
      .slice(0, nextHeadingIndex === -1 ? undefined : nextHeadingIndex)
      .filter(isName);
    return names.length < 2
      ? group
      : names.map(entry => ({
          ...group,
          ...entry,
          start: entry.nameIndex,
          end: entry.nameIndex,
          nameScore: scoreName(entry.name),
        }));
  });
}

/** Pairs a column of prices with the column of names before it, if both have the same length. */
export function pairColumns(
  tokens: Token[],
  groups: NamedGroup[],
): NamedGroup[] {
  return groups.flatMap((group, index) => {
    const lineCount = new Set(group.tokens.map(token => token.cell.lineIndex))
      .size;
    if (
      lineCount < MIN_COLUMN_LINES ||
      group.prices.some(price => price.size)
    ) {
      return group;
    }
    const names = listTokens(
      tokens,
      (groups[index - 1]?.end ?? -1) + 1,
      group.start,
    )
      .filter(({ name }) => name.cell.emphasis !== 'heading')
      .filter(({ name }) => scoreName(name) >= MIN_COLUMN_NAME_SCORE)
      .slice(-group.prices.length);
    if (names.length < group.prices.length) return [];
    return names.map((entry, position) => ({
      ...entry,
      start: entry.nameIndex,
      end: position === names.length - 1 ? group.end : entry.nameIndex,
      tokens: group.tokens.slice(position, position + 1),
      prices: group.prices.slice(position, position + 1),
      nameScore: scoreName(entry.name),
    }));
  });
}
