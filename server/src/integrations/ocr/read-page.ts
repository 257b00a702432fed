import type { Worker } from 'tesseract.js';
import type { CropStyle } from './crop-region.js';
import { findGlyphs } from './find-glyphs.js';
import {
  findTextRegions,
  getBaselineAt,
  type TextRegion,
} from './find-text-regions.js';
import { combineReadings, scoreWords } from './combine-readings.js';
import {
  DEFAULT_STYLE,
  MIN_LONG_LINE_GLYPHS,
  readNumber,
  readRegion,
  readRegions,
} from './read-region.js';
import type { GreyImage, TextLine, WordBox } from './types.js';

interface Reading {
  region: TextRegion;
  words: WordBox[];
}

const MIN_GLYPH_HEIGHT = 8;
const MIN_CLEAR_CONFIDENCE = 85;
const MIN_CLEAR_NUMBER_CONFIDENCE = 95;
const MAX_DIGIT_WIDTH_IN_HEIGHTS = 0.8;
const MIN_TEXT_CONFIDENCE = 40;
const MAX_NUMBER_GLYPHS = 8;
const NUMBERS_PER_LINE = 12;
/** What a number column may rightly hold besides: a word, a single digit or a quantity. */
const COLUMN_TEXT_PATTERN =
  /\p{L}{4}|\p{Lu}\p{Ll}{2}|^\p{Sc}?\d$|\d ?\p{L}{2}/u;
/** Tesseract's errors change with small changes to the crop, whereas a right reading repeats. */
const WIDE_STYLE: CropStyle = {
  ...DEFAULT_STYLE,
  widthScale: 1.25,
  gamma: 1.3,
};
const TALL_STYLE: CropStyle = { ...DEFAULT_STYLE, ascent: 1.42, descent: 0.48 };

const hasDigit = (words: WordBox[]) => words.some(word => /\d/.test(word.text));
const isNumberText = (words: WordBox[]) =>
  /^\D{0,3}\d[\d.,]+\D{0,3}$/.test(joinText(words));
const joinText = (words: WordBox[]) => words.map(word => word.text).join(' ');

/** Whether `reading` covers the same text as a better one, as the frame around a price does. */
function isSuperseded(reading: Reading, readings: Reading[]): boolean {
  const { region } = reading;
  const centerX = (region.left + region.right) / 2;
  const centerY = (region.top + region.bottom) / 2;
  return readings.some(other => {
    const baseline = getBaselineAt(other.region, centerX);
    return (
      centerX > other.region.left &&
      centerX < other.region.right &&
      centerY > baseline - other.region.capHeight &&
      centerY < baseline + 0.2 * other.region.capHeight &&
      other.region.capHeight < 2.5 * region.capHeight &&
      scoreWords(other.words) > scoreWords(reading.words)
    );
  });
}

/** Whether `region` has the size and position of a number in a column of `numbers`. */
function isInNumberColumn(region: TextRegion, numbers: TextRegion[]): boolean {
  const neighbours = numbers.filter(
    other =>
      other !== region &&
      Math.abs(other.right - region.right) < 2 * other.capHeight &&
      Math.abs(other.baseline - region.baseline) < 16 * other.capHeight &&
      Math.abs(other.capHeight - region.capHeight) < 0.3 * other.capHeight,
  );
  return region.glyphs.length <= MAX_NUMBER_GLYPHS && neighbours.length >= 2;
}

/** Whether `reading` is a number that was read with confidence, and is too narrow to have lost a digit. */
function isClearNumber({ region, words }: Reading): boolean {
  const digitCount = joinText(words).replace(/[ .,]/g, '').length;
  return (
    isNumberText(words) &&
    words.every(word => word.confidence >= MIN_CLEAR_NUMBER_CONFIDENCE) &&
    region.right - region.left <
      (digitCount + 0.5) * MAX_DIGIT_WIDTH_IN_HEIGHTS * region.capHeight
  );
}

/** Whether `reading` is in doubt and may be a name or a price, as opposed to a description or noise. */
function needsRereading({ region, words }: Reading): boolean {
  const isClear = (word: WordBox) =>
    word.confidence >= MIN_CLEAR_CONFIDENCE ||
    (word.text.length <= 2 && !/\d/.test(word.text));
  const text = joinText(words);
  return (
    region.glyphs.length < MIN_LONG_LINE_GLYPHS &&
    !words.every(isClear) &&
    (/\d\d|\p{Sc}/u.test(text) ||
      (/^\P{Ll}.{3}/u.test(text) &&
        words.some(word => word.confidence >= MIN_TEXT_CONFIDENCE)))
  );
}

/**
 * Reads the unclear members of number columns again, several to a line. A number alone is often
 * read as letters, or loses a digit, and among other numbers it is not.
 */
async function rereadNumberColumns(
  engine: Worker,
  page: GreyImage,
  readings: Reading[],
): Promise<Map<Reading, WordBox[]>> {
  const numbers = readings
    .filter(({ words }) => isNumberText(words))
    .map(({ region }) => region);
  const unclearReadings = readings
    .filter(
      reading =>
        !isClearNumber(reading) && isInNumberColumn(reading.region, numbers),
    )
    .sort((a, b) => a.region.baseline - b.region.baseline);
  const secondReadings = new Map<Reading, WordBox[]>();
  while (unclearReadings.length > 0) {
    const batch = unclearReadings.splice(0, NUMBERS_PER_LINE);
    const results = await readRegions(
      engine,
      page,
      batch.map(({ region }) => region),
      DEFAULT_STYLE,
    );
    batch.forEach((reading, index) =>
      secondReadings.set(reading, results[index] ?? []),
    );
  }
  return secondReadings;
}

/** Settles a member of a number column, reading it as digits only if nothing else gives a number. */
async function resolveNumber(
  engine: Worker,
  page: GreyImage,
  { region, words }: Reading,
  secondWords: WordBox[],
): Promise<WordBox[]> {
  const attempts = [words, secondWords];
  if (joinText(secondWords) !== joinText(words))
    attempts.push(await readRegion(engine, page, region, WIDE_STYLE));
  const combinedWords = combineReadings(attempts);
  if (
    attempts.some(isNumberText) ||
    COLUMN_TEXT_PATTERN.test(joinText(combinedWords))
  )
    return combinedWords;
  const digits = await readNumber(engine, page, region);
  return isNumberText(digits)
    ? digits.map(word => ({ ...word, otherReadings: attempts.map(joinText) }))
    : combinedWords;
}

async function resolveText(
  engine: Worker,
  page: GreyImage,
  reading: Reading,
): Promise<WordBox[]> {
  const { region, words } = reading;
  if (!needsRereading(reading)) return words;
  const secondWords = await readRegion(engine, page, region, TALL_STYLE);
  const attempts = [words, secondWords];
  if (joinText(secondWords) !== joinText(words) && hasDigit(words))
    attempts.push(await readRegion(engine, page, region, WIDE_STYLE));
  return combineReadings(attempts);
}

/** Finds and reads the lines of a straightened page. Doubtful lines are read several times. */
export async function readPage(
  engine: Worker,
  page: GreyImage,
): Promise<TextLine[]> {
  const allReadings: Reading[] = [];
  for (const region of findTextRegions(findGlyphs(page, MIN_GLYPH_HEIGHT))) {
    allReadings.push({ region, words: await readRegion(engine, page, region) });
  }
  const readings = allReadings.filter(
    reading => !isSuperseded(reading, allReadings),
  );
  const secondReadings = await rereadNumberColumns(engine, page, readings);

  const lines: TextLine[] = [];
  for (const reading of readings) {
    const secondWords = secondReadings.get(reading);
    const words = await (secondWords
      ? resolveNumber(engine, page, reading, secondWords)
      : resolveText(engine, page, reading));
    if (words.length > 0) lines.push({ words });
  }
  return lines;
}
