import type { GreyImage } from './types.js';

export function interpolate(from: number, to: number, fraction: number) {
  return from + (to - from) * fraction;
}

/** Interpolates bilinearly. A point outside the image takes the level of the nearest edge. */
export function samplePixel(
  { pixels, width, height }: GreyImage,
  x: number,
  y: number,
): number {
  const innerX = Math.max(Math.min(x, width - 1.001), 0);
  const innerY = Math.max(Math.min(y, height - 1.001), 0);
  const column = innerX | 0;
  const row = innerY | 0;
  const index = row * width + column;
  return interpolate(
    interpolate(pixels[index] ?? 0, pixels[index + 1] ?? 0, innerX - column),
    interpolate(
      pixels[index + width] ?? 0,
      pixels[index + width + 1] ?? 0,
      innerX - column,
    ),
    innerY - row,
  );
}

/** Averages each square of four pixels. */
export function halveImage(image: GreyImage): GreyImage {
  const width = Math.ceil(image.width / 2);
  const height = Math.ceil(image.height / 2);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels[y * width + x] = samplePixel(image, 2 * x + 0.5, 2 * y + 0.5);
    }
  }
  return { pixels, width, height };
}

export function rotateClockwise(image: GreyImage): GreyImage {
  const { width, height } = image;
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels[x * height + height - 1 - y] = image.pixels[y * width + x] ?? 0;
    }
  }
  return { pixels, width: height, height: width };
}
