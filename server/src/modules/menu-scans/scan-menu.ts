import { ApiError } from '../../http/api-error.js';
import { processImage } from '../../integrations/media/index.js';
import {
  prepareImage,
  RecognitionError,
  type TextRecognizer,
} from '../../integrations/ocr/index.js';
import type { CityResponse } from '../cities/city-response.js';
import { MAX_MENU_LINES } from '../../domain/limits.js';
import { pairMenuLines, type MenuLine } from '../menu-reading/layout/index.js';

export interface MenuScanRequest {
  /** A JPEG or HEIC file. It is not stored. */
  photo: Buffer;
  city: Pick<
    CityResponse,
    'countryCode' | 'currency' | 'currencyDigits' | 'maxPrice'
  >;
  signal?: AbortSignal;
}

function convertRecognitionError(error: unknown): never {
  if (!(error instanceof RecognitionError)) throw error;
  // 429 and 422 rather than 503 and 504, which a client takes for an unreachable server.
  throw error.reason === 'queue_full'
    ? new ApiError(429, 'menu_scan_busy', error.message)
    : new ApiError(422, 'menu_scan_timeout', error.message);
}

/** Reads the dishes and prices of a menu photo in three steps: preparation, recognition and pairing. */
export async function scanMenu(
  recognizer: TextRecognizer,
  { photo, city, signal }: MenuScanRequest,
): Promise<MenuLine[]> {
  const image = await processImage(photo, prepareImage);
  const textLines = await recognizer
    .recognize({ image, countryCode: city.countryCode }, signal)
    .catch(convertRecognitionError);
  return pairMenuLines(textLines, city).slice(0, MAX_MENU_LINES);
}
