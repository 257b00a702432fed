import type { Sharp } from 'sharp';
import type { GreyImage } from './types.js';

/** A small image is enlarged here, because sharp interpolates better than the later steps do. */
const MIN_LONG_SIDE_PIXELS = 3000;
const MAX_LONG_SIDE_PIXELS = 4096;

/** Converts an upright image to greyscale, at a size that recognition accepts. */
export async function prepareImage(image: Sharp): Promise<GreyImage> {
  const { width, height } = await image.metadata();
  const longSide = Math.min(
    Math.max(width, height, MIN_LONG_SIDE_PIXELS),
    MAX_LONG_SIDE_PIXELS,
  );
  const { data, info } = await image
    .flatten({ background: 'white' })
    .resize(longSide, longSide, { fit: 'inside', kernel: 'lanczos3' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
