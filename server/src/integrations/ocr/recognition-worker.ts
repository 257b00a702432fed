import type { Worker } from 'tesseract.js';
import { getLanguage } from './languages.js';
import { orientPage } from './orient-page.js';
import { readPage } from './read-page.js';
import { createEngine } from './read-region.js';
import { halveImage } from './resample.js';
import { straightenPage } from './straighten-page.js';
import type { RecognitionTask, RecognizedPage } from './types.js';

let loaded: { language: string; engine: Worker } | undefined;

/** Keeps one model in memory, and replaces it when `language` changes. */
async function loadEngine(language: string): Promise<Worker> {
  if (loaded?.language !== language) {
    await loaded?.engine.terminate();
    loaded = { language, engine: await createEngine(language) };
  }
  return loaded.engine;
}

/** The task of a worker thread: turns `image` upright, straightens it and reads its lines. */
export default async function recognizeText({
  image,
  countryCode,
}: RecognitionTask): Promise<RecognizedPage> {
  const engine = await loadEngine(getLanguage(countryCode));
  const survey = await orientPage(engine, halveImage(image));
  const { page, mesh } = straightenPage(image, survey);
  return { lines: await readPage(engine, page), mesh };
}
