import { canBeName, scoreName } from './name-score.js';
import { getSharedDepth, type PriceGroup } from './price-groups.js';
import type { Token } from './tokenize.js';

/** A group of prices with the token that names it. */
export interface NamedGroup extends PriceGroup {
  nameIndex: number;
  name: Token;
  nameScore: number;
}

interface Candidate {
  index: number;
  token: Token;
  score: number;
  /** The token's style and its side of the price. */
  pattern: string;
  isFirstInOwnNode: boolean;
  positionScore: number;
}

const MAX_CANDIDATES_PER_SIDE = 8;
/** The number of items on each side of an item that vote on its name. */
const NEIGHBOUR_COUNT = 4;
const COVERAGE_WEIGHT = 3;
const MIN_COVERAGE_IN_OWN_NODE = 0.8;
const OWN_NODE_SCORE = 0.4;
const FIRST_IN_NODE_SCORE = 0.25;
const REPETITION_PENALTY = 1.5;
const DISTANCE_PENALTY = 0.03;

/** Returns the token range of the largest node that holds `groups[index]` and no other price. */
function findOwnNode(tokens: Token[], groups: PriceGroup[], index: number) {
  let { start, end } = groups[index] ?? { start: 0, end: 0 };
  const outerDepth = Math.max(
    getSharedDepth(tokens, groups[index - 1]?.end, start),
    getSharedDepth(tokens, end, groups[index + 1]?.start),
  );
  while (start > 0 && (tokens[start]?.sharedDepth ?? -1) > outerDepth) start--;
  while ((tokens[end + 1]?.sharedDepth ?? -1) > outerDepth) end++;
  return { start, end };
}

/** Lists, for each group, the text of its own node and the text since the previous group's node. */
function listCandidates(tokens: Token[], groups: PriceGroup[]): Candidate[][] {
  const nodes = groups.map((_, index) => findOwnNode(tokens, groups, index));
  return groups.map((group, groupIndex) => {
    const node = nodes[groupIndex] ?? group;
    const listRange = (start: number, end: number) =>
      tokens
        .slice(start, end)
        .map((token, offset) => ({ token, index: start + offset }))
        .filter(({ token }) => canBeName(token));
    const entries = [
      ...listRange((nodes[groupIndex - 1]?.end ?? -1) + 1, group.start).slice(
        -MAX_CANDIDATES_PER_SIDE,
      ),
      ...listRange(group.end + 1, node.end + 1).slice(
        0,
        MAX_CANDIDATES_PER_SIDE,
      ),
    ];
    const firstInNode = entries.find(({ index }) => index >= node.start);
    return entries.map(({ token, index }) => {
      const isOnPriceLine =
        token.cell.lineIndex === group.tokens[0]?.cell.lineIndex;
      return {
        token,
        index,
        score: scoreName(token),
        isFirstInOwnNode: index === firstInNode?.index && index < group.start,
        pattern: `${token.cell.style} ${index < group.start} ${isOnPriceLine}`,
        positionScore:
          (index >= node.start ? OWN_NODE_SCORE : 0) +
          (index === firstInNode?.index ? FIRST_IN_NODE_SCORE : 0) -
          DISTANCE_PENALTY * Math.abs(index - group.start),
      };
    });
  });
}

/** Text that several neighbours share is a badge, a category or a button. */
function isRepeated({ token }: Candidate, neighbours: Candidate[][]): boolean {
  const repeats = neighbours.filter(candidates =>
    candidates.some(other => other.token.text === token.text),
  );
  return repeats.length >= 3;
}

/** A pattern scores for each neighbour that has it, and for how much it looks like a name there. */
function scorePattern(
  { pattern, isFirstInOwnNode }: Candidate,
  neighbours: Candidate[][],
): number {
  const scores = neighbours.flatMap(candidates => {
    const matches = candidates.filter(other => other.pattern === pattern);
    return matches.length > 0
      ? Math.max(...matches.map(({ score }) => score))
      : [];
  });
  const meanScore =
    scores.reduce((sum, score) => sum + score, 0) / scores.length;
  // The text that opens the item's own node may be its name even if it is styled unlike the others.
  const coverage = Math.max(
    scores.length / neighbours.length,
    isFirstInOwnNode ? MIN_COVERAGE_IN_OWN_NODE : 0,
  );
  return COVERAGE_WEIGHT * coverage + meanScore;
}

/**
 * Handles items that have no node of their own and start with their price. There, the same style follows
 * every price, and the first price has no text of that style before it.
 */
function findFollowingNames(
  tokens: Token[],
  groups: NamedGroup[],
): NamedGroup[] | undefined {
  const renamedGroups = groups.flatMap(group => {
    const name = tokens[group.end + 1];
    return name && canBeName(name)
      ? { ...group, name, nameIndex: group.end + 1, nameScore: scoreName(name) }
      : [];
  });
  const style = renamedGroups[0]?.name.cell.style;
  const countStyle = (list: NamedGroup[]) =>
    list.filter(group => group.name.cell.style === style).length;
  const isPriceFirst =
    groups[0]?.name.cell.style !== style &&
    countStyle(renamedGroups) === groups.length &&
    countStyle(groups) > groups.length / 2;
  return isPriceFirst ? renamedGroups : undefined;
}

/**
 * Chooses the name of each group. Nearby items are laid out alike, so a name is the text whose style
 * all of them have, which rules out headings, and that reads like a name, which rules out descriptions.
 */
export function chooseNames(
  tokens: Token[],
  groups: PriceGroup[],
): NamedGroup[] {
  const candidateLists = listCandidates(tokens, groups);
  const namedGroups = groups.flatMap((group, index) => {
    const start = Math.max(0, index - NEIGHBOUR_COUNT);
    const neighbours = candidateLists.slice(start, index + NEIGHBOUR_COUNT + 1);
    const [best] = (candidateLists[index] ?? [])
      .map(candidate => ({
        ...candidate,
        total:
          candidate.score +
          candidate.positionScore +
          scorePattern(candidate, neighbours) -
          (isRepeated(candidate, neighbours) ? REPETITION_PENALTY : 0),
      }))
      .sort((first, second) => second.total - first.total);
    return best
      ? {
          ...group,
          nameIndex: best.index,
          name: best.token,
          nameScore: best.score,
        }
      : [];
  });
  return findFollowingNames(tokens, namedGroups) ?? namedGroups;
}
