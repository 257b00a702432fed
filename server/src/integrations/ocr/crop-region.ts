import type { TextRegion } from './find-text-regions.js';
import type { GreyImage } from './types.js';

const CAP_HEIGHT_PIXELS = 30;
const PADDING_PIXELS = 2;
const SIDE_MARGIN_IN_HEIGHTS = 0.15;
const ASCENT_IN_HEIGHTS = 1.25;
const DESCENT_IN_HEIGHTS = 0.35;
/** Reading time grows with width, and long lines are mostly descriptions, so they are condensed. */
const LONG_LINE_WIDTH_SCALE = 0.8;
const MIN_LONG_LINE_GLYPHS = 28;

export interface RegionCrop {
  /** A binary PGM file, which Tesseract reads without a decoding cost. */
  file: Buffer;
  /** Converts an x coordinate of the crop to one of the source image. */
  toSourceX(cropX: number): number;
}

function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

function samplePixel(
  { pixels, width, height }: GreyImage,
  x: number,
  y: number,
): number {
  const column = Math.min(Math.max(Math.floor(x), 0), width - 2);
  const row = Math.min(Math.max(Math.floor(y), 0), height - 2);
  const index = row * width + column;
  const xFraction = x - Math.floor(x);
  return interpolate(
    interpolate(pixels[index] ?? 0, pixels[index + 1] ?? 0, xFraction),
    interpolate(
      pixels[index + width] ?? 0,
      pixels[index + width + 1] ?? 0,
      xFraction,
    ),
    y - Math.floor(y),
  );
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

/** Encodes `image` with its ink black, its background white, and a white border. */
function encodeWithFullContrast({ pixels, width, height }: GreyImage): Buffer {
  const inkLevel = findLevel(pixels, 0.02);
  const gain = 255 / Math.max(1, findLevel(pixels, 0.6) - inkLevel);
  const paddedWidth = width + 2 * PADDING_PIXELS;
  const paddedHeight = height + 2 * PADDING_PIXELS;
  const padded = new Uint8ClampedArray(paddedWidth * paddedHeight).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      padded[(y + PADDING_PIXELS) * paddedWidth + x + PADDING_PIXELS] =
        gain * ((pixels[y * width + x] ?? 0) - inkLevel);
    }
  }
  return Buffer.concat([
    Buffer.from(`P5\n${paddedWidth} ${paddedHeight}\n255\n`),
    new Uint8Array(padded.buffer),
  ]);
}

/** Copies `region` as level, black-on-white text of the size that the model was trained on. */
export function cropRegion(image: GreyImage, region: TextRegion): RegionCrop {
  const stepY = region.capHeight / CAP_HEIGHT_PIXELS;
  const stepX =
    region.glyphs.length >= MIN_LONG_LINE_GLYPHS
      ? stepY / LONG_LINE_WIDTH_SCALE
      : stepY;
  const margin = SIDE_MARGIN_IN_HEIGHTS * region.capHeight;
  const left = region.left - margin;
  const width = Math.ceil((region.right + margin - left) / stepX);
  const height = Math.ceil(
    (ASCENT_IN_HEIGHTS + DESCENT_IN_HEIGHTS) * CAP_HEIGHT_PIXELS,
  );

  const pixels = new Uint8Array(width * height);
  for (let x = 0; x < width; x++) {
    const sourceX = left + x * stepX;
    const top =
      region.baseline +
      region.slope * (sourceX - region.left) -
      ASCENT_IN_HEIGHTS * region.capHeight;
    for (let y = 0; y < height; y++) {
      const value = samplePixel(image, sourceX, top + y * stepY);
      pixels[y * width + x] = region.isDark ? value : 255 - value;
    }
  }
  return {
    file: encodeWithFullContrast({ pixels, width, height }),
    toSourceX: cropX => left + (cropX - PADDING_PIXELS) * stepX,
  };
}
