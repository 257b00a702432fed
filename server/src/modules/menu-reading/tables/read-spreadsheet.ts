import { parse } from 'csv-parse/sync';
import readExcelFile from 'read-excel-file/node';
import { cleanText } from '../../text/schemas.js';
import {
  createDocument,
  MenuFileError,
  type MenuDocument,
} from '../menu-file.js';
import type { MenuLocale } from '../menu-item.js';
import { findHeader, readTable } from './read-table.js';

type ExcelValue = string | number | boolean | Date | null;

const DELIMITERS = ['\t', ';', ',', '|'];
const NO_HEADER_MESSAGE =
  'No header row was found. Add a row that names the columns Dish and Price. Section, Size, Vegetarian and Restaurant are optional.';

function formatRows(rows: string[][]): string {
  return rows.map(row => row.filter(Boolean).join('  ·  ')).join('\n');
}

function splitRows(text: string, delimiter: string): string[][] {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
    }).map(row => row.map(cleanText));
  } catch {
    // An unclosed quotation mark: the text is not a table with this delimiter.
    return [];
  }
}

/** Reads delimited text that has a header row. Returns null for any other text. */
export function readDelimitedText(
  text: string,
  locale: MenuLocale,
): MenuDocument | null {
  for (const delimiter of DELIMITERS) {
    const rows = splitRows(text, delimiter);
    const header = findHeader(rows);
    if (header) {
      return createDocument({
        ...readTable(rows, header, locale),
        text: formatRows(rows),
      });
    }
  }
  return null;
}

/** @throws MenuFileError */
export function readCsv(text: string, locale: MenuLocale): MenuDocument {
  const document = readDelimitedText(text, locale);
  if (document) return document;
  const hasUnclosedQuote = text.split('"').length % 2 === 0;
  throw new MenuFileError(
    hasUnclosedQuote
      ? 'A quotation mark is opened and never closed.'
      : NO_HEADER_MESSAGE,
  );
}

function formatExcelValue(value: ExcelValue, locale: MenuLocale): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // A formula can give 8.499999, which the sheet shows as 8.50.
  if (typeof value === 'number' && !Number.isInteger(value)) {
    return value.toFixed(locale.currencyDigits);
  }
  return value === null ? '' : cleanText(String(value));
}

/** Reads each sheet that has a header row. @throws MenuFileError */
export async function readExcel(
  content: Buffer,
  locale: MenuLocale,
): Promise<MenuDocument> {
  const sheets = await readExcelFile(content).catch(() => {
    throw new MenuFileError(
      'This is not an Excel workbook, or it is damaged or has a password.',
    );
  });
  const readings = sheets.flatMap(({ sheet, data }) => {
    const rows = data.map(row =>
      row.map(value => formatExcelValue(value, locale)),
    );
    const header = findHeader(rows);
    return header ? { sheet, rows, ...readTable(rows, header, locale) } : [];
  });
  if (readings.length === 0) throw new MenuFileError(NO_HEADER_MESSAGE);
  const skippedSheets = sheets.filter(
    ({ sheet, data }) =>
      data.length > 0 && !readings.some(reading => reading.sheet === sheet),
  );
  return createDocument({
    items: readings.flatMap(({ sheet, items }) =>
      items.map(item => ({ ...item, menuTitle: sheet })),
    ),
    warnings: [
      ...readings.flatMap(reading => reading.warnings),
      ...skippedSheets.map(
        ({ sheet }) =>
          `The sheet “${sheet}” was left out: it has no Dish and Price columns.`,
      ),
    ],
    text: readings.map(reading => formatRows(reading.rows)).join('\n\n'),
  });
}
