import type { WordBox } from '../../../integrations/ocr/index.js';
import {
  getMedian,
  getPercentile,
  getShare,
} from '../../../integrations/ocr/statistics.js';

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

export function getStyle(words: WordBox[]): TextStyle {
  const letters = words.flatMap(word => word.text.match(/\p{L}/gu) ?? []);
  const repeatPerCharacter = (getValue: (word: WordBox) => number) =>
    words.flatMap(word => Array.from(word.text, () => getValue(word)));
  return {
    height: getPercentile(
      repeatPerCharacter(word => word.height),
      0.75,
    ),
    strokeWidth: getMedian(repeatPerCharacter(word => word.strokeWidth)),
    isUpperCase: getShare(letters, letter => /\p{Lu}/u.test(letter)) > 0.7,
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
