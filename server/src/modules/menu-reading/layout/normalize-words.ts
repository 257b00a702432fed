import type { WordBox } from '../../../integrations/ocr/index.js';

export const CURRENCY_SIGN = String.raw`(?:[A-Z]{0,2}\p{Sc}|R[sSp5]|RM|INR|USD|EUR|CHF|kr|z[lł])\.?`;

const SIGN_PATTERN = new RegExp(`^${CURRENCY_SIGN}$`, 'u');
// Dot leaders, bars, a slash between two prices, and the start of a signed price after a name.
const WORD_BOUNDARY =
  /(\.{2,}|…+|_+|\||(?<=\d\d)\/(?=\p{Sc}?\d\d))|(?<=\p{L}{3})(?=\p{Sc}\d)/u;
const DIGIT_LOOKALIKES: Record<string, string> = {
  O: '0',
  o: '0',
  l: '1',
  I: '1',
};

function splitWord(word: WordBox): WordBox[] {
  const characterWidth = (word.right - word.left) / word.text.length;
  const parts = word.text.split(WORD_BOUNDARY).filter(Boolean);
  return parts.map((text, index) => {
    const start = parts.slice(0, index).join('').length;
    return {
      ...word,
      text,
      left: word.left + start * characterWidth,
      right: word.left + (start + text.length) * characterWidth,
      characterConfidences: word.characterConfidences.slice(
        start,
        start + text.length,
      ),
      glyphCount: parts.length === 1 ? word.glyphCount : text.length,
    };
  });
}

/** Corrects `1O.5O` to `10.50`, and `ll` to `11` after a bar. */
function restoreDigits(word: WordBox, previous: WordBox | undefined): WordBox {
  const isNumber =
    /^\p{Sc}?[\dOolI.,]+$/u.test(word.text) &&
    (/\d/.test(word.text) || previous?.text === '|') &&
    // "0,5l" is half a litre.
    !/\dl$/.test(word.text);
  return isNumber
    ? {
        ...word,
        text: word.text.replace(
          /[OolI]/g,
          letter => DIGIT_LOOKALIKES[letter] ?? letter,
        ),
      }
    : word;
}

/** Returns the text that joins two words that are one price, or null if they are separate. */
function getJoiner(
  first: WordBox,
  second: WordBox,
  isWholeLine: boolean,
): string | null {
  // The models have no rupee sign, and read it as any one character.
  const isMisreadSign =
    isWholeLine && first.text.length === 1 && first.confidence < 70;
  if (
    (SIGN_PATTERN.test(first.text) || isMisreadSign) &&
    /^\d/.test(second.text)
  )
    return '';
  if (
    /\d$/.test(first.text) &&
    !/\p{Sc}/u.test(first.text) &&
    /^(€|k|K|\/-?)$/.test(second.text)
  )
    return '';
  if (second.left - first.right > 0.7 * first.height) return null;
  if (/\d[.,]$/.test(first.text) && /^\d\d$/.test(second.text)) return '';
  if (!/^\p{Sc}?\d{1,3}$/u.test(first.text)) return null;
  if (/^(000|500)$/.test(second.text)) return '';
  const isRaisedCents =
    /^\d\d$/.test(second.text) && second.strokeWidth < 0.8 * first.strokeWidth;
  return isRaisedCents ? '.' : null;
}

/** Splits and joins the words of one line so that each price is exactly one word. */
export function normalizeWords(line: WordBox[]): WordBox[] {
  const parts = line
    .flatMap(splitWord)
    .map((word, index, words) => restoreDigits(word, words[index - 1]));
  const words: WordBox[] = [];
  for (const word of parts) {
    const previous = words.at(-1);
    const joiner = previous
      ? getJoiner(previous, word, parts.length === 2)
      : null;
    if (!previous || joiner === null) {
      words.push(word);
      continue;
    }
    const previousText =
      /^\d$/.test(previous.text) && previous.confidence < 70 && joiner === ''
        ? '?'
        : previous.text;
    words[words.length - 1] = {
      ...word,
      text: previousText + joiner + word.text,
      left: previous.left,
      height: Math.max(previous.height, word.height),
      characterConfidences: [
        ...previous.characterConfidences,
        ...(joiner ? [100] : []),
        ...word.characterConfidences,
      ],
      glyphCount: previous.glyphCount + word.glyphCount,
    };
  }
  return words;
}
