import { processImage } from './image-decoder.js';

export const IMAGE_SIZES = ['thumbnail', 'full'] as const;
export type ImageSize = (typeof IMAGE_SIZES)[number];
export type ImageVariants = Record<ImageSize, Buffer>;

const FULL_SIZE_PIXELS = 1600;
const THUMBNAIL_SIZE_PIXELS = 480;

/**
 * Encodes an upload as JPEG in each stored size. The full size keeps the aspect
 * ratio; the thumbnail is a centered square. Neither has any metadata, which
 * sharp omits unless asked to keep it.
 */
export function createImageVariants(upload: Buffer): Promise<ImageVariants> {
  return processImage(
    upload,
    async image => ({
      thumbnail: await image
        .clone()
        .resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS, {
          withoutEnlargement: true,
        })
        .jpeg({ quality: 72 })
        .toBuffer(),
      full: await image
        .clone()
        .jpeg({ quality: 80, progressive: true })
        .toBuffer(),
    }),
    FULL_SIZE_PIXELS,
  );
}
