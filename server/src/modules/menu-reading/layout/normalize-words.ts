import type { TextLine, WordBox } from '../../../integrations/ocr/index.js';
import { getEnclosingSpan, getGap } from './geometry.js';
import { isCurrencySign, isPriceWord } from './price-words.js';

// Dot leaders, bars, a slash or dash between two prices, and the start of a price after a name.
const WORD_BOUNDARY =
  /(\.{2,}|[…·]+|_+|-{2,}|\||(?<=\d[\dk€])\/(?!20\d\d$)(?=\p{Sc}?\d+(?![\d\p{L}])|\d+k)|(?<=\d\d|\dk)[-–](?=\p{Sc}?\d+(?:[.,]\d\d|k)))|(?<=\p{L}{3}[-:.)]?|\d\d)(?=[$£]\d)|(?<=\p{Ll}{3}\.?)(?=\d+[.,]\d\d$)/u;
/** What a split leaves in place of a dot leader. */
export const LEADER = '…';
const LEADER_PATTERN = /^(?:[.…·_~]+|-{2,})$/;
const MIN_SPACED_LETTERS = 4;

function splitWord(word: WordBox): WordBox[] {
  const parts = word.text.split(WORD_BOUNDARY).filter(Boolean);
  if (parts.length === 1) return [word];
  const getWidth = (text: string) =>
    text.length * (LEADER_PATTERN.test(text) ? 0.5 : 1);
  const unit =
    (word.right - word.left) /
    parts.reduce((sum, text) => sum + getWidth(text), 0);
  let start = 0;
  let right = word.left;
  return parts.map(text => {
    start += text.length;
    right += unit * getWidth(text);
    return {
      ...word,
      text,
      left: right - unit * getWidth(text),
      right,
      characterConfidences: word.characterConfidences.slice(
        start - text.length,
        start,
      ),
      glyphCount: text.length,
      otherReadings: [],
    };
  });
}

function joinWords(first: WordBox, joiner: string, second: WordBox): WordBox {
  const main = /\d/.test(first.text) ? first : second;
  return {
    ...main,
    left: first.left,
    right: second.right,
    text: first.text + joiner + second.text,
    characterConfidences: [
      ...first.characterConfidences,
      ...Array.from(joiner, () => 100),
      ...second.characterConfidences,
    ],
    glyphCount: first.glyphCount + second.glyphCount,
    otherReadings: main.otherReadings.map(text =>
      main === first ? text + joiner + second.text : first.text + joiner + text,
    ),
  };
}

function isRaised(word: WordBox, previous: WordBox): boolean {
  return (
    word.height < 0.8 * previous.height &&
    previous.baseline - word.baseline > 0.2 * previous.height
  );
}

function areRaisedCents(whole: WordBox, cents: WordBox): boolean {
  return (
    /(?:^|\p{Sc})\d{1,3}[.,]?$/u.test(whole.text) &&
    /^[.,]?[\doO]{2}\p{Sc}?$/u.test(cents.text) &&
    Math.abs(cents.left - whole.right) < 0.7 * whole.height &&
    whole.baseline - cents.baseline < 0.8 * whole.height &&
    isRaised(cents, whole)
  );
}

/** Returns the text that joins two words that are one price, or null if they are separate. */
function getJoiner(first: WordBox, second: WordBox, next?: WordBox) {
  const gap = getGap(first, second);
  if (isCurrencySign(first.text) && /^\d/.test(second.text)) return '';
  if (areRaisedCents(first, second))
    return /[.,]/.test(first.text + second.text) ? '' : '.';
  if (!/\d[.,]?-?$/.test(first.text)) return null;
  // In "12 $ 14" the sign belongs to 14, and in "12 € 14 €" each number has its own.
  const isSignOfNext =
    next &&
    /^\d/.test(next.text) &&
    next.left - second.right < second.left - first.right;
  if (
    /^(?:k|K|rb|\/-?|,-)$/.test(second.text) ||
    (isCurrencySign(second.text) &&
      !/\p{Sc}/u.test(first.text) &&
      !isSignOfNext)
  ) {
    return '';
  }
  if (gap > 0.7) return null;
  if (
    /^\p{Sc}?\d+[.,]$/u.test(first.text) &&
    /^\d\d\p{Sc}?$/u.test(second.text)
  )
    return '';
  const isThousandsGroup =
    /^\p{Sc}?\d{1,3}$/u.test(first.text) &&
    /^(?:[05OoS][0Oo]{2}|\d[\dO][0O](?=\D{2}))(?![\d.,])/.test(second.text) &&
    isPriceWord({ ...second, text: first.text + second.text });
  return isThousandsGroup ? '' : null;
}

/** Joins the letters of a heading that is printed with a space after each. */
function joinSpacedLetters(words: WordBox[]): WordBox[] {
  const letterCount = words.filter(({ text }) => /^\p{L}$/u.test(text)).length;
  if (letterCount < Math.max(MIN_SPACED_LETTERS, 0.7 * words.length))
    return words;
  const gaps = words.map(
    (word, index) => word.left - (words[index - 1]?.right ?? -Infinity),
  );
  const maxGap = 1.5 * (gaps.toSorted((a, b) => a - b)[gaps.length >> 1] ?? 0);
  return words.reduce<WordBox[]>((joined, word, index) => {
    const previous = joined.at(-1);
    return previous &&
      (gaps[index] ?? 0) <= maxGap &&
      /^\p{L}+$/u.test(word.text)
      ? joined.with(-1, joinWords(previous, '', word))
      : [...joined, word];
  }, []);
}

function normalizeLine(line: WordBox[]): WordBox[] {
  const parts = joinSpacedLetters(line).flatMap(splitWord);
  const words: WordBox[] = [];
  parts.forEach((word, index) => {
    const previous = words.at(-1);
    const joiner = previous
      ? getJoiner(previous, word, parts[index + 1])
      : null;
    if (previous && joiner !== null) {
      words[words.length - 1] = joinWords(previous, joiner, {
        ...word,
        text: word.text.replace(/^[oO]{2}$/, '00'),
      });
    } else if (LEADER_PATTERN.test(word.text)) {
      if (previous?.text !== LEADER) words.push({ ...word, text: LEADER });
    } else if (!previous || !isRaised(word, previous)) {
      // Other raised text is allergen codes and footnote marks.
      words.push(word);
    }
  });
  return words;
}

/** Moves raised cents and detached currency signs, which are lines of their own, to their number's line. */
function attachPriceParts(textLines: TextLine[]): WordBox[][] {
  const lines = textLines.map(({ words }) => [...words]);
  for (const part of lines) {
    const [word] = part;
    if (!word || part.length > 1 || word.text.length > 4) continue;
    const isSign = isCurrencySign(word.text);
    const owner = lines.find(line => {
      const [first, last] = [line[0], line.at(-1)];
      if (line === part || !first || !last) return false;
      return isSign
        ? line.length === 1 &&
            /^\d[\d.,]*$/.test(first.text) &&
            Math.abs(first.baseline - word.baseline) < 0.5 * first.height &&
            getGap(getEnclosingSpan(line), word) < 3
        : areRaisedCents(last, word);
    });
    owner?.push(...part.splice(0));
    owner?.sort((a, b) => a.left - b.left);
  }
  return lines;
}

/** Splits and joins the words of each line so that each price and each dot leader is exactly one word. */
export function normalizeLines(textLines: TextLine[]): WordBox[][] {
  return attachPriceParts(textLines)
    .map(normalizeLine)
    .filter(line => line.length > 0);
}
