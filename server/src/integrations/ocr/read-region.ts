import { createWorker, OEM, PSM, type Word, type Worker } from 'tesseract.js';
import { cropRegion, joinCrops, type CropStyle } from './crop-region.js';
import { getBaselineAt, type TextRegion } from './find-text-regions.js';
import { getLanguageDirectory } from './languages.js';
import { getMedian } from './statistics.js';
import type { GreyImage, WordBox } from './types.js';

export const DEFAULT_STYLE: CropStyle = {
  ascent: 1.25,
  descent: 0.35,
  sideMargin: 0.15,
  widthScale: 1,
  gamma: 1,
};
const MAX_OVERHANG_PIXELS = 20;
export const MIN_LONG_LINE_GLYPHS = 30;

/** Reading time grows with width, and long lines are mostly descriptions, so they are condensed. */
function getDefaultStyle(region: TextRegion): CropStyle {
  return region.glyphs.length >= MIN_LONG_LINE_GLYPHS
    ? { ...DEFAULT_STYLE, widthScale: 0.8 }
    : DEFAULT_STYLE;
}

/** Starts Tesseract, set up to read one cropped line at a time. */
export async function createEngine(language: string): Promise<Worker> {
  const engine = await createWorker(language, OEM.LSTM_ONLY, {
    langPath: getLanguageDirectory(language),
    cacheMethod: 'none',
  });
  await engine.setParameters({
    tessedit_pageseg_mode: PSM.RAW_LINE,
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
  });
  return engine;
}

/** Letters that reach the height of a capital, or near it. */
const TALL_CHARACTER_PATTERN = /[^acegmnopqrsuvwxyz.,:;=+~-]/;
const CAP_HEIGHT_IN_X_HEIGHTS = 1.35;

function createWordBox(
  word: Word,
  left: number,
  right: number,
  region: TextRegion,
): WordBox {
  const baseline = getBaselineAt(region, (left + right) / 2);
  const wordGlyphs = region.glyphs.filter(glyph => {
    const centerX = (glyph.left + glyph.right) / 2;
    return centerX >= left && centerX <= right;
  });
  const glyphs = wordGlyphs.length > 0 ? wordGlyphs : region.glyphs;
  const inkHeight = baseline - Math.min(...glyphs.map(glyph => glyph.top));
  return {
    text: word.text,
    confidence: word.confidence,
    characterConfidences: word.symbols.map(symbol => symbol.confidence),
    left,
    right,
    baseline,
    height: Math.max(
      1,
      Math.min(
        1.1 * region.capHeight,
        TALL_CHARACTER_PATTERN.test(word.text)
          ? inkHeight
          : CAP_HEIGHT_IN_X_HEIGHTS * inkHeight,
      ),
    ),
    strokeWidth: getMedian(glyphs.map(glyph => glyph.strokeWidth)),
    glyphCount: wordGlyphs.length,
    otherReadings: [],
  };
}

/** Reads `regions` as one line, so that each is the others' context, and returns the words of each. */
export async function readRegions(
  engine: Worker,
  image: GreyImage,
  regions: TextRegion[],
  style: CropStyle,
): Promise<WordBox[][]> {
  const crops = regions.map(region => ({
    region,
    ...cropRegion(image, region, style),
  }));
  const { file, offsets } = joinCrops(crops);
  const { data } = await engine.recognize(
    file,
    {},
    { text: false, blocks: true },
  );
  const words = (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(line => line.words);
  const spans = words.map((word, index) => {
    const { x0, x1 } = word.bbox;
    const nextX0 = words[index + 1]?.bbox.x0 ?? Infinity;
    // Tesseract sometimes stretches a word's box over the rest of its line.
    return { word, x0, x1: nextX0 > x0 ? Math.min(x1, nextX0 - 1) : x1 };
  });
  return crops.map(({ region, width, toSourceX }, index) => {
    const offset = offsets[index] ?? 0;
    return spans
      .filter(
        ({ x0, x1 }) =>
          x0 > offset - MAX_OVERHANG_PIXELS &&
          x1 < offset + width + MAX_OVERHANG_PIXELS,
      )
      .map(({ word, x0, x1 }) =>
        createWordBox(
          word,
          toSourceX(x0 - offset),
          toSourceX(x1 - offset),
          region,
        ),
      );
  });
}

export async function readRegion(
  engine: Worker,
  image: GreyImage,
  region: TextRegion,
  style: CropStyle = getDefaultStyle(region),
): Promise<WordBox[]> {
  const [words = []] = await readRegions(engine, image, [region], style);
  return words;
}

/** Reads `region`, which is known to be a number, allowing only the characters of one. */
export async function readNumber(
  engine: Worker,
  image: GreyImage,
  region: TextRegion,
): Promise<WordBox[]> {
  await engine.setParameters({
    tessedit_char_whitelist: '0123456789.,$€£/-k ',
  });
  const words = await readRegion(engine, image, region);
  await engine.setParameters({ tessedit_char_whitelist: '' });
  return words;
}
