import { MAX_DISH_NAME_LENGTH } from '../../domain/limits.js';
import type { ThreadLine } from '../../models/foodlist.js';
import type { MenuItem } from '../menu-reading/menu-item.js';
import { cleanText } from '../text/schemas.js';
import { createMentionFinder, type Mention } from './find-mentions.js';

export interface ThreadEntry {
  restaurantId: string;
  dishName: string | null;
  threadPrice: string | null;
}

/** Reads the dishes and prices of a text, as of a pasted menu. */
type ReadItems = (text: string) => Promise<MenuItem[]>;

const LIST_MARKER_PATTERN = /^(?:[-–*•·>#]+|\d{1,2}[.)]) +/;
const MARKDOWN_LINK_PATTERN = /\[([^\][]*)\]\([^()]*\)/g;
/** A full stop after a short word may end an abbreviation, as in "Rs. 80" or "St. Elmo's". */
const SENTENCE_END_PATTERN = /(?<=[!?]|(?:\p{L}{4}|\d)\.) +(?=\p{Lu})/u;
const FILLER_WORDS =
  "a|about|also|an|and|are|around|at|costs?|does|for|from|get|got|had|has|have|i|is|it[’']?s|just|love|only|order|still|the|their|they|try|was";
const LEADING_FILLER_PATTERN = new RegExp(
  String.raw`^(?:[\s:,.–—-]|(?:${FILLER_WORDS})\s)+`,
  'i',
);
const TRAILING_FILLER_PATTERN = new RegExp(
  String.raw`(?:\s(?:${FILLER_WORDS}))+(?=\s(?:\p{Sc}|\d|rs\b)|$)`,
  'giu',
);

/** A remark after a dish and its price: the end of "gyro $8, can't beat it". */
const TRAILING_REMARK_PATTERN =
  /(?<=\p{L}.{1,3}(?:\p{Sc}\d+(?:[.,]\d+)?|\d[.,]\d\d))[,;.!]? +\p{L}.*/u;

function listSentences(line: string): string[] {
  return line.replace(LIST_MARKER_PATTERN, '').split(SENTENCE_END_PATTERN);
}

/** Turns "has the gyro for only $8" into "gyro $8", which reads as a menu's line. */
function removeFiller(text: string): string {
  return cleanText(text)
    .replace(TRAILING_FILLER_PATTERN, '')
    .replace(LEADING_FILLER_PATTERN, '');
}

/** The text of a sentence that can name a dish, without the restaurant's name or its opening remark. */
function getDishText({ before, after }: Mention): string {
  const hasPriceBefore = /\d/.test(before);
  const namesDishBefore = /\b(?:at|from) (?:the )?$/i.test(before);
  return [hasPriceBefore || namesDishBefore ? before : '', after]
    .map(removeFiller)
    .join(' ')
    .trim();
}

async function readQuote(text: string, readItems: ReadItems) {
  const [item] = /\d/.test(text)
    ? await readItems(text.replace(TRAILING_REMARK_PATTERN, ''))
    : [];
  const dishName = item?.name
    .replace(/,$/, '')
    .replace(/^./u, letter => letter.toUpperCase());
  return {
    dishName:
      dishName && dishName.length <= MAX_DISH_NAME_LENGTH ? dishName : null,
    threadPrice: item?.prices[0]?.amount ?? null,
  };
}

/**
 * Finds which of `restaurants` a pasted post names, in its order, each with the first price that it quotes. A price that
 * names no restaurant belongs to the previous one only if that has none yet, as under a heading.
 */
export async function readThreadPost(
  text: string,
  restaurants: { id: string; name: string }[],
  readItems: ReadItems,
): Promise<{ entries: ThreadEntry[]; lines: ThreadLine[] }> {
  const findMention = createMentionFinder(restaurants);
  const entries = new Map<string, ThreadEntry>();
  let previousEntry: ThreadEntry | undefined;

  async function readSentence(sentence: string): Promise<ThreadLine['status']> {
    const mention = findMention(sentence);
    const [restaurantId, ...otherIds] = mention?.restaurantIds ?? [];
    if (mention && restaurantId && otherIds.length === 0) {
      const entry = entries.get(restaurantId) ?? {
        restaurantId,
        dishName: null,
        threadPrice: null,
      };
      entries.set(restaurantId, entry);
      previousEntry = entry;
      if (!entry.threadPrice)
        Object.assign(entry, await readQuote(getDishText(mention), readItems));
      return 'used';
    }
    const entry = previousEntry;
    previousEntry = undefined;
    if (mention) return 'unmatched';
    // "Unknown Deli - gyro $8" names a restaurant of its own.
    const hasOwnName = /\p{L}(?::| [-–—]) +\p{L}{2}/u.test(sentence);
    const quote = await readQuote(removeFiller(sentence), readItems);
    if (!quote.threadPrice) return 'ignored';
    if (!entry || entry.threadPrice || hasOwnName) return 'unmatched';
    Object.assign(entry, quote);
    return 'used';
  }

  const lines: ThreadLine[] = [];
  for (const rawLine of text.split(/\r\n|[\r\n]/)) {
    const line = cleanText(
      rawLine.replace(MARKDOWN_LINK_PATTERN, '$1').replace(/\*\*|__/g, ''),
    );
    // A blank line ends a comment, so the next price is not about the same restaurant.
    if (line === '') previousEntry = undefined;
    for (const sentence of line ? listSentences(line) : []) {
      lines.push({ text: sentence, status: await readSentence(sentence) });
    }
  }
  return { entries: [...entries.values()], lines };
}
