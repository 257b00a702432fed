import { createRequire } from 'node:module';
import path from 'node:path';
import type { PDFDocumentProxy } from 'pdfjs-dist';

const PACKAGE_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

/** The file is no PDF, is corrupt, or needs a password. */
export class InvalidPdfError extends Error {}

/**
 * Opens `file`, passes it to `read` and closes it. Pictures of more than `maxImagePixels` are not
 * decoded. Parsing blocks the calling thread, so call this in a worker.
 *
 * @throws InvalidPdfError
 */
export async function withPdf<Result>(
  file: Uint8Array,
  { maxImagePixels }: { maxImagePixels: number },
  read: (document: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  // The library and its canvas take 40 MB, which only a thread that reads a PDF should load.
  const { getDocument, VerbosityLevel } =
    await import('pdfjs-dist/legacy/build/pdf.mjs');
  const task = getDocument({
    // The library takes ownership of the array, so it gets a copy.
    data: new Uint8Array(file),
    cMapUrl: `${PACKAGE_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PACKAGE_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PACKAGE_DIRECTORY}/wasm/`,
    isEvalSupported: false,
    maxImageSize: maxImagePixels,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const document = await task.promise.catch((error: Error) => {
      throw new InvalidPdfError(`Cannot open the PDF: ${error.message}`, {
        cause: error,
      });
    });
    return await read(document);
  } finally {
    await task.destroy();
  }
}

export function listPageNumbers(
  document: PDFDocumentProxy,
  maxPageCount: number,
): number[] {
  return Array.from(
    { length: Math.min(document.numPages, maxPageCount) },
    (_, index) => index + 1,
  );
}
