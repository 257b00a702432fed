import type { WordBox } from '../../../integrations/ocr/index.js';
import { isConnector, isSizeName } from '../vocabulary.js';
import { findBest, getEnclosingSpan, getGap, type Span } from './geometry.js';
import { LEADER } from './normalize-words.js';
import { isSeparator, type PriceToken } from './price-tokens.js';
import { getProminence, getStyle, type TextStyle } from './text-style.js';

/** A run of words between prices: a name, a description, a heading or a size. */
export interface Phrase extends Span, TextStyle {
  /** The words before any description that follows on the same line. The style is theirs. */
  words: WordBox[];
  text: string;
  /** The words of that description. */
  descriptionWords: WordBox[];
  /** Whether a dash stood before the words, as it does before a variant of the dish above. */
  hasDash: boolean;
}

const MIN_CONFIDENCE = 45;
const MIN_LONG_PHRASE_CONFIDENCE = 15;
const MIN_EDGE_WORD_CONFIDENCE = 60;
const MAX_SIZE_WORDS = 2;
const MAX_NAME_WORDS = 12;
/** Text beside a price that names nothing: "each", "or 3 for", "/plate". */
const LINK_PATTERN =
  /^(?:(?:ea\.?|each) )?(?:or|ou|oder)(?: \d.{0,8})?$|^(?:ea\.?|each|\/\S*)$/i;

export const joinText = (words: WordBox[]) =>
  words.map(word => word.text).join(' ');
/** A number alone is no size here, since it may be anything that was misread. */
export const isSize = (text: string) =>
  isSizeName(text) && /[\p{L}"”½]/u.test(text);
const countLetters = (text: string) => text.match(/\p{L}/gu)?.length ?? 0;

export function getMeanConfidence(words: WordBox[]): number {
  const total = words.reduce(
    (sum, word) => sum + word.confidence * (word.text.length + 1),
    0,
  );
  return total / (joinText(words).length + 1);
}

/** Scores the split of a line into a name and its description. From 1, the split is made. */
function scoreSplit(name: WordBox[], rest: WordBox[]): number {
  const [first] = rest;
  const nameText = joinText(name);
  const restText = joinText(rest);
  if (!first || !/\p{L}{3}/u.test(nameText) || countLetters(restText) < 4)
    return 0;
  const nameStyle = getStyle(name);
  // The first words show whether the change of style is here or further on.
  const change = Math.min(
    getProminence(nameStyle, getStyle(rest)),
    getProminence(getStyle(name.slice(-2)), getStyle(rest.slice(0, 2))) + 0.2,
  );
  const localChange = getProminence(
    getStyle(name.slice(-1)),
    getStyle([first]),
  );
  const isList = rest.length >= 3 && restText.includes(', ');
  const clues: [boolean, number][] = [
    [
      isSeparator(first) || /[:=]$/.test(nameText),
      first.text !== '/' &&
      ((rest.length >= 6 && restText.length > 28) || isList)
        ? 1
        : 0.2,
    ],
    [restText.startsWith('('), restText.includes(')') ? 0.25 : 1],
    [
      /^\p{Lu}/u.test(name.at(-1)?.text ?? '') &&
        !/(^| )\p{Lu}/u.test(restText) &&
        rest.length >= 3,
      0.3,
    ],
    [isList && !nameText.includes(','), 0.15],
    [countLetters(restText) < 10, -0.4],
    [
      name.length === 1 && nameText.length < 9 && !/^[(,:]/.test(restText),
      -0.25,
    ],
    [first.text === '/', -0.5],
    [/\([^)]*$/.test(nameText), -1],
    [isConnector(name.at(-1)?.text ?? ''), -0.7],
  ];
  return clues.reduce(
    (score, [applies, weight]) => (applies ? score + weight : score),
    0.75 * Math.max(0, Math.min(change, 2.5)) +
      0.15 * Math.min(localChange - change, 1),
  );
}

function findDescriptionIndex(words: WordBox[]): number {
  const leaderIndex = words.findIndex(
    (word, index) => word.text === LEADER && index > 0,
  );
  if (leaderIndex > 0) return findDescriptionIndex(words.slice(0, leaderIndex));
  const splits = words.slice(0, MAX_NAME_WORDS + 1).map((_, index) => ({
    index,
    score:
      index === 0 ? 0 : scoreSplit(words.slice(0, index), words.slice(index)),
  }));
  const best = findBest(splits, ({ score }) => score);
  return best && best.score >= 1 ? best.index : words.length;
}

/** Bullets, icons and leader dots are read as stray characters at either end of a name. */
function trimNoise(words: WordBox[]): WordBox[] {
  const { height } = getStyle(words);
  const isContent = (word: WordBox) =>
    (countLetters(word.text) >= 3 &&
      (word.confidence >= MIN_EDGE_WORD_CONFIDENCE ||
        (word.height > 0.55 * height && !/(.)\1\1/.test(word.text)))) ||
    (word.confidence >= MIN_EDGE_WORD_CONFIDENCE &&
      /[\p{L}\p{N}&+()]/u.test(word.text)) ||
    /\d[\p{L}.)"”]/u.test(word.text);
  return words.slice(
    Math.max(0, words.findIndex(isContent)),
    words.findLastIndex(isContent) + 1,
  );
}

/** A weight in small type after a name is no part of it, and is seldom read right. */
function removePortion(words: WordBox[]): WordBox[] {
  const { height } = getStyle(words.slice(0, 2));
  const index = words.findIndex(
    word => word.height < 0.78 * height && /\d/.test(word.text),
  );
  return index >= Math.max(1, words.length - 2) ? words.slice(0, index) : words;
}

function createPhrase(run: WordBox[]): Phrase[] {
  const allWords = trimNoise(removePortion(run));
  if (allWords.length === 0) return [];
  const descriptionIndex = findDescriptionIndex(allWords);
  const words = trimNoise(allWords.slice(0, descriptionIndex));
  const text = joinText(words);
  const confidence = getMeanConfidence(words);
  const isLegible =
    (countLetters(text) >= 3 && confidence >= MIN_CONFIDENCE) ||
    (countLetters(text) >= 7 && confidence >= MIN_LONG_PHRASE_CONFIDENCE) ||
    isSize(text);
  if (!isLegible || LINK_PATTERN.test(text)) return [];
  return [
    {
      ...getEnclosingSpan(allWords),
      ...getStyle(words),
      words,
      text,
      descriptionWords: allWords.slice(descriptionIndex),
      hasDash: /^[-–]/.test(run[0]?.text ?? ''),
    },
  ];
}

/** In "Margherita Small 8 Large 12" and "Margherita … Small 8", "Small" labels the price. */
function splitOffSize(run: WordBox[], hasSeveralPrices: boolean): WordBox[][] {
  const end = run.findLastIndex(word => !isSeparator(word)) + 1;
  for (let start = Math.max(1, end - MAX_SIZE_WORDS); start < end; start++) {
    const [previous, first] = [run[start - 1], run[start]];
    const isApart =
      previous &&
      first &&
      (previous.text === LEADER || getGap(previous, first) > 1);
    if (
      (hasSeveralPrices || isApart) &&
      isSizeName(joinText(run.slice(start, end))) &&
      !isSizeName(joinText(run))
    )
      return [run.slice(0, start), run.slice(start)];
  }
  return [run];
}

/** Splits one line into phrases at its prices. */
export function splitIntoPhrases(
  line: WordBox[],
  prices: PriceToken[],
): Phrase[] {
  const priceIndexes = line.flatMap((word, index) =>
    prices.some(price => price.word === word) ? index : [],
  );
  return [...priceIndexes, line.length].flatMap((end, runIndex) => {
    const run = line.slice((priceIndexes[runIndex - 1] ?? -1) + 1, end);
    const nextRun = line.slice(end + 1, priceIndexes[runIndex + 1] ?? end);
    const runs =
      end < line.length
        ? splitOffSize(run, isSizeName(joinText(nextRun)))
        : [run];
    return runs.flatMap(createPhrase);
  });
}
