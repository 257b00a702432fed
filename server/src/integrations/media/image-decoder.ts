import { createRequire } from 'node:module';
import type decodeHeic from 'heic-decode';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';
import { createFieldError } from '../../http/api-error.js';

/** Admits the 50-megapixel phone cameras, which write up to 8192 × 6144. */
const MAX_IMAGE_PIXELS = 51_000_000;

/** A decoded image takes up to 200 MB, so few are decoded at a time. */
const MAX_CONCURRENT_IMAGES = 2;
const HEIC_TIMEOUT_MS = 30_000;
const HEIC_WORKER_IDLE_TIMEOUT_MS = 10_000;

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const HEIC_SIGNATURE_PATTERN = /^ftyp(heic|heix|hevc|hevx|mif1|msf1)$/;

const limitConcurrency = pLimit(MAX_CONCURRENT_IMAGES);

// sharp reads a HEIC header but has no HEVC decoder, and heic-decode blocks its
// thread for seconds. The package exports one function, so it is the worker's
// task as it stands.
const heicWorkers = new Piscina<
  Parameters<typeof decodeHeic>[0],
  Awaited<ReturnType<typeof decodeHeic>>
>({
  filename: createRequire(import.meta.url).resolve('heic-decode'),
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

async function assertPixelLimit(upload: Buffer) {
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(rejectCorruptImage);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw createFieldError(
      'image_too_large',
      'photo',
      `is ${width}x${height} pixels; the limit is ${MAX_IMAGE_PIXELS} pixels`,
    );
  }
}

async function openHeic(upload: Buffer): Promise<Sharp> {
  // The decoder applies the container's rotation and mirroring.
  const { data, width, height } = await heicWorkers
    .run({ buffer: upload }, { signal: AbortSignal.timeout(HEIC_TIMEOUT_MS) })
    .catch(rejectCorruptImage);
  return sharp(data, { raw: { width, height, channels: 4 } }).flatten({
    background: 'white',
  });
}

async function openJpeg(upload: Buffer): Promise<Sharp> {
  // Some phone cameras write JPEGs that decode with harmless warnings.
  const image = sharp(upload, { autoOrient: true, failOn: 'error' });
  // sharp decodes lazily. A cheap reduced-scale pass finds corrupt data here,
  // so that a later failure is not mistaken for invalid input.
  await image.clone().resize(64).raw().toBuffer().catch(rejectCorruptImage);
  return image;
}

/**
 * Identifies `upload` by its content, checks the pixel limit, and passes the
 * upright image to `transform`, which runs within the concurrency limit.
 *
 * @throws ApiError (422) if `upload` is not a valid JPEG or HEIC image.
 */
export async function processImage<Result>(
  upload: Buffer,
  transform: (image: Sharp) => Promise<Result>,
): Promise<Result> {
  const openImage = detectFormat(upload) === 'heic' ? openHeic : openJpeg;
  await assertPixelLimit(upload);
  return limitConcurrency(async () => transform(await openImage(upload)));
}
