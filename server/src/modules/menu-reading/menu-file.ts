import path from 'node:path';
import type { MenuItem } from './menu-item.js';

export type MenuFormat = 'html' | 'pdf' | 'image' | 'excel' | 'csv' | 'text';

export interface MenuFile {
  format: MenuFormat;
  content: Uint8Array;
  /** The `charset` of the HTTP response, if it had one. */
  charset?: string;
}

export interface PageLink {
  /** As written, so possibly relative. */
  href: string;
  text: string;
  kind: 'link' | 'frame' | 'image';
}

/** What was read from one file. */
export interface MenuDocument {
  items: MenuItem[];
  /** Messages for the reviewer about lines that were left out. */
  warnings: string[];
  /** The file's text, for the reviewer. Empty for PDFs and images. */
  text: string;
  /** The pages of a PDF, or the image, as JPEG files for the reviewer. */
  images: Uint8Array[];
  links: PageLink[];
  /** The page's `<base>`, against which its links resolve. */
  baseHref?: string;
}

/** The file cannot be read. The message is for the person who supplied it, and names the cause. */
export class MenuFileError extends Error {}

export const MAX_MENU_FILE_BYTES = 20 * 1024 * 1024;

const FORMATS: Record<
  MenuFormat,
  { extensions: string[]; mediaTypes: string[] }
> = {
  html: {
    extensions: ['.html', '.htm'],
    mediaTypes: ['text/html', 'application/xhtml+xml'],
  },
  pdf: { extensions: ['.pdf'], mediaTypes: ['application/pdf'] },
  image: {
    extensions: ['.jpg', '.jpeg', '.png', '.webp', '.heic'],
    mediaTypes: ['image/jpeg', 'image/png', 'image/webp'],
  },
  excel: { extensions: ['.xlsx'], mediaTypes: [] },
  csv: { extensions: ['.csv', '.tsv'], mediaTypes: [] },
  text: { extensions: ['.txt', '.md'], mediaTypes: [] },
};
const FORMAT_NAMES = Object.keys(FORMATS) as MenuFormat[];

export const MENU_FILE_EXTENSIONS = Object.values(FORMATS).flatMap(
  format => format.extensions,
);

export function findFormatByMediaType(
  mediaType: string,
): MenuFormat | undefined {
  return FORMAT_NAMES.find(name =>
    FORMATS[name].mediaTypes.includes(mediaType),
  );
}

export function findFormatByFileName(fileName: string): MenuFormat | undefined {
  const extension = path.extname(fileName).toLowerCase();
  return FORMAT_NAMES.find(name =>
    FORMATS[name].extensions.includes(extension),
  );
}

/** @throws MenuFileError if the extension of `fileName` is not that of a menu format. */
export function createMenuFile(
  fileName: string,
  content: Uint8Array,
): MenuFile {
  const format = findFormatByFileName(fileName);
  if (!format) {
    throw new MenuFileError(
      `This type of file cannot be read. Save it as one of ${MENU_FILE_EXTENSIONS.join(', ')}.`,
    );
  }
  return { format, content };
}

export function createDocument(fields: Partial<MenuDocument>): MenuDocument {
  return {
    items: [],
    warnings: [],
    text: '',
    images: [],
    links: [],
    ...fields,
  };
}
