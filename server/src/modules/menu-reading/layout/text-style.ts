import type { WordBox } from '../../../integrations/ocr/index.js';

export interface TextStyle {
  height: number;
  strokeWidth: number;
  isUpperCase: boolean;
  /** Whether it comes from a PDF's fonts, and so has no noise. */
  isExact: boolean;
}

// Each of these differences alone is a prominence of 1, which noise in a photo rarely reaches.
const STROKE_WIDTH_STEP = Math.log(1.22);
const HEIGHT_STEP = Math.log(1.35);
const EXACT_STYLE_GAIN = 1.6;

/** Recognition never gives full confidence, and a PDF's text layer always does. */
export const isExactWord = (word: WordBox) => word.confidence === 100;

/** Returns the value at `fraction` of the characters of `words`, sorted by `key`. */
function getCharacterPercentile(
  words: WordBox[],
  key: 'height' | 'strokeWidth',
  fraction: number,
): number {
  let remaining =
    fraction * words.reduce((sum, word) => sum + word.text.length, 0);
  const word = words
    .toSorted((a, b) => a[key] - b[key])
    .find(({ text }) => (remaining -= text.length) < 0);
  return word?.[key] ?? 0;
}

export function getStyle(words: WordBox[]): TextStyle {
  const text = words.map(word => word.text).join('');
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return {
    height: getCharacterPercentile(words, 'height', 0.75),
    strokeWidth: getCharacterPercentile(words, 'strokeWidth', 0.5),
    isUpperCase: countMatches(/\p{Lu}/gu) > 0.7 * countMatches(/\p{L}/gu),
    isExact: words.every(isExactWord),
  };
}

function listDifferences(a: TextStyle, b: TextStyle): number[] {
  const gain = a.isExact ? EXACT_STYLE_GAIN : 1;
  return [
    (gain * Math.log(a.strokeWidth / b.strokeWidth)) / STROKE_WIDTH_STEP,
    (gain * Math.log(a.height / b.height)) / HEIGHT_STEP,
    Number(a.isUpperCase) - Number(b.isUpperCase),
  ];
}

/** How much bolder, larger or more capitalised `a` is than `b`. From 1, a reader sees it. */
export function getProminence(a: TextStyle, b: TextStyle): number {
  return listDifferences(a, b).reduce((sum, difference) => sum + difference);
}

export function isMoreProminent(a: TextStyle, b: TextStyle): boolean {
  return getProminence(a, b) >= 0.85;
}

export function isSameStyle(a: TextStyle, b: TextStyle): boolean {
  return (
    listDifferences(a, b).reduce(
      (sum, difference) => sum + Math.abs(difference),
      0,
    ) < 0.85
  );
}
