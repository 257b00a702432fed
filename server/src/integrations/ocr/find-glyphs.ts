import { classifyPixels, DARK, FLAT, RULE } from './classify-pixels.js';
import { markRules } from './mark-rules.js';
import type { Box, GreyImage } from './types.js';

/** A connected shape that may be a character, or several that touch. */
export interface Glyph extends Box {
  isDark: boolean;
  strokeWidth: number;
  /** The share of the box that the shape covers. */
  fillRatio: number;
  /** The difference in grey level between the shape and its surroundings. */
  contrast: number;
}

interface Component extends Glyph {
  /** The share of the outline that borders on FLAT pixels. */
  flatBorderRatio: number;
}

const MAX_GLYPH_HEIGHT = 200;
const MAX_ASPECT_RATIO = 12;
const MAX_FLAT_BORDER_RATIO = 0.1;
const MIN_HOLE_FILL_RATIO = 0.55;
/** A taller shape that is also wide is a label with text on it, not a word with holes. */
const MAX_WORD_HEIGHT = 36;
/** Bounds the time that an image of pure texture takes. */
const MAX_GLYPH_COUNT = 20_000;

export const getWidth = (box: Box) => box.right - box.left;
export const getHeight = (box: Box) => box.bottom - box.top;

/** Flood-fills the component at `startIndex`, marking its pixels in `isVisited`. */
function measureComponent(
  { pixels, width }: GreyImage,
  classes: Uint8Array,
  isVisited: Uint8Array,
  startIndex: number,
): Component {
  const pixelClass = classes[startIndex];
  const box = { left: width, top: pixels.length, right: 0, bottom: 0 };
  const stack = [startIndex];
  let area = 0;
  let borderLength = 0;
  let flatBorderLength = 0;
  let levelSum = 0;
  let outerLevelSum = 0;

  function visitNeighbour(index: number, step: number) {
    const neighbourClass = classes[index + step] ?? FLAT;
    if (neighbourClass !== pixelClass) {
      borderLength++;
      // The nearest pixels are part of the blurred edge.
      outerLevelSum += pixels[index + 3 * step] ?? 0;
      if (neighbourClass === FLAT) flatBorderLength++;
    } else if (!isVisited[index + step]) {
      isVisited[index + step] = 1;
      stack.push(index + step);
    }
  }

  isVisited[startIndex] = 1;
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const x = index % width;
    const y = (index - x) / width;
    area++;
    levelSum += pixels[index] ?? 0;
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x + 1);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y + 1);
    if (x > 0) visitNeighbour(index, -1);
    if (x < width - 1) visitNeighbour(index, 1);
    visitNeighbour(index, -width);
    visitNeighbour(index, width);
  }
  return {
    left: box.left,
    top: box.top,
    right: box.right,
    bottom: box.bottom,
    isDark: pixelClass === DARK,
    strokeWidth: (2 * area) / borderLength,
    fillRatio: area / (getWidth(box) * getHeight(box)),
    contrast: Math.abs(levelSum / area - outerLevelSum / borderLength),
    flatBorderRatio: flatBorderLength / borderLength,
  };
}

function isGlyph(component: Component, minHeight: number): boolean {
  const height = getHeight(component);
  return (
    height >= minHeight &&
    height <= MAX_GLYPH_HEIGHT &&
    getWidth(component) <= MAX_ASPECT_RATIO * height &&
    // Ink is surrounded by its opposite class; background fades out into FLAT pixels.
    component.flatBorderRatio <= MAX_FLAT_BORDER_RATIO
  );
}

/** Whether `glyph` is the hole of a letter among `earlierGlyphs`, which are sorted by their top. */
function isHole(glyph: Glyph, earlierGlyphs: Glyph[]): boolean {
  if (glyph.fillRatio < MIN_HOLE_FILL_RATIO) return false;
  for (let index = earlierGlyphs.length - 1; index >= 0; index--) {
    const outer = earlierGlyphs[index];
    if (!outer || glyph.top - outer.top > MAX_WORD_HEIGHT) break;
    if (
      outer.isDark !== glyph.isDark &&
      outer.left <= glyph.left &&
      outer.right >= glyph.right &&
      outer.bottom >= glyph.bottom &&
      getHeight(outer) <= Math.max(MAX_WORD_HEIGHT, 5 * getHeight(glyph)) &&
      (getHeight(outer) <= MAX_WORD_HEIGHT ||
        getWidth(outer) <= 1.2 * getHeight(outer))
    ) {
      return true;
    }
  }
  return false;
}

/** Finds the connected components of `image` that have the size and shape of characters. */
export function findGlyphs(image: GreyImage, minHeight: number): Glyph[] {
  const classes = classifyPixels(image);
  markRules(classes, image.width);
  const isVisited = new Uint8Array(classes.length);
  const glyphs: Glyph[] = [];
  for (let index = 0; index < classes.length; index++) {
    if (classes[index] === FLAT || classes[index] === RULE || isVisited[index])
      continue;
    const component = measureComponent(image, classes, isVisited, index);
    if (isGlyph(component, minHeight) && !isHole(component, glyphs))
      glyphs.push(component);
  }
  return glyphs
    .sort((a, b) => b.contrast - a.contrast)
    .slice(0, MAX_GLYPH_COUNT);
}
