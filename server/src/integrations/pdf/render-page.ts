import type { Canvas } from '@napi-rs/canvas';
import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';
import { listPageNumbers, withPdf } from './open-pdf.js';

/** An A3 scan at 400 dpi. */
const MAX_IMAGE_PIXELS = 32_000_000;
const JPEG_QUALITY = 88;

export function getViewport(
  page: PDFPageProxy,
  longSidePixels: number,
): PageViewport {
  const { width, height } = page.getViewport({ scale: 1 });
  return page.getViewport({ scale: longSidePixels / Math.max(width, height) });
}

export async function renderPage(
  page: PDFPageProxy,
  viewport: PageViewport,
): Promise<Canvas> {
  const { createCanvas } = await import('@napi-rs/canvas');
  const canvas = createCanvas(
    Math.ceil(viewport.width),
    Math.ceil(viewport.height),
  );
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  return canvas;
}

/**
 * Renders the first `maxPageCount` pages of `file` as JPEG files. The default size is enough for
 * text recognition. Blocks the calling thread.
 *
 * @throws InvalidPdfError
 */
export function renderPdfPages(
  file: Uint8Array,
  maxPageCount: number,
  longSidePixels = 2400,
): Promise<Buffer[]> {
  return withPdf(file, { maxImagePixels: MAX_IMAGE_PIXELS }, async document => {
    const images: Buffer[] = [];
    for (const pageNumber of listPageNumbers(document, maxPageCount)) {
      const page = await document.getPage(pageNumber);
      const canvas = await renderPage(page, getViewport(page, longSidePixels));
      images.push(await canvas.encode('jpeg', JPEG_QUALITY));
    }
    return images;
  });
}
