import type { Canvas } from '@napi-rs/canvas';
import { getMedian } from '../ocr/statistics.js';
import type { TextRun } from './text-layer.js';

const SAMPLE_RUN_COUNT = 30;
const MIN_CONTRAST = 40;
const REGULAR_WEIGHT = 0.08;

/** Returns the mean stroke width of `run` as a fraction of its font size: twice the ink's area over its outline. */
function measureWeight(canvas: Canvas, run: TextRun): number[] {
  const width = Math.ceil(run.right - run.left);
  const height = Math.ceil(run.fontSize);
  if (width < 2 || height < 2 || width > canvas.width || height > canvas.height)
    return [];
  const { data } = canvas
    .getContext('2d')
    .getImageData(run.left, run.baseline - 0.85 * height, width, height);
  const levels = Float32Array.from(
    { length: width * height },
    (_, index) => data[4 * index + 1] ?? 0,
  );
  const background = getMedian(levels.subarray(0, width));
  const ink = levels.map(level => Math.abs(level - background));
  if (!ink.some(level => level >= MIN_CONTRAST)) return [];
  let area = 0;
  let outline = 0;
  ink.forEach((level, index) => {
    area += level;
    outline += Math.hypot(
      level - (ink[index + 1] ?? 0),
      level - (ink[index + width] ?? 0),
    );
  });
  return [(2 * area) / outline / run.fontSize];
}

/** Measures each font's weight on the rendered page, because a font's name often does not tell it. */
export function measureFontWeights(
  canvas: Canvas,
  runs: TextRun[],
): Map<string, number> {
  const fontNames = [...new Set(runs.map(run => run.fontName))];
  return new Map(
    fontNames.map(fontName => {
      const weights = runs
        .filter(run => run.fontName === fontName && /\p{L}|\d/u.test(run.text))
        .slice(0, SAMPLE_RUN_COUNT)
        .flatMap(run => measureWeight(canvas, run));
      return [fontName, getMedian(weights) || REGULAR_WEIGHT];
    }),
  );
}
