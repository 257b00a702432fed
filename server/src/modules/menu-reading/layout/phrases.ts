import type { WordBox } from '../../../integrations/ocr/index.js';
import { getMedian } from '../../../integrations/ocr/statistics.js';
import { getEnclosingSpan, getShare, type Span } from './geometry.js';
import { isSeparator, type PriceToken } from './price-tokens.js';
import { isConnector, isSizeName } from './vocabulary.js';

export interface TextStyle {
  height: number;
  strokeWidth: number;
  isUpperCase: boolean;
}

/** A run of words between prices: a name, a description, a heading or a size. */
export interface Phrase extends Span, TextStyle {
  /** The words before any description that follows on the same line. The style is theirs. */
  text: string;
  confidence: number;
  /** The price that directly follows on the same line. */
  inlinePrice: PriceToken | undefined;
}

const MIN_CONFIDENCE = 45;
const MIN_LONG_PHRASE_CONFIDENCE = 20;

const joinText = (words: WordBox[]) => words.map(word => word.text).join(' ');
const countLetters = (text: string) => text.match(/\p{L}/gu)?.length ?? 0;

function getStyle(words: WordBox[]): TextStyle {
  const letters = joinText(words).match(/\p{L}/gu) ?? [];
  return {
    height: getEnclosingSpan(words).height,
    strokeWidth: getMedian(
      words.flatMap(word => Array.from(word.text, () => word.strokeWidth)),
    ),
    isUpperCase: getShare(letters, letter => /\p{Lu}/u.test(letter)) > 0.7,
  };
}

/** Whether `a` is larger, bolder or in capitals where `b` is not. */
export function isMoreProminent(a: TextStyle, b: TextStyle): boolean {
  if (b.height > 1.2 * a.height) return false;
  return (
    a.height > 1.2 * b.height ||
    a.strokeWidth > 1.22 * b.strokeWidth ||
    (a.isUpperCase && !b.isUpperCase)
  );
}

/** Whether `text` reads like a description rather than a name. */
export function isSentence(text: string): boolean {
  const wordCount = text.split(' ').length;
  const commaCount = text.match(/[,.;] /g)?.length ?? 0;
  return (
    /^[\p{Ll}(]/u.test(text) ||
    wordCount >= 8 ||
    commaCount >= 2 ||
    (text.includes(', ') && wordCount >= 5)
  );
}

/** Drops the description from "Name - description", or from a name followed by lighter type. */
function removeDescription(words: WordBox[]): WordBox[] {
  const descriptionIndex = words.findIndex((word, index) => {
    const name = words.slice(0, index);
    const rest = words.slice(index);
    if (countLetters(joinText(name)) < 3 || countLetters(joinText(rest)) < 10)
      return false;
    if (
      rest.length >= 4 &&
      (isSeparator(word) || name.at(-1)?.text.endsWith(':'))
    )
      return true;
    const nameStyle = getStyle(name);
    const restStyle = getStyle(rest);
    const isLighter = (style: TextStyle) =>
      style.strokeWidth < 0.8 * nameStyle.strokeWidth;
    const isSmaller =
      restStyle.height < 0.9 * nameStyle.height ||
      restStyle.strokeWidth < 0.88 * nameStyle.strokeWidth;
    const endsTitleCase =
      /^\p{Lu}/u.test(name.at(-1)?.text ?? '') &&
      !/ \p{Lu}/u.test(` ${joinText(rest)}`);
    const endsUpperCase =
      nameStyle.isUpperCase &&
      !restStyle.isUpperCase &&
      /\p{Ll}{2}/u.test(word.text);
    return (
      (isLighter(getStyle([word])) && isLighter(restStyle)) ||
      (rest.length >= 3 &&
        (endsUpperCase ||
          (endsTitleCase && isSmaller && !isConnector(word.text))))
    );
  });
  return descriptionIndex === -1 ? words : words.slice(0, descriptionIndex);
}

/** Bullets, icons and leader dots are read as stray characters at either end of a name. */
function trimNoise(words: WordBox[]): WordBox[] {
  const isContent = ({ text, confidence }: WordBox) =>
    countLetters(text) >= 3 || (confidence >= 60 && /[\p{L}\d&]/u.test(text));
  const contentIndexes = words.flatMap((word, index) =>
    isContent(word) ? index : [],
  );
  return words.slice(
    contentIndexes[0] ?? words.length,
    (contentIndexes.at(-1) ?? 0) + 1,
  );
}

function createPhrase(
  run: WordBox[],
  inlinePrice: PriceToken | undefined,
): Phrase[] {
  const allWords = trimNoise(run);
  const words = removeDescription(allWords);
  const text = joinText(words);
  const confidence =
    words.reduce(
      (sum, word) => sum + word.confidence * (word.text.length + 1),
      0,
    ) /
    (text.length + 1);
  const isLegible =
    (countLetters(text) >= 3 && confidence >= MIN_CONFIDENCE) ||
    (countLetters(text) >= 7 && confidence >= MIN_LONG_PHRASE_CONFIDENCE) ||
    isSizeName(text);
  return isLegible
    ? [
        {
          ...getEnclosingSpan(allWords),
          ...getStyle(words),
          text,
          confidence,
          inlinePrice,
        },
      ]
    : [];
}

/** Splits one line into phrases at its `prices`. */
export function splitIntoPhrases(
  line: WordBox[],
  prices: PriceToken[],
): Phrase[] {
  const linePrices = prices.filter(price => line.includes(price.word));
  let startIndex = 0;
  const pricedPhrases = linePrices.flatMap(price => {
    const run = line.slice(startIndex, line.indexOf(price.word));
    startIndex += run.length + 1;
    // In "Margherita Small 8 Large 12", "Small" labels the price and is no part of the name.
    const endsWithSize =
      linePrices.length > 1 && isSizeName(run.at(-1)?.text ?? '');
    return endsWithSize
      ? [
          ...createPhrase(run.slice(0, -1), undefined),
          ...createPhrase(run.slice(-1), price),
        ]
      : createPhrase(run, price);
  });
  return [...pricedPhrases, ...createPhrase(line.slice(startIndex), undefined)];
}
