import { MAX_MENU_LINES } from '../../domain/limits.js';
import { ApiError } from '../../http/api-error.js';
import {
  RecognitionError,
  type TextRecognizer,
} from '../../integrations/ocr/index.js';
import { buildMenuLines } from '../menu-reading/build-menu-lines.js';
import type { MenuLine, MenuLocale } from '../menu-reading/menu-item.js';
import { readImage } from '../menu-reading/read-image.js';

export interface MenuScanRequest {
  /** A JPEG or HEIC file. It is not stored. */
  photo: Buffer;
  city: MenuLocale;
  signal?: AbortSignal;
}

function convertRecognitionError(error: unknown): never {
  if (!(error instanceof RecognitionError)) throw error;
  // 429 and 422 rather than 503 and 504, which a client takes for an unreachable server.
  throw error.reason === 'queue_full'
    ? new ApiError(429, 'menu_scan_busy', error.message)
    : new ApiError(422, 'menu_scan_timeout', error.message);
}

/** Reads the dishes and prices of a menu photo. */
export async function scanMenu(
  recognizer: TextRecognizer,
  { photo, city, signal }: MenuScanRequest,
): Promise<MenuLine[]> {
  const items = await readImage(recognizer, {
    file: photo,
    locale: city,
    signal,
  }).catch(convertRecognitionError);
  return buildMenuLines(items, city).slice(0, MAX_MENU_LINES);
}
