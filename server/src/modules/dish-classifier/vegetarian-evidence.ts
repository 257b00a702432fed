import type { Term } from './find-terms.js';
import {
  hasCategory,
  listTerms,
  type MenuDish,
  type ParsedName,
  parseName,
} from './parse-name.js';

/** "(V)", "[VG]", "(GF, VE)" or a symbol. "(VO)" offers an option, and does not match. */
const MENU_MARK =
  /[([](?:\w{1,3}[,/ ]+)*(?:v|vg|ve|vgn)(?:[,/ ]+\w{1,3})*[)\]]|[ⓥ🌱]/iu;
/** The same marks without brackets, at the end of a name. */
const TRAILING_MENU_MARK =
  /\p{Ll} (?:[A-Z]{1,2}[,/ ]+)*(?:V|VG|VE)(?:[,/ ]+[A-Z]{1,2})*$/u;
/** The comma of "Falafel, vegan". */
const REMARK_COMMA = /,(?= *\p{L}{5,}$)/u;
/** Without their accents these Vietnamese words would read as "chay", vegetarian. */
const CHAY_HOMOGRAPH = /ch[áàảãạâấầẩẫậ]y/giu;
const NO_COUNTRY = '';

function isMarker(term: Term): boolean {
  return term.category === 'vegetarian' || term.category === 'veg';
}

/** "Vegan chicken" and "veggie sausage" are imitations, but "chicken veg soup" is not. */
function namesRealMeat(terms: Term[]): boolean {
  return (
    !hasCategory(terms, 'vegetarian') &&
    terms.some(
      (term, index) =>
        term.food?.isMeat && terms[index - 1]?.category !== 'veg',
    )
  );
}

function isContradicted(name: ParsedName): boolean {
  return (
    hasCategory(listTerms(name), 'notVegetarian') ||
    [...name.phrases, name.accompaniments, ...name.remarks].some(namesRealMeat)
  );
}

/** "Lasagne (vegan)" marks the dish, but "Burger (vegan cheese)" only a part of it. */
function hasVegetarianRemark(name: ParsedName): boolean {
  return name.remarks.some(
    remark => remark.length > 0 && remark.every(isMarker),
  );
}

function isVegetarianName(name: ParsedName): boolean {
  return name.phrases[0]?.some(isMarker) === true || hasVegetarianRemark(name);
}

/** "Vegan & vegetarian" covers every dish under it, but "Salads & vegetarian" does not. */
function isVegetarianSection(section: ParsedName): boolean {
  return (
    (section.phrases.every(phrase => phrase.some(isMarker)) ||
      hasVegetarianRemark(section)) &&
    !isContradicted(section)
  );
}

function parseText(text: string): ParsedName {
  return parseName(
    text.replace(CHAY_HOMOGRAPH, '').replace(REMARK_COMMA, ':'),
    NO_COUNTRY,
  );
}

/** Whether the menu's mark, the name or the section says that a dish is vegetarian or vegan. */
export function hasVegetarianEvidence({
  dishName,
  section,
}: MenuDish): boolean {
  if (MENU_MARK.test(dishName) || TRAILING_MENU_MARK.test(dishName)) {
    return true;
  }
  const name = parseText(dishName);
  return (
    (isVegetarianName(name) ||
      (!!section && isVegetarianSection(parseText(section)))) &&
    !isContradicted(name)
  );
}
