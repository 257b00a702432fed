import sharp from 'sharp';
import { HeicFile, type Tiling } from './heic-file.js';

/** Phones write tiles of about 512 × 512. This admits a 12-megapixel photo that other software saved as one tile. */
const MAX_TILE_PIXELS = 13_000_000;
const CHANNEL_COUNT = 3;

export interface HeicTask {
  file: Uint8Array;
  maxSidePixels: number;
}

export interface RgbImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export type HeicResult =
  | { status: 'decoded'; image: RgbImage }
  | { status: 'tile_too_large'; tilePixels: number; maxTilePixels: number };

/** Decodes the rows of the image from `top` to `bottom`, which lie in the tiles of `row`. */
function decodeStrip(
  file: HeicFile,
  tiling: Tiling,
  row: number,
  top: number,
  bottom: number,
): Uint8Array {
  const strip = new Uint8Array(tiling.width * (bottom - top) * CHANNEL_COUNT);
  const tileTop = row * tiling.tileHeight - tiling.topOffset;
  for (let column = 0; column < tiling.columnCount; column++) {
    const tileLeft = column * tiling.tileWidth - tiling.leftOffset;
    const left = Math.max(tileLeft, 0);
    const right = Math.min(tileLeft + tiling.tileWidth, tiling.width);
    if (left >= right) continue;
    file.decodeTile(column, row, ({ pixels, stride }) => {
      for (let y = top; y < bottom; y++) {
        const start =
          (y - tileTop) * stride + (left - tileLeft) * CHANNEL_COUNT;
        strip.set(
          pixels.subarray(start, start + (right - left) * CHANNEL_COUNT),
          ((y - top) * tiling.width + left) * CHANNEL_COUNT,
        );
      }
    });
  }
  return strip;
}

/** Reduces each row of tiles as it is decoded, so that the full-size image is never in memory. */
async function decodeReduced(
  file: HeicFile,
  tiling: Tiling,
  maxSidePixels: number,
): Promise<RgbImage> {
  const scale = Math.min(
    1,
    maxSidePixels / Math.max(tiling.width, tiling.height),
  );
  const width = Math.ceil(tiling.width * scale);
  const height = Math.ceil(tiling.height * scale);
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT);
  for (let row = 0; row < tiling.rowCount; row++) {
    const tileTop = row * tiling.tileHeight - tiling.topOffset;
    const top = Math.max(tileTop, 0);
    const bottom = Math.min(tileTop + tiling.tileHeight, tiling.height);
    const reducedTop = Math.ceil(top * scale);
    const reducedHeight = Math.ceil(bottom * scale) - reducedTop;
    if (reducedHeight <= 0) continue;
    const reducedStrip = await sharp(
      decodeStrip(file, tiling, row, top, bottom),
      {
        raw: {
          width: tiling.width,
          height: bottom - top,
          channels: CHANNEL_COUNT,
        },
      },
    )
      .resize(width, reducedHeight, { fit: 'fill' })
      .toBuffer();
    pixels.set(reducedStrip, reducedTop * width * CHANNEL_COUNT);
  }
  return { pixels, width, height };
}

export default async function decodeHeic({
  file,
  maxSidePixels,
}: HeicTask): Promise<HeicResult> {
  const heicFile = new HeicFile();
  try {
    const tiling = heicFile.open(file);
    if (tiling.decodedPixelCount > MAX_TILE_PIXELS) {
      return {
        status: 'tile_too_large',
        tilePixels: tiling.decodedPixelCount,
        maxTilePixels: MAX_TILE_PIXELS,
      };
    }
    return {
      status: 'decoded',
      image: await decodeReduced(heicFile, tiling, maxSidePixels),
    };
  } finally {
    heicFile.close();
  }
}
