import { normalizeSearchText } from '../../domain';

/** These make a name a drink or side when they end it: "mango lassi", but not "coffee cake". */
const FINAL_NOUNS = new Set(
  `ale americano beer cappuccino chaas chai chapati cider coffee coke cola coleslaw espresso
  fanta fries horchata juice kombucha lager lassi latte lemonade milk milkshake mocha mojito
  naan papad pepsi raita roti sangria shake smoothie soda sprite tea water wine`.split(
    /\s+/,
  ),
);

/** These do so when they start it: "side of rice", "agua fresca". */
const INITIAL_NOUNS = new Set(
  'agua bica cafe cerveja cerveza galao jugo refresco side suco sumo vinho vino'.split(
    ' ',
  ),
);

const CONJUNCTION_PATTERN = /\s(?:and|with|w\/|con|com|y|e)\s|[&+]/i;
const SIZE_PATTERN = /( (small|medium|large|\d+ ?(ml|cl|oz|l)))+$/;

/**
 * Presets the "Drink or side" switch, offline too. The first item of a combination
 * decides, so "burger and fries" is a meal.
 */
export function isSideOrDrinkName(dishName: string): boolean {
  const [firstItem = ''] = dishName.split(CONJUNCTION_PATTERN);
  const words = normalizeSearchText(firstItem)
    .replace(SIZE_PATTERN, '')
    .split(' ');
  return (
    INITIAL_NOUNS.has(words[0] ?? '') ||
    FINAL_NOUNS.has(words[words.length - 1] ?? '')
  );
}
