import path from 'node:path';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { ApiError } from '../../http/api-error.js';
import { processImage } from '../../integrations/media/index.js';
import type { TextRecognizer } from '../../integrations/ocr/index.js';
import {
  createDocument,
  MAX_MENU_FILE_BYTES,
  MenuFileError,
  type MenuDocument,
  type MenuFile,
} from './menu-file.js';
import type { MenuLocale } from './menu-item.js';
import type { ParsedFile, ParseResult, ParseTask } from './parse-worker.js';
import { readImage } from './read-image.js';

export interface MenuReader {
  /**
   * Reads one file of any format, off the event loop.
   *
   * @throws MenuFileError if the file is invalid or exceeds a limit.
   * @throws RecognitionError if text recognition is busy or times out.
   */
  read(file: MenuFile, locale: MenuLocale): Promise<MenuDocument>;
  close(): Promise<void>;
}

export interface ReaderLimits {
  timeoutMs: number;
  maxHeapMegabytes: number;
  /** How much the process may grow during one file. Decompressed data lies outside the worker's heap. */
  maxMemoryGrowthMegabytes: number;
}

const DEFAULT_LIMITS: ReaderLimits = {
  timeoutMs: 60_000,
  maxHeapMegabytes: 384,
  maxMemoryGrowthMegabytes: 1024,
};
const MEGABYTE = 1024 * 1024;
const MAX_WORKERS = 2;
const WORKER_IDLE_TIMEOUT_MS = 30_000;
const MEMORY_CHECK_INTERVAL_MS = 100;
const PREVIEW_PIXELS = 1600;
const TOO_COMPLEX_MESSAGE = 'This file takes too much time or memory to read.';
const INVALID_IMAGE_MESSAGE = 'This image is damaged or too large.';

// The worker is a `.ts` file when run from source and a `.js` file in the build, like this one.
const WORKER_URL = new URL(
  `parse-worker${path.extname(import.meta.url)}`,
  import.meta.url,
);

/** Converts the formats of the web to JPEG. Cameras' formats pass unchanged. */
async function convertToPhoto(content: Uint8Array): Promise<Buffer> {
  const image = sharp(content);
  const { format } = await image.metadata();
  return format === 'png' || format === 'webp'
    ? image.flatten({ background: 'white' }).jpeg({ quality: 95 }).toBuffer()
    : Buffer.from(content);
}

async function parseImage(content: Uint8Array): Promise<ParsedFile> {
  const photo = await convertToPhoto(content).catch(() => {
    throw new MenuFileError(INVALID_IMAGE_MESSAGE);
  });
  const preview = await processImage(photo, image =>
    image
      .resize(PREVIEW_PIXELS, PREVIEW_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg()
      .toBuffer(),
  ).catch((error: unknown) => {
    throw error instanceof ApiError
      ? new MenuFileError(INVALID_IMAGE_MESSAGE)
      : error;
  });
  return { document: createDocument({ images: [preview] }), scans: [photo] };
}

/** Starts no thread until the first file. A worker that exceeds a limit is stopped, and replaced on demand. */
export function createMenuReader(
  recognizer: TextRecognizer,
  limits: Partial<ReaderLimits> = {},
): MenuReader {
  const { timeoutMs, maxHeapMegabytes, maxMemoryGrowthMegabytes } = {
    ...DEFAULT_LIMITS,
    ...limits,
  };
  const pool = new Piscina<ParseTask, ParseResult>({
    filename: WORKER_URL.href,
    minThreads: 0,
    maxThreads: MAX_WORKERS,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMegabytes },
  });
  pool.on('error', error =>
    process.emitWarning(`An idle menu worker crashed: ${String(error)}`),
  );
  // Tasks wait here, so that the time limit covers only their own work.
  const queue = pLimit(MAX_WORKERS);

  async function parseInWorker(task: ParseTask): Promise<ParsedFile> {
    const controller = new AbortController();
    const maxMemory =
      process.memoryUsage.rss() + maxMemoryGrowthMegabytes * MEGABYTE;
    const deadline = Date.now() + timeoutMs;
    const timer = setInterval(() => {
      if (Date.now() > deadline || process.memoryUsage.rss() > maxMemory)
        controller.abort();
    }, MEMORY_CHECK_INTERVAL_MS);
    const result = await pool
      .run(task, { signal: controller.signal })
      .catch((error: NodeJS.ErrnoException) => {
        // A RangeError is a stack overflow, on markup nested thousands of levels deep.
        const isOverLimit =
          controller.signal.aborted ||
          error.code === 'ERR_WORKER_OUT_OF_MEMORY' ||
          error instanceof RangeError;
        throw isOverLimit ? new MenuFileError(TOO_COMPLEX_MESSAGE) : error;
      })
      .finally(() => clearInterval(timer));
    if ('rejection' in result) throw new MenuFileError(result.rejection);
    return result;
  }

  return {
    async read({ format, content, charset }, locale) {
      if (content.length > MAX_MENU_FILE_BYTES) {
        throw new MenuFileError(
          `This file is over the limit of ${MAX_MENU_FILE_BYTES / MEGABYTE} MB.`,
        );
      }
      const { document, scans } =
        format === 'image'
          ? await parseImage(content)
          : await queue(parseInWorker, {
              file: { format, content, charset },
              locale,
            });
      for (const scan of scans) {
        document.items.push(
          ...(await readImage(recognizer, { file: Buffer.from(scan), locale })),
        );
      }
      return document;
    },
    close: () => pool.destroy(),
  };
}
