const ITEM_NUMBER_PATTERN =
  /^(?:(?:#|N[or]\.? ?)?[A-Z]{0,2}[ -]?\d{1,3}[a-zA-Z]?|[A-Z])(?:[.):] ?| ?[-–] | [-–])\s*(?=[\p{L}("“]|\d+\D)/u;
const BARE_ITEM_NUMBER_PATTERN =
  /^(?:#|N[or]\.? ?)?[A-Z]{0,2}\d{1,3}[a-z]? (?=\p{L})/u;
const DIET_MARK = 'v|vg|ve|veg|vgn|vo|vgo|gf|gfo|gfa|df|nf|n';
const DIET_MARKS_PATTERN = new RegExp(
  String.raw`\s*[([](?:${DIET_MARK})(?:[ ,/|&+]+(?:${DIET_MARK}))*\*?[)\]]|(?:[ ,/|]+(?:gf|gfo|df|vg|v))+$`,
  'gi',
);
/** The allergen codes of German and Austrian menus: "(a, c, 12)". */
const ALLERGEN_CODES_PATTERN =
  /\s*\((?:[a-z]\d?|\d{1,2})(?: ?, ?(?:[a-z]\d?|\d{1,2}))+\)/gi;

const SECOND_SCRIPT_PATTERN =
  /[(（]?[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}]+[)）]?/gu;
/** Where that script is the reader's own. */
const SECOND_SCRIPT_COUNTRIES = ['CN', 'HK', 'JP', 'KR', 'MO', 'TH', 'TW'];

/** Three consonants, as in BLT, and the usual others. */
const ABBREVIATION_PATTERN =
  /^([^AEIOUY\P{ASCII}]{3}|IPA|APA|XL|XO|NY|NYC|USA|USDA|DOC|EVOO|OJ)$/u;

function hasItemNumber(name: string): boolean {
  return ITEM_NUMBER_PATTERN.test(name) || BARE_ITEM_NUMBER_PATTERN.test(name);
}

/**
 * Removes the item numbers from the names of one menu. A number with no punctuation counts as one
 * only if most names have a number, which keeps the quantity in "2 Tacos".
 */
export function removeItemNumbers(names: string[]): string[] {
  const isNumbered = names.filter(hasItemNumber).length > names.length / 2;
  return names.map(name => {
    // The first letter of "B.L.T." is no item number.
    if (/^[A-Z]\. ?[A-Z]\b/.test(name)) return name;
    if (ITEM_NUMBER_PATTERN.test(name))
      return name.replace(ITEM_NUMBER_PATTERN, '');
    return isNumbered ? name.replace(BARE_ITEM_NUMBER_PATTERN, '') : name;
  });
}

/** Removes the Chinese, Japanese, Korean or Thai name from a name that also has one in Latin letters. */
export function removeSecondScript(name: string, countryCode: string): string {
  return SECOND_SCRIPT_COUNTRIES.includes(countryCode) ||
    !/[a-z]{4}/i.test(name)
    ? name
    : name.replace(SECOND_SCRIPT_PATTERN, ' ');
}

/** Menus print names in capitals for effect. */
function convertCapitals(text: string): string {
  if (/\p{Ll}{3}/u.test(text) || !/\p{Lu}{3}/u.test(text)) return text;
  return text.replace(/\p{L}+/gu, word =>
    ABBREVIATION_PATTERN.test(word) ? word : word.toLowerCase(),
  );
}

/** Formats a printed name, section or size: no diet marks, ornaments or all-capital words. */
export function formatName(text: string): string {
  const name = convertCapitals(
    text
      .replace(/[\p{Extended_Pictographic}*†∞Δ]\uFE0F?/gu, '')
      .replace(ALLERGEN_CODES_PATTERN, '')
      .replace(DIET_MARKS_PATTERN, '')
      .replace(/\s+/g, ' ')
      .replace(/^[^\p{L}\p{N}#("“¡¿]+|[^\p{L}\p{M}\p{N})"”%]+$/gu, ''),
  );
  return name.charAt(0).toUpperCase() + name.slice(1);
}
