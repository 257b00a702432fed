import { getPercentile } from './statistics.js';
import type { GreyImage } from './types.js';

export const FLAT = 0;
export const DARK = 1;
export const LIGHT = 2;
export const RULE = 3;

const BLOCK_SIZE = 6;
const WINDOW_RADIUS_BLOCKS = 2;
const MIN_CONTRAST = 25;
/** Paper grain and show-through stay below this share of the contrast of the page's text. */
const MIN_RELATIVE_CONTRAST = 0.25;
/** The mean lies nearer the background, so mixing it into the threshold keeps thin strokes whole. */
const MEAN_WEIGHT = 0.4;

/** One value per block, row by row. */
interface BlockLevels {
  mins: Float32Array;
  maxes: Float32Array;
  means: Float32Array;
}

const countBlocks = (pixelCount: number) => Math.ceil(pixelCount / BLOCK_SIZE);

function measureBlocks({ pixels, width, height }: GreyImage): BlockLevels {
  const blockCount = countBlocks(width) * countBlocks(height);
  const mins = new Float32Array(blockCount);
  const maxes = new Float32Array(blockCount);
  const means = new Float32Array(blockCount);
  let blockIndex = 0;
  for (let top = 0; top < height; top += BLOCK_SIZE) {
    for (let left = 0; left < width; left += BLOCK_SIZE) {
      const right = Math.min(width, left + BLOCK_SIZE);
      const bottom = Math.min(height, top + BLOCK_SIZE);
      let min = 255;
      let max = 0;
      let sum = 0;
      for (let y = top; y < bottom; y++) {
        for (let x = left; x < right; x++) {
          const level = pixels[y * width + x] ?? 0;
          min = Math.min(min, level);
          max = Math.max(max, level);
          sum += level;
        }
      }
      mins[blockIndex] = min;
      maxes[blockIndex] = max;
      means[blockIndex++] = sum / ((right - left) * (bottom - top));
    }
  }
  return { mins, maxes, means };
}

/** Combines each block with those within the window's radius at multiples of `stride`. */
function widenLevels(blocks: BlockLevels, stride: number): BlockLevels {
  const mins = blocks.mins.slice();
  const maxes = blocks.maxes.slice();
  const means = blocks.means.slice();
  for (let index = 0; index < mins.length; index++) {
    let min = 255;
    let max = 0;
    let sum = 0;
    for (
      let step = -WINDOW_RADIUS_BLOCKS;
      step <= WINDOW_RADIUS_BLOCKS;
      step++
    ) {
      const next = index + step * stride;
      const source = next >= 0 && next < mins.length ? next : index;
      min = Math.min(min, blocks.mins[source] ?? 0);
      max = Math.max(max, blocks.maxes[source] ?? 0);
      sum += blocks.means[source] ?? 0;
    }
    mins[index] = min;
    maxes[index] = max;
    means[index] = sum / (2 * WINDOW_RADIUS_BLOCKS + 1);
  }
  return { mins, maxes, means };
}

/** Returns each block's threshold, row by row, or 0 where the contrast is too low. */
function getBlockThresholds(image: GreyImage): Float32Array {
  const { mins, maxes, means } = widenLevels(
    widenLevels(measureBlocks(image), 1),
    countBlocks(image.width),
  );
  const contrasts = maxes.map((max, index) => max - (mins[index] ?? 0));
  const minContrast = Math.max(
    MIN_CONTRAST,
    MIN_RELATIVE_CONTRAST * getPercentile(contrasts, 0.93),
  );
  return contrasts.map((contrast, index) =>
    contrast < minContrast
      ? 0
      : (1 - MEAN_WEIGHT) * ((mins[index] ?? 0) + contrast / 2) +
        MEAN_WEIGHT * (means[index] ?? 0),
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
    const rowStart = Math.floor(y / BLOCK_SIZE) * countBlocks(width);
    for (let x = 0; x < width; x++) {
      const threshold = thresholds[rowStart + Math.floor(x / BLOCK_SIZE)];
      if (!threshold) continue;
      const index = y * width + x;
      classes[index] = (pixels[index] ?? 0) < threshold ? DARK : LIGHT;
    }
  }
  return classes;
}
