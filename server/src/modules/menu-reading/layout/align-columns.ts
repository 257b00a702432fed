import {
  findBest,
  groupIntoColumns,
  overlapsInX,
  type Span,
} from './geometry.js';
import type { Phrase } from './phrases.js';
import type { PriceGroup } from './price-groups.js';
import { scoreWording } from './wording.js';

/** The shifts that are tried at each end of a column, in text heights. */
const SHIFTS = Array.from({ length: 25 }, (_, index) => (index - 12) / 8);
const MAX_COLUMN_PITCH = 10;
const MIN_COLUMN_LENGTH = 3;
/** The offset, in text heights, at which a price counts as a third of a match. */
const MATCH_WIDTH = 0.3;

/** Returns the phrases near the row of `group` that could be its name. */
function listNearbyPhrases(
  group: PriceGroup,
  phrases: Phrase[],
  groups: PriceGroup[],
) {
  const isBeside = (span: Span) =>
    span.right < group.left + group.height &&
    Math.abs(span.baseline - group.baseline) < 2.2 * group.height;
  const candidates = phrases.filter(isBeside);
  const nearest = findBest(candidates, phrase =>
    phrase.text.length > 3 ? phrase.right : -Infinity,
  );
  // The names of the previous column end before that column's prices.
  const isBlocked = (phrase: Phrase) =>
    groups.some(
      other =>
        isBeside(other) &&
        other.left > phrase.right &&
        !overlapsInX(other, group, group.height) &&
        nearest &&
        other.right < nearest.right,
    );
  return candidates
    .filter(phrase => !isBlocked(phrase))
    .map(phrase => ({
      offset: (phrase.baseline - group.baseline) / group.height,
      weight:
        (scoreWording(phrase.text) < -0.5 ? 0.6 : 1) *
        (phrase.height > 1.4 * group.height ? 0.7 : 1),
    }));
}

function alignColumn(
  column: PriceGroup[],
  phrases: Phrase[],
  groups: PriceGroup[],
) {
  const top = column[0]?.baseline ?? 0;
  const length = Math.max(1, (column.at(-1)?.baseline ?? 0) - top);
  const rows = column.map(group => ({
    group,
    position: (group.baseline - top) / length,
    targets: listNearbyPhrases(group, phrases, groups),
  }));
  const trials = SHIFTS.flatMap(start =>
    SHIFTS.map(end => (position: number) => start + (end - start) * position),
  );
  const getShift = findBest(trials, getShift => {
    const matchCount = rows.reduce((sum, { position, targets }) => {
      const matches = targets.map(
        ({ offset, weight }) =>
          weight *
          Math.exp(-(((offset - getShift(position)) / MATCH_WIDTH) ** 2)),
      );
      return sum + Math.max(0, ...matches);
    }, 0);
    const meanSquare = (getShift(0) ** 2 + getShift(1) ** 2) / 2;
    return matchCount - (0.8 + 0.04 * rows.length) * meanSquare;
  });
  return rows.map(({ group, position }) => {
    const shift = (getShift?.(position) ?? 0) * group.height;
    return { ...group, baseline: group.baseline + shift, shift };
  });
}

/**
 * Moves each column of prices up or down to where most of them are level with a name. A fold or a
 * misaligned print leaves a column up to a row away, where each price alone would join the wrong dish.
 */
export function alignColumns(
  groups: PriceGroup[],
  phrases: Phrase[],
): PriceGroup[] {
  const isInline = (group: PriceGroup) => group.prices[0].token.isInline;
  const columns = groupIntoColumns(
    groups.filter(group => !isInline(group)),
    MAX_COLUMN_PITCH,
  );
  return [
    ...groups.filter(isInline),
    ...columns.flatMap(column =>
      column.length >= MIN_COLUMN_LENGTH
        ? alignColumn(column, phrases, groups)
        : column,
    ),
  ];
}
