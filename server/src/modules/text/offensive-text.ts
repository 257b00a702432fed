import {
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
} from 'obscenity';
import { createFieldError } from '../../http/api-error.js';

const matcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

// Most listed words also occur inside ordinary ones, as in "shiitake". These are refused even there.
const SUBSTRING_WORDS = new Set(['fuck', 'bitch', 'whore']);
const WORD_SUFFIX =
  /^(s|es|y|ty|er|ers|r|rs|ing|head|heads|hole|holes|face|got|gots)?$/;

// Dishes, drinks and words of other languages that contain a listed word whole.
const CULINARY_PHRASES =
  /spotted dick|moby dick|cock.a.leekie|cock sauce|faggots? (and|&|with|in) |sex on the beach|porn ?star martini|\bcum\b|\bnegros?\b|\brape\b|\bfu[kc]\b|\bshitt?o\b|\bass?am\b/giu;

/** Whether `text` holds an English obscenity or slur, in any common disguise. */
export function isOffensiveText(text: string): boolean {
  const candidate = text
    .replace(/(\p{Ll})(\p{Lu}\p{Ll})/gu, '$1 $2')
    .replace(CULINARY_PHRASES, ' ')
    .toLowerCase();
  return matcher.getAllMatches(candidate).some(match => {
    const word =
      englishDataset.getPayloadWithPhraseMetadata(match).phraseMetadata
        ?.originalWord ?? '';
    const precedingLetters =
      /\p{L}*$/u.exec(candidate.slice(0, match.startIndex))?.[0] ?? '';
    const followingLetters =
      /^\p{L}*/u.exec(candidate.slice(match.endIndex + 1))?.[0] ?? '';
    const isSpelledOut = candidate.includes(word);
    return (
      (SUBSTRING_WORDS.has(word) && isSpelledOut) ||
      (precedingLetters === '' && WORD_SUFFIX.test(followingLetters))
    );
  });
}

export function assertInoffensiveText(fieldName: string, text: string): void {
  if (isOffensiveText(text)) {
    throw createFieldError(
      'offensive_text',
      fieldName,
      `${JSON.stringify(text)} contains an offensive word`,
    );
  }
}
