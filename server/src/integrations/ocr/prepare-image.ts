import type { Sharp } from 'sharp';
import type { GreyImage } from './types.js';

/** The pixel thresholds of text detection assume an image of this size. */
const LONG_SIDE_PIXELS = 2200;

/** Scales an upright image, up or down, to the size that recognition expects, in greyscale. */
export async function prepareImage(image: Sharp): Promise<GreyImage> {
  const { data, info } = await image
    .flatten({ background: 'white' })
    .resize(LONG_SIDE_PIXELS, LONG_SIDE_PIXELS, { fit: 'inside' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
