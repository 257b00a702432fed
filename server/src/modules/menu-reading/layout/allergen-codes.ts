import type { WordBox } from '../../../integrations/ocr/index.js';
import { getMedian } from '../../../integrations/ocr/statistics.js';
import { isMarkedPrice, parsePriceText } from './price-words.js';

/** "4", "3,", "1,3,7", "A,C". S, M and L alone are sizes. */
const CODES_PATTERN =
  /^(?![SML]$)\(?(?:(?:1?\d|[A-Z])[,.]?)(?:(?<=[,.])(?:1?\d|[A-Z])[,.]?)*\)?$/;
const MAX_RELATIVE_HEIGHT = 0.7;
const MIN_PRICE_COUNT = 3;

/** Removes the allergen codes of a page: lists of digits and letters in much smaller type than its prices. */
export function removeAllergenCodes(lines: WordBox[][]): WordBox[][] {
  const isPrice = (word: WordBox) => {
    const price = parsePriceText(word.text);
    return price !== undefined && isMarkedPrice(price);
  };
  const priceHeights = lines
    .flat()
    .filter(isPrice)
    .map(word => word.height);
  if (priceHeights.length < MIN_PRICE_COUNT) return lines;
  const maxHeight = MAX_RELATIVE_HEIGHT * getMedian(priceHeights);
  const isCode = (word: WordBox) =>
    word.height < maxHeight && CODES_PATTERN.test(word.text);
  // A digit within small text, as in "2 eggs", is no code.
  const hasSmallText = (line: WordBox[]) =>
    line.some(word => word.height < maxHeight && /\p{L}{2}/u.test(word.text));
  return lines
    .map(line =>
      hasSmallText(line) ? line : line.filter(word => !isCode(word)),
    )
    .filter(line => line.length > 0);
}
