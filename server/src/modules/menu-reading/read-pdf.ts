import type { TextLine } from '../../integrations/ocr/index.js';
import { extractPdfText } from '../../integrations/pdf/index.js';
import { readLayout } from './layout/index.js';
import type { MenuItem, MenuLocale } from './menu-item.js';

export const MAX_PDF_PAGE_COUNT = 30;

/** A scanned page may still have a text layer with a title or a page number. */
const MIN_TEXT_PAGE_WORDS = 8;

export interface PdfReading {
  items: MenuItem[];
  /** The pages, counted from 1, that have no usable text layer. Render them and pass them to `readImage`. */
  scannedPageNumbers: number[];
}

function hasTextLayer(lines: TextLine[]): boolean {
  const words = lines.flatMap(line => line.words);
  const legibleWords = words.filter(word => /\p{L}{2}/u.test(word.text));
  return legibleWords.length >= MIN_TEXT_PAGE_WORDS;
}

/**
 * Reads the items in the text layer of a PDF. Blocks the calling thread, so call it in a worker.
 *
 * @throws InvalidPdfError
 */
export async function readPdfText(
  file: Uint8Array,
  locale: MenuLocale,
): Promise<PdfReading> {
  const pages = await extractPdfText(file, MAX_PDF_PAGE_COUNT);
  return {
    items: pages
      .filter(hasTextLayer)
      .flatMap(lines => readLayout(lines, locale))
      .map(({ item }) => item),
    scannedPageNumbers: pages.flatMap((lines, index) =>
      hasTextLayer(lines) ? [] : [index + 1],
    ),
  };
}
