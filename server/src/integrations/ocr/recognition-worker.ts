import type { Worker } from 'tesseract.js';
import type { TextRegion } from './find-text-regions.js';
import { getLanguage } from './languages.js';
import { orientPage } from './orient-page.js';
import { createEngine, readRegion } from './read-region.js';
import type { RecognitionTask, TextLine, WordBox } from './types.js';

interface Reading {
  region: TextRegion;
  words: WordBox[];
}

let loaded: { language: string; engine: Worker } | undefined;

/** Keeps one model in memory, and replaces it when `language` changes. */
async function loadEngine(language: string): Promise<Worker> {
  if (loaded?.language !== language) {
    await loaded?.engine.terminate();
    loaded = { language, engine: await createEngine(language) };
  }
  return loaded.engine;
}

function scoreReading({ words }: Reading): number {
  return words.reduce(
    (sum, word) => sum + word.confidence * word.text.length,
    0,
  );
}

/** Whether `reading` covers the same text as a better one, as the frame around a price does. */
function isSuperseded(reading: Reading, readings: Reading[]): boolean {
  const { region } = reading;
  const centerX = (region.left + region.right) / 2;
  const centerY = (region.top + region.bottom) / 2;
  return readings.some(other => {
    const baseline =
      other.region.baseline +
      other.region.slope * (centerX - other.region.left);
    return (
      centerX > other.region.left &&
      centerX < other.region.right &&
      centerY > baseline - other.region.capHeight &&
      centerY < baseline + 0.2 * other.region.capHeight &&
      scoreReading(other) > scoreReading(reading)
    );
  });
}

/** The task of a worker thread: finds the lines of text in `image` and reads each one. */
export default async function recognizeText({
  image,
  countryCode,
}: RecognitionTask): Promise<TextLine[]> {
  const engine = await loadEngine(getLanguage(countryCode));
  const page = await orientPage(engine, image);
  const readings: Reading[] = [];
  for (const region of page.regions) {
    readings.push({
      region,
      words: await readRegion(engine, page.image, region),
    });
  }
  return readings
    .filter(
      reading => reading.words.length > 0 && !isSuperseded(reading, readings),
    )
    .map(({ region, words }) => ({ words, slope: region.slope }));
}
