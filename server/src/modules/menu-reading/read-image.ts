import { processImage } from '../../integrations/media/index.js';
import {
  prepareImage,
  type TextRecognizer,
} from '../../integrations/ocr/index.js';
import { readLayout } from './layout/index.js';
import type { MenuItem, MenuLocale } from './menu-item.js';

export interface ImageSource {
  /** A JPEG or HEIC file. */
  file: Buffer;
  locale: MenuLocale;
  signal?: AbortSignal;
}

/**
 * Reads the items of a photographed or scanned menu page.
 *
 * @throws RecognitionError if the recogniser's queue is full or its time limit passes.
 */
export async function readImage(
  recognizer: TextRecognizer,
  { file, locale, signal }: ImageSource,
): Promise<MenuItem[]> {
  const image = await processImage(file, prepareImage);
  const lines = await recognizer.recognize(
    { image, countryCode: locale.countryCode },
    signal,
  );
  return readLayout([lines], locale);
}
