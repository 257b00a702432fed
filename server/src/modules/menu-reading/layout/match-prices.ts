import { getShare } from '../../../integrations/ocr/statistics.js';
import { listCandidates, type Candidate, type Relation } from './candidates.js';
import { findBest } from './geometry.js';
import { scoreNames } from './name-scores.js';
import { type Cell, type Page } from './page.js';
import type { PriceGroup } from './price-groups.js';
import { isSameStyle } from './text-style.js';

export interface Match extends Candidate {
  /** By how much it beat the best other name for its price. */
  margin: number;
}

const UNUSUAL_RELATIONS: { relation: Relation; bonus: number }[] = [
  { relation: 'right', bonus: 1.3 },
  { relation: 'below', bonus: 1.2 },
];
const MIN_SCORE = 0.3;
const MAX_MARGIN = 3;
const STYLE_WEIGHT = 1;
const RELATION_WEIGHT = 0.8;
/** A price within a line of running text is an aside more often than one that stands apart. */
const INLINE_DESCRIPTION_COST = 0.7;

/** Whether `group` prices an addition that is mentioned in passing: "add bacon $2". */
function isAddOnPrice({ prices: [{ token }] }: PriceGroup): boolean {
  return (
    token.isSurcharge &&
    (token.isInline || token.prefix.startsWith('+')) &&
    !token.isInColumn
  );
}

/** Takes the best candidates first. A name has one price, or several that are labelled with sizes. */
function assignNames(candidates: Candidate[]): Match[] {
  const matches = new Map<PriceGroup, Match>();
  const usedNames = new Set<Cell>();
  const ranked = candidates.toSorted((a, b) => b.score - a.score);
  for (const candidate of ranked) {
    const { group, name, score } = candidate;
    const isSize =
      group.prices[0].label !== undefined && candidate.relation === 'above';
    if (
      score < MIN_SCORE ||
      matches.has(group) ||
      (usedNames.has(name) && !isSize)
    )
      continue;
    const rival = ranked.find(
      other => other.group === group && other.name !== name,
    );
    matches.set(group, {
      ...candidate,
      margin: Math.min(MAX_MARGIN, score - (rival?.score ?? -Infinity)),
    });
    usedNames.add(name);
  }
  return [...matches.values()];
}

/**
 * A price that is left of its name, or above it, also stands where the price of another name usually
 * does. Favours such an arrangement if the page then has more pairs of better names.
 */
function chooseArrangement(candidates: Candidate[]): Candidate[] {
  const arrangements = UNUSUAL_RELATIONS.map(({ relation, bonus }) =>
    candidates.map(candidate =>
      candidate.relation === relation
        ? { ...candidate, score: candidate.score + bonus }
        : candidate,
    ),
  );
  const countPairs = (arrangement: Candidate[]) =>
    assignNames(arrangement).filter(match => match.score > 1).length;
  const minPairCount = 1.1 * countPairs(candidates) + 1;
  const best = findBest(arrangements, countPairs);
  return best && countPairs(best) >= minPairCount ? best : candidates;
}

/** Rewards the candidates that resemble most of the best ones: a menu lays out its dishes alike. */
function addConsistency(candidates: Candidate[]): Candidate[] {
  const matches = assignNames(candidates);
  const names = matches.map(match => match.name);
  const descriptions = names.flatMap(({ below }) =>
    below && !names.includes(below) && !below.rowPrices ? below : [],
  );
  return candidates.map(candidate => {
    const isAlike = (cell: Cell) => isSameStyle(cell, candidate.name);
    const nameCount = names.filter(isAlike).length;
    const descriptionCount = descriptions.filter(isAlike).length;
    const styleSupport =
      (nameCount - descriptionCount) / (nameCount + descriptionCount + 3);
    const relationShare = getShare(
      matches,
      match => match.relation === candidate.relation,
    );
    const isAside =
      candidate.group.prices[0].token.isInline && styleSupport < 0;
    return {
      ...candidate,
      score:
        candidate.score +
        STYLE_WEIGHT * styleSupport +
        RELATION_WEIGHT * (relationShare - 0.5) -
        (isAside ? INLINE_DESCRIPTION_COST : 0),
    };
  });
}

/** Pairs each group of prices with a name: once by position and wording, and again knowing the page's habits. */
export function matchPrices(page: Page): Match[] {
  const nameScores = scoreNames(page);
  const candidates = page.groups
    .filter(group => !isAddOnPrice(group))
    .flatMap(group => listCandidates(group, page, nameScores))
    .map(candidate => ({
      ...candidate,
      score: candidate.score + (nameScores.get(candidate.name) ?? 0),
    }));
  return assignNames(addConsistency(chooseArrangement(candidates)));
}
