import { findGlyphs, type Glyph } from './find-glyphs.js';
import { getMedian, getPercentile } from './statistics.js';
import type { Box, GreyImage } from './types.js';

/** A run of glyphs on one baseline. */
export interface TextRegion extends Box {
  glyphs: Glyph[];
  isDark: boolean;
  slope: number;
  /** The y coordinate of the baseline at `left`. */
  baseline: number;
  capHeight: number;
}

/** Bounds the recognition time of an image that is all texture. */
const MAX_REGION_COUNT = 600;
const MIN_CAP_HEIGHT = 10;
const MAX_GAP_IN_HEIGHTS = 1.4;
const MAX_HEIGHT_RATIO = 2.1;
const MAX_STROKE_WIDTH_IN_HEIGHTS = 0.32;
const MIN_GLYPHS_FOR_SLOPE = 8;

const getHeight = (box: Box) => box.bottom - box.top;
const getCenterX = (box: Box) => (box.left + box.right) / 2;
const getArea = (box: Box) => (box.right - box.left) * getHeight(box);

/** Leader dots, bullets and the holes in letters are solid. So is a blurred `e` within a word. */
function isSolid(glyph: Glyph): boolean {
  return glyph.strokeWidth > MAX_STROKE_WIDTH_IN_HEIGHTS * getHeight(glyph);
}

/** Scores how well `glyph` continues a chain that ends in `tail`; 0 if it does not. */
function scoreContinuation(tail: Glyph[], glyph: Glyph): number {
  const top = getMedian(tail.map(({ top }) => top));
  const bottom = getMedian(tail.map(({ bottom }) => bottom));
  const tailHeight = Math.max(...tail.map(getHeight));
  const height = getHeight(glyph);
  const gap = glyph.left - Math.max(...tail.map(({ right }) => right));
  const overlap = Math.min(bottom, glyph.bottom) - Math.max(top, glyph.top);
  const isContinuation =
    gap <= MAX_GAP_IN_HEIGHTS * Math.max(tailHeight, height) &&
    height <= MAX_HEIGHT_RATIO * (bottom - top) &&
    height * MAX_HEIGHT_RATIO >= bottom - top &&
    overlap >= 0.6 * Math.min(bottom - top, height);
  return isContinuation
    ? overlap / Math.max(bottom - top, height) + tail.length
    : 0;
}

/** Chains glyphs of one polarity from left to right. */
function chainGlyphs(glyphs: Glyph[]): Glyph[][] {
  const chains: Glyph[][] = [];
  let openChains: Glyph[][] = [];
  for (const glyph of [...glyphs].sort((a, b) => a.left - b.left)) {
    let bestChain: Glyph[] | undefined;
    let bestScore = 0;
    openChains = openChains.filter(chain => {
      const last = chain.at(-1) ?? glyph;
      if (last.top < glyph.bottom && glyph.top < last.bottom) {
        const score = scoreContinuation(chain.slice(-5), glyph);
        if (score > bestScore) [bestChain, bestScore] = [chain, score];
      }
      return glyph.left - last.right < 4 * getHeight(last);
    });
    if (bestChain) {
      bestChain.push(glyph);
    } else if (!isSolid(glyph)) {
      const chain = [glyph];
      chains.push(chain);
      openChains.push(chain);
    }
  }
  return chains;
}

/** The median slope between glyphs half a chain apart, which descenders do not disturb. */
function estimateSlope(glyphs: Glyph[]): number {
  const slopes = glyphs
    .slice(Math.ceil(glyphs.length / 2))
    .map((glyph, index) => {
      const earlier = glyphs[index] ?? glyph;
      return (
        (glyph.bottom - earlier.bottom) /
        Math.max(1, getCenterX(glyph) - getCenterX(earlier))
      );
    });
  return getMedian(slopes);
}

function createRegion(glyphs: Glyph[], pageSlope: number): TextRegion {
  const left = Math.min(...glyphs.map(glyph => glyph.left));
  const slope =
    glyphs.length >= MIN_GLYPHS_FOR_SLOPE ? estimateSlope(glyphs) : pageSlope;
  const getRise = (glyph: Glyph) => slope * (getCenterX(glyph) - left);
  const baseline = getPercentile(
    glyphs.map(glyph => glyph.bottom - getRise(glyph)),
    0.4,
  );
  const capLine = getPercentile(
    glyphs.map(glyph => glyph.top - getRise(glyph)),
    0.1,
  );
  return {
    left,
    right: Math.max(...glyphs.map(glyph => glyph.right)),
    top: Math.min(...glyphs.map(glyph => glyph.top)),
    bottom: Math.max(...glyphs.map(glyph => glyph.bottom)),
    glyphs,
    isDark: glyphs.some(glyph => glyph.isDark),
    slope,
    baseline,
    capHeight: baseline - capLine,
  };
}

/** Whether `inner` is a by-product of `outer`: the holes in its letters, or their accents. */
function isPartOf(inner: TextRegion, outer: TextRegion): boolean {
  const centerX = getCenterX(inner);
  if (centerX < outer.left || centerX > outer.right) return false;
  const centerY = (inner.top + inner.bottom) / 2;
  const baseline = outer.baseline + outer.slope * (centerX - outer.left);
  return (
    centerY < baseline &&
    centerY > baseline - outer.capHeight &&
    outer.glyphs.length >= inner.glyphs.length &&
    getArea(outer) > getArea(inner)
  );
}

/**
 * Finds the lines of text in `image`, the longest first. Tesseract's own layout analysis assumes a book page, and
 * loses isolated prices, text beside dot leaders, and light text on a mixed background.
 */
export function findTextRegions(image: GreyImage): TextRegion[] {
  const glyphs = findGlyphs(image);
  const chains = [
    ...chainGlyphs(glyphs.filter(glyph => glyph.isDark)),
    ...chainGlyphs(glyphs.filter(glyph => !glyph.isDark)),
  ];
  const pageSlope = getMedian(
    chains
      .filter(chain => chain.length >= MIN_GLYPHS_FOR_SLOPE)
      .map(estimateSlope),
  );
  const regions = chains
    .map(chain => createRegion(chain, pageSlope))
    .filter(region => region.capHeight >= MIN_CAP_HEIGHT)
    .sort((a, b) => b.glyphs.length - a.glyphs.length)
    .slice(0, 5 * MAX_REGION_COUNT);
  return regions
    .filter(inner => !regions.some(outer => isPartOf(inner, outer)))
    .slice(0, MAX_REGION_COUNT);
}
