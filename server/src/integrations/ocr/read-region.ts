import { createWorker, OEM, PSM, type Word, type Worker } from 'tesseract.js';
import { cropRegion, type RegionCrop } from './crop-region.js';
import type { TextRegion } from './find-text-regions.js';
import { getLanguageDirectory } from './languages.js';
import { getMedian } from './statistics.js';
import type { GreyImage, WordBox } from './types.js';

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

function createWordBox(
  word: Word,
  nextWord: Word | undefined,
  region: TextRegion,
  crop: RegionCrop,
): WordBox {
  const left = crop.toSourceX(word.bbox.x0);
  // Tesseract sometimes stretches a word's box over the rest of its line.
  const overlapsNext =
    nextWord &&
    word.bbox.x1 > nextWord.bbox.x0 &&
    nextWord.bbox.x0 > word.bbox.x0;
  const right = crop.toSourceX(
    overlapsNext ? nextWord.bbox.x0 - 1 : word.bbox.x1,
  );
  const baseline =
    region.baseline + region.slope * ((left + right) / 2 - region.left);
  const wordGlyphs = region.glyphs.filter(glyph => {
    const centerX = (glyph.left + glyph.right) / 2;
    return centerX >= left && centerX <= right;
  });
  const glyphs = wordGlyphs.length > 0 ? wordGlyphs : region.glyphs;
  return {
    text: word.text,
    confidence: word.confidence,
    characterConfidences: word.symbols.map(symbol => symbol.confidence),
    left,
    right,
    baseline,
    height: Math.min(
      region.capHeight,
      baseline - Math.min(...glyphs.map(glyph => glyph.top)),
    ),
    strokeWidth: getMedian(glyphs.map(glyph => glyph.strokeWidth)),
    glyphCount: wordGlyphs.length,
  };
}

export async function readRegion(
  engine: Worker,
  image: GreyImage,
  region: TextRegion,
): Promise<WordBox[]> {
  const crop = cropRegion(image, region);
  const { data } = await engine.recognize(
    crop.file,
    {},
    { text: false, blocks: true },
  );
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(line => line.words)
    .map((word, index, words) =>
      createWordBox(word, words[index + 1], region, crop),
    );
}
