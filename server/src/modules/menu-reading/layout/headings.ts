import { findNearest, overlapsHorizontally, type Span } from './geometry.js';
import type { Page } from './page.js';
import { isMoreProminent, isSentence, type Phrase } from './phrases.js';
import type { PriceToken } from './price-tokens.js';
import { isSizeName } from './vocabulary.js';

const MIN_LABEL_CONFIDENCE = 85;

function findNearestAbove(
  span: Span,
  candidates: Phrase[],
): Phrase | undefined {
  const above = candidates.filter(
    phrase =>
      phrase.baseline < span.baseline && overlapsHorizontally(phrase, span),
  );
  return findNearest(above, phrase => span.baseline - phrase.baseline);
}

/** Returns the heading of the section that holds `name`, whose row ends at `rightEdge`. */
export function findSectionHeading(
  name: Phrase,
  rightEdge: number,
  unpricedPhrases: Phrase[],
): string | undefined {
  const headings = unpricedPhrases.filter(
    phrase => isMoreProminent(phrase, name) && !isSentence(phrase.text),
  );
  return findNearestAbove(
    { ...name, right: Math.max(name.right, rightEdge) },
    headings,
  )?.text;
}

/** Returns the label at the top of the column that holds `price`, such as "Half" or "Large". */
export function findColumnHeading(
  price: PriceToken,
  page: Page,
): string | undefined {
  const labels = page.phrases.filter(
    ({ text, confidence, left, right }) =>
      isSizeName(text) ||
      (confidence >= MIN_LABEL_CONFIDENCE &&
        right - left < 5 * price.height &&
        !isSentence(text)),
  );
  return findNearestAbove(price, labels)?.text.replace(/[^\p{L}\d"”]+$/u, '');
}
