import { getShare } from '../../../integrations/ocr/statistics.js';
import { CONTINUATION_PATTERN, countWords } from '../text/name-score.js';
import {
  isInterfaceText,
  isNotice,
  isSectionName,
  isSizeName,
} from '../vocabulary.js';
import {
  getCenterX,
  getEnclosingSpan,
  getPitch,
  groupIntoColumns,
  isAligned,
  overlapsInX,
  type Span,
} from './geometry.js';
import type { Cell } from './page.js';
import { getMeanConfidence } from './phrases.js';
import { getProminence, isMoreProminent } from './text-style.js';

const MAX_HEADING_WORDS = 6;
const MIN_HEADING_CONFIDENCE = 60;
const MIN_HEADING_PROMINENCE = 0.9;
const MAX_HEADING_PITCH = 14;
const COMPARED_ROW_COUNT = 3;

/** A dish from its name to its price, in the style of its name. */
export type DishRow = Cell;

function canBeHeading({ text, words, descriptionWords }: Cell): boolean {
  return (
    countWords(text) <= MAX_HEADING_WORDS &&
    /\p{L}{3}/u.test(text) &&
    !/^\(|,.*,/.test(text) &&
    getMeanConfidence(words) >= MIN_HEADING_CONFIDENCE &&
    !isNotice(text) &&
    !isInterfaceText(text) &&
    !CONTINUATION_PATTERN.test(text) &&
    (descriptionWords.length === 0 ||
      isSectionName(text) ||
      !descriptionWords.some(word => word.text.endsWith(','))) &&
    (!isSizeName(text) || isSectionName(text))
  );
}

/** Returns the first dishes below `cell` and near its column. */
function listRowsBelow(cell: Cell, rows: DishRow[]): DishRow[] {
  return rows
    .filter(
      row =>
        row.baseline > cell.baseline && overlapsInX(row, cell, 4 * cell.height),
    )
    .sort((a, b) => a.baseline - b.baseline)
    .slice(0, COMPARED_ROW_COUNT);
}

/** Whether `cell` stands out from the dishes below it. */
function standsOut(cell: Cell, rows: DishRow[]): boolean {
  const nextRows = listRowsBelow(cell, rows);
  if (!nextRows[0] || getPitch(cell, nextRows[0]) > MAX_HEADING_PITCH)
    return false;
  const minProminence = isSectionName(cell.text)
    ? -0.8
    : MIN_HEADING_PROMINENCE;
  const share = getShare(
    nextRows,
    row =>
      getProminence(cell, row) >= minProminence ||
      cell.height > 1.25 * row.height ||
      (cell.isUpperCase && !row.isUpperCase && cell.height > 0.75 * row.height),
  );
  return share > 0.5;
}

/** Returns the headings among `cells`: short lines that stand out from the dishes below them. */
function findHeadings(cells: Cell[], rows: DishRow[]): Cell[] {
  const headings = cells.filter(
    cell => canBeHeading(cell) && standsOut(cell, rows),
  );
  // A lighter line under a heading is a note on the section.
  return headings.filter(
    cell =>
      isSectionName(cell.text) ||
      !(
        cell.above &&
        headings.includes(cell.above) &&
        isSectionName(cell.above.text) &&
        isMoreProminent(cell.above, cell)
      ),
  );
}

/** Whether `heading` is centred over several columns of dishes, with none beside it. */
function spansColumns(
  heading: Cell,
  rows: DishRow[],
  headings: Cell[],
): boolean {
  const isBeside = (other: Span) =>
    other !== heading && getPitch(heading, other) < 1.2;
  const nextRows = rows.filter(
    row =>
      row.baseline > heading.baseline &&
      getPitch(heading, row) < MAX_HEADING_PITCH,
  );
  const { left, right } = getEnclosingSpan(nextRows);
  return (
    Math.abs(getCenterX(heading) - (left + right) / 2) <
      0.08 * (right - left) &&
    !nextRows.some(
      row => row.left < heading.left && row.right > heading.right,
    ) &&
    ![...rows, ...headings].some(isBeside)
  );
}

/** Returns the nearest of `headings` that is above `row` and heads its column. */
function findSection(
  row: DishRow,
  rows: DishRow[],
  headings: Cell[],
): Cell | undefined {
  const headsColumn = (heading: Cell) =>
    overlapsInX(heading, row) ||
    rows.some(
      other =>
        other.baseline > heading.baseline &&
        other.baseline <= row.baseline &&
        overlapsInX(heading, other) &&
        isAligned(other, row),
    );
  return headings
    .filter(heading => heading.baseline < row.baseline)
    .sort((a, b) => b.baseline - a.baseline)
    .find(
      heading => headsColumn(heading) || spansColumns(heading, rows, headings),
    );
}

/** Groups `rows` in reading order by the heading among `freeCells` that each is under. */
export function groupIntoSections<Row extends DishRow>(
  rows: Row[],
  freeCells: Cell[],
): Map<string | null, Row[]> {
  const headings = findHeadings(freeCells, rows);
  const sections = new Map<string | null, Row[]>();
  for (const row of groupIntoColumns(rows).flat()) {
    const section = findSection(row, rows, headings)?.text ?? null;
    sections.set(section, [...(sections.get(section) ?? []), row]);
  }
  return sections;
}
