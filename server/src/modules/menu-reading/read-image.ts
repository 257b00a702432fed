import { processImage } from '../../integrations/media/index.js';
import {
  mapPoint,
  prepareImage,
  type Box,
  type GreyImage,
  type Mesh,
  type TextRecognizer,
} from '../../integrations/ocr/index.js';
import { readLayout } from './layout/index.js';
import type { ItemBox, MenuItem, MenuLocale } from './menu-item.js';

export interface ImageSource {
  /** A JPEG or HEIC file. */
  file: Buffer;
  locale: MenuLocale;
  signal?: AbortSignal;
}

/** Converts `bounds` on the straightened page to their position in the image. */
function locateInImage(
  { left, right, top, bottom }: Box,
  mesh: Mesh,
  image: GreyImage,
): ItemBox {
  const longSide = Math.max(image.width, image.height);
  const start = mapPoint(mesh, { x: left, y: (top + bottom) / 2 });
  const end = mapPoint(mesh, { x: right, y: (top + bottom) / 2 });
  const width = Math.hypot(end.x - start.x, end.y - start.y) / longSide;
  return {
    centerX: (start.x + end.x - image.width) / 2 / longSide,
    centerY: (start.y + end.y - image.height) / 2 / longSide,
    width,
    height: (width * (bottom - top)) / (right - left),
    angle: (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI,
  };
}

/**
 * Reads the items of a photographed or scanned menu page.
 *
 * @throws RecognitionError if the recogniser's queue is full or its time limit passes.
 */
export async function readImage(
  recognizer: TextRecognizer,
  { file, locale, signal }: ImageSource,
): Promise<MenuItem[]> {
  const image = await processImage(file, prepareImage);
  const { lines, mesh } = await recognizer.recognize(
    { image, countryCode: locale.countryCode },
    signal,
  );
  return readLayout(lines, locale).map(({ item, bounds }) => ({
    ...item,
    box: locateInImage(bounds, mesh, image),
  }));
}
