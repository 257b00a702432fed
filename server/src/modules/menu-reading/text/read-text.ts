import { cleanText } from '../../text/schemas.js';
import { createDocument, type MenuDocument } from '../menu-file.js';
import type { MenuLocale } from '../menu-item.js';
import { createPriceError } from '../price-messages.js';
import { readDelimitedText } from '../tables/read-spreadsheet.js';
import { findAmounts } from './find-amounts.js';
import { readCells } from './read-cells.js';
import type { TextCell } from './text-cell.js';

const DEPTHS = { afterEmptyLine: 0, nextLine: 1, sameLine: 2 };
const MARKDOWN_HEADING_PATTERN = /^#+ (?=\D)/;
const BULLET_PATTERN = /^[-–*•·>]+ /;

/** Splits `text` into a cell for each line, or for each part of a line between tabs. */
function listCells(text: string): TextCell[] {
  const lines = text.split(/\r\n|[\r\n\u2028]/);
  return lines.flatMap((line, lineIndex) => {
    const isHeading = MARKDOWN_HEADING_PATTERN.test(line);
    const lineDepth = lines[lineIndex - 1]?.trim()
      ? DEPTHS.nextLine
      : DEPTHS.afterEmptyLine;
    return line
      .split('\t')
      .map(part =>
        cleanText(part.replace(/\*\*|__(?!_)|\0/g, ''))
          .replace(MARKDOWN_HEADING_PATTERN, '')
          .replace(BULLET_PATTERN, ''),
      )
      .filter(Boolean)
      .map((part, index) => ({
        text: part,
        style: `${isHeading ? 'heading' : ''}${index || ''}`,
        sharedDepth: index === 0 ? lineDepth : DEPTHS.sameLine,
        lineIndex,
        emphasis: isHeading ? ('heading' as const) : null,
        role: null,
      }));
  });
}

/** A person can correct a pasted text, so a price that cannot be read is an error, not an omission. */
function assertPricesAreValid(cells: TextCell[], locale: MenuLocale) {
  for (const { text, lineIndex } of cells) {
    for (const { start, end, parsed, isMarked } of findAmounts(text, locale)) {
      if (isMarked && parsed.error && parsed.error !== 'notPositive') {
        throw createPriceError(
          `Line ${lineIndex + 1}`,
          text.slice(start, end),
          parsed.error,
          locale,
        );
      }
    }
  }
}

/**
 * Reads a typed or pasted menu, or rows pasted from a spreadsheet.
 *
 * @throws MenuFileError if a price is ambiguous or in another currency.
 */
export function readText(text: string, locale: MenuLocale): MenuDocument {
  const table = readDelimitedText(text, locale);
  if (table) return table;
  const cells = listCells(text);
  assertPricesAreValid(cells, locale);
  return createDocument({ items: readCells(cells, locale), text });
}
