import { Piscina } from 'piscina';

export interface TextRecognizer {
  close(): Promise<void>;
}

export function createTextRecognizer(): TextRecognizer {
  const pool = new Piscina({ minThreads: 0, maxThreads: 1 });
  return { close: () => pool.destroy() };
}
