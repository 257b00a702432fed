import { getHeight, type Glyph } from './find-glyphs.js';
import { getMedian } from './statistics.js';

/** A chain's glyphs, and the band that its last few occupy. */
interface Chain {
  glyphs: Glyph[];
  last: Glyph;
  top: number;
  bottom: number;
  right: number;
  maxHeight: number;
  contrast: number;
}

export const MAX_GAP_IN_HEIGHTS = 1.4;
const TAIL_LENGTH = 5;
const MAX_HEIGHT_RATIO = 2.1;
const MAX_CONTRAST_RATIO = 3;
const MIN_OVERLAP = 0.6;
export const MAX_DOT_HEIGHT = 15;
const MIN_DOT_STROKE_IN_HEIGHTS = 0.32;

/** Leader dots and bullets are small and solid. So is a blurred `e` within a word. */
function isDot(glyph: Glyph): boolean {
  const height = getHeight(glyph);
  return (
    height <= MAX_DOT_HEIGHT &&
    glyph.strokeWidth > MIN_DOT_STROKE_IN_HEIGHTS * height
  );
}

function extendChain(glyphs: Glyph[], last: Glyph): Chain {
  glyphs.push(last);
  const tail = glyphs.slice(-TAIL_LENGTH);
  return {
    glyphs,
    last,
    top: getMedian(tail.map(({ top }) => top)),
    bottom: getMedian(tail.map(({ bottom }) => bottom)),
    right: Math.max(...tail.map(({ right }) => right)),
    maxHeight: Math.max(...tail.map(getHeight)),
    contrast: getMedian(tail.map(({ contrast }) => contrast)),
  };
}

function getOverlap(band: { top: number; bottom: number }, glyph: Glyph) {
  return Math.min(band.bottom, glyph.bottom) - Math.max(band.top, glyph.top);
}

function getRatio(a: number, b: number): number {
  return Math.max(a / b, b / a);
}

/** Scores how well `glyph` continues `chain`; 0 if it does not. */
function scoreContinuation(chain: Chain, glyph: Glyph): number {
  const bandOverlap = getOverlap(chain, glyph);
  if (bandOverlap <= 0) return 0;
  const height = getHeight(glyph);
  const bandHeight = chain.bottom - chain.top;
  const isLevel =
    bandOverlap >= MIN_OVERLAP * Math.min(bandHeight, height) ||
    // The band lags behind a sloping line, whereas its last glyph does not.
    getOverlap(chain.last, glyph) >=
      MIN_OVERLAP * Math.max(getHeight(chain.last), height);
  const isContinuation =
    isLevel &&
    glyph.left - chain.right <=
      MAX_GAP_IN_HEIGHTS * Math.max(chain.maxHeight, height) &&
    getRatio(height, bandHeight) <= MAX_HEIGHT_RATIO &&
    getRatio(glyph.contrast, chain.contrast) <= MAX_CONTRAST_RATIO;
  return isContinuation
    ? bandOverlap / Math.max(bandHeight, height) +
        0.1 * Math.min(chain.glyphs.length, TAIL_LENGTH)
    : 0;
}

/** Chains glyphs of one polarity from left to right into lines. */
export function chainGlyphs(glyphs: Glyph[]): Glyph[][] {
  const lines: Glyph[][] = [];
  const openChains = new Set<Chain>();
  for (const glyph of glyphs.toSorted((a, b) => a.left - b.left)) {
    let bestChain: Chain | undefined;
    let bestScore = 0;
    for (const chain of openChains) {
      if (glyph.left - chain.right > 3 * chain.maxHeight)
        openChains.delete(chain);
      const score = scoreContinuation(chain, glyph);
      if (score > bestScore) [bestChain, bestScore] = [chain, score];
    }
    if (bestChain) {
      Object.assign(bestChain, extendChain(bestChain.glyphs, glyph));
    } else if (!isDot(glyph)) {
      const chain = extendChain([], glyph);
      lines.push(chain.glyphs);
      openChains.add(chain);
    }
  }
  return lines;
}
