import { getBaselineAt, type TextRegion } from './find-text-regions.js';
import { samplePixel } from './resample.js';
import type { GreyImage } from './types.js';

const CAP_HEIGHT_PIXELS = 30;
const PADDING_PIXELS = 2;
const CROP_GAP_PIXELS = 24;

/** How a line is cut out. Lengths are in heights of its capitals. */
export interface CropStyle {
  ascent: number;
  descent: number;
  sideMargin: number;
  /** Above 1, the text is widened. */
  widthScale: number;
  /** Below 1, grey turns white, which thins blurred strokes. */
  gamma: number;
}

export interface RegionCrop extends GreyImage {
  /** Converts an x coordinate of the crop to one of the source image. */
  toSourceX: (cropX: number) => number;
}

/** Returns the lowest grey level that `fraction` of `pixels` do not exceed, without sorting them. */
function findLevel(pixels: Uint8Array, fraction: number): number {
  const histogram = new Uint32Array(256);
  for (const level of pixels) histogram[level] = (histogram[level] ?? 0) + 1;
  let count = 0;
  return histogram.findIndex(
    levelCount => (count += levelCount) >= fraction * pixels.length,
  );
}

/** Makes the ink of `pixels` black and their background white. */
function stretchContrast(pixels: Uint8Array, gamma: number): Uint8Array {
  const inkLevel = findLevel(pixels, 0.02);
  const range = Math.max(1, findLevel(pixels, 0.6) - inkLevel);
  const curve = Uint8ClampedArray.from(
    { length: 256 },
    (_, level) => 255 * (Math.max(0, level - inkLevel) / range) ** gamma,
  );
  return pixels.map(level => curve[level] ?? 0);
}

/** Copies `region` as level, black-on-white text of the size that the model was trained on. */
export function cropRegion(
  image: GreyImage,
  region: TextRegion,
  { ascent, descent, sideMargin, widthScale, gamma }: CropStyle,
): RegionCrop {
  const stepY = region.capHeight / CAP_HEIGHT_PIXELS;
  const stepX = stepY / widthScale;
  const margin = sideMargin * region.capHeight;
  const left = region.left - margin;
  const width = Math.ceil((region.right + margin - left) / stepX);
  const height = Math.ceil((ascent + descent) * CAP_HEIGHT_PIXELS);

  const pixels = new Uint8Array(width * height);
  for (let x = 0; x < width; x++) {
    const sourceX = left + x * stepX;
    const top = getBaselineAt(region, sourceX) - ascent * region.capHeight;
    for (let y = 0; y < height; y++) {
      const value = samplePixel(image, sourceX, top + y * stepY);
      pixels[y * width + x] = region.isDark ? value : 255 - value;
    }
  }
  return {
    pixels: stretchContrast(pixels, gamma),
    width,
    height,
    toSourceX: cropX => left + cropX * stepX,
  };
}

/**
 * Lays crops of one height side by side, a word space apart. Returns the x at which each starts, and
 * a binary PGM file, which Tesseract reads without a decoding cost.
 */
export function joinCrops(crops: GreyImage[]): {
  file: Buffer;
  offsets: number[];
} {
  const offsets = crops.map((_, index) =>
    crops
      .slice(0, index)
      .reduce((x, crop) => x + crop.width + CROP_GAP_PIXELS, PADDING_PIXELS),
  );
  const width =
    (offsets.at(-1) ?? 0) + (crops.at(-1)?.width ?? 0) + PADDING_PIXELS;
  const height = (crops[0]?.height ?? 0) + 2 * PADDING_PIXELS;
  const pixels = new Uint8Array(width * height).fill(255);
  crops.forEach((crop, index) => {
    for (let y = 0; y < crop.height; y++) {
      pixels.set(
        crop.pixels.subarray(y * crop.width, (y + 1) * crop.width),
        (y + PADDING_PIXELS) * width + (offsets[index] ?? 0),
      );
    }
  });
  return {
    file: Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]),
    offsets,
  };
}
