import {
  chainGlyphs,
  MAX_DOT_HEIGHT,
  MAX_GAP_IN_HEIGHTS,
} from './chain-glyphs.js';
import { getHeight, getWidth, type Glyph } from './find-glyphs.js';
import { getMedian, getPercentile, getShare } from './statistics.js';
import type { Box } from './types.js';

/** A run of glyphs on one baseline. */
export interface TextRegion extends Box {
  glyphs: Glyph[];
  isDark: boolean;
  slope: number;
  /** The y coordinate of the baseline at `left`. */
  baseline: number;
  capHeight: number;
  contrast: number;
}

/** Bounds the recognition time of an image that is all texture. */
const MAX_REGION_COUNT = 700;
const MIN_GLYPHS_FOR_SLOPE = 6;
const MIN_LEADER_DOTS = 5;
/** The longest lines, which tell the size and contrast of the page's text. */
const TYPICAL_REGION_COUNT = 30;

const getCenterX = (box: Box) => (box.left + box.right) / 2;

export function getBaselineAt(region: TextRegion, x: number): number {
  return region.baseline + region.slope * (x - region.left);
}

/** The median slope between distant glyphs (Theil-Sen), which descenders do not disturb. */
function estimateSlope(glyphs: Glyph[]): number {
  const slopes = [0.4, 0.55, 0.7].flatMap(fraction =>
    glyphs.slice(Math.ceil(fraction * glyphs.length)).map((glyph, index) => {
      const earlier = glyphs[index] ?? glyph;
      return (
        (glyph.bottom - earlier.bottom) /
        Math.max(1, getCenterX(glyph) - getCenterX(earlier))
      );
    }),
  );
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
    0.07,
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
    contrast: getMedian(glyphs.map(glyph => glyph.contrast)),
  };
}

/** Whether `part` belongs to the line of `region`, from which a tall or broken glyph split it. */
function isSameLine(region: TextRegion, part: TextRegion): boolean {
  const gap = Math.max(part.left - region.right, region.left - part.right);
  if (
    region.isDark !== part.isDark ||
    gap > MAX_GAP_IN_HEIGHTS * region.capHeight
  )
    return false;
  const x = part.left < region.left ? part.right : part.left;
  const baseline = getBaselineAt(region, x);
  const hasSameBaseline =
    Math.abs(getBaselineAt(part, x) - baseline) < 0.25 * region.capHeight &&
    part.capHeight < 1.6 * region.capHeight &&
    part.capHeight > 0.55 * region.capHeight;
  // A letter that touches the line above or below.
  const isTallLetter =
    part.glyphs.length === 1 &&
    region.glyphs.length >= 3 &&
    gap < 0.3 * region.capHeight &&
    getWidth(part) < 3 * region.capHeight &&
    getWidth(part) > 0.4 * region.capHeight &&
    getHeight(part) < 3 * region.capHeight &&
    part.top < baseline - 0.6 * region.capHeight &&
    part.bottom > baseline - 0.1 * region.capHeight;
  return (
    (hasSameBaseline || isTallLetter) && part.contrast > 0.5 * region.contrast
  );
}

/** Joins the parts of each line. `regions` are sorted, the longest first. */
function joinRegions(regions: TextRegion[], pageSlope: number): TextRegion[] {
  const remaining = new Set(regions);
  const lines: TextRegion[] = [];
  for (let line of remaining) {
    remaining.delete(line);
    for (let isGrowing = true; isGrowing;) {
      isGrowing = false;
      for (const part of remaining) {
        if (!isSameLine(line, part)) continue;
        const glyphs = [...line.glyphs, ...part.glyphs];
        line = createRegion(
          glyphs.sort((a, b) => a.left - b.left),
          pageSlope,
        );
        isGrowing = remaining.delete(part);
      }
    }
    lines.push(line);
  }
  return lines;
}

/** Whether the glyphs of `region` stand on its baseline, unlike the shapes in a picture. */
function isAligned(region: TextRegion): boolean {
  const alignedShare = getShare(
    region.glyphs,
    glyph =>
      Math.abs(glyph.bottom - getBaselineAt(region, getCenterX(glyph))) <
      0.2 * region.capHeight,
  );
  return alignedShare >= 0.45;
}

/** Whether `region` repeats one small, solid shape. */
function isDotLeader({ glyphs }: TextRegion): boolean {
  const width = getMedian(glyphs.map(getWidth));
  const height = getMedian(glyphs.map(getHeight));
  const isDot = (glyph: Glyph) =>
    glyph.fillRatio > 0.6 &&
    Math.abs(getWidth(glyph) - width) <= 0.25 * width &&
    Math.abs(getHeight(glyph) - height) <= 0.25 * height;
  return (
    glyphs.length >= MIN_LEADER_DOTS &&
    width > 0.6 * height &&
    height <= MAX_DOT_HEIGHT &&
    getShare(glyphs, isDot) >= 0.75
  );
}

/** Removes paper grain, dot leaders and parts of pictures, which take as long to read as text. */
function removeNoise(regions: TextRegion[]): TextRegion[] {
  const alignedRegions = regions.filter(
    region => isAligned(region) && !isDotLeader(region),
  );
  const typical = alignedRegions.slice(0, TYPICAL_REGION_COUNT);
  const typicalHeight = getPercentile(
    typical.map(line => line.capHeight),
    0.6,
  );
  const typicalContrast = getPercentile(
    typical.map(line => line.contrast),
    0.6,
  );
  return alignedRegions.filter(region => {
    const isShort = region.glyphs.length <= 2;
    return (
      region.contrast >= (isShort ? 0.4 : 0.28) * typicalContrast &&
      region.capHeight >= (isShort ? 0.5 : 0.4) * typicalHeight &&
      getWidth(region) >= 0.2 * region.capHeight
    );
  });
}

/** Whether `inner` is a by-product of `outer`: the gaps between its letters, or their accents. */
function isPartOf(inner: TextRegion, outer: TextRegion): boolean {
  if (inner.left < outer.left || inner.right > outer.right) return false;
  const centerY = (inner.top + inner.bottom) / 2;
  const baseline = getBaselineAt(outer, getCenterX(inner));
  return (
    centerY < baseline &&
    centerY > baseline - outer.capHeight &&
    outer.glyphs.length > inner.glyphs.length &&
    outer.capHeight > 0.9 * inner.capHeight &&
    (inner.glyphs.length <= 2 || outer.capHeight < 2 * inner.capHeight)
  );
}

/**
 * Finds the lines of text that `glyphs` form, the longest first. Tesseract's own layout analysis
 * assumes a book page, and loses isolated prices, text beside dot leaders, and light text on a
 * mixed background.
 */
export function findTextRegions(glyphs: Glyph[]): TextRegion[] {
  const chains = [
    ...chainGlyphs(glyphs.filter(glyph => glyph.isDark)),
    ...chainGlyphs(glyphs.filter(glyph => !glyph.isDark)),
  ]
    .sort((a, b) => b.length - a.length)
    .slice(0, 4 * MAX_REGION_COUNT);
  const pageSlope = getMedian(
    chains
      .filter(chain => chain.length >= MIN_GLYPHS_FOR_SLOPE)
      .map(estimateSlope),
  );
  const regions = joinRegions(
    removeNoise(chains.map(chain => createRegion(chain, pageSlope))),
    pageSlope,
  );
  return regions
    .filter(inner => !regions.some(outer => isPartOf(inner, outer)))
    .slice(0, MAX_REGION_COUNT);
}
