import type { PDFPageProxy } from 'pdfjs-dist';
import type { TextLine, WordBox } from '../ocr/types.js';
import { measureFontWeights } from './font-weights.js';
import { listPageNumbers, withPdf } from './open-pdf.js';
import { getViewport, renderPage } from './render-page.js';
import { listTextRuns, type TextRun } from './text-layer.js';

const LONG_SIDE_PIXELS = 2000;
/** Several times the densest menu. Bounds the time that one page takes. */
const MAX_RUN_COUNT = 5000;
// Fractions of the font size.
const CAP_HEIGHT = 0.7;
const MAX_BASELINE_SHIFT = 0.45;
const MAX_LETTER_GAP = 0.1;
const MIN_SPACE_WIDTH = 0.02;
const MAX_WORD_GAP = 1;

/** Whether `run` is printed over `previous` to imitate a shadow or bold type. */
function isOverprint(previous: TextRun, run: TextRun): boolean {
  return (
    previous.text === run.text &&
    run.left - previous.left < 0.4 * (run.right - run.left)
  );
}

function continuesLine(previous: TextRun, run: TextRun): boolean {
  const fontSize = Math.max(previous.fontSize, run.fontSize);
  return (
    Math.abs(run.baseline - previous.baseline) <
      MAX_BASELINE_SHIFT * fontSize &&
    run.left - previous.right < MAX_WORD_GAP * fontSize
  );
}

function groupIntoLines(runs: TextRun[]): TextRun[][] {
  const lines: TextRun[][] = [];
  for (const run of runs.toSorted((a, b) => a.left - b.left)) {
    const line = lines.find(line => continuesLine(line.at(-1) ?? run, run));
    if (!line) lines.push([run]);
    else if (!isOverprint(line.at(-1) ?? run, run)) line.push(run);
  }
  return lines;
}

/** Joins the runs that kerning, a ligature or a change of font split. Raised text stays apart. */
function joinIntoWords(line: TextRun[]): TextRun[] {
  const words: TextRun[] = [];
  for (const run of line) {
    const word = words.at(-1);
    if (
      word &&
      run.left - word.right <
        (run.isAfterSpace ? MIN_SPACE_WIDTH : MAX_LETTER_GAP) * word.fontSize &&
      Math.abs(run.baseline - word.baseline) < 0.1 * word.fontSize
    ) {
      word.text += run.text;
      word.right = run.right;
    } else {
      words.push({ ...run });
    }
  }
  return words;
}

function createWordBox(run: TextRun, fontWeight: number): WordBox {
  const text = run.text.normalize('NFC');
  return {
    text,
    confidence: 100,
    characterConfidences: Array.from(text, () => 100),
    glyphCount: text.length,
    otherReadings: [],
    left: run.left,
    right: run.right,
    baseline: run.baseline,
    height: CAP_HEIGHT * run.fontSize,
    strokeWidth: fontWeight * run.fontSize,
  };
}

async function extractPageText(page: PDFPageProxy): Promise<TextLine[]> {
  const viewport = getViewport(page, LONG_SIDE_PIXELS);
  const runs = (await listTextRuns(page, viewport)).slice(0, MAX_RUN_COUNT);
  if (runs.length === 0) return [];
  const weights = measureFontWeights(await renderPage(page, viewport), runs);
  return groupIntoLines(runs).map(line => ({
    words: joinIntoWords(line).map(word =>
      createWordBox(word, weights.get(word.fontName) ?? 0),
    ),
  }));
}

/**
 * Returns the text of each of the first `maxPageCount` pages of `file`, in the form that text
 * recognition returns. Blocks the calling thread.
 *
 * @throws InvalidPdfError
 */
export function extractPdfText(
  file: Uint8Array,
  maxPageCount: number,
): Promise<TextLine[][]> {
  return withPdf(file, { maxImagePixels: 0 }, async document => {
    const pages: TextLine[][] = [];
    for (const pageNumber of listPageNumbers(document, maxPageCount)) {
      pages.push(await extractPageText(await document.getPage(pageNumber)));
    }
    return pages;
  });
}
