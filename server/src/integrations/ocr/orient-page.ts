import type { Worker } from 'tesseract.js';
import { findTextRegions, type TextRegion } from './find-text-regions.js';
import { readRegion } from './read-region.js';
import { getMedian } from './statistics.js';
import type { GreyImage } from './types.js';

interface OrientedPage {
  image: GreyImage;
  regions: TextRegion[];
  /** The median confidence of a sample of words. */
  confidence: number;
}

const SAMPLE_REGION_COUNT = 3;
const MIN_UPRIGHT_CONFIDENCE = 75;

function rotateClockwise({ pixels, width, height }: GreyImage): GreyImage {
  return {
    pixels: pixels.map(
      (_, index) =>
        pixels[
          (height - 1 - (index % height)) * width + Math.floor(index / height)
        ] ?? 0,
    ),
    width: height,
    height: width,
  };
}

async function samplePage(
  engine: Worker,
  image: GreyImage,
): Promise<OrientedPage> {
  const regions = findTextRegions(image);
  const confidences: number[] = [];
  for (const region of regions.slice(0, SAMPLE_REGION_COUNT)) {
    const words = await readRegion(engine, image, region);
    confidences.push(
      ...words
        .filter(word => word.text.length >= 3)
        .map(word => word.confidence),
    );
  }
  return { image, regions, confidence: getMedian(confidences) };
}

/**
 * Turns `image` until its text is legible. A phone held flat above a table cannot sense which
 * way is up, so the photo's own orientation tag is often wrong.
 */
export async function orientPage(
  engine: Worker,
  image: GreyImage,
): Promise<OrientedPage> {
  let current = await samplePage(engine, image);
  const original = current;
  for (
    let turnCount = 0;
    turnCount < 3 && current.confidence < MIN_UPRIGHT_CONFIDENCE;
    turnCount++
  ) {
    current = await samplePage(engine, rotateClockwise(current.image));
  }
  return current.confidence >= MIN_UPRIGHT_CONFIDENCE ? current : original;
}
