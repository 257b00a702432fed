import { normalizeSearchText } from '../domain';
import type { PriceLine, QueuedPayload } from './queueTypes';

// Version 1 stored an `isSideOrDrink` on every line: the user's choice, else a guess. These are the rules
// of its guess from the name. They describe stored data, so they never change.
const FINAL_NOUNS = new Set(
  `ale americano beer cappuccino chaas chai chapati cider coffee coke cola coleslaw espresso
  fanta fries horchata juice kombucha lager lassi latte lemonade milk milkshake mocha mojito
  naan papad pepsi raita roti sangria shake smoothie soda sprite tea water wine`.split(
    /\s+/,
  ),
);
const INITIAL_NOUNS = new Set(
  'agua bica cafe cerveja cerveza galao jugo refresco side suco sumo vinho vino'.split(
    ' ',
  ),
);
const CONJUNCTION_PATTERN = /\s(?:and|with|w\/|con|com|y|e)\s|[&+]/i;
const SIZE_PATTERN = /( (small|medium|large|\d+ ?(ml|cl|oz|l)))+$/;

function guessIsSideOrDrink(dishName: string): boolean {
  const [firstItem = ''] = dishName.split(CONJUNCTION_PATTERN);
  const words = normalizeSearchText(firstItem)
    .replace(SIZE_PATTERN, '')
    .split(' ');
  return (
    INITIAL_NOUNS.has(words[0] ?? '') ||
    FINAL_NOUNS.has(words[words.length - 1] ?? '')
  );
}

function removeGuess<Line extends PriceLine>(line: Line): Line {
  return line.isSideOrDrink === guessIsSideOrDrink(line.dishName)
    ? { ...line, isSideOrDrink: undefined }
    : line;
}

/** Keeps `isSideOrDrink` only where it differs from version 1's guess, because the server takes it as a choice. */
export function convertVersion1Payload(payload: QueuedPayload): QueuedPayload {
  switch (payload.kind) {
    case 'priceReport':
      return removeGuess(payload);
    case 'menuLines':
      return { ...payload, lines: payload.lines.map(removeGuess) };
    default:
      return payload;
  }
}
