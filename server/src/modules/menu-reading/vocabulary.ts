import { normalizeSearchText } from '../../domain/search-text.js';

// The lists are regular expressions, matched against text without case, accents or punctuation.
// In them, `_` stands for a space.

function joinAlternatives(alternatives: string): string {
  return alternatives.trim().split(/\s+/).join('|').replaceAll('_', ' ');
}

function matchWhole(alternatives: string): (text: string) => boolean {
  const pattern = new RegExp(`^(${joinAlternatives(alternatives)})$`);
  return text => pattern.test(normalizeSearchText(text));
}

function matchWord(alternatives: string): (text: string) => boolean {
  const pattern = new RegExp(`(^| )(${joinAlternatives(alternatives)})( |$)`);
  return text => pattern.test(normalizeSearchText(text));
}

const UNITS = `
  ml cl dl l lt ltr liter litre g gr gm gms kg oz lbs? cm inch in pc pcs pieces? pz pzs pzas stk stuck uds? cal kcal
  kj min mins am pm h hrs uhr
`;
const SIZES = `
  s m l xl xxl p g sm sml md med lg lge lrg reg small medium large regular mini big jumbo x_?large extra_large half full
  quarter single double triple family personal individual party cup bowl glass gl bottle btl carafe pitcher jug can
  slab rack serving pint pt quart qt gallon pound slice pie whole dozen doz tray pan order size portion side entree starter main lunch dinner
  chic[oa] median[oa] grande pequen[oa] medi[oa] meia inteira enter[oa] broto familiar racion tapa copa botella dose
  piccol[oa] maxi normale? calice bottiglia petite? moyenne grand demi verre bouteille kleine? mittel grosse? glas
  flasche tasse \\d+(_\\d+)?(_?(${joinAlternatives(UNITS)}))?
`;
const SIZE = `(${joinAlternatives(SIZES)})`.replaceAll(' ', '_');
const isSize = matchWhole(`${SIZE}(_${SIZE}){0,2}`);
const isUnitWord = matchWhole(UNITS);
const isConnectorWord = matchWhole(`
  and with in of on or y con de del en al la e com ao na no di alla alle ai et au aux avec a mit und auf
`);

/** Whether `text` names a size and nothing else: "Large", "Half tray", "6 pcs", "12"". */
export function isSizeName(text: string): boolean {
  return isSize(text.replaceAll('½', 'half ')) && !/^[\d\s.,:)#-]*$/.test(text);
}

export function isUnit(word: string): boolean {
  return word.startsWith('%') || isUnitWord(word);
}

/** Whether a name cannot end or begin with `word`, and so continues on another line. */
export function isConnector(word: string): boolean {
  return /[,&+]$/.test(word) || isConnectorWord(word);
}

const FILLING = `(${joinAlternatives(`
  chicken beef pork lamb goat mutton veal duck steak shrimps? prawns? fish salmon seafood scallops? squid tofu paneer
  vegetables? veggies? veg non_veg vegetarian vegan combo combination plain meat pollo res cerdo huhn rind ente
`)})`.replaceAll(' ', '_');

/** Whether `text` only names what a dish is made with: "Chicken or tofu". */
export const isFillingName = matchWhole(
  `((with|w|mixed)_)?${FILLING}((_or|_and)?_${FILLING})*`,
);

const ADD_ON_WORDS = `
  add adds added adding extra additional sub substitute upgrade upcharge surcharge supplement make_it agrega agregue
  anade suplemento adicional aggiunta supplemento aufpreis zuzuglich
`;
const startsWithAddOnWord = matchWhole(
  `(to_|each_)?(${joinAlternatives(ADD_ON_WORDS).replaceAll(' ', '_')})(?!_(large|lg|spicy|hot|crispy|virgin|dry))(_.*)?`,
);

/** Whether `text` offers an addition to another dish: "Add chicken", "+ bacon". */
export function isAddOn(text: string): boolean {
  return /^\W*\+/.test(text) || startsWithAddOnWord(text);
}

export const hasAddOnWord = matchWord(ADD_ON_WORDS);

/** Whether `text` is a usual heading of a menu. */
export const isSectionName = matchWhole(`
  (our_|hot_|cold_|house_|lunch_|dinner_|les_|nos_)?(appeti[sz]ers|starters|small_plates|mains|main_(courses?|dishes)|entrees|specials|specialties|sides|side_(orders|dishes)|desserts|drinks|beverages|soups|salads|sandwiches|burgers|pizzas|calzones|pastas|wraps|platters|plates|curries|extras|breakfast|brunch|lunch|dinner|kids|beers|wines|cocktails)(_.{1,20})?
  entrantes entradas primeros segundos postres bebidas raciones carnes pescados ensaladas sopas sobremesas pratos
  antipasti primi(_piatti)? secondi(_piatti)? contorni dolci bevande pizze insalate plats boissons salades
  vorspeisen hauptgerichte hauptspeisen suppen salate beilagen nachspeisen getranke
`);

/** Whether `text` is a control or a column heading, which stands beside prices but is no dish. */
export const isInterfaceText = matchWhole(`
  (regular_|sale_|unit_|our_)?prices? cost precios? precos? prix preise? prezz[oi] items? name description qty quantity
  add add_to_(cart|basket|order|bag) order(_now|_online|_take_?out)? contact(_us)? book(_a_table|_now)? buy(_now)? (read|view|see|learn|show)_(more|details|menu|all)
  quick_view select(_options)? sold_out new popular featured best_?seller spicy top back_to_top menu home total subtotal
  cart basket from only each just starting_(at|from) desde ab a_partir_de per_person market_price mp v vg ve gf df
`);

/** Whether `text` names something that restaurants sell or charge for besides food and drink. */
export const isOtherProduct = matchWord(`
  (single|double|twin|family|triple|king|queen|standard|deluxe|superior|private|function|meeting|banquet)_(room|suite)s?
  rooms bedrooms? en_?suite (per|a)_(night|hour|month|year) accommodation (einzel|doppel)zimmer ubernachtung habitacion(es)?
  gift_?(cards?|certificates?) vouchers? gutscheine? coupons? t_?shirts? hoodies? sweatshirts? merch merchandise tote
  tickets? admission cover_charge membership subscription deposit rental hire parking corkage shipping donations?
  delivery fees? minimum mindestbestellwert lieferkosten salary wage discount reviews? ratings? followers
`);

const NOTICE_PATTERNS = [
  /\b(tel|phone|call|whatsapp|fax|telefon[eo]?|fone|www|gst|vat|tax|taxes|gratuity|established|since|copyright)\b/i,
  /\b(opening|open (daily|from|until|every)|hours|closed|horario|abierto|aberto|ouvert|ge[oö]ffnet|uhr)\b/i,
  /\b(delivery (charge|fee)|service charge|minimum order|min\.? order)\b/i,
  /\b(mon|tue|wed|thu|fri|sat|sun)(\w*day)?\s?(-|–|to)\s?(mon|tue|wed|thu|fri|sat|sun)/i,
  /\b\d{1,2}(:\d\d|([.:]\d\d)?\s?[ap]m)\b/i,
  /\d{7}|\d{3}\)?[ .-]\d{3}[ .-]\d{4}|\d{4,5}[ -]\d{4,5}-?\d|\d{3}-\d{4}|\+\d\d|\w@\w|\.com\b/,
];

/** Whether `text` gives contact details, opening hours or terms, whose numbers are not prices. */
export function isNotice(text: string): boolean {
  return NOTICE_PATTERNS.some(pattern => pattern.test(text));
}
