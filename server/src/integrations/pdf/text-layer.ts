import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';

/** Characters without a space between them, in one font. A word may consist of several. */
export interface TextRun {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
  fontName: string;
  /** Whether the text has a space before it. A narrow one cannot be told from kerning by position. */
  isAfterSpace: boolean;
}

type Matrix = [number, number, number, number, number, number];

const MAX_SLOPE = 0.05;
/** The Windows codes of ü, ä, ö, é, è, í, ó and ñ, read as Mac OS Roman. */
const MISDECODED_PATTERN = /\p{L}[¸‰ˆ]\p{L}|[a-z][ÈËÌÛÒ][a-z]/u;

/** A PDF gives the width of a whole string only, which these typical widths divide. */
function estimateWidth(text: string): number {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return (
    0.55 * text.length -
    0.28 * count(/[\s.,:;'|!()iljtfrI-]/g) +
    0.13 * count(/[\p{Lu}mw]/gu)
  );
}

/** pdf.js decodes some Windows fonts as Mac OS Roman, which turns "süß" into "s¸ﬂ". */
function repairEncoding(runs: TextRun[]): TextRun[] {
  const misreadFonts = new Set(
    runs
      .filter(run => MISDECODED_PATTERN.test(run.text))
      .map(run => run.fontName),
  );
  if (misreadFonts.size === 0) return runs;
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  const macRoman = new TextDecoder('macintosh').decode(bytes);
  const windows = new TextDecoder('windows-1252').decode(bytes);
  const repair = (character: string) =>
    windows[macRoman.indexOf(character)] ?? character;
  return runs.map(run =>
    misreadFonts.has(run.fontName)
      ? { ...run, text: Array.from(run.text, repair).join('') }
      : run,
  );
}

/** Returns the horizontal text of `page` in the pixels of `viewport`. */
export async function listTextRuns(
  page: PDFPageProxy,
  viewport: PageViewport,
): Promise<TextRun[]> {
  const { normalizeUnicode, Util } =
    await import('pdfjs-dist/legacy/build/pdf.mjs');
  const { items } = await page.getTextContent({ disableNormalization: true });
  let previousText = '';
  const runs = items.flatMap(item => {
    if (!('str' in item)) return [];
    const [scaleX, skewY, , scaleY, left, baseline] = Util.transform(
      viewport.transform,
      item.transform,
    ) as Matrix;
    if (Math.abs(skewY) >= MAX_SLOPE * scaleX) return [];
    const unit = (item.width * viewport.scale) / estimateWidth(item.str);
    let right = left;
    return item.str.split(/(\s+)/).flatMap(text => {
      const width = unit * estimateWidth(text);
      right += width;
      const isAfterSpace = /\s$/.test(previousText);
      previousText = text || previousText;
      if (text.trim() === '') return [];
      return {
        text,
        left: right - width,
        right,
        baseline,
        fontSize: Math.abs(scaleY),
        fontName: item.fontName,
        isAfterSpace,
      };
    });
  });
  return repairEncoding(runs).map(run => ({
    ...run,
    text: normalizeUnicode(run.text) as string,
  }));
}
