import { getMedian } from '../../../integrations/ocr/statistics.js';
import { findAbove, findLeft, getShare } from './geometry.js';
import type { PriceMatch } from './match-prices.js';
import { isPhrase, type Page } from './page.js';
import { isMoreProminent, isSentence, type Phrase } from './phrases.js';
import { isSizeName } from './vocabulary.js';

const MAX_DESCRIPTION_LINES = 5;
const MAX_LINE_SPACING_IN_HEIGHTS = 2.8;
const HEADING_HEIGHT_RATIO = 1.25;

/** Returns the name above the description `phrase`, or beside it to the left. */
function findTitle(
  phrase: Phrase,
  page: Page,
  pricedPhrases: Phrase[],
): Phrase | undefined {
  const left = findLeft(phrase, page.items);
  const isBeside =
    isPhrase(left) &&
    !pricedPhrases.includes(left) &&
    isMoreProminent(left, phrase);
  let current = phrase;
  if (isBeside && phrase.left - left.right < 3 * left.height) return left;
  for (let lineCount = 0; lineCount < MAX_DESCRIPTION_LINES; lineCount++) {
    const above = findAbove(current, page.items, MAX_LINE_SPACING_IN_HEIGHTS);
    if (
      !isPhrase(above) ||
      (pricedPhrases.includes(above) && !isSizeName(above.text))
    )
      break;
    const isDescription =
      isSentence(above.text) &&
      !above.isUpperCase &&
      above.strokeWidth < 1.22 * phrase.strokeWidth;
    if (isMoreProminent(above, phrase) && !isDescription) return above;
    current = above;
  }
  return isBeside ? left : undefined;
}

/** Returns the dish that a size label such as "Large" belongs to. */
function findSizeOwner(
  size: Phrase,
  page: Page,
  pricedPhrases: Phrase[],
): Phrase | undefined {
  const left = findLeft(size, page.phrases);
  const previous = findLeft(size, page.items);
  const isRowContinued =
    left &&
    (isSizeName(left.text) || !isSentence(left.text)) &&
    previous &&
    size.left - previous.right < 4 * size.height;
  if (isRowContinued)
    return isSizeName(left.text)
      ? findSizeOwner(left, page, pricedPhrases)
      : left;
  const above = findAbove(size, page.phrases, MAX_LINE_SPACING_IN_HEIGHTS);
  if (!above) return left;
  if (isSizeName(above.text)) return findSizeOwner(above, page, pricedPhrases);
  return (
    (isSentence(above.text) && findTitle(above, page, pricedPhrases)) || above
  );
}

/** Returns, for each match, the phrase that holds the dish's name. */
export function findNamePhrases(
  matches: PriceMatch[],
  page: Page,
): (Phrase | undefined)[] {
  const pricedPhrases = matches.map(match => match.phrase);
  const titles = pricedPhrases.map(phrase =>
    findTitle(phrase, page, pricedPhrases),
  );
  // Otherwise a title is usually a heading, found above the first dish of its section.
  const arePricesWithDescriptions =
    titles.length >= 3 && getShare(titles, Boolean) > 0.6;
  const nameHeight = getMedian(
    pricedPhrases
      .filter(({ text }) => !isSentence(text))
      .map(({ height }) => height),
  );

  return pricedPhrases.map((phrase, index) => {
    if (isSizeName(phrase.text))
      return findSizeOwner(phrase, page, pricedPhrases);
    const title = titles[index];
    if (!title) return phrase;
    const isHeading =
      nameHeight > 0 &&
      title.height > HEADING_HEIGHT_RATIO * nameHeight &&
      phrase.height > 0.9 * nameHeight;
    return arePricesWithDescriptions || (isSentence(phrase.text) && !isHeading)
      ? title
      : phrase;
  });
}
