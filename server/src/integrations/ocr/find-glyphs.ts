import { classifyPixels, DARK, FLAT } from './classify-pixels.js';
import type { Box, GreyImage } from './types.js';

/** A connected shape that may be a character, or several that touch. */
export interface Glyph extends Box {
  isDark: boolean;
  strokeWidth: number;
}

interface Component extends Glyph {
  /** The share of the outline that borders on FLAT pixels. */
  flatBorderRatio: number;
}

const MIN_GLYPH_HEIGHT = 8;
const MAX_GLYPH_HEIGHT = 200;
const MAX_ASPECT_RATIO = 12;
const MAX_FLAT_BORDER_RATIO = 0.1;

/** Flood-fills the component at `startIndex`, marking its pixels in `isVisited`. */
function measureComponent(
  classes: Uint8Array,
  isVisited: Uint8Array,
  width: number,
  startIndex: number,
): Component {
  const pixelClass = classes[startIndex];
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  const stack = [startIndex];
  let area = 0;
  let borderLength = 0;
  let flatBorderLength = 0;

  function visitNeighbour(index: number) {
    const neighbourClass = classes[index] ?? FLAT;
    if (neighbourClass !== pixelClass) {
      borderLength++;
      if (neighbourClass === FLAT) flatBorderLength++;
    } else if (!isVisited[index]) {
      isVisited[index] = 1;
      stack.push(index);
    }
  }

  isVisited[startIndex] = 1;
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const x = index % width;
    const y = (index - x) / width;
    area++;
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x + 1);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y + 1);
    if (x > 0) visitNeighbour(index - 1);
    if (x < width - 1) visitNeighbour(index + 1);
    visitNeighbour(index - width);
    visitNeighbour(index + width);
  }
  return {
    ...box,
    isDark: pixelClass === DARK,
    strokeWidth: (2 * area) / borderLength,
    flatBorderRatio: flatBorderLength / borderLength,
  };
}

function isGlyph(component: Component): boolean {
  const width = component.right - component.left;
  const height = component.bottom - component.top;
  return (
    height >= MIN_GLYPH_HEIGHT &&
    height <= MAX_GLYPH_HEIGHT &&
    width <= MAX_ASPECT_RATIO * height &&
    // Ink is surrounded by its opposite class; background fades out into FLAT pixels.
    component.flatBorderRatio <= MAX_FLAT_BORDER_RATIO
  );
}

/** Finds the connected components of `image` that have the size and shape of characters. */
export function findGlyphs(image: GreyImage): Glyph[] {
  const classes = classifyPixels(image);
  const isVisited = new Uint8Array(classes.length);
  const glyphs: Glyph[] = [];
  for (let index = 0; index < classes.length; index++) {
    if (classes[index] === FLAT || isVisited[index]) continue;
    const component = measureComponent(classes, isVisited, image.width, index);
    if (isGlyph(component)) glyphs.push(component);
  }
  return glyphs;
}
