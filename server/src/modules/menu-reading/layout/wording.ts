import { CONTINUATION_PATTERN, countWords } from '../text/name-score.js';
import { isSectionName, isSizeName } from '../vocabulary.js';

/** How much `text` reads like the name of a dish: 0 for a plain name, and lower for a description or a notice. */
export function scoreWording(printedText: string): number {
  const text = printedText.replace(/(?<=\S)\s*\(.*\)/, '');
  const wordCount = countWords(text);
  const commaCount = text.match(/[,;] /g)?.length ?? 0;
  const penalties: [boolean, number][] = [
    [wordCount > 6, 0.15 * (wordCount - 6)],
    [/^\p{Ll}/u.test(text), 0.7],
    [text.startsWith('('), 0.5],
    [CONTINUATION_PATTERN.test(text), 0.4],
    [commaCount > 0, 0.3 * Math.min(commaCount, 3)],
    [/\p{Ll}{4}[.!?]( |$)/u.test(text) && wordCount > 3, 0.3],
    [!/\p{L}{4}/u.test(text), 0.5],
    [isSizeName(text), 1],
    [isSectionName(text), 0.7],
  ];
  return penalties.reduce(
    (score, [applies, penalty]) => (applies ? score - penalty : score),
    0,
  );
}
