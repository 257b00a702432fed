import type { Worker } from 'tesseract.js';
import { findGlyphs, type Glyph } from './find-glyphs.js';
import { findTextRegions, type TextRegion } from './find-text-regions.js';
import { readRegion } from './read-region.js';
import { rotateClockwise } from './resample.js';
import type { GreyImage, Point } from './types.js';

interface View {
  image: GreyImage;
  glyphs: Glyph[];
  /** Converts a point of `image` to one of the image before it was turned. */
  toOriginal: (point: Point) => Point;
}

export interface OrientedPage extends View {
  regions: TextRegion[];
  /** The number of characters of a sample of lines that were read with confidence. */
  legibleCount: number;
}

const SAMPLE_REGION_COUNT = 4;
const MIN_LEGIBLE_CONFIDENCE = 70;
/** So many legible characters determine the orientation without trying the others. */
const SUFFICIENT_LEGIBLE_COUNT = 20;
const MIN_GLYPH_HEIGHT = 5;

function turnClockwise({ image, glyphs, toOriginal }: View): View {
  return {
    image: rotateClockwise(image),
    glyphs: glyphs.map(glyph => ({
      ...glyph,
      left: image.height - glyph.bottom,
      right: image.height - glyph.top,
      top: glyph.left,
      bottom: glyph.right,
    })),
    toOriginal: ({ x, y }) => toOriginal({ x: y, y: image.height - 1 - x }),
  };
}

async function sampleView(engine: Worker, view: View): Promise<OrientedPage> {
  const regions = findTextRegions(view.glyphs);
  let legibleCount = 0;
  for (const region of regions.slice(0, SAMPLE_REGION_COUNT)) {
    if (legibleCount >= SUFFICIENT_LEGIBLE_COUNT) break;
    for (const word of await readRegion(engine, view.image, region)) {
      if (word.confidence >= MIN_LEGIBLE_CONFIDENCE && word.text.length >= 4)
        legibleCount += word.text.length;
    }
  }
  return { ...view, regions, legibleCount };
}

/**
 * Turns `image` by quarters until its text is legible. A phone held flat above a table cannot
 * sense which way is up, so the photo's own orientation tag is often wrong.
 */
export async function orientPage(
  engine: Worker,
  image: GreyImage,
): Promise<OrientedPage> {
  let current = await sampleView(engine, {
    image,
    glyphs: findGlyphs(image, MIN_GLYPH_HEIGHT),
    toOriginal: point => point,
  });
  let best = current;
  for (
    let turnCount = 1;
    turnCount < 4 && best.legibleCount < SUFFICIENT_LEGIBLE_COUNT;
    turnCount++
  ) {
    current = await sampleView(engine, turnClockwise(current));
    // Text upside down yields an occasional word by chance.
    if (current.legibleCount > 2 * best.legibleCount + 4) best = current;
  }
  return best;
}
