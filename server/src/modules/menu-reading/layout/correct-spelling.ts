import { isOneEditApart } from '../../../domain/edit-distance.js';
import type { WordBox } from '../../../integrations/ocr/index.js';

const MIN_CLEAR_CONFIDENCE = 90;
/** A word with less is corrected. One with more may be a word of its own: "Beet" beside "Beef". */
const MAX_UNCLEAR_CONFIDENCE = 80;
const WORD_PATTERN = /^[\p{L}\d]{4,}/u;

/** Corrects an unclear word to a clear one of the same page that it nearly matches, as a menu repeats its words. */
export function correctSpelling(lines: WordBox[][]): WordBox[][] {
  const clearWords = new Set(
    lines
      .flat()
      .filter(word => word.confidence >= MIN_CLEAR_CONFIDENCE)
      .flatMap(word => /^\p{L}{4,}/u.exec(word.text) ?? []),
  );
  return lines.map(line =>
    line.map(word => {
      const [stem] = WORD_PATTERN.exec(word.text) ?? [];
      if (
        !stem ||
        word.confidence > MAX_UNCLEAR_CONFIDENCE ||
        clearWords.has(stem)
      )
        return word;
      const correction = [...clearWords].find(
        other => other.length === stem.length && isOneEditApart(other, stem),
      );
      return correction
        ? { ...word, text: word.text.replace(stem, correction) }
        : word;
    }),
  );
}
