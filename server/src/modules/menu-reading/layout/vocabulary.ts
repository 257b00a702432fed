import { normalizeSearchText } from '../../../domain/search-text.js';

// The word lists cover the languages that have an OCR model. They are matched without case or accents.

function createPattern(alternatives: string): RegExp {
  return new RegExp(`^(${alternatives.trim().split(/\s+/).join('|')})$`);
}

const SIZE = createPattern(`
  s m l xl p g sm sml med lg lrg reg small medium large regular half full quarter single double family personal
  cup bowl glass bottle pint slice whole chic[oa] median[oa] grande pequen[oa] medi[oa] meia inteira broto
  familiar piccol[oa] petite? moyenne grand klein mittel gross \\d+\\s?(ml|cl|oz|cm|inch|pcs?)
`);
const UNIT = createPattern(`
  ml cl l lt ltr g gr gm gms kg oz lb cm inch pc pcs piece pieces pz pzs stk cal kcal min mins am pm h hrs uhr
`);
const CONNECTOR = createPattern(`
  and with in of on or y con de del en al la e com ao na no di alla alle ai et au aux avec a mit und auf
`);
const SIDE_OR_DRINK_HEADING = createPattern(`
  drinks? beverages? juices? shakes smoothies coffees? teas? beers? wines? cocktails mocktails spirits sides? extras?
  toppings breads accompaniments bebidas? refrescos cervezas cervejas vinos vinhos sucos jugos adicionais
  acompanhamentos guarniciones bevande bibite birre vini contorni boissons bieres vins accompagnements getranke
  biere weine beilagen minuman
`);

const NOTICE_PATTERNS = [
  /\b(tel|phone|call|whatsapp|fax|telefon[eo]?|fone|www|gst|vat|tax|taxes|gratuity|established|since|copyright)\b/i,
  /\b(opening|open (daily|from|until|every)|hours|closed|horario|abierto|aberto|ouvert|ge[oö]ffnet)\b/i,
  /\b(delivery (charge|fee)|service charge|minimum order|min\.? order)\b/i,
  /\b(mon|tue|wed|thu|fri|sat|sun)(\w*day)?\s?(-|–|to)\s?(mon|tue|wed|thu|fri|sat|sun)/i,
  /\b\d{1,2}(:\d\d|([.:]\d\d)?\s?[ap]m)\b/i,
  /\d{7}|\d{3}\)?[ .-]\d{3}[ .-]\d{4}|\d{4,5}[ -]\d{4,5}-?\d|\d{3}-\d{4}|\+\d\d|\w@\w|\.com\b/,
];

export function isSizeName(text: string): boolean {
  return SIZE.test(normalizeSearchText(text)) || /^\d{1,2}["”]$/.test(text);
}

export function isUnit(word: string): boolean {
  return word.startsWith('%') || UNIT.test(normalizeSearchText(word));
}

/** Whether a name cannot end or begin with `word`, and so continues on another line. */
export function isConnector(word: string): boolean {
  return /[,&+]$/.test(word) || CONNECTOR.test(normalizeSearchText(word));
}

export function isSideOrDrinkHeading(heading: string): boolean {
  const words = normalizeSearchText(heading).split(' ');
  // "Starters and sides" lists meals too.
  const isMixed =
    /&|\band\b/i.test(heading) &&
    words.filter(word => SIDE_OR_DRINK_HEADING.test(word)).length < 2;
  return !isMixed && words.some(word => SIDE_OR_DRINK_HEADING.test(word));
}

/** Whether `text` gives contact details, opening hours or terms, whose numbers are not prices. */
export function isNotice(text: string): boolean {
  return NOTICE_PATTERNS.some(pattern => pattern.test(text));
}
