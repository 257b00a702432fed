import { normalizeDishName } from '../../domain/dish-name.js';
import { groupBy } from '../../group-by.js';

interface NamedRestaurant {
  id: string;
  name: string;
}

export interface Mention {
  /** Several if the city has more than one restaurant of the name. */
  restaurantIds: string[];
  before: string;
  after: string;
}

const MAX_NAME_WORD_COUNT = 8;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}'’&]+/gu;
/** The name that starts a line such as "Amma's: dosa 7". */
const LEADING_NAME_PATTERN = /^(.{4,60}?)(?::| [-–—] )/u;

function normalizeName(name: string): string {
  return normalizeDishName(name).replace(/^the /, '');
}

/** Returns a function that finds the restaurant that a sentence names: the longest full name, else a shortened one that leads it. */
export function createMentionFinder(
  restaurants: NamedRestaurant[],
): (sentence: string) => Mention | undefined {
  const restaurantsByName = groupBy(restaurants, ({ name }) =>
    normalizeName(name),
  );
  const names = [...restaurantsByName.keys()];

  function createMention(name: string, before: string, after: string) {
    const matches = restaurantsByName.get(name);
    return (
      matches && { restaurantIds: matches.map(({ id }) => id), before, after }
    );
  }

  function findFullName(sentence: string): Mention | undefined {
    const words = [...sentence.matchAll(WORD_PATTERN)];
    for (let wordCount = MAX_NAME_WORD_COUNT; wordCount > 0; wordCount--) {
      for (const [index, lastWord] of words.slice(wordCount - 1).entries()) {
        const start = words[index]!.index;
        const end = lastWord.index + lastWord[0].length;
        const name = normalizeName(sentence.slice(start, end));
        // A restaurant can be named "Gyro" or "The Taco". Inside a sentence, only a capital distinguishes it from the dish.
        const isCommonNoun =
          !name.includes(' ') && start > 0 && /^\p{Ll}/u.test(lastWord[0]);
        const mention =
          !isCommonNoun &&
          createMention(name, sentence.slice(0, start), sentence.slice(end));
        if (mention) return mention;
      }
    }
    return undefined;
  }

  function findLeadingName(sentence: string): Mention | undefined {
    const [, leadingText] = LEADING_NAME_PATTERN.exec(sentence) ?? [];
    if (!leadingText) return undefined;
    const prefix = `${normalizeName(leadingText)} `;
    const [name, ...others] = names.filter(candidate =>
      candidate.startsWith(prefix),
    );
    return name && others.length === 0
      ? createMention(name, '', sentence.slice(leadingText.length))
      : undefined;
  }

  return sentence => findFullName(sentence) ?? findLeadingName(sentence);
}
