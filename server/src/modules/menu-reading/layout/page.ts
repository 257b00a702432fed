import type { TextLine } from '../../../integrations/ocr/index.js';
import { levelLines } from './geometry.js';
import { normalizeWords } from './normalize-words.js';
import { splitIntoPhrases, type Phrase } from './phrases.js';
import { findPriceTokens, type PriceToken } from './price-tokens.js';
import { isNotice } from './vocabulary.js';

export interface Page {
  phrases: Phrase[];
  prices: PriceToken[];
  /** `phrases` and `prices` together. */
  items: (Phrase | PriceToken)[];
}

export function isPhrase(
  item: Phrase | PriceToken | undefined,
): item is Phrase {
  return item !== undefined && 'text' in item;
}

/** Levels the recognised lines, and sorts their words into phrases and prices. */
export function parsePage(textLines: TextLine[]): Page {
  const lines = levelLines(textLines)
    .filter(words => !isNotice(words.map(word => word.text).join(' ')))
    .map(normalizeWords);
  const prices = findPriceTokens(lines);
  const phrases = lines.flatMap(line => splitIntoPhrases(line, prices));
  return { phrases, prices, items: [...phrases, ...prices] };
}
