import { decodeBuffer } from 'encoding-sniffer';
import {
  InvalidPdfError,
  renderPdfPages,
} from '../../integrations/pdf/index.js';
import { readHtml } from './html/read-html.js';
import {
  createDocument,
  MenuFileError,
  type MenuDocument,
  type MenuFile,
} from './menu-file.js';
import { isMenu } from './is-menu.js';
import type { MenuLocale } from './menu-item.js';
import { readPdfText } from './read-pdf.js';
import { readCsv, readExcel } from './tables/read-spreadsheet.js';
import { readText } from './text/read-text.js';

export interface ParseTask {
  file: MenuFile & { format: Exclude<MenuFile['format'], 'image'> };
  locale: MenuLocale;
}

export interface ParsedFile {
  document: MenuDocument;
  /** The pages that have no text layer, as JPEG files for text recognition. */
  scans: Uint8Array[];
}

/** An error's class does not survive the transfer between threads, so a rejection is a result. */
export type ParseResult = ParsedFile | { rejection: string };

const MAX_RENDERED_PAGES = 12;
const PREVIEW_PIXELS = 1400;

function decodeText(content: Uint8Array): string {
  const text = decodeBuffer(Buffer.from(content), { defaultEncoding: 'utf-8' });
  if (/[\uFFFD\0]/.test(text)) {
    throw new MenuFileError(
      'This file is not UTF-8 text. Save it as “CSV UTF-8” or as an Excel workbook.',
    );
  }
  return text;
}

async function parsePdf(
  content: Uint8Array,
  locale: MenuLocale,
): Promise<ParsedFile> {
  const { items: textItems, scannedPageNumbers } = await readPdfText(
    content,
    locale,
  );
  const items = isMenu(textItems, locale) ? textItems : [];
  const hasScans = scannedPageNumbers.length > 0;
  // Text recognition needs the default, higher resolution.
  const images =
    hasScans || items.length > 0
      ? await renderPdfPages(
          content,
          MAX_RENDERED_PAGES,
          hasScans ? undefined : PREVIEW_PIXELS,
        )
      : [];
  return {
    document: createDocument({ items, images }),
    scans: images.filter((_, index) => scannedPageNumbers.includes(index + 1)),
  };
}

async function parseFile({ file, locale }: ParseTask): Promise<ParsedFile> {
  switch (file.format) {
    case 'pdf':
      return parsePdf(file.content, locale);
    case 'html':
      return { document: readHtml(file, locale), scans: [] };
    case 'excel':
      return {
        document: await readExcel(Buffer.from(file.content), locale),
        scans: [],
      };
    case 'csv':
      return { document: readCsv(decodeText(file.content), locale), scans: [] };
    case 'text':
      return {
        document: readText(decodeText(file.content), locale),
        scans: [],
      };
  }
}

export default async function runParseTask(
  task: ParseTask,
): Promise<ParseResult> {
  try {
    return await parseFile(task);
  } catch (error) {
    if (error instanceof MenuFileError) return { rejection: error.message };
    if (error instanceof InvalidPdfError) {
      return {
        rejection: 'This is not a PDF, or it is damaged or has a password.',
      };
    }
    throw error;
  }
}
