import {
  englishDataset,
  englishRecommendedTransformers,
  type MatchPayload,
  RegExpMatcher,
} from 'obscenity';
import { createFieldError } from '../../http/api-error.js';

const matcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

/** Most obscenities also occur inside ordinary words, as in "shiitake". These do not, and match anywhere in a word. */
const EMBEDDED_OBSCENITY =
  /f+u+c+k|bi+tch|whore|(?<!s)cunt|(?<!s)ni+gg+(er|a(?!rd))|fagg+ot|tranny|retard(?!a)|(?<!pa)chink(?![aiu])|wetback|(rag|towel)head|asshole|(bull|dip|horse)shit|shit(head|face|hole)|(dick|cock)(head|face|suck)|blowjob|dildo/;
/** Whole words that the library lacks, or matches only by a pattern that also fits words of other languages. */
const OTHER_OBSCENITY =
  /^(fcuk|fck|fking|phuck|fuk(ing|er)|biatch|wanker|pussies|(spic|paki|gook)s?)$/;
const ENGLISH_SUFFIX = /^(s|es|y|ty|er|ers|ed|ing|head|hole|holes|face)?$/;

/** Dishes, drinks, names and words of other languages that are spelled like an obscenity. */
const INNOCENT_PHRASE = new RegExp(
  [
    "(spotted|moby) dick|dicke[mnrs]?|dicky|dick['’]s",
    'cock.a.leekie|cock sauce|cock (inn|tavern|(&|and|n) bull)|the cock$|cocky|cocker',
    'pork faggots?|faggots? (and|&|with|in)',
    'sex on the beach|porn ?star martini',
    "(van|von) dyke|hooker['’]s|kike['’]s|(don|de|tio) kike",
    '(pad|phad|nam|kaeng|gaeng) prick|prick (khing|king|pao|pow|sod|thai)|prickly',
    'cum|negros?|rape|shitt?o|semen|abo|asses|titer|scat',
  ]
    .map(pattern => String.raw`\b(${pattern})(?![\p{L}\d])`)
    .join('|'),
  'giu',
);
/** "Dick Jones" and "Dick & Jane's", but not "Dick Head". */
const GIVEN_NAME = /^Dick (?=(& |and )?(?!Head|Face|Suck|Pic|Lick)\p{Lu})/u;
/** A menu's item number, "455" or "A55", would otherwise read as letters. */
const ITEM_NUMBER = /^\p{L}?\d+\p{L}?$/u;
const SPACED_LETTERS =
  /(?<![^\s._-])(?:[^\s._-][\s._-]+){2,}[^\s._-](?![^\s._-])/gu;
const LETTERS_BY_SUBSTITUTE: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  '@': 'a',
  $: 's',
  '!': 'i',
};

/** Reads digits and symbols as the letters that they imitate: "adm1n" is "admin". */
export function resolveSubstitutes(text: string): string {
  return text.replace(/./g, symbol => LETTERS_BY_SUBSTITUTE[symbol] ?? symbol);
}

function collapseRepeats(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Default_Ignorable_Code_Point}]/gu, '')
    .replace(SPACED_LETTERS, letters => letters.replace(/[\s._-]/g, ''))
    .replace(/(\p{Ll})(\p{Lu}\p{Ll})/gu, '$1 $2')
    .replace(GIVEN_NAME, '')
    .replace(INNOCENT_PHRASE, ' ')
    .toLowerCase()
    .split(/[^\p{L}\d@$!*]+/u)
    .filter(word => /\p{L}/u.test(word) && !ITEM_NUMBER.test(word));
}

/**
 * The library's patterns also match misspellings, which are often words of another language ("bich", "dik", "phuc").
 * So a match counts only if it is spelled out, or disguised with a digit, a symbol or a letter of another script.
 */
function isWholeWordMatch(word: string, match: MatchPayload): boolean {
  const { phraseMetadata } = englishDataset.getPayloadWithPhraseMetadata(match);
  const obscenity = phraseMetadata?.originalWord ?? '';
  const matchedText = word.slice(match.startIndex, match.endIndex + 1);
  const suffix = word.slice(match.endIndex + 1).replace(/\P{L}+$/u, '');
  return (
    !/\p{L}/u.test(word.slice(0, match.startIndex)) &&
    ENGLISH_SUFFIX.test(suffix) &&
    (/[^\p{Script=Latin}]/u.test(matchedText) ||
      collapseRepeats(matchedText + suffix).startsWith(
        collapseRepeats(obscenity),
      ))
  );
}

function isOffensiveWord(word: string): boolean {
  return (
    EMBEDDED_OBSCENITY.test(resolveSubstitutes(word)) ||
    OTHER_OBSCENITY.test(word) ||
    matcher.getAllMatches(word).some(match => isWholeWordMatch(word, match))
  );
}

/** Whether `text` holds an English obscenity or slur, in any common disguise. */
export function isOffensiveText(text: string): boolean {
  return splitWords(text).some(isOffensiveWord);
}

/** A username's case says nothing, and its separators and "xX" padding may be there only to hide a word. */
export function isOffensiveUsername(username: string): boolean {
  const words = username
    .replace(/^x+(.+?)x+$/i, '$1')
    .split(/[_.]+/)
    .map(word => word.charAt(0).toUpperCase() + word.slice(1));
  return (
    isOffensiveText(words.join(' ')) ||
    /fuck|nigger|faggot|hitler/.test(
      resolveSubstitutes(words.join('').toLowerCase()),
    )
  );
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
