import type { WordBox } from './types.js';

/** Grows with the amount of text that was read and the confidence in it. */
export function scoreWords(words: WordBox[]): number {
  return words.reduce(
    (sum, word) => sum + word.confidence * word.text.length,
    0,
  );
}

function getMeanConfidence(words: WordBox[]): number {
  const length = words.reduce((sum, word) => sum + word.text.length, 0);
  return scoreWords(words) / Math.max(1, length);
}

function getOverlapRatio(a: WordBox, b: WordBox): number {
  return (
    (Math.min(a.right, b.right) - Math.max(a.left, b.left)) /
    (Math.max(a.right, b.right) - Math.min(a.left, b.left))
  );
}

/** A reading that repeats is worth more than a confident one. */
const AGREEMENT_BONUS = 50;
const MIN_CONFIRMED_CONFIDENCE = 55;
const MIN_OVERLAP_RATIO = 0.5;

/** Merges several readings of one line: each word is decided by a vote weighted by confidence. */
export function combineReadings(readings: WordBox[][]): WordBox[] {
  const [best = [], ...others] = readings.toSorted(
    (a, b) => getMeanConfidence(b) - getMeanConfidence(a),
  );
  return best.map(word => {
    const rivals = others
      .flat()
      .filter(other => getOverlapRatio(word, other) >= MIN_OVERLAP_RATIO);
    const countVotes = ({ text }: WordBox) =>
      [word, ...rivals]
        .filter(other => other.text === text)
        .reduce((sum, other) => sum + other.confidence + AGREEMENT_BONUS, 0);
    const [winner = word, ...losers] = [word, ...rivals].sort(
      (a, b) => countVotes(b) - countVotes(a) || b.confidence - a.confidence,
    );
    const isConfirmed = losers.some(loser => loser.text === winner.text);
    return {
      ...winner,
      confidence: Math.max(
        winner.confidence,
        isConfirmed ? MIN_CONFIRMED_CONFIDENCE : 0,
      ),
      otherReadings: losers.map(loser => loser.text),
    };
  });
}
