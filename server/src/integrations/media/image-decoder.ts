import path from 'node:path';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { createFieldError } from '../../http/api-error.js';
import { RateLimitError } from '../../http/rate-limit.js';
import type { HeicResult, HeicTask, RgbImage } from './heic-worker.js';

/** Admits the 50-megapixel phone cameras, which write up to 8192 × 6144. */
const MAX_IMAGE_PIXELS = 51_000_000;
/** Admits a phone's panorama. A decoder's row buffers grow with the width. */
const MAX_SIDE_PIXELS = 16_384;
/** libjpeg holds two bytes for every sample of a progressive JPEG, whatever the output size. */
const MAX_PROGRESSIVE_SAMPLES = 76_000_000;
const DEFAULT_DECODED_SIDE_PIXELS = 4096;

/** Decoding takes up to 500 MB, and each waiting upload 10 MB. */
const MAX_CONCURRENT_IMAGES = 1;
const MAX_WAITING_IMAGES = 20;
const RETRY_AFTER_SECONDS = 5;
const DECODE_TIMEOUT_SECONDS = 30;
const HEIC_WORKER_IDLE_TIMEOUT_MS = 10_000;

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const HEIC_SIGNATURE_PATTERN = /^ftyp(heic|heix|hevc|hevx|mif1|msf1)$/;

// libvips would keep each upload's decoder, with its buffers, although no upload is read twice.
sharp.cache(false);

const limitConcurrency = pLimit(MAX_CONCURRENT_IMAGES);

// sharp reads a HEIC header but has no HEVC decoder, and libheif blocks its thread for seconds.
const heicWorkers = new Piscina<HeicTask, HeicResult>({
  filename: new URL(
    `heic-worker${path.extname(import.meta.url)}`,
    import.meta.url,
  ).href,
  minThreads: 0,
  maxThreads: MAX_CONCURRENT_IMAGES,
  idleTimeout: HEIC_WORKER_IDLE_TIMEOUT_MS,
});

function detectFormat(upload: Buffer): 'jpeg' | 'heic' {
  if (upload.subarray(0, 3).equals(JPEG_SIGNATURE)) return 'jpeg';
  if (HEIC_SIGNATURE_PATTERN.test(upload.toString('latin1', 4, 12))) {
    return 'heic';
  }
  throw createFieldError(
    'unsupported_image',
    'photo',
    'must be a JPEG or HEIC image',
  );
}

function rejectCorruptImage(): never {
  throw createFieldError(
    'unsupported_image',
    'photo',
    'is truncated or corrupt and cannot be decoded',
  );
}

function rejectLargeImage(reason: string): never {
  throw createFieldError('image_too_large', 'photo', reason);
}

function assertSizeLimits({
  width,
  height,
  channels,
  chromaSubsampling,
  isProgressive,
}: Metadata): void {
  if (
    width * height > MAX_IMAGE_PIXELS ||
    Math.max(width, height) > MAX_SIDE_PIXELS
  ) {
    rejectLargeImage(
      `is ${width}x${height} pixels; the limit is ${MAX_IMAGE_PIXELS} pixels, and ${MAX_SIDE_PIXELS} on a side`,
    );
  }
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  const sampleCount = width * height * samplesPerPixel;
  if (isProgressive && sampleCount > MAX_PROGRESSIVE_SAMPLES) {
    rejectLargeImage(
      `is a progressive JPEG of ${sampleCount} samples; the limit is ${MAX_PROGRESSIVE_SAMPLES}`,
    );
  }
}

async function decodeHeic(
  upload: Buffer,
  maxSidePixels: number,
): Promise<RgbImage> {
  const result = await heicWorkers
    .run(
      { file: upload, maxSidePixels },
      { signal: AbortSignal.timeout(DECODE_TIMEOUT_SECONDS * 1000) },
    )
    .catch(rejectCorruptImage);
  if (result.status === 'tile_too_large') {
    rejectLargeImage(
      `is a HEIC with a tile of ${result.tilePixels} pixels; the limit is ${result.maxTilePixels} pixels a tile`,
    );
  }
  return result.image;
}

async function decodeJpeg(
  upload: Buffer,
  maxSidePixels: number,
): Promise<RgbImage> {
  // Some phone cameras write JPEGs that decode with harmless warnings.
  const { data, info } = await sharp(upload, {
    autoOrient: true,
    failOn: 'error',
  })
    .resize(maxSidePixels, maxSidePixels, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toColourspace('srgb')
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectCorruptImage);
  return { pixels: data, width: info.width, height: info.height };
}

/**
 * Identifies `upload` by its content, checks its size, and decodes it once. `transform` gets the upright image, reduced
 * to `maxSidePixels` if it is larger, and runs within the concurrency limit.
 *
 * @throws ApiError (422) if `upload` is not a valid JPEG or HEIC image within the limits.
 * @throws RateLimitError if too many images are waiting.
 */
export async function processImage<Result>(
  upload: Buffer,
  transform: (image: Sharp) => Promise<Result>,
  maxSidePixels = DEFAULT_DECODED_SIDE_PIXELS,
): Promise<Result> {
  const decodeImage = detectFormat(upload) === 'heic' ? decodeHeic : decodeJpeg;
  assertSizeLimits(
    await sharp(upload, { limitInputPixels: false })
      .metadata()
      .catch(rejectCorruptImage),
  );
  if (limitConcurrency.pendingCount >= MAX_WAITING_IMAGES) {
    throw new RateLimitError('image_decoding', RETRY_AFTER_SECONDS);
  }
  return limitConcurrency(async () => {
    const { pixels, width, height } = await decodeImage(upload, maxSidePixels);
    return transform(sharp(pixels, { raw: { width, height, channels: 3 } }));
  });
}
