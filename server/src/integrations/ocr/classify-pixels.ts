import { getPercentile } from './statistics.js';
import type { GreyImage } from './types.js';

export const FLAT = 0;
export const DARK = 1;
export const LIGHT = 2;

const BLOCK_SIZE = 6;
const WINDOW_RADIUS_BLOCKS = 2;
const MIN_CONTRAST = 25;
/** Paper grain and show-through stay below this share of the contrast of the page's text. */
const MIN_RELATIVE_CONTRAST = 0.36;
/** The mean lies nearer the background, so mixing it into the threshold keeps thin strokes whole. */
const MEAN_WEIGHT = 0.4;

interface Levels {
  min: number;
  max: number;
  sum: number;
  count: number;
}

const createLevels = (): Levels => ({ min: 255, max: 0, sum: 0, count: 0 });

function measureBlock(
  { pixels, width, height }: GreyImage,
  column: number,
  row: number,
): Levels {
  const levels = createLevels();
  for (
    let y = row * BLOCK_SIZE;
    y < Math.min(height, (row + 1) * BLOCK_SIZE);
    y++
  ) {
    for (
      let x = column * BLOCK_SIZE;
      x < Math.min(width, (column + 1) * BLOCK_SIZE);
      x++
    ) {
      const value = pixels[y * width + x] ?? 0;
      levels.min = Math.min(levels.min, value);
      levels.max = Math.max(levels.max, value);
      levels.sum += value;
      levels.count++;
    }
  }
  return levels;
}

function measureWindow(
  blocks: Levels[][],
  column: number,
  row: number,
): Levels {
  const levels = createLevels();
  for (
    let y = Math.max(0, row - WINDOW_RADIUS_BLOCKS);
    y <= row + WINDOW_RADIUS_BLOCKS;
    y++
  ) {
    for (
      let x = Math.max(0, column - WINDOW_RADIUS_BLOCKS);
      x <= column + WINDOW_RADIUS_BLOCKS;
      x++
    ) {
      const block = blocks[y]?.[x];
      if (!block) continue;
      levels.min = Math.min(levels.min, block.min);
      levels.max = Math.max(levels.max, block.max);
      levels.sum += block.sum;
      levels.count += block.count;
    }
  }
  return levels;
}

/** Returns each block's threshold by row and column, or null where the contrast is too low. */
function getBlockThresholds(image: GreyImage): (number | null)[][] {
  const blocks = Array.from(
    { length: Math.ceil(image.height / BLOCK_SIZE) },
    (_, row) =>
      Array.from({ length: Math.ceil(image.width / BLOCK_SIZE) }, (_, column) =>
        measureBlock(image, column, row),
      ),
  );
  const windows = blocks.map((rowBlocks, row) =>
    rowBlocks.map((_, column) => measureWindow(blocks, column, row)),
  );
  const contrasts = windows.flat().map(({ min, max }) => max - min);
  const minContrast = Math.max(
    MIN_CONTRAST,
    MIN_RELATIVE_CONTRAST * getPercentile(contrasts, 0.93),
  );
  return windows.map(rowWindows =>
    rowWindows.map(({ min, max, sum, count }) =>
      max - min < minContrast
        ? null
        : ((1 - MEAN_WEIGHT) * (min + max)) / 2 + (MEAN_WEIGHT * sum) / count,
    ),
  );
}

/**
 * Classifies each pixel as DARK, LIGHT or FLAT by Bernsen's local threshold, which treats dark
 * text on light and light text on dark alike, also when one page has both.
 */
export function classifyPixels(image: GreyImage): Uint8Array {
  const { pixels, width, height } = image;
  const thresholds = getBlockThresholds(image);
  const classes = new Uint8Array(pixels.length).fill(FLAT);
  for (let y = 0; y < height; y++) {
    const rowThresholds = thresholds[Math.floor(y / BLOCK_SIZE)] ?? [];
    for (let x = 0; x < width; x++) {
      const threshold = rowThresholds[Math.floor(x / BLOCK_SIZE)];
      if (!threshold) continue;
      const index = y * width + x;
      classes[index] = (pixels[index] ?? 0) < threshold ? DARK : LIGHT;
    }
  }
  return classes;
}
